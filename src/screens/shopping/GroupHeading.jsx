import { Section } from '../../components/Section.jsx';
import { Text } from '../../components/Text.jsx';
import { useMeasure } from '../../hooks/useSettings.js';
import { useUndoableChange } from '../../hooks/useUndoableChange.js';
import { formatCount } from '../../utils/measure/index.js';
import { clearBoughtItems } from '../../utils/shopping/clearItems.js';
import { listTotals } from '../../utils/shopping/describeItems.js';

/** The heading of a group from groupItems. That of the bought items can clear them. */
export function GroupHeading({ group: { status, title, items } }) {
  const measure = useMeasure();
  const runUndoableChange = useUndoableChange();
  if (status !== 'bought') return <Section title={title} />;

  const itemIds = items.map(item => item.id);
  const clearItems = () =>
    runUndoableChange(`${formatCount(itemIds.length, 'item')} cleared.`, transaction =>
      clearBoughtItems(transaction, itemIds),
    );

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
