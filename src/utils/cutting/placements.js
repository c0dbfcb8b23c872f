import { EPSILON, isSameLength } from '../measure/index.js';

/** The stacks of one strip as grids: `{ piece, xIn, yIn, widthIn, lengthIn, columns, rows }`, sized per piece. */
export function listStripGrids(strip, startXIn = 0) {
  const grids = [];
  let xIn = startXIn;
  strip.columns.forEach(column => {
    let yIn = 0;
    column.stacks.forEach(({ orientation, rowCount, piecesPerRow }) => {
      const isFlush = isSameLength(piecesPerRow * orientation.widthIn, column.widthIn);
      const gridCount = isFlush ? 1 : column.repeat;
      for (let index = 0; index < gridCount; index += 1) {
        grids.push({
          ...orientation,
          xIn: xIn + index * column.widthIn,
          yIn,
          columns: (piecesPerRow * column.repeat) / gridCount,
          rows: rowCount,
        });
      }
      yIn += rowCount * orientation.lengthIn;
    });
    xIn += column.repeat * column.widthIn;
  });
  return grids;
}

/** One placement for each piece of `grid`, moved down by `offsetYIn`. */
export function expandGrid({ piece, xIn, yIn, widthIn, lengthIn, columns, rows }, offsetYIn = 0) {
  const placements = [];
  for (let row = 0; row < rows; row += 1) {
    for (let column = 0; column < columns; column += 1) {
      placements.push({
        piece,
        xIn: xIn + column * widthIn,
        yIn: offsetYIn + yIn + row * lengthIn,
        widthIn,
        lengthIn,
      });
    }
  }
  return placements;
}

/** For each strip of `run`, the grids on it: segments of the run's lengths, and any pieces from its leftover. */
export function listRunGrids(run, { pieces, usableWidthIn }) {
  const strips = [[]];
  let xIn = 0;
  const addSegment = (piece, widthIn) =>
    strips[strips.length - 1].push({
      piece,
      xIn,
      yIn: 0,
      widthIn,
      lengthIn: run.stripWidthIn,
      columns: 1,
      rows: 1,
    });

  for (const piece of run.lengths.flatMap(length => Array(length.count).fill(length.piece))) {
    let neededIn = pieces[piece].lengthIn;
    while (xIn + neededIn > usableWidthIn + EPSILON && strips.length < run.stripCount) {
      if (usableWidthIn - xIn > EPSILON) addSegment(piece, usableWidthIn - xIn);
      neededIn += run.joinLossIn - (usableWidthIn - xIn);
      strips.push([]);
      xIn = 0;
    }
    addSegment(piece, neededIn);
    xIn += neededIn;
  }
  if (run.leftoverStrip) strips[strips.length - 1].push(...listStripGrids(run.leftoverStrip, xIn));
  return strips;
}

/** Every piece's position on the fabric. A joined piece has one placement for each of its segments. */
export function listPlacements(plan) {
  const rows = [
    ...plan.runs.flatMap(run =>
      Array(run.repeat)
        .fill(listRunGrids(run, plan))
        .flat()
        .map(grids => ({ grids, lengthIn: run.stripWidthIn })),
    ),
    ...plan.strips.flatMap(strip =>
      Array(strip.repeat).fill({ grids: listStripGrids(strip), lengthIn: strip.lengthIn }),
    ),
  ];
  let yIn = 0;
  return rows.flatMap(({ grids, lengthIn }) => {
    const placements = grids.flatMap(grid => expandGrid(grid, yIn));
    yIn += lengthIn;
    return placements;
  });
}
