import { PHOTO_DIRECTORY } from '../photos/photoFiles.js';
import { HISTORY_DIRECTORY } from './backupHistory.js';

/** Deletes records, snapshots, photos, undo copies and cached exports. It is safe to repeat after a failure. */
export async function deleteAllData({ services: { files }, recordStore }) {
  // Records go before photos, so that a failure never leaves a record without its photo.
  await recordStore.deleteAllRecords();
  await files.deleteFile(PHOTO_DIRECTORY);
  await files.deleteFile(HISTORY_DIRECTORY);
  await files.clearCache();
}
