import { runInSlices } from '../async/slices.js';
import { yieldToEventLoop } from '../async/timing.js';
import { waitUntilFullyLoaded } from '../storage/waitUntilFullyLoaded.js';
import { createDuplicateIndex } from './duplicates.js';

const indexPromisesByStore = new WeakMap();

function* indexFabrics(store, index) {
  for (const fabric of store.listRecords('fabrics')) {
    // A commit between two slices may have replaced or deleted this record.
    if (store.getRecord('fabrics', fabric.id) === fabric) index.addFabric(fabric);
    yield;
  }
}

async function buildIndex(store) {
  await waitUntilFullyLoaded(store);
  await yieldToEventLoop();
  const index = createDuplicateIndex();
  const listFabrics = changes =>
    changes
      .filter(({ collection, record }) => collection === 'fabrics' && record)
      .map(({ record }) => record);
  store.subscribeToCommits(({ changes, undoChanges }) => {
    listFabrics(undoChanges).forEach(index.removeFabric);
    listFabrics(changes).forEach(index.addFabric);
  });
  await runInSlices(indexFabrics(store, index));
  return index;
}

/** Resolves, once every fabric has loaded, to a duplicate index of the stash that follows each later commit. */
export function loadDuplicateIndex(store) {
  if (!indexPromisesByStore.has(store)) indexPromisesByStore.set(store, buildIndex(store));
  return indexPromisesByStore.get(store);
}
