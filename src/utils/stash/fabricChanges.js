import { createId, putRecord } from '../storage/changes.js';

/** Creates or replaces a fabric. `id` and `createdAt` are optional. */
export function saveFabric(transaction, fabric) {
  return [putRecord('fabrics', { id: createId(), createdAt: transaction.now, ...fabric })];
}
