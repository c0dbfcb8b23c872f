const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A to Z for an `index` of 0 to 25, then AA, AB and so on. */
export function formatLetter(index) {
  const prefix = index < ALPHABET.length ? '' : formatLetter(Math.floor(index / ALPHABET.length) - 1);
  return prefix + ALPHABET[index % ALPHABET.length];
}

/** The `letter` of the piece at `index` of `plan`, which defaults to that of its index. */
export const getPieceLetter = (plan, index) => plan.pieces[index].letter ?? formatLetter(index);
