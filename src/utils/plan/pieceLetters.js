import { formatLetter } from '../cutting/index.js';
import { getTopPieces } from './topPieces.js';

/** Identifies a piece of one fabric, whichever way it is turned. */
export function getPieceKey(fabricKey, { widthIn, lengthIn, label }) {
  return [fabricKey, Math.min(widthIn, lengthIn), Math.max(widthIn, lengthIn), label].join();
}

/**
 * Gives each piece of `quilt` a letter that no other has, fabric by fabric.
 * Returns `{ getLetter(fabricKey, piece), bindingLetter }`. A piece that the quilt lacks has the letter null.
 */
export function assignPieceLetters({ design, grid, fabrics }, measure) {
  const piecesByFabric = getTopPieces(design, grid, measure);
  const pieceKeys = Object.keys(fabrics).flatMap(fabricKey =>
    (piecesByFabric[fabricKey] ?? []).map(piece => getPieceKey(fabricKey, piece)),
  );
  return {
    getLetter(fabricKey, piece) {
      const index = pieceKeys.indexOf(getPieceKey(fabricKey, piece));
      return index === -1 ? null : formatLetter(index);
    },
    bindingLetter: formatLetter(pieceKeys.length),
  };
}
