import { buildCoverageChanges, listChosenFabricIds } from '../shopping/coverage.js';
import { listSourceItems } from '../shopping/syncSourceItems.js';
import { putRecord } from '../storage/changes.js';

function restoreItem(transaction, item) {
  const isRelisted =
    item.source !== null &&
    listSourceItems(transaction, item.source).some(other => other.source.role === item.source.role);
  return {
    ...item,
    projectId: transaction.getRecord('projects', item.projectId)?.id ?? null,
    source: isRelisted ? null : item.source,
  };
}

/** Reverts on `current` the use or the clearing that a commit recorded between `previous` and `committed`. Later edits are kept. */
function restoreRows(current, previous, committed) {
  const hasAddedUse = item => item?.uses.length > previous.uses.length;
  if (hasAddedUse(committed) && hasAddedUse(current)) {
    const { uses, typedYards, purchases } = previous;
    return { ...current, uses, typedYards, purchases: [...purchases, ...current.purchases] };
  }
  const wasClearedByCommit = index =>
    committed?.purchases[index]?.isCleared && !previous.purchases[index].isCleared;
  return {
    ...current,
    purchases: current.purchases.map((purchase, index) =>
      wasClearedByCommit(index) ? previous.purchases[index] : purchase,
    ),
  };
}

/**
 * Undoes a commit that deleted, cleared or used up fabrics or shopping items. Reservations are resolved again instead of
 * being written back, because another item may have reserved the fabric since.
 */
export function revertCommit(transaction, { changes, undoChanges }) {
  const hasProject = projectId => transaction.getRecord('projects', projectId) !== null;
  const fabricChanges = undoChanges
    .filter(change => change.collection === 'fabrics')
    .map(change =>
      change.record
        ? putRecord('fabrics', { ...change.record, projectIds: change.record.projectIds.filter(hasProject) })
        : change,
    );
  const requests = undoChanges
    .filter(change => change.collection === 'shoppingItems' && change.record)
    .map(({ id, record: previous }) => {
      const current = transaction.getRecord('shoppingItems', id);
      const committed = changes.find(
        change => change.collection === 'shoppingItems' && change.id === id,
      ).record;
      const item = current ? restoreRows(current, previous, committed) : restoreItem(transaction, previous);
      return { item, fabricIds: [...listChosenFabricIds(previous), ...listChosenFabricIds(item)] };
    });
  return buildCoverageChanges(transaction, { fabricChanges, requests });
}

/** The number of items that `commit` left with more to buy than before. */
export function countReopenedItems({ changes, undoChanges }) {
  const getOpenYards = item => (item?.status === 'to_buy' ? (item.shortfall ?? item).amountYards : 0);
  return changes.filter(
    ({ collection, record }, index) =>
      collection === 'shoppingItems' && getOpenYards(record) > getOpenYards(undoChanges[index].record),
  ).length;
}
