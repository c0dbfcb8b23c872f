import { useCallback, useEffect, useRef } from 'react';
import { useAppStateChange } from '../../hooks/useAppStateChange.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useRetryableWrite } from '../../hooks/useTransaction.js';
import { saveDraft } from '../../utils/support/supportRecords.js';

const DEBOUNCE_MS = 500;

/** Saves the scheduled values as the draft after DEBOUNCE_MS, on entering the background, and on unmount. */
export function useDraftAutosave() {
  const recordStore = useRecordStore();
  const runWrite = useRetryableWrite();
  const unsavedValuesRef = useRef(null);
  const timerRef = useRef(null);

  const writeDraft = useCallback(async () => {
    clearTimeout(timerRef.current);
    const values = unsavedValuesRef.current;
    if (!values) return;
    await recordStore.runTransaction(transaction => saveDraft(transaction, values));
    if (unsavedValuesRef.current === values) unsavedValuesRef.current = null;
  }, [recordStore]);

  // A failure must not interrupt typing. The values stay unsaved, and the write on unmount reports it.
  const writeDraftSilently = useCallback(() => writeDraft().catch(() => {}), [writeDraft]);

  useAppStateChange('background', writeDraftSilently);
  useEffect(
    () => () => {
      runWrite(writeDraft);
    },
    [runWrite, writeDraft],
  );

  return {
    scheduleSave(values) {
      clearTimeout(timerRef.current);
      unsavedValuesRef.current = values;
      timerRef.current = setTimeout(writeDraftSilently, DEBOUNCE_MS);
    },
    cancelSave() {
      unsavedValuesRef.current = null;
    },
  };
}
