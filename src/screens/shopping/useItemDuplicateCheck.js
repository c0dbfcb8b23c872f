import { useRecordStore } from '../../hooks/useRecords.js';
import { isFabricItem } from '../../utils/shopping/demand.js';
import { createRequest, dependsOnFabric, resolveItems } from '../../utils/shopping/coverage.js';
import { getStashName } from '../../utils/shopping/purchaseChanges.js';
import { loadDuplicateIndex } from '../../utils/stash/loadDuplicateIndex.js';
import { useDuplicatePrompt } from '../stash/useDuplicatePrompt.jsx';

const createCandidate = ({ colorFamily, designerLine, cutType }, name) => ({
  name,
  colorFamily,
  designerLine,
  cutType,
});

/**
 * Returns `checkItem(item, previous?)` for an item on its way onto the list. `previous` is its saved record, whose
 * own match is not raised again. Resolves to the ids of the fabrics that the user chose to reserve, which may be
 * none, or to null when the user cancels.
 */
export function useItemDuplicateCheck() {
  const store = useRecordStore();
  const promptDuplicate = useDuplicatePrompt();

  return async function checkItem(item, previous) {
    if (!isFabricItem(item)) return [];
    const index = await loadDuplicateIndex(store);
    const findByName = getName =>
      index.findNewDuplicate(
        createCandidate(item, getName(item)),
        previous && createCandidate(previous, getName(previous)),
      );
    const fabric =
      findByName(({ description }) => description) ?? findByName(record => getStashName(store, record));
    if (!fabric || dependsOnFabric(item, fabric.id)) return [];

    const [resolved] = resolveItems(store, { requests: [createRequest(item, [fabric.id])] });
    const reuseLabel = resolved.status === 'to_buy' ? 'Use mine and buy the rest' : 'Use mine instead';
    const choice = await promptDuplicate({
      fabric,
      explanation: `Keep “${item.description}” on your list to buy?`,
      reuseLabel: dependsOnFabric(resolved, fabric.id) ? reuseLabel : null,
    });
    return choice && (choice === 'reuse' ? [fabric.id] : []);
  };
}
