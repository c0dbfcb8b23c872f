import { runToCompletion } from '../async/slices.js';
import { fillStrip } from './fillStrip.js';
import { countRunStrips, planJoinedRuns } from './joinedStrips.js';
import { getInitialValue, optimizeStrips } from './optimizeStrips.js';
import { listOrientations } from './orientations.js';
import { subtractStrips, sumStripLengths } from './packStrips.js';
import { listPlacements } from './placements.js';
import { validateCutRequest } from './validateCutRequest.js';

/** Plans the joined runs, and cuts what it can from their leftover ends. Returns them and the remaining demand. */
function planRunsAndLeftovers(pieces, orientations, usableWidthIn) {
  const plainRuns = planJoinedRuns(pieces, usableWidthIn);
  const joinedIndexes = plainRuns.flatMap(run => run.lengths.map(({ piece }) => piece));
  let demand = pieces.map(({ count }, piece) => (joinedIndexes.includes(piece) ? 0 : count));

  const runs = plainRuns.map(run => {
    const problem = {
      orientations,
      demand: demand.map(count => Math.floor(count / run.repeat)),
      values: pieces.map(getInitialValue),
      work: { count: 0 },
    };
    const leftoverStrip = { ...fillStrip(problem, run.leftoverIn, run.stripWidthIn), repeat: run.repeat };
    demand = subtractStrips(demand, [leftoverStrip]);
    return leftoverStrip.columns.length > 0 ? { ...run, leftoverStrip } : run;
  });
  return { runs, demand };
}

/** A sliced task that returns the plan without its placements, or `{ error }`. */
export function* searchStripLayout(request) {
  const error = validateCutRequest(request);
  if (error) return { error };

  const { pieces, usableWidthIn, directional } = request;
  const orientations = listOrientations(pieces, usableWidthIn, directional);
  const { runs, demand } = planRunsAndLeftovers(pieces, orientations, usableWidthIn);
  const strips = yield* optimizeStrips({ pieces, orientations, demand }, usableWidthIn);
  strips.sort((a, b) => b.lengthIn - a.lengthIn || b.repeat - a.repeat);

  const lengthIn = runs.reduce(
    (sum, run) => sum + countRunStrips(run) * run.stripWidthIn,
    sumStripLengths(strips),
  );
  return { lengthIn, usableWidthIn, pieces, runs, strips };
}

/**
 * Plans `{ pieces, usableWidthIn, directional }` on one length of fabric. Returns `{ error }` or
 * `{ lengthIn, placements: [{ piece, xIn, yIn, widthIn, lengthIn }], strips, runs }`, where `piece` is an index
 * and x runs from selvage to selvage.
 */
export function planCuts(request) {
  const plan = measureCutPlan(request);
  return plan.error ? plan : { ...plan, placements: listPlacements(plan) };
}

/** The result of `planCuts` without `placements`, and without the cost of listing them. */
export function measureCutPlan(request) {
  return runToCompletion(searchStripLayout(request));
}
