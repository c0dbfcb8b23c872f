import { formatCount } from '../measure/index.js';
import { getYardageValues } from '../needs/fabricNeed.js';
import { DIAGONAL_FACTOR, getAllowanceIn, getEdgeSashingIn } from '../piecing/index.js';
import {
  BLOCK_FIELD,
  defineCountField,
  EDGE_CORNERSTONES_FIELD,
  OPTIONAL_SASHING_FIELD,
} from './commonFields.js';
import { createDiagonalCut, createPanel, createSquarePanel } from './diagrams/methodShapes.js';
import { createOnPointDrawing } from './diagrams/setShapes.js';
import { planFabrics } from './fabricResults.js';

// What the setting triangle, corner triangle and on-point calculators share.

const HIGHLIGHT_TONE = 'gold';

const KINDS = {
  setting: {
    role: 'Setting triangles',
    sashCount: 1,
    operator: '×',
    shape: 'quarterSquare',
    slopes: ['falling', 'rising'],
    cut: 'on both diagonals',
    grain: 'long side',
  },
  corner: {
    role: 'Corner triangles',
    sashCount: 2,
    operator: '÷',
    shape: 'halfSquare',
    slopes: ['rising'],
    cut: 'on one diagonal',
    grain: 'two short sides',
  },
};

export function defineEdgeTriangleFields(defaultCount) {
  return [
    BLOCK_FIELD,
    defineCountField(defaultCount, ['triangles']),
    OPTIONAL_SASHING_FIELD,
    EDGE_CORNERSTONES_FIELD,
  ];
}

/** The steps that size and cut `square` for triangles of `kind`, 'setting' or 'corner'. */
export function createEdgeTriangleSteps(kind, set, square, measure) {
  const { role, sashCount, operator, shape, cut } = KINDS[kind];
  const { formatLength } = measure;
  const sashingIn = sashCount * getEdgeSashingIn(set);
  const block = `${formatLength(set.blockIn)} finished`;
  const span = sashingIn > 0 ? `(${block} + ${formatLength(sashingIn)} of sashing)` : block;
  return [
    {
      text: `${role}. ${span} ${operator} ${DIAGONAL_FACTOR} + ${formatLength(getAllowanceIn(shape, measure))} for seams, rounded up`,
      result: `cut ${formatLength(square.widthIn)}`,
    },
    { text: `Cut ${formatCount(square.count, 'square')} of that size ${cut}.` },
  ];
}

/** The result of the calculator for triangles of `kind`, which are cut from `square`. */
export function createEdgeTriangleResult(kind, inputs, square, measure) {
  const { role, slopes, cut, grain } = KINDS[kind];
  const cutting = planFabrics([{ role, tone: HIGHLIGHT_TONE, pieces: [square] }], 'blockIn', measure);
  if (cutting.errors) return cutting;
  const sideIn = square.widthIn;
  const cuts = slopes.map(slope => createDiagonalCut(sideIn, slope));
  const sampleSet = createOnPointDrawing(
    { ...inputs, across: 2, down: 2 },
    { [kind]: HIGHLIGHT_TONE, cornerstone: 'pale' },
  );

  return {
    ...cutting,
    values: { cutSquareIn: sideIn, squares: square.count, ...getYardageValues(cutting.needs[0], measure) },
    headline: `Cut ${measure.formatLength(sideIn)} squares`,
    detail: `${formatCount(square.count, 'square')}, cut ${cut}, for ${formatCount(inputs.count, 'triangle')}`,
    diagrams: [
      createSquarePanel(
        { sideIn, tone: HIGHLIGHT_TONE, shapes: cuts, caption: `Makes ${2 * slopes.length}` },
        measure,
      ),
      createPanel({ ...sampleSet, label: 'In the quilt', caption: 'Shown in gold' }),
    ],
    steps: createEdgeTriangleSteps(kind, inputs, square, measure),
    tip: `Cut this way, each triangle has the straight grain on its ${grain}, so the quilt’s edge will not stretch.`,
  };
}
