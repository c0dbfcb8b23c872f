import { runInSlices } from '../../async/slices.js';
import { deleteUnreferencedPhotos } from '../../photos/photoFiles.js';
import { saveJpeg } from '../../photos/photoImages.js';
import { putRecord } from '../../storage/changes.js';
import { isSameDesign } from '../designEdits.js';
import { resolveQuilt } from '../resolveQuilt.js';
import { loadPrints } from './prints.js';
import { renderQuiltImage } from './quiltImage.js';

const THUMBNAIL_EDGE = 320;

/** Redraws the thumbnail of a project's plan if it is stale. It is discarded if the design changes meanwhile. */
export async function refreshThumbnail({ services, store, measure }, projectId) {
  const plan = store.getRecord('quiltPlans', projectId);
  if (!plan?.isThumbnailStale) return;
  const quilt = resolveQuilt(store, plan.design);
  const prints = await loadPrints(services, quilt.fabrics);
  const image = await runInSlices(renderQuiltImage({ ...quilt, prints }, THUMBNAIL_EDGE, measure));
  const thumbnailPath = await saveJpeg(services, image);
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
