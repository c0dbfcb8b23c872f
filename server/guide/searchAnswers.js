import MiniSearch from 'minisearch';
import { ANSWERS } from './answers/index.js';
import { QUALIFIER_WORDS } from './language/lexicon.js';
import { readQuestionForm } from './language/questionForm.js';
import { getContentTerms, getTerm, isTopicTerm } from './language/terms.js';
import { tokenize } from './language/tokenize.js';

const FIELD_WEIGHTS = { questions: 1, keywords: 0.9, text: 0.45 };
const CANDIDATE_COUNT = 12;
const UNKNOWN_TERM_WEIGHT = 3.5;
const WEAK_TERM_FACTOR = 0.45;
const QUALIFIER_TERMS = new Set([...QUALIFIER_WORDS].map(getTerm));
/** The share of a score that depends on how fully the query contains one of the answer's questions. */
const QUESTION_MATCH_SHARE = 0.4;
/** "How much binding?" and "What is binding?" have the same terms, but only one asks for an amount. */
const OTHER_FORM_FACTOR = 0.75;
const MIN_SCORE = 0.25;
const MIN_SCORE_WITHOUT_TOPIC = 0.35;
const MIN_ONE_TERM_COVERAGE = 0.4;
const MIN_ONE_TERM_SCORE = 0.55;
const MIN_SUBJECT_WEIGHT = 3.2;
/** How much an answer counts toward a term's frequency when only its text has the term. */
const TEXT_FREQUENCY = 0.1;

const getTextTerms = text => getContentTerms(tokenize(text));

function parseQuestion(text) {
  const tokens = tokenize(text);
  return { terms: getContentTerms(tokens), ...readQuestionForm(tokens) };
}

const documents = ANSWERS.map((answer, id) => {
  const parsedQuestions = answer.questions.map(parseQuestion);
  return {
    id,
    answer,
    parsedQuestions,
    questions: parsedQuestions.flatMap(question => question.terms),
    keywords: getTextTerms(answer.keywords),
    text: getTextTerms(answer.text),
  };
});

const index = new MiniSearch({
  fields: Object.keys(FIELD_WEIGHTS),
  stringifyField: terms => terms.join(' '),
  tokenize: text => text.split(' '),
  searchOptions: { boost: FIELD_WEIGHTS },
});
index.addAll(documents);

const documentFrequencies = new Map();
for (const { questions, keywords, text } of documents) {
  for (const term of new Set([...questions, ...keywords, ...text])) {
    const frequency = questions.includes(term) || keywords.includes(term) ? 1 : TEXT_FREQUENCY;
    documentFrequencies.set(term, (documentFrequencies.get(term) ?? 0) + frequency);
  }
}
const SUBJECT_TERMS = new Set(documents.flatMap(({ questions, keywords }) => [...questions, ...keywords]));

/** Each term's inverse document frequency, reduced for a qualifier and for a term that only the text of answers has. */
const TERM_WEIGHTS = new Map(
  Array.from(documentFrequencies, ([term, frequency]) => {
    const weight = Math.log(1 + documents.length / (1 + frequency));
    const isSubject = SUBJECT_TERMS.has(term) && !QUALIFIER_TERMS.has(term);
    return [term, isSubject ? weight : weight * WEAK_TERM_FACTOR];
  }),
);

const getTermWeight = term => TERM_WEIGHTS.get(term) ?? UNKNOWN_TERM_WEIGHT;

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

function scoreCandidate({ id, match }, { terms, asksForAmount }) {
  const { answer, parsedQuestions } = documents[id];
  const getFieldWeight = term =>
    Object.hasOwn(match, term) ? Math.max(...match[term].map(field => FIELD_WEIGHTS[field])) : 0;
  const getQuestionCoverage = question =>
    getWeightedMean(question.terms, term => Number(terms.includes(term))) *
    (question.asksForAmount === asksForAmount ? 1 : OTHER_FORM_FACTOR);
  const questionCoverage = Math.max(...parsedQuestions.map(getQuestionCoverage));
  return {
    answer,
    score: getWeightedMean(terms, getFieldWeight) * (1 - QUESTION_MATCH_SHARE * (1 - questionCoverage)),
    questionCoverage,
    isSameQuestion: questionCoverage > OTHER_FORM_FACTOR,
    subjectTerms: terms.filter(term => getFieldWeight(term) > FIELD_WEIGHTS.text),
  };
}

function isConfident({ score, questionCoverage, subjectTerms }, { terms }) {
  const unknownCount = terms.filter(term => !documentFrequencies.has(term)).length;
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
  return score >= MIN_SCORE && terms.every(term => documentFrequencies.has(term));
}

/**
 * Returns the written answers that fit `message` (see readMessage), best first, each as:
 *   answer, score   the score is 0 to 1
 *   isConfident     false for an answer that is only plausible
 *   isSameQuestion  whether the message contains one of the answer's own questions
 *   subjectTerms    the message's terms that are in the answer's questions or keywords
 */
export function searchAnswers(message) {
  return index
    .search(message.terms.join(' '))
    .slice(0, CANDIDATE_COUNT)
    .map(candidate => scoreCandidate(candidate, message))
    .map(match => ({ ...match, isConfident: isConfident(match, message) }))
    .filter(match => match.isConfident || isPlausible(match, message))
    .sort((first, second) => second.score - first.score);
}
