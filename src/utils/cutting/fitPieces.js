import { ceilCount, floorCount, isAtMost } from '../measure/index.js';
import { fillSheet } from './fillSheet.js';
import { getJoinLossIn } from './joinedStrips.js';
import { getArea } from './orientations.js';
import { countRepeats, sumPieceAreas } from './packStrips.js';
import { measureCutPlan } from './planCuts.js';

/** Borders and binding are not joined from fabric narrower than the short side of a fat quarter. */
const MIN_JOINED_STRIP_IN = 17;

const getFreeLengthIn = sheet => sheet.lengthIn - sheet.usedIn;

/** Takes strips from `sheets` for as many whole copies of a joinable `piece` as they yield. Returns that count. */
function cutJoinedPiece(piece, sheets) {
  const joinLossIn = getJoinLossIn(piece);
  const wideSheets = sheets.filter(
    sheet => sheet.widthIn >= MIN_JOINED_STRIP_IN && sheet.widthIn > joinLossIn,
  );
  const countFreeStrips = sheet => floorCount(getFreeLengthIn(sheet) / piece.widthIn);
  const joinedIn = wideSheets.reduce(
    (sum, sheet) => sum + countFreeStrips(sheet) * (sheet.widthIn - joinLossIn),
    joinLossIn,
  );
  const count = joinedIn > joinLossIn ? Math.min(piece.count, floorCount(joinedIn / piece.lengthIn)) : 0;
  if (count === 0) return 0;

  let neededIn = count * piece.lengthIn - joinLossIn;
  for (const sheet of wideSheets) {
    const stripCount = Math.min(
      countFreeStrips(sheet),
      Math.max(1, ceilCount(neededIn / (sheet.widthIn - joinLossIn))),
    );
    sheet.usedIn += stripCount * piece.widthIn;
    neededIn -= stripCount * (sheet.widthIn - joinLossIn);
    if (stripCount > 0 && isAtMost(neededIn, 0)) break;
  }
  return count;
}

/** Cuts into `sheets` in order, recording each one's `usedIn`. Returns the demand that is not met. */
function cutSheetsInOrder({ pieces, directional }, sheets) {
  const unmetJoined = pieces.map(piece => (piece.joinable ? piece.count - cutJoinedPiece(piece, sheets) : 0));
  let demand = pieces.map(piece => (piece.joinable ? 0 : piece.count));
  let previous = null;

  for (const sheet of sheets) {
    if (demand.every(count => count === 0)) break;
    const size = { widthIn: sheet.widthIn, lengthIn: getFreeLengthIn(sheet) };
    const isSameSize = previous?.size.widthIn === size.widthIn && previous.size.lengthIn === size.lengthIn;
    const fill =
      isSameSize && countRepeats(previous.fill.counts, demand) > 0
        ? previous.fill
        : fillSheet({ pieces, demand, directional }, size);
    sheet.usedIn += fill.lengthIn;
    demand = demand.map((count, piece) => count - fill.counts[piece]);
    previous = { size, fill };
  }
  return demand.map((count, piece) => count + unmetJoined[piece]);
}

/** The length of `cut` that the full planner needs for all the pieces, or null if they do not fit on it. */
function measureOnOneCut({ pieces, directional }, cut) {
  if (
    cut.count === 0 ||
    !isAtMost(
      sumPieceAreas(
        pieces,
        pieces.map(piece => piece.count),
      ),
      getArea(cut),
    )
  )
    return null;
  const plan = measureCutPlan({ pieces, usableWidthIn: cut.widthIn, directional });
  return !plan.error && isAtMost(plan.lengthIn, cut.lengthIn) ? plan.lengthIn : null;
}

function createFit(pieces, unmetDemand, usage) {
  return {
    fits: unmetDemand.every(count => count === 0),
    placedCounts: pieces.map((piece, index) => piece.count - unmetDemand[index]),
    remainingPieces: pieces
      .map((piece, index) => ({ ...piece, count: unmetDemand[index] }))
      .filter(piece => piece.count > 0),
    usage,
  };
}

/** The fit that takes everything from the first of `candidateCuts` that holds it all, or null. */
function fitOnOneCut(request, candidateCuts) {
  for (const [index, cut] of candidateCuts.entries()) {
    const lengthIn = measureOnOneCut(request, cut);
    if (lengthIn)
      return createFit(
        request.pieces,
        request.pieces.map(() => 0),
        request.cuts.map((_, cutIndex) => (cutIndex === index ? [lengthIn] : [])),
      );
  }
  return null;
}

/**
 * Answers whether `pieces` can be cut from `cuts`, each `{ widthIn, lengthIn, count }`, which it uses in order.
 * Returns `{ fits, placedCounts, remainingPieces, usage }`. `usage` has an array for each cut, with the length
 * taken from each copy that is cut into.
 */
export function fitPieces(request) {
  const { pieces, cuts } = request;
  const firstCutFit = fitOnOneCut(request, cuts.slice(0, 1));
  if (firstCutFit) return firstCutFit;

  const sheetsByCut = cuts.map(({ widthIn, lengthIn, count = 1 }) =>
    Array.from({ length: count }, () => ({ widthIn, lengthIn, usedIn: 0 })),
  );
  const unmetDemand = cutSheetsInOrder(request, sheetsByCut.flat());
  const fit = createFit(
    pieces,
    unmetDemand,
    sheetsByCut.map(sheets => sheets.map(sheet => sheet.usedIn).filter(usedIn => usedIn > 0)),
  );
  return fit.fits || cuts.length === 1 ? fit : (fitOnOneCut(request, cuts) ?? fit);
}
