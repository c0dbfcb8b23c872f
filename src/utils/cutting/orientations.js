import { EPSILON, isAtMost } from '../measure/index.js';

/** The size of `piece` as it lies on the fabric unturned. A joinable piece lies along a crosswise strip. */
function getUprightSize({ widthIn, lengthIn, joinable }) {
  return joinable ? { widthIn: lengthIn, lengthIn: widthIn } : { widthIn, lengthIn };
}

/** Lists each way that each piece fits across the fabric, as `{ piece, widthIn, lengthIn }`. `piece` is an index. */
export function listOrientations(pieces, usableWidthIn, directional) {
  return pieces.flatMap((entry, piece) => {
    const { widthIn, lengthIn } = getUprightSize(entry);
    const upright = { piece, widthIn, lengthIn };
    const turned = { piece, widthIn: lengthIn, lengthIn: widthIn };
    const canTurn = !directional && Math.abs(widthIn - lengthIn) > EPSILON;
    return (canTurn ? [upright, turned] : [upright]).filter(orientation =>
      isAtMost(orientation.widthIn, usableWidthIn),
    );
  });
}

export const getArea = ({ widthIn, lengthIn }) => widthIn * lengthIn;
