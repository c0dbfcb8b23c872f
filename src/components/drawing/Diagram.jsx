import { StyleSheet, View } from 'react-native';
import { DIAGRAM_LINES, DIAGRAM_TONES, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { useLayout } from '../../hooks/useLayout.js';
import { StitchLine } from '../StitchLine.jsx';
import { Text } from '../Text.jsx';
import { Patch } from './Patch.jsx';

/** The horizontal padding and border of a Card. */
export const CARD_INSET = 30;
const SIDE_LABEL_WIDTH = 58;
const LABEL_FONT = { fontSize: 14, lineHeight: 17 };
const LABEL_CHARACTER_WIDTH = 6.8;

/** Labels keep their size, since the drawing does. The steps repeat each figure as scalable text. */
function Label({ style, ...props }) {
  return <Text variant="caption" allowFontScaling={false} style={[LABEL_FONT, style]} {...props} />;
}

export function Line({ line, scale }) {
  const { color, isDashed, thickness } = DIAGRAM_LINES[line.kind];
  const length = Math.hypot(line.x2 - line.x1, line.y2 - line.y1) * scale;
  const style = {
    position: 'absolute',
    left: ((line.x1 + line.x2) * scale - length) / 2,
    top: ((line.y1 + line.y2) * scale - thickness) / 2,
    width: length,
    height: thickness,
    transform: [{ rotate: `${Math.atan2(line.y2 - line.y1, line.x2 - line.x1)}rad` }],
  };
  return isDashed ? (
    <StitchLine color={color} thickness={thickness} style={style} />
  ) : (
    <View style={[style, { backgroundColor: color }]} />
  );
}

function Shape({ shape, scale }) {
  if (shape.type === 'line') return <Line line={shape} scale={scale} />;
  const { fill, text } = DIAGRAM_TONES[shape.tone];
  const height = shape.height * scale;
  const labelFits =
    shape.label &&
    shape.label.length * LABEL_CHARACTER_WIDTH <= shape.width * scale &&
    LABEL_FONT.lineHeight <= height;
  return (
    <Patch shape={shape} scale={scale} color={fill} style={styles.rect}>
      {/* In a tall shape the label sits high, clear of a center seam. */}
      {labelFits ? (
        <Label color={text} style={height > 80 && { marginBottom: height * 0.6 }}>
          {shape.label}
        </Label>
      ) : null}
    </Patch>
  );
}

/** Draws a diagram (see utils/diagram/shapes.js) to scale. By default it fits the inside of a Card. */
export function Diagram({ diagram, maxHeight = 190, maxWidth, style }) {
  // Contrast checkers otherwise take the clipped part of a rotated patch for the background of the text below.
  const captionStyle = { backgroundColor: useColors().surface };
  const { contentWidth } = useLayout();
  const { top, left, right, bottom } = diagram.labels ?? {};
  const sideWidth = left || right ? SIDE_LABEL_WIDTH : 0;
  const availableWidth = (maxWidth ?? contentWidth - CARD_INSET) - 2 * sideWidth;
  const scale = Math.min(availableWidth / diagram.width, maxHeight / diagram.height);

  return (
    <View accessible role="img" aria-label={diagram.description} style={[styles.diagram, style]}>
      {top ? <Label>{top}</Label> : null}
      <View style={styles.row}>
        {sideWidth > 0 && (
          <Label align="right" style={styles.leftLabel}>
            {left}
          </Label>
        )}
        <View style={{ width: diagram.width * scale, height: diagram.height * scale }}>
          {diagram.shapes.map((shape, index) => (
            <Shape key={index} shape={shape} scale={scale} />
          ))}
        </View>
        {sideWidth > 0 && (
          <Label color="danger" style={styles.rightLabel}>
            {right}
          </Label>
        )}
      </View>
      {bottom ? <Label style={captionStyle}>{bottom}</Label> : null}
      {diagram.caption ? (
        <Text variant="caption" color="textMuted" align="center" style={captionStyle}>
          {diagram.caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { alignItems: 'center', gap: SPACING.xs },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  leftLabel: { width: SIDE_LABEL_WIDTH, paddingRight: SPACING.sm },
  rightLabel: { width: SIDE_LABEL_WIDTH, paddingLeft: SPACING.sm },
  rect: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: DIAGRAM_LINES.edge.color,
  },
});
