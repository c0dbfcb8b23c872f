import SearchableMap from 'minisearch/SearchableMap';
import { getTerm } from './terms.js';

const MIN_CORRECTED_LENGTH = 4;
const MIN_SUBSTITUTION_LENGTH = 6;
const MIN_TWO_EDIT_LENGTH = 9;
const MAX_CORRECTED_LENGTH = 20;
/** A short word is corrected only to a word that is frequent in the vocabulary. */
const MIN_SHORT_WORD_COUNT = 6;

function listTranspositions(word) {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

/** "Puffiest" may be "puffy", "warmer" "warm" and "evenly" "even". */
function listBaseForms(word) {
  const stem = /^(.{4,})(?:est|er|ly|ness|able)$/.exec(word)?.[1];
  return stem ? [stem.replace(/i$/, 'y'), stem.replace(/(.)\1$/, '$1'), `${stem}e`] : [];
}

/**
 * Returns a function that corrects a word to the closest of `words`, or on a tie the most frequent.
 * It leaves `ignoredWords` as they are.
 */
export function createSpellChecker({ words, ignoredWords }) {
  const terms = new Set([...words, ...ignoredWords].map(getTerm));
  // A typo rarely changes the first letter, so each initial has its own, smaller tree.
  const countsByInitial = new Map();
  for (const word of words) {
    if (!countsByInitial.has(word[0])) countsByInitial.set(word[0], new SearchableMap());
    countsByInitial.get(word[0]).update(word, (count = 0) => count + 1);
  }

  return function correctWord(word) {
    const counts = countsByInitial.get(word[0]);
    const isCorrectable = word.length >= MIN_CORRECTED_LENGTH && word.length <= MAX_CORRECTED_LENGTH;
    if (!counts || !isCorrectable || counts.has(word) || terms.has(getTerm(word))) return word;

    const variant = [...listBaseForms(word), ...listTranspositions(word)].find(other => counts.has(other));
    if (variant) return variant;

    const [closest] = [...counts.fuzzyGet(word, word.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1)]
      .map(([candidate, [count, distance]]) => ({ candidate, count, distance }))
      // In a short word, a changed or extra letter usually makes another real word: "world" is not "word".
      .filter(
        ({ candidate, count }) =>
          word.length >= MIN_SUBSTITUTION_LENGTH ||
          (candidate.length > word.length && count >= MIN_SHORT_WORD_COUNT),
      )
      .sort((first, second) => first.distance - second.distance || second.count - first.count);
    return closest?.candidate ?? word;
  };
}
