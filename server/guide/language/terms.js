import { STOP_WORDS, SYNONYM_ROWS, UNSTEMMED_WORDS } from './lexicon.js';

/** After one syllable with one vowel and one final consonant, an "e" matters: "strip" is not "stripe". */
const isShortSyllable = stem => /^[^aeiou]*[aeiouy][^aeiouwxy]$/.test(stem);

function restoreStem(stem) {
  return isShortSyllable(stem) ? `${stem}e` : stem.replace(/(?<=..)([bdgmnprt])\1$/, '$1');
}

/** Removes a plural, "-ing" or "-ed" ending, so that the forms of a word compare equal. */
function stemWord(word) {
  if (word.length <= 3 || UNSTEMMED_WORDS.has(word)) return word;
  return word
    .replace(/ies$/, 'y')
    .replace(/([^su])s$/, '$1')
    .replace(/^(.{3,})(?<=[aeiouy].*)(?:ing|(?<!e)ed|e)$/, (_, stem) => restoreStem(stem));
}

const TERM_BY_STEM = new Map(
  SYNONYM_ROWS.flatMap(([word, ...synonyms]) => synonyms.map(synonym => [stemWord(synonym), stemWord(word)])),
);

/** The guide's own vocabulary fills most of the cache at start-up. */
const MAX_CACHED_WORDS = 5000;
const termCache = new Map();

/** Returns the term that `word` shares with its other forms and its synonyms. */
export function getTerm(word) {
  if (termCache.has(word)) return termCache.get(word);
  const stem = stemWord(word);
  const term = TERM_BY_STEM.get(stem) ?? stem;
  if (termCache.size < MAX_CACHED_WORDS) termCache.set(word, term);
  return term;
}

/** Returns the set of terms of the space-separated `words`. */
export function createTermSet(words) {
  return new Set(words.split(/\s+/).filter(Boolean).map(getTerm));
}

/** Numbers that name a subject: the quarter-inch seam and narrow binding. */
const SUBJECT_NUMBERS = ['1/4', '2.25', '2 1/4'];

/** Returns the distinct terms of `tokens`, without stop words, symbols and measurements. */
export function getContentTerms(tokens) {
  const isUnit = (term, index) => tokens[index - 1]?.type === 'number' && term === 'inch';
  const contentTokens = tokens.filter(
    ({ type, text, term }, index) =>
      (type === 'word' && !STOP_WORDS.has(text) && !isUnit(term, index)) || SUBJECT_NUMBERS.includes(text),
  );
  return [...new Set(contentTokens.map(token => token.term))];
}
