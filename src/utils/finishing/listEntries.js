import { listSourceItems } from '../shopping/syncSourceItems.js';
import { putRecord } from '../storage/changes.js';

/** `id` is a project's id, or any unique id for a typed size. */
export const createFinishSource = id => ({ type: 'finishPlan', id });

/**
 * Selects the `entries` that have one of `roles` or are already listed for `source`. The list drops a role that
 * its source leaves out, and a new overhang changes the batting as well as the back.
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

/** Gives the items listed for a typed size to a project, unless the project already lists that role. */
export function moveItemsToProject(transaction, source, projectId) {
  const takenRoles = listSourceItems(transaction, createFinishSource(projectId)).map(
    item => item.source.role,
  );
  return listSourceItems(transaction, source)
    .filter(item => !takenRoles.includes(item.source.role))
    .map(item =>
      putRecord('shoppingItems', { ...item, projectId, source: { ...item.source, id: projectId } }),
    );
}
