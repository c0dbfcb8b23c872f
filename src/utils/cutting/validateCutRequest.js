import { MAX_PIECE_COUNT, MAX_PIECE_SIZES } from '../../constants/limits.js';
import { getJoinLossIn } from './joinedStrips.js';
import { listOrientations } from './orientations.js';

const MIN_PIECE_IN = 0.01;

const isValidLength = inches => Number.isFinite(inches) && inches >= MIN_PIECE_IN;

function validatePiece(piece, { usableWidthIn, directional }) {
  if (!isValidLength(piece.widthIn) || !isValidLength(piece.lengthIn))
    return 'needs a width and a length large enough to cut';
  if (!Number.isInteger(piece.count) || piece.count < 0) return 'needs a whole number to cut';
  if (piece.joinable)
    return getJoinLossIn(piece) < usableWidthIn ? null : 'is too wide to join from this fabric';
  if (listOrientations([piece], usableWidthIn, directional).length > 0) return null;
  const fitsTurned = listOrientations([piece], usableWidthIn, false).length > 0;
  return fitsTurned
    ? 'is wider than the fabric, and a one-way print cannot be turned'
    : 'is wider than the fabric both ways';
}

/** Returns a message for the user, or null when `request` can be planned. */
export function validateCutRequest(request) {
  const { pieces, usableWidthIn } = request;
  if (!isValidLength(usableWidthIn)) return 'The fabric needs a width.';
  if (pieces.length > MAX_PIECE_SIZES)
    return `One plan takes up to ${MAX_PIECE_SIZES} sizes. Split the list in two.`;
  for (const [index, piece] of pieces.entries()) {
    const error = validatePiece(piece, request);
    if (error) return `${piece.label ?? `Piece ${index + 1}`} ${error}.`;
  }
  const pieceCount = pieces.reduce((sum, piece) => sum + piece.count, 0);
  return pieceCount > MAX_PIECE_COUNT
    ? `One plan takes up to ${MAX_PIECE_COUNT} pieces. Split the list in two.`
    : null;
}
