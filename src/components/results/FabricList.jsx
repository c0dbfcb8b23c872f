import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIAGRAM_TONES, RADII } from '../../constants/theme.js';
import { useSlicedTask } from '../../hooks/useSlicedTask.js';
import { createNeedStep } from '../../utils/calculators/commonSteps.js';
import { describeCutPlan, searchStripLayout } from '../../utils/cutting/index.js';
import { createBuyStep } from '../../utils/needs/fabricNeed.js';
import { ListCard } from '../Card.jsx';
import { CutPlanDiagram } from '../cutting/CutPlanDiagram.jsx';
import { Icon } from '../Icon.jsx';
import { ListRow } from '../ListRow.jsx';
import { Section } from '../Section.jsx';
import { Steps } from './Steps.jsx';

const SWATCH_SIZE = 32;

function CuttingInstructions({ need, measure }) {
  const createTask = useCallback(
    () => searchStripLayout({ ...need, usableWidthIn: need.fabricWidthIn }),
    [need],
  );
  const { result: plan } = useSlicedTask(createTask);
  const yardageSteps = [createNeedStep('All the strips', need, measure), createBuyStep(need, measure)];
  if (!plan) return <Steps steps={yardageSteps} />;
  const { diagram, legend, steps } = describeCutPlan(plan, measure);
  return (
    <>
      <CutPlanDiagram diagram={diagram} legend={legend} />
      <Steps steps={[...steps, ...yardageSteps]} />
    </>
  );
}

function FabricRow({ fabric, need, measure }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <ListRow
        title={`${fabric.role}: ${fabric.amount.toLowerCase()}`}
        subtitle={fabric.detail}
        picture={<View style={[styles.swatch, { backgroundColor: DIAGRAM_TONES[fabric.tone].fill }]} />}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="primary" />}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <CuttingInstructions need={need} measure={measure} />}
    </View>
  );
}

/** What to buy of each fabric of a result. A row opens to show how to cut it. */
export function FabricList({ fabrics, needs, measure }) {
  return (
    <Section title="Fabric and cutting">
      <ListCard>
        {fabrics.map((fabric, index) => (
          <FabricRow key={fabric.role} fabric={fabric} need={needs[index]} measure={measure} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: RADII.sm },
});
