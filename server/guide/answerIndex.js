import { ANSWERS } from './answers/index.js';
import { QUALIFIER_WORDS } from './language/lexicon.js';
import { readQuestionForm } from './language/questionForm.js';
import { getContentTerms, getTerm } from './language/terms.js';
import { tokenize } from './language/tokenize.js';

/** What one occurrence of a term counts for, in each part of an answer. */
const OCCURRENCE_COUNTS = { keywords: 2, question: 1, text: 0.3 };
/** The count at which a term's relevance to an answer is 0.5. Relevance approaches 1 as the count grows. */
const HALF_RELEVANCE_COUNT = 0.25;
const UNKNOWN_TERM_WEIGHT = 3.5;
/** Applies to a qualifier, and to a term that only the text of answers has. */
const WEAK_TERM_FACTOR = 0.45;
/** How much an answer counts toward a term's document frequency when only its text has the term. */
const TEXT_FREQUENCY = 0.1;
const QUALIFIER_TERMS = new Set([...QUALIFIER_WORDS].map(getTerm));

function parseQuestion(text) {
  const tokens = tokenize(text);
  return { terms: getContentTerms(tokens), asksForAmount: readQuestionForm(tokens).asksForAmount };
}

function createDocument(answer) {
  const questions = answer.questions.map(parseQuestion);
  const termsByPart = {
    keywords: getContentTerms(tokenize(answer.keywords)),
    question: questions.flatMap(question => question.terms),
    text: getContentTerms(tokenize(answer.text)),
  };
  const counts = new Map();
  for (const [part, terms] of Object.entries(termsByPart)) {
    for (const term of terms) counts.set(term, (counts.get(term) ?? 0) + OCCURRENCE_COUNTS[part]);
  }
  return {
    answer,
    questions,
    subjectTerms: new Set([...termsByPart.keywords, ...termsByPart.question]),
    relevanceByTerm: new Map(
      Array.from(counts, ([term, count]) => [term, count / (count + HALF_RELEVANCE_COUNT)]),
    ),
  };
}

function createIndexEntry(term, documents) {
  const subjectDocuments = documents.filter(({ subjectTerms }) => subjectTerms.has(term));
  const frequency = subjectDocuments.length + (documents.length - subjectDocuments.length) * TEXT_FREQUENCY;
  const isWeak = subjectDocuments.length === 0 || QUALIFIER_TERMS.has(term);
  return {
    weight: Math.log(1 + ANSWERS.length / (1 + frequency)) * (isWeak ? WEAK_TERM_FACTOR : 1),
    candidates: subjectDocuments.length > 0 ? subjectDocuments : documents,
  };
}

function createIndex() {
  const documentsByTerm = new Map();
  for (const document of ANSWERS.map(createDocument)) {
    for (const term of document.relevanceByTerm.keys()) {
      documentsByTerm.set(term, [...(documentsByTerm.get(term) ?? []), document]);
    }
  }
  return new Map(
    Array.from(documentsByTerm, ([term, documents]) => [term, createIndexEntry(term, documents)]),
  );
}

const INDEX = createIndex();

export const isKnownTerm = term => INDEX.has(term);

/** Returns the inverse document frequency of `term`. */
export const getTermWeight = term => INDEX.get(term)?.weight ?? UNKNOWN_TERM_WEIGHT;

/** Returns `{ answer, questions, subjectTerms, relevanceByTerm }` for each answer about one of `terms`. */
export function findCandidates(terms) {
  const documents = new Set();
  for (const term of terms) INDEX.get(term)?.candidates.forEach(document => documents.add(document));
  return [...documents];
}
