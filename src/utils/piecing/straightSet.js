import { ceilCount } from '../measure/index.js';
import { createJoinablePiece, createPatchPiece, mergePieces } from './pieces.js';

/*
 * A straight set is `{ blockIn, blockLengthIn?, across, down, sashingIn?, outer?, cornerstones? }`.
 * Blocks are square unless `blockLengthIn` is given. With `outer`, sashing also runs around the outside.
 */

/** The number of sashing rows (or columns) that go with `blockCount` rows (or columns) of blocks. */
export function countSashingLines(blockCount, { sashingIn = 0, outer = false }) {
  if (sashingIn === 0) return 0;
  return outer ? blockCount + 1 : blockCount - 1;
}

export function getStraightSetSize(set) {
  const { blockIn, blockLengthIn, across, down, sashingIn = 0 } = set;
  return {
    widthIn: across * blockIn + countSashingLines(across, set) * sashingIn,
    lengthIn: down * (blockLengthIn ?? blockIn) + countSashingLines(down, set) * sashingIn,
  };
}

/** The fewest blocks in a row that span at least `spanIn`. */
export function countBlocksToSpan(spanIn, { blockIn, sashingIn = 0, outer = false }) {
  const endSashingIn = outer ? sashingIn : -sashingIn;
  return Math.max(1, ceilCount((spanIn - endSashingIn) / (blockIn + sashingIn)));
}

/**
 * Counts and pieces of a straight set's sashing. A sash is as long as a block. Without cornerstones, the rows
 * are separated by long strips as wide as the set.
 */
export function getStraightSashingCuts(set, measure) {
  const { blockIn, blockLengthIn, across, down, sashingIn = 0, cornerstones = false } = set;
  const columnCount = countSashingLines(across, set);
  const rowCount = countSashingLines(down, set);
  const createPiece = (lengthIn, count, label) =>
    createPatchPiece({ widthIn: sashingIn, lengthIn, count, label }, measure);

  const vertical = createPiece(blockLengthIn ?? blockIn, columnCount * down, 'sashing strip');
  const horizontal = createPiece(blockIn, cornerstones ? rowCount * across : 0, 'sashing strip');
  const longStrip = createPiece(getStraightSetSize(set).widthIn, cornerstones ? 0 : rowCount, 'long strip');
  const cornerstone = createPiece(sashingIn, cornerstones ? columnCount * rowCount : 0, 'cornerstone');
  return {
    sashCount: vertical.count + horizontal.count,
    longStripCount: longStrip.count,
    cornerstoneCount: cornerstone.count,
    sashingPieces: mergePieces([vertical, horizontal, createJoinablePiece(longStrip, 'straight', measure)]),
    cornerstonePieces: mergePieces([cornerstone]),
  };
}
