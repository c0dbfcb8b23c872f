import { EPSILON, floorCount } from '../measure/index.js';
import { sumStripLengths } from './packStrips.js';

function createStrips(orientation, demand, widthIn) {
  const count = demand[orientation.piece];
  const piecesPerStrip = floorCount(widthIn / orientation.widthIn);
  const createStrip = (pieceCount, repeat) => ({
    lengthIn: orientation.lengthIn,
    repeat,
    columns: [
      {
        widthIn: orientation.widthIn,
        repeat: pieceCount,
        stacks: [{ orientation, rowCount: 1, piecesPerRow: 1 }],
      },
    ],
    counts: demand.map((_, piece) => (piece === orientation.piece ? pieceCount : 0)),
  });
  const fullStrips =
    count >= piecesPerStrip ? [createStrip(piecesPerStrip, Math.floor(count / piecesPerStrip))] : [];
  return count % piecesPerStrip > 0 ? [...fullStrips, createStrip(count % piecesPerStrip, 1)] : fullStrips;
}

/** The usual method, and the plan to beat: each size gets strips of its own, turned whichever way is shorter. */
export function planStripsPerSize({ orientations, demand }, widthIn) {
  return demand.flatMap((count, piece) => {
    if (count === 0) return [];
    return orientations
      .filter(orientation => orientation.piece === piece)
      .map(orientation => createStrips(orientation, demand, widthIn))
      .reduce((best, strips) => (sumStripLengths(strips) < sumStripLengths(best) - EPSILON ? strips : best));
  });
}
