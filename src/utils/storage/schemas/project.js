import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../../../constants/limits.js';
import { PROJECT_STATUS_LABELS } from '../../../constants/projects.js';
import {
  createEnumSchema,
  createRecordSchema,
  dimensionSchema,
  idSchema,
  timestampSchema,
} from './common.js';

export const projectNameSchema = z
  .string()
  .trim()
  .min(1, 'Give the quilt a name')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`);

export const projectSchema = createRecordSchema({
  name: projectNameSchema,
  finishedWidthIn: dimensionSchema,
  finishedLengthIn: dimensionSchema,
  status: createEnumSchema(PROJECT_STATUS_LABELS),
  updatedAt: timestampSchema,
});

export const checklistItemSchema = createRecordSchema({
  projectId: idSchema,
  text: z.string().min(1).max(200),
  done: z.boolean(),
  order: z.number().int(),
  builtIn: z.boolean(),
});
