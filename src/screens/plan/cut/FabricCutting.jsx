import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../../components/Card.jsx';
import { CutPlanDiagram } from '../../../components/cutting/CutPlanDiagram.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { ListRow } from '../../../components/ListRow.jsx';
import { Heading } from '../../../components/Text.jsx';
import { SPACING } from '../../../constants/theme.js';
import { formatCount } from '../../../utils/measure/index.js';
import { PlanSwatch } from '../PlanSwatch.jsx';
import { StepChecklist } from './StepChecklist.jsx';

/** One supply of createCuttingGuide, which opens to its diagrams and steps. */
export function FabricCutting({ supply, isOpen, completedKeys, onToggle, onStepChange }) {
  const hasContent = useDeferredValue(isOpen);
  const steps = supply.sections.flatMap(section => section.steps);
  const completedCount = steps.filter(step => completedKeys.includes(step.key)).length;
  return (
    <ListCard>
      <ListRow
        title={supply.title}
        subtitle={`${supply.subtitle} · ${completedCount} of ${formatCount(steps.length, 'step')} done`}
        picture={<PlanSwatch fabric={supply.fabric} size={44} />}
        aria-expanded={isOpen}
        trailing={
          <>
            {completedCount === steps.length && <Icon name="check-circle" color="success" />}
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="primary" />
          </>
        }
        onPress={onToggle}
      />
      {hasContent &&
        supply.sections.map((section, index) => (
          <View key={index} style={styles.section}>
            <Heading level={3} variant="strong" color="primary">
              {section.title}
            </Heading>
            {section.diagram && <CutPlanDiagram diagram={section.diagram} legend={section.legend} />}
            <StepChecklist steps={section.steps} completedKeys={completedKeys} onChange={onStepChange} />
          </View>
        ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
