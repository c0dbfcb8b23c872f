import { hasRequiredInputs } from './math/createRequest.js';
import { isComplete } from './math/readTurn.js';

// Many messages name a calculator's subject without wanting a calculation: "why are my 4 in borders wavy?"
// These rules choose between the `turn` of readTurn and `match`, the closest written answer.

const CLOSE_MATCH_SCORE = 0.58;
const EXACT_MATCH_SCORE = 0.8;
/** Without a quilting word, a message with more terms than this outside the math is about something else. */
const MAX_OTHER_TERMS = 3;

const isOnlyMath = message => message.otherTerms.length === 0 && !message.asksForAdvice;
const matchesOtherTerms = (match, message) =>
  message.otherTerms.some(term => match.subjectTerms.includes(term));

/** Whether the numbers in `message` are about a quilt at all, unlike "paint for a 12 x 14 room". */
export function isQuiltMath(turn, message) {
  if (message.otherTerms.length === 0 || message.hasTopicWord || message.confirms) return true;
  return isComplete(turn) && message.hasNumbers && message.otherTerms.length <= MAX_OTHER_TERMS;
}

/** Whether `message` asks for its calculation so plainly that the written answers need no search. */
export function plainlyAsksForCalculation(turn, message) {
  if (message.hasNumbers && message.asksForAmount) return true;
  if (!isComplete(turn)) return false;
  if (turn.isFollowUp && message.confirms) return true;
  const namesBed = message.mentions.some(({ kind }) => kind === 'bed');
  if (namesBed && message.asksForAmount) return true;
  if (message.continuesEarlier && message.otherTerms.length === 0 && !message.asksForExplanation) return true;
  if (!isOnlyMath(message)) return false;
  if (namesBed) return true;
  // Unlike "with a wide back?", a follow-up such as "my blocks only measure 12" may be a new subject.
  return turn.isFollowUp ? !message.hasNumbers && !message.asksForAmount : message.hasNumbers;
}

/** "How much does cotton shrink?" has a written answer, and "how much binding?" does not. */
function answersAmountQuestion(match, message, turn) {
  const isAboutMatch = match.isSameQuestion || matchesOtherTerms(match, message) || message.asksForWidth;
  return match.score >= CLOSE_MATCH_SCORE && (isAboutMatch || turn.isFollowUp || turn.unassigned.length > 0);
}

function answersQuestionWithNumbers(match, message, turn) {
  const isCloseMatch = match.score >= CLOSE_MATCH_SCORE;
  const mayBeAboutWords = turn.isFollowUp ? message.terms.length > 1 : message.asksForDefinition;
  if (mayBeAboutWords && match.score >= EXACT_MATCH_SCORE) return true;
  if (isComplete(turn)) {
    const isAboutMatch = isCloseMatch && (match.isSameQuestion || message.asksForAdvice);
    return !message.asksForChoice && matchesOtherTerms(match, message) && isAboutMatch;
  }
  const hasSizes = turn.requests.length > 0 && turn.requests.every(hasRequiredInputs);
  return message.asksForAdvice || (matchesOtherTerms(match, message) && (isCloseMatch || !hasSizes));
}

/** Whether the calculation suits `message` better than `match`, which may be undefined. */
export function prefersCalculation(turn, message, match) {
  if (!match) return message.hasNumbers || message.asksForAmount || message.otherTerms.length === 0;
  if (message.asksForAmount) return !answersAmountQuestion(match, message, turn);
  if (message.hasNumbers) return !answersQuestionWithNumbers(match, message, turn);
  return isComplete(turn) && isOnlyMath(message) && !(match.isSameQuestion && message.terms.length > 1);
}
