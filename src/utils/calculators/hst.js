import { getYardageValues } from '../needs/fabricNeed.js';
import {
  describeHalfSquareMethod,
  getAllowanceIn,
  getHalfSquareCuts,
  HALF_SQUARE_TRIM_IN,
  TRIM_IN,
} from '../piecing/index.js';
import { defineCountField, FINISHED_SIZE_FIELD, PIECING_SETTING_NAMES, TRIM_FIELD } from './commonFields.js';
import {
  createUnfinishedSizeStep,
  describeAllowance,
  describeAllowanceSum,
  describeRounding,
  describeUnitCount,
} from './commonSteps.js';
import { createHalfSquareDiagrams, DARK_TONE, LIGHT_TONE } from './diagrams/unitDiagrams.js';
import { planFabrics } from './fabricResults.js';

function describeFormula({ finishedIn, atATime, trim }, measure) {
  if (atATime === 4) {
    const unfinished = describeAllowanceSum({ finishedIn, shape: 'patch' }, measure);
    const formula = `(${unfinished}) × √2 + ${measure.formatLength(getAllowanceIn('patch', measure))}`;
    return `${formula}${trim ? ` + ${measure.formatLength(TRIM_IN)} to trim` : ''}, rounded up`;
  }
  const trimIn = trim ? HALF_SQUARE_TRIM_IN : 0;
  const terms = { finishedIn, shape: 'halfSquare', trimIn };
  if (atATime === 2) return describeAllowance(terms, measure);
  const exactIn = 2 * (finishedIn + getAllowanceIn('halfSquare', measure) + trimIn);
  return `2 × (${describeAllowanceSum(terms, measure)})${describeRounding(exactIn, measure)}`;
}

function describeMethod(atATime, measure) {
  return `Pair a light and a dark square, right sides together. ${describeHalfSquareMethod(atATime, measure)}`;
}

export const hst = {
  key: 'hst',
  title: 'Half-square triangles',
  group: 'Blocks and Triangles',
  summary: 'Squares to cut for 2, 4 or 8 at a time',
  keywords: ['HST', 'magic 8', 'magic eight', 'triangle squares', 'pinwheel'],
  motif: 'halfSquare',
  fields: [
    FINISHED_SIZE_FIELD,
    defineCountField(24, ['units', 'triangles', 'HST']),
    {
      name: 'atATime',
      type: 'choice',
      label: 'Method',
      default: 2,
      options: [
        { value: 2, label: '2 at a time', keywords: ['two at a time'] },
        { value: 4, label: '4 at a time', keywords: ['four at a time'] },
        { value: 8, label: '8 at a time', keywords: ['eight at a time', 'magic 8', 'magic eight'] },
      ],
    },
    TRIM_FIELD,
  ],
  settingNames: PIECING_SETTING_NAMES,

  compute(inputs, measure) {
    const { finishedIn, count, atATime, trim } = inputs;
    const { square, unitsMade } = getHalfSquareCuts(inputs, measure);
    const cutting = planFabrics(
      [
        { role: 'Light squares', tone: LIGHT_TONE, pieces: [square] },
        { role: 'Dark squares', tone: DARK_TONE, pieces: [square] },
      ],
      'finishedIn',
      measure,
    );
    if (cutting.errors) return cutting;
    const cutSize = measure.formatLength(square.widthIn);
    const hasBiasEdges = atATime === 4;

    return {
      ...cutting,
      values: {
        cutSquareIn: square.widthIn,
        squaresPerFabric: square.count,
        unitsMade,
        ...getYardageValues(cutting.needs[0], measure),
      },
      headline: `Cut ${cutSize} squares`,
      detail: `${square.count} of each fabric for ${describeUnitCount(count, unitsMade)}`,
      diagrams: createHalfSquareDiagrams({ finishedIn, atATime, sideIn: square.widthIn }, measure),
      steps: [
        { text: describeFormula(inputs, measure), result: `cut ${cutSize}` },
        { text: describeMethod(atATime, measure) },
        // Rounding always leaves four-at-a-time units a little large.
        createUnfinishedSizeStep({ widthIn: finishedIn, trim: trim || hasBiasEdges }, measure),
      ],
      tip: hasBiasEdges
        ? 'Four at a time puts every edge on the bias. Starch first, and press gently.'
        : null,
    };
  },
};
