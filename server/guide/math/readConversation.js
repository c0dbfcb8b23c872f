import { findCalculator } from '../../../src/utils/calculators/index.js';
import { createRequest, hasRequiredInputs } from './createRequest.js';
import { findUnitDoubt, readUnits } from './readUnits.js';
import { findTopics } from './topics.js';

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
/** Values that carry over only between calculators for the same part of the quilt. */
const RELATED_PATHS = ['stripWidthIn', 'usableWidthIn'];
const MAX_FOLLOW_UP_OTHER_TERMS = 1;

const INITIAL_STATE = { requests: [], sharedValues: {} };

const pickValues = (values, paths) =>
  Object.fromEntries(paths.filter(path => path in values).map(path => [path, values[path]]));
const getPart = calculator => calculator.key.split('_')[0];

function getKnownValues(calculator, state) {
  const previous = state.requests.find(request => getPart(request.calculator) === getPart(calculator));
  if (previous?.calculator === calculator) return previous.values;
  if (calculator.hasOwnUnits) return {};
  return { ...state.sharedValues, ...pickValues(previous?.values ?? {}, RELATED_PATHS) };
}

function readTopic(topic, message, { state, settings }) {
  const messageValues = { ...topic.values, ...readUnits(message), ...message.confirmedUnits };
  const readRequest = calculator => {
    const read = knownValues =>
      createRequest(calculator, message, { knownValues: { ...knownValues, ...messageValues }, settings });
    if (state === INITIAL_STATE) return read({});
    // A question that stands on its own is about a new quilt, and inherits nothing.
    const standalone = topic.isFollowUp || message.continuesEarlier ? null : read({});
    if (standalone && hasRequiredInputs(standalone)) return standalone;
    return { ...read(getKnownValues(calculator, state)), usesEarlierValues: true };
  };

  let closest;
  for (const calculator of topic.calculators) {
    const request = readRequest(calculator);
    if (request.unassigned.length === 0) return request;
    closest ??= request;
  }
  return closest;
}

/** The converter takes one length, so a size or a list of lengths is converted one length at a time. */
function splitLengths(message) {
  const lengths = message.mentions
    .filter(mention => mention.kind !== 'bed')
    .flatMap(
      mention =>
        mention.sides?.map(side => ({ ...mention, ...side, kind: 'length', sides: undefined })) ?? mention,
    );
  return lengths.length > 0 ? lengths.map(length => ({ ...message, mentions: [length] })) : [message];
}

function readRequests(topics, message, context) {
  if (topics[0]?.calculators[0].hasOwnUnits) {
    const requests = splitLengths(message).map(part => readTopic(topics[0], part, context));
    return { requests, unassigned: requests.flatMap(request => request.unassigned) };
  }
  const requests = topics.map(topic => readTopic(topic, message, context));
  const isUnassigned = mention => requests.every(request => request.unassigned.includes(mention));
  return { requests, unassigned: message.mentions.filter(isUnassigned) };
}

/** Reads `message` as more inputs for the calculators of the previous turn, if it can be. */
function readFollowUp(message, context) {
  const { requests: previousRequests } = context.state;
  if (previousRequests.length === 0 || message.otherTerms.length > MAX_FOLLOW_UP_OTHER_TERMS) return null;
  const topics = previousRequests.map(({ calculator }) => ({ calculators: [calculator], isFollowUp: true }));
  const turn = readRequests(topics, message, context);
  const changesInputs = turn.requests.some(
    ({ assignments, options }) => assignments.length + options.length > 0,
  );
  const isBare = message.otherTerms.length === 0;
  const changesUnits = Object.keys(readUnits(message)).length > 0;
  const goesAhead = message.confirms && context.state.hasUnassigned;
  const isFollowUp =
    changesInputs || goesAhead || (isBare && (changesUnits || message.hasNumbers || message.asksForAmount));
  return isFollowUp ? { ...turn, isFollowUp: true } : null;
}

/** Whether `followUp` accounts for the words that made a message look like a new topic, as in "2 in sashing". */
function explainsTopic(followUp, message) {
  if (!followUp || followUp.unassigned.length > 0 || message.asksForAmount) return false;
  const isExplained = (term, index) =>
    followUp.requests.some(
      ({ assignments, options }) =>
        options.some(({ start, end }) => index >= start && index < end) ||
        assignments.some(({ slot }) => slot.declaredCues.has(term)),
    );
  const remainingTerms = message.outlineTerms.filter((term, index) => term && !isExplained(term, index));
  return findTopics(remainingTerms.join(' ')).length === 0;
}

function readTurn(message, context) {
  const topics = findTopics(message.outline);
  const followUp = readFollowUp(message, context);
  const isConversion = topics[0]?.calculators[0].hasOwnUnits;
  if (topics.length > 0 && (isConversion || !explainsTopic(followUp, message)))
    return readRequests(topics, message, context);
  if (followUp) return followUp;
  if (!message.mentions.some(mention => mention.kind === 'size')) return null;
  // A size with no topic is kept as the quilt's, for the question that follows.
  const { values } = readTopic({ calculators: [findCalculator('backing')] }, message, context);
  return values.lengthIn ? { requests: [], unassigned: [], quiltValues: values } : null;
}

function getNextState(state, turn) {
  if (!turn) return state;
  const quiltRequests = turn.requests.filter(request => !request.calculator.hasOwnUnits);
  const startsNewQuilt = turn.quiltValues || quiltRequests.some(request => !request.usesEarlierValues);
  const keptValues = startsNewQuilt
    ? pickValues(state.sharedValues, ['widthIn', 'lengthIn'])
    : state.sharedValues;
  const values = Object.assign({}, turn.quiltValues, ...quiltRequests.map(request => request.values));
  return {
    requests: turn.requests,
    hasUnassigned: turn.unassigned.length > 0,
    sharedValues: { ...keptValues, ...pickValues(values, SHARED_PATHS) },
  };
}

/**
 * Reads the user's `messages` (see readMessage) in order, and returns what the last one asks to calculate:
 * `{ requests, unassigned, isFollowUp?, quiltValues? }`, or null when it is not about a calculation.
 */
export function readConversation(messages, settings) {
  let state = INITIAL_STATE;
  let turn = null;
  for (const [index, message] of messages.entries()) {
    // The reply to "inches or centimeters?" makes the message before it be read again in that unit.
    const answersUnitDoubt =
      !message.hasNumbers && readUnits(message).units && turn?.requests.some(findUnitDoubt);
    if (answersUnitDoubt) {
      turn = readTurn({ ...messages[index - 1], confirmedUnits: readUnits(message) }, { state, settings });
    } else {
      state = getNextState(state, turn);
      turn = readTurn(message, { state, settings });
    }
  }
  return turn;
}
