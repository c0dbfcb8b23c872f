import { deleteUnreferencedPhotos } from '../../photos/photoFiles.js';
import { putRecord } from '../../storage/changes.js';
import { isSameDesign } from '../designEdits.js';
import { resolveQuilt } from '../resolveQuilt.js';
import { saveQuiltJpeg } from './quiltJpeg.js';

const THUMBNAIL_EDGE = 320;

/** Redraws the thumbnail of a project's plan if it is stale. It is discarded if the design changes meanwhile. */
export async function refreshThumbnail({ services, store, measure }, projectId) {
  const plan = store.getRecord('quiltPlans', projectId);
  if (!plan?.isThumbnailStale) return;
  const quilt = resolveQuilt(store, plan.design);
  const thumbnailPath = await saveQuiltJpeg({ services, measure }, quilt, THUMBNAIL_EDGE);
  try {
    await store.runTransaction(({ getRecord }) => {
      const currentPlan = getRecord('quiltPlans', projectId);
      if (!isSameDesign(currentPlan?.design, plan.design)) return [];
      return [putRecord('quiltPlans', { ...currentPlan, thumbnailPath, isThumbnailStale: false })];
    });
  } finally {
    await deleteUnreferencedPhotos(services, store, [thumbnailPath]);
  }
}
