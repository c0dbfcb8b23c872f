import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, LoadingState } from '../../components/EmptyState.jsx';
import { AnswerCard } from '../../components/results/AnswerCard.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenList } from '../../components/ScreenList.jsx';
import { SPACING } from '../../constants/theme.js';
import { useDeferredFabrics } from '../../hooks/useFabrics.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useProjects, useRecords, useRecordStore } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { formatCount } from '../../utils/measure/index.js';
import { isItemCleared } from '../../utils/shopping/clearItems.js';
import { formatListText, listTotals } from '../../utils/shopping/describeItems.js';
import { groupItems } from '../../utils/shopping/groupItems.js';
import { GroupHeading } from './GroupHeading.jsx';
import { ProjectFilter } from './ProjectFilter.jsx';
import { ShoppingItemCard } from './ShoppingItemCard.jsx';

function ListTotal({ items, project }) {
  const openItems = items.filter(item => item.status === 'to_buy');
  const [mainTotal, ...otherTotals] = listTotals(openItems, useMeasure());
  if (!mainTotal)
    return <AnswerCard testID="list-total" headline="All set" detail="There is nothing left to buy." />;
  const detail =
    otherTotals.length > 0 ? `plus ${otherTotals.join(', ')}` : formatCount(openItems.length, 'item');
  return (
    <AnswerCard
      testID="list-total"
      headline={`Buy ${mainTotal}`}
      detail={project ? `${detail}, for ${project.name}` : detail}
    />
  );
}

/** An item can have a row in two groups, and a heading has no id. */
const getRowKey = row => `${row.status}:${row.id ?? ''}`;

/** Route parameters: optionally `projectId`, the project to show first. */
export function ShoppingListScreen({ navigation, route }) {
  const { sharing } = useServices();
  const { showToast } = useFeedback();
  const store = useRecordStore();
  const measure = useMeasure();
  const isLoaded = useDeferredFabrics() !== null;
  const records = useRecords('shoppingItems');
  const allItems = useMemo(() => records.filter(item => !isItemCleared(item)), [records]);
  const [selectedProjectId, setSelectedProjectId] = useState(route.params?.projectId);

  const listedProjectIds = new Set(allItems.map(item => item.projectId));
  const projects = useProjects().filter(project => listedProjectIds.has(project.id));
  const projectId = listedProjectIds.has(selectedProjectId) ? selectedProjectId : null;
  const items = useMemo(
    () => allItems.filter(item => !projectId || item.projectId === projectId),
    [allItems, projectId],
  );
  const rows = useMemo(() => groupItems(items).flatMap(group => [group, ...group.items]), [items]);
  const hasFilter = listedProjectIds.size > 1;
  const isProjectShown = hasFilter && !projectId;
  const renderRow = useCallback(
    ({ item: row }) => (
      <View style={row.items ? styles.heading : styles.row}>
        {row.items ? (
          <GroupHeading group={row} />
        ) : (
          <ShoppingItemCard item={row} isProjectShown={isProjectShown} />
        )}
      </View>
    ),
    [isProjectShown],
  );
  const isListVisible = isLoaded && items.length > 0;

  async function shareList() {
    try {
      await sharing.shareText({ title: 'Shopping list', text: formatListText(store, items, measure) });
    } catch (error) {
      console.warn('Failed to share the shopping list', error);
      showToast('The list could not be shared. Try again.');
    }
  }

  const addItem = () => navigation.navigate('ShoppingItemEditor', projectId ? { projectId } : undefined);
  return (
    <Screen
      title="Shopping List"
      isScrollable={!isListVisible}
      headerActions={
        isListVisible ? [{ icon: 'share-variant-outline', label: 'Share list', onPress: shareList }] : []
      }
      footerActions={[{ icon: 'plus', label: 'Add item', onPress: addItem }]}
    >
      {items.length === 0 && (
        <EmptyState
          title="Nothing to buy"
          message="Work out a back or a binding and add it here, or add an item yourself."
          actions={[
            {
              variant: 'outline',
              label: 'Open the calculators',
              onPress: () => navigation.navigate('Calculators'),
            },
          ]}
        />
      )}
      {items.length > 0 && !isLoaded && <LoadingState label="Opening your list" />}
      {isListVisible && (
        <ScreenList
          data={rows}
          keyExtractor={getRowKey}
          getItemType={row => (row.items ? 'heading' : 'item')}
          renderItem={renderRow}
          ListHeaderComponent={
            <View style={styles.header}>
              {hasFilter && (
                <ProjectFilter projects={projects} value={projectId} onChange={setSelectedProjectId} />
              )}
              <ListTotal items={items} project={hasFilter ? null : projects[0]} />
            </View>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  row: { paddingBottom: SPACING.sm },
});
