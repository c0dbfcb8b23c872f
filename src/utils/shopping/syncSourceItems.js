import { INCHES_PER_YARD } from '../../constants/units.js';
import { getBuyLengthIn } from '../needs/fabricNeed.js';
import { getSettings } from '../settings/settingsRecord.js';
import { createId, deleteRecord, putRecord } from '../storage/changes.js';

/** `records` is the record store or a transaction, and `source` is `{ type, id }`. */
export function listSourceItems(records, source) {
  return records
    .listRecords('shoppingItems')
    .filter(item => item.source?.type === source.type && item.source.id === source.id);
}

/**
 * Makes the items of `source` match `entries`, each `{ need, description?, colorFamily?, designerLine? }`.
 * An item is updated by role, and removed when its role is gone. Bought items are not changed.
 */
export function syncSourceItems(transaction, { source, projectId, entries }) {
  const settings = getSettings(transaction);
  const openItems = listSourceItems(transaction, source).filter(item => item.status !== 'bought');

  const updates = entries.map(({ need, description = need.role, ...details }) =>
    putRecord('shoppingItems', {
      id: createId(),
      createdAt: transaction.now,
      cutType: 'yardage',
      status: 'to_buy',
      ...openItems.find(item => item.source.role === need.role),
      ...details,
      projectId,
      description,
      need,
      amountYards: getBuyLengthIn(need, settings) / INCHES_PER_YARD,
      source: { ...source, role: need.role },
    }),
  );
  const obsoleteItems = openItems.filter(item => !entries.some(({ need }) => need.role === item.source.role));
  return [...updates, ...obsoleteItems.map(item => deleteRecord('shoppingItems', item.id))];
}
