import { useCallback } from 'react';
import { useFeedback } from './useFeedback.js';
import { useRecordStore } from './useRecords.js';

/** Returns `runWrite(write)`, which offers a retry after each failure. It resolves to null if the user declines. */
export function useRetryableWrite() {
  const { confirmAction } = useFeedback();
  return useCallback(
    async function runWrite(write) {
      try {
        return await write();
      } catch (error) {
        console.warn('Storage write failed', error);
        const shouldRetry = await confirmAction({
          title: 'That did not save',
          message:
            'Your phone’s storage may be full. Everything you saved before is safe. Free some space, then try again.',
          confirmLabel: 'Try again',
          cancelLabel: 'Not now',
        });
        return shouldRetry ? runWrite(write) : null;
      }
    },
    [confirmAction],
  );
}

/** Returns the record store's `runTransaction`, with failures shown. It resolves to the commit, or null. */
export function useTransaction() {
  const store = useRecordStore();
  const runWrite = useRetryableWrite();
  return useCallback(buildChanges => runWrite(() => store.runTransaction(buildChanges)), [runWrite, store]);
}
