import { INCHES_PER_YARD } from '../../constants/units.js';
import { isAtMost } from '../measure/index.js';
import { getEquivalentLengthIn } from '../stash/fabricAmount.js';
import { getOpenDemand } from './coverage.js';
import { getPiecesArea, listPieces, planShortfall } from './demand.js';
import { planPurchase } from './planPurchase.js';

const MAX_SHOP_STEP_IN = INCHES_PER_YARD / 8;

const createShortfallKey = ({ amountYards, need }) =>
  [amountYards, ...listPieces(need).map(piece => [piece.widthIn, piece.lengthIn, piece.count])].join(':');

/**
 * Whether the pieces that `remainingNeed` no longer has fill more fabric than the longest row plus a shop's step.
 * This avoids planShortfall, which is slow for pieces in several sizes.
 */
function isLargeSaving(need, remainingNeed) {
  const rowIn = Math.max(...need.pieces.map(piece => Math.min(piece.widthIn, piece.lengthIn)));
  const savedSqIn = getPiecesArea(need.pieces) - getPiecesArea(remainingNeed.pieces);
  return savedSqIn / need.fabricWidthIn >= rowIn + MAX_SHOP_STEP_IN;
}

/** Returns a function that tells whether a shortfall of allocateSupply is a smaller purchase than `item` is now. */
export function createSavingCheck(item, settings) {
  const getPurchaseLengthIn = shortfall =>
    getEquivalentLengthIn(planPurchase({ ...item, shortfall }, settings));
  const currentIn = getPurchaseLengthIn(item.shortfall);
  const openDemand = getOpenDemand(item);

  function checkSaving(shortfall) {
    if (shortfall.need?.pieces.length > 1 && isLargeSaving(openDemand.need, shortfall.need)) return true;
    return !isAtMost(currentIn, getPurchaseLengthIn(planShortfall(shortfall, settings)));
  }

  // Many fabrics leave the same pieces.
  const resultsByKey = new Map();
  return shortfall => {
    const key = createShortfallKey(shortfall);
    if (!resultsByKey.has(key)) resultsByKey.set(key, checkSaving(shortfall));
    return resultsByKey.get(key);
  };
}
