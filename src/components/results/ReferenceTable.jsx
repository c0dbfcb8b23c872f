import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { ListCard } from '../Card.jsx';
import { Section } from '../Section.jsx';
import { Text } from '../Text.jsx';

/** A look-up chart. Each of `rows` is an array of texts, of which the first names the row. */
export function ReferenceTable({ title, rows }) {
  const { isLargeText } = useLayout();
  const cellStyle = isLargeText ? styles.wrappingCell : styles.columnCell;
  return (
    <Section title={title}>
      <ListCard>
        {rows.map(([name, ...cells]) => (
          <View key={name} accessible style={styles.row}>
            <Text variant="strong" style={cellStyle}>
              {name}
            </Text>
            {cells.map(cell => (
              <Text key={cell} align="right" style={cellStyle}>
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, paddingVertical: SPACING.sm },
  columnCell: { flex: 1 },
  wrappingCell: { flexGrow: 1 },
});
