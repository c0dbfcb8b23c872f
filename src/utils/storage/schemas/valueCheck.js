import { z } from 'zod';
import { MAX_PIN_COUNT, PATCH_SIZES } from '../../../constants/valueCheck.js';
import {
  createEnumSchema,
  createNullableSchema,
  createRecordSchema,
  idSchema,
  photoNameSchema,
} from './common.js';

const pinSchema = z.object({
  number: z.number().int().min(1).max(MAX_PIN_COUNT),
  // The patch's center, as fractions of the photo's width and height.
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  size: createEnumSchema(PATCH_SIZES),
  lightness: z.number().min(0).max(100),
});

export const valueCheckSchema = createRecordSchema({
  projectId: createNullableSchema(idSchema),
  originalPath: photoNameSchema,
  grayscalePath: photoNameSchema,
  aspectRatio: z.number().positive().default(1),
  spreadScore: z.number().min(0).max(100),
  verdict: z.enum(['blends', 'contrasts']),
  pins: z.array(pinSchema).max(MAX_PIN_COUNT).default([]),
});
