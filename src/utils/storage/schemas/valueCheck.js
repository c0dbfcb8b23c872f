import { z } from 'zod';
import { createNullableSchema, createRecordSchema, idSchema, photoNameSchema } from './common.js';

export const valueCheckSchema = createRecordSchema({
  projectId: createNullableSchema(idSchema),
  originalPath: photoNameSchema,
  grayscalePath: photoNameSchema,
  spreadScore: z.number().min(0).max(100),
  verdict: z.enum(['blends', 'contrasts']),
});
