import { isTopicTerm } from './language/terms.js';
import { hasRequiredInputs } from './math/createRequest.js';

/** A written answer this close is preferred to a calculation that was not plainly asked for. */
const CLOSE_MATCH_SCORE = 0.6;
/** Without a quilting word, a message with more words than this outside the math is about something else. */
const MAX_OTHER_TERMS = 3;

const isComplete = turn => turn.unassigned.length === 0 && turn.requests.every(hasRequiredInputs);
const isBare = message => message.otherTerms.length === 0 && !message.asksForAdvice;

/** Whether the numbers in `message` are about a quilt at all, unlike "paint for a 12 x 14 room". */
export function isQuiltMath(turn, message) {
  if (message.otherTerms.length === 0 || message.terms.some(isTopicTerm)) return true;
  const hasFigures = turn.requests.length > 0 && isComplete(turn);
  return hasFigures && message.otherTerms.length <= (message.hasNumbers ? MAX_OTHER_TERMS : 0);
}

/** Whether `message` asks for its calculation so plainly that the written answers need no search. */
export function plainlyAsksForCalculation(turn, message) {
  if (message.hasNumbers) return message.asksForAmount || isBare(message);
  if (!isComplete(turn)) return false;
  if ((message.asksForAmount || isBare(message)) && message.mentions.some(({ kind }) => kind === 'bed'))
    return true;
  return isBare(message) && (message.continuesEarlier || (turn.isFollowUp && !message.asksForAmount));
}

/** Whether the calculation of `turn` suits `message` better than `match`, its closest written answer. */
export function prefersCalculation(turn, message, match) {
  if (!match) return message.hasNumbers || message.asksForAmount || message.otherTerms.length === 0;
  const isCloseMatch = match.score >= CLOSE_MATCH_SCORE;
  const matchesOtherTerms = message.otherTerms.some(term => match.subjectTerms.includes(term));
  if (message.asksForAmount)
    return !(
      isCloseMatch &&
      (match.isSameQuestion || matchesOtherTerms || (message.asksForWidth && !message.hasNumbers))
    );
  if (!message.hasNumbers) {
    return isComplete(turn) && isBare(message) && !(match.isSameQuestion && message.terms.length > 1);
  }
  if (turn.requests.length > 0 && isComplete(turn)) {
    const asksSomethingElse =
      matchesOtherTerms && (match.isSameQuestion || (isCloseMatch && message.asksForAdvice));
    return message.asksForChoice || !asksSomethingElse;
  }
  const hasSizes = turn.requests.length > 0 && turn.requests.every(hasRequiredInputs);
  return !message.asksForAdvice && (!matchesOtherTerms || (hasSizes && !isCloseMatch));
}
