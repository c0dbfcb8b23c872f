import MiniSearch from 'minisearch';
import { ANSWERS } from './answers/index.js';
import { QUALIFIER_WORDS } from './language/lexicon.js';
import { readQuestionForm } from './language/questionForm.js';
import { getContentTerms, getTerm } from './language/terms.js';
import { tokenize } from './language/tokenize.js';

export const FIELD_WEIGHTS = { text: 0.45, keywords: 0.9, questions: 1 };
const CANDIDATE_COUNT = 12;
const UNKNOWN_TERM_WEIGHT = 3.5;
/** Applies to a qualifier, and to a term that only the text of answers has. */
const WEAK_TERM_FACTOR = 0.45;
/** How much an answer counts toward a term's frequency when only its text has the term. */
const TEXT_FREQUENCY = 0.1;
/** A more frequent term in an answer's text does not make it a candidate, which keeps the search fast. */
const MAX_INDEXED_TEXT_FREQUENCY = 4;
const QUALIFIER_TERMS = new Set([...QUALIFIER_WORDS].map(getTerm));

function parseQuestion(text) {
  const tokens = tokenize(text);
  return { terms: getContentTerms(tokens), asksForAmount: readQuestionForm(tokens).asksForAmount };
}

function createDocument(answer, id) {
  const questions = answer.questions.map(parseQuestion);
  const termsByField = {
    text: getContentTerms(tokenize(answer.text)),
    keywords: getContentTerms(tokenize(answer.keywords)),
    questions: questions.flatMap(question => question.terms),
  };
  // Fields go from weakest to strongest, so each term ends with the weight of its strongest.
  const fieldWeights = new Map(
    Object.entries(FIELD_WEIGHTS).flatMap(([field, weight]) =>
      termsByField[field].map(term => [term, weight]),
    ),
  );
  return { id, answer, questions, termsByField, fieldWeights };
}

const documents = ANSWERS.map(createDocument);
const frequencies = new Map();
const subjectTerms = new Set();
for (const [term, weight] of documents.flatMap(({ fieldWeights }) => [...fieldWeights])) {
  const isSubject = weight > FIELD_WEIGHTS.text;
  frequencies.set(term, (frequencies.get(term) ?? 0) + (isSubject ? 1 : TEXT_FREQUENCY));
  if (isSubject && !QUALIFIER_TERMS.has(term)) subjectTerms.add(term);
}

const termWeights = new Map(
  Array.from(frequencies, ([term, frequency]) => [
    term,
    Math.log(1 + documents.length / (1 + frequency)) * (subjectTerms.has(term) ? 1 : WEAK_TERM_FACTOR),
  ]),
);

const index = new MiniSearch({
  fields: Object.keys(FIELD_WEIGHTS),
  stringifyField: terms => terms.join('|'),
  tokenize: text => text.split('|'),
  searchOptions: { boost: FIELD_WEIGHTS },
});
index.addAll(
  documents.map(({ id, termsByField }) => ({
    ...termsByField,
    id,
    text: termsByField.text.filter(term => frequencies.get(term) <= MAX_INDEXED_TEXT_FREQUENCY),
  })),
);

export const isKnownTerm = term => termWeights.has(term);

/** Returns the inverse document frequency of `term`. */
export const getTermWeight = term => termWeights.get(term) ?? UNKNOWN_TERM_WEIGHT;

/** Returns `{ answer, questions, fieldWeights }` for the answers that best match `terms`. */
export function findCandidates(terms) {
  return index
    .search(terms.join('|'))
    .slice(0, CANDIDATE_COUNT)
    .map(({ id }) => documents[id]);
}
