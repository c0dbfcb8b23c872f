import { OVERHANG_ITEM_TEXT } from '../../constants/projects.js';
import { updateProject } from '../projects/projectChanges.js';
import { deleteRecord, putRecord } from '../storage/changes.js';
import { checklistItemSchema } from '../storage/schemas/project.js';

export const MAX_ITEM_LENGTH = checklistItemSchema.shape.text.maxLength;

/** Returns the items of one project, in order, from the records of every project. */
export function selectChecklist(allItems, projectId) {
  return allItems
    .filter(item => item.projectId === projectId)
    .sort((first, second) => first.order - second.order || (first.id < second.id ? -1 : 1));
}

/** The text to show for `item`. The built-in overhang item follows `overhangIn` and the units until it is edited. */
export function formatItemText(item, { overhangIn }, { formatLength }) {
  const isOverhangItem = item.builtIn && item.text === OVERHANG_ITEM_TEXT;
  return isOverhangItem ? `Backing and batting ${formatLength(overhangIn)} larger on each side` : item.text;
}

export function getChecklistProgress(items) {
  const doneCount = items.filter(item => item.done).length;
  return {
    doneCount,
    totalCount: items.length,
    isComplete: items.length > 0 && doneCount === items.length,
    summary: items.length > 0 ? `${doneCount} of ${items.length} done` : 'No items',
  };
}

export function canMarkReady(project, items) {
  return ['planning', 'piecing'].includes(project.status) && getChecklistProgress(items).isComplete;
}

export function addChecklistItem(transaction, { id, projectId, text }) {
  const orders = selectChecklist(transaction.listRecords('checklistItems'), projectId).map(
    item => item.order,
  );
  const order = Math.max(-1, ...orders) + 1;
  return [
    putRecord('checklistItems', {
      id,
      projectId,
      text,
      order,
      done: false,
      builtIn: false,
      createdAt: transaction.now,
    }),
    ...updateProject(transaction, projectId),
  ];
}

/** Returns no changes if the item no longer exists or already has `values`. */
export function updateChecklistItem(transaction, itemId, values) {
  const item = transaction.getRecord('checklistItems', itemId);
  if (!item || Object.entries(values).every(([name, value]) => item[name] === value)) return [];
  return [putRecord('checklistItems', { ...item, ...values }), ...updateProject(transaction, item.projectId)];
}

export function removeChecklistItem(itemId) {
  return [deleteRecord('checklistItems', itemId)];
}

/** Undoes a removal, unless the project has been deleted since. */
export function restoreChecklistItem(transaction, item) {
  return transaction.getRecord('projects', item.projectId) ? [putRecord('checklistItems', item)] : [];
}

/** Moves the item by `offset` rows and renumbers the list. Returns no changes past either end. */
export function moveChecklistItem(transaction, { id, projectId }, offset) {
  const items = selectChecklist(transaction.listRecords('checklistItems'), projectId);
  const index = items.findIndex(item => item.id === id);
  if (index === -1 || !items[index + offset]) return [];
  const [movedItem] = items.splice(index, 1);
  items.splice(index + offset, 0, movedItem);
  return items.flatMap((item, order) =>
    item.order === order ? [] : putRecord('checklistItems', { ...item, order }),
  );
}
