import { getFinishingNeeds } from '../finishing/finishPlan.js';
import { createFinishSource } from '../finishing/listEntries.js';
import { createMeasureContext } from '../measure/index.js';
import { createListRequests, createTopSource, planTopCuts } from '../plan/planEntries.js';
import { getProjectSize } from '../projects/getProjectSize.js';
import { getSettings } from '../settings/settingsRecord.js';
import { applyNeed } from './applyNeed.js';
import { applyPendingChanges } from './applyPendingChanges.js';
import { buildCoverageChanges, listChosenFabricIds } from './coverage.js';
import { listSourceItems } from './syncSourceItems.js';

/*
 * These functions build the updates that keep listed amounts current. They add and delete no item.
 * They record in `itemBaselines`, by id, each item as it was before a run of edits, and update it from there. An
 * intermediate keystroke therefore cannot release a reserved fabric or drop a typed amount for good.
 */

/** The entry's description replaces the item's, unless the user has edited that. */
function mergeDescription({ description, source }, entry) {
  if (!entry.description || description !== source.description) return { description, source };
  return { description: entry.description, source: { ...source, description: entry.description } };
}

/** `updates` are `{ item, entry }`, and `records` is a transaction with its pending changes applied. */
function buildItemChanges(records, updates, itemBaselines = new Map()) {
  const requests = updates.map(({ item, entry }) => {
    if (!itemBaselines.has(item.id)) itemBaselines.set(item.id, item);
    const baseline = itemBaselines.get(item.id);
    return {
      item: {
        ...applyNeed(baseline, entry.need, getSettings(records)),
        ...mergeDescription(item, entry),
        purchases: item.purchases,
      },
      fabricIds: [...item.sourceFabricIds, ...listChosenFabricIds(baseline), ...listChosenFabricIds(item)],
    };
  });
  return requests.length > 0 ? buildCoverageChanges(records, { requests }) : [];
}

const findEntry = (entries, item) => entries.find(({ need }) => need.role === item.source.role);

/** A fabric that cannot be cut at the current width has no entry, and keeps its amount. */
function matchEntries(items, entries) {
  return items.map(item => ({ item, entry: findEntry(entries, item) })).filter(({ entry }) => entry);
}

/** For a `source` whose inputs are not saved, and whose needs are now `entries`. */
export function refreshSourceItems(transaction, { source, entries, itemBaselines }) {
  return buildItemChanges(
    transaction,
    matchEntries(listSourceItems(transaction, source), entries),
    itemBaselines,
  );
}

function listFinishingEntries(records, projectId) {
  return getFinishingNeeds(records, projectId, getProjectSize(records.getRecord('projects', projectId)));
}

/** For `changes` to the size or the finishing choices of `projectId`. */
export function includeFinishingUpdates(transaction, changes, { projectId, itemBaselines }) {
  const nextRecords = applyPendingChanges(transaction, changes);
  const source = createFinishSource(projectId);
  const items = listSourceItems(nextRecords, source);
  if (items.length === 0 || !transaction.getRecord('projects', projectId)) return changes;

  const previousItems = listSourceItems(transaction, source);
  const previousEntries = listFinishingEntries(transaction, projectId);
  const updates = matchEntries(items, listFinishingEntries(nextRecords, projectId)).filter(
    ({ item, entry }) =>
      !previousItems.includes(item) ||
      JSON.stringify(entry) !== JSON.stringify(findEntry(previousEntries, item)),
  );
  return [...changes, ...buildItemChanges(nextRecords, updates, itemBaselines)];
}

/** Settings describe fabric that is yet to be bought, so a change of them must not reopen a bought or used item. */
function listUnboughtItems(records, source) {
  return listSourceItems(records, source).filter(item => item.purchases.length === 0 && !item.isUsed);
}

/** A sliced task that returns the `{ projectId, design, cutPlans }` of each quilt plan with unbought items. */
export function* planListedTops(records, settings) {
  const plans = [];
  for (const { projectId, design } of records.listRecords('quiltPlans')) {
    if (listUnboughtItems(records, createTopSource(projectId)).length === 0) continue;
    plans.push({ projectId, design, cutPlans: yield* planTopCuts(design, createMeasureContext(settings)) });
  }
  return plans;
}

/** For `changes` to the settings. `plans` are those of planListedTops under the new settings. */
export function includeSettingsUpdates(transaction, changes, { plans, itemBaselines }) {
  const nextRecords = applyPendingChanges(transaction, changes);
  const measure = createMeasureContext(getSettings(nextRecords));

  function listUpdates(source, listEntries) {
    const items = listUnboughtItems(transaction, source);
    return items.length > 0 ? matchEntries(items, listEntries()) : [];
  }

  const updates = [
    ...transaction
      .listRecords('projects')
      .flatMap(({ id }) => listUpdates(createFinishSource(id), () => listFinishingEntries(nextRecords, id))),
    ...plans.flatMap(plan =>
      listUpdates(
        createTopSource(plan.projectId),
        () => createListRequests(nextRecords, plan, measure).top.entries,
      ),
    ),
  ];
  return [...changes, ...buildItemChanges(nextRecords, updates, itemBaselines)];
}
