import { getCutSizeIn } from './allowances.js';
import { createPatchPiece, createSquarePiece, mergePieces } from './pieces.js';

/*
 * An on-point set is `{ blockIn, across, down, sashingIn?, edgeCornerstones? }`. `across` and `down` count the
 * blocks along the top and the side. Sashing surrounds every block. The quilt's edge passes either outside
 * the outermost cornerstones (`edgeCornerstones: 'whole'`, the default) or through them ('halved').
 */

/** The value of √2 that published on-point charts use. */
export const DIAGONAL_FACTOR = 1.414;

/** The finished sashing width that each edge triangle spans beyond the block. */
export function getEdgeSashingIn({ sashingIn = 0, edgeCornerstones = 'whole' }) {
  return edgeCornerstones === 'whole' ? sashingIn : 0;
}

export function getOnPointSetSize(set, measure) {
  const { blockIn, across, down, sashingIn = 0 } = set;
  const getSpanIn = blockCount =>
    measure.roundFinishedSize((blockCount * (blockIn + sashingIn) + getEdgeSashingIn(set)) * DIAGONAL_FACTOR);
  return { widthIn: getSpanIn(across), lengthIn: getSpanIn(down) };
}

/** The squares that give `count` side triangles, four from each. `shortSideIn` is a finished size. */
export function getSettingTriangleCuts(set, count, measure) {
  const shortSideIn = set.blockIn + getEdgeSashingIn(set);
  const sideIn = getCutSizeIn('quarterSquare', shortSideIn * DIAGONAL_FACTOR, measure);
  return { shortSideIn, square: createSquarePiece(sideIn, Math.ceil(count / 4), 'setting square') };
}

/** The squares that give `count` corner triangles, two from each. `longSideIn` is a finished size. */
export function getCornerTriangleCuts(set, count, measure) {
  const longSideIn = set.blockIn + 2 * getEdgeSashingIn(set);
  const sideIn = getCutSizeIn('halfSquare', longSideIn / DIAGONAL_FACTOR, measure);
  return { longSideIn, square: createSquarePiece(sideIn, Math.ceil(count / 2), 'corner square') };
}

function getOnPointSashingCuts({ blockIn, across, down, sashingIn = 0, edgeCornerstones }, measure) {
  const hasSashing = sashingIn > 0;
  const sashCount = hasSashing ? 4 * across * down : 0;
  const halfCornerstoneCount = hasSashing && edgeCornerstones === 'halved' ? 2 * (across + down) : 0;
  const cornerstoneCount = hasSashing ? 2 * across * down + across + down - halfCornerstoneCount : 0;
  // A halved cornerstone is a setting triangle for a block as wide as the sashing.
  const halves = getSettingTriangleCuts({ blockIn: sashingIn }, halfCornerstoneCount, measure);
  const sash = { widthIn: sashingIn, lengthIn: blockIn, count: sashCount, label: 'sashing strip' };
  return {
    sashCount,
    cornerstoneCount,
    halfCornerstoneCount,
    sashingPieces: mergePieces([createPatchPiece(sash, measure)]),
    cornerstonePieces: mergePieces([
      createPatchPiece({ widthIn: sashingIn, count: cornerstoneCount, label: 'cornerstone' }, measure),
      { ...halves.square, label: 'edge square' },
    ]),
  };
}

/** Counts and pieces of everything in an on-point set except the blocks' own pieces. */
export function getOnPointSetCuts(set, measure) {
  const { across, down } = set;
  const innerBlockCount = (across - 1) * (down - 1);
  const settingTriangleCount = 2 * (across - 1) + 2 * (down - 1);
  const cornerTriangleCount = 4;
  const settingSquare = getSettingTriangleCuts(set, settingTriangleCount, measure).square;
  const cornerSquare = getCornerTriangleCuts(set, cornerTriangleCount, measure).square;
  return {
    blockCount: across * down + innerBlockCount,
    innerBlockCount,
    settingTriangleCount,
    cornerTriangleCount,
    settingSquare,
    cornerSquare,
    trianglePieces: mergePieces([settingSquare, cornerSquare]),
    ...getOnPointSashingCuts(set, measure),
  };
}
