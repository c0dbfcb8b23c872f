import { MAX_PIECE_COUNT } from '../../constants/limits.js';
import { createRect, createTriangle } from '../diagram/shapes.js';
import { formatCount, isAtMost, roundUpToStep } from '../measure/index.js';
import { createBuyStep, createSquaresNeed, getYardageValues } from '../needs/fabricNeed.js';

/** Seam allowances added to a half-square triangle's leg: ⅞ in at a ¼ in seam. */
const HALF_SQUARE_SEAM_FACTOR = 3.5;
const TRIM_MARGIN_IN = 0.125;

function getCutSquareIn({ finishedIn, atATime, trim }, measure) {
  const { seamAllowanceIn } = measure;
  const targetIn = finishedIn + (trim ? TRIM_MARGIN_IN : 0);
  if (atATime === 4) {
    const exactIn = (targetIn + 2 * seamAllowanceIn) * Math.SQRT2 + 2 * seamAllowanceIn;
    return measure.units === 'imperial' ? roundUpToStep(exactIn, 0.25) : measure.roundCutSize(exactIn);
  }
  const pairSquareIn = targetIn + HALF_SQUARE_SEAM_FACTOR * seamAllowanceIn;
  return measure.roundCutSize(atATime === 8 ? 2 * pairSquareIn : pairSquareIn);
}

export const hst = {
  key: 'hst',
  title: 'Half-square triangles',
  group: 'Blocks and Triangles',
  summary: 'Squares to cut for 2, 4 or 8 at a time',
  keywords: ['HST', 'magic 8', 'triangle squares'],
  motif: 'halfSquare',
  fields: [
    { name: 'finishedIn', type: 'length', label: 'Finished size', default: 4 },
    { name: 'count', type: 'count', label: 'How many', default: 24, min: 1, max: MAX_PIECE_COUNT },
    {
      name: 'atATime',
      type: 'choice',
      label: 'Method',
      default: 2,
      options: [2, 4, 8].map(value => ({ value, label: `${value} at a time` })),
    },
    { name: 'trim', type: 'toggle', label: 'Cut oversized and trim', default: false },
  ],
  settingNames: ['seamAllowanceIn', 'usableWidthIn', 'squaringAllowanceIn'],

  compute(inputs, measure) {
    const { finishedIn, count, atATime } = inputs;
    const { usableWidthIn, formatLength } = measure;
    const cutSquareIn = getCutSquareIn(inputs, measure);
    if (!isAtMost(cutSquareIn, usableWidthIn)) {
      return {
        errors: { finishedIn: `That takes ${formatLength(cutSquareIn)} squares, wider than the fabric` },
      };
    }
    const squaresPerFabric = Math.ceil(count / atATime);
    const needs = ['Light squares', 'Dark squares'].map(role =>
      createSquaresNeed({ role, sideIn: cutSquareIn, count: squaresPerFabric, fabricWidthIn: usableWidthIn }),
    );

    return {
      values: { cutSquareIn, squaresPerFabric, ...getYardageValues(needs[0], measure) },
      headline: `Cut ${formatLength(cutSquareIn)} squares`,
      detail: `${squaresPerFabric} of each fabric for ${formatCount(count, 'unit')}`,
      diagrams: [
        {
          width: finishedIn,
          height: finishedIn,
          shapes: [
            createRect(0, 0, finishedIn, finishedIn, 'cream'),
            createTriangle(0, 0, finishedIn, finishedIn, 'indigo', 'bottomLeft'),
          ],
          labels: { top: `${formatLength(finishedIn)} finished` },
          description: 'A square divided on the diagonal into a light and a dark triangle',
        },
      ],
      steps: [
        {
          text: `${formatLength(finishedIn)} finished, ${atATime} at a time`,
          result: `cut ${formatLength(cutSquareIn)}`,
        },
        {
          text: `${formatCount(squaresPerFabric, 'square')} of each fabric, from ${formatLength(needs[0].lengthIn)}`,
          result: `needs ${measure.formatPurchase(needs[0].lengthIn)}`,
        },
        createBuyStep(needs[0], measure),
      ],
      needs,
    };
  },
};
