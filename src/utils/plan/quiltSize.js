import { MAX_DIMENSION_IN } from '../../constants/limits.js';
import { MAX_BLOCKS_PER_SIDE } from '../../constants/quiltPlan.js';
import { isWithinQuiltLimit } from '../calculators/quiltLimit.js';
import { isAtMost } from '../measure/index.js';
import { getBorderCuts, getOnPointSetSize, getStraightSetSize } from '../piecing/index.js';

/** A top may finish this much under its target when that is nearer than one more block. */
const MAX_UNDERSIZE_IN = 4;

export const isOnPoint = design => design.setting === 'on_point';

/** The design as a straight or on-point set of utils/piecing. */
export function getBlockSet(design) {
  const { blockIn, across, down, sashingIn, edgeCornerstones, hasOuterSashing, hasCornerstones } = design;
  const set = { blockIn, across, down, sashingIn };
  return isOnPoint(design)
    ? { ...set, edgeCornerstones }
    : { ...set, outer: hasOuterSashing, cornerstones: hasCornerstones };
}

/** The finished `{ widthIn, lengthIn }` of the bordered top, and the `borders` of getBorderCuts. */
export function measureTop(design, measure) {
  const getSetSize = isOnPoint(design) ? getOnPointSetSize : getStraightSetSize;
  const borders = design.borderWidthsIn.map(widthIn => ({ widthIn }));
  return getBorderCuts({ ...getSetSize(getBlockSet(design), measure), borders }, measure);
}

export function formatTopSize(design, measure) {
  const { widthIn, lengthIn } = measureTop(design, measure);
  return measure.formatSize(widthIn, lengthIn);
}

/** The number of blocks along one side that brings the bordered top nearest to `targetIn`. */
export function countBlocksToFit(design, targetIn, measure) {
  const getSpanIn = across => measureTop({ ...design, across }, measure).widthIn;
  for (let count = 1; count < MAX_BLOCKS_PER_SIDE; count++) {
    const nextSpanIn = getSpanIn(count + 1);
    const toleranceIn = Math.min(MAX_UNDERSIZE_IN, nextSpanIn - targetIn);
    if (isAtMost(targetIn - getSpanIn(count), toleranceIn) || !isAtMost(nextSpanIn, MAX_DIMENSION_IN))
      return count;
  }
  return MAX_BLOCKS_PER_SIDE;
}

/** Returns a message for the user when the top is too large, or null. */
export function validateTopSize(design, measure) {
  const { widthIn, lengthIn } = measureTop(design, measure);
  return isWithinQuiltLimit({ widthIn, lengthIn })
    ? null
    : `That would make the top ${measure.formatSize(widthIn, lengthIn)}. A side can be up to ${measure.formatLength(MAX_DIMENSION_IN)}.`;
}
