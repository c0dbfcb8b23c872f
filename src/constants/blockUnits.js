/*
 * A unit is `{ type, x, y, width, height, turn, parts }`. Its box is in cells of the block's grid, `turn` counts
 * clockwise quarter turns, and `parts` are keys of PART_LABELS.
 */

const CORNER_TURNS = { topLeft: 0, topRight: 1, bottomRight: 2, bottomLeft: 3 };
const DIRECTION_TURNS = { up: 0, down: 2 };

export function definePatch(x, y, part, width = 1, height = width) {
  return { type: 'patch', x, y, width, height, turn: 0, parts: [part] };
}

/** `part` fills the triangle whose right angle is at `corner`. The other triangle is background. */
export function defineHalfSquare(x, y, part, corner, size = 1) {
  const parts = [part, 'background'];
  return { type: 'halfSquare', x, y, width: size, height: size, turn: CORNER_TURNS[corner], parts };
}

/** `part` fills the left and right quarters. The others are background. */
export function defineQuarterSquare(x, y, part) {
  return { type: 'quarterSquare', x, y, width: 1, height: 1, turn: 0, parts: [part, 'background'] };
}

export function defineGoose(x, y, goosePart, skyPart, direction, height = 1) {
  const parts = [goosePart, skyPart];
  return { type: 'goose', x, y, width: 2 * height, height, turn: DIRECTION_TURNS[direction], parts };
}

/** `part` fills the center. The corners are background. */
export function defineSquareInSquare(x, y, part, size) {
  return { type: 'squareInSquare', x, y, width: size, height: size, turn: 0, parts: [part, 'background'] };
}

/** Four squares, with `part` on the diagonal that falls from the top left. */
export function defineFourPatch(x, y, part) {
  return [
    definePatch(x, y, part),
    definePatch(x + 1, y, 'background'),
    definePatch(x, y + 1, 'background'),
    definePatch(x + 1, y + 1, part),
  ];
}

/** Nine squares, with `part` in the corners and the center. */
export function defineNinePatch(x, y, part) {
  return Array.from({ length: 9 }, (_, index) =>
    definePatch(x + (index % 3), y + Math.floor(index / 3), index % 2 === 0 ? part : 'background'),
  );
}
