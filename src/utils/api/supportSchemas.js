import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../../constants/limits.js';
import {
  DIAGNOSTIC_LABELS,
  MAX_DIAGNOSTIC_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_SUPPORT_MESSAGE_LENGTH,
  SUPPORT_TOPICS,
} from '../../constants/support.js';
import { idSchema } from '../storage/schemas/common.js';

/** Removes NUL and unpaired surrogates, which PostgreSQL cannot store. */
function removeUnstorableCharacters(text) {
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g, '$1');
}

const createTextSchema = maxLength =>
  z
    .string()
    .overwrite(removeUnstorableCharacters)
    .trim()
    .max(maxLength, `Keep it to ${maxLength} characters or fewer`);

/** The fields that the user fills in. The form shows these error messages. */
export const supportFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter your name'),
  email: createTextSchema(MAX_EMAIL_LENGTH).pipe(z.email('Enter an address like name@example.com')),
  topic: z.enum(Object.keys(SUPPORT_TOPICS), 'Choose a topic'),
  message: createTextSchema(MAX_SUPPORT_MESSAGE_LENGTH).min(1, 'Tell us how we can help'),
});

export const diagnosticsSchema = z.object(
  Object.fromEntries(
    Object.keys(DIAGNOSTIC_LABELS).map(name => [name, createTextSchema(MAX_DIAGNOSTIC_LENGTH)]),
  ),
);

/** The body of POST /support. `id` is the idempotency key. */
export const supportSubmissionSchema = supportFormSchema.extend({
  id: idSchema,
  diagnostics: diagnosticsSchema.partial().nullable().default(null),
});

export const supportReceiptSchema = z.object({ id: idSchema, status: z.literal('received') });
