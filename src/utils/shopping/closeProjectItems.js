import { recordItemUse } from '../stash/usageChanges.js';
import { applyPendingChanges } from './applyPendingChanges.js';
import { isItemCleared, removeItem } from './clearItems.js';

/** The items of `projectId` that have a row on the list or reserve a fabric. */
export function listActiveItems(records, projectId) {
  return records
    .listRecords('shoppingItems')
    .filter(item => item.projectId === projectId && (!isItemCleared(item) || item.reservations.length > 0));
}

/** Records the use of each covered or bought item of `projectId`, and removes those that are still to buy. */
export function closeProjectItems(transaction, projectId) {
  // Items can share a fabric, so each reads the result of the previous ones, and a record's last change is kept.
  const changesByKey = new Map();
  for (const { id, status } of listActiveItems(transaction, projectId)) {
    const records = applyPendingChanges(transaction, [...changesByKey.values()]);
    const changes = status === 'to_buy' ? removeItem(records, id) : recordItemUse(records, id);
    changes.forEach(change => changesByKey.set(`${change.collection}:${change.id}`, change));
  }
  return [...changesByKey.values()];
}
