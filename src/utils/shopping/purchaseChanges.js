import { MAX_NAME_LENGTH, MAX_YARDAGE_IN } from '../../constants/limits.js';
import { ceilCount } from '../measure/index.js';
import { getSettings } from '../settings/settingsRecord.js';
import { getDefaultValue } from '../stash/fabricColor.js';
import { createTextKey } from '../stash/fabricKeys.js';
import { mergeFabric } from '../stash/mergeFabric.js';
import { createId, putRecord } from '../storage/changes.js';
import { listUnclearedPurchases } from './clearItems.js';
import { isBatting, isNotion } from './demand.js';
import { buildCoverageChanges, createRequest, listChosenFabricIds } from './coverage.js';
import { updateItem } from './itemChanges.js';
import { planPurchase } from './planPurchase.js';
import { inferColorFamily } from './stashMatches.js';

const PRINT_PROPERTIES = [
  'name',
  'photoPath',
  'thumbnailPath',
  'averageColor',
  'colorFamily',
  'value',
  'fiber',
  'designerLine',
];

export function markItemBought(transaction, itemId) {
  const item = transaction.getRecord('shoppingItems', itemId);
  if (item?.status !== 'to_buy') return [];
  if (isNotion(item)) return [putRecord('shoppingItems', { ...item, status: 'bought' })];
  return updateItem(transaction, itemId, () =>
    createRequest({ ...item, purchases: [...item.purchases, planPurchase(item, getSettings(transaction))] }),
  );
}

/** Whether the item's last purchase is a fabric in the stash, in which case it cannot be taken back. */
export function isPurchaseInStash(records, { purchases }) {
  return records.getRecord('fabrics', purchases[purchases.length - 1]?.fabricId) !== null;
}

/** Takes back the item's last purchase, unless it was cleared or is in the stash. */
export function unmarkItemBought(transaction, itemId) {
  const item = transaction.getRecord('shoppingItems', itemId);
  if (!item || item.purchases[item.purchases.length - 1]?.isCleared || isPurchaseInStash(transaction, item))
    return [];
  if (isNotion(item)) return [putRecord('shoppingItems', { ...item, status: 'to_buy' })];
  return updateItem(transaction, itemId, () =>
    createRequest({ ...item, purchases: item.purchases.slice(0, -1) }),
  );
}

/** The first purchase of `item` that can still become a stash fabric, or undefined. */
export function findUnstashedPurchase(item) {
  return isBatting(item)
    ? undefined
    : listUnclearedPurchases(item).find(purchase => purchase.fabricId === null);
}

/** The name that `item` has in the stash. A bare role, such as "Backing", is qualified with its project. */
export function getStashName(records, { description, need, projectId }) {
  const project = records.getRecord('projects', projectId);
  const name = project && description === need?.role ? `${description} for ${project.name}` : description;
  return name.slice(0, MAX_NAME_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

/** The stash fabric that `item` is more of: its source's choice, an earlier purchase, or a reserved namesake. */
function findOwnedPrint(records, item) {
  const getFabrics = ids => ids.map(id => records.getRecord('fabrics', id)).filter(Boolean);
  const [knownFabric] = getFabrics([
    ...item.sourceFabricIds,
    ...item.purchases.map(({ fabricId }) => fabricId),
  ]);
  const nameKey = createTextKey(item.description);
  return (
    knownFabric ?? getFabrics(listChosenFabricIds(item)).find(({ name }) => createTextKey(name) === nameKey)
  );
}

function getPrintValues(records, item) {
  const owned = findOwnedPrint(records, item);
  if (owned) return Object.fromEntries(PRINT_PROPERTIES.map(name => [name, owned[name]]));
  const colorFamily = inferColorFamily(item);
  return {
    name: getStashName(records, item),
    colorFamily,
    value: item.value ?? getDefaultValue(colorFamily),
    designerLine: item.designerLine,
  };
}

/** The fabric values of the item's first unstashed purchase. `colorFamily` is null when the item has none. */
export function createPurchasedFabric(records, item) {
  const { cutType, widthIn, lengthIn, quantity } = findUnstashedPurchase(item);
  const boltCount = ceilCount(lengthIn / MAX_YARDAGE_IN);
  return {
    ...getPrintValues(records, item),
    cutType,
    widthIn,
    lengthIn: Math.min(lengthIn, MAX_YARDAGE_IN),
    quantity: quantity * boltCount,
    projectIds: item.projectId ? [item.projectId] : [],
  };
}

/**
 * Turns the item's first unstashed purchase into a fabric, once. `values` override those of the fabric, and
 * `mergeIntoId` names a fabric whose quantity grows instead.
 */
export function movePurchaseToStash(transaction, itemId, { values, mergeIntoId } = {}) {
  const item = transaction.getRecord('shoppingItems', itemId);
  const purchase = item && findUnstashedPurchase(item);
  if (!purchase) return [];
  const purchased = {
    id: createId(),
    createdAt: transaction.now,
    ...createPurchasedFabric(transaction, item),
    ...values,
  };
  const target = transaction.getRecord('fabrics', mergeIntoId);
  const fabric = target ? mergeFabric(target, purchased) : purchased;
  const purchases = item.purchases.map(entry =>
    entry === purchase ? { ...entry, fabricId: fabric.id } : entry,
  );
  return buildCoverageChanges(transaction, {
    fabricChanges: [putRecord('fabrics', fabric)],
    requests: [{ item: { ...item, purchases }, fabricIds: listChosenFabricIds(item) }],
  });
}
