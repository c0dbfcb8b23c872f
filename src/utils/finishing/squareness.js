import { isAtMost } from '../measure/index.js';

/** Measurements this close are the same, given a tape and soft fabric. */
const SQUARE_TOLERANCE_IN = 0.25;
/** A longarmer can usually ease in this much difference. */
const EASE_TOLERANCE_IN = 1;

const createField = ([name, label]) => ({ name, label, type: 'length', default: null, optional: true });

export const WIDTH_FIELDS = [
  ['topWidthIn', 'Top edge'],
  ['middleWidthIn', 'Across middle'],
  ['bottomWidthIn', 'Bottom edge'],
].map(createField);

export const LENGTH_FIELDS = [
  ['leftLengthIn', 'Left edge'],
  ['middleLengthIn', 'Down middle'],
  ['rightLengthIn', 'Right edge'],
].map(createField);

const getSpread = values => Math.max(...values) - Math.min(...values);

function getAdvice([firstEdgeIn, middleIn, secondEdgeIn]) {
  if (Math.min(firstEdgeIn, secondEdgeIn) > middleIn) {
    return 'Both edges are longer than the middle, so they will ripple. Recut the borders to the middle measurement.';
  }
  if (Math.max(firstEdgeIn, secondEdgeIn) < middleIn) {
    return 'The middle is fuller than both edges and may pleat. Press it well, then let out or recut the borders.';
  }
  return 'One edge is longer than the other. Take in a few seams along the longer edge.';
}

/**
 * Judges the six measurements in `values`. Returns null until all are given, then `{ tone, verdict, advice,
 * widthIn, lengthIn }`, where the size is the largest measured each way.
 */
export function checkSquareness(values, { formatLength }) {
  const [widths, lengths] = [WIDTH_FIELDS, LENGTH_FIELDS].map(fields =>
    fields.map(({ name }) => values[name]),
  );
  if (![...widths, ...lengths].every(Number.isFinite)) return null;

  const size = { widthIn: Math.max(...widths), lengthIn: Math.max(...lengths) };
  const [noun, worst] = getSpread(widths) >= getSpread(lengths) ? ['widths', widths] : ['lengths', lengths];
  const difference = `the ${noun} differ by ${formatLength(getSpread(worst))}`;
  if (isAtMost(getSpread(worst), SQUARE_TOLERANCE_IN)) {
    return {
      ...size,
      tone: 'success',
      verdict: 'The top is square.',
      advice: 'Check each corner with a large ruler, too.',
    };
  }
  if (isAtMost(getSpread(worst), EASE_TOLERANCE_IN)) {
    return {
      ...size,
      tone: 'info',
      verdict: `Nearly square: ${difference}.`,
      advice: 'A longarmer can usually ease that in.',
    };
  }
  return { ...size, tone: 'warning', verdict: `Not square: ${difference}.`, advice: getAdvice(worst) };
}
