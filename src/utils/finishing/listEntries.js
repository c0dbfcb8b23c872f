import { listSourceItems } from '../shopping/syncSourceItems.js';
import { putRecord } from '../storage/changes.js';

const FINISHING_ROLES = ['Backing', 'Binding', 'Batting'];

/** `id` is a project's id, or any unique id for a typed size. */
export const createFinishSource = id => ({ type: 'finishPlan', id });

/** Each typed size is another quilt, whose items must not replace those of the last one. */
export function createTypedSizeSource(formId, { widthIn, lengthIn }) {
  return createFinishSource(`${formId}-${Math.round(widthIn)}x${Math.round(lengthIn)}`);
}

/**
 * Selects the `entries` that have one of `roles` or are already listed for `source`. The list drops a role that
 * its source leaves out.
 */
export function selectEntriesToList(records, { source, entries, roles }) {
  const items = listSourceItems(records, source);
  return entries.flatMap(entry => {
    const item = items.find(candidate => candidate.source.role === entry.need.role);
    // Passing on `sourceFabricIds` keeps the stash fabrics that the quilt plan reserved.
    if (item) return { ...entry, stashFabricIds: item.sourceFabricIds };
    return roles.includes(entry.need.role) ? entry : [];
  });
}

/** The unbought items, of other sources, to which `entries` would add a second back, binding or batting for `projectId`. */
export function listConflictingItems(records, { source, projectId, entries }) {
  if (!projectId) return [];
  const listedRoles = getListedRoles(records, source);
  const addedRoles = entries
    .map(entry => entry.need.role)
    .filter(role => FINISHING_ROLES.includes(role) && !listedRoles.includes(role));
  return records
    .listRecords('shoppingItems')
    .filter(
      item =>
        item.projectId === projectId &&
        addedRoles.includes(item.source?.role) &&
        item.purchases.length === 0 &&
        !item.isUsed,
    );
}

export function getListedRoles(records, source) {
  return listSourceItems(records, source).map(item => item.source.role);
}

/** Gives the items listed for a typed size to a project, unless the project already lists that role. */
export function moveItemsToProject(transaction, source, projectId) {
  const takenRoles = getListedRoles(transaction, createFinishSource(projectId));
  return listSourceItems(transaction, source)
    .filter(item => !takenRoles.includes(item.source.role))
    .map(item =>
      putRecord('shoppingItems', { ...item, projectId, source: { ...item.source, id: projectId } }),
    );
}
