import { getCutSizeIn } from './allowances.js';
import { createJoinablePiece, createSquarePiece } from './pieces.js';

/** Added to a mitered border's finished outer length, for its seams and for room to mark both miters. */
export const MITER_EXTRA_IN = 6;

export const SIDE_BORDER_LABEL = 'side border';

function getCutLengths({ inner, outer, corners }, measure) {
  if (corners === 'mitered') {
    return {
      sideLengthIn: measure.roundCutSize(outer.lengthIn + MITER_EXTRA_IN),
      endLengthIn: measure.roundCutSize(outer.widthIn + MITER_EXTRA_IN),
    };
  }
  return {
    sideLengthIn: getCutSizeIn('patch', inner.lengthIn, measure),
    endLengthIn: getCutSizeIn('patch', corners === 'butted' ? outer.widthIn : inner.widthIn, measure),
  };
}

/**
 * Adds `borders`, each `{ widthIn }` and innermost first, to a top of `widthIn` × `lengthIn`.
 *   corners  'butted' (sides first), 'mitered' or 'squares'
 *   grain    'crosswise' (joinable pieces) or 'lengthwise' (whole pieces)
 *   joins    'straight' or 'diagonal'
 * Returns the finished size, and for each border its cut sizes, `pieces`, `cornerPieces` and `outer` size.
 */
export function getBorderCuts(
  { widthIn, lengthIn, borders, corners = 'butted', grain = 'crosswise', joins = 'straight' },
  measure,
) {
  const cuts = [];
  let inner = { widthIn, lengthIn };
  for (const { widthIn: finishedWidthIn } of borders) {
    const outer = {
      widthIn: inner.widthIn + 2 * finishedWidthIn,
      lengthIn: inner.lengthIn + 2 * finishedWidthIn,
    };
    const cutWidthIn = getCutSizeIn('patch', finishedWidthIn, measure);
    const { sideLengthIn, endLengthIn } = getCutLengths({ inner, outer, corners }, measure);
    const pieces = [
      { widthIn: cutWidthIn, lengthIn: sideLengthIn, count: 2, label: SIDE_BORDER_LABEL },
      { widthIn: cutWidthIn, lengthIn: endLengthIn, count: 2, label: 'end border' },
    ];
    cuts.push({
      finishedWidthIn,
      cutWidthIn,
      sideLengthIn,
      endLengthIn,
      outer,
      pieces:
        grain === 'crosswise' ? pieces.map(piece => createJoinablePiece(piece, joins, measure)) : pieces,
      cornerPieces: corners === 'squares' ? [createSquarePiece(cutWidthIn, 4, 'corner square')] : [],
    });
    inner = outer;
  }
  return { ...inner, borders: cuts };
}
