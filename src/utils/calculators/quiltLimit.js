import { MAX_DIMENSION_IN } from '../../constants/limits.js';
import { isAtMost } from '../measure/index.js';

export function isWithinQuiltLimit({ widthIn, lengthIn }) {
  return isAtMost(Math.max(widthIn, lengthIn), MAX_DIMENSION_IN);
}

/** The failed result for a set of blocks whose `size` is past the limit. */
export function createSetSizeFailure(size, measure) {
  const message = `That makes ${measure.formatSize(size.widthIn, size.lengthIn)}. A quilt can be up to ${measure.formatLength(MAX_DIMENSION_IN)} a side`;
  return { errors: { [size.widthIn > size.lengthIn ? 'across' : 'down']: message } };
}
