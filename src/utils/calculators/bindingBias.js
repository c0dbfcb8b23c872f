import { INCHES_PER_UNIT, SEWING_UNIT } from '../../constants/units.js';
import { ceilCount, floorCount, formatCount, isAtMost, roundUpToStep } from '../measure/index.js';
import { createBuyStep, createFabricNeed, getYardageValues } from '../needs/fabricNeed.js';
import { describeBiasMethod, getAllowanceIn } from '../piecing/index.js';
import { createBindingLengthStep, getBindingLengthIn } from './bindingLength.js';
import { BINDING_STRIP_FIELD, PIECING_SETTING_NAMES, QUILT_SIZE_FIELDS } from './commonFields.js';
import { createBiasBindingDiagrams } from './diagrams/bindingDiagrams.js';

const MAX_ROW_NARROWING_IN = 1 / 16;

/** The first seam narrows the parallelogram. Its rows share that loss, up to MAX_ROW_NARROWING_IN each. */
function countRows(lengthIn, stripWidthIn, seamLossIn) {
  const rowCount = floorCount(lengthIn / Math.SQRT2 / stripWidthIn);
  const sewnHeightIn = Math.max(0, lengthIn - seamLossIn) / Math.SQRT2;
  return isAtMost(rowCount * (stripWidthIn - MAX_ROW_NARROWING_IN), sewnHeightIn) ? rowCount : rowCount - 1;
}

/**
 * What the continuous method yields from `widthIn` × `lengthIn`, in whole rows. Each row loses the tube's seam, and
 * as much again toward the strip's pointed ends.
 */
function getBiasYield({ widthIn, lengthIn }, stripWidthIn, measure) {
  const seamLossIn = getAllowanceIn('patch', measure);
  const rowCount = countRows(lengthIn, stripWidthIn, seamLossIn);
  const rowLengthIn = (widthIn - 2 * seamLossIn) * Math.SQRT2;
  return { rowCount, yieldIn: rowCount * rowLengthIn };
}

/** The smallest whole number of inches, from `startIn` up, for which `isEnough` holds. */
function findWholeInches(startIn, isEnough) {
  let inches = ceilCount(startIn);
  while (!isEnough(inches)) inches += 1;
  return inches;
}

export const bindingBias = {
  key: 'binding_bias',
  title: 'Bias binding',
  group: 'Finishing',
  summary: 'One continuous strip from a square',
  keywords: ['bind', 'continuous bias', 'bias tape', 'tube', 'curves', 'scallops', 'rounded corners'],
  motif: 'biasStripes',
  fields: [...QUILT_SIZE_FIELDS, BINDING_STRIP_FIELD],
  settingNames: PIECING_SETTING_NAMES,

  compute(inputs, measure) {
    const { stripWidthIn } = inputs;
    const { usableWidthIn, formatLength, formatSize, formatPurchase } = measure;
    const roundUpToUnit = inches => roundUpToStep(inches, INCHES_PER_UNIT[SEWING_UNIT[measure.units]]);
    const bindingLengthIn = getBindingLengthIn(inputs);
    const isEnough = (widthIn, lengthIn) =>
      isAtMost(bindingLengthIn, getBiasYield({ widthIn, lengthIn }, stripWidthIn, measure).yieldIn);

    const squareIn = ceilCount(Math.sqrt(bindingLengthIn * stripWidthIn));
    const cutSquareIn = findWholeInches(squareIn, sideIn => isEnough(sideIn, sideIn));
    const sideIn = roundUpToUnit(cutSquareIn);
    const isSquare = isAtMost(sideIn, usableWidthIn);
    const piece = isSquare
      ? { widthIn: sideIn, lengthIn: sideIn }
      : {
          widthIn: usableWidthIn,
          lengthIn: roundUpToUnit(
            findWholeInches(usableWidthIn, lengthIn => isEnough(usableWidthIn, lengthIn)),
          ),
        };
    const { rowCount, yieldIn } = getBiasYield(piece, stripWidthIn, measure);
    const need = createFabricNeed({
      role: 'Binding',
      lengthIn: piece.lengthIn,
      fabricWidthIn: usableWidthIn,
      pieces: [{ ...piece, count: 1 }],
    });
    const yardage = getYardageValues(need, measure);
    const method = describeBiasMethod(stripWidthIn, measure);
    const shape = isSquare
      ? `${formatLength(sideIn)} square`
      : `${formatSize(piece.widthIn, piece.lengthIn)} rectangle`;

    return {
      values: { bindingLengthIn, squareIn, cutSquareIn, isSquare, yieldIn, ...yardage },
      headline: `Buy ${formatPurchase(yardage.buyIn)}`,
      detail: `Cut one ${shape} · ${formatLength(bindingLengthIn)} of binding`,
      diagrams: createBiasBindingDiagrams({ ...piece, rowCount, stripWidthIn }, measure),
      steps: [
        createBindingLengthStep(inputs, measure),
        {
          text: `${formatLength(bindingLengthIn)} × ${formatLength(stripWidthIn)}, by area alone`,
          result: `${formatLength(roundUpToUnit(squareIn))} square`,
        },
        {
          text: `Counting both seams and only whole rows${isSquare ? '' : ', within the fabric’s width'}`,
          result: `cut one ${shape}`,
        },
        { text: method.marking },
        {
          text: method.cutting,
          result: `${formatLength(measure.roundFinishedSize(yieldIn))} from ${formatCount(rowCount, 'row')}`,
        },
        {
          text: `${formatLength(need.lengthIn)} of fabric`,
          result: `needs ${formatPurchase(need.lengthIn)}`,
        },
        createBuyStep(need, measure),
      ],
      needs: [need],
    };
  },
};
