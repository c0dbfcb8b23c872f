import { useCallback, useEffect, useRef } from 'react';
import { useRecord, useRecordStore } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { runInSlices } from '../../utils/async/slices.js';
import { refreshThumbnail } from '../../utils/plan/picture/refreshThumbnail.js';
import { isPlanListed, savePlan, updateListedItems } from '../../utils/plan/planChanges.js';
import { planTopCuts } from '../../utils/plan/planEntries.js';

/** Long enough for the quilt to repaint before the write starts. */
const SAVE_DELAY_MS = 150;
const THUMBNAIL_DELAY_MS = 1000;

/**
 * Returns `{ saveDesign, cancelSave }`. `saveDesign(design)` writes the plan, the project's size and the listed
 * items in one transaction, and resolves to whether it did. A later call supersedes it. The save and the thumbnail
 * that follows it both finish after the screen has closed.
 */
export function useDesignSaver(projectId) {
  const services = useServices();
  const store = useRecordStore();
  const measure = useMeasure();
  const runTransaction = useTransaction();
  const controllerRef = useRef(null);
  const timerRef = useRef(null);

  const scheduleThumbnail = useCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      // After a failure the thumbnail stays stale, and is drawn when the plan is next opened.
      refreshThumbnail({ services, store, measure }, projectId).catch(error =>
        console.warn('Failed to save the plan thumbnail', error),
      );
    }, THUMBNAIL_DELAY_MS);
  }, [services, store, measure, projectId]);

  // A plan is also saved by ticking a step or listing it, and may have been left stale by an earlier launch.
  const isThumbnailStale = useRecord('quiltPlans', projectId)?.isThumbnailStale;
  useEffect(() => {
    if (isThumbnailStale) scheduleThumbnail();
  }, [isThumbnailStale, scheduleThumbnail]);

  function cancelSave() {
    controllerRef.current?.abort();
  }

  async function saveDesign(design) {
    cancelSave();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    await new Promise(resolve => setTimeout(resolve, SAVE_DELAY_MS));
    const cutPlans =
      isPlanListed(store, projectId) && (await runInSlices(planTopCuts(design, measure), signal));
    if (signal.aborted) return false;
    const commit = await runTransaction(transaction => [
      ...savePlan(transaction, { projectId, design }, measure),
      ...(cutPlans ? updateListedItems(transaction, { projectId, design, cutPlans }, measure) : []),
    ]);
    scheduleThumbnail();
    return commit !== null;
  }

  return { saveDesign, cancelSave };
}
