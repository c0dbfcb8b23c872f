import { INCHES_PER_UNIT } from '../../constants/units.js';
import { ceilCount, formatCount } from '../measure/index.js';
import { getYardageValues } from '../needs/fabricNeed.js';
import { getAllowanceIn, getBorderCuts, MITER_EXTRA_IN } from '../piecing/index.js';
import { joinPhrases } from '../text/joinPhrases.js';
import { defineExample, GRAIN_FIELD, PIECING_SETTING_NAMES, QUILT_SIZE_FIELDS } from './commonFields.js';
import { describeAllowance } from './commonSteps.js';
import { BORDER_TONES, CORNER_SQUARE_TONE, createBorderDiagram } from './diagrams/borderDiagram.js';
import { planFabricsInSlices } from './fabricResults.js';

const MAX_BORDER_WIDTH_IN = 30;

function getBorderRole(index, borderCount) {
  return borderCount === 1 ? 'Border' : `Border ${index + 1}`;
}

function listFabrics(borders) {
  const getRole = index => getBorderRole(index, borders.length);
  return [
    // Borders are directional, so that the planner never turns them off the chosen grain.
    ...borders.map(({ pieces }, index) => ({
      role: getRole(index),
      tone: BORDER_TONES[index],
      pieces,
      directional: true,
    })),
    ...borders.map(({ cornerPieces }, index) => ({
      role: `${getRole(index)} corners`,
      tone: CORNER_SQUARE_TONE,
      pieces: cornerPieces,
    })),
  ];
}

function describeCorners(corners, measure) {
  const seams = measure.formatLength(getAllowanceIn('patch', measure));
  const descriptions = {
    butted: `Sew the sides on first, then the two ends across them. Each length includes ${seams} for seams.`,
    mitered: `Each length is the border’s finished outer edge + ${measure.formatLength(MITER_EXTRA_IN)}. Center it, stop sewing a seam allowance from each corner, and trim after mitering.`,
    squares: `Sew the sides on first. Add a corner square to each end of the other two, then sew those on. Each length includes ${seams} for seams.`,
  };
  return descriptions[corners];
}

function createBorderSteps(border, role, measure) {
  const { finishedWidthIn, cutWidthIn, sideLengthIn, endLengthIn, strips, joinLossIn, needIn } = border;
  const { formatLength } = measure;
  const lengths = `2 × ${formatLength(sideLengthIn)} and 2 × ${formatLength(endLengthIn)}`;
  return [
    {
      text: `${role} is ${describeAllowance({ finishedIn: finishedWidthIn, shape: 'patch' }, measure)}`,
      result: `cut ${formatLength(cutWidthIn)} wide`,
    },
    strips === null
      ? { text: `${lengths}, along the selvage with no joins`, result: `${formatLength(needIn)} of fabric` }
      : {
          text: `${lengths}, from ${formatLength(measure.usableWidthIn)} strips less ${formatLength(joinLossIn)} a join`,
          result: formatCount(strips, 'strip'),
        },
  ];
}

function describeAnswer(borderValues, size, measure) {
  const finishedSize = measure.formatSize(size.widthIn, size.lengthIn);
  const amounts = joinPhrases(borderValues.map(({ buyIn }) => measure.formatPurchase(buyIn)));
  if (borderValues.length > 1) {
    return { headline: finishedSize, detail: `Finished size · from the inside out, buy ${amounts}` };
  }
  const cutWidth = measure.formatLength(borderValues[0].cutWidthIn);
  return { headline: `Buy ${amounts}`, detail: `Cut ${cutWidth} wide · ${finishedSize} finished` };
}

export const borders = {
  key: 'borders',
  title: 'Borders',
  group: 'Size',
  summary: 'Butted, mitered or corner squares',
  keywords: ['border', 'boarder', 'mitred', 'miter', 'mitre', 'frame'],
  motif: 'frame',
  fields: [
    ...QUILT_SIZE_FIELDS,
    {
      name: 'borders',
      type: 'list',
      label: 'Borders, from the inside out',
      itemLabel: 'Border',
      maxItems: BORDER_TONES.length,
      default: [{ widthIn: 4 }],
      metricExample: [{ widthIn: 10 * INCHES_PER_UNIT.cm }],
      keywords: ['border'],
      itemFields: [
        {
          name: 'widthIn',
          type: 'length',
          label: 'Finished width',
          ...defineExample(4, 10),
          max: MAX_BORDER_WIDTH_IN,
          keywords: ['border'],
        },
      ],
    },
    {
      name: 'corners',
      type: 'choice',
      label: 'Corners',
      default: 'butted',
      options: [
        { value: 'butted', label: 'Butted', keywords: ['lapped'] },
        { value: 'mitered', label: 'Mitered', keywords: ['miter', 'mitre', 'mitred'] },
        { value: 'squares', label: 'Squares', keywords: ['corner squares', 'cornerstones', 'corner blocks'] },
      ],
    },
    GRAIN_FIELD,
    {
      name: 'joins',
      type: 'choice',
      label: 'Joins',
      default: 'straight',
      options: [
        { value: 'straight', label: 'Straight joins' },
        { value: 'diagonal', label: 'Diagonal joins', keywords: ['diagonal'] },
      ],
      advanced: true,
      isVisible: inputs => inputs.grain === 'crosswise',
    },
  ],
  settingNames: PIECING_SETTING_NAMES,

  *computeInSlices(inputs, measure) {
    const cuts = getBorderCuts(inputs, measure);
    const cutting = yield* planFabricsInSlices(listFabrics(cuts.borders), 'borders', measure);
    if (cutting.errors) return cutting;
    const borderValues = cuts.borders.map(({ pieces, cornerPieces, outer, ...sizes }, index) => {
      const need = cutting.needs[index];
      const [{ joinable, joinLossIn = 0 }] = pieces;
      const strips = joinable ? ceilCount(need.lengthIn / sizes.cutWidthIn) : null;
      return { ...sizes, strips, joinLossIn, ...getYardageValues(need, measure) };
    });
    const size = { widthIn: cuts.widthIn, lengthIn: cuts.lengthIn };

    return {
      ...cutting,
      values: { ...size, borders: borderValues },
      quiltSize: size,
      ...describeAnswer(borderValues, size, measure),
      diagrams: [createBorderDiagram(inputs, cuts, measure)],
      steps: [
        ...borderValues.flatMap((border, index) =>
          createBorderSteps(border, cutting.needs[index].role, measure),
        ),
        { text: describeCorners(inputs.corners, measure) },
      ],
      tip: 'Measure your sewn top through the middle before cutting to length. Borders cut to that size lie flat.',
    };
  },
};
