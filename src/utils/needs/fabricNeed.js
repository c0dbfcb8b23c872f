import { measureCutPlan } from '../cutting/index.js';
import { roundUpToYards } from '../measure/index.js';

/**
 * Builds a fabric need, the one shape that calculators, planners and shopping items share.
 * `needSchema` in storage/schemas documents each property.
 */
export function createFabricNeed({
  role,
  lengthIn,
  fabricWidthIn,
  kind = 'pieces',
  lengthCount = 1,
  pieces = [],
  directional = false,
  pack = null,
}) {
  return { role, kind, lengthIn, fabricWidthIn, lengthCount, pieces, directional, pack };
}

/** Builds the need for `pieces`, with its length from the cutting planner. Returns `{ error }` if it refuses. */
export function createPiecesNeed({ role, pieces, fabricWidthIn, directional = false }) {
  const { lengthIn, error } = measureCutPlan({ pieces, usableWidthIn: fabricWidthIn, directional });
  return error ? { error } : createFabricNeed({ role, lengthIn, fabricWidthIn, pieces, directional });
}

/** The exact length to buy: the need plus one squaring allowance for each separate length. */
export function getBuyLengthIn(need, { squaringAllowanceIn }) {
  return need.kind === 'batting' ? need.lengthIn : need.lengthIn + need.lengthCount * squaringAllowanceIn;
}

export function getYardageValues(need, settings) {
  const buyIn = getBuyLengthIn(need, settings);
  return {
    needIn: need.lengthIn,
    needYards: roundUpToYards(need.lengthIn),
    buyIn,
    buyYards: roundUpToYards(buyIn),
  };
}

/** The step that leads from the length needed to the amount to buy. */
export function createBuyStep(need, measure) {
  const buyIn = getBuyLengthIn(need, measure);
  const perLength = need.lengthCount > 1 ? ' a panel' : '';
  return {
    text: `Plus ${measure.formatLength(measure.squaringAllowanceIn)}${perLength} for squaring = ${measure.formatLength(buyIn)}`,
    result: `buy ${measure.formatPurchase(buyIn)}`,
  };
}
