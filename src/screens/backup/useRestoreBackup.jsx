import { useContext } from 'react';
import { MAX_BACKUP_BYTES, MAX_BACKUP_GIGABYTES } from '../../constants/transferLimits.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { AppContext } from '../../hooks/useServices.js';
import { writeLastBackupTime } from '../../utils/backup/backupHistory.js';
import { discardCacheFile } from '../../utils/backup/exportFiles.js';
import { formatDateTime } from './formatDateTime.js';
import { RestoreComparison } from './RestoreComparison.jsx';
import { useNotice } from './useNotice.js';
import { useProgressDialog } from './useProgressDialog.jsx';

const NOTICES_BY_ERROR_CODE = {
  notBackup: {
    title: 'That is not a Piecewise backup',
    message: 'Look for a file with a name like piecewise-backup.zip.',
  },
  damaged: {
    title: 'That backup is damaged',
    message:
      'Part of the file is missing or unreadable. Download or copy it again, or choose an earlier backup.',
  },
  newerFormat: {
    title: 'Please update Piecewise',
    message: 'That backup was made by a newer version. It will open once you update the app.',
  },
  tooLarge: {
    title: 'That file is too large',
    message: `A Piecewise backup is at most ${MAX_BACKUP_GIGABYTES} GB.`,
  },
};
const STORAGE_NOTICE = {
  title: 'The restore did not finish',
  message:
    'Your phone’s storage may be full, or the file could not be read. Free some space, then try again.',
};

/** Returns `{ restoreFromFile, restoreUndoCopy, progressDialog }`. Each function asks first and reports its own outcome. */
export function useRestoreBackup() {
  const app = useContext(AppContext);
  const { files, sharing } = app.services;
  const { confirmAction, showToast } = useFeedback();
  const showNotice = useNotice();
  const { runWithProgress, progressDialog } = useProgressDialog();

  /** Resolves to the backup once it is restored, or to null if the user declines. */
  async function checkAndRestore(file, { title, confirmLabel }) {
    const { openBackup, restoreBackup } = await import('../../utils/backup/index.js');
    const backup = await runWithProgress('Checking the backup', monitor => openBackup(files, file, monitor));
    const isConfirmed = await confirmAction({
      title,
      confirmLabel,
      message: `Your work and settings will be replaced with those from ${formatDateTime(backup.createdAt)}.`,
      content: <RestoreComparison current={await app.recordStore.captureRecords()} restored={backup} />,
    });
    if (isConfirmed) await runWithProgress('Restoring', monitor => restoreBackup(app, backup, monitor));
    return isConfirmed ? backup : null;
  }

  async function restoreFromFile() {
    const file = await sharing.pickFile({ maxByteCount: MAX_BACKUP_BYTES });
    if (!file) return;
    try {
      const backup = await checkAndRestore(file, { title: 'Restore this backup?', confirmLabel: 'Restore' });
      if (!backup) return;
      await writeLastBackupTime(files, Date.parse(backup.createdAt));
      showToast('Backup restored.');
    } finally {
      await discardCacheFile(files, file.uri);
    }
  }

  async function restoreUndoCopy({ path }) {
    const file = { uri: files.getUri(path), byteCount: await files.getFileSize(path) };
    if (!(await checkAndRestore(file, { title: 'Undo the restore?', confirmLabel: 'Undo restore' }))) return;
    showToast('Your earlier work is back.');
    await files.deleteFile(path).catch(error => console.warn(`Failed to delete ${path}`, error));
  }

  function reportFailure(error) {
    if (error.code === 'cancelled') return;
    console.warn('Restore failed', error);
    const { title, message } = NOTICES_BY_ERROR_CODE[error.code] ?? STORAGE_NOTICE;
    showNotice({ title, message: `${message} Nothing on this phone was changed.` });
  }

  return {
    restoreFromFile: () => restoreFromFile().catch(reportFailure),
    restoreUndoCopy: undoCopy => restoreUndoCopy(undoCopy).catch(reportFailure),
    progressDialog,
  };
}
