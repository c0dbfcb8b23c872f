import { runToCompletion } from '../async/slices.js';
import { floorCount, isAtMost } from '../measure/index.js';
import { layOutOneSize } from './layOutOneSize.js';
import { getArea, listOrientations } from './orientations.js';
import { packStrips, subtractStrips, sumPieceAreas, sumStripLengths } from './packStrips.js';
import { measureCutPlan } from './planCuts.js';
import { listPlainStripLengths } from './stripLengths.js';

/** Well above 1: on a limited supply, large pieces must go first or they may find no room at all. */
const AREA_EXPONENT = 1.2;

function createStripPlan(pieces, counts, strips, sheet) {
  return {
    lengthIn: sumStripLengths(strips),
    usableWidthIn: sheet.widthIn,
    pieces: pieces.map((piece, index) => ({ ...piece, count: counts[index] })),
    runs: [],
    strips,
  };
}

/** Grids that lie one above the other are strips. Grids that lie side by side are sections of one wide strip. */
function convertGridsToStrips(grids, piece) {
  const createColumn = ({ widthIn, lengthIn, columns }, rowCount) => ({
    widthIn,
    repeat: columns,
    stacks: [{ orientation: { piece, widthIn, lengthIn }, rowCount, piecesPerRow: 1 }],
  });
  if (grids.every(grid => grid.xIn === 0))
    return grids.map(grid => ({
      lengthIn: grid.lengthIn,
      repeat: grid.rows,
      columns: [createColumn(grid, 1)],
    }));
  const lengthIn = Math.max(...grids.map(grid => grid.rows * grid.lengthIn));
  return [{ lengthIn, repeat: 1, columns: grids.map(grid => createColumn(grid, grid.rows)) }];
}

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
  const counts = demand.map((count, piece) => count - remaining[piece]);
  return { counts, plan: createStripPlan(pieces, counts, strips, sheet) };
}

function fillWithOneSize({ pieces, demand, orientations, directional }, sheet) {
  const [{ piece, widthIn, lengthIn }] = orientations;
  const layout = layOutOneSize({
    fabricWidthIn: sheet.widthIn,
    fabricLengthIn: sheet.lengthIn,
    pieceWidthIn: widthIn,
    pieceLengthIn: lengthIn,
    directional,
  });
  const gridCounts = demand.map((_, index) => (index === piece ? layout.count : 0));
  return {
    counts: gridCounts.map((count, index) => Math.min(count, demand[index])),
    plan: createStripPlan(pieces, gridCounts, convertGridsToStrips(layout.grids, piece), sheet),
  };
}

/** Cuts as much of `demand` as it can from one `{ widthIn, lengthIn }` sheet. Returns `{ counts, plan }`. */
export function fillSheet({ pieces, demand, directional }, sheet) {
  const orientations = listOrientations(pieces, sheet.widthIn, directional).filter(
    ({ piece, lengthIn }) => demand[piece] > 0 && floorCount(sheet.lengthIn / lengthIn) > 0,
  );
  if (orientations.length === 0)
    return { counts: demand.map(() => 0), plan: createStripPlan([], [], [], sheet) };

  if (isAtMost(sumPieceAreas(pieces, demand), getArea(sheet))) {
    const plan = measureCutPlan({
      pieces: pieces
        .map((piece, index) => ({ ...piece, count: demand[index] }))
        .filter(piece => piece.count > 0),
      usableWidthIn: sheet.widthIn,
      directional,
    });
    if (!plan.error && isAtMost(plan.lengthIn, sheet.lengthIn)) return { counts: demand, plan };
  }

  const problem = { pieces, demand, orientations, directional };
  const stripFill = fillWithStrips(problem, sheet);
  if (orientations.some(({ piece }) => piece !== orientations[0].piece)) return stripFill;
  const gridFill = fillWithOneSize(problem, sheet);
  return sumPieceAreas(pieces, gridFill.counts) > sumPieceAreas(pieces, stripFill.counts)
    ? gridFill
    : stripFill;
}
