import { z } from 'zod';
import { MAX_CHAT_CONTEXT_MESSAGES, MAX_QUESTION_LENGTH, MAX_REPLY_LENGTH } from '../../constants/chat.js';
import { settingValuesSchema } from '../storage/schemas/settings.js';

export const questionSchema = z
  .string()
  .trim()
  .min(1, 'Type a question')
  .max(MAX_QUESTION_LENGTH, `Keep it to ${MAX_QUESTION_LENGTH} characters or fewer`);

const messageSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('user'), text: questionSchema }),
  z.object({ role: z.literal('guide'), text: z.string().max(MAX_REPLY_LENGTH) }),
]);

/** The body of POST /chat. */
export const chatRequestSchema = z.object({
  messages: z
    .array(z.unknown())
    .max(MAX_CHAT_CONTEXT_MESSAGES)
    // The pipe rejects an oversized array before validating its elements.
    .pipe(z.array(messageSchema))
    .refine(messages => messages.at(-1)?.role === 'user', 'The last message must have the role "user"'),
  settings: settingValuesSchema.partial().optional(),
});

export const chatLinkSchema = z.object({
  label: z.string().min(1),
  route: z.string().min(1),
  params: z.record(z.string(), z.unknown()).optional(),
});

export const chatReplySchema = z.object({ text: z.string().min(1), link: chatLinkSchema.nullish() });
