import { z } from 'zod';
import { createRecordSchema } from './common.js';

export const chatMessageSchema = createRecordSchema({
  role: z.enum(['user', 'guide']),
  text: z.string(),
  status: z.enum(['sending', 'sent', 'failed']),
});

export const supportRequestSchema = createRecordSchema({
  name: z.string(),
  email: z.string(),
  topic: z.enum(['billing', 'calculators', 'bug', 'other']),
  message: z.string(),
  includeDiagnostics: z.boolean(),
  status: z.enum(['draft', 'queued', 'sent', 'failed']),
});
