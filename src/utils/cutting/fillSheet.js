import { runToCompletion } from '../async/slices.js';
import { floorCount, isAtMost } from '../measure/index.js';
import { layOutOneSize } from './layOutOneSize.js';
import { getArea, listOrientations } from './orientations.js';
import { packStrips, subtractStrips, sumPieceAreas, sumStripLengths } from './packStrips.js';
import { measureCutPlan } from './planCuts.js';
import { listPlainStripLengths } from './stripLengths.js';

/** Well above 1: on a limited supply, large pieces must go first or they may find no room at all. */
const AREA_EXPONENT = 1.2;

function fillWithStrips({ pieces, demand, orientations }, sheet) {
  const problem = {
    orientations,
    demand,
    values: pieces.map(piece => getArea(piece) ** AREA_EXPONENT),
    work: { count: 0 },
  };
  const strips = runToCompletion(
    packStrips(problem, { widthIn: sheet.widthIn, maxLengthIn: sheet.lengthIn }, listPlainStripLengths),
  );
  const remaining = subtractStrips(demand, strips);
  return {
    counts: demand.map((count, piece) => count - remaining[piece]),
    lengthIn: sumStripLengths(strips),
  };
}

function fillWithOneSize({ demand, orientations, directional }, sheet) {
  const [{ piece, widthIn, lengthIn }] = orientations;
  const layout = layOutOneSize({
    fabricWidthIn: sheet.widthIn,
    fabricLengthIn: sheet.lengthIn,
    pieceWidthIn: widthIn,
    pieceLengthIn: lengthIn,
    directional,
  });
  return {
    counts: demand.map((count, index) => (index === piece ? Math.min(count, layout.count) : 0)),
    lengthIn: Math.max(...layout.grids.map(grid => grid.yIn + grid.rows * grid.lengthIn)),
  };
}

/** Cuts as much of `demand` as it can from one `{ widthIn, lengthIn }` sheet. Returns `{ counts, lengthIn }`. */
export function fillSheet({ pieces, demand, directional }, sheet) {
  const orientations = listOrientations(pieces, sheet.widthIn, directional).filter(
    ({ piece, lengthIn }) => demand[piece] > 0 && floorCount(sheet.lengthIn / lengthIn) > 0,
  );
  if (orientations.length === 0) return { counts: demand.map(() => 0), lengthIn: 0 };

  if (isAtMost(sumPieceAreas(pieces, demand), getArea(sheet))) {
    const plan = measureCutPlan({
      pieces: pieces
        .map((piece, index) => ({ ...piece, count: demand[index] }))
        .filter(piece => piece.count > 0),
      usableWidthIn: sheet.widthIn,
      directional,
    });
    if (!plan.error && isAtMost(plan.lengthIn, sheet.lengthIn))
      return { counts: demand, lengthIn: plan.lengthIn };
  }

  const problem = { pieces, demand, orientations, directional };
  const stripFill = fillWithStrips(problem, sheet);
  if (orientations.some(({ piece }) => piece !== orientations[0].piece)) return stripFill;
  const gridFill = fillWithOneSize(problem, sheet);
  return sumPieceAreas(pieces, gridFill.counts) > sumPieceAreas(pieces, stripFill.counts)
    ? gridFill
    : stripFill;
}
