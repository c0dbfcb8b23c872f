/**
 * Returns a view of `transaction` in which `changes` are already applied. When two sources are synced in one write,
 * the second must read through it, or both could reserve the same fabric.
 */
export function applyPendingChanges(transaction, changes) {
  const getPendingRecords = collection =>
    new Map(changes.filter(change => change.collection === collection).map(({ id, record }) => [id, record]));
  return {
    ...transaction,
    getRecord(collection, id) {
      const pending = getPendingRecords(collection);
      return pending.has(id) ? pending.get(id) : transaction.getRecord(collection, id);
    },
    listRecords(collection) {
      const pending = getPendingRecords(collection);
      const unchanged = transaction.listRecords(collection).filter(record => !pending.has(record.id));
      return [...unchanged, ...pending.values()].filter(Boolean);
    },
  };
}
