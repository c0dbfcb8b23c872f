import { getPhotoPath, PHOTO_DIRECTORY, runWithPhotoLock } from '../photos/photoFiles.js';
import { deleteRecord, putRecord } from '../storage/changes.js';
import { PORTABLE_COLLECTION_NAMES } from '../storage/recordFormat.js';
import { createUndoCopyPath } from './backupHistory.js';
import { discardCacheFile } from './exportFiles.js';
import { runSteps } from './runSteps.js';
import { writeBackup } from './writeBackup.js';

function listReplacementChanges(transaction, backup) {
  return PORTABLE_COLLECTION_NAMES.flatMap(collection => {
    const restored = backup.listRecords(collection);
    const restoredIds = new Set(restored.map(({ id }) => id));
    const removed = transaction.listRecords(collection).filter(({ id }) => !restoredIds.has(id));
    return [
      ...removed.map(({ id }) => deleteRecord(collection, id)),
      ...restored.map(record => putRecord(collection, record)),
    ];
  });
}

async function writeUndoCopy({ services, recordStore }, path, monitor) {
  const { uri } = await writeBackup(services, recordStore, monitor);
  try {
    await services.files.importFile(uri, path);
  } finally {
    await discardCacheFile(services.files, uri);
  }
}

/**
 * Replaces the portable collections with those of `backup`, the result of `openBackup`. Until the single commit at
 * the end, it only adds files, so a failure or a crash at any point leaves the current data whole.
 */
export function restoreBackup(app, backup, { onProgress, signal } = {}) {
  const { files, clock } = app.services;
  const createPhaseMonitor = halfIndex => ({
    signal,
    onProgress: fraction => onProgress?.((halfIndex + fraction) / 2),
  });

  async function replaceData(commitTransaction) {
    const undoCopyPath = createUndoCopyPath(clock);
    // Photo files are immutable and uniquely named, so one that is already stored is the same photo.
    const storedNames = new Set(await files.listFiles(PHOTO_DIRECTORY));
    const newNames = backup.photoNames.filter(photoName => !storedNames.has(photoName));
    try {
      await writeUndoCopy(app, undoCopyPath, createPhaseMonitor(0));
      await runSteps(
        newNames.map(photoName => () => backup.extractPhoto(photoName)),
        createPhaseMonitor(1),
      );
      await commitTransaction(transaction => listReplacementChanges(transaction, backup));
    } catch (error) {
      // A file that cannot be deleted only wastes space, and must not hide `error`.
      for (const path of [undoCopyPath, ...newNames.map(getPhotoPath)])
        await files.deleteFile(path).catch(() => {});
      throw error;
    }
  }

  return runWithPhotoLock(() => app.recordStore.runExclusive(replaceData));
}
