import { StyleSheet, View } from 'react-native';
import { StitchedRows } from '../../components/Card.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { countContents } from '../../utils/backup/countContents.js';

const COUNT_COLUMN_WIDTH = 64;

function ComparisonRow({ label, currentCount, restoredCount }) {
  const { isLargeText } = useLayout();
  const sentence = `${label}: ${currentCount} now, ${restoredCount} after`;
  if (isLargeText) return <Text style={styles.row}>{sentence.replace(': ', '\n')}</Text>;
  return (
    <View accessible role="group" aria-label={sentence} style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <Text color="textMuted" align="right" style={styles.count}>
        {currentCount}
      </Text>
      <Text
        variant="strong"
        color={restoredCount < currentCount ? 'danger' : 'text'}
        align="right"
        style={styles.count}
      >
        {restoredCount}
      </Text>
    </View>
  );
}

/** What a restore replaces. `current` and `restored` are anything with `listRecords`. */
export function RestoreComparison({ current, restored }) {
  const { isLargeText } = useLayout();
  const restoredCounts = countContents(restored);
  const rows = countContents(current)
    .map(({ noun, count }, index) => ({
      label: `${noun[0].toUpperCase()}${noun.slice(1)}s`,
      currentCount: count,
      restoredCount: restoredCounts[index].count,
    }))
    .filter(({ currentCount, restoredCount }) => currentCount + restoredCount > 0);

  return (
    <>
      <StitchedRows>
        {rows.length > 0 && !isLargeText && (
          <View aria-hidden style={[styles.row, styles.header]}>
            {['Now', 'After'].map(heading => (
              <Text
                key={heading}
                variant="captionStrong"
                color="textMuted"
                align="right"
                style={styles.count}
              >
                {heading}
              </Text>
            ))}
          </View>
        )}
        {rows.map(row => (
          <ComparisonRow key={row.label} {...row} />
        ))}
      </StitchedRows>
      <Text color="textMuted">A copy of what is here now is kept, so you can undo this.</Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACING.sm },
  header: { justifyContent: 'flex-end', paddingTop: 0 },
  label: { flex: 1 },
  count: { width: COUNT_COLUMN_WIDTH },
});
