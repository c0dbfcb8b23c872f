import { MAX_PIECE_COUNT } from '../../constants/limits.js';
import { runToCompletion } from '../async/slices.js';
import { searchStripLayout } from '../cutting/index.js';
import { formatCount, isAtMost } from '../measure/index.js';
import { createFabricNeed, getBuyLengthIn } from '../needs/fabricNeed.js';
import { countPieces } from '../piecing/index.js';
import { joinPhrases } from '../text/joinPhrases.js';

/** For example "12 squares cut 4⅞ in" or "2 side borders cut 4½ × 80½ in". */
export function describePiece({ widthIn, lengthIn, count, label }, measure) {
  const size = widthIn === lengthIn ? measure.formatLength(widthIn) : measure.formatSize(widthIn, lengthIn);
  return `${formatCount(count, label)} cut ${size}`;
}

/** The user never typed these pieces, so a refusal names what their inputs led to. */
function* searchNeed({ role, pieces, directional = false }, measure) {
  const { usableWidthIn } = measure;
  const widePiece = pieces.find(piece => !isAtMost(Math.min(piece.widthIn, piece.lengthIn), usableWidthIn));
  if (widePiece) {
    return {
      error: `That takes ${describePiece(widePiece, measure)}, wider than the ${measure.formatLength(usableWidthIn)} fabric`,
    };
  }
  if (countPieces(pieces) > MAX_PIECE_COUNT) {
    return {
      error: `That takes ${countPieces(pieces)} pieces of one fabric. The limit is ${MAX_PIECE_COUNT}`,
    };
  }
  const { lengthIn, error } = yield* searchStripLayout({ pieces, usableWidthIn, directional });
  return error
    ? { error }
    : createFabricNeed({ role, lengthIn, fabricWidthIn: usableWidthIn, pieces, directional });
}

/** `planFabrics` as a sliced task, for fabrics with several sizes. */
export function* planFabricsInSlices(fabrics, errorFieldName, measure) {
  const usedFabrics = fabrics.filter(fabric => fabric.pieces.length > 0);
  const needs = [];
  for (const fabric of usedFabrics) {
    const need = yield* searchNeed(fabric, measure);
    if (need.error) return { errors: { [errorFieldName]: need.error } };
    needs.push(need);
  }
  return {
    needs,
    fabrics: usedFabrics.map(({ role, tone, pieces }, index) => ({
      role,
      tone,
      amount: `Buy ${measure.formatPurchase(getBuyLengthIn(needs[index], measure))}`,
      detail: joinPhrases(pieces.map(piece => describePiece(piece, measure))),
    })),
  };
}

/**
 * Plans the cutting of `fabrics`, each `{ role, tone, pieces, directional? }`, skipping any without pieces.
 * Returns the `needs` and `fabrics` properties of a result, or `{ errors }` on the field `errorFieldName`.
 */
export function planFabrics(fabrics, errorFieldName, measure) {
  return runToCompletion(planFabricsInSlices(fabrics, errorFieldName, measure));
}
