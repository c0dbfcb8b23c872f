import { memo, useCallback, useDeferredValue, useState } from 'react';
import { LoadingState } from '../../../components/EmptyState.jsx';
import { Section } from '../../../components/Section.jsx';
import { Text } from '../../../components/Text.jsx';
import { useRecord } from '../../../hooks/useRecords.js';
import { useMeasure } from '../../../hooks/useSettings.js';
import { useSlicedTask } from '../../../hooks/useSlicedTask.js';
import { useTransaction } from '../../../hooks/useTransaction.js';
import { createCuttingGuide, describeCuttingRules } from '../../../utils/plan/cuttingGuide.js';
import { setStepCompleted } from '../../../utils/plan/planChanges.js';
import { FabricCutting } from './FabricCutting.jsx';
import { SewingSteps } from './SewingSteps.jsx';

export const CutTab = memo(function CutTab({ projectId, quilt, supplies }) {
  const measure = useMeasure();
  const runTransaction = useTransaction();
  const completedKeys = useRecord('quiltPlans', projectId)?.completedStepKeys ?? [];
  const [openKeys, setOpenKeys] = useState([supplies[0].key]);
  const { result: cuttingGuide } = useSlicedTask(
    useCallback(() => createCuttingGuide(quilt, supplies, measure), [quilt, supplies, measure]),
  );
  // The sewing steps start below the viewport, so the cutting paints before they render.
  const isSewingShown = useDeferredValue(true, false);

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
          {describeCuttingRules(quilt, measure)}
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
      {isSewingShown && (
        <SewingSteps
          projectId={projectId}
          quilt={quilt}
          completedKeys={completedKeys}
          onStepChange={changeStep}
        />
      )}
    </>
  );
});
