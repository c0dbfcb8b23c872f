import { createLine, createRect } from './shapes.js';

/** Beyond this many cells a side, dividing lines merge at phone size and are omitted. */
const MAX_DIVISIONS = 60;

export function createIndexes(count) {
  return Array.from({ length: count }, (_, index) => index);
}

/** Calls `createShapes(column, row)` for each cell, and flattens the results. */
export function mapCells(columns, rows, createShapes) {
  return createIndexes(columns * rows).flatMap(index =>
    createShapes(index % columns, Math.floor(index / columns)),
  );
}

/** A grid of equal cells as one rect and its dividing lines, so the shape count stays bounded. */
export function createGrid({ x = 0, y = 0, cellWidth, cellHeight, columns, rows, tone }) {
  const width = columns * cellWidth;
  const height = rows * cellHeight;
  const getOffsets = (count, size) =>
    count > MAX_DIVISIONS ? [] : createIndexes(count - 1).map(index => (index + 1) * size);
  return [
    createRect(x, y, width, height, tone),
    ...getOffsets(columns, cellWidth).map(dx => createLine(x + dx, y, x + dx, y + height, 'edge')),
    ...getOffsets(rows, cellHeight).map(dy => createLine(x, y + dy, x + width, y + dy, 'edge')),
  ];
}
