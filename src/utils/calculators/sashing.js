import { formatCount } from '../measure/index.js';
import {
  countSashingLines,
  getCutSizeIn,
  getStraightSashingCuts,
  getStraightSetSize,
} from '../piecing/index.js';
import { BLOCK_COUNT_FIELDS, BLOCK_FIELD, defineExample, PIECING_SETTING_NAMES } from './commonFields.js';
import { describeAllowance } from './commonSteps.js';
import { createStraightSetShapes, SET_TONES } from './diagrams/setShapes.js';
import { createSizedDiagram } from './diagrams/sizedDiagram.js';
import { planFabricsInSlices } from './fabricResults.js';
import { createSetSizeFailure, isWithinQuiltLimit } from './quiltLimit.js';

/** The fabrics of a straight or on-point set's sashing, for planFabrics. */
export function listSashingFabrics({ sashingPieces, cornerstonePieces }) {
  return [
    { role: 'Sashing', tone: SET_TONES.sashing, pieces: sashingPieces },
    { role: 'Cornerstones', tone: SET_TONES.cornerstone, pieces: cornerstonePieces },
  ];
}

/** For example "4 blocks × 12 in + 5 × 2 in of sashing". */
export function describeStraightSpan(blockCount, blockIn, set, { formatLength }) {
  const blocks = `${formatCount(blockCount, 'block')} × ${formatLength(blockIn)}`;
  const lineCount = countSashingLines(blockCount, set);
  return lineCount === 0 ? blocks : `${blocks} + ${lineCount} × ${formatLength(set.sashingIn)} of sashing`;
}

function describeOtherPieces({ cornerstoneCount, longStripCount }) {
  if (cornerstoneCount > 0) return `and ${formatCount(cornerstoneCount, 'cornerstone')} · `;
  return longStripCount > 0 ? `and ${formatCount(longStripCount, 'long strip')} · ` : '';
}

export const sashing = {
  key: 'sashing',
  title: 'Sashing and cornerstones',
  group: 'Size',
  summary: 'The strips between the blocks',
  keywords: ['lattice', 'sash', 'posts', 'keystones', 'straight set'],
  motif: 'sashing',
  fields: [
    BLOCK_FIELD,
    {
      name: 'sashingIn',
      type: 'length',
      label: 'Finished sashing',
      ...defineExample(2, 5),
      keywords: ['sashing', 'sash', 'lattice'],
    },
    ...BLOCK_COUNT_FIELDS,
    {
      name: 'cornerstones',
      type: 'toggle',
      label: 'Cornerstones',
      default: true,
      keywords: ['cornerstones', 'posts'],
    },
    {
      name: 'outer',
      type: 'toggle',
      label: 'Sashing around the outside',
      default: true,
      keywords: ['outer', 'outside'],
    },
    {
      name: 'blockLengthIn',
      type: 'length',
      label: 'Finished block length',
      hint: 'Leave it empty for square blocks.',
      default: null,
      min: BLOCK_FIELD.min,
      optional: true,
      advanced: true,
    },
  ],
  settingNames: PIECING_SETTING_NAMES,

  *computeInSlices(set, measure) {
    const size = getStraightSetSize(set);
    if (!isWithinQuiltLimit(size)) return createSetSizeFailure(size, measure);
    const cuts = getStraightSashingCuts(set, measure);
    const cutting = yield* planFabricsInSlices(listSashingFabrics(cuts), 'sashingIn', measure);
    if (cutting.errors) return cutting;
    const { formatLength } = measure;
    const cutWidthIn = getCutSizeIn('patch', set.sashingIn, measure);

    return {
      ...cutting,
      values: {
        ...size,
        cutWidthIn,
        sashes: cuts.sashCount,
        longStrips: cuts.longStripCount,
        cornerstones: cuts.cornerstoneCount,
      },
      quiltSize: size,
      headline: formatCount(cuts.sashCount, 'sashing strip'),
      detail: `${describeOtherPieces(cuts)}${measure.formatSize(size.widthIn, size.lengthIn)} finished`,
      diagrams: [
        createSizedDiagram(
          {
            ...size,
            shapes: createStraightSetShapes(set),
            description: `Blocks set ${set.across} by ${set.down} with sashing`,
          },
          measure,
        ),
      ],
      steps: [
        {
          text: describeStraightSpan(set.across, set.blockIn, set, measure),
          result: `${formatLength(size.widthIn)} wide`,
        },
        {
          text: describeStraightSpan(set.down, set.blockLengthIn ?? set.blockIn, set, measure),
          result: `${formatLength(size.lengthIn)} long`,
        },
        {
          text: describeAllowance({ finishedIn: set.sashingIn, shape: 'patch' }, measure),
          result: `cut ${formatLength(cutWidthIn)} wide`,
        },
      ],
      tip:
        cuts.longStripCount > 0
          ? 'Without cornerstones, mark each block’s position on the long strips so that the rows line up.'
          : null,
    };
  },
};
