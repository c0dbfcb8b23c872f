import { tokenize } from './tokenize.js';

/**
 * Takes `[phrase, value]` entries, and returns a function that finds them in tokens as `{ value, start, end }`.
 * The longest phrase at a position wins, then the earliest entry. Matches do not overlap.
 */
export function createPhraseMatcher(entries) {
  const phrasesByFirstTerm = new Map();
  for (const [phrase, value] of entries) {
    const terms = tokenize(phrase).map(token => token.term);
    const phrases = [...(phrasesByFirstTerm.get(terms[0]) ?? []), { terms, value }];
    phrases.sort((first, second) => second.terms.length - first.terms.length);
    phrasesByFirstTerm.set(terms[0], phrases);
  }

  return function findPhrases(tokens) {
    const matches = [];
    for (let start = 0; start < tokens.length;) {
      const phrase = phrasesByFirstTerm
        .get(tokens[start].term)
        ?.find(({ terms }) => terms.every((term, offset) => tokens[start + offset]?.term === term));
      const end = start + (phrase?.terms.length ?? 1);
      if (phrase) matches.push({ value: phrase.value, start, end });
      start = end;
    }
    return matches;
  };
}
