import { MAX_DIMENSION_IN } from '../../constants/limits.js';
import { STANDARD_SIZES } from '../../constants/standardSizes.js';
import { createRect, translateShapes } from '../diagram/shapes.js';
import { formatCount } from '../measure/index.js';
import { countBlocksToSpan, getStraightSetSize } from '../piecing/index.js';
import {
  BLOCK_FIELD,
  defineExample,
  OPTIONAL_SASHING_FIELD,
  QUILT_SIZE_FIELDS,
  showFieldsWhen,
} from './commonFields.js';
import { createStraightSetShapes } from './diagrams/setShapes.js';
import { createSizedDiagram } from './diagrams/sizedDiagram.js';
import { isWithinQuiltLimit } from './quiltLimit.js';
import { describeStraightSpan } from './sashing.js';
import { createStandardSizeOption } from './standardSizeOptions.js';

const MARGIN = { type: 'length', default: 0, min: 0, max: 40, emptyValue: 0 };

const BED_FIELDS = [
  {
    name: 'mattress',
    type: 'preset',
    label: 'Bed',
    options: STANDARD_SIZES.filter(size => size.mattress).map(size => ({
      ...createStandardSizeOption(size),
      getInputs: ({ roundFinishedSize }) => ({
        mattressWidthIn: roundFinishedSize(size.mattress.widthIn),
        mattressLengthIn: roundFinishedSize(size.mattress.lengthIn),
      }),
    })),
  },
  {
    name: 'mattressWidthIn',
    type: 'length',
    label: 'Mattress width',
    ...defineExample(60, 160),
    keywords: ['mattress', 'bed'],
  },
  {
    name: 'mattressLengthIn',
    type: 'length',
    label: 'Mattress length',
    ...defineExample(80, 200),
    keywords: ['mattress', 'bed'],
  },
  {
    ...MARGIN,
    name: 'dropIn',
    label: 'Drop',
    ...defineExample(12, 30),
    keywords: ['drop', 'overhang', 'hang'],
  },
  { ...MARGIN, name: 'tuckIn', label: 'Pillow tuck', keywords: ['tuck'] },
];

function getTarget(inputs, { formatLength, formatSize }) {
  const { mattressWidthIn, mattressLengthIn, dropIn, tuckIn } = inputs;
  if (inputs.mode === 'target') {
    return { widthIn: inputs.widthIn, lengthIn: inputs.lengthIn, description: 'Your finished size' };
  }
  const tuck = tuckIn > 0 ? `, and a ${formatLength(tuckIn)} tuck` : '';
  return {
    widthIn: mattressWidthIn + 2 * dropIn,
    lengthIn: mattressLengthIn + dropIn + tuckIn,
    description: `A ${formatSize(mattressWidthIn, mattressLengthIn)} mattress, with ${formatLength(dropIn)} at the sides and foot${tuck}`,
  };
}

function getQuiltSize(set, borderIn) {
  const { widthIn, lengthIn } = getStraightSetSize(set);
  return { widthIn: widthIn + 2 * borderIn, lengthIn: lengthIn + 2 * borderIn };
}

/** Suggests dropping a row or column where that comes closer to the target. */
function createTip({ set, size, target, borderIn }, measure) {
  if (!isWithinQuiltLimit(size)) {
    return `That is more than the ${measure.formatLength(MAX_DIMENSION_IN)} a side that a project can be.`;
  }
  const halfPitchIn = (set.blockIn + set.sashingIn) / 2;
  const getNearestCount = (count, excessIn) => (count > 1 && excessIn > halfPitchIn ? count - 1 : count);
  const across = getNearestCount(set.across, size.widthIn - target.widthIn);
  const down = getNearestCount(set.down, size.lengthIn - target.lengthIn);
  if (across === set.across && down === set.down) return null;
  const nearest = getQuiltSize({ ...set, across, down }, borderIn);
  return `If a little smaller will do, ${across} × ${down} blocks make ${measure.formatSize(nearest.widthIn, nearest.lengthIn)}.`;
}

export const quiltSize = {
  key: 'quilt_size',
  title: 'Quilt-size planner',
  group: 'Size',
  summary: 'Blocks to fit a bed or a size',
  keywords: ['how many blocks', 'mattress', 'drop', 'pillow tuck', 'layout', 'bedspread'],
  motif: 'ninePatch',
  fields: [
    {
      name: 'mode',
      type: 'choice',
      label: 'Start from',
      default: 'bed',
      options: [
        { value: 'bed', label: 'Fit a bed', keywords: ['bed', 'mattress'] },
        { value: 'target', label: 'Reach a size', keywords: ['target'] },
      ],
    },
    ...showFieldsWhen('mode', 'bed', BED_FIELDS),
    ...showFieldsWhen('mode', 'target', QUILT_SIZE_FIELDS),
    BLOCK_FIELD,
    { ...MARGIN, name: 'borderIn', label: 'Finished border', keywords: ['border'] },
    { ...OPTIONAL_SASHING_FIELD, advanced: true },
  ],
  settingNames: [],
  startsProject: true,
  projectInputs: { mode: 'target' },

  compute(inputs, measure) {
    const { blockIn, sashingIn, borderIn } = inputs;
    const { formatLength, formatSize } = measure;
    const target = getTarget(inputs, measure);
    const across = countBlocksToSpan(target.widthIn - 2 * borderIn, { blockIn, sashingIn });
    const down = countBlocksToSpan(target.lengthIn - 2 * borderIn, { blockIn, sashingIn });
    const set = { blockIn, sashingIn, across, down };
    const size = getQuiltSize(set, borderIn);
    const borders = borderIn > 0 ? ` + 2 × ${formatLength(borderIn)} of border` : '';
    const describeSpan = blockCount => describeStraightSpan(blockCount, blockIn, set, measure) + borders;
    const shapes = [
      createRect(0, 0, size.widthIn, size.lengthIn, 'gold'),
      ...translateShapes(createStraightSetShapes(set), borderIn, borderIn),
    ];

    return {
      values: {
        ...size,
        across,
        down,
        blocks: across * down,
        targetWidthIn: target.widthIn,
        targetLengthIn: target.lengthIn,
      },
      headline: `${across} × ${down} blocks`,
      detail: `${formatCount(across * down, 'block')} · ${formatSize(size.widthIn, size.lengthIn)} finished`,
      diagrams: [
        createSizedDiagram({ ...size, shapes, description: `Blocks set ${across} by ${down}` }, measure),
      ],
      steps: [
        { text: target.description, result: `at least ${formatSize(target.widthIn, target.lengthIn)}` },
        { text: describeSpan(across), result: `${formatLength(size.widthIn)} wide` },
        { text: describeSpan(down), result: `${formatLength(size.lengthIn)} long` },
      ],
      quiltSize: size,
      tip: createTip({ set, size, target, borderIn }, measure),
    };
  },
};
