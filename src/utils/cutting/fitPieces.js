import { ceilCount, floorCount, isAtMost } from '../measure/index.js';
import { fillSheet } from './fillSheet.js';
import { getJoinLossIn } from './joinedStrips.js';
import { getArea } from './orientations.js';
import { countRepeats, sumPieceAreas } from './packStrips.js';
import { measureCutPlan } from './planCuts.js';

/** Borders and binding are not joined from fabric narrower than the short side of a fat quarter. */
const MIN_JOINED_STRIP_IN = 17;

const getFreeLengthIn = sheet => sheet.lengthIn - sheet.usedIn;

/** The layout of joinable `piece` on strips of the lengths in `stripsBySheet`, which are drawn at their mean. */
function createJoinedLayout(piece, stripsBySheet) {
  const stripLengthsIn = stripsBySheet.flat();
  const stripCount = stripLengthsIn.length;
  const lengths = [{ piece: 0, count: piece.count }];
  const plan = {
    lengthIn: stripCount * piece.widthIn,
    usableWidthIn: stripLengthsIn.reduce((sum, lengthIn) => sum + lengthIn, 0) / stripCount,
    pieces: [piece],
    runs: [{ stripWidthIn: piece.widthIn, joinLossIn: getJoinLossIn(piece), stripCount, lengths, repeat: 1 }],
    strips: [],
  };
  const stripCounts = stripsBySheet.map(strips => strips.length);
  return { plan, copyCount: stripCounts.length, sheet: null, stripCounts };
}

/** Takes strips from `sheets` for as many whole copies of a joinable `piece` as they yield. Returns `{ count, layouts }`. */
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
  if (count === 0) return { count, layouts: [] };

  const stripsBySheet = [];
  let neededIn = count * piece.lengthIn - joinLossIn;
  for (const sheet of wideSheets) {
    const stripCount = Math.min(
      countFreeStrips(sheet),
      Math.max(1, ceilCount(neededIn / (sheet.widthIn - joinLossIn))),
    );
    sheet.usedIn += stripCount * piece.widthIn;
    neededIn -= stripCount * (sheet.widthIn - joinLossIn);
    if (stripCount === 0) continue;
    stripsBySheet.push(new Array(stripCount).fill(sheet.widthIn));
    if (isAtMost(neededIn, 0)) break;
  }
  return {
    count,
    layouts: [createJoinedLayout({ ...piece, count }, stripsBySheet)],
  };
}

/** Cuts into `sheets` in order, recording each one's `usedIn`. Returns `{ unmetDemand, layouts }`. */
function cutSheetsInOrder({ pieces, directional }, sheets) {
  const layouts = [];
  const unmetJoined = pieces.map(piece => {
    if (!piece.joinable) return 0;
    const joined = cutJoinedPiece(piece, sheets);
    layouts.push(...joined.layouts);
    return piece.count - joined.count;
  });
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
    if (fill.plan.lengthIn > 0) {
      if (fill === previous?.fill) layouts[layouts.length - 1].copyCount += 1;
      else layouts.push({ plan: fill.plan, copyCount: 1, sheet: size });
    }
    sheet.usedIn += fill.plan.lengthIn;
    demand = demand.map((count, piece) => count - fill.counts[piece]);
    previous = { size, fill };
  }
  return { unmetDemand: demand.map((count, piece) => count + unmetJoined[piece]), layouts };
}

/** The full planner's plan for all the pieces, or null if they do not fit on `cut`. */
function planOnOneCut({ pieces, directional }, cut) {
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
  return !plan.error && isAtMost(plan.lengthIn, cut.lengthIn) ? plan : null;
}

function createFit(pieces, { unmetDemand, layouts }, usage) {
  return {
    fits: unmetDemand.every(count => count === 0),
    placedCounts: pieces.map((piece, index) => piece.count - unmetDemand[index]),
    remainingPieces: pieces
      .map((piece, index) => ({ ...piece, count: unmetDemand[index] }))
      .filter(piece => piece.count > 0),
    usage,
    layouts,
  };
}

/** The fit that takes everything from the first of `candidateCuts` that holds it all, or null. */
function fitOnOneCut(request, candidateCuts) {
  for (const [index, cut] of candidateCuts.entries()) {
    const plan = planOnOneCut(request, cut);
    if (plan?.lengthIn > 0)
      return createFit(
        request.pieces,
        {
          unmetDemand: request.pieces.map(() => 0),
          layouts: [{ plan, copyCount: 1, sheet: { widthIn: cut.widthIn, lengthIn: cut.lengthIn } }],
        },
        request.cuts.map((_, cutIndex) => (cutIndex === index ? [plan.lengthIn] : [])),
      );
  }
  return null;
}

/**
 * Answers whether `pieces` can be cut from `cuts`, each `{ widthIn, lengthIn, count }`, which it uses in order.
 * Returns `{ fits, placedCounts, remainingPieces, usage, layouts }`. `usage` has an array for each cut, with the
 * length taken from each copy that is cut into. A layout is `{ plan, copyCount, sheet }`: `plan` is cut from each of
 * `copyCount` sheets of the size `sheet`, or, when `sheet` is null, `stripCounts` has the joined strips that each gives.
 */
export function fitPieces(request) {
  const { pieces, cuts } = request;
  const firstCutFit = fitOnOneCut(request, cuts.slice(0, 1));
  if (firstCutFit) return firstCutFit;

  const sheetsByCut = cuts.map(({ widthIn, lengthIn, count = 1 }) =>
    Array.from({ length: count }, () => ({ widthIn, lengthIn, usedIn: 0 })),
  );
  const outcome = cutSheetsInOrder(request, sheetsByCut.flat());
  const fit = createFit(
    pieces,
    outcome,
    sheetsByCut.map(sheets => sheets.map(sheet => sheet.usedIn).filter(usedIn => usedIn > 0)),
  );
  return fit.fits || cuts.length === 1 ? fit : (fitOnOneCut(request, cuts) ?? fit);
}
