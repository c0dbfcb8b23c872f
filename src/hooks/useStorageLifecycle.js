import { useEffect } from 'react';

/** Loads the records at launch. `app` is the value of AppContext. */
export function useStorageLifecycle({ recordStore }) {
  useEffect(() => {
    recordStore.loadRecords();
  }, [recordStore]);
}
