import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { listConflictingItems } from '../../utils/finishing/listEntries.js';
import { applyPendingChanges } from '../../utils/shopping/applyPendingChanges.js';
import { removeItem } from '../../utils/shopping/clearItems.js';
import { formatItemAmount } from '../../utils/shopping/describeItems.js';
import {
  createSourceUpdate,
  listSourceItems,
  syncSourceItems,
} from '../../utils/shopping/syncSourceItems.js';
import { joinPhrases } from '../../utils/text/joinPhrases.js';
import { useItemDuplicateCheck } from './useItemDuplicateCheck.js';

/**
 * Returns `addToList({ source, projectId, entries, buildExtraChanges? })`, the one way that a calculator or
 * planner writes to the shopping list (see syncSourceItems). `buildExtraChanges(transaction)` joins the same
 * atomic write. Each entry without `stashFabricIds` is checked for a duplicate first.
 * Resolves to whether the list was written.
 */
export function useAddToList() {
  const navigation = useNavigation();
  const store = useRecordStore();
  const runTransaction = useTransaction();
  const checkItem = useItemDuplicateCheck();
  const measure = useMeasure();
  const { showPrompt, showToast } = useFeedback();

  /** Resolves to the listed items that the user wants `request` to replace, or to null when the user cancels. */
  async function chooseReplacedItems(request) {
    const items = listConflictingItems(store, request);
    if (items.length === 0) return [];
    const phrases = items.map(
      item => `${item.source.role.toLowerCase()} (${formatItemAmount(item, measure)})`,
    );
    return showPrompt({
      title: 'Already on your list',
      message: `This quilt already has ${joinPhrases(phrases)}.`,
      actions: [
        { label: 'List both', value: [] },
        { label: 'Use the new one', value: items, variant: 'primary' },
      ],
    });
  }

  /** Resolves to the entries with the fabrics that the user chose to reserve, or to null when the user cancels. */
  async function checkEntries(request) {
    const { requests } = createSourceUpdate(store, request);
    const entries = [];
    for (const [index, entry] of request.entries.entries()) {
      const { item } = requests[index];
      const chosenFabricIds =
        entry.stashFabricIds?.length > 0
          ? []
          : await checkItem(item, store.getRecord('shoppingItems', item.id));
      if (!chosenFabricIds) return null;
      entries.push({ ...entry, chosenFabricIds });
    }
    return entries;
  }

  return async function addToList({ buildExtraChanges = () => [], ...request }) {
    const isUpdate = listSourceItems(store, request.source).length > 0;
    const replacedItems = await chooseReplacedItems(request);
    const entries = replacedItems && (await checkEntries(request));
    if (!entries) return false;
    const commit = await runTransaction(transaction => {
      const extraChanges = [
        ...buildExtraChanges(transaction),
        ...replacedItems.flatMap(item => removeItem(transaction, item.id)),
      ];
      return [
        ...extraChanges,
        ...syncSourceItems(applyPendingChanges(transaction, extraChanges), { ...request, entries }),
      ];
    });
    if (!commit) return false;
    showToast(isUpdate ? 'Shopping list updated.' : 'Added to your shopping list.', {
      label: 'View',
      onPress: () => navigation.navigate('ShoppingList'),
    });
    return true;
  };
}
