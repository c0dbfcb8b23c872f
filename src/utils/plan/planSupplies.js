import { PART_LABELS } from '../../constants/quiltPlan.js';
import { applyPendingChanges } from '../shopping/applyPendingChanges.js';
import { listChosenFabricIds } from '../shopping/coverage.js';
import { previewCoverage } from '../shopping/syncSourceItems.js';
import { putRecord } from '../storage/changes.js';
import { joinPhrases } from '../text/joinPhrases.js';
import { describeAmounts } from './describeSupplies.js';
import { BINDING_ROLE, createListRequests } from './planEntries.js';

function createTopSupply(item, fabric, cutPlans) {
  const partLabels = fabric.parts.filter(part => part !== 'binding').map(part => PART_LABELS[part]);
  const { key, name, isOneWay } = fabric;
  const subtitle = `${partLabels.join(', ')}${isOneWay ? ' · one-way print' : ''}`;
  return { key, title: name, subtitle, fabric, item, cutPlan: cutPlans[key] };
}

function createFinishingSupply(item, bindingFabric, measure) {
  const { role, pack, fabricWidthIn, lengthIn } = item.need;
  const supply = { key: role, title: role, item };
  if (role === BINDING_ROLE) return { ...supply, subtitle: bindingFabric.name, fabric: bindingFabric };
  const subtitle = pack
    ? measure.formatSize(fabricWidthIn, lengthIn)
    : `${measure.formatLength(fabricWidthIn)} wide`;
  return { ...supply, subtitle, fabric: null };
}

/** Adds to the subtitle the stash fabrics that were chosen for the supply on the list, and not in the plan. */
function nameSubstitutes(records, supply) {
  const names = listChosenFabricIds(supply.item)
    .filter(fabricId => fabricId !== supply.fabric?.key)
    .map(fabricId => records.getRecord('fabrics', fabricId).name);
  return names.length > 0
    ? { ...supply, subtitle: `${supply.subtitle} · using your ${joinPhrases(names)}` }
    : supply;
}

/**
 * Everything that the quilt takes, top first, without writing. A supply is `{ key, title, subtitle, fabric, item,
 * cutPlan? }`, where `item` is the shopping item as it would be listed now. `fabric` is null for the back and the
 * batting. `plan` is `{ projectId, design, cutPlans }`, and `records` must be fully loaded.
 */
export function listSupplies(records, plan, measure) {
  const { topFabrics, bindingFabric, top, finishing } = createListRequests(records, plan, measure);
  const finishingItems = previewCoverage(records, finishing);
  const finishingChanges = finishingItems.map(item => putRecord('shoppingItems', item));
  const topItems = previewCoverage(applyPendingChanges(records, finishingChanges), top);
  return [
    ...topItems.map((item, index) => createTopSupply(item, topFabrics[index], plan.cutPlans)),
    ...finishingItems.map(item => createFinishingSupply(item, bindingFabric, measure)),
  ].map(supply => nameSubstitutes(records, supply));
}

/** Whether the shopping list already holds exactly `supplies`. */
export function isListCurrent(records, supplies, measure) {
  const serializeAmounts = item => JSON.stringify(item && describeAmounts(records, item, measure));
  return supplies.every(
    ({ item }) => serializeAmounts(item) === serializeAmounts(records.getRecord('shoppingItems', item.id)),
  );
}
