import { getSquareInSquareCuts, SQUARE_IN_SQUARE_METHOD, TRIM_IN } from '../piecing/index.js';
import {
  defineCountField,
  defineExample,
  FINISHED_SIZE_FIELD,
  PIECING_SETTING_NAMES,
  STITCH_AND_FLIP_OPTION,
  TRIM_FIELD,
} from './commonFields.js';
import { createUnfinishedSizeStep, describeAllowance, describeLengthPair } from './commonSteps.js';
import { createSquareInSquareDiagrams, DARK_TONE, LIGHT_TONE } from './diagrams/unitDiagrams.js';
import { describePiece, planFabrics } from './fabricResults.js';

function describeMethod({ finishedIn, method, trim }, measure) {
  const trimIn = trim ? TRIM_IN : 0;
  if (method === 'stitch_and_flip') {
    return {
      center: `Center, as large as the unit. ${describeAllowance({ finishedIn, shape: 'patch', trimIn }, measure)}`,
      corners: describeAllowance({ finishedIn: finishedIn / 2, shape: 'patch', trimIn }, measure),
      instructions: `Sew small squares to two opposite corners on the diagonal. Cut ${measure.formatLength(measure.seamAllowanceIn)} outside the seams and press out, then add the other two.`,
    };
  }
  const center = describeAllowance({ finishedIn: finishedIn / Math.SQRT2, shape: 'patch' }, measure);
  return {
    center: `Center, on point. ${measure.formatLength(finishedIn)} ÷ √2 = ${center}`,
    corners: describeAllowance({ finishedIn: finishedIn / 2, shape: 'halfSquare', trimIn }, measure),
    instructions: SQUARE_IN_SQUARE_METHOD,
  };
}

export const squareInSquare = {
  key: 'square_in_square',
  title: 'Square in a square',
  group: 'Blocks and Triangles',
  summary: 'With triangles, or stitch and flip',
  keywords: ['SIAS', 'economy block', 'diamond in a square', 'snowball'],
  motif: 'diamond',
  fields: [
    { ...FINISHED_SIZE_FIELD, ...defineExample(6, 15) },
    defineCountField(12, ['units', 'blocks']),
    {
      name: 'method',
      type: 'choice',
      label: 'Method',
      default: 'triangles',
      options: [
        { value: 'triangles', label: 'Triangles', keywords: ['traditional'] },
        STITCH_AND_FLIP_OPTION,
      ],
    },
    TRIM_FIELD,
  ],
  settingNames: PIECING_SETTING_NAMES,

  compute(inputs, measure) {
    const cuts = getSquareInSquareCuts(inputs, measure);
    const center = { ...cuts.center, label: 'center square' };
    const corners = { ...cuts.corners, label: 'corner square' };
    const cutting = planFabrics(
      [
        { role: 'Centers', tone: DARK_TONE, pieces: [center] },
        { role: 'Corners', tone: LIGHT_TONE, pieces: [corners] },
      ],
      'finishedIn',
      measure,
    );
    if (cutting.errors) return cutting;
    const [centerSize, cornerSize] = [center, corners].map(piece => measure.formatLength(piece.widthIn));
    const method = describeMethod(inputs, measure);

    return {
      ...cutting,
      values: {
        centerSquareIn: center.widthIn,
        cornerSquareIn: corners.widthIn,
        centerSquares: center.count,
        cornerSquares: corners.count,
      },
      headline: `Cut ${describeLengthPair(center.widthIn, corners.widthIn, measure)}`,
      detail: `${describePiece(center, measure)} and ${describePiece(corners, measure)}`,
      diagrams: createSquareInSquareDiagrams(inputs, cuts, measure),
      steps: [
        { text: method.center, result: `cut ${centerSize}` },
        { text: `Corners, half the unit. ${method.corners}`, result: `cut ${cornerSize}` },
        { text: method.instructions },
        createUnfinishedSizeStep({ widthIn: inputs.finishedIn, trim: inputs.trim }, measure),
      ],
    };
  },
};
