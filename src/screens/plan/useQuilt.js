import { useEffect, useMemo, useState } from 'react';
import { useRecords, useRecordStore } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { listPrintNames, loadPrints } from '../../utils/plan/picture/prints.js';
import { resolveQuilt } from '../../utils/plan/resolveQuilt.js';

/** The quilt of resolveQuilt, plus the `prints` that have loaded. A fabric is drawn plain until its print has. */
export function useQuilt(design) {
  const services = useServices();
  const store = useRecordStore();
  const stashFabrics = useRecords('fabrics');
  const [prints, setPrints] = useState({});
  // eslint-disable-next-line react-hooks/exhaustive-deps -- resolveQuilt reads `stashFabrics` through `store`.
  const quilt = useMemo(() => resolveQuilt(store, design), [store, design, stashFabrics]);

  useEffect(() => {
    if (listPrintNames(quilt.fabrics).every(name => name in prints)) return undefined;
    let isCurrent = true;
    loadPrints(services, quilt.fabrics).then(loaded => isCurrent && setPrints({ ...prints, ...loaded }));
    return () => {
      isCurrent = false;
    };
  }, [services, quilt, prints]);

  return useMemo(() => ({ ...quilt, prints }), [quilt, prints]);
}
