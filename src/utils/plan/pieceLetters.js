import { formatLetter } from '../cutting/index.js';
import { getTopPieces } from './topPieces.js';

/** Identifies a piece of one fabric, whichever way it is turned. */
export function getPieceKey(fabricKey, { widthIn, lengthIn, label }) {
  return [fabricKey, Math.min(widthIn, lengthIn), Math.max(widthIn, lengthIn), label].join();
}

/**
 * Gives each piece of `quilt` a letter that no other has, fabric by fabric.
 * Returns `{ getLetter(fabricKey, piece), bindingLetter }`.
 */
export function assignPieceLetters({ design, grid, fabrics }, measure) {
  const piecesByFabric = getTopPieces(design, grid, measure);
  const pieceKeys = Object.keys(fabrics).flatMap(fabricKey =>
    (piecesByFabric[fabricKey] ?? []).map(piece => getPieceKey(fabricKey, piece)),
  );
  return {
    getLetter: (fabricKey, piece) => formatLetter(pieceKeys.indexOf(getPieceKey(fabricKey, piece))),
    bindingLetter: formatLetter(pieceKeys.length),
  };
}
