/**
 * Seam allowances that each shape adds to its finished size. At a ¼ in seam these give the customary ½, ⅞ and
 * 1¼ in. The triangles' exact factors are 2 + √2 and 2 + 2√2, so no seam allowance leaves one short.
 */
const SEAM_FACTORS = { patch: 2, halfSquare: 3.5, quarterSquare: 5 };

/** `shape` is 'patch', 'halfSquare' (added to a short side) or 'quarterSquare' (added to the long side). */
export function getAllowanceIn(shape, measure) {
  return SEAM_FACTORS[shape] * measure.seamAllowanceIn;
}

/** The size to cut for `shape` to finish at `finishedIn`, rounded up to a ruler mark. */
export function getCutSizeIn(shape, finishedIn, measure) {
  return measure.roundCutSize(finishedIn + getAllowanceIn(shape, measure));
}
