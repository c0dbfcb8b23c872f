import { Section } from '../../components/Section.jsx';
import { Text } from '../../components/Text.jsx';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useUndoableChange } from '../../hooks/useUndoableChange.js';
import { formatCount } from '../../utils/measure/index.js';
import { listTotals } from '../../utils/shopping/describeItems.js';
import { deleteItems } from '../../utils/shopping/itemChanges.js';

/** The heading of a group from groupItems. That of the bought items can clear them. */
export function GroupHeading({ group: { status, title, items } }) {
  const measure = useMeasure();
  const { showPrompt } = useFeedback();
  const runUndoableChange = useUndoableChange();
  if (status !== 'bought') return <Section title={title} />;

  /** Resolves to the items to clear, or null. An item that reserves fabric is cleared only if the user agrees. */
  async function selectItemsToClear() {
    const unreservingItems = items.filter(item => item.reservations.length === 0);
    if (unreservingItems.length === items.length) return items;
    return showPrompt({
      title: 'Free the reserved fabric?',
      message: `${formatCount(items.length - unreservingItems.length, 'bought item keeps', 'bought items keep')} fabric set aside in your stash. Once cleared, another quilt can use it.`,
      actions: [
        { label: 'Keep it reserved', value: unreservingItems },
        { label: 'Clear all', value: items, variant: 'primary' },
      ],
    });
  }

  async function clearItems() {
    const itemIds = ((await selectItemsToClear()) ?? []).map(item => item.id);
    if (itemIds.length === 0) return;
    await runUndoableChange(`${formatCount(itemIds.length, 'item')} cleared.`, transaction =>
      deleteItems(transaction, itemIds),
    );
  }

  return (
    <>
      <Section
        title={title}
        action={{ label: 'Clear', 'aria-label': 'Clear bought items', onPress: clearItems }}
      />
      <Text color="textMuted">{listTotals(items, measure).join(' · ')}</Text>
    </>
  );
}
