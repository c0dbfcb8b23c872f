import { EPSILON } from '../measure/index.js';

/*
 * A strip is cut in at most four stages:
 *   1. the strip, from selvage to selvage        { lengthIn, columns, counts, value }
 *   2. columns, across the strip                 { widthIn, repeat, stacks }
 *   3. rows, across a column                     a stack is { orientation, rowCount, piecesPerRow }
 *   4. pieces, across a row
 * `counts` is the number of each piece in the strip.
 *
 * These are the planner's innermost loops and Hermes has no JIT, so they use indexed loops and inline rounding.
 */

/** Bounds the branch-and-bound search of one strip. */
const MAX_SEARCH_NODES = 60;

/** One option for each orientation that fits, densest value first. */
function listColumnOptions({ orientations, demand, values }, widthIn, lengthIn) {
  const options = [];
  for (let index = 0; index < orientations.length; index += 1) {
    const orientation = orientations[index];
    const capacity = Math.floor(lengthIn / orientation.lengthIn + EPSILON);
    if (capacity === 0 || orientation.widthIn > widthIn + EPSILON) continue;
    const density =
      (Math.min(capacity, demand[orientation.piece]) * values[orientation.piece]) / orientation.widthIn;
    options.push({ orientation, capacity, density, index });
  }
  return options.sort((a, b) => b.density - a.density || a.index - b.index);
}

/** Solves the bounded knapsack across the strip. Returns the number of pieces to take from each option. */
function choosePieceCounts(options, { demand, values, work }, widthIn) {
  const available = demand.slice();
  const chosen = [];
  let best = [];
  let bestValue = 0;
  let nodeCount = 0;

  function visitOption(index, freeWidthIn, value) {
    nodeCount += 1;
    const { orientation, capacity } = options[index];
    const { piece } = orientation;
    const nextDensity = index + 1 < options.length ? options[index + 1].density : 0;
    const maxColumns = Math.min(
      Math.floor(freeWidthIn / orientation.widthIn + EPSILON),
      Math.ceil(available[piece] / capacity),
    );

    for (let columnCount = maxColumns; columnCount >= 0; columnCount -= 1) {
      const pieceCount = Math.min(columnCount * capacity, available[piece]);
      const nextValue = value + pieceCount * values[piece];
      const nextWidthIn = freeWidthIn - columnCount * orientation.widthIn;
      chosen[index] = pieceCount;
      if (nextValue > bestValue + EPSILON) {
        bestValue = nextValue;
        best = chosen.slice(0, index + 1);
      }
      if (nextValue + nextWidthIn * nextDensity > bestValue + EPSILON) {
        available[piece] -= pieceCount;
        visitOption(index + 1, nextWidthIn, nextValue);
        available[piece] += pieceCount;
      } else if (columnCount < maxColumns) {
        return;
      }
      if (nodeCount > MAX_SEARCH_NODES) return;
    }
  }

  if (options.length > 0) visitOption(0, widthIn, 0);
  work.count += nodeCount + options.length;
  return best;
}

/** Finds the most valuable stack for the free end of a column, or null. */
function findFillerStack({ orientations, values }, available, widthIn, freeLengthIn) {
  let best = null;
  let bestValue = 0;
  for (let index = 0; index < orientations.length; index += 1) {
    const orientation = orientations[index];
    if (orientation.lengthIn > freeLengthIn + EPSILON) continue;
    const piecesPerRow = Math.min(
      Math.floor(widthIn / orientation.widthIn + EPSILON),
      available[orientation.piece],
    );
    if (piecesPerRow === 0) continue;
    const rowCount = Math.floor(
      Math.min(freeLengthIn / orientation.lengthIn + EPSILON, available[orientation.piece] / piecesPerRow),
    );
    const value = rowCount * piecesPerRow * values[orientation.piece];
    if (value > bestValue) {
      bestValue = value;
      best = { orientation, rowCount, piecesPerRow };
    }
  }
  return best;
}

/** Adds smaller pieces to the free ends of `column`, splitting it where demand covers only some of its repeats. */
function fillColumnEnds(problem, available, column, freeLengthIn) {
  problem.work.count += 1;
  const stack =
    freeLengthIn > EPSILON ? findFillerStack(problem, available, column.widthIn, freeLengthIn) : null;
  if (!stack) return [column];

  const { orientation, rowCount, piecesPerRow } = stack;
  const repeat = Math.min(
    column.repeat,
    Math.floor(available[orientation.piece] / (rowCount * piecesPerRow)),
  );
  available[orientation.piece] -= repeat * rowCount * piecesPerRow;
  const filled = { widthIn: column.widthIn, repeat, stacks: column.stacks.concat(stack) };
  const columns = fillColumnEnds(problem, available, filled, freeLengthIn - rowCount * orientation.lengthIn);
  if (repeat === column.repeat) return columns;
  const unfilled = { widthIn: column.widthIn, repeat: column.repeat - repeat, stacks: column.stacks };
  return columns.concat(fillColumnEnds(problem, available, unfilled, freeLengthIn));
}

/**
 * Fills one `widthIn` × `lengthIn` strip with as much value as it finds, without exceeding the demand.
 * `problem` is `{ orientations, demand, values, work }`: `demand` and `values` are indexed by piece, and
 * `work.count` accumulates the search effort.
 */
export function fillStrip(problem, widthIn, lengthIn) {
  const options = listColumnOptions(problem, widthIn, lengthIn);
  const pieceCounts = choosePieceCounts(options, problem, widthIn);
  const available = problem.demand.slice();
  for (let index = 0; index < pieceCounts.length; index += 1)
    available[options[index].orientation.piece] -= pieceCounts[index];

  let columns = [];
  function addColumns(orientation, rowCount, repeat) {
    if (rowCount === 0 || repeat === 0) return;
    const column = {
      widthIn: orientation.widthIn,
      repeat,
      stacks: [{ orientation, rowCount, piecesPerRow: 1 }],
    };
    columns = columns.concat(
      fillColumnEnds(problem, available, column, lengthIn - rowCount * orientation.lengthIn),
    );
  }
  for (let index = 0; index < pieceCounts.length; index += 1) {
    if (pieceCounts[index] === 0) continue;
    const { orientation, capacity } = options[index];
    addColumns(orientation, capacity, Math.floor(pieceCounts[index] / capacity));
    addColumns(orientation, pieceCounts[index] % capacity, 1);
  }

  const counts = [];
  let value = 0;
  for (let piece = 0; piece < available.length; piece += 1) {
    counts.push(problem.demand[piece] - available[piece]);
    value += counts[piece] * problem.values[piece];
  }
  return { lengthIn, columns, counts, value };
}
