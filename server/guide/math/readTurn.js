import { findCalculator } from '../../../src/utils/calculators/index.js';
import { isTypical } from './assignMentions.js';
import { getKnownValues, INITIAL_STATE } from './conversationState.js';
import { createRequest, hasRequiredInputs } from './createRequest.js';
import { readUnits } from './readUnits.js';
import { findTopics } from './topics.js';

// A follow-up leaves most of its question unsaid. These are its limits in words, apart from its mentions.
const MAX_WORDS_WITH_NUMBERS = 7;
const MAX_WORDS_WITHOUT_NUMBERS = 5;
const MAX_WORDS_TO_CONVERT = 3;

export const isComplete = turn =>
  turn.requests.length > 0 && turn.unassigned.length === 0 && turn.requests.every(hasRequiredInputs);

function readTopic(topic, message, { state, settings }) {
  const messageValues = { ...topic.values, ...readUnits(message), ...message.confirmedUnits };
  const readRequest = calculator => {
    const read = earlierValues =>
      createRequest(calculator, message, { earlierValues, messageValues, settings });
    if (state === INITIAL_STATE) return read();
    // A question that stands on its own is about a new quilt, and inherits nothing.
    const standalone = topic.isFollowUp || message.continuesEarlier ? null : read();
    const givesQuiltSize = standalone?.assignments.some(({ slot }) => slot.field.projectProperty);
    if (standalone && (givesQuiltSize || hasRequiredInputs(standalone))) return standalone;
    return read(getKnownValues(state, calculator));
  };

  let firstRequest;
  for (const calculator of topic.calculators) {
    const request = readRequest(calculator);
    if (request.unassigned.length === 0) return request;
    firstRequest ??= request;
  }
  return firstRequest;
}

/** The converter takes one length, so a size or a list of lengths is converted one length at a time. */
function splitLengths(message, earlierUnit) {
  const lacksUnit = mention => mention.kind === 'number' || mention.isUnitImplied;
  const lengths = message.mentions
    .filter(mention => mention.kind !== 'bed')
    .map(mention =>
      earlierUnit && lacksUnit(mention) ? { ...mention, kind: 'length', unit: earlierUnit } : mention,
    )
    .flatMap(
      mention =>
        mention.sides?.map(side => ({ ...mention, ...side, kind: 'length', sides: undefined })) ?? mention,
    );
  return lengths.length > 0 ? lengths.map(length => ({ ...message, mentions: [length] })) : [message];
}

function readTopics(topics, message, context) {
  if (topics[0].calculators[0].hasOwnUnits) {
    const { unit } = getKnownValues(context.state, topics[0].calculators[0]);
    const requests = splitLengths(message, unit).map(part => readTopic(topics[0], part, context));
    return { requests, unassigned: requests.flatMap(request => request.unassigned) };
  }
  const requests = topics.map(topic => readTopic(topic, message, context));
  const isUnassigned = mention => requests.every(request => request.unassigned.includes(mention));
  return { requests, unassigned: message.mentions.filter(isUnassigned) };
}

/** Whether `message` has the form of a follow-up. Without `state`, whether it could in any conversation. */
export function mayBeFollowUp(message, state = { awaitsReply: true }) {
  const isExpected = message.continuesEarlier || state.awaitsReply;
  if (message.otherTerms.length > (isExpected ? 1 : 0) || message.asksForDefinition) return false;
  if (message.continuesEarlier) return true;
  const maxWordCount = message.hasNumbers ? MAX_WORDS_WITH_NUMBERS : MAX_WORDS_WITHOUT_NUMBERS;
  return (
    !state.isInterrupted && (message.wordCount <= maxWordCount || (state.awaitsReply && message.hasNumbers))
  );
}

/** Reads `message` as more inputs for the latest calculation, if it can be. */
function readFollowUp(message, context) {
  const { state } = context;
  if (state.requests.length === 0 || !mayBeFollowUp(message, state)) return null;
  // The converter takes any length, so only a bare one follows it up.
  if (
    state.requests[0].calculator.hasOwnUnits &&
    !message.continuesEarlier &&
    message.wordCount > MAX_WORDS_TO_CONVERT
  ) {
    return null;
  }
  const topics = state.requests.map(({ calculator }) => ({ calculators: [calculator], isFollowUp: true }));
  const turn = { ...readTopics(topics, message, context), isFollowUp: true };
  const isExpected = message.continuesEarlier || state.awaitsReply || message.wordCount === 0;
  if (turn.unassigned.length > 0 && !isExpected) return null;
  if (turn.requests.some(({ assignments, options }) => assignments.length + options.length > 0)) return turn;
  if (message.confirms && state.awaitsReply) return turn;
  if (message.otherTerms.length > 0) return null;
  if (message.mentions.length > 0) {
    return message.continuesEarlier || message.wordCount === 0 ? turn : null;
  }
  return message.asksForAmount || Object.keys(readUnits(message)).length > 0 ? turn : null;
}

/** Whether `followUp` accounts for the words that made a message look like a new topic, as in "2 in sashing". */
function explainsTopic(followUp, message) {
  if (followUp.unassigned.length > 0 || message.asksForAmount) return false;
  const isExplained = (term, index) =>
    followUp.requests.some(
      ({ assignments, options }) =>
        options.some(({ start, end }) => index >= start && index < end) ||
        assignments.some(({ slot }) => slot.declaredCues.has(term)),
    );
  const remainingTerms = message.outlineTerms.filter((term, index) => term && !isExplained(term, index));
  return findTopics(remainingTerms.join(' ')).length === 0;
}

/** A size with no topic is kept as the quilt's, for the question that follows. */
function readQuiltSize(message, context) {
  if (!message.mentions.some(mention => mention.kind === 'size')) return null;
  const { values, assignments } = readTopic({ calculators: [findCalculator('backing')] }, message, {
    ...context,
    state: INITIAL_STATE,
  });
  const isQuiltSize = assignments.some(
    ({ slot, mention }) => mention.kind === 'size' && isTypical(values, slot),
  );
  return isQuiltSize ? { requests: [], unassigned: [], quiltValues: values } : null;
}

/**
 * Returns what `message` (see readMessage) asks to calculate, as `{ requests, unassigned, isFollowUp?,
 * quiltValues? }`, or null when it is not about a calculation. `context` is `{ state, settings }`.
 */
export function readTurn(message, context) {
  const topics = findTopics(message.outline);
  const topicTurn = topics.length > 0 ? readTopics(topics, message, context) : null;
  const isSelfContained = ({ calculator, usesEarlierValues }) => calculator.hasOwnUnits || !usesEarlierValues;
  const asksOwnQuestion = message.wordCount > MAX_WORDS_WITHOUT_NUMBERS || !context.state.awaitsReply;
  if (topicTurn && asksOwnQuestion && isComplete(topicTurn) && topicTurn.requests.every(isSelfContained)) {
    return topicTurn;
  }

  const followUp = readFollowUp(message, context);
  if (followUp && (!topicTurn || explainsTopic(followUp, message))) return followUp;
  return topicTurn ?? readQuiltSize(message, context);
}
