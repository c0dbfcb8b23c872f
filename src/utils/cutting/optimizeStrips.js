import { EPSILON, isAtMost } from '../measure/index.js';
import { getArea } from './orientations.js';
import { packStrips, subtractStrips, sumPieceAreas, sumStripLengths } from './packStrips.js';
import { createRandomGenerator } from './random.js';
import { sampleStripLengths } from './stripLengths.js';
import { planStripsPerSize } from './stripsPerSize.js';

/*
 * Sequential value correction, with ruin and recreate. Each piece has a value, and a greedy pass packs the most
 * value an inch. A full pass then raises the value of pieces that landed in wasteful strips, so that the next
 * pass places them while there is still a choice of neighbors. The other passes keep part of the best plan and
 * repack the rest.
 */

// Effort is counted in search steps, not time, so the plan is the same on every phone.
const WORK_PER_ORIENTATION_PAIR = 300;
const MAX_WORK = 80_000;

const FULL_PASS_INTERVAL = 3;
const KEEP_STRIP_PROBABILITY = 0.6;
const VALUE_NOISE = 0.25;
const CORRECTION_RATE = 0.5;
/** Above 1, so that large pieces are placed first and small ones are left to fill gaps. */
const AREA_EXPONENT = 1.06;

export const getInitialValue = piece => getArea(piece) ** AREA_EXPONENT;

function countInstructions(strips) {
  return strips.reduce(
    (sum, strip) => strip.columns.reduce((count, column) => count + column.stacks.length, sum + 1),
    0,
  );
}

function isBetterPlan(strips, bestStrips) {
  const savedIn = sumStripLengths(bestStrips) - sumStripLengths(strips);
  return (
    savedIn > EPSILON || (savedIn > -EPSILON && countInstructions(strips) < countInstructions(bestStrips))
  );
}

function correctValues(values, strips, { pieces, demand }, widthIn) {
  const corrected = values.slice();
  strips.forEach(({ lengthIn, counts, repeat }) => {
    const fabricPerArea = (lengthIn * widthIn) / sumPieceAreas(pieces, counts);
    counts.forEach((count, piece) => {
      if (count === 0) return;
      const weight = (CORRECTION_RATE * count * repeat) / demand[piece];
      corrected[piece] += weight * (getInitialValue(pieces[piece]) * fabricPerArea - corrected[piece]);
    });
  });
  return corrected;
}

function removeRandomStrips(strips, getRandom) {
  return strips
    .map(strip =>
      getRandom() < KEEP_STRIP_PROBABILITY
        ? strip
        : { ...strip, repeat: Math.floor(getRandom() * strip.repeat) },
    )
    .filter(strip => strip.repeat > 0);
}

/** Combines strips of the same size that yield the same pieces. */
function mergeEqualStrips(strips) {
  const stripsByKey = new Map();
  strips.forEach(strip => {
    const key = `${strip.lengthIn.toFixed(6)}:${strip.counts}`;
    stripsByKey.set(key, { ...strip, repeat: strip.repeat + (stripsByKey.get(key)?.repeat ?? 0) });
  });
  return Array.from(stripsByKey.values());
}

/** A sliced task that returns the shortest set of strips it finds for `{ pieces, orientations, demand }`. */
export function* optimizeStrips(problem, widthIn) {
  const { pieces, demand } = problem;
  const orientations = problem.orientations.filter(({ piece }) => demand[piece] > 0);
  let best = planStripsPerSize({ orientations, demand }, widthIn);
  const hasNoWaste = isAtMost(sumStripLengths(best), sumPieceAreas(pieces, demand) / widthIn);
  if (orientations.length < 2 || hasNoWaste) return best;

  const getRandom = createRandomGenerator();
  const listStripLengths = active => sampleStripLengths(active, getRandom);
  const addNoise = value => value * (1 + VALUE_NOISE * getRandom());
  const maxWork = Math.min(MAX_WORK, WORK_PER_ORIENTATION_PAIR * orientations.length ** 2);
  const work = { count: 0 };
  let values = pieces.map(getInitialValue);

  for (let pass = 0; work.count < maxWork; pass += 1) {
    const isFullPass = pass % FULL_PASS_INTERVAL === 0;
    const kept = isFullPass ? [] : removeRandomStrips(best, getRandom);
    const remainder = {
      orientations,
      demand: subtractStrips(demand, kept),
      values: values.map(addNoise),
      work,
    };
    const strips = kept.concat(yield* packStrips(remainder, { widthIn }, listStripLengths));
    work.count += orientations.length;
    if (isFullPass) values = correctValues(values, strips, problem, widthIn);
    if (isBetterPlan(strips, best)) best = mergeEqualStrips(strips);
  }
  return best;
}
