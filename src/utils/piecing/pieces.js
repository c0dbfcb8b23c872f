import { getAllowanceIn, getCutSizeIn } from './allowances.js';

/** `sideIn` is a cut size. */
export function createSquarePiece(sideIn, count, label = 'square') {
  return { widthIn: sideIn, lengthIn: sideIn, count, label };
}

/** A plain square or rectangle of the finished size `widthIn` × `lengthIn`. */
export function createPatchPiece({ widthIn, lengthIn = widthIn, count, label }, measure) {
  return {
    widthIn: getCutSizeIn('patch', widthIn, measure),
    lengthIn: getCutSizeIn('patch', lengthIn, measure),
    count,
    label: label ?? (widthIn === lengthIn ? 'square' : 'rectangle'),
  };
}

/** Marks `piece` as sewn from crosswise strips. `joins` is 'straight' or 'diagonal'. */
export function createJoinablePiece(piece, joins, measure) {
  const joinLossIn = joins === 'diagonal' ? piece.widthIn : getAllowanceIn('patch', measure);
  return { ...piece, joinable: true, joinLossIn };
}

/** Drops pieces with a count of 0, and adds up those that differ only in count. */
export function mergePieces(pieces) {
  const piecesByKey = new Map();
  for (const { count, ...piece } of pieces) {
    const key = JSON.stringify(piece);
    piecesByKey.set(key, { ...piece, count: count + (piecesByKey.get(key)?.count ?? 0) });
  }
  return Array.from(piecesByKey.values()).filter(piece => piece.count > 0);
}

export function countPieces(pieces) {
  return pieces.reduce((sum, piece) => sum + piece.count, 0);
}
