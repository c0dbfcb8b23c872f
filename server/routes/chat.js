import { MAX_REPLY_LENGTH } from '../../src/constants/chat.js';
import { chatRequestSchema } from '../../src/utils/api/chatSchemas.js';
import { parseBody } from '../http/errors.js';
import { getClientAddress } from '../http/getClientAddress.js';
import { reserveModelCall } from '../modelQuota.js';

const BODY_LIMIT_BYTES = 256 * 1024;

export function registerChatRoute(server, { config, store, guide }) {
  const rateLimit = { max: config.http.chatRequestsPerMinute, timeWindow: '1 minute' };

  server.post('/chat', { bodyLimit: BODY_LIMIT_BYTES, config: { rateLimit } }, async request => {
    const { messages, settings } = parseBody(request, chatRequestSchema);
    const { log } = request;
    const { text, link } = await guide.answerChat({
      messages,
      settings,
      reserveModelCall: () =>
        reserveModelCall({
          store,
          log,
          model: config.model,
          address: getClientAddress(request),
          now: new Date(),
        }),
      onModelError: error => log.warn({ err: error }, 'Model call failed; using the built-in guide'),
    });
    // Clients send the reply back as context, so it must satisfy chatRequestSchema.
    return { text: text.slice(0, MAX_REPLY_LENGTH), link };
  });
}
