// Candidate sizes for the next strip. A strip's `lengthIn` is the fabric length that it uses, which a
// quilter calls its width.

/** A strip that stacks pieces is no wider than a long quilting ruler. */
const MAX_STACKED_STRIP_IN = 24;
const STACKED_SAMPLE_COUNT = 3;
const PLAIN_SAMPLE_PROBABILITY = 0.35;
const MIXED_STACK_PROBABILITY = 0.3;

const sortDistinct = lengths => Array.from(new Set(lengths)).sort((a, b) => a - b);

/** The length of every orientation, ascending. */
export function listPlainStripLengths(orientations) {
  return sortDistinct(orientations.map(orientation => orientation.lengthIn));
}

/** A random, non-empty selection of plain lengths and of their multiples and sums, ascending. */
export function sampleStripLengths(orientations, getRandom) {
  const pickLength = () => orientations[Math.floor(getRandom() * orientations.length)].lengthIn;
  const lengths = [pickLength()];
  orientations.forEach(orientation => {
    if (getRandom() < PLAIN_SAMPLE_PROBABILITY) lengths.push(orientation.lengthIn);
  });
  for (let sample = 0; sample < STACKED_SAMPLE_COUNT; sample += 1) {
    const isMixed = getRandom() < MIXED_STACK_PROBABILITY;
    // Small multiples are the most likely: the chance of n or more is 1 / n.
    const multiple = Math.floor(1 / getRandom());
    const lengthIn = isMixed ? multiple * pickLength() + pickLength() : (multiple + 1) * pickLength();
    if (lengthIn <= MAX_STACKED_STRIP_IN) lengths.push(lengthIn);
  }
  return sortDistinct(lengths);
}
