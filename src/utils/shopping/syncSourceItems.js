import { getSettings } from '../settings/settingsRecord.js';
import { putRecord } from '../storage/changes.js';
import { applyNeed } from './applyNeed.js';
import { keepOnlyUses } from './clearItems.js';
import { buildCoverageChanges, listChosenFabricIds, resolveItems } from './coverage.js';
import { createItem } from './itemChanges.js';

// An entry is `{ need, description?, cutType?, colorFamily?, value?, designerLine?, stashFabricIds?, chosenFabricIds? }`.
// `stashFabricIds` are reserved in order, and only the shortfall is listed to buy. They replace those of the
// last sync, whereas `chosenFabricIds` stay reserved like fabrics that were chosen on the list. With a `fabricKey`,
// what was bought or cut for the role in another fabric does not count.

/** `records` is the record store or a transaction, and `source` is `{ type, id }`. */
export function listSourceItems(records, source) {
  return records
    .listRecords('shoppingItems')
    .filter(item => item.source?.type === source.type && item.source.id === source.id);
}

/** Whether the stash fabric `fabricId` was bought for `item`, or has been cut for it. */
export function isItemOfFabric({ purchases, uses, sourceFabricIds }, fabricId) {
  return (
    purchases.some(purchase => purchase.fabricId === fabricId) ||
    (uses.length > 0 && sourceFabricIds.includes(fabricId))
  );
}

const isBoughtOrCut = ({ purchases, uses }) => purchases.length > 0 || uses.length > 0;

/** The role under which an item is retained while its own role has another fabric. */
const createRetainedRole = (role, fabricKey) => `${role}:${fabricKey}`;

function holdsOtherFabric(item, fabricKey) {
  if (!fabricKey || !item.source.fabricKey || !isBoughtOrCut(item)) return false;
  return item.source.fabricKey !== fabricKey && !isItemOfFabric(item, fabricKey);
}

function findEntryItem(items, { need, fabricKey }) {
  return (
    items.find(item => fabricKey && item.source.role === createRetainedRole(need.role, fabricKey)) ??
    items.find(item => item.source.role === need.role && !holdsOtherFabric(item, fabricKey))
  );
}

function listObsoleteItems(items, entries) {
  const currentItems = entries.map(entry => findEntryItem(items, entry));
  return items.filter(item => !currentItems.includes(item));
}

/** Purchases and cut pieces count again if the role returns. A source without entries forgets what was cut. */
const isRetained = ({ purchases, uses }, entries) =>
  purchases.length > 0 || (uses.length > 0 && entries.length > 0);

/** Returns obsolete `item` with nothing left to buy, and without a role that one of `entries` has. */
function retireItem(item, entries) {
  const { role, fabricKey } = item.source;
  const isRoleTaken = entries.some(({ need }) => need.role === role);
  const retainedItem = isRoleTaken
    ? { ...item, source: { ...item.source, role: createRetainedRole(role, fabricKey) } }
    : item;
  if (item.status === 'bought' || item.isUsed) return retainedItem;
  return item.purchases.length > 0
    ? { ...retainedItem, status: 'bought', shortfall: null }
    : keepOnlyUses(retainedItem);
}

/** The description and designer line of an entry, with the user's edits while the source names the same fabric. */
function mergeLabels(existing, { need, description, designerLine }) {
  const isSameFabric = description === undefined || description === existing.source?.description;
  if (!isSameFabric) return { description };
  return {
    description: existing.description ?? need.role,
    designerLine: designerLine ?? existing.designerLine,
  };
}

/** The update for resolveItems, with one request for each entry. */
export function createSourceUpdate(records, { source, projectId = null, entries }) {
  const items = listSourceItems(records, source);
  const requests = entries.map(
    ({ need, description, fabricKey, stashFabricIds = [], chosenFabricIds = [], ...details }) => {
      const existing = findEntryItem(items, { need, fabricKey }) ?? createItem({ createdAt: records.now });
      const userFabricIds = listChosenFabricIds(existing).filter(
        id => !existing.sourceFabricIds.includes(id),
      );
      const item = {
        ...applyNeed(existing, need, getSettings(records)),
        cutType: 'yardage',
        ...details,
        ...mergeLabels(existing, { need, description, ...details }),
        projectId,
        source: {
          ...source,
          role: need.role,
          description: description ?? existing.source?.description,
          fabricKey: fabricKey && !isBoughtOrCut(existing) ? fabricKey : existing.source?.fabricKey,
        },
        sourceFabricIds: stashFabricIds,
      };
      return { item, fabricIds: [...stashFabricIds, ...userFabricIds, ...chosenFabricIds] };
    },
  );
  const deletedItems = listObsoleteItems(items, entries).filter(item => !isRetained(item, entries));
  return { requests, deletedItemIds: deletedItems.map(item => item.id) };
}

/**
 * Makes the items of `request.source` match `request.entries`. An item is updated by role, keeps the fabrics that
 * cover it, and is removed when its role is gone. A bought item stays bought unless its need outgrows the purchase,
 * and then only the difference is listed.
 */
export function syncSourceItems(transaction, request) {
  const { source, entries } = request;
  const items = listSourceItems(transaction, source);
  const retiredItems = listObsoleteItems(items, entries)
    .filter(item => isRetained(item, entries))
    .map(item => retireItem(item, entries));
  const changedItems = retiredItems.filter(item => !items.includes(item));
  return [
    ...buildCoverageChanges(transaction, createSourceUpdate(transaction, request)),
    ...changedItems.map(item => putRecord('shoppingItems', item)),
  ];
}

/** Returns the item that syncSourceItems would make of each entry, without writing. `records` must be fully loaded. */
export function previewCoverage(records, request) {
  return resolveItems(records, createSourceUpdate(records, request));
}
