import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIAGRAM_LINES, DIAGRAM_TONES, SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { CARD_INSET } from '../drawing/Diagram.jsx';
import { Patch } from '../drawing/Patch.jsx';
import { Text } from '../Text.jsx';

const ROW_LABEL_WIDTH = 76;
const SWATCH_SIZE = 24;
const LABEL_FONT = { fontSize: 13, lineHeight: 14 };
const MIN_LABELED_SIZE = 12;

const Label = props => (
  <Text variant="caption" allowFontScaling={false} numberOfLines={1} style={LABEL_FONT} {...props} />
);

function Piece({ shape, scale }) {
  const { fill, text } = DIAGRAM_TONES[shape.tone];
  const hasLabel = shape.label && Math.min(shape.width, shape.height) * scale >= MIN_LABELED_SIZE;
  return (
    <Patch shape={shape} scale={scale} color={fill} style={styles.piece}>
      {hasLabel ? <Label color={text}>{shape.label}</Label> : null}
    </Patch>
  );
}

/** Draws the `diagram` and `legend` of describeCutPlan, inside a Card. */
export const CutPlanDiagram = memo(function CutPlanDiagram({ diagram, legend }) {
  const width = useLayout().contentWidth - CARD_INSET - ROW_LABEL_WIDTH;
  const scale = width / diagram.width;
  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={diagram.description}>
        <View style={styles.topLabel}>
          <Label>{diagram.labels.top}</Label>
        </View>
        <View style={styles.row}>
          <View style={styles.rowLabels}>
            {diagram.rowLabels.map(({ y, height, text }) => (
              <View key={y} style={[styles.rowLabel, { height: height * scale }]}>
                <Label>{text}</Label>
              </View>
            ))}
          </View>
          <View style={{ width }}>
            {diagram.shapes.map((shape, index) => (
              <Piece key={index} shape={shape} scale={scale} />
            ))}
          </View>
        </View>
      </View>
      {legend.map(({ tone, letter, text }, index) => (
        <View key={index} style={styles.legendRow}>
          <View style={styles.swatch}>
            <Piece
              shape={{ type: 'rect', x: 0, y: 0, width: 1, height: 1, tone, label: letter }}
              scale={SWATCH_SIZE}
            />
          </View>
          <Text variant="caption">{text}</Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  topLabel: { alignItems: 'center', marginLeft: ROW_LABEL_WIDTH, marginBottom: SPACING.xs },
  rowLabels: { width: ROW_LABEL_WIDTH, paddingRight: 6 },
  rowLabel: { alignItems: 'flex-end', justifyContent: 'center' },
  piece: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: DIAGRAM_LINES.edge.color,
  },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE },
});
