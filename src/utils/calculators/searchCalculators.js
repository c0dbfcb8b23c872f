import { normalizeText } from '../text/normalizeText.js';
import { calculators } from './index.js';

/** Words that people add to a search without narrowing it. */
const STOP_WORDS = [
  'a',
  'an',
  'the',
  'for',
  'to',
  'my',
  'do',
  'i',
  'need',
  'how',
  'much',
  'many',
  'calculator',
  'quilt',
];

const splitWords = text =>
  normalizeText(text)
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
const removePlural = word => (word.length > 3 ? word.replace(/e?s$/, '') : word);

const SEARCH_INDEX = calculators.map(calculator => ({
  calculator,
  words: splitWords([calculator.title, calculator.summary, ...calculator.keywords].join(' ')),
}));

function findMatches(queryWords) {
  return SEARCH_INDEX.filter(({ words }) =>
    queryWords.every(queryWord => words.some(word => word.startsWith(queryWord))),
  ).map(({ calculator }) => calculator);
}

/**
 * Returns the calculators in which every word of `query` starts a word of the title, summary or keywords.
 * Stop words are ignored when they would leave no match.
 */
export function searchCalculators(query) {
  const queryWords = splitWords(query).map(removePlural);
  const matches = findMatches(queryWords);
  return matches.length > 0 ? matches : findMatches(queryWords.filter(word => !STOP_WORDS.includes(word)));
}
