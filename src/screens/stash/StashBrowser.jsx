import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { SearchField } from '../../components/fields/SearchField.jsx';
import { ChipScroller, ColorFilterChip, FilterChip } from '../../components/stash/FilterChip.jsx';
import { CUT_TYPES, FABRIC_VALUE_LABELS } from '../../constants/fabrics.js';
import { SPACING } from '../../constants/theme.js';
import { useDesignerLines } from '../../hooks/useFabrics.js';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible.js';
import { useProjects } from '../../hooks/useRecords.js';
import { createOptions } from '../../utils/fields/options.js';
import { formatCount } from '../../utils/measure/index.js';
import { FabricGrid } from './FabricGrid.jsx';

/** `isProjectFirst` keeps a project filter that the route set in view. */
function FilterChips({ filters, isProjectFirst, onChange }) {
  const lineOptions = useDesignerLines().map(line => ({ value: line, label: line }));
  const projectOptions = useProjects().map(({ id, name }) => ({ value: id, label: name }));
  const bindFilter = name => ({ value: filters[name], onChange: value => onChange(name, value) });
  const projectChip = projectOptions.length > 0 && (
    <FilterChip label="Project" options={projectOptions} {...bindFilter('projectId')} />
  );
  return (
    <ChipScroller>
      {isProjectFirst && projectChip}
      <ColorFilterChip {...bindFilter('colorFamily')} />
      <FilterChip label="Cut" options={createOptions(CUT_TYPES)} {...bindFilter('cutType')} />
      <FilterChip label="Value" options={createOptions(FABRIC_VALUE_LABELS)} {...bindFilter('value')} />
      {lineOptions.length > 0 && (
        <FilterChip label="Designer" options={lineOptions} {...bindFilter('designerLine')} />
      )}
      {!isProjectFirst && projectChip}
    </ChipScroller>
  );
}

/** The search box, filters and grid of a stash that has fabrics. */
export function StashBrowser({ fabrics, initialProjectId, isInitiallyGray }) {
  const navigation = useNavigation();
  const isKeyboardVisible = useKeyboardVisible();
  const [filters, setFilters] = useState({ projectId: initialProjectId });
  const setFilter = (name, value) => setFilters(current => ({ ...current, [name]: value }));
  // The controls paint first, and the grid follows in a render that the next keystroke can interrupt.
  const deferredFilters = useDeferredValue(filters);
  const deferredFabrics = useDeferredValue(fabrics, null);

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label="Search your stash"
          placeholder={`Search ${formatCount(fabrics.length, 'fabric')}`}
          value={filters.query ?? ''}
          onChange={query => setFilter('query', query)}
        />
        <FilterChips filters={filters} isProjectFirst={Boolean(initialProjectId)} onChange={setFilter} />
      </View>
      {deferredFabrics && (
        <FabricGrid
          fabrics={deferredFabrics}
          filters={deferredFilters}
          isInitiallyGray={isInitiallyGray}
          onChangeFilters={setFilters}
        />
      )}
      {!isKeyboardVisible && (
        <Button
          icon="plus"
          label="Add fabric"
          onPress={() => navigation.navigate('FabricEditor')}
          style={styles.floatingButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  floatingButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    minHeight: 54,
    paddingHorizontal: 22,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.3)',
  },
});
