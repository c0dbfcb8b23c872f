import { createTestServices } from '../../../../test/support/createTestServices.js';
import { BABY_STARS } from '../../../../test/support/createTestStore.js';
import {
  BABY_EDIT,
  createPlan,
  createPlanStore,
  createPrintedFabric,
} from '../../../../test/support/planFixtures.js';
import { IMPERIAL } from '../../../../test/support/stashFixtures.js';
import { PHOTO_DIRECTORY } from '../../photos/photoFiles.js';
import { savePlan } from '../planChanges.js';
import { refreshThumbnail } from './refreshThumbnail.js';

async function createSavedPlan(edit, fabrics) {
  const { services } = createTestServices();
  const store = await createPlanStore({ fabrics });
  await store.commit(savePlan, createPlan(edit), IMPERIAL);
  return {
    store,
    refresh: () => refreshThumbnail({ services, store, measure: IMPERIAL }, BABY_STARS.id),
    listPhotos: () => services.files.listFiles(PHOTO_DIRECTORY),
    getPlan: () => store.getRecord('quiltPlans', BABY_STARS.id),
  };
}

test('draws one thumbnail for each design', async () => {
  const { refresh, listPhotos, getPlan } = await createSavedPlan();
  await refresh();
  await refresh();
  expect(await listPhotos()).toEqual([getPlan().thumbnailPath]);
});

test('discards a thumbnail when the design changes while it is drawn', async () => {
  const { store, refresh, listPhotos, getPlan } = await createSavedPlan();
  await Promise.all([refresh(), store.commit(savePlan, createPlan(BABY_EDIT), IMPERIAL)]);
  expect(getPlan()).toMatchObject({ design: BABY_EDIT, isThumbnailStale: true });
  expect(await listPhotos()).toEqual([]);
});

test('draws a thumbnail when a fabric photo is missing', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { fabric, choice } = createPrintedFabric('missing');
  const { refresh, getPlan } = await createSavedPlan({ fabrics: { main: [choice] } }, [fabric]);
  await refresh();
  expect(getPlan().thumbnailPath).toMatch(/\.jpg$/);
  warn.mockRestore();
});
