import { listSourceItems } from '../shopping/syncSourceItems.js';
import { putRecord } from '../storage/changes.js';

const AMOUNT_PROPERTIES = ['lengthIn', 'fabricWidthIn', 'lengthCount'];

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

export function getListedRoles(records, source) {
  return listSourceItems(records, source).map(item => item.source.role);
}

/** Whether an item of `source` was listed for another amount than its entry now needs. */
export function isListOutdated(records, { source, entries }) {
  return listSourceItems(records, source).some(item => {
    const entry = entries.find(({ need }) => need.role === item.need?.role);
    return Boolean(entry) && AMOUNT_PROPERTIES.some(name => entry.need[name] !== item.need[name]);
  });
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
