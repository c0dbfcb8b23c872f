import { DIAGRAM_LINES, DIAGRAM_TONES } from '../../constants/theme.js';
import { createBox, createStack } from './blocks.js';
import { createText, TEXT_STYLES } from './textBlock.js';

const SIDE_LABEL_WIDTH = 38;
const LABEL_GAP = 4;
const LINE_WEIGHT_RATIO = 0.6;
const TALL_SHAPE_HEIGHT = 60;
const ROW_LABEL_STYLE = { align: 'right', size: 8 };
const LABEL_STYLE = { ...TEXT_STYLES.caption, color: TEXT_STYLES.body.color, align: 'center' };

/** The vertices of each shape type and triangle apex, as fractions of the shape's box. */
// prettier-ignore
const UNIT_VERTICES = {
  rect: [[0, 0], [1, 0], [1, 1], [0, 1]],
  diamond: [[0.5, 0], [1, 0.5], [0.5, 1], [0, 0.5]],
  topLeft: [[0, 0], [1, 0], [0, 1]],
  topRight: [[1, 0], [1, 1], [0, 0]],
  bottomRight: [[1, 1], [0, 1], [1, 0]],
  bottomLeft: [[0, 1], [0, 0], [1, 1]],
  top: [[0.5, 0], [1, 1], [0, 1]],
  right: [[1, 0.5], [0, 1], [0, 0]],
  bottom: [[0.5, 1], [0, 0], [1, 0]],
  left: [[0, 0.5], [1, 0], [1, 1]],
};

function drawLine(canvas, line, { x, y, scale }) {
  const { color, isDashed, thickness } = DIAGRAM_LINES[line.kind];
  canvas.drawLine(x + line.x1 * scale, y + line.y1 * scale, x + line.x2 * scale, y + line.y2 * scale, {
    stroke: color,
    thickness: thickness * LINE_WEIGHT_RATIO,
    isDashed,
  });
}

function drawPatch(canvas, shape, { x, y, scale, fonts, tones, isOutlined }) {
  const { fill, text: labelColor = LABEL_STYLE.color } = tones[shape.tone];
  const left = x + shape.x * scale;
  const top = y + shape.y * scale;
  const width = shape.width * scale;
  const height = shape.height * scale;
  const vertices = UNIT_VERTICES[shape.apex ?? shape.type].map(([unitX, unitY]) => [
    left + unitX * width,
    top + unitY * height,
  ]);
  canvas.drawPolygon(vertices, { fill, stroke: isOutlined ? DIAGRAM_LINES.edge.color : undefined });
  if (!shape.label) return;

  const label = createText(shape.label, { ...LABEL_STYLE, color: labelColor }).layOut(width, fonts);
  // In a tall shape the label sits high, clear of a center seam.
  const labelCenter = height > TALL_SHAPE_HEIGHT ? height * 0.2 : height / 2;
  if (label.lineCount === 1 && label.height <= height)
    label.draw(canvas, left, top + labelCenter - label.height / 2);
}

function createPicture(diagram, { maxHeight, ...paintOptions }) {
  const { left = '', right = '' } = diagram.labels ?? {};
  const { rowLabels = [] } = diagram;
  const sideWidth = left || right || rowLabels.length > 0 ? SIDE_LABEL_WIDTH + LABEL_GAP : 0;
  return {
    layOut(width, fonts) {
      const scale = Math.min((width - 2 * sideWidth) / diagram.width, maxHeight / diagram.height);
      const pictureWidth = diagram.width * scale;
      const height = diagram.height * scale;
      return {
        height,
        draw(canvas, blockX, y) {
          const x = blockX + (width - pictureWidth) / 2;
          for (const shape of diagram.shapes) {
            const drawShape = shape.type === 'line' ? drawLine : drawPatch;
            drawShape(canvas, shape, { x, y, scale, fonts, ...paintOptions });
          }
          function drawSideLabel(text, labelX, style, centerY = height / 2) {
            const label = createText(text, { ...LABEL_STYLE, ...style }).layOut(SIDE_LABEL_WIDTH, fonts);
            label.draw(canvas, labelX, y + centerY - label.height / 2);
          }
          for (const row of rowLabels)
            drawSideLabel(row.text, x - sideWidth, ROW_LABEL_STYLE, (row.y + row.height / 2) * scale);
          drawSideLabel(left, x - sideWidth, { align: 'right' });
          drawSideLabel(right, x + pictureWidth + LABEL_GAP, {
            align: 'left',
            color: DIAGRAM_LINES.seam.color,
          });
        },
      };
    },
  };
}

/**
 * Draws a diagram of utils/diagram/shapes.js to scale, centered, with its labels and caption.
 * `tones` maps each shape's tone to `{ fill, text? }`, so a quilt can be drawn in its own fabric colors.
 */
export function createDiagramBlock(
  diagram,
  { maxHeight = 200, tones = DIAGRAM_TONES, isOutlined = true } = {},
) {
  const { top, bottom } = diagram.labels ?? {};
  const blocks = [
    top && createText(top, LABEL_STYLE),
    createPicture(diagram, { maxHeight, tones, isOutlined }),
    bottom && createText(bottom, LABEL_STYLE),
    diagram.caption &&
      createBox(createText(diagram.caption, { ...TEXT_STYLES.caption, align: 'center' }), { top: 2 }),
  ];
  return createStack(blocks.filter(Boolean), 2);
}
