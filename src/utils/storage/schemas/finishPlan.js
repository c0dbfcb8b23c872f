import { createRecordSchema, idSchema } from './common.js';

/** A project has at most one, and its id is the project's id. */
export const finishPlanSchema = createRecordSchema({ projectId: idSchema });
