import { buildCoverageChanges } from '../shopping/coverage.js';
import { createId, deleteRecord, putRecord } from '../storage/changes.js';

/** Creates or replaces a fabric, and re-checks the items that it covers. `id` and `createdAt` are optional. */
export function saveFabric(transaction, values) {
  const fabric = { id: createId(), createdAt: transaction.now, ...values };
  const fabricChanges = [putRecord('fabrics', fabric)];
  const isNew = transaction.getRecord('fabrics', fabric.id) === null;
  return isNew ? fabricChanges : buildCoverageChanges(transaction, { fabricChanges });
}

/** Deletes a fabric. What it covered returns to the list. */
export function deleteFabric(transaction, fabricId) {
  return buildCoverageChanges(transaction, { fabricChanges: [deleteRecord('fabrics', fabricId)] });
}

export function applyProjectLink(fabric, projectId, isLinked) {
  const otherIds = fabric.projectIds.filter(id => id !== projectId);
  return { ...fabric, projectIds: isLinked ? [...otherIds, projectId] : otherIds };
}

export function setProjectLink({ getRecord }, fabricId, projectId, isLinked) {
  const fabric = getRecord('fabrics', fabricId);
  return fabric ? [putRecord('fabrics', applyProjectLink(fabric, projectId, isLinked))] : [];
}
