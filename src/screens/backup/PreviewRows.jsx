import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../components/fields/SwitchRow.jsx';
import { Icon } from '../../components/Icon.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { FabricSwatch } from '../../components/stash/FabricSwatch.jsx';
import { StitchLine } from '../../components/StitchLine.jsx';
import { Heading, Text } from '../../components/Text.jsx';
import { MAX_NAME_LENGTH } from '../../constants/limits.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { formatCount } from '../../utils/measure/index.js';
import { formatFabricColor } from '../../utils/stash/fabricColor.js';
import { formatFabricAmount } from '../../utils/stash/index.js';

const SWATCH_SIZE = 44;

const GROUPS = {
  invalid: {
    formatTitle: count => `${formatCount(count, 'row')} to fix`,
    hint: 'These are left out. Fix them in your spreadsheet and import it again: what you add now is not added twice.',
  },
  owned: { formatTitle: count => `${count} already in your stash`, switchLabel: 'Add these again' },
  similar: {
    formatTitle: count => formatCount(count, 'possible duplicate'),
    switchLabel: 'Add possible duplicates',
  },
  new: { formatTitle: count => formatCount(count, 'new fabric') },
};

export function GroupHeading({ status, rowCount, isIncluded, onChange }) {
  const { formatTitle, hint, switchLabel } = GROUPS[status];
  return (
    <View style={styles.heading}>
      <Heading>{formatTitle(rowCount)}</Heading>
      {hint && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
      {switchLabel && <SwitchRow label={switchLabel} value={isIncluded} onChange={onChange} />}
    </View>
  );
}

function describeRow({ fabric, match, message }, measure) {
  if (!fabric) return message;
  const description = `${formatFabricColor(fabric)} · ${formatFabricAmount(fabric, measure)}`;
  if (!match) return description;
  return `${description}\nMatches ${match.name} in ${match.rowNumber ? `row ${match.rowNumber}` : 'your stash'}`;
}

function ErrorMark() {
  const colors = useColors();
  return (
    <View style={[styles.errorMark, { backgroundColor: colors.dangerSoft }]}>
      <Icon name="alert-circle-outline" color="danger" />
    </View>
  );
}

/** `row` is an element of `previewImport`'s result. */
export function PreviewRow({ row, measure }) {
  return (
    <View>
      <StitchLine />
      <ListRow
        accessible
        title={[`Row ${row.rowNumber}`, row.name.slice(0, MAX_NAME_LENGTH)].filter(Boolean).join(' · ')}
        subtitle={describeRow(row, measure)}
        picture={row.fabric ? <FabricSwatch fabric={row.fabric} size={SWATCH_SIZE} /> : <ErrorMark />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm, gap: SPACING.xs },
  errorMark: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
  },
});
