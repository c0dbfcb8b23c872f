import { useCallback, useMemo } from 'react';
import { useRecord, useRecords, useRecordStore } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useSlicedTask } from '../../hooks/useSlicedTask.js';
import { planTopCuts } from '../../utils/plan/planEntries.js';
import { listSupplies } from '../../utils/plan/planSupplies.js';
import { validateDesign } from '../../utils/plan/validateDesign.js';

/** Returns `{ plan, supplies }` (see listSupplies) once they are computed, or `{ error }`. */
export function usePlanSupplies(projectId, design, { isEnabled }) {
  const store = useRecordStore();
  const measure = useMeasure();
  const stashFabrics = useRecords('fabrics');
  const shoppingItems = useRecords('shoppingItems');
  const finishPlan = useRecord('finishPlans', projectId);

  const planCutting = useCallback(
    function* planCutting() {
      if (!isEnabled) return {};
      const error = validateDesign(design, measure);
      return error
        ? { error }
        : { plan: { projectId, design, cutPlans: yield* planTopCuts(design, measure) } };
    },
    [isEnabled, projectId, design, measure],
  );
  const { plan, error } = useSlicedTask(planCutting).result ?? {};

  const supplies = useMemo(
    () => plan && listSupplies(store, plan, measure),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- listSupplies reads the records through `store`.
    [store, plan, measure, stashFabrics, shoppingItems, finishPlan],
  );
  return { plan, supplies, error };
}
