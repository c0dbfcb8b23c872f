import { createLine, createRect, createTriangle } from '../../diagram/shapes.js';
import { formatCount } from '../../measure/index.js';
import { convertToQuiltPoint, getBackSize } from './layouts.js';
import { describeLayout } from './wording.js';

/** The upper part of the back, where a shape's label is drawn. */
const LABEL_ZONE_RATIO = 0.33;
const PIECE_TONES = ['sky', 'cream'];

/** The outline of the back and its seams. */
export function createSeamDiagram(layout) {
  const [width, height] = getBackSize(layout);
  const seams = layout.seamLines.map(points =>
    createLine(...points.flatMap(point => convertToQuiltPoint(layout, point)), 'seam'),
  );
  return {
    width,
    height,
    shapes: [createRect(0, 0, width, height, 'sky'), ...seams],
    description: describeLayout(layout),
  };
}

/** The finished back to scale, with the top of `widthIn` × `lengthIn` centered on it. */
export function createBackDiagram(layout, { widthIn, lengthIn }, measure) {
  const {
    width: backWidthIn,
    height: backLengthIn,
    shapes: [outline, ...seams],
  } = createSeamDiagram(layout);
  const hasRoomForLabel = seams.every(seam => Math.min(seam.y1, seam.y2) > LABEL_ZONE_RATIO * backLengthIn);
  const topLabel = hasRoomForLabel ? 'Quilt top' : undefined;
  const seamLabel = seams.length === 1 ? 'seam' : 'seams';
  return {
    width: backWidthIn,
    height: backLengthIn,
    shapes: [
      outline,
      createRect(
        (backWidthIn - widthIn) / 2,
        (backLengthIn - lengthIn) / 2,
        widthIn,
        lengthIn,
        'pale',
        topLabel,
      ),
      ...seams,
    ],
    labels: {
      top: measure.formatLength(backWidthIn),
      left: measure.formatLength(backLengthIn),
      right: seams.length > 0 ? seamLabel : undefined,
      bottom: hasRoomForLabel ? undefined : 'Quilt top over the back',
    },
    description: `The quilt top over a back of ${describeLayout(layout)}`,
  };
}

/** The two triangles of a diagonal back. The second is moved by `shiftX` and `shiftY` relative to the first. */
function createTriangles({ needIn, fabricWidthIn }, shiftX = 0, shiftY = 0) {
  return [
    createTriangle(shiftX, 0, needIn, fabricWidthIn, PIECE_TONES[0], 'topLeft'),
    createTriangle(0, shiftY, needIn, fabricWidthIn, PIECE_TONES[1], 'bottomRight'),
  ];
}

function createCutShapes(layout) {
  const { method, lengths, needIn, fabricWidthIn, stripCount } = layout;
  if (method === 'diagonal')
    return [...createTriangles(layout), createLine(0, fabricWidthIn, needIn, 0, 'cut')];

  const pieces = lengths.flatMap(({ startIn, lengthIn }, index) => {
    const isSplit = method === 'split' && index === lengths.length - 1;
    if (!isSplit) return createRect(startIn, 0, lengthIn, fabricWidthIn, PIECE_TONES[0], String(index + 1));
    const stripWidthIn = fabricWidthIn / stripCount;
    return Array.from({ length: stripCount }, (_, stripIndex) =>
      createRect(startIn, stripIndex * stripWidthIn, lengthIn, stripWidthIn, PIECE_TONES[1]),
    );
  });
  return [createRect(0, 0, needIn, fabricWidthIn, 'waste'), ...pieces];
}

function createSlideDiagram(layout) {
  const { needIn, fabricWidthIn, slideIn } = layout;
  const slideRatio = slideIn / Math.hypot(needIn, fabricWidthIn);
  const shiftX = slideRatio * needIn;
  const shiftY = slideRatio * fabricWidthIn;
  const height = fabricWidthIn + shiftY;
  return {
    width: needIn + shiftX,
    height,
    shapes: [
      ...createTriangles(layout, shiftX, shiftY),
      createLine(shiftX, fabricWidthIn, needIn, shiftY, 'seam'),
      createLine(shiftX, 0, shiftX, height, 'cut'),
      createLine(needIn, 0, needIn, height, 'cut'),
    ],
    caption: 'Slide, sew, and cut off the points',
    description: 'The two triangles slid along their long edges to make a wider, shorter back',
  };
}

/** How the fabric is cut, with its selvages at the top and bottom. */
export function createCuttingDiagrams(layout, { formatLength }) {
  const { method, lengths, needIn, fabricWidthIn } = layout;
  const boltDiagram = {
    width: needIn,
    height: fabricWidthIn,
    shapes: createCutShapes(layout),
    caption: `Cut from ${formatLength(needIn)} of fabric`,
    description: `The fabric cut into ${method === 'diagonal' ? '2 triangles' : formatCount(lengths.length, 'length')}`,
  };
  return method === 'diagonal' ? [boltDiagram, createSlideDiagram(layout)] : [boltDiagram];
}
