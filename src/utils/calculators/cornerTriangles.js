import { getCornerTriangleCuts } from '../piecing/index.js';
import { PIECING_SETTING_NAMES } from './commonFields.js';
import { createEdgeTriangleResult, defineEdgeTriangleFields } from './edgeTriangles.js';

export const cornerTriangles = {
  key: 'corner_triangles',
  title: 'Corner triangles',
  group: 'Blocks and Triangles',
  summary: 'For the corners of an on-point quilt',
  keywords: ['corner setting triangles', 'diagonal set', 'medallion'],
  motif: 'cornerTriangles',
  fields: defineEdgeTriangleFields(4),
  settingNames: PIECING_SETTING_NAMES,

  compute(inputs, measure) {
    const { square } = getCornerTriangleCuts(inputs, inputs.count, measure);
    return createEdgeTriangleResult('corner', inputs, square, measure);
  },
};
