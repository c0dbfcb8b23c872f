import { useMemo } from 'react';
import { Card } from '../../../components/Card.jsx';
import { Section } from '../../../components/Section.jsx';
import { Heading, Text } from '../../../components/Text.jsx';
import { useRecord, useRecordStore } from '../../../hooks/useRecords.js';
import { useMeasure } from '../../../hooks/useSettings.js';
import { createFinishingStage } from '../../../utils/plan/finishingGuide.js';
import { createSewingGuide, describeSewingRules } from '../../../utils/plan/sewingGuide.js';
import { StepChecklist } from './StepChecklist.jsx';

export function SewingSteps({ projectId, quilt, completedKeys, onStepChange }) {
  const store = useRecordStore();
  const measure = useMeasure();
  const finishPlan = useRecord('finishPlans', projectId);
  const stages = useMemo(
    () => [
      ...createSewingGuide(quilt, measure),
      createFinishingStage(store, { projectId, design: quilt.design }, measure),
    ],
    // eslint-disable-next-line react-hooks/exhaustive-deps -- createFinishingStage reads `finishPlan` through `store`.
    [store, projectId, quilt, measure, finishPlan],
  );
  return (
    <Section title="Sew it together">
      <Text variant="caption" color="textMuted">
        {describeSewingRules(quilt, measure)}
      </Text>
      {stages.map(({ title, steps }) => (
        <Card key={title}>
          <Heading level={3} variant="strong" color="primary">
            {title}
          </Heading>
          <StepChecklist steps={steps} quilt={quilt} completedKeys={completedKeys} onChange={onStepChange} />
        </Card>
      ))}
    </Section>
  );
}
