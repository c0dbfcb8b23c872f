import { useMemo } from 'react';
import { useRecords } from '../../hooks/useRecords.js';
import { selectChecklist } from '../../utils/finishing/checklist.js';

/** The project's checklist items, in order. */
export function useChecklist(projectId) {
  const allItems = useRecords('checklistItems');
  return useMemo(() => selectChecklist(allItems, projectId), [allItems, projectId]);
}
