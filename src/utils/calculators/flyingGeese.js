import { getFlyingGeeseCuts, listNoWasteGeeseInstructions, TRIM_IN } from '../piecing/index.js';
import {
  defineCountField,
  defineExample,
  PIECING_SETTING_NAMES,
  STITCH_AND_FLIP_OPTION,
  TRIM_FIELD,
} from './commonFields.js';
import {
  createUnfinishedSizeStep,
  describeAllowance,
  describeLengthPair,
  describeUnitCount,
} from './commonSteps.js';
import { createFlyingGeeseDiagrams, DARK_TONE, LIGHT_TONE } from './diagrams/unitDiagrams.js';
import { describePiece, planFabrics } from './fabricResults.js';

function describeMethod(method, { goose, sky }, measure) {
  const { formatLength, formatSize, seamAllowanceIn } = measure;
  const seam = formatLength(seamAllowanceIn);
  if (method === 'stitch_and_flip') {
    const gooseSize = formatSize(goose.widthIn, goose.lengthIn);
    return {
      values: { rectangleWidthIn: goose.widthIn, rectangleLengthIn: goose.lengthIn },
      headline: `Cut ${gooseSize}`,
      gooseSize,
      gooseShape: 'patch',
      skyShape: 'patch',
      instructions: [
        `Lay a square on one end of a rectangle and sew on its diagonal. Cut ${seam} outside the seam and press the corner out.`,
        'Do the same at the other end, so that the seams cross at the top.',
      ],
    };
  }
  return {
    values: { largeSquareIn: goose.widthIn },
    headline: `Cut ${describeLengthPair(goose.widthIn, sky.widthIn, measure)}`,
    gooseSize: formatLength(goose.widthIn),
    gooseShape: 'quarterSquare',
    skyShape: 'halfSquare',
    instructions: listNoWasteGeeseInstructions(measure),
  };
}

export const flyingGeese = {
  key: 'flying_geese',
  title: 'Flying geese',
  group: 'Blocks and Triangles',
  summary: 'Four at a time, or stitch and flip',
  keywords: ['goose', 'no waste', 'sawtooth star', 'star points'],
  motif: 'geese',
  fields: [
    {
      name: 'finishedWidthIn',
      type: 'length',
      label: 'Finished width',
      ...defineExample(6, 16),
      keywords: ['finished', 'wide'],
    },
    defineCountField(16, ['units', 'geese']),
    {
      name: 'method',
      type: 'choice',
      label: 'Method',
      default: 'four_at_a_time',
      options: [
        { value: 'four_at_a_time', label: '4 at a time', keywords: ['four at a time', 'no waste'] },
        STITCH_AND_FLIP_OPTION,
      ],
    },
    TRIM_FIELD,
  ],
  settingNames: PIECING_SETTING_NAMES,

  compute(inputs, measure) {
    const { finishedWidthIn, count, trim } = inputs;
    const cuts = getFlyingGeeseCuts(inputs, measure);
    const { goose, sky, unitsMade } = cuts;
    const cutting = planFabrics(
      [
        { role: 'Geese', tone: DARK_TONE, pieces: [goose] },
        { role: 'Sky', tone: LIGHT_TONE, pieces: [sky] },
      ],
      'finishedWidthIn',
      measure,
    );
    if (cutting.errors) return cutting;
    const finishedHeightIn = finishedWidthIn / 2;
    const trimIn = trim ? TRIM_IN : 0;
    const method = describeMethod(inputs.method, cuts, measure);

    return {
      ...cutting,
      values: {
        ...method.values,
        smallSquareIn: sky.widthIn,
        goosePieces: goose.count,
        skySquares: sky.count,
        finishedHeightIn,
        unitsMade,
      },
      headline: method.headline,
      detail: `${describePiece(goose, measure)} and ${describePiece(sky, measure)} for ${describeUnitCount(count, unitsMade)}`,
      diagrams: createFlyingGeeseDiagrams(inputs, cuts, measure),
      steps: [
        {
          text: `Geese, from the width. ${describeAllowance({ finishedIn: finishedWidthIn, shape: method.gooseShape, trimIn }, measure)}`,
          result: `cut ${method.gooseSize}`,
        },
        {
          text: `Sky, from the height. ${describeAllowance({ finishedIn: finishedHeightIn, shape: method.skyShape, trimIn }, measure)}`,
          result: `cut ${measure.formatLength(sky.widthIn)}`,
        },
        ...method.instructions.map(text => ({ text })),
        createUnfinishedSizeStep({ widthIn: finishedHeightIn, lengthIn: finishedWidthIn, trim }, measure),
      ],
      tip: trim
        ? `Leave ${measure.formatLength(measure.seamAllowanceIn)} above each point when you trim, or the next seam will blunt it.`
        : null,
    };
  },
};
