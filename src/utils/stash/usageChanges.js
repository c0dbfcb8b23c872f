import { isTrackedByProject, keepOnlyUses } from '../shopping/clearItems.js';
import { buildCoverageChanges, createRequest, dependsOnFabric, resolveItems } from '../shopping/coverage.js';
import { getFreeLengths, getTrimmedSize } from '../shopping/supply.js';
import { createId, deleteRecord, putRecord } from '../storage/changes.js';
import { sortAscending } from '../storage/sortRecords.js';

/**
 * Returns the changes that cut `lengthsIn` from the copies of `fabric`. The longest copies keep the record, and
 * each other remaining length becomes a record of its own. What is left of a precut is a trimmed scrap.
 */
function cutFabric(fabric, lengthsIn) {
  const remainingIn = getFreeLengths(fabric, [{ lengthsIn }]).filter(lengthIn => lengthIn > 0);
  if (remainingIn.length === 0) return [deleteRecord('fabrics', fabric.id)];
  const distinctLengthsIn = [...new Set(remainingIn)].sort((a, b) => b - a);
  return distinctLengthsIn.map((lengthIn, index) => {
    const isScrap = lengthIn !== fabric.lengthIn && fabric.cutType !== 'yardage';
    return putRecord('fabrics', {
      ...fabric,
      id: index === 0 ? fabric.id : createId(),
      lengthIn,
      ...(isScrap && { cutType: 'scrap', ...getTrimmedSize({ ...fabric, lengthIn }) }),
      quantity: remainingIn.filter(otherIn => otherIn === lengthIn).length,
    });
  });
}

/** Applies `usages`, each `{ fabricId, lengthsIn }`. Other items that a fabric covers may move to its remnants. */
function applyUsages(transaction, usages, deletedItemIds) {
  const cuts = usages.flatMap(({ fabricId, lengthsIn }) => {
    const fabric = transaction.getRecord('fabrics', fabricId);
    return fabric ? [{ fabricId, changes: cutFabric(fabric, lengthsIn) }] : [];
  });
  const otherItems = transaction
    .listRecords('shoppingItems')
    .filter(item => !deletedItemIds.includes(item.id));
  const requests = sortAscending(otherItems, 'createdAt').flatMap(item => {
    const changes = cuts.filter(cut => dependsOnFabric(item, cut.fabricId)).flatMap(cut => cut.changes);
    return changes.length > 0
      ? [
          createRequest(
            item,
            changes.map(change => change.id),
          ),
        ]
      : [];
  });
  return buildCoverageChanges(transaction, {
    fabricChanges: cuts.flatMap(cut => cut.changes),
    requests,
    deletedItemIds,
  });
}

/** Subtracts `lengthsIn`, the length used from each copy, from a fabric. A fabric that is used up is deleted. */
export function recordFabricUse(transaction, fabricId, lengthsIn) {
  return applyUsages(transaction, [{ fabricId, lengthsIn }], []);
}

/** Replaces the reservations and purchases of `item` with a record of what was cut from them. */
function createUsedItem(transaction, item) {
  const [{ allocations }] = resolveItems(transaction, { requests: [createRequest(item)] });
  const addedUses = allocations.length > 0 ? [{ need: allocations[0].need, allocations }] : [];
  return keepOnlyUses({ ...item, uses: [...item.uses, ...addedUses] });
}

/** Subtracts everything that an item reserves from the stash, and takes the item off the list. */
export function recordItemUse(transaction, itemId) {
  const item = transaction.getRecord('shoppingItems', itemId);
  if (!item || item.status === 'to_buy') return [];
  const changes = applyUsages(transaction, item.reservations, [itemId]);
  if (!isTrackedByProject(item)) return changes;
  return changes.map(change =>
    change.collection === 'shoppingItems' && change.id === itemId
      ? putRecord('shoppingItems', createUsedItem(transaction, item))
      : change,
  );
}
