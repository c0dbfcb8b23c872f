import { supportSubmissionSchema } from '../../src/utils/api/supportSchemas.js';
import { HttpError, parseBody } from '../http/errors.js';

const BODY_LIMIT_BYTES = 64 * 1024;

export function registerSupportRoute(server, { config, store }) {
  const rateLimit = { max: config.http.supportRequestsPerHour, timeWindow: '1 hour' };

  server.post('/support', { bodyLimit: BODY_LIMIT_BYTES, config: { rateLimit } }, async (request, reply) => {
    const submission = parseBody(request, supportSubmissionSchema);
    const isInserted = await store.insertSupportRequest(submission);
    if (!isInserted) {
      const stored = await store.getSupportRequest(submission.id);
      if (stored.email !== submission.email || stored.message !== submission.message)
        throw new HttpError(409);
    }
    reply.code(isInserted ? 201 : 200);
    return { id: submission.id, status: 'received' };
  });
}
