import { useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { COLOR_FAMILIES } from '../../constants/fabrics.js';
import { SPACING } from '../../constants/theme.js';
import { useOptionDialog } from '../../hooks/useOptionDialog.js';
import { createOptions } from '../../utils/fields/options.js';
import { filterTexts } from '../../utils/stash/queryFabrics.js';
import { Chip } from '../Chip.jsx';
import { SearchField } from '../fields/SearchField.jsx';
import { OptionDialog } from '../OptionDialog.jsx';
import { ColorDot } from './ColorFamilyField.jsx';

const MAX_VISIBLE_OPTIONS = 12;

const COLOR_OPTIONS = createOptions(COLOR_FAMILIES).map(option => ({
  ...option,
  picture: <ColorDot colorFamily={option.value} size={28} />,
}));

function FilterDialog({ anyLabel, options, ...props }) {
  const [query, setQuery] = useState('');
  const visibleLabels = filterTexts(
    options.map(option => option.label),
    query,
    MAX_VISIBLE_OPTIONS,
  );
  // The dialog starts to fade in before its rows are rendered.
  const visibleOptions = useDeferredValue(options, []).filter(option => visibleLabels.includes(option.label));
  return (
    <OptionDialog options={[{ value: null, label: anyLabel }, ...visibleOptions]} {...props}>
      {options.length > MAX_VISIBLE_OPTIONS && (
        <SearchField label={`Search all ${options.length}`} value={query} onChange={setQuery} />
      )}
    </OptionDialog>
  );
}

/** A chip that opens a choice of `options` (see OptionDialog). A null `value` means no filter. */
export function FilterChip({ label, options, value = null, onChange }) {
  const { isOpen, openDialog, dialogProps } = useOptionDialog(onChange);
  const selected = options.find(option => option.value === value);

  return (
    <>
      <Chip
        label={selected?.label ?? label}
        aria-label={selected ? `${label}: ${selected.label}` : label}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={openDialog}
      />
      {isOpen && (
        <FilterDialog
          title={label}
          anyLabel={`Any ${label.toLowerCase()}`}
          options={options}
          value={value}
          {...dialogProps}
        />
      )}
    </>
  );
}

export function ColorFilterChip(props) {
  return <FilterChip label="Color" options={COLOR_OPTIONS} {...props} />;
}

/** One line of chips that scrolls sideways, out to the edges of the page. */
export function ChipScroller(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: 6, paddingHorizontal: SPACING.lg },
});
