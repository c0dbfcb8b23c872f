import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { ListCard } from '../Card.jsx';
import { CutPlanDiagram } from '../cutting/CutPlanDiagram.jsx';
import { DiagramSequence } from '../drawing/DiagramSequence.jsx';
import { PerleNote } from '../perle/PerleNote.jsx';
import { FabricList } from './FabricList.jsx';
import { ReferenceTable } from './ReferenceTable.jsx';
import { Steps } from './Steps.jsx';

/** Everything in a successful result of `calculate` below the answer. `measure` is needed for its fabrics. */
export const CalculationDetails = memo(function CalculationDetails({ result, measure }) {
  const { diagrams, cutPlan, steps, needs, fabrics = [], table, tip } = result;
  return (
    <>
      <ListCard>
        {diagrams.length > 0 && <DiagramSequence diagrams={diagrams} />}
        {cutPlan && (
          <View style={styles.cutPlan}>
            <CutPlanDiagram {...cutPlan} />
          </View>
        )}
        <Steps steps={steps} />
      </ListCard>
      {fabrics.length > 0 && <FabricList fabrics={fabrics} needs={needs} measure={measure} />}
      {tip ? <PerleNote>{tip}</PerleNote> : null}
      {table && <ReferenceTable {...table} />}
    </>
  );
});

const styles = StyleSheet.create({ cutPlan: { paddingVertical: SPACING.md } });
