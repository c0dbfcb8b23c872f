import { createProject } from '../../src/utils/projects/projectChanges.js';
import { createRecordStore } from '../../src/utils/storage/recordStore.js';

const SAMPLE_PROJECTS = [
  { id: 'sample-baby-stars', name: 'Baby Stars', finishedWidthIn: 36, finishedLengthIn: 48 },
  {
    id: 'sample-orchard',
    name: 'Orchard Pinwheels',
    finishedWidthIn: 60,
    finishedLengthIn: 80,
    status: 'ready_for_longarm',
  },
];

/** Adds the sample records to `services.storage`, once. The app must be reloaded to show them. */
export async function loadSampleData(services) {
  const store = createRecordStore(services);
  await store.loadRecords();
  if (SAMPLE_PROJECTS.some(({ id }) => store.getRecord('projects', id))) return;
  await store.runTransaction(transaction =>
    SAMPLE_PROJECTS.flatMap(values => createProject(transaction, values)),
  );
}
