import { StyleSheet, View } from 'react-native';
import { DIAGRAM_TONES, SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { Text } from '../Text.jsx';
import { CARD_INSET, Diagram, Line } from './Diagram.jsx';

const MIN_PANEL_WIDTH = 96;
const MAX_PANEL_HEIGHT = 150;

const LINE_SAMPLE = { x1: 4, y1: 8, x2: 28, y2: 8 };
const LINE_MEANINGS = { seam: 'Sew', cut: 'Cut' };

const hasLine = (diagrams, kind) => diagrams.some(({ shapes }) => shapes.some(shape => shape.kind === kind));

function LineLegend() {
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(LINE_MEANINGS).map(([kind, meaning]) => (
        <View key={kind} style={styles.legendEntry}>
          <View style={styles.lineSample}>
            <Line line={{ ...LINE_SAMPLE, kind }} scale={1} />
          </View>
          <Text variant="caption" color="textMuted">
            {meaning}
          </Text>
        </View>
      ))}
    </View>
  );
}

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
        <Diagram
          key={index}
          diagram={diagram}
          maxWidth={panelWidth}
          maxHeight={hasSideLabels ? undefined : MAX_PANEL_HEIGHT}
          style={{ width: panelWidth }}
        />
      ))}
      {Object.keys(LINE_MEANINGS).every(kind => hasLine(diagrams, kind)) && <LineLegend />}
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
  legend: { width: '100%', flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lineSample: { width: 32, height: 16, borderRadius: SPACING.xs, backgroundColor: DIAGRAM_TONES.cream.fill },
});
