import { z } from 'zod';
import { createRecordSchema, idSchema } from './common.js';

/** A project has at most one, and its id is the project's id. */
export const finishPlanSchema = createRecordSchema({
  projectId: idSchema,
  // Values by field name (see utils/finishing/fields.js). A missing one takes its default.
  choices: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])).default({}),
});
