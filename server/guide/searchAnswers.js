import { FIELD_WEIGHTS, findCandidates, getTermWeight, isKnownTerm } from './answerIndex.js';
import { isTopicTerm } from './language/terms.js';

/** The share of a score that depends on how fully the query contains one of the answer's questions. */
const QUESTION_MATCH_SHARE = 0.4;
/** "How much binding?" and "What is binding?" have the same terms, but only one asks for an amount. */
const OTHER_FORM_FACTOR = 0.75;
const MIN_SCORE = 0.25;
const MIN_SCORE_WITHOUT_TOPIC = 0.35;
const MIN_ONE_TERM_COVERAGE = 0.4;
const MIN_ONE_TERM_SCORE = 0.55;
const MIN_SUBJECT_WEIGHT = 3.2;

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

function scoreCandidate({ answer, questions, fieldWeights }, { terms, asksForAmount }) {
  const getFieldWeight = term => fieldWeights.get(term) ?? 0;
  const getQuestionCoverage = question =>
    getWeightedMean(question.terms, term => Number(terms.includes(term))) *
    (question.asksForAmount === asksForAmount ? 1 : OTHER_FORM_FACTOR);
  const questionCoverage = Math.max(...questions.map(getQuestionCoverage));
  return {
    answer,
    score: getWeightedMean(terms, getFieldWeight) * (1 - QUESTION_MATCH_SHARE * (1 - questionCoverage)),
    questionCoverage,
    isSameQuestion: questionCoverage > OTHER_FORM_FACTOR,
    subjectTerms: terms.filter(term => getFieldWeight(term) > FIELD_WEIGHTS.text),
  };
}

function isConfident({ score, questionCoverage, subjectTerms }, { terms }) {
  const unknownCount = terms.filter(term => !isKnownTerm(term)).length;
  // Without a quilting or app word, as in "how do I wash my car", most of the message must match.
  if (!terms.some(isTopicTerm)) {
    const isMostlyMatched = subjectTerms.length > unknownCount && score >= MIN_SCORE_WITHOUT_TOPIC;
    const isEnoughAlone = questionCoverage >= MIN_ONE_TERM_COVERAGE && score >= MIN_ONE_TERM_SCORE;
    return isMostlyMatched && (subjectTerms.length > 1 || isEnoughAlone);
  }
  // An unknown word may be the real subject, so beside one a match on common words alone is no answer.
  const subjectWeight = subjectTerms.reduce((sum, term) => sum + getTermWeight(term), 0);
  return score >= MIN_SCORE && (unknownCount === 0 || subjectWeight >= MIN_SUBJECT_WEIGHT);
}

function isPlausible({ score }, { terms }) {
  return score >= MIN_SCORE && terms.every(isKnownTerm);
}

/**
 * Returns the written answers that fit `message` (see readMessage), best first, each as:
 *   answer, score   the score is 0 to 1
 *   isConfident     false for an answer that is only plausible
 *   isSameQuestion  whether the message contains one of the answer's own questions
 *   subjectTerms    the message's terms that are in the answer's questions or keywords
 */
export function searchAnswers(message) {
  return findCandidates(message.terms)
    .map(candidate => scoreCandidate(candidate, message))
    .map(match => Object.assign(match, { isConfident: isConfident(match, message) }))
    .filter(match => match.isConfident || isPlausible(match, message))
    .sort((first, second) => second.score - first.score);
}
