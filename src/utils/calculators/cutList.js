import { CUT_TYPES } from '../../constants/fabrics.js';
import { MAX_YARDAGE_IN } from '../../constants/limits.js';
import { INCHES_PER_UNIT } from '../../constants/units.js';
import { layOutOneSize } from '../cutting/index.js';
import { createGrid } from '../diagram/grid.js';
import { createRect } from '../diagram/shapes.js';
import { formatCount, isAtMost } from '../measure/index.js';
import { defineExample, DIRECTIONAL_FIELD, MIN_CUT_IN } from './commonFields.js';
import { createSizedDiagram } from './diagrams/sizedDiagram.js';

function definePrecut(cutType, keywords) {
  const { label, widthIn, lengthIn } = CUT_TYPES[cutType];
  return {
    value: cutType,
    label,
    keywords,
    getInputs: () => ({ fabricWidthIn: widthIn, fabricLengthIn: lengthIn }),
  };
}

function defineBoltCut(value, label, fabricLengthIn, keywords) {
  return {
    value,
    label,
    keywords,
    getInputs: measure => ({ fabricWidthIn: measure.usableWidthIn, fabricLengthIn }),
  };
}

const PRECUT_OPTIONS = [
  definePrecut('fat_quarter', ['fat quarter', 'FQ']),
  definePrecut('fat_eighth', ['fat eighth', 'F8']),
  definePrecut('ten_inch_square', ['layer cake']),
  definePrecut('charm', ['charm']),
  definePrecut('precut_strip', ['jelly roll']),
  defineBoltCut('quarter_yard', 'Quarter yard', INCHES_PER_UNIT.yd / 4, ['quarter yard', 'long quarter']),
  defineBoltCut('half_yard', 'Half yard', INCHES_PER_UNIT.yd / 2, ['half yard', 'half a yard']),
  defineBoltCut('yard', 'One yard', INCHES_PER_UNIT.yd, ['a yard', 'one yard']),
  {
    value: 'metric_fat_quarter',
    label: 'Metric fat quarter',
    keywords: ['metric fat quarter'],
    getInputs: () => ({ fabricWidthIn: 55 * INCHES_PER_UNIT.cm, fabricLengthIn: 50 * INCHES_PER_UNIT.cm }),
  },
  defineBoltCut('half_meter', 'Half meter', INCHES_PER_UNIT.m / 2, ['half meter', 'half metre']),
  defineBoltCut('meter', 'One meter', INCHES_PER_UNIT.m, ['a meter', 'a metre']),
];

function createDiagram({ fabricWidthIn, fabricLengthIn }, { count, grids }, measure) {
  const gridShapes = grids.flatMap(({ xIn, yIn, widthIn, lengthIn, columns, rows, isTurned }) =>
    createGrid({
      x: xIn,
      y: yIn,
      cellWidth: widthIn,
      cellHeight: lengthIn,
      columns,
      rows,
      tone: isTurned ? 'cream' : 'sky',
    }),
  );
  return createSizedDiagram(
    {
      widthIn: fabricWidthIn,
      lengthIn: fabricLengthIn,
      shapes: [createRect(0, 0, fabricWidthIn, fabricLengthIn, 'waste'), ...gridShapes],
      description: `${formatCount(count, 'piece')} laid out on the fabric`,
    },
    measure,
  );
}

function createGridStep({ widthIn, lengthIn, columns, rows, isTurned }, { formatLength }) {
  return {
    text: `${isTurned ? 'Turned, ' : ''}${columns} across at ${formatLength(widthIn)} × ${rows} down at ${formatLength(lengthIn)}`,
    result: formatCount(columns * rows, 'piece'),
  };
}

function createTip(inputs, layout) {
  const otherCount = layOutOneSize({ ...inputs, directional: !inputs.directional }).count;
  if (otherCount > layout.count) return `If the print may run sideways, turning pieces gives ${otherCount}.`;
  if (otherCount < layout.count)
    return `Turning pieces gives ${layout.count - otherCount} more than keeping them upright.`;
  const reachesEdge = layout.grids.some(
    grid =>
      isAtMost(inputs.fabricWidthIn, grid.xIn + grid.columns * grid.widthIn) ||
      isAtMost(inputs.fabricLengthIn, grid.yIn + grid.rows * grid.lengthIn),
  );
  return reachesEdge
    ? 'That uses the fabric right to its edge. Measure yours first, without the selvage.'
    : null;
}

export const cutList = {
  key: 'cut_list',
  title: 'Pieces from fabric',
  group: 'Cutting',
  summary: 'How many fit a precut or scrap',
  keywords: [
    'cut list',
    'squares',
    'rectangles',
    'yield',
    'fat quarter',
    'FQ',
    'fat eighth',
    'layer cake',
    'charm pack',
    'subcut',
  ],
  motif: 'cutPieces',
  fields: [
    { name: 'precut', type: 'preset', label: 'Fabric', options: PRECUT_OPTIONS },
    {
      name: 'fabricWidthIn',
      type: 'length',
      label: 'Fabric width',
      ...defineExample(22, 55),
      keywords: ['fabric', 'from'],
    },
    {
      name: 'fabricLengthIn',
      type: 'length',
      label: 'Fabric length',
      ...defineExample(18, 50),
      max: MAX_YARDAGE_IN,
      keywords: ['fabric', 'from'],
    },
    {
      name: 'pieceWidthIn',
      type: 'length',
      label: 'Cut piece width',
      ...defineExample(2.5, 6.5),
      min: MIN_CUT_IN,
      keywords: ['piece', 'square', 'rectangle'],
    },
    {
      name: 'pieceLengthIn',
      type: 'length',
      label: 'Cut piece length',
      ...defineExample(4.5, 11.5),
      min: MIN_CUT_IN,
      keywords: ['piece', 'square', 'rectangle'],
    },
    DIRECTIONAL_FIELD,
  ],
  settingNames: [],

  compute(inputs, measure) {
    const layout = layOutOneSize(inputs);
    const pieceSize = measure.formatSize(inputs.pieceWidthIn, inputs.pieceLengthIn);
    const fabricSize = measure.formatSize(inputs.fabricWidthIn, inputs.fabricLengthIn);
    const hasPieces = layout.count > 0;
    return {
      values: { count: layout.count },
      headline: hasPieces ? formatCount(layout.count, 'piece') : 'None will fit',
      detail: `Cut ${pieceSize}, from ${fabricSize}`,
      diagrams: [createDiagram(inputs, layout, measure)],
      steps: hasPieces
        ? layout.grids.map(grid => createGridStep(grid, measure))
        : [{ text: `A piece cut ${pieceSize} runs off fabric of ${fabricSize}.` }],
      tip: createTip(inputs, layout),
    };
  },
};
