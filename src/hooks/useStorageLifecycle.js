import { useCallback, useEffect } from 'react';
import { useAppStateChange } from './useAppStateChange.js';

/** Loads the records at launch, and saves a snapshot when the app leaves the foreground. Receives the value of AppContext. */
export function useStorageLifecycle({ recordStore, services }) {
  useEffect(() => {
    recordStore.loadRecords();
    services.files.clearCache().catch(error => console.warn('Cache cleanup failed', error));
  }, [recordStore, services]);

  const saveSnapshot = useCallback(
    () => recordStore.saveSnapshot().catch(error => console.warn('Snapshot write failed', error)),
    [recordStore],
  );
  // iOS may suspend the app soon after 'background', so the write starts at the preceding 'inactive'.
  useAppStateChange('inactive', saveSnapshot);
  useAppStateChange('background', saveSnapshot);
}
