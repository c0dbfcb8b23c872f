import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { SwitchRow } from '../../components/fields/SwitchRow.jsx';
import { OptionDialog } from '../../components/OptionDialog.jsx';
import { Text } from '../../components/Text.jsx';
import { STASH_SORT_LABELS } from '../../constants/fabrics.js';
import { SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useOptionDialog } from '../../hooks/useOptionDialog.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { createOptions } from '../../utils/fields/options.js';
import { formatOwnedLength, getTotalLengthIn } from '../../utils/stash/fabricAmount.js';
import { CARD_MARGIN } from './FabricCard.jsx';

const SWITCH_WIDTH = 70;
const SWITCH_LABEL_WIDTH = 36;

/** The total of `fabrics`, and the controls of `view`, which is `{ sortOrder, isGray }`. */
export function StashToolbar({ fabrics, isFiltered, view, onChangeView }) {
  const measure = useMeasure();
  const { fontScale } = useLayout();
  const sortDialog = useOptionDialog(sortOrder => onChangeView({ sortOrder, isGray: false }));
  const total = formatOwnedLength(
    useMemo(() => getTotalLengthIn(fabrics), [fabrics]),
    measure,
  );
  const sortLabel = view.isGray ? 'Light first' : STASH_SORT_LABELS[view.sortOrder];

  return (
    <View style={styles.toolbar}>
      <Text role="status" variant="strong" style={styles.total}>
        {isFiltered ? `${fabrics.length} found · ${total}` : `${total} in all`}
      </Text>
      <Button
        variant="text"
        icon="swap-vertical"
        label={sortLabel}
        aria-label={`Sort: ${sortLabel}`}
        onPress={sortDialog.openDialog}
        style={styles.sortButton}
      />
      <View style={{ width: SWITCH_WIDTH + SWITCH_LABEL_WIDTH * fontScale }}>
        <SwitchRow label="Gray" value={view.isGray} onChange={isGray => onChangeView({ ...view, isGray })} />
      </View>
      {sortDialog.isOpen && (
        <OptionDialog
          title="Sort by"
          options={createOptions(STASH_SORT_LABELS)}
          value={view.isGray ? null : view.sortOrder}
          {...sortDialog.dialogProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: CARD_MARGIN,
  },
  total: { flexGrow: 1 },
  sortButton: { gap: 2, paddingHorizontal: 0 },
});
