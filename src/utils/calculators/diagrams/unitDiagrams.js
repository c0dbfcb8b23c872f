import {
  createDiamond,
  createLine,
  createOutline,
  createRect,
  createTriangle,
  translateShapes,
} from '../../diagram/shapes.js';
import {
  createDiagonalCut,
  createFlipSquare,
  createPanel,
  createSquarePanel,
  createStitchedDiagonal,
  createYieldPanel,
  getStitchOffset,
} from './methodShapes.js';

export const LIGHT_TONE = 'cream';
export const DARK_TONE = 'indigo';
export const QUARTER_TONES = [LIGHT_TONE, DARK_TONE, 'gold', 'sage'];

/** For each number of fabrics, the fabric index of an hourglass's top, right, bottom and left quarters. */
const QUARTER_FABRIC_INDEXES = { 2: [0, 1, 0, 1], 3: [0, 1, 0, 2], 4: [0, 1, 2, 3] };

function createHalfSquareLines(atATime, side, offset) {
  if (atATime === 2) return createStitchedDiagonal(side, 'falling', offset);
  if (atATime === 4) {
    return [
      ...[offset, side - offset].flatMap(position => [
        createLine(position, 0, position, side, 'seam'),
        createLine(0, position, side, position, 'seam'),
      ]),
      createDiagonalCut(side, 'falling'),
      createDiagonalCut(side, 'rising'),
    ];
  }
  return [
    ...createStitchedDiagonal(side, 'falling', offset),
    ...createStitchedDiagonal(side, 'rising', offset),
    createLine(side / 2, 0, side / 2, side, 'cut'),
    createLine(0, side / 2, side, side / 2, 'cut'),
  ];
}

/** The finished units of a method: `shapes` on a light square. */
function createSquareYieldPanel({ finishedIn, shapes, count }, measure) {
  const ground = createRect(0, 0, finishedIn, finishedIn, LIGHT_TONE);
  return createYieldPanel({
    unit: { width: finishedIn, height: finishedIn, shapes: [ground, ...shapes] },
    count,
    label: `${measure.formatLength(finishedIn)} finished`,
  });
}

export function createHalfSquareDiagrams({ finishedIn, atATime, sideIn }, measure) {
  const lines = createHalfSquareLines(atATime, sideIn, getStitchOffset(sideIn, measure));
  const triangle = createTriangle(0, 0, finishedIn, finishedIn, DARK_TONE, 'bottomLeft');
  return [
    createSquarePanel({ sideIn, tone: LIGHT_TONE, shapes: lines, caption: 'Sew a pair, then cut' }, measure),
    createSquareYieldPanel({ finishedIn, shapes: [triangle], count: atATime }, measure),
  ];
}

export function createQuarterSquareDiagrams({ finishedIn, fabricCount, sideIn }, measure) {
  const offset = getStitchOffset(sideIn, measure);
  const [, rightTone, bottomTone, leftTone] = QUARTER_FABRIC_INDEXES[fabricCount].map(
    index => QUARTER_TONES[index],
  );
  const half = finishedIn / 2;
  const quarters = [
    createTriangle(half, 0, half, finishedIn, rightTone, 'left'),
    createTriangle(0, 0, half, finishedIn, leftTone, 'right'),
    ...(bottomTone === LIGHT_TONE ? [] : [createTriangle(0, half, finishedIn, half, bottomTone, 'top')]),
  ];
  return [
    createSquarePanel(
      { sideIn, tone: LIGHT_TONE, shapes: createHalfSquareLines(2, sideIn, offset), caption: 'Sew a pair' },
      measure,
    ),
    createPanel({
      width: sideIn,
      shapes: [
        createRect(0, 0, sideIn, sideIn, LIGHT_TONE),
        createTriangle(0, 0, sideIn, sideIn, 'sky', 'bottomLeft'),
        ...createOutline([
          [0, 0],
          [sideIn, sideIn],
          [0, sideIn],
        ]),
        ...createStitchedDiagonal(sideIn, 'rising', offset),
      ],
      label: 'Two halves',
      caption: 'Sew across',
    }),
    createSquareYieldPanel({ finishedIn, shapes: quarters, count: fabricCount === 2 ? 2 : 4 }, measure),
  ];
}

function createFourAtATimePanels({ goose, sky }, measure) {
  const large = goose.widthIn;
  const small = sky.widthIn;
  const far = large - small;
  const offset = getStitchOffset(large, measure);
  const createWing = start => [
    createTriangle(start, start, small, small, LIGHT_TONE, 'topRight'),
    ...createOutline([
      [start, start],
      [start + small, start],
      [start + small, start + small],
    ]),
  ];
  const firstPair = [
    createRect(0, 0, small, small, LIGHT_TONE),
    createRect(far, far, small, small, LIGHT_TONE),
    ...createStitchedDiagonal(large, 'falling', offset),
  ];
  return [
    createSquarePanel({ sideIn: large, tone: DARK_TONE, shapes: firstPair, caption: 'Sew on two' }, measure),
    createPanel({
      width: large,
      shapes: [
        createTriangle(0, 0, large, large, DARK_TONE, 'bottomLeft'),
        ...createWing(0),
        ...createWing(far),
        createRect(0, far, small, small, LIGHT_TONE),
        ...translateShapes(createStitchedDiagonal(small, 'rising', offset), 0, far),
      ],
      label: 'Each half',
      caption: 'Add one more',
    }),
  ];
}

function createFlippedGoosePanels({ goose, sky }, measure) {
  const base = createRect(0, 0, goose.lengthIn, goose.widthIn, DARK_TONE);
  const side = sky.widthIn;
  const square = { base, side, tone: LIGHT_TONE, offset: getStitchOffset(base.width, measure) };
  const size = { width: base.width, height: base.height };
  return [
    createPanel({
      ...size,
      shapes: [base, ...createFlipSquare(square)],
      label: `${measure.formatLength(base.width)} cut`,
      caption: 'Sew and flip',
    }),
    createPanel({
      ...size,
      shapes: [
        base,
        createTriangle(0, 0, side, side, LIGHT_TONE, 'topLeft'),
        ...createOutline([
          [0, 0],
          [side, 0],
          [0, side],
        ]),
        ...createFlipSquare({ ...square, isRight: true }),
      ],
      label: 'Other end',
      caption: 'Sew and flip',
    }),
  ];
}

export function createFlyingGeeseDiagrams({ finishedWidthIn, method }, cuts, measure) {
  const isFourAtATime = method === 'four_at_a_time';
  const height = finishedWidthIn / 2;
  const shapes = [
    createRect(0, 0, finishedWidthIn, height, LIGHT_TONE),
    createTriangle(0, 0, finishedWidthIn, height, DARK_TONE, 'top'),
  ];
  return [
    ...(isFourAtATime ? createFourAtATimePanels(cuts, measure) : createFlippedGoosePanels(cuts, measure)),
    createYieldPanel({
      unit: { width: finishedWidthIn, height, shapes },
      count: isFourAtATime ? 4 : 1,
      label: `${measure.formatLength(finishedWidthIn)} finished`,
    }),
  ];
}

function createFlippedCornerPanels({ center, corners }, measure) {
  const sideIn = center.widthIn;
  const square = {
    base: { width: sideIn, height: sideIn },
    side: corners.widthIn,
    tone: LIGHT_TONE,
    offset: getStitchOffset(sideIn, measure),
  };
  const shapes = [
    ...createFlipSquare(square),
    ...createFlipSquare({ ...square, isRight: true, isBottom: true }),
  ];
  return [createSquarePanel({ sideIn, tone: DARK_TONE, shapes, caption: 'Opposite corners first' }, measure)];
}

function createCornerTrianglePanels({ center, corners }, measure) {
  const sideIn = corners.widthIn;
  const longSide = sideIn * Math.SQRT2;
  const depth = longSide / 2;
  const width = 2 * longSide;
  const far = depth + longSide;
  const centerStart = (width - center.widthIn) / 2;
  return [
    createSquarePanel(
      { sideIn, tone: LIGHT_TONE, shapes: [createDiagonalCut(sideIn, 'falling')], caption: 'Halve two' },
      measure,
    ),
    createPanel({
      width,
      shapes: [
        createTriangle(depth, 0, longSide, depth, LIGHT_TONE, 'top'),
        createTriangle(far, depth, depth, longSide, LIGHT_TONE, 'right'),
        createTriangle(depth, far, longSide, depth, LIGHT_TONE, 'bottom'),
        createTriangle(0, depth, depth, longSide, LIGHT_TONE, 'left'),
        createRect(centerStart, centerStart, center.widthIn, center.widthIn, DARK_TONE),
        ...createOutline([
          [longSide, 0],
          [width, longSide],
          [longSide, width],
          [0, longSide],
        ]),
      ],
      label: 'Center',
      caption: 'Add all four',
    }),
  ];
}

export function createSquareInSquareDiagrams({ finishedIn, method }, cuts, measure) {
  const createMethodPanels = method === 'triangles' ? createCornerTrianglePanels : createFlippedCornerPanels;
  const shapes = [createDiamond(0, 0, finishedIn, DARK_TONE)];
  return [
    ...createMethodPanels(cuts, measure),
    createSquareYieldPanel({ finishedIn, shapes, count: 1 }, measure),
  ];
}
