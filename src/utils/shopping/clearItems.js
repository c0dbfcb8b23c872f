import { deleteRecord, putRecord } from '../storage/changes.js';

/** Whether a project's plan or calculation would list `item` again if its record were deleted. */
export const isTrackedByProject = item => item.source !== null && item.projectId !== null;

export const listUnclearedPurchases = item => item.purchases.filter(purchase => !purchase.isCleared);

/** Whether `item` has no row on the list. Its record remains for its source or its reservations. */
export function isItemCleared({ isUsed, status, purchases }) {
  return isUsed || (status === 'bought' && purchases.length > 0 && purchases.every(entry => entry.isCleared));
}

/** Returns `item` without a row, a reservation or a purchase. What was cut for it still counts. */
export function keepOnlyUses(item) {
  return {
    ...item,
    isUsed: true,
    status: 'covered',
    shortfall: null,
    typedYards: null,
    purchases: [],
    reservations: [],
    coveredByStashId: null,
  };
}

function clearPurchases(item) {
  if (item.purchases.length === 0 && item.uses.length > 0)
    return putRecord('shoppingItems', keepOnlyUses(item));
  const isRecordNeeded = item.status === 'to_buy' || item.reservations.length > 0 || isTrackedByProject(item);
  if (!isRecordNeeded || item.purchases.length === 0) return deleteRecord('shoppingItems', item.id);
  const purchases = item.purchases.map(purchase => ({ ...purchase, isCleared: true }));
  return putRecord('shoppingItems', { ...item, purchases });
}

/** Removes the bought rows of the items. Their purchases still count, and their reservations and shortfalls remain. */
export function clearBoughtItems(transaction, itemIds) {
  return itemIds
    .map(id => transaction.getRecord('shoppingItems', id))
    .filter(item => item?.status === 'bought' || item?.purchases.length > 0)
    .map(clearPurchases);
}

/** Removes every row of the item and releases its reservations. Purchases for a project still count for it. */
export function removeItem(transaction, itemId) {
  const item = transaction.getRecord('shoppingItems', itemId);
  if (!item) return [];
  return [
    clearPurchases({ ...item, status: 'bought', shortfall: null, reservations: [], coveredByStashId: null }),
  ];
}
