import { useState } from 'react';
import { CheckRow } from '../../components/fields/CheckRow.jsx';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { isPurchaseInStash, markItemBought, unmarkItemBought } from '../../utils/shopping/purchaseChanges.js';

/** The row shows its new state for this long before it changes group, so a double tap cannot hit the next row. */
const MOVE_DELAY_MS = 400;

export function BoughtCheckRow({ item, ...props }) {
  const store = useRecordStore();
  const runTransaction = useTransaction();
  const { showToast } = useFeedback();
  const [pendingIsBought, setPendingIsBought] = useState(null);
  const commitBought = isBought =>
    runTransaction(transaction => (isBought ? markItemBought : unmarkItemBought)(transaction, item.id));

  async function setBought(isBought) {
    if (pendingIsBought !== null) return;
    if (!isBought && isPurchaseInStash(store, item)) {
      showToast('This is in your stash now, so it stays bought.');
      return;
    }
    setPendingIsBought(isBought);
    await new Promise(resolve => setTimeout(resolve, MOVE_DELAY_MS));
    const commit = await commitBought(isBought);
    setPendingIsBought(null);
    if (commit && isBought)
      showToast(`Bought: ${item.description}`, { label: 'Undo', onPress: () => commitBought(false) });
  }

  return <CheckRow isChecked={pendingIsBought ?? item.status === 'bought'} onChange={setBought} {...props} />;
}
