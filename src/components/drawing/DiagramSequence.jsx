import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { CARD_INSET, Diagram } from './Diagram.jsx';

const MIN_PANEL_WIDTH = 96;
const MAX_PANEL_HEIGHT = 150;

/** Draws the steps of a method side by side, inside a Card. Diagrams with side labels each take a full row. */
export function DiagramSequence({ diagrams }) {
  const { contentWidth, fontScale } = useLayout();
  const width = contentWidth - CARD_INSET;
  const hasSideLabels = diagrams.some(({ labels }) => labels?.left || labels?.right);
  const fittingCount = Math.floor((width + SPACING.md) / (MIN_PANEL_WIDTH * fontScale + SPACING.md));
  const columnCount = hasSideLabels ? 1 : Math.max(1, Math.min(diagrams.length, fittingCount));
  const panelWidth = Math.floor((width - (columnCount - 1) * SPACING.md) / columnCount);

  return (
    <View style={styles.sequence}>
      {diagrams.map((diagram, index) => (
        <View key={index} style={{ width: panelWidth }}>
          <Diagram
            diagram={diagram}
            maxWidth={panelWidth}
            maxHeight={hasSideLabels ? undefined : MAX_PANEL_HEIGHT}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sequence: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
