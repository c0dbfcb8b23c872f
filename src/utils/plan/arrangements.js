/** The quarter turns of the four quadrants of a motif that is symmetric about its center. */
function getQuadrantTurn(isBottom, isRight) {
  if (isBottom) return isRight ? 0 : 1;
  return isRight ? 3 : 2;
}

const isOdd = index => index % 2 === 1;

function countStepsFromCenter(index, count) {
  const center = Math.ceil(count / 2);
  return index < center ? center - 1 - index : index - center;
}

const TURN_RULES = {
  aligned: () => 0,
  woven: ({ row, column }) => (isOdd(row + column) ? 1 : 0),
  zigzag: ({ row, column }) => (isOdd(row) ? 0 : 2) + (column % 2),
  diamonds: ({ row, column }) => getQuadrantTurn(isOdd(row), isOdd(column)),
  pinwheels: ({ row, column }) => (getQuadrantTurn(isOdd(row), isOdd(column)) + 3) % 4,
  furrows: ({ row, column }) => (isOdd(row + column) ? 2 : 0),
  sunburst: ({ row, column, rowCount, columnCount }) =>
    getQuadrantTurn(row >= rowCount / 2, column >= columnCount / 2),
  barn_raising(position) {
    const { row, column, rowCount, columnCount } = position;
    const ring = countStepsFromCenter(row, rowCount) + countStepsFromCenter(column, columnCount);
    return (TURN_RULES.sunburst(position) + (isOdd(ring) ? 2 : 0)) % 4;
  },
};

/** The quarter turns of the block at `{ row, column }` in a grid of `{ rowCount, columnCount }`. */
export function getArrangementTurn(arrangement, gridPosition) {
  return TURN_RULES[arrangement](gridPosition);
}
