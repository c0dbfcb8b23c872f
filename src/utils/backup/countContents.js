import { isItemCleared } from '../shopping/clearItems.js';

/** Counts what a quilter would recognize in `records`, which is anything with `listRecords`. */
export function countContents(records) {
  const countRecords = collection => records.listRecords(collection).length;
  return [
    { noun: 'project', count: countRecords('projects') },
    { noun: 'fabric', count: countRecords('fabrics') },
    {
      noun: 'fabric photo',
      count: records.listRecords('fabrics').filter(({ photoPath }) => photoPath).length,
    },
    { noun: 'value check', count: countRecords('valueChecks') },
    { noun: 'calculation', count: countRecords('calculations') },
    {
      noun: 'list item',
      count: records.listRecords('shoppingItems').filter(item => !isItemCleared(item)).length,
    },
    { noun: 'chat message', count: countRecords('chatMessages') },
  ];
}
