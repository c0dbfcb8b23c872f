import { useState } from 'react';
import { useRecord } from './useRecords.js';

/** Like useRecord, but keeps returning a record after its deletion, so that its screen can close unchanged. */
export function useRetainedRecord(collection, id) {
  const record = useRecord(collection, id);
  const [retained, setRetained] = useState(record);
  if (record && record !== retained) setRetained(record);
  return record ?? (retained?.id === id ? retained : null);
}
