import { getSettingTriangleCuts } from '../piecing/index.js';
import {
  BLOCK_FIELD,
  defineCountField,
  EDGE_CORNERSTONES_FIELD,
  OPTIONAL_SASHING_FIELD,
  PIECING_SETTING_NAMES,
} from './commonFields.js';
import { createEdgeTriangleResult } from './edgeTriangles.js';

export const settingTriangles = {
  key: 'setting_triangles',
  title: 'Setting triangles',
  group: 'Blocks and Triangles',
  summary: 'For the sides of an on-point quilt',
  keywords: ['side triangles', 'edge triangles', 'diagonal set'],
  motif: 'settingTriangles',
  fields: [BLOCK_FIELD, defineCountField(14, ['triangles']), OPTIONAL_SASHING_FIELD, EDGE_CORNERSTONES_FIELD],
  settingNames: PIECING_SETTING_NAMES,

  compute(inputs, measure) {
    const { square } = getSettingTriangleCuts(inputs, inputs.count, measure);
    return createEdgeTriangleResult('setting', inputs, square, measure);
  },
};
