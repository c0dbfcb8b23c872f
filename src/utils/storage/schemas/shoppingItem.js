import { z } from 'zod';
import { COLOR_FAMILIES, CUT_TYPES } from '../../../constants/fabrics.js';
import { createEnumSchema, createNullableSchema, createRecordSchema, idSchema } from './common.js';
import { needSchema } from './need.js';

const sourceSchema = z.object({
  type: z.enum(['calculation', 'finishPlan', 'quiltPlan']),
  id: idSchema,
  role: z.string(),
});

const reservationSchema = z.object({ fabricId: idSchema, areaSqIn: z.number().positive() });

export const shoppingItemSchema = createRecordSchema({
  projectId: createNullableSchema(idSchema),
  description: z.string().trim().min(1).max(200),
  // Unrounded, so that it is rounded once, in the buying unit.
  amountYards: z.number().positive(),
  cutType: createEnumSchema(CUT_TYPES),
  status: z.enum(['to_buy', 'covered', 'bought']),
  colorFamily: createNullableSchema(createEnumSchema(COLOR_FAMILIES)),
  designerLine: createNullableSchema(z.string()),
  need: createNullableSchema(needSchema),
  source: createNullableSchema(sourceSchema),
  reservations: z.array(reservationSchema).default([]),
  coveredByStashId: createNullableSchema(idSchema),
});
