import { createId } from '../storage/changes.js';

export const HISTORY_DIRECTORY = 'backups';
const LAST_BACKUP_PATH = `${HISTORY_DIRECTORY}/last-backup.txt`;
const UNDO_COPY_NAME = /^before-restore-(\d+)-.+\.zip$/;

/** An undo copy is a backup of what a restore replaced. */
export const createUndoCopyPath = clock =>
  `${HISTORY_DIRECTORY}/before-restore-${clock.getTime()}-${createId()}.zip`;

export const writeLastBackupTime = (files, time) =>
  files
    .writeTextFile(LAST_BACKUP_PATH, String(time))
    .catch(error => console.warn(`Failed to write ${LAST_BACKUP_PATH}`, error));

/** Resolves to `{ lastBackupTime, undoCopies: [{ path, time }] }`, newest first. Times are epoch milliseconds or null. */
export async function readBackupHistory(files) {
  const history = { lastBackupTime: null, undoCopies: [] };
  for (const name of await files.listFiles(HISTORY_DIRECTORY)) {
    const path = `${HISTORY_DIRECTORY}/${name}`;
    const match = UNDO_COPY_NAME.exec(name);
    if (match) history.undoCopies.push({ path, time: Number(match[1]) });
    if (path === LAST_BACKUP_PATH) history.lastBackupTime = Number(await files.readTextFile(path)) || null;
  }
  history.undoCopies.sort((a, b) => b.time - a.time);
  return history;
}
