import { COLLECTION_NAMES } from '../storage/collections.js';
import { waitUntilFullyLoaded } from '../storage/waitUntilFullyLoaded.js';
import { deleteUnreferencedPhotos, listPhotoNames, PHOTO_DIRECTORY, runWithPhotoLock } from './photoFiles.js';

/** Longer than a toast offers Undo for a deleted fabric. */
export const UNDO_WINDOW_MS = 30_000;

const isUndoable = change => change.collection === 'fabrics';

/** The photo names that the records in `undoChanges` held and no longer hold. */
function listReleasedNames(store, undoChanges) {
  return undoChanges.flatMap(({ collection, id, record }) => {
    const currentNames = listPhotoNames(collection, store.getRecord(collection, id) ?? {});
    return listPhotoNames(collection, record ?? {}).filter(name => !currentNames.includes(name));
  });
}

/**
 * Deletes the photo files of deleted and changed records, and those left by an earlier launch.
 * Returns a function that stops it.
 */
export function startPhotoCleanup(services, store) {
  const pendingNames = new Set();
  let timer;

  function deleteIfUnreferenced(names) {
    return runWithPhotoLock(async () => {
      const { isFullyLoaded, quarantinedCount } = store.state.getState();
      // A record that is not in memory may refer to any file.
      if (isFullyLoaded && quarantinedCount === 0) await deleteUnreferencedPhotos(services, store, names);
    });
  }

  async function sweepOrphans() {
    // Listed before any screen can write, so the files of an open editor are never candidates.
    const names = await services.files.listFiles(PHOTO_DIRECTORY);
    await waitUntilFullyLoaded(store);
    // Photos without any record mean that storage was lost; a snapshot or backup may yet bring it back.
    if (COLLECTION_NAMES.some(collection => store.countRecords(collection) > 0))
      await deleteIfUnreferenced(names);
  }

  const unsubscribe = store.subscribeToCommits(({ undoChanges }) => {
    const finalChanges = undoChanges.filter(change => !isUndoable(change));
    deleteIfUnreferenced(listReleasedNames(store, finalChanges));
    const fabricNames = listReleasedNames(store, undoChanges.filter(isUndoable));
    if (fabricNames.length === 0) return;
    fabricNames.forEach(name => pendingNames.add(name));
    // Restarting the one timer gives a fabric that is deleted, restored and deleted again its whole window.
    clearTimeout(timer);
    timer = setTimeout(() => {
      deleteIfUnreferenced([...pendingNames]);
      pendingNames.clear();
    }, UNDO_WINDOW_MS);
  });
  sweepOrphans().catch(error => console.warn('Failed to sweep orphaned photos', error));

  return function stopPhotoCleanup() {
    unsubscribe();
    clearTimeout(timer);
  };
}
