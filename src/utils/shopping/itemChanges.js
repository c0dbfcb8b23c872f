import { createId } from '../storage/changes.js';
import { buildCoverageChanges, createRequest, listChosenFabricIds } from './coverage.js';

export function createItem(values) {
  return {
    id: createId(),
    projectId: null,
    cutType: 'yardage',
    status: 'to_buy',
    need: null,
    typedYards: null,
    sourceFabricIds: [],
    reservations: [],
    purchases: [],
    uses: [],
    ...values,
  };
}

/** Resolves the request that `createItemRequest(item)` returns. There are no changes if the item does not exist. */
export function updateItem(transaction, itemId, createItemRequest) {
  const item = transaction.getRecord('shoppingItems', itemId);
  return item ? buildCoverageChanges(transaction, { requests: [createItemRequest(item)] }) : [];
}

/** Creates an item, or applies `values` to the one that `values.id` names, and resolves it with `addedFabricIds`. */
export function saveItem(transaction, values, addedFabricIds = []) {
  const existing = transaction.getRecord('shoppingItems', values.id);
  const item = createItem({ createdAt: transaction.now, ...existing, ...values });
  return buildCoverageChanges(transaction, { requests: [createRequest(item, addedFabricIds)] });
}

/** Reserves as much of the item's open demand as the fabric yields. */
export function reserveFabric(transaction, itemId, fabricId) {
  return updateItem(transaction, itemId, item => createRequest(item, [fabricId]));
}

export function releaseFabric(transaction, itemId, fabricId) {
  return updateItem(transaction, itemId, item => ({
    item,
    fabricIds: listChosenFabricIds(item).filter(id => id !== fabricId),
  }));
}
