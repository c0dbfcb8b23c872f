import { useMemo } from 'react';
import { createMeasureContext } from '../utils/measure/index.js';
import { getSettings } from '../utils/settings/settingsRecord.js';
import { useRecordStore, useRecordStoreState } from './useRecords.js';

export function useSettings() {
  const store = useRecordStore();
  return useRecordStoreState(() => getSettings(store));
}

/** The settings, plus format and rounding functions bound to the user's units. */
export function useMeasure() {
  const settings = useSettings();
  return useMemo(() => createMeasureContext(settings), [settings]);
}
