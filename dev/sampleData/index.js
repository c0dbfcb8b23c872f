import { createRecordStore } from '../../src/utils/storage/recordStore.js';
import { addSampleProjects, SAMPLE_PROJECTS } from './projects.js';
import { addSampleQuiltPlans } from './quiltPlans.js';
import { addSampleStash } from './stash.js';
import { addSampleValueChecks } from './valueChecks.js';

/** Adds the sample records to `services.storage`, once. The app must be reloaded to show them. */
export async function loadSampleData(services) {
  const store = createRecordStore(services);
  await store.loadRecords();
  if (SAMPLE_PROJECTS.some(({ id }) => store.getRecord('projects', id))) return;
  for (const addSamples of [addSampleProjects, addSampleStash, addSampleValueChecks, addSampleQuiltPlans]) {
    await addSamples(store, services);
  }
}
