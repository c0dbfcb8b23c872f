import { findCandidates, getTermWeight, isKnownTerm } from './answerIndex.js';

/** The share of a score that depends on how fully the message contains one of the answer's questions. */
const QUESTION_MATCH_SHARE = 0.3;
/** "How much binding?" and "What is binding?" have the same terms, but only one asks for an amount. */
const OTHER_FORM_FACTOR = 0.75;
/** Only the answers that cover the message best have their questions compared, which is the slow step. */
const MAX_CANDIDATE_COUNT = 12;
const MIN_SCORE = 0.25;
const MIN_SCORE_WITHOUT_TOPIC = 0.35;
const MIN_ONE_TERM_COVERAGE = 0.4;
const MIN_ONE_TERM_SCORE = 0.55;
const MIN_SUBJECT_WEIGHT = 3;

/** Returns the mean of `getValue` over `terms`, weighted by each term's rarity. */
function getWeightedMean(terms, getValue) {
  let weightedSum = 0;
  let weightSum = 0;
  for (const term of terms) {
    const weight = getTermWeight(term);
    weightedSum += weight * getValue(term);
    weightSum += weight;
  }
  return weightSum === 0 ? 0 : weightedSum / weightSum;
}

const getMessageCoverage = ({ relevanceByTerm }, { terms }) =>
  getWeightedMean(terms, term => relevanceByTerm.get(term) ?? 0);

const getQuestionCoverage = (question, { terms, asksForAmount }) =>
  getWeightedMean(question.terms, term => Number(terms.includes(term))) *
  (question.asksForAmount === asksForAmount ? 1 : OTHER_FORM_FACTOR);

function isConfident({ score, questionCoverage, subjectTerms }, { terms, hasTopicWord }) {
  const unknownCount = terms.filter(term => !isKnownTerm(term)).length;
  // Without a quilting or app word, as in "how do I wash my tent", most of the message must match.
  if (!hasTopicWord) {
    const isMostlyMatched = subjectTerms.length > unknownCount && score >= MIN_SCORE_WITHOUT_TOPIC;
    const isEnoughAlone = questionCoverage >= MIN_ONE_TERM_COVERAGE && score >= MIN_ONE_TERM_SCORE;
    return isMostlyMatched && (subjectTerms.length > 1 || isEnoughAlone);
  }
  // An unknown word may be the real subject, so beside one a match on common words alone is no answer.
  const subjectWeight = subjectTerms.reduce((sum, term) => sum + getTermWeight(term), 0);
  return unknownCount === 0 || subjectWeight >= MIN_SUBJECT_WEIGHT;
}

function createMatch({ document, messageCoverage }, message) {
  const questionCoverage = Math.max(
    ...document.questions.map(question => getQuestionCoverage(question, message)),
  );
  const score = messageCoverage * (1 - QUESTION_MATCH_SHARE * (1 - questionCoverage));
  const subjectTerms = message.terms.filter(term => document.subjectTerms.has(term));
  return {
    answer: document.answer,
    score,
    isConfident: isConfident({ score, questionCoverage, subjectTerms }, message),
    isSameQuestion: questionCoverage > OTHER_FORM_FACTOR,
    subjectTerms,
  };
}

/**
 * Returns the written answers that fit `message` (see readMessage), best first, each as:
 *   answer, score   the score is 0 to 1
 *   isConfident     false for an answer that is only plausible
 *   isSameQuestion  whether the message contains one of the answer's own questions
 *   subjectTerms    the message's terms that are in the answer's questions or keywords
 */
export function searchAnswers(message) {
  const hasOnlyKnownTerms = message.terms.every(isKnownTerm);
  return findCandidates(message.terms)
    .map(document => ({ document, messageCoverage: getMessageCoverage(document, message) }))
    .filter(({ messageCoverage }) => messageCoverage >= MIN_SCORE)
    .sort((first, second) => second.messageCoverage - first.messageCoverage)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(candidate => createMatch(candidate, message))
    .filter(match => match.score >= MIN_SCORE && (match.isConfident || hasOnlyKnownTerms))
    .sort((first, second) => second.score - first.score);
}
