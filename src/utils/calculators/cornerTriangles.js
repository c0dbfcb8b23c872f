import { getCornerTriangleCuts } from '../piecing/index.js';
import {
  BLOCK_FIELD,
  defineCountField,
  EDGE_CORNERSTONES_FIELD,
  OPTIONAL_SASHING_FIELD,
  PIECING_SETTING_NAMES,
} from './commonFields.js';
import { createEdgeTriangleResult } from './edgeTriangles.js';

export const cornerTriangles = {
  key: 'corner_triangles',
  title: 'Corner triangles',
  group: 'Blocks and Triangles',
  summary: 'For the corners of an on-point quilt',
  keywords: ['corner setting triangles', 'diagonal set', 'medallion'],
  motif: 'cornerTriangles',
  fields: [BLOCK_FIELD, defineCountField(4, ['triangles']), OPTIONAL_SASHING_FIELD, EDGE_CORNERSTONES_FIELD],
  settingNames: PIECING_SETTING_NAMES,

  compute(inputs, measure) {
    const { square } = getCornerTriangleCuts(inputs, inputs.count, measure);
    return createEdgeTriangleResult('corner', inputs, square, measure);
  },
};
