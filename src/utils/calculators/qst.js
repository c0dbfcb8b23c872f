import { getYardageValues } from '../needs/fabricNeed.js';
import { getQuarterSquareCuts, listQuarterSquareInstructions, TRIM_IN } from '../piecing/index.js';
import { defineCountField, FINISHED_SIZE_FIELD, PIECING_SETTING_NAMES, TRIM_FIELD } from './commonFields.js';
import { createUnfinishedSizeStep, describeAllowance, describeUnitCount } from './commonSteps.js';
import { createQuarterSquareDiagrams, QUARTER_TONES } from './diagrams/unitDiagrams.js';
import { planFabrics } from './fabricResults.js';

const ROLES = ['Light squares', 'Dark squares', 'Third fabric squares', 'Fourth fabric squares'];

const PAIRINGS = {
  2: { squares: 'Pair a light and a dark square', halves: 'Pair two halves, light on dark' },
  3: {
    squares: 'Pair half the light squares with dark ones and half with the third fabric',
    halves: 'Pair one half of each kind, lights opposite',
  },
  4: {
    squares: 'Pair light squares with dark ones, and the third fabric with the fourth',
    halves: 'Pair one half of each kind',
  },
};

export const qst = {
  key: 'qst',
  title: 'Quarter-square triangles',
  group: 'Blocks and Triangles',
  summary: 'Hourglass units in 2, 3 or 4 fabrics',
  keywords: ['QST', 'hourglass', 'hour glass', 'Ohio star'],
  motif: 'quarterSquare',
  fields: [
    FINISHED_SIZE_FIELD,
    defineCountField(16, ['units', 'triangles', 'QST', 'hourglass']),
    {
      name: 'fabricCount',
      type: 'choice',
      label: 'Fabrics in each unit',
      default: 2,
      options: [
        { value: 2, label: '2 fabrics', keywords: ['two fabrics', 'two colors'] },
        { value: 3, label: '3 fabrics', keywords: ['three fabrics', 'three colors'] },
        { value: 4, label: '4 fabrics', keywords: ['four fabrics', 'four colors'] },
      ],
    },
    TRIM_FIELD,
  ],
  settingNames: PIECING_SETTING_NAMES,

  compute(inputs, measure) {
    const { finishedIn, count, fabricCount, trim } = inputs;
    const { squares, unitsMade } = getQuarterSquareCuts(inputs, measure);
    const cutting = planFabrics(
      squares.map((square, index) => ({ role: ROLES[index], tone: QUARTER_TONES[index], pieces: [square] })),
      'finishedIn',
      measure,
    );
    if (cutting.errors) return cutting;
    const [light, dark] = squares;
    const cutSize = measure.formatLength(light.widthIn);
    const squareCounts =
      light.count === dark.count
        ? `${light.count} of each fabric`
        : `${light.count} light and ${dark.count} of each other fabric`;

    return {
      ...cutting,
      values: {
        cutSquareIn: light.widthIn,
        squareCounts: squares.map(square => square.count),
        unitsMade,
        ...getYardageValues(cutting.needs[0], measure),
      },
      headline: `Cut ${cutSize} squares`,
      detail: `${squareCounts} for ${describeUnitCount(count, unitsMade)}`,
      diagrams: createQuarterSquareDiagrams({ finishedIn, fabricCount, sideIn: light.widthIn }, measure),
      steps: [
        {
          text: describeAllowance(
            { finishedIn, shape: 'quarterSquare', trimIn: trim ? TRIM_IN : 0 },
            measure,
          ),
          result: `cut ${cutSize}`,
        },
        ...listQuarterSquareInstructions(PAIRINGS[fabricCount], measure).map(text => ({ text })),
        createUnfinishedSizeStep({ widthIn: finishedIn, trim }, measure),
      ],
      tip:
        fabricCount === 4
          ? 'Half of these come out as mirror images. To make them all alike, cut each square on both diagonals and sew the triangles.'
          : null,
    };
  },
};
