import { roundUpToStep } from '../measure/index.js';
import { getAllowanceIn, getCutSizeIn } from './allowances.js';
import { createPatchPiece, createSquarePiece } from './pieces.js';

/** What `trim` adds to a square that is cut on one diagonal. */
export const HALF_SQUARE_TRIM_IN = 0.125;
/** What `trim` adds to any other piece. */
export const TRIM_IN = 0.25;

const FOUR_AT_A_TIME_STEP_IN = 0.25;

/** For each number of fabrics: the units that one batch makes, and its squares of each fabric. */
const QUARTER_SQUARE_BATCHES = {
  2: { unitCount: 2, squareCounts: [1, 1] },
  3: { unitCount: 4, squareCounts: [2, 1, 1] },
  4: { unitCount: 4, squareCounts: [1, 1, 1, 1] },
};

function getHalfSquareSideIn({ finishedIn, atATime, trim }, measure) {
  if (atATime === 4) {
    const seamsIn = getAllowanceIn('patch', measure);
    const exactIn = (finishedIn + seamsIn) * Math.SQRT2 + seamsIn + (trim ? TRIM_IN : 0);
    return measure.units === 'imperial'
      ? roundUpToStep(exactIn, FOUR_AT_A_TIME_STEP_IN)
      : measure.roundCutSize(exactIn);
  }
  const pairSideIn = finishedIn + getAllowanceIn('halfSquare', measure) + (trim ? HALF_SQUARE_TRIM_IN : 0);
  return measure.roundCutSize(atATime === 8 ? 2 * pairSideIn : pairSideIn);
}

/** Half-square triangle units, 2, 4 or 8 at a time. `square` is cut from each of the two fabrics. */
export function getHalfSquareCuts({ finishedIn, count, atATime = 2, trim = false }, measure) {
  const squareCount = Math.ceil(count / atATime);
  return {
    square: createSquarePiece(getHalfSquareSideIn({ finishedIn, atATime, trim }, measure), squareCount),
    unitsMade: squareCount * atATime,
  };
}

/** Hourglass units. `squares` has one piece for each fabric; of three, the first fills opposite quarters. */
export function getQuarterSquareCuts({ finishedIn, count, fabricCount = 2, trim = false }, measure) {
  const { unitCount, squareCounts } = QUARTER_SQUARE_BATCHES[fabricCount];
  const batchCount = Math.ceil(count / unitCount);
  const sideIn = getCutSizeIn('quarterSquare', finishedIn + (trim ? TRIM_IN : 0), measure);
  return {
    squares: squareCounts.map(squareCount => createSquarePiece(sideIn, squareCount * batchCount)),
    unitsMade: batchCount * unitCount,
  };
}

/** Flying geese, twice as wide as they are tall. `method` is 'four_at_a_time' or 'stitch_and_flip'. */
export function getFlyingGeeseCuts(
  { finishedWidthIn, count, method = 'four_at_a_time', trim = false },
  measure,
) {
  const trimIn = trim ? TRIM_IN : 0;
  if (method === 'stitch_and_flip') {
    const heightIn = finishedWidthIn / 2 + trimIn;
    return {
      goose: createPatchPiece({ widthIn: heightIn, lengthIn: finishedWidthIn + trimIn, count }, measure),
      sky: createPatchPiece({ widthIn: heightIn, count: 2 * count }, measure),
      unitsMade: count,
    };
  }
  const batchCount = Math.ceil(count / 4);
  const largeSideIn = getCutSizeIn('quarterSquare', finishedWidthIn + trimIn, measure);
  // The small squares must pass the large square's center by a seam allowance, or the goose loses its point.
  const smallSideIn = measure.roundCutSize((largeSideIn + trimIn) / 2 + measure.seamAllowanceIn);
  return {
    goose: createSquarePiece(largeSideIn, batchCount),
    sky: createSquarePiece(smallSideIn, 4 * batchCount),
    unitsMade: 4 * batchCount,
  };
}

/** Square-in-a-square units. `method` is 'triangles' or 'stitch_and_flip'. */
export function getSquareInSquareCuts({ finishedIn, count, method = 'triangles', trim = false }, measure) {
  const trimIn = trim ? TRIM_IN : 0;
  if (method === 'stitch_and_flip') {
    return {
      center: createPatchPiece({ widthIn: finishedIn + trimIn, count }, measure),
      corners: createPatchPiece({ widthIn: finishedIn / 2 + trimIn, count: 4 * count }, measure),
      unitsMade: count,
    };
  }
  return {
    // The center fixes the position of the points, so it is never oversized.
    center: createPatchPiece({ widthIn: finishedIn / Math.SQRT2, count }, measure),
    corners: createSquarePiece(getCutSizeIn('halfSquare', finishedIn / 2 + trimIn, measure), 2 * count),
    unitsMade: count,
  };
}
