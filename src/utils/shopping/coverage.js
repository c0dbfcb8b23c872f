import { getSettings } from '../settings/settingsRecord.js';
import { deleteRecord, putRecord } from '../storage/changes.js';
import { sortAscending } from '../storage/sortRecords.js';
import { allocateFabric } from './allocateFabric.js';
import { allocateSupply } from './allocateSupply.js';
import { isBatting, isNotion, planShortfall } from './demand.js';
import { subtractUses } from './subtractUses.js';
import { createReservationIndex, getFreeLengths } from './supply.js';

const SIZE_PROPERTIES = ['cutType', 'widthIn', 'lengthIn', 'quantity'];

/** The demand that is still to be bought, for an item whose status is `to_buy`. */
export const getOpenDemand = item => item.shortfall ?? { amountYards: item.amountYards, need: item.need };

/** The fabrics that were chosen to cover `item`, in order, without those that its own purchases became. */
export function listChosenFabricIds({ reservations, purchases }) {
  return reservations
    .map(({ fabricId }) => fabricId)
    .filter(fabricId => !purchases.some(purchase => purchase.fabricId === fabricId));
}

/** A cleared purchase of a bought item counts only while its fabric is reserved. */
export function dependsOnFabric({ reservations, purchases, status }, fabricId) {
  const activePurchases = purchases.filter(purchase => !(purchase.isCleared && status === 'bought'));
  return [...reservations, ...activePurchases].some(entry => entry.fabricId === fabricId);
}

/**
 * Lists what supplies `item`, each `{ fabric }` or `{ purchase }`. A purchase that was made for a quilt and moved
 * to the stash is listed as its fabric, so that it stays reserved.
 */
function listProviders(item, fabricIds, getFabric) {
  const isForQuilt = item.need !== null || item.projectId !== null;
  const providers = [
    ...(isBatting(item) ? [] : fabricIds)
      .map(getFabric)
      .filter(Boolean)
      .map(fabric => ({ fabric })),
    ...item.purchases.map(purchase => {
      const fabric = isForQuilt ? getFabric(purchase.fabricId) : null;
      return fabric ? { fabric } : { purchase };
    }),
  ];
  return providers.filter(
    ({ fabric }, index) => !fabric || providers.findIndex(other => other.fabric === fabric) === index,
  );
}

/** A bare amount keeps the usable width at which it was bought, so a later change of that setting cannot reopen it. */
function getItemSettings({ need, purchases: [purchase] }, settings) {
  return !need && purchase?.cutType === 'yardage'
    ? { ...settings, usableWidthIn: purchase.widthIn }
    : settings;
}

function allocatePurchase({ item, demand, purchase, settings }) {
  const supply = { ...purchase, lengthsIn: getFreeLengths(purchase, []) };
  const allocation = allocateSupply({ demand, cutType: item.cutType, supply, settings });
  return allocation && { ...allocation, supply };
}

/** Returns `item` with its reservations, shortfall and status computed from `fabricIds` and its purchases. */
function resolveItem({ item, fabricIds }, { getFabric, listReservations, currentSettings }) {
  if (isNotion(item)) return item;
  const settings = getItemSettings(item, currentSettings);
  const { amountYards, need, uses } = item;
  const wholeDemand = { amountYards, need };
  const reservations = [];
  const allocations = [];
  const uncutDemand = uses.length > 0 ? subtractUses(need, uses, settings) : wholeDemand;
  let demand = uncutDemand;

  for (const { fabric, purchase } of listProviders(item, fabricIds, getFabric)) {
    if (!demand) break;
    const allocation = fabric
      ? allocateFabric({ item, demand, fabric, otherReservations: listReservations(fabric.id), settings })
      : allocatePurchase({ item, demand, purchase, settings });
    if (!allocation) continue;
    if (fabric) reservations.push(allocation.reservation);
    allocations.push({ fabric, supply: allocation.supply, need: demand.need, layouts: allocation.layouts });
    demand = planShortfall(allocation.shortfall, settings);
  }

  const metStatus = item.purchases.length > 0 ? 'bought' : 'covered';
  return {
    ...item,
    reservations,
    // How each provider is cut, for cutting instructions. It is not stored.
    allocations,
    coveredByStashId: reservations[0]?.fabricId ?? null,
    shortfall: demand === wholeDemand ? null : demand,
    status: demand ? 'to_buy' : metStatus,
    isUsed: uncutDemand === null && item.purchases.length === 0,
  };
}

/** An item without a source forms a group of its own. */
function groupRequestsBySource(requests) {
  const groups = new Map();
  for (const request of requests) {
    const { id, source } = request.item;
    const key = source ? `${source.type}:${source.id}` : id;
    groups.set(key, [...(groups.get(key) ?? []), request]);
  }
  return [...groups.values()];
}

/**
 * Resolves `requests`, each `{ item, fabricIds }`, source by source. Then resolves, oldest first, every other item
 * that depends on a fabric that `fabricChanges` resize or delete. Returns the resolved items in that order.
 * `records` is the fully loaded record store or a transaction.
 */
export function resolveItems(records, { requests = [], fabricChanges = [], deletedItemIds = [] }) {
  const pendingFabrics = new Map(fabricChanges.map(({ id, record }) => [id, record]));
  const getFabric = id =>
    pendingFabrics.has(id) ? pendingFabrics.get(id) : records.getRecord('fabrics', id);
  const resizedIds = [...pendingFabrics.keys()].filter(id =>
    SIZE_PROPERTIES.some(
      property => getFabric(id)?.[property] !== records.getRecord('fabrics', id)?.[property],
    ),
  );

  const items = records.listRecords('shoppingItems').filter(item => !deletedItemIds.includes(item.id));
  const requestedIds = new Set(requests.map(({ item }) => item.id));
  const dependentItems = items.filter(
    item => !requestedIds.has(item.id) && resizedIds.some(id => dependsOnFabric(item, id)),
  );
  const requestGroups = [
    ...groupRequestsBySource(requests),
    ...sortAscending(dependentItems, 'createdAt').map(item => [createRequest(item)]),
  ];
  const { listReservations, addReservations, removeReservations } = createReservationIndex(items, resizedIds);
  const currentSettings = getSettings(records);

  // Only one group's reservations are released at a time, so no item can take the share of another source's item.
  return requestGroups.flatMap(group => {
    group.forEach(({ item }) => removeReservations(item.id));
    return group.map(request => {
      const item = resolveItem(request, { getFabric, listReservations, currentSettings });
      addReservations(item);
      return item;
    });
  });
}

/** A request of resolveItems that keeps the fabrics chosen for `item`, and adds `addedFabricIds` after them. */
export function createRequest(item, addedFabricIds = []) {
  return { item, fabricIds: [...listChosenFabricIds(item), ...addedFabricIds] };
}

/** Returns the changes that write `update` (see resolveItems) with every reservation re-checked. */
export function buildCoverageChanges(transaction, update) {
  return [
    ...(update.fabricChanges ?? []),
    ...resolveItems(transaction, update).map(item => putRecord('shoppingItems', item)),
    ...(update.deletedItemIds ?? []).map(id => deleteRecord('shoppingItems', id)),
  ];
}
