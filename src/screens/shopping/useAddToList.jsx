import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { listSourceItems, syncSourceItems } from '../../utils/shopping/syncSourceItems.js';

/**
 * Returns `addToList({ source, projectId, entries, buildExtraChanges? })`, the one way that a calculator or
 * planner writes to the shopping list (see syncSourceItems). `buildExtraChanges(transaction)` joins the same
 * atomic write. Resolves to whether the list was written.
 */
export function useAddToList() {
  const navigation = useNavigation();
  const store = useRecordStore();
  const runTransaction = useTransaction();
  const { showToast } = useFeedback();

  return async function addToList({ buildExtraChanges = () => [], ...request }) {
    const isUpdate = listSourceItems(store, request.source).length > 0;
    const commit = await runTransaction(transaction => [
      ...buildExtraChanges(transaction),
      ...syncSourceItems(transaction, request),
    ]);
    if (!commit) return false;
    showToast(isUpdate ? 'Shopping list updated.' : 'Added to your shopping list.', {
      label: 'View',
      onPress: () => navigation.navigate('ShoppingList'),
    });
    return true;
  };
}
