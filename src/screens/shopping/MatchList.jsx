import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { ListCard } from '../../components/Card.jsx';
import { EmptyState, LoadingState } from '../../components/EmptyState.jsx';
import { SearchField } from '../../components/fields/SearchField.jsx';
import { SegmentedControl } from '../../components/fields/SegmentedControl.jsx';
import { ScreenList } from '../../components/ScreenList.jsx';
import { FabricRow } from '../../components/stash/FabricRow.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useReservationsByFabric } from '../../hooks/useFabrics.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useSlicedTask } from '../../hooks/useSlicedTask.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { describeMatch } from '../../utils/shopping/describeMatch.js';
import { reserveFabric } from '../../utils/shopping/itemChanges.js';
import { findStashMatches } from '../../utils/shopping/stashMatches.js';
import { createFabricFilter } from '../../utils/stash/queryFabrics.js';

const GROUP_LABELS = { complete: 'Covers it', partial: 'Covers part' };
const NO_MATCHES = { complete: [], partial: [] };
const MIN_SEARCHABLE_COUNT = 6;
const MIN_VERDICT_WIDTH = 150;

const MatchCard = memo(function MatchCard({ item, match, reservations }) {
  const measure = useMeasure();
  const { fontScale } = useLayout();
  const runTransaction = useTransaction();
  const { fabric, shortfall } = match;
  return (
    <View testID="stash-match" style={styles.match}>
      <ListCard>
        <FabricRow fabric={fabric} reservations={reservations} />
        <View style={styles.verdictRow}>
          <Text
            color={shortfall ? 'warning' : 'success'}
            style={[styles.verdict, { flexBasis: MIN_VERDICT_WIDTH * fontScale }]}
          >
            {describeMatch(item, match, measure)}
          </Text>
          <Button
            variant={shortfall ? 'outline' : 'primary'}
            label="Use this"
            aria-label={`Use this: ${fabric.name}`}
            onPress={() => runTransaction(transaction => reserveFabric(transaction, item.id, fabric.id))}
          />
        </View>
      </ListCard>
    </View>
  );
});

/** Returns `{ groups, totalCount, isPending }`, where `groups` holds the matches whose fabric `query` finds. */
function useStashMatches({ item, fabrics, reservationsByFabric, query }) {
  const settings = useMeasure();
  const { result = NO_MATCHES, isPending } = useSlicedTask(
    useCallback(
      () => findStashMatches({ item, fabrics, reservationsByFabric, settings }),
      [item, fabrics, reservationsByFabric, settings],
    ),
  );
  const groups = useMemo(() => {
    const isFound = createFabricFilter({ query });
    return Object.keys(GROUP_LABELS)
      .map(name => ({ name, matches: result[name].filter(match => isFound(match.fabric)) }))
      .filter(group => group.matches.length > 0);
  }, [result, query]);
  return { groups, totalCount: result.complete.length + result.partial.length, isPending };
}

/** The fabrics that can cover `item`, under `header`. */
export function MatchList({ item, fabrics, header }) {
  const reservationsByFabric = useReservationsByFabric();
  const [query, setQuery] = useState('');
  const [groupName, setGroupName] = useState(null);
  const { groups, totalCount, isPending } = useStashMatches({
    item,
    fabrics,
    reservationsByFabric,
    query: useDeferredValue(query),
  });
  const deferredGroupName = useDeferredValue(groupName);
  const group = groups.find(({ name }) => name === deferredGroupName) ?? groups[0];

  return (
    <ScreenList
      data={group?.matches ?? []}
      keyExtractor={match => match.fabric.id}
      renderItem={({ item: match }) => (
        <MatchCard item={item} match={match} reservations={reservationsByFabric.get(match.fabric.id)} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {(totalCount >= MIN_SEARCHABLE_COUNT || query !== '') && (
            <SearchField
              label="Search the matches"
              placeholder="Name or color"
              value={query}
              onChange={setQuery}
            />
          )}
          {groups.length > 1 && (
            <SegmentedControl
              label="Coverage"
              options={groups.map(({ name, matches }) => ({
                value: name,
                label: `${GROUP_LABELS[name]} (${matches.length})`,
              }))}
              value={group.name}
              onChange={setGroupName}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        isPending ? (
          <LoadingState label="Looking through your stash" />
        ) : (
          <EmptyState
            mood="thinking"
            title={item.shortfall ? 'Nothing else fits' : 'Nothing in your stash fits'}
            message={
              totalCount > 0
                ? 'Try fewer words.'
                : 'Fabric that is too small to save you anything, or reserved for something else, does not count.'
            }
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  match: { paddingBottom: SPACING.md },
  verdictRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  verdict: { flexGrow: 1 },
});
