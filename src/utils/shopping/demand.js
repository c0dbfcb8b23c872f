import { INCHES_PER_YARD } from '../../constants/units.js';
import { sumValues } from '../measure/index.js';
import { createPiecesNeed, getBuyLengthIn } from '../needs/fabricNeed.js';
import { countPieces } from '../piecing/pieces.js';

// A demand is `{ amountYards, need }`: a shopping item, or its shortfall.

export const getPiecesArea = pieces =>
  sumValues(pieces.map(piece => piece.count * piece.widthIn * piece.lengthIn));

export const isBatting = ({ need }) => need?.kind === 'batting';

export const isNotion = item => item.notionCount > 0;

/** Whether the stash can cover `item`, and its purchase can become a stash fabric. */
export const isFabricItem = item => !isBatting(item) && !isNotion(item);

export function createDemand(need, settings) {
  return { need, amountYards: getBuyLengthIn(need, settings) / INCHES_PER_YARD };
}

/** The pieces that must fit by shape. A back always has some, so it is never matched by area. */
export function listPieces(need) {
  if (need?.kind !== 'panels' || need.pieces.length > 0) return need?.pieces ?? [];
  return [
    { widthIn: need.fabricWidthIn, lengthIn: need.lengthIn / need.lengthCount, count: need.lengthCount },
  ];
}

function planLength(need) {
  if (need.kind !== 'panels') return { lengthIn: createPiecesNeed(need).lengthIn ?? need.lengthIn };
  return {
    lengthIn: sumValues(need.pieces.map(piece => piece.count * piece.lengthIn)),
    lengthCount: countPieces(need.pieces),
  };
}

/** Gives a shortfall of allocateSupply the length of the cutting plan for its remaining pieces. */
export function planShortfall(shortfall, settings) {
  if (!shortfall?.need?.pieces.length) return shortfall;
  const { need } = shortfall;
  return createDemand({ ...need, ...planLength(need) }, settings);
}
