import { memo, useCallback, useMemo, useState } from 'react';
import { Card } from '../../../components/Card.jsx';
import { LoadingState } from '../../../components/EmptyState.jsx';
import { Section } from '../../../components/Section.jsx';
import { Heading, Text } from '../../../components/Text.jsx';
import { useRecord, useRecordStore } from '../../../hooks/useRecords.js';
import { useMeasure } from '../../../hooks/useSettings.js';
import { useSlicedTask } from '../../../hooks/useSlicedTask.js';
import { useTransaction } from '../../../hooks/useTransaction.js';
import { createCuttingGuide, describeCuttingRules } from '../../../utils/plan/cuttingGuide.js';
import { createFinishingStage } from '../../../utils/plan/finishingGuide.js';
import { setStepCompleted } from '../../../utils/plan/planChanges.js';
import { createSewingGuide, describeSewingRules } from '../../../utils/plan/sewingGuide.js';
import { FabricCutting } from './FabricCutting.jsx';
import { StepChecklist } from './StepChecklist.jsx';

export const CutTab = memo(function CutTab({ projectId, quilt, supplies }) {
  const store = useRecordStore();
  const measure = useMeasure();
  const runTransaction = useTransaction();
  const completedKeys = useRecord('quiltPlans', projectId)?.completedStepKeys ?? [];
  const [openKeys, setOpenKeys] = useState([supplies[0].key]);
  const { result: cuttingGuide } = useSlicedTask(
    useCallback(() => createCuttingGuide(quilt, supplies, measure), [quilt, supplies, measure]),
  );
  const sewingGuide = useMemo(() => createSewingGuide(quilt, measure), [quilt, measure]);
  const finishingStage = useMemo(
    () => createFinishingStage(store, { projectId, design: quilt.design }, measure),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `supplies` changes with the choices in `store`.
    [store, projectId, quilt, measure, supplies],
  );

  function changeStep(stepKey, isCompleted) {
    runTransaction(transaction =>
      setStepCompleted(transaction, { projectId, design: quilt.design, stepKey, isCompleted }, measure),
    );
  }

  function toggleFabric(key) {
    setOpenKeys(openKeys.includes(key) ? openKeys.filter(openKey => openKey !== key) : [...openKeys, key]);
  }

  if (!cuttingGuide) return <LoadingState label="Working out your fabric" />;
  return (
    <>
      <Section title="Cut the fabric">
        <Text variant="caption" color="textMuted">
          {describeCuttingRules(measure)}
        </Text>
        {cuttingGuide.map(supply => (
          <FabricCutting
            key={supply.key}
            supply={supply}
            isOpen={openKeys.includes(supply.key)}
            completedKeys={completedKeys}
            onToggle={() => toggleFabric(supply.key)}
            onStepChange={changeStep}
          />
        ))}
      </Section>
      <Section title="Sew it together">
        <Text variant="caption" color="textMuted">
          {describeSewingRules(measure)}
        </Text>
        {[...sewingGuide, finishingStage].map(({ title, steps }) => (
          <Card key={title}>
            <Heading level={3} variant="strong" color="primary">
              {title}
            </Heading>
            <StepChecklist steps={steps} quilt={quilt} completedKeys={completedKeys} onChange={changeStep} />
          </Card>
        ))}
      </Section>
    </>
  );
});
