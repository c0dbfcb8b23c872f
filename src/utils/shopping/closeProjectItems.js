import { recordFabricUse, recordItemUse } from '../stash/usageChanges.js';
import { applyPendingChanges } from './applyPendingChanges.js';
import { isItemCleared, removeItem } from './clearItems.js';

/** The items of `projectId` that have a row on the list or reserve a fabric. */
export function listActiveItems(records, projectId) {
  return records
    .listRecords('shoppingItems')
    .filter(item => item.projectId === projectId && (!isItemCleared(item) || item.reservations.length > 0));
}

/** Subtracts from the stash what the items of `projectId` reserve, and takes them off the list. */
export function closeProjectItems(transaction, projectId) {
  // Items can share a fabric, so each step reads the result of the previous ones, and a record's last change is kept.
  const changesByKey = new Map();
  const getRecords = () => applyPendingChanges(transaction, [...changesByKey.values()]);
  const addChanges = changes =>
    changes.forEach(change => changesByKey.set(`${change.collection}:${change.id}`, change));

  for (const { id } of listActiveItems(transaction, projectId)) {
    const { status, reservations } = getRecords().getRecord('shoppingItems', id);
    if (status === 'to_buy') {
      addChanges(removeItem(getRecords(), id));
      for (const { fabricId, lengthsIn } of reservations)
        addChanges(recordFabricUse(getRecords(), fabricId, lengthsIn));
    } else {
      addChanges(recordItemUse(getRecords(), id));
    }
  }
  return [...changesByKey.values()];
}
