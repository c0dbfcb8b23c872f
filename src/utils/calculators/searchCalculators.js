import { normalizeText } from '../text/normalizeText.js';
import { calculators } from './index.js';

const splitWords = text =>
  normalizeText(text)
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
const removePlural = word => (word.length > 3 ? word.replace(/s$/, '') : word);

/** Returns the calculators in which every word of `query` starts a word of the title, summary or keywords. */
export function searchCalculators(query) {
  const queryWords = splitWords(query).map(removePlural);
  return calculators.filter(({ title, summary, keywords }) => {
    const words = splitWords([title, summary, ...keywords].join(' '));
    return queryWords.every(queryWord => words.some(word => word.startsWith(queryWord)));
  });
}
