import { MAX_PIECE_SIZES } from '../../constants/limits.js';
import { INCHES_PER_UNIT } from '../../constants/units.js';
import { describeCutPlan, searchStripLayout } from '../cutting/index.js';
import { EPSILON, formatCount } from '../measure/index.js';
import { createBuyStep, createFabricNeed, getYardageValues } from '../needs/fabricNeed.js';
import { countPieces, createJoinablePiece } from '../piecing/index.js';
import {
  defineCountField,
  defineExample,
  DIRECTIONAL_FIELD,
  MIN_CUT_IN,
  PIECING_SETTING_NAMES,
} from './commonFields.js';
import { createNeedStep } from './commonSteps.js';

const isLongerThanFabricWidth = ({ widthIn, lengthIn }, measure) =>
  Math.max(widthIn, lengthIn) > measure.usableWidthIn + EPSILON;

const createRows = (unit, rows) =>
  rows.map(([width, length, count]) => ({
    widthIn: width * INCHES_PER_UNIT[unit],
    lengthIn: length * INCHES_PER_UNIT[unit],
    count,
  }));

function createPiece(row, measure) {
  const { widthIn, lengthIn, count } = row;
  if (!row.joinable || !isLongerThanFabricWidth(row, measure)) return { widthIn, lengthIn, count };
  const strip = { widthIn: Math.min(widthIn, lengthIn), lengthIn: Math.max(widthIn, lengthIn), count };
  return createJoinablePiece(strip, 'straight', measure);
}

export const yardage = {
  key: 'yardage',
  title: 'Yardage',
  group: 'Cutting',
  summary: 'From your pieces to a cutting plan',
  keywords: [
    'how much fabric',
    'fabric requirements',
    'meterage',
    'cutting diagram',
    'squares',
    'rectangles',
    'WOF',
  ],
  motif: 'cuttingPlan',
  fields: [
    {
      name: 'pieces',
      type: 'list',
      label: 'Pieces to cut, with seams included',
      itemLabel: 'Piece',
      maxItems: MAX_PIECE_SIZES,
      default: createRows('in', [
        [6.5, 6.5, 20],
        [2.5, 4.5, 24],
      ]),
      metricExample: createRows('cm', [
        [16.5, 16.5, 20],
        [6.5, 11.5, 24],
      ]),
      keywords: ['pieces', 'squares', 'rectangles'],
      itemFields: [
        { name: 'widthIn', type: 'length', label: 'Cut width', ...defineExample(2.5, 6.5), min: MIN_CUT_IN },
        {
          name: 'lengthIn',
          type: 'length',
          label: 'Cut length',
          ...defineExample(2.5, 6.5),
          min: MIN_CUT_IN,
        },
        defineCountField(1, ['pieces', 'squares', 'rectangles']),
        {
          name: 'joinable',
          type: 'toggle',
          label: 'Can be joined from strips',
          default: false,
          isVisible: isLongerThanFabricWidth,
        },
      ],
    },
    { ...DIRECTIONAL_FIELD, hint: 'Widths, and lengths joined from strips, run across the fabric' },
  ],
  settingNames: PIECING_SETTING_NAMES,

  *computeInSlices(inputs, measure) {
    const { directional } = inputs;
    const { usableWidthIn } = measure;
    const pieces = inputs.pieces.map(row => createPiece(row, measure));
    const plan = yield* searchStripLayout({ pieces, usableWidthIn, directional });
    if (plan.error) return { errors: { pieces: plan.error } };

    const need = createFabricNeed({
      role: 'Patchwork fabric',
      lengthIn: plan.lengthIn,
      fabricWidthIn: usableWidthIn,
      pieces,
      directional,
    });
    const values = { pieceCount: countPieces(pieces), ...getYardageValues(need, measure) };
    const { steps, ...cutPlan } = describeCutPlan(plan, measure);
    const hasWholeLongPiece = pieces.some(
      piece => !piece.joinable && isLongerThanFabricWidth(piece, measure),
    );
    return {
      values,
      headline: `Buy ${measure.formatPurchase(values.buyIn)}`,
      detail: `${formatCount(values.pieceCount, 'piece')} from ${measure.formatLength(usableWidthIn)} wide fabric`,
      cutPlan,
      steps: [...steps, createNeedStep('All the strips', need, measure), createBuyStep(need, measure)],
      needs: [need],
      tip: hasWholeLongPiece
        ? 'The long pieces are cut along the selvage. If a seam will not matter, joining them from strips often takes less.'
        : null,
    };
  },
};
