import { z } from 'zod';
import { COLOR_FAMILIES, CUT_TYPES, FABRIC_VALUE_LABELS } from '../../../constants/fabrics.js';
import { MAX_NAME_LENGTH, MAX_YARDAGE_IN } from '../../../constants/limits.js';
import { EPSILON } from '../../measure/index.js';
import {
  createEnumSchema,
  createNullableSchema,
  createRecordSchema,
  dimensionSchema,
  idSchema,
  photoNameSchema,
} from './common.js';

export const fabricSchema = createRecordSchema({
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  photoPath: createNullableSchema(photoNameSchema),
  thumbnailPath: createNullableSchema(photoNameSchema),
  // The photo's mean color, as #rrggbb.
  averageColor: createNullableSchema(z.string().regex(/^#[0-9a-f]{6}$/i)),
  colorFamily: createEnumSchema(COLOR_FAMILIES),
  value: createEnumSchema(FABRIC_VALUE_LABELS),
  cutType: createEnumSchema(CUT_TYPES),
  widthIn: dimensionSchema,
  lengthIn: z
    .number()
    .positive()
    .max(MAX_YARDAGE_IN + EPSILON),
  quantity: z.number().int().min(1).max(9999),
  fiber: z.string().max(MAX_NAME_LENGTH).default(''),
  designerLine: createNullableSchema(z.string().max(MAX_NAME_LENGTH)),
  notes: createNullableSchema(z.string().max(2000)),
  projectIds: z.array(idSchema).default([]),
});
