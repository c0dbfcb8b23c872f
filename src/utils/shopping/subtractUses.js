import { getJoinLossIn, isOneStrip } from '../cutting/joinedStrips.js';
import { getArea } from '../cutting/orientations.js';
import { isAtMost, sumValues } from '../measure/index.js';
import { createDemand, planShortfall } from './demand.js';

/** A cut size differs by up to this much between inches and centimeters. */
const SIZE_TOLERANCE_IN = 0.12;

const sortSides = ({ widthIn, lengthIn }) => [Math.min(widthIn, lengthIn), Math.max(widthIn, lengthIn)];

/** Whether `cutPiece` was cut for the same purpose as `piece`, and can be trimmed to it. */
function canReplace(cutPiece, piece) {
  const cutSides = sortSides(cutPiece);
  return (
    cutPiece.label === piece.label &&
    sortSides(piece).every((sideIn, index) => sideIn <= cutSides[index] + SIZE_TOLERANCE_IN)
  );
}

/** The count that `cutPieces` leave of each of `pieces`. A piece takes the smallest that can replace it. */
function countUncutPieces(pieces, cutPieces) {
  const available = cutPieces
    .map(piece => ({ ...piece }))
    .sort((first, second) => getArea(first) - getArea(second));
  return pieces.map(piece => {
    let { count } = piece;
    for (const cutPiece of available.filter(candidate => canReplace(candidate, piece))) {
      const takenCount = Math.min(count, cutPiece.count);
      cutPiece.count -= takenCount;
      count -= takenCount;
    }
    return count;
  });
}

const listCutPieces = uses => uses.flatMap(use => use.need.pieces);

/** Splits `pieces` into the `reusedPieces` that `uses` supply, and the `uncutPieces`. */
export function splitPiecesByUses(pieces, uses) {
  const uncutCounts = countUncutPieces(pieces, listCutPieces(uses));
  const applyCounts = getCount =>
    pieces.map((piece, index) => ({ ...piece, count: getCount(index) })).filter(piece => piece.count > 0);
  return {
    reusedPieces: applyCounts(index => pieces[index].count - uncutCounts[index]),
    uncutPieces: applyCounts(index => uncutCounts[index]),
  };
}

/** One joined strip, such as a binding, is lengthened by joining more to the strips that are wide enough. */
function subtractStrips(strip, cutPieces) {
  const cutStrips = cutPieces.filter(
    piece => piece.joinable && strip.widthIn <= piece.widthIn + SIZE_TOLERANCE_IN,
  );
  const joinLossIn = getJoinLossIn(strip);
  const lengthIn =
    strip.lengthIn - sumValues(cutStrips.map(piece => piece.count * (piece.lengthIn - joinLossIn)));
  return isAtMost(lengthIn, joinLossIn + SIZE_TOLERANCE_IN) ? [] : [{ ...strip, lengthIn }];
}

/** The demand for what `uses`, the earlier cuts of a shopping item, leave of `need`. Null when they leave nothing. */
export function subtractUses(need, uses, settings) {
  if (need.pieces.length === 0) {
    const isCovered = uses.some(
      use =>
        isAtMost(need.lengthIn, use.need.lengthIn) && isAtMost(need.fabricWidthIn, use.need.fabricWidthIn),
    );
    return isCovered ? null : createDemand(need, settings);
  }
  const pieces = isOneStrip(need.pieces)
    ? subtractStrips(need.pieces[0], listCutPieces(uses))
    : splitPiecesByUses(need.pieces, uses).uncutPieces;
  return pieces.length > 0 ? planShortfall(createDemand({ ...need, pieces }, settings), settings) : null;
}
