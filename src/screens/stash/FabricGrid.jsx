import { memo, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState.jsx';
import { ScreenList } from '../../components/ScreenList.jsx';
import { SPACING } from '../../constants/theme.js';
import { useColumnCount } from '../../hooks/useColumnCount.js';
import { useReservationsByFabric } from '../../hooks/useFabrics.js';
import { createFabricFilter, sortFabrics } from '../../utils/stash/queryFabrics.js';
import { CARD_MARGIN, FabricCard } from './FabricCard.jsx';
import { StashToolbar } from './StashToolbar.jsx';

const MIN_CARD_WIDTH = 140;
const MAX_COLUMNS = 3;
const FLOATING_BUTTON_CLEARANCE = 96;

export const FabricGrid = memo(function FabricGrid({ fabrics, filters, isInitiallyGray, onChangeFilters }) {
  const reservationsByFabric = useReservationsByFabric();
  const listRef = useRef(null);
  const [view, setView] = useState({ sortOrder: 'newest', isGray: isInitiallyGray });
  const { sortOrder, isGray } = useDeferredValue(view);

  const sortedFabrics = useMemo(
    () => sortFabrics(fabrics, isGray ? 'lightness' : sortOrder),
    [fabrics, isGray, sortOrder],
  );
  const visibleFabrics = useMemo(
    () => sortedFabrics.filter(createFabricFilter(filters, reservationsByFabric)),
    [sortedFabrics, filters, reservationsByFabric],
  );
  const columnCount = useColumnCount(MIN_CARD_WIDTH, { maxCount: MAX_COLUMNS });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  return (
    <ScreenList
      key={columnCount}
      ref={listRef}
      data={visibleFabrics}
      numColumns={columnCount}
      keyExtractor={fabric => fabric.id}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <FabricCard fabric={item} reservations={reservationsByFabric.get(item.id)} isGray={isGray} />
      )}
      ListHeaderComponent={
        visibleFabrics.length > 0 ? (
          <StashToolbar
            fabrics={visibleFabrics}
            isFiltered={visibleFabrics.length < fabrics.length}
            view={view}
            onChangeView={setView}
          />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          mood="thinking"
          title="No fabric matches"
          message="Try fewer words, or take off a filter."
          actions={[{ variant: 'outline', label: 'Show everything', onPress: () => onChangeFilters({}) }]}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg - CARD_MARGIN, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
