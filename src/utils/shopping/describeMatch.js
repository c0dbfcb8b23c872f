import { formatCount, isAtMost } from '../measure/index.js';
import { countPieces } from '../piecing/pieces.js';
import { formatCutCount, formatReservedAmount } from '../stash/fabricAmount.js';
import { getPiecesArea, listPieces, planShortfall } from './demand.js';
import { getOpenDemand } from './coverage.js';
import { formatItemAmount } from './describeItems.js';

function getPieceNoun(need) {
  if (need.kind === 'panels') return 'panel';
  if (need.pieces.every(piece => piece.joinable)) return 'strip';
  return need.pieces.every(piece => piece.widthIn === piece.lengthIn) ? 'square' : 'piece';
}

/** What must be cut for `need`, such as "54 squares of 4⅞ in". Returns null when only an amount is known. */
export function describePieces(need, measure) {
  const pieces = listPieces(need);
  if (pieces.length === 0) return null;
  const noun = getPieceNoun(need);
  const count = formatCount(countPieces(pieces), noun);
  if (pieces.length > 1) return `${count} in ${pieces.length} sizes`;
  const [piece] = pieces;
  if (piece.joinable)
    return `${measure.formatLength(piece.count * piece.lengthIn)} of ${measure.formatLength(piece.widthIn)} strips`;
  return `${count} of ${noun === 'square' ? measure.formatLength(piece.widthIn) : measure.formatSize(piece.widthIn, piece.lengthIn)}`;
}

function describeYield(need, { shortfall, freeSqIn }) {
  const pieces = listPieces(need);
  if (pieces.length === 0 || pieces.some(piece => piece.joinable)) return 'Covers part of it.';
  const neededCount = formatCount(countPieces(pieces), getPieceNoun(need));
  const yieldCount = countPieces(pieces) - countPieces(shortfall.need.pieces);
  return isAtMost(getPiecesArea(pieces), freeSqIn)
    ? `Has the area for ${neededCount}, but yields ${yieldCount}.`
    : `Yields ${yieldCount} of the ${neededCount}.`;
}

/** A copy that another item reserves part of is named apart, so that it does not read as counted twice. */
function describeUsedAmount(match, measure) {
  const { fabric, lengthsIn, sharedCopyCount } = match;
  if (fabric.cutType === 'yardage' || sharedCopyCount === 0)
    return formatReservedAmount(fabric, [match], measure);
  const freeCopyCount = lengthsIn.filter(usedIn => usedIn > 0).length - sharedCopyCount;
  const spareAmount = `what is spare on ${formatCount(sharedCopyCount, 'reserved one')}`;
  return freeCopyCount > 0
    ? `${formatCutCount(freeCopyCount, fabric.cutType)} and ${spareAmount}`
    : spareAmount;
}

/** Says what a match of findStashMatches does for `item`. */
export function describeMatch(item, match, measure) {
  if (!match.shortfall) return `Covers it with ${describeUsedAmount(match, measure)}.`;
  const remainingAmount = formatItemAmount(
    { ...item, shortfall: planShortfall(match.shortfall, measure) },
    measure,
  );
  const spareNote = match.sharedCopyCount > 0 ? 'Uses only what is spare. ' : '';
  return `${spareNote}${describeYield(getOpenDemand(item).need, match)} Buy ${remainingAmount} for the rest.`;
}
