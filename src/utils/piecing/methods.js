// Sewing instructions that the calculators and the quilt plan share.

const formatSeam = measure => measure.formatLength(measure.seamAllowanceIn);

/** What to do with a pair of squares. `atATime` is 2, 4 or 8. */
export function describeHalfSquareMethod(atATime, measure) {
  const seam = formatSeam(measure);
  const methods = {
    2: `Mark one diagonal, sew ${seam} from it on both sides, and cut on the line.`,
    4: `Sew ${seam} inside all four edges, and cut on both diagonals.`,
    8: `Mark both diagonals and sew ${seam} from each on both sides. Cut through the middle both ways, then on the lines.`,
  };
  return methods[atATime];
}

/** `pairing` says which `squares`, and then which `halves`, go together. */
export function listQuarterSquareInstructions(pairing, measure) {
  return [
    `${pairing.squares}, right sides together. ${describeHalfSquareMethod(2, measure)} Press both halves open.`,
    `${pairing.halves}, with the seams nested. Mark the diagonal that crosses the seam, then sew and cut the same way.`,
  ];
}

export function listNoWasteGeeseInstructions(measure) {
  return [
    'Mark one diagonal on the back of each small square.',
    'Lay two small squares on opposite corners of a large one, right sides together, so that their marks form one line.',
    `Sew ${formatSeam(measure)} from the line on both sides, cut on it, and press the small triangles outward.`,
    'Lay another small square on the free corner of each half, with its mark running from that corner. Sew, cut and press the same way.',
  ];
}

export const SQUARE_IN_SQUARE_METHOD =
  'Cut the corner squares once on the diagonal. Center triangles on two opposite sides, sew and press, then add the other two.';

/** The two stages of making continuous bias strip from a square or rectangle. */
export function describeBiasMethod(stripWidthIn, measure) {
  const firstSeamLoss = measure.formatLength(measure.roundCutSize(Math.SQRT2 * measure.seamAllowanceIn));
  return {
    marking: `Cut at 45° from one corner, and sew the triangle to the opposite edge with a ${formatSeam(measure)} seam. Mark lines ${measure.formatLength(stripWidthIn)} apart, parallel to the bias edges. If the last row lacks ${firstSeamLoss} or less, space the lines evenly to keep it; otherwise cut it off.`,
    cutting: 'Sew the straight edges into a tube, offset by one row, and cut along the line',
  };
}
