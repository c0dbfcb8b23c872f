import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';
import { readBackupHistory } from '../../utils/backup/backupHistory.js';

/** Returns `[history, reloadHistory]`. `history` is the result of `readBackupHistory`, or null until it is read. */
export function useBackupHistory() {
  const { files } = useServices();
  const [history, setHistory] = useState(null);
  const reloadHistory = useCallback(
    () =>
      readBackupHistory(files).then(setHistory, error =>
        console.warn('Failed to read the backup history', error),
      ),
    [files],
  );
  useEffect(() => {
    reloadHistory();
  }, [reloadHistory]);
  return [history, reloadHistory];
}
