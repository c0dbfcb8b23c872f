import { CUT_TYPES, MAX_FABRIC_QUANTITY } from '../../constants/fabrics.js';
import { INCHES_PER_YARD } from '../../constants/units.js';
import { fitPieces } from '../cutting/index.js';
import { ceilCount, roundPurchase } from '../measure/index.js';
import { isPrecut } from '../stash/fabricAmount.js';
import { getOpenDemand } from './coverage.js';
import { createDemand, listPieces } from './demand.js';
import { getTrimmedSize } from './supply.js';

// Each row and total of the list asks for the same count, and a layout takes milliseconds.
const precutCountsByNeed = new WeakMap();

/** The number of precuts that yield the pieces of `need`, or null when a piece is too large for one. */
function countPrecuts(need, cutType) {
  const counts = precutCountsByNeed.get(need) ?? {};
  if (counts[cutType] === undefined) {
    const cuts = [{ ...getTrimmedSize({ ...CUT_TYPES[cutType], cutType }), count: MAX_FABRIC_QUANTITY }];
    const fit = fitPieces({ pieces: listPieces(need), cuts, directional: need.directional });
    counts[cutType] = fit.fits ? fit.usage[0].length : null;
    precutCountsByNeed.set(need, counts);
  }
  return counts[cutType];
}

function planPrecuts({ amountYards, need }, cutType) {
  const { widthIn, lengthIn, yardsEach } = CUT_TYPES[cutType];
  const quantity =
    listPieces(need).length > 0
      ? countPrecuts(need, cutType)
      : Math.max(1, ceilCount(amountYards / yardsEach));
  return quantity && { cutType, widthIn, lengthIn, quantity, pack: null, fabricId: null };
}

function planYardage({ amountYards, need }, settings) {
  const exactIn = amountYards * INCHES_PER_YARD;
  return {
    cutType: 'yardage',
    widthIn: need?.fabricWidthIn ?? settings.usableWidthIn,
    lengthIn: need?.pack ? exactIn : roundPurchase(exactIn, settings.buyingUnits),
    quantity: 1,
    pack: need?.pack ?? null,
    fabricId: null,
  };
}

/** The length that a calculator would list for `need`, rounded up to the shop's step. */
export function getCalculatedLengthIn(need, settings) {
  return planYardage(createDemand(need, settings), settings).lengthIn;
}

/** The open demand of `item`. What the user typed beyond the calculated amount is added to the first purchase. */
function getPurchaseDemand(item, settings) {
  const { amountYards, need, purchases, shortfall, typedYards } = item;
  if (!shortfall || !typedYards || purchases.length > 0) return getOpenDemand(item);
  const extraYards = Math.max(0, amountYards - getCalculatedLengthIn(need, settings) / INCHES_PER_YARD);
  return { ...shortfall, amountYards: shortfall.amountYards + extraYards };
}

/**
 * The purchase that meets the open demand of `item`: whole precuts, a pack, or a length rounded up to the shop's
 * step. Pieces that do not fit the item's precut are bought as yardage.
 */
export function planPurchase(item, settings) {
  const demand = getPurchaseDemand(item, settings);
  return (isPrecut(item.cutType) && planPrecuts(demand, item.cutType)) || planYardage(demand, settings);
}
