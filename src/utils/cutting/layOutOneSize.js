import { floorCount } from '../measure/index.js';

const countPieces = grids => grids.reduce((sum, grid) => sum + grid.columns * grid.rows, 0);

/** The layouts of more rows or columns than this repeat those of fewer. */
const MAX_TURNED_LINES = 64;

function fillArea({ widthIn, lengthIn, isTurned }, xIn, yIn, areaWidthIn, areaLengthIn) {
  return {
    widthIn,
    lengthIn,
    isTurned,
    xIn,
    yIn,
    columns: floorCount(areaWidthIn / widthIn),
    rows: floorCount(areaLengthIn / lengthIn),
  };
}

/** Every way to divide the fabric with one cut, with `main` pieces on one side and `side` pieces on the other. */
function listSplitLayouts(main, side, widthIn, lengthIn) {
  const { columns, rows } = fillArea(main, 0, 0, widthIn, lengthIn);
  const layouts = [];
  for (let count = rows; count > Math.max(0, rows - MAX_TURNED_LINES); count -= 1) {
    const yIn = count * main.lengthIn;
    layouts.push([fillArea(main, 0, 0, widthIn, yIn), fillArea(side, 0, yIn, widthIn, lengthIn - yIn)]);
  }
  for (let count = columns; count > Math.max(0, columns - MAX_TURNED_LINES); count -= 1) {
    const xIn = count * main.widthIn;
    layouts.push([fillArea(main, 0, 0, xIn, lengthIn), fillArea(side, xIn, 0, widthIn - xIn, lengthIn)]);
  }
  return layouts;
}

/**
 * The most pieces of one size from one cut of fabric, turning some where that yields more.
 * Returns `{ count, grids: [{ xIn, yIn, widthIn, lengthIn, columns, rows, isTurned }] }`.
 */
export function layOutOneSize({ fabricWidthIn, fabricLengthIn, pieceWidthIn, pieceLengthIn, directional }) {
  const upright = { widthIn: pieceWidthIn, lengthIn: pieceLengthIn, isTurned: false };
  const turned = { widthIn: pieceLengthIn, lengthIn: pieceWidthIn, isTurned: true };
  const fillFabric = size => [fillArea(size, 0, 0, fabricWidthIn, fabricLengthIn)];
  const layouts = directional
    ? [fillFabric(upright)]
    : [
        fillFabric(upright),
        fillFabric(turned),
        ...listSplitLayouts(upright, turned, fabricWidthIn, fabricLengthIn),
        ...listSplitLayouts(turned, upright, fabricWidthIn, fabricLengthIn),
      ];
  const best = layouts.reduce((most, layout) => (countPieces(layout) > countPieces(most) ? layout : most));
  return { count: countPieces(best), grids: best.filter(grid => grid.columns * grid.rows > 0) };
}
