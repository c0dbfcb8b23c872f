import { getSettings } from '../settings/settingsRecord.js';
import { putRecord } from '../storage/changes.js';
import { applyNeed } from './applyNeed.js';
import { keepOnlyUses } from './clearItems.js';
import { buildCoverageChanges, listChosenFabricIds, resolveItems } from './coverage.js';
import { createItem } from './itemChanges.js';

// An entry is `{ need, description?, cutType?, colorFamily?, value?, designerLine?, stashFabricIds?, chosenFabricIds? }`.
// `stashFabricIds` are reserved in order, and only the shortfall is listed to buy. They replace those of the
// last sync, whereas `chosenFabricIds` stay reserved like fabrics that were chosen on the list.

/** `records` is the record store or a transaction, and `source` is `{ type, id }`. */
export function listSourceItems(records, source) {
  return records
    .listRecords('shoppingItems')
    .filter(item => item.source?.type === source.type && item.source.id === source.id);
}

const isObsolete = (item, entries) => !entries.some(({ need }) => need.role === item.source.role);

/** Purchases and cut pieces count again if the role returns. A source without entries forgets what was cut. */
const isRetained = ({ purchases, uses }, entries) =>
  purchases.length > 0 || (uses.length > 0 && entries.length > 0);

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
    ({ need, description, stashFabricIds = [], chosenFabricIds = [], ...details }) => {
      const existing =
        items.find(item => item.source.role === need.role) ?? createItem({ createdAt: records.now });
      const userFabricIds = listChosenFabricIds(existing).filter(
        id => !existing.sourceFabricIds.includes(id),
      );
      const item = {
        ...applyNeed(existing, need, getSettings(records)),
        cutType: 'yardage',
        ...details,
        ...mergeLabels(existing, { need, description, ...details }),
        projectId,
        source: { ...source, role: need.role, description: description ?? existing.source?.description },
        sourceFabricIds: stashFabricIds,
      };
      return { item, fabricIds: [...stashFabricIds, ...userFabricIds, ...chosenFabricIds] };
    },
  );
  const deletedItems = items.filter(item => isObsolete(item, entries) && !isRetained(item, entries));
  return { requests, deletedItemIds: deletedItems.map(item => item.id) };
}

/**
 * Makes the items of `request.source` match `request.entries`. An item is updated by role, keeps the fabrics that
 * cover it, and is removed when its role is gone. A bought item stays bought unless its need outgrows the purchase,
 * and then only the difference is listed.
 */
export function syncSourceItems(transaction, request) {
  const { source, entries } = request;
  const retainedItems = listSourceItems(transaction, source)
    .filter(item => isObsolete(item, entries) && isRetained(item, entries))
    .filter(item => item.status !== 'bought' && !item.isUsed)
    .map(item =>
      item.purchases.length > 0 ? { ...item, status: 'bought', shortfall: null } : keepOnlyUses(item),
    );
  return [
    ...buildCoverageChanges(transaction, createSourceUpdate(transaction, request)),
    ...retainedItems.map(item => putRecord('shoppingItems', item)),
  ];
}

/** Returns the item that syncSourceItems would make of each entry, without writing. `records` must be fully loaded. */
export function previewCoverage(records, request) {
  return resolveItems(records, createSourceUpdate(records, request));
}
