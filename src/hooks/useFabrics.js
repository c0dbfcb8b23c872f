import { useDeferredValue, useEffect, useMemo } from 'react';
import { groupReservationsByFabric } from '../utils/shopping/supply.js';
import { loadDuplicateIndex } from '../utils/stash/loadDuplicateIndex.js';
import { listDesignerLines } from '../utils/stash/queryFabrics.js';
import { useRecords, useRecordStore, useRecordStoreState } from './useRecords.js';

/** Every fabric, or null until the whole stash has loaded. */
export function useFabrics() {
  const store = useRecordStore();
  useEffect(() => {
    // Building the index in slices also computes every search key ahead of the first keystroke.
    loadDuplicateIndex(store);
  }, [store]);
  return useRecordStoreState(({ isFullyLoaded }) => (isFullyLoaded ? store.listRecords('fabrics') : null));
}

/** Like useFabrics, but one render behind, so that a tap paints before thousands of fabrics are processed. */
export function useDeferredFabrics() {
  return useDeferredValue(useFabrics(), null);
}

export function useDesignerLines() {
  const fabrics = useDeferredFabrics();
  return useMemo(() => listDesignerLines(fabrics ?? []), [fabrics]);
}

/** A Map from fabric id to the reservations on it, each `{ item, lengthsIn }`. */
export function useReservationsByFabric() {
  const items = useRecords('shoppingItems');
  return useMemo(() => groupReservationsByFabric(items), [items]);
}
