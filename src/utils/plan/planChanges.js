import { createFinishSource } from '../finishing/listEntries.js';
import { updateProject } from '../projects/projectChanges.js';
import { applyPendingChanges } from '../shopping/applyPendingChanges.js';
import { includeFinishingUpdates } from '../shopping/refreshListedItems.js';
import { listSourceItems, syncSourceItems } from '../shopping/syncSourceItems.js';
import { deleteRecord, putRecord } from '../storage/changes.js';
import { isSameDesign } from './designEdits.js';
import { createListRequests, createTopSource } from './planEntries.js';
import { measureTop } from './quiltSize.js';

const hasItems = (records, source) => listSourceItems(records, source).length > 0;

/** Whether a change to the design must also update the shopping list. */
export function isPlanListed(records, projectId) {
  return hasItems(records, createTopSource(projectId)) || hasItems(records, createFinishSource(projectId));
}

/** Creates or updates the plan, and sets the project's size to that of the bordered top. */
export function savePlan(transaction, { projectId, design, ...values }, measure) {
  if (!transaction.getRecord('projects', projectId)) return [];
  const plan = transaction.getRecord('quiltPlans', projectId);
  const isDesignChanged = !isSameDesign(plan?.design, design);
  const { widthIn, lengthIn } = measureTop(design, measure);
  return [
    putRecord('quiltPlans', {
      id: projectId,
      projectId,
      createdAt: transaction.now,
      ...plan,
      ...values,
      design,
      isThumbnailStale: isDesignChanged || plan.isThumbnailStale,
    }),
    ...updateProject(transaction, projectId, { finishedWidthIn: widthIn, finishedLengthIn: lengthIn }),
  ];
}

export function setStepCompleted(transaction, { projectId, design, stepKey, isCompleted }, measure) {
  const savedPlan = transaction.getRecord('quiltPlans', projectId);
  const savedKeys = savedPlan?.completedStepKeys ?? [];
  const otherKeys = savedKeys.filter(key => key !== stepKey);
  const completedStepKeys = isCompleted ? [...otherKeys, stepKey] : otherKeys;
  const changes = savePlan(transaction, { projectId, design, completedStepKeys }, measure);
  // The first save of a design can resize the project.
  return savedPlan ? changes : includeFinishingUpdates(transaction, changes, { projectId });
}

/**
 * Updates the items that are on the list for `plan`, `{ projectId, design, cutPlans }`. A back, binding or batting
 * that is not listed is not added.
 */
export function updateListedItems(transaction, plan, measure) {
  const { top, finishing } = createListRequests(transaction, plan, measure);
  const listedRoles = listSourceItems(transaction, finishing.source).map(item => item.source.role);
  const entries = finishing.entries.filter(({ need }) => listedRoles.includes(need.role));
  const finishingChanges = syncSourceItems(transaction, { ...finishing, entries });
  if (!hasItems(transaction, top.source)) return finishingChanges;
  return [...finishingChanges, ...syncSourceItems(applyPendingChanges(transaction, finishingChanges), top)];
}

/** Deletes the plan and the top's items that were not bought. The project keeps its size. */
export function removePlan(transaction, projectId) {
  return [
    deleteRecord('quiltPlans', projectId),
    ...syncSourceItems(transaction, { source: createTopSource(projectId), projectId, entries: [] }),
  ];
}
