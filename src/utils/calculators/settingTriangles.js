import { getSettingTriangleCuts } from '../piecing/index.js';
import { PIECING_SETTING_NAMES } from './commonFields.js';
import { createEdgeTriangleResult, defineEdgeTriangleFields } from './edgeTriangles.js';

export const settingTriangles = {
  key: 'setting_triangles',
  title: 'Setting triangles',
  group: 'Blocks and Triangles',
  summary: 'For the sides of an on-point quilt',
  keywords: ['side triangles', 'edge triangles', 'diagonal set'],
  motif: 'settingTriangles',
  fields: defineEdgeTriangleFields(14),
  settingNames: PIECING_SETTING_NAMES,

  compute(inputs, measure) {
    const { square } = getSettingTriangleCuts(inputs, inputs.count, measure);
    return createEdgeTriangleResult('setting', inputs, square, measure);
  },
};
