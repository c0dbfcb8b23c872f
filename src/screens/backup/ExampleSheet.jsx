import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';

const EXAMPLE_ROWS = [
  ['Name', 'Color', 'Amount'],
  ['Blue Dot', 'blue', '2 FQ'],
  ['Gingham', 'yellow', '1 1/2 yd'],
  ['Ticking', 'navy', '9 x 12 in'],
];

/** The smallest spreadsheet that imports. */
export function ExampleSheet() {
  const { isLargeText } = useLayout();
  return (
    <ListCard>
      {EXAMPLE_ROWS.map((cells, rowIndex) => (
        <View key={cells[0]} accessible style={styles.row}>
          {(isLargeText ? [cells.join(', ')] : cells).map(text => (
            <Text
              key={text}
              variant={rowIndex === 0 ? 'strong' : 'body'}
              color={rowIndex === 0 ? 'primary' : 'text'}
              style={styles.cell}
            >
              {text}
            </Text>
          ))}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACING.sm },
  cell: { flex: 1 },
});
