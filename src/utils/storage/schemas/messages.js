import { z } from 'zod';
import { CHAT_FAILURE_MESSAGES } from '../../../constants/chat.js';
import { SUPPORT_TOPICS } from '../../../constants/support.js';
import { chatLinkSchema } from '../../api/chatSchemas.js';
import { diagnosticsSchema } from '../../api/supportSchemas.js';
import { createEnumSchema, createNullableSchema, createRecordSchema } from './common.js';

export const chatMessageSchema = createRecordSchema({
  role: z.enum(['user', 'guide']),
  text: z.string(),
  status: z.enum(['sending', 'sent', 'failed']),
  // Orders the thread. `createdAt` cannot, because the phone's clock can move backward.
  sequence: z.int().nonnegative().default(0),
  failureCode: createNullableSchema(createEnumSchema(CHAT_FAILURE_MESSAGES)),
  link: createNullableSchema(chatLinkSchema),
});

export const supportRequestSchema = createRecordSchema({
  name: z.string(),
  email: z.string(),
  topic: createEnumSchema(SUPPORT_TOPICS),
  message: z.string(),
  includeDiagnostics: z.boolean(),
  diagnostics: createNullableSchema(diagnosticsSchema),
  status: z.enum(['draft', 'queued', 'sent', 'failed']),
});
