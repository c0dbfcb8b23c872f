import { formatCount } from '../utils/measure/index.js';
import { countReopenedItems, revertCommit } from '../utils/stash/revertCommit.js';
import { useFeedback } from './useFeedback.js';
import { useTransaction } from './useTransaction.js';

/** Appends to `message` how many shopping items `commit` left uncovered, if any. */
export function appendReopenedCount(message, commit) {
  const count = countReopenedItems(commit);
  return count === 0
    ? message
    : `${message} ${formatCount(count, 'item is', 'items are')} back on your list to buy.`;
}

/**
 * Returns `runUndoableChange(message, buildChanges)`, which commits a removal from the stash or the shopping list
 * and offers Undo in a toast. It resolves to whether the change was saved.
 */
export function useUndoableChange() {
  const runTransaction = useTransaction();
  const { showToast } = useFeedback();

  return async function runUndoableChange(message, buildChanges) {
    const commit = await runTransaction(buildChanges);
    if (!commit) return false;
    showToast(appendReopenedCount(message, commit), {
      label: 'Undo',
      onPress: () => runTransaction(transaction => revertCommit(transaction, commit)),
    });
    return true;
  };
}
