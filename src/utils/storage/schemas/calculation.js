import { z } from 'zod';
import { createNullableSchema, createRecordSchema, idSchema } from './common.js';
import { settingValuesSchema } from './settings.js';

export const calculationSchema = createRecordSchema({
  projectId: createNullableSchema(idSchema),
  calculatorKey: z.string().min(1),
  inputs: z.record(z.string(), z.unknown()),
  // The settings in force when it was saved, so that it reopens with the same answer.
  settings: settingValuesSchema.partial(),
  results: z.object({ headline: z.string(), detail: z.string(), values: z.record(z.string(), z.unknown()) }),
  label: z.string().min(1),
});
