import { calculate } from '../../../src/utils/calculators/index.js';

/** Values that describe the quilt or the quilter, and so carry over from one calculator to another. */
const SHARED_PATHS = [
  'widthIn',
  'lengthIn',
  'blockIn',
  'sashingIn',
  'across',
  'down',
  'finishedIn',
  'overhangIn',
  'edgeCornerstones',
  'seamAllowanceIn',
  'units',
  'buyingUnits',
];
/** Values that carry over only between calculators for the same part of the quilt, such as the two bindings. */
const RELATED_PATHS = ['stripWidthIn', 'usableWidthIn'];

/**
 * What a conversation has established: the `requests` of its latest calculation, the `sharedValues`, whether
 * Perle asked something (`awaitsReply`), and whether other talk came since (`isInterrupted`).
 */
export const INITIAL_STATE = { requests: [], sharedValues: {}, awaitsReply: false, isInterrupted: false };

const pickValues = (values, paths) =>
  Object.fromEntries(paths.filter(path => path in values).map(path => [path, values[path]]));
const getQuiltPart = calculator => calculator.key.split('_')[0];

/** Returns the values of earlier messages that apply to `calculator`. */
export function getKnownValues(state, calculator) {
  const previous = state.requests.find(
    request => getQuiltPart(request.calculator) === getQuiltPart(calculator),
  );
  if (previous?.calculator === calculator) return previous.values;
  if (calculator.hasOwnUnits) return {};
  return { ...state.sharedValues, ...pickValues(previous?.values ?? {}, RELATED_PATHS) };
}

/** The size that `request` arrives at, so that the binding asked for after borders goes around those borders. */
function getResultingQuiltSize({ calculator, inputs, measure, missingSlots }) {
  const setsSize = calculator.group === 'Size' && missingSlots.length === 0;
  return setsSize ? calculate(calculator.key, inputs, measure).quiltSize : undefined;
}

/** Returns the state after `turn`, which is null for a message that was not about a calculation. */
export function getNextState(state, turn) {
  if (!turn) return { ...state, awaitsReply: false, isInterrupted: true };
  const { requests, unassigned, quiltValues } = turn;
  const quiltRequests = requests.filter(request => !request.calculator.hasOwnUnits);
  const startsAnew = quiltValues || quiltRequests.some(request => !request.usesEarlierValues);
  const keptValues = startsAnew
    ? pickValues(state.sharedValues, ['widthIn', 'lengthIn'])
    : state.sharedValues;
  const values = Object.assign(
    {},
    quiltValues,
    ...quiltRequests.map(request => request.values),
    ...quiltRequests.map(getResultingQuiltSize),
  );
  return {
    requests,
    sharedValues: { ...keptValues, ...pickValues(values, SHARED_PATHS) },
    awaitsReply: unassigned.length > 0 || requests.some(request => request.missingSlots.length > 0),
    isInterrupted: false,
  };
}

/** Returns the state after a `turn` that was answered with advice, so that "mine is 50 x 60" can follow it. */
export function getStateAfterAdvice(state, turn) {
  const requests = turn.requests.map(({ calculator }) => ({
    calculator,
    values: getKnownValues(state, calculator),
  }));
  return { requests, sharedValues: state.sharedValues, awaitsReply: false, isInterrupted: false };
}
