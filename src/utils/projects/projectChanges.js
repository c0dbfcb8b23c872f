import { LONGARM_CHECKLIST } from '../../constants/projects.js';
import { createId, deleteRecord, putRecord } from '../storage/changes.js';
import { COLLECTION_NAMES, COLLECTIONS } from '../storage/collections.js';

/** Creates the project and seeds its longarm checklist. `values` includes the new id. */
export function createProject({ now }, values) {
  const checklist = LONGARM_CHECKLIST.map((text, order) =>
    putRecord('checklistItems', {
      id: createId(),
      projectId: values.id,
      text,
      done: false,
      order,
      builtIn: true,
      createdAt: now,
    }),
  );
  return [
    putRecord('projects', { status: 'planning', ...values, createdAt: now, updatedAt: now }),
    ...checklist,
  ];
}

/** Applies `values` and sets `updatedAt`. Returns no changes if the project does not exist. */
export function updateProject({ getRecord, now }, projectId, values = {}) {
  const project = getRecord('projects', projectId);
  return project ? [putRecord('projects', { ...project, ...values, updatedAt: now })] : [];
}

/** Deletes the project and the records it owns, and unlinks its shopping items and fabrics. */
export function deleteProject({ listRecords }, projectId) {
  const listLinked = collection => listRecords(collection).filter(record => record.projectId === projectId);
  const ownedCollections = COLLECTION_NAMES.filter(name => COLLECTIONS[name].isOwnedByProject);
  return [
    deleteRecord('projects', projectId),
    ...ownedCollections.flatMap(name => listLinked(name).map(({ id }) => deleteRecord(name, id))),
    ...listLinked('shoppingItems').map(item => putRecord('shoppingItems', { ...item, projectId: null })),
    ...listRecords('fabrics')
      .filter(fabric => fabric.projectIds.includes(projectId))
      .map(fabric =>
        putRecord('fabrics', { ...fabric, projectIds: fabric.projectIds.filter(id => id !== projectId) }),
      ),
  ];
}
