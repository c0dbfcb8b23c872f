import { runWithPhotoLock } from '../photos/photoFiles.js';
import { writeLastBackupTime } from './backupHistory.js';
import { saveCacheFile } from './exportFiles.js';
import { writeBackup } from './writeBackup.js';

/** Writes a backup and opens the save dialog. Resolves to `{ isSaved, missingPhotoCount }`. */
export async function exportBackup({ services, recordStore }, monitor) {
  const { uri, name, missingPhotoCount } = await runWithPhotoLock(async () =>
    writeBackup(services, await recordStore.captureRecords(), monitor),
  );
  const isSaved = await saveCacheFile(services, { uri, name, mimeType: 'application/zip' });
  // The backup is saved whether or not its date can be recorded.
  if (isSaved) await writeLastBackupTime(services.files, services.clock.getTime());
  return { isSaved, missingPhotoCount };
}
