import { z } from 'zod';
import { MAX_DIMENSION_IN } from '../../../constants/limits.js';
import { EPSILON } from '../../measure/index.js';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const timestampSchema = z.iso.datetime();
export const dimensionSchema = z
  .number()
  .positive()
  .max(MAX_DIMENSION_IN + EPSILON);

/** A file name inside the app's photo directory. Paths are never stored: the iOS container moves. */
export const photoNameSchema = z.string().regex(/^[\w-]{1,80}\.(jpg|png)$/);

export const createEnumSchema = table => z.enum(Object.keys(table));
export const createNullableSchema = schema => schema.nullable().default(null);
export const createRecordSchema = shape => z.object({ id: idSchema, createdAt: timestampSchema, ...shape });
