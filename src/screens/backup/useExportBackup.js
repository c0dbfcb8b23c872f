import { useContext } from 'react';
import { MAX_BACKUP_GIGABYTES } from '../../constants/transferLimits.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { AppContext } from '../../hooks/useServices.js';
import { formatCount } from '../../utils/measure/index.js';
import { useNotice } from './useNotice.js';
import { useProgressDialog } from './useProgressDialog.jsx';

const TOO_LARGE_MESSAGE = `A backup holds up to ${MAX_BACKUP_GIGABYTES} GB. Delete value checks that you no longer need, then try again.`;
export const EXPORT_FAILURE_MESSAGE =
  'Your phone, or the place you chose, may be full. Your work is safe. Free some space, then try again.';

/** Returns `{ exportBackup, progressDialog }`. Render `progressDialog`; `exportBackup()` reports its own outcome. */
export function useExportBackup() {
  const app = useContext(AppContext);
  const { showToast } = useFeedback();
  const showNotice = useNotice();
  const { runWithProgress, progressDialog } = useProgressDialog();

  function reportSaved(missingPhotoCount) {
    if (missingPhotoCount === 0) return showToast('Backup saved.');
    return showNotice({
      title: 'Backup saved',
      message: `It holds everything except ${formatCount(missingPhotoCount, 'photo file')} that this phone no longer has.`,
    });
  }

  async function exportBackup() {
    try {
      const { isSaved, missingPhotoCount } = await runWithProgress('Making your backup', async monitor => {
        const backups = await import('../../utils/backup/index.js');
        return backups.exportBackup(app, monitor);
      });
      if (isSaved) reportSaved(missingPhotoCount);
    } catch (error) {
      if (error.code === 'cancelled') return;
      console.warn('Backup export failed', error);
      showNotice({
        title: 'The backup was not saved',
        message: error.code === 'tooLarge' ? TOO_LARGE_MESSAGE : EXPORT_FAILURE_MESSAGE,
      });
    }
  }

  return { exportBackup, progressDialog };
}
