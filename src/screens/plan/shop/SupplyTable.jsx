import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../../components/Card.jsx';
import { Text } from '../../../components/Text.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useRecordStore } from '../../../hooks/useRecords.js';
import { useMeasure } from '../../../hooks/useSettings.js';
import { AMOUNT_LABELS, describeAmounts } from '../../../utils/plan/describeSupplies.js';
import { IconTile } from '../IconTile.jsx';
import { PlanSwatch } from '../PlanSwatch.jsx';

const SWATCH_SIZE = 44;
const COLUMNS = Object.entries(AMOUNT_LABELS);

function SupplyRow({ supply: { title, subtitle, fabric, item } }) {
  const store = useRecordStore();
  const measure = useMeasure();
  const { isLargeText } = useLayout();
  const amounts = describeAmounts(store, item, measure);
  const labeledAmounts = COLUMNS.map(([key, label]) => `${label}: ${amounts[key] ?? 'none'}`);
  const swatch = fabric ? (
    <PlanSwatch fabric={fabric} size={SWATCH_SIZE} />
  ) : (
    <IconTile icon={item.need.kind === 'batting' ? 'cloud-outline' : 'flip-to-back'} size={SWATCH_SIZE} />
  );
  return (
    <View
      accessible
      role="group"
      aria-label={[title, subtitle, ...labeledAmounts].join('. ')}
      style={styles.row}
    >
      {!isLargeText && swatch}
      <View style={styles.fill}>
        <Text>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="textMuted">{`  ${subtitle}`}</Text>
        </Text>
        <View style={!isLargeText && styles.columns}>
          {COLUMNS.map(([key], index) => (
            <Text
              key={key}
              variant={key === 'toBuy' ? 'strong' : 'body'}
              color={key === 'toBuy' ? 'primary' : 'text'}
              style={!isLargeText && styles[key]}
            >
              {isLargeText ? labeledAmounts[index] : (amounts[key]?.replace(/ \+/g, '\n+') ?? '–')}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

export function SupplyTable({ supplies }) {
  const { isLargeText } = useLayout();
  return (
    <ListCard>
      {!isLargeText && (
        <View aria-hidden style={[styles.columns, styles.header]}>
          {COLUMNS.map(([key, label]) => (
            <Text key={key} variant="captionStrong" color="textMuted" style={styles[key]}>
              {label}
            </Text>
          ))}
        </View>
      )}
      {supplies.map(supply => (
        <SupplyRow key={supply.key} supply={supply} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  header: { paddingLeft: SWATCH_SIZE + SPACING.md, paddingVertical: SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.xs },
  need: { width: '28%', flexShrink: 0 },
  // Each takes the width that the other does not need.
  inStash: { flexGrow: 1 },
  toBuy: { flexGrow: 1, minWidth: '30%', textAlign: 'right' },
});
