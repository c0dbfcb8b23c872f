import { PART_LABELS } from '../../constants/quiltPlan.js';
import { applyPendingChanges } from '../shopping/applyPendingChanges.js';
import { resolveItems } from '../shopping/coverage.js';
import { formatItemAmount } from '../shopping/describeItems.js';
import { createSourceUpdate } from '../shopping/syncSourceItems.js';
import { formatReservedAmount } from '../stash/fabricAmount.js';
import { putRecord } from '../storage/changes.js';
import { BINDING_ROLE, createListRequests } from './planEntries.js';

/**
 * Everything that the quilt takes, top first, without writing. A supply is `{ key, title, subtitle, fabric, item,
 * cutPlan? }`, where `item` is the shopping item as it would be listed now. `fabric` is null for the back and the
 * batting. `plan` is `{ projectId, design, cutPlans }`, and `records` must be fully loaded.
 */
export function listSupplies(records, plan, measure) {
  const { fabrics, top, finishing } = createListRequests(records, plan, measure);
  const finishingItems = resolveItems(records, createSourceUpdate(records, finishing));
  const pendingRecords = applyPendingChanges(
    records,
    finishingItems.map(item => putRecord('shoppingItems', item)),
  );
  const topItems = resolveItems(pendingRecords, createSourceUpdate(pendingRecords, top));

  const topSupplies = topItems.map(item => {
    const fabric = Object.values(fabrics).find(({ role }) => role === item.need.role);
    const partLabels = fabric.parts.filter(part => part !== 'binding').map(part => PART_LABELS[part]);
    const { key, name } = fabric;
    return { key, title: name, subtitle: partLabels.join(' · '), fabric, item, cutPlan: plan.cutPlans[key] };
  });
  const finishingSupplies = finishingItems.map(item => {
    const { role } = item.need;
    const fabric =
      role === BINDING_ROLE ? Object.values(fabrics).find(({ parts }) => parts.includes('binding')) : null;
    return {
      key: role,
      title: role,
      subtitle: fabric?.name ?? describeBolt(item.need, measure),
      fabric,
      item,
    };
  });
  return [...topSupplies, ...finishingSupplies];
}

function describeBolt({ pack, fabricWidthIn, lengthIn }, measure) {
  return pack ? measure.formatSize(fabricWidthIn, lengthIn) : `${measure.formatLength(fabricWidthIn)} wide`;
}

/** The `need`, `inStash` and `toBuy` amounts of a supply's `item`. An amount of nothing is null. */
export function describeAmounts(records, item, measure) {
  const reservedAmounts = item.reservations.map(reservation =>
    formatReservedAmount(records.getRecord('fabrics', reservation.fabricId), [reservation], measure),
  );
  const toBuyByStatus = { to_buy: formatItemAmount(item, measure), covered: null, bought: 'Bought' };
  return {
    need: item.need.pack ?? measure.formatPurchase(item.need.lengthIn),
    inStash: reservedAmounts.join(' + ') || null,
    toBuy: toBuyByStatus[item.status],
  };
}

/** Whether the shopping list already holds exactly `supplies`. */
export function isListCurrent(records, supplies, measure) {
  const serializeAmounts = item => JSON.stringify(item && describeAmounts(records, item, measure));
  return supplies.every(
    ({ item }) => serializeAmounts(item) === serializeAmounts(records.getRecord('shoppingItems', item.id)),
  );
}
