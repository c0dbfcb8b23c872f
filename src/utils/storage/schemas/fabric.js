import { z } from 'zod';
import {
  COLOR_FAMILIES,
  CUT_TYPES,
  FABRIC_VALUE_LABELS,
  MAX_FABRIC_QUANTITY,
  MAX_NOTES_LENGTH,
} from '../../../constants/fabrics.js';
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

export const createTextSchema = maxLength =>
  z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);

export const fabricSchema = createRecordSchema({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Give the fabric a name'),
  photoPath: createNullableSchema(photoNameSchema),
  thumbnailPath: createNullableSchema(photoNameSchema),
  // The photo's mean color, as #rrggbb.
  averageColor: createNullableSchema(z.string().regex(/^#[0-9a-f]{6}$/i)),
  colorFamily: createEnumSchema(COLOR_FAMILIES),
  value: createEnumSchema(FABRIC_VALUE_LABELS),
  cutType: createEnumSchema(CUT_TYPES),
  // The size of one of the `quantity` identical copies.
  widthIn: dimensionSchema,
  lengthIn: z
    .number()
    .positive()
    .max(MAX_YARDAGE_IN + EPSILON),
  quantity: z.number().int().min(1).max(MAX_FABRIC_QUANTITY),
  fiber: createTextSchema(MAX_NAME_LENGTH).default(''),
  designerLine: createNullableSchema(createTextSchema(MAX_NAME_LENGTH)),
  notes: createNullableSchema(createTextSchema(MAX_NOTES_LENGTH)),
  projectIds: z.array(idSchema).default([]),
});
