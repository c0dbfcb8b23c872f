import { formatCount } from '../measure/index.js';
import { DIAGONAL_FACTOR, getEdgeSashingIn, getOnPointSetCuts, getOnPointSetSize } from '../piecing/index.js';
import {
  BLOCK_COUNT_FIELDS,
  BLOCK_FIELD,
  EDGE_CORNERSTONES_FIELD,
  OPTIONAL_SASHING_FIELD,
  PIECING_SETTING_NAMES,
} from './commonFields.js';
import { createOnPointDrawing, SET_TONES } from './diagrams/setShapes.js';
import { createSizedDiagram } from './diagrams/sizedDiagram.js';
import { createEdgeTriangleSteps } from './edgeTriangles.js';
import { planFabricsInSlices } from './fabricResults.js';
import { createSetSizeFailure, isWithinQuiltLimit } from './quiltLimit.js';
import { listSashingFabrics } from './sashing.js';

function describeSpan(blockCount, set, { formatLength }) {
  const { blockIn, sashingIn } = set;
  const blocks = `${formatCount(blockCount, 'block')} × ${formatLength(blockIn)}`;
  if (sashingIn === 0) return `${blocks} × ${DIAGONAL_FACTOR}`;
  const sashCount = getEdgeSashingIn(set) > 0 ? blockCount + 1 : blockCount;
  return `(${blocks} + ${sashCount} × ${formatLength(sashingIn)} of sashing) × ${DIAGONAL_FACTOR}`;
}

function createHalfCornerstoneSteps({ halfCornerstoneCount }) {
  if (halfCornerstoneCount === 0) return [];
  return [
    {
      text: 'Cut the cornerstone fabric’s edge squares on both diagonals',
      result: `${halfCornerstoneCount} half cornerstones`,
    },
  ];
}

export const onPoint = {
  key: 'on_point',
  title: 'On-point set',
  group: 'Size',
  summary: 'Size, blocks and edge triangles',
  keywords: ['diagonal set', 'on point', 'diamond layout', 'sashing'],
  motif: 'onPoint',
  fields: [BLOCK_FIELD, OPTIONAL_SASHING_FIELD, ...BLOCK_COUNT_FIELDS, EDGE_CORNERSTONES_FIELD],
  settingNames: PIECING_SETTING_NAMES,

  *computeInSlices(set, measure) {
    const size = getOnPointSetSize(set, measure);
    if (!isWithinQuiltLimit(size)) return createSetSizeFailure(size, measure);
    const cuts = getOnPointSetCuts(set, measure);
    const cutting = yield* planFabricsInSlices(
      [
        { role: 'Edge triangles', tone: SET_TONES.triangle, pieces: cuts.trianglePieces },
        ...listSashingFabrics(cuts),
      ],
      'blockIn',
      measure,
    );
    if (cutting.errors) return cutting;
    const { formatLength } = measure;
    const blocks = formatCount(cuts.blockCount, 'block');
    const hasSettingTriangles = cuts.settingTriangleCount > 0;

    return {
      ...cutting,
      values: {
        ...size,
        blocks: cuts.blockCount,
        settingTriangles: cuts.settingTriangleCount,
        cornerTriangles: cuts.cornerTriangleCount,
        settingSquareIn: cuts.settingSquare.widthIn,
        cornerSquareIn: cuts.cornerSquare.widthIn,
        sashes: cuts.sashCount,
        cornerstones: cuts.cornerstoneCount,
        halfCornerstones: cuts.halfCornerstoneCount,
      },
      quiltSize: size,
      headline: measure.formatSize(size.widthIn, size.lengthIn),
      detail: `Finished size · ${blocks}, ${cuts.settingTriangleCount} setting triangles and ${cuts.cornerTriangleCount} corners`,
      diagrams: [
        createSizedDiagram(
          { ...size, ...createOnPointDrawing(set), description: `${blocks} set on point` },
          measure,
        ),
      ],
      steps: [
        { text: describeSpan(set.across, set, measure), result: `${formatLength(size.widthIn)} wide` },
        { text: describeSpan(set.down, set, measure), result: `${formatLength(size.lengthIn)} long` },
        { text: `${set.across} × ${set.down}, and ${cuts.innerBlockCount} more in between`, result: blocks },
        ...(hasSettingTriangles ? createEdgeTriangleSteps('setting', set, cuts.settingSquare, measure) : []),
        ...createEdgeTriangleSteps('corner', set, cuts.cornerSquare, measure),
        ...createHalfCornerstoneSteps(cuts),
      ],
    };
  },
};
