import { createGrid, createIndexes, mapCells } from '../../diagram/grid.js';
import { createDiamond, createRect, createTriangle } from '../../diagram/shapes.js';
import { countSashingLines, getEdgeSashingIn, getStraightSetSize } from '../../piecing/index.js';

export const SET_TONES = {
  block: 'sky',
  innerBlock: 'pale',
  sashing: 'indigo',
  cornerstone: 'gold',
  triangle: 'cream',
};

/** A set that takes more shapes than this is drawn as a plain field with its block count. */
const MAX_SET_SHAPES = 400;

function createPlainField({ across, down }, width, height) {
  return [createRect(0, 0, width, height, SET_TONES.block, `${across} × ${down} blocks`)];
}

export function createStraightSetShapes(set) {
  const { blockIn, across, down, sashingIn = 0, outer, cornerstones } = set;
  const blockLengthIn = set.blockLengthIn ?? blockIn;
  const { widthIn, lengthIn } = getStraightSetSize(set);
  if (sashingIn === 0) {
    const cell = { cellWidth: blockIn, cellHeight: blockLengthIn };
    return createGrid({ ...cell, columns: across, rows: down, tone: SET_TONES.block });
  }

  const columnCount = countSashingLines(across, set);
  const rowCount = countSashingLines(down, set);
  if ((columnCount + 1) * (rowCount + 1) > MAX_SET_SHAPES) return createPlainField(set, widthIn, lengthIn);
  const getOffset = (index, sizeIn) => index * (sizeIn + sashingIn) + (outer ? 0 : sizeIn);
  const getX = column => getOffset(column, blockIn);
  const getY = row => getOffset(row, blockLengthIn);
  return [
    createRect(0, 0, widthIn, lengthIn, SET_TONES.block),
    ...createIndexes(columnCount).map(column =>
      createRect(getX(column), 0, sashingIn, lengthIn, SET_TONES.sashing),
    ),
    ...createIndexes(rowCount).map(row => createRect(0, getY(row), widthIn, sashingIn, SET_TONES.sashing)),
    ...mapCells(columnCount, cornerstones ? rowCount : 0, (column, row) =>
      createRect(getX(column), getY(row), sashingIn, sashingIn, SET_TONES.cornerstone),
    ),
  ];
}

/** Inward-pointing triangles on all four edges, centered at `centersX` and `centersY`. */
function createEdgeTriangles({ width, height, centersX, centersY, base, tone }) {
  const depth = base / 2;
  return [
    ...centersX.flatMap(x => [
      createTriangle(x - depth, 0, base, depth, tone, 'bottom'),
      createTriangle(x - depth, height - depth, base, depth, tone, 'top'),
    ]),
    ...centersY.flatMap(y => [
      createTriangle(0, y - depth, depth, base, tone, 'right'),
      createTriangle(width - depth, y - depth, depth, base, tone, 'left'),
    ]),
  ];
}

/** Returns `{ width, height, shapes }` for an on-point set. `toneOverrides` may hold `setting`, `corner` and `cornerstone`. */
export function createOnPointDrawing(set, toneOverrides) {
  const tones = { ...SET_TONES, setting: SET_TONES.triangle, corner: SET_TONES.triangle, ...toneOverrides };
  const { blockIn, across, down, sashingIn = 0 } = set;
  const blockDiagonal = blockIn * Math.SQRT2;
  const cornerstoneDiagonal = sashingIn * Math.SQRT2;
  const pitch = blockDiagonal + cornerstoneDiagonal;
  const margin = getEdgeSashingIn(set) / Math.SQRT2;
  const width = across * pitch + 2 * margin;
  const height = down * pitch + 2 * margin;
  const hasSashing = sashingIn > 0;
  if ((across + 1) * (down + 1) * (hasSashing ? 4 : 1) > MAX_SET_SHAPES) {
    return { width, height, shapes: createPlainField(set, width, height) };
  }

  // Positions are counted in pitches, so the blocks along the edges are centered on halves.
  const getCenters = (first, count) => createIndexes(count).map(index => margin + (first + index) * pitch);
  const [blocksX, blocksY] = [across, down].map(count => getCenters(0.5, count));
  const [gapsX, gapsY] = [across, down].map(count => getCenters(1, count - 1));
  const createDiamonds = (centersX, centersY, size, tone) =>
    centersY.flatMap(y => centersX.map(x => createDiamond(x - size / 2, y - size / 2, size, tone)));

  function createCornerstones() {
    const tone = tones.cornerstone;
    const isWhole = margin > 0;
    const halves = { width, height, centersX: blocksX, centersY: blocksY, base: cornerstoneDiagonal, tone };
    return [
      ...createDiamonds(blocksX, isWhole ? getCenters(0, down + 1) : gapsY, cornerstoneDiagonal, tone),
      ...createDiamonds(isWhole ? getCenters(0, across + 1) : gapsX, blocksY, cornerstoneDiagonal, tone),
      ...(isWhole ? [] : createEdgeTriangles(halves)),
    ];
  }

  const base = blockDiagonal + 2 * margin;
  const leg = base / 2 + margin;
  const shapes = [
    createRect(0, 0, width, height, hasSashing ? SET_TONES.sashing : SET_TONES.innerBlock),
    ...createDiamonds(blocksX, blocksY, blockDiagonal, hasSashing ? SET_TONES.block : SET_TONES.sashing),
    ...(hasSashing
      ? [...createDiamonds(gapsX, gapsY, blockDiagonal, SET_TONES.block), ...createCornerstones()]
      : []),
    ...createEdgeTriangles({ width, height, centersX: gapsX, centersY: gapsY, base, tone: tones.setting }),
    createTriangle(0, 0, leg, leg, tones.corner, 'topLeft'),
    createTriangle(width - leg, 0, leg, leg, tones.corner, 'topRight'),
    createTriangle(0, height - leg, leg, leg, tones.corner, 'bottomLeft'),
    createTriangle(width - leg, height - leg, leg, leg, tones.corner, 'bottomRight'),
  ];
  return { width, height, shapes };
}
