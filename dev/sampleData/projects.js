import { createProject } from '../../src/utils/projects/projectChanges.js';

export const SAMPLE_PROJECTS = [
  { id: 'sample-baby-stars', name: 'Baby Stars', finishedWidthIn: 36, finishedLengthIn: 48 },
  {
    id: 'sample-orchard',
    name: 'Orchard Pinwheels',
    finishedWidthIn: 60,
    finishedLengthIn: 80,
    status: 'ready_for_longarm',
  },
];

export async function addSampleProjects(store) {
  await store.runTransaction(transaction =>
    SAMPLE_PROJECTS.flatMap(values => createProject(transaction, values)),
  );
}
