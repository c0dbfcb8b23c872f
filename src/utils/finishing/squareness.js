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

export const MEASUREMENT_FIELDS = [...WIDTH_FIELDS, ...LENGTH_FIELDS];

/** The planned size at the time of measuring. They are saved with the measurements, and never shown. */
export const REFERENCE_SIZE_FIELDS = [['referenceWidthIn'], ['referenceLengthIn']].map(createField);

const listValues = (fields, values) => fields.map(({ name }) => values[name]);

const isSameSize = (first, second) =>
  ['widthIn', 'lengthIn'].every(name => isAtMost(Math.abs(first[name] - second[name]), SQUARE_TOLERANCE_IN));

/** The largest measurement each way, or null until all six are given. */
function getMeasuredSize(values) {
  if (!listValues(MEASUREMENT_FIELDS, values).every(Number.isFinite)) return null;
  return {
    widthIn: Math.max(...listValues(WIDTH_FIELDS, values)),
    lengthIn: Math.max(...listValues(LENGTH_FIELDS, values)),
  };
}

const pickMeasurements = values =>
  Object.fromEntries(MEASUREMENT_FIELDS.map(({ name }) => [name, values[name] ?? null]));

/** The choices that record the measurements in `values` as those of a top of `plannedSize`. */
export function createMeasurementChoices(values, plannedSize) {
  return {
    ...pickMeasurements(values),
    referenceWidthIn: plannedSize.widthIn,
    referenceLengthIn: plannedSize.lengthIn,
  };
}

/** The six measurements in `choices`. All are null unless `plannedSize` is their reference size or their own size. */
export function selectMeasurements(choices, plannedSize) {
  const referenceSize = { widthIn: choices.referenceWidthIn, lengthIn: choices.referenceLengthIn };
  const isCurrent = [referenceSize, getMeasuredSize(choices)].some(
    size => size && isSameSize(size, plannedSize),
  );
  return pickMeasurements(isCurrent ? choices : {});
}

/** The larger of the planned and the measured size each way. */
export function getFinishingSize(measurements, plannedSize) {
  const measuredSize = getMeasuredSize(measurements);
  if (!measuredSize) return plannedSize;
  return {
    widthIn: Math.max(plannedSize.widthIn, measuredSize.widthIn),
    lengthIn: Math.max(plannedSize.lengthIn, measuredSize.lengthIn),
  };
}

/** A sentence for the user when the size in `inputs` exceeds `plannedSize`, or null. */
export function describeOversize(inputs, plannedSize, { formatSize }) {
  if (!getMeasuredSize(inputs)) return null;
  const [size, planned] = [inputs, plannedSize].map(({ widthIn, lengthIn }) => formatSize(widthIn, lengthIn));
  return size === planned
    ? null
    : `The top measures larger than planned, so the back, binding and batting allow for ${size}.`;
}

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
  const size = getMeasuredSize(values);
  if (!size) return null;

  const [widths, lengths] = [WIDTH_FIELDS, LENGTH_FIELDS].map(fields => listValues(fields, values));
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
