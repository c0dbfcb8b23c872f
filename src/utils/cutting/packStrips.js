import { EPSILON, floorCount, isAtMost } from '../measure/index.js';
import { fillStrip } from './fillStrip.js';
import { getArea } from './orientations.js';

/** Of equally dense strips, returns the first in `lengths`. */
function findDensestStrip(problem, widthIn, lengths) {
  let best = null;
  let bestDensity = 0;
  lengths.forEach(lengthIn => {
    const strip = fillStrip(problem, widthIn, lengthIn);
    if (strip.value / lengthIn > bestDensity * (1 + EPSILON)) {
      best = strip;
      bestDensity = strip.value / lengthIn;
    }
  });
  return best;
}

/** The length of the strip's longest column. */
function getUsedLengthIn({ columns }) {
  const sumStacks = stacks =>
    stacks.reduce((sum, stack) => sum + stack.rowCount * stack.orientation.lengthIn, 0);
  return columns.reduce((longestIn, column) => Math.max(longestIn, sumStacks(column.stacks)), 0);
}

/** How many times a layout that yields `counts` can be cut without exceeding `demand`. */
export function countRepeats(counts, demand) {
  return counts.reduce(
    (least, count, piece) => (count > 0 ? Math.min(least, Math.floor(demand[piece] / count)) : least),
    Infinity,
  );
}

export const sumStripLengths = strips =>
  strips.reduce((sum, strip) => sum + strip.repeat * strip.lengthIn, 0);

export const sumPieceAreas = (pieces, counts) =>
  counts.reduce((sum, count, piece) => sum + count * getArea(pieces[piece]), 0);

/** The demand that remains after cutting `strips`. */
export function subtractStrips(demand, strips) {
  return demand.map((count, piece) =>
    strips.reduce((left, strip) => left - strip.repeat * strip.counts[piece], count),
  );
}

/**
 * One greedy pass, as a sliced task: takes the strip with the most value an inch, as often as the demand
 * allows, until the demand is met or `maxLengthIn` is used. `listStripLengths(orientations)` gives the strip
 * sizes to try. Returns the strips, each with its `repeat`.
 */
export function* packStrips(
  { orientations, demand, values, work },
  { widthIn, maxLengthIn = Infinity },
  listStripLengths,
) {
  const strips = [];
  let remaining = demand;
  let freeLengthIn = maxLengthIn;
  const fitsFreeLength = lengthIn => isAtMost(lengthIn, freeLengthIn);
  const listActive = () =>
    orientations.filter(({ piece, lengthIn }) => remaining[piece] > 0 && fitsFreeLength(lengthIn));

  for (let active = listActive(); active.length > 0; active = listActive()) {
    const problem = { orientations: active, demand: remaining, values, work };
    const densest = findDensestStrip(problem, widthIn, listStripLengths(active).filter(fitsFreeLength));
    const lengthIn = getUsedLengthIn(densest);
    const repeat = Math.min(
      countRepeats(densest.counts, remaining),
      Math.max(1, floorCount(freeLengthIn / lengthIn)),
    );
    const strip = { lengthIn, columns: densest.columns, counts: densest.counts, repeat };
    strips.push(strip);
    remaining = subtractStrips(remaining, [strip]);
    freeLengthIn -= repeat * lengthIn;
    yield;
  }
  return strips;
}
