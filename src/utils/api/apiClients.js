import axios from 'axios';
import { ApiError } from './ApiError.js';
import { chatReplySchema } from './chatSchemas.js';
import { supportReceiptSchema } from './supportSchemas.js';

export const REQUEST_TIMEOUT_MS = 20_000;

// These statuses refuse the body itself. Any other, such as a proxy's 403 or 404, can change on a retry.
const REJECTION_STATUSES = [400, 409, 413, 415, 422];

function createApiError(response) {
  if (response?.status === 429) {
    const retryAfterSeconds = Number(response.headers['retry-after']) || 0;
    return new ApiError('rateLimited', { retryAfterMs: retryAfterSeconds * 1000 });
  }
  return new ApiError(REJECTION_STATUSES.includes(response?.status) ? 'rejected' : 'unavailable');
}

/**
 * Returns the ChatClient and SupportClient services. Both reject with an ApiError.
 *   chat.requestReply({ messages, settings? })  resolves to `{ text, link? }`
 *   support.submitRequest(submission)           resolves to `{ id, status }` once the server has stored it
 */
export function createApiClients({ baseUrl, timeoutMs = REQUEST_TIMEOUT_MS }) {
  const http = axios.create({ baseURL: baseUrl });

  async function postJson(path, body, responseSchema) {
    // Android can report axios's own `timeout` as ERR_NETWORK.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await http.post(path, body, { signal: controller.signal });
      // A captive portal also answers 200, so the status alone does not show success.
      return responseSchema.parse(response.data);
    } catch (error) {
      throw controller.signal.aborted ? new ApiError('timeout') : createApiError(error.response);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    chat: { requestReply: request => postJson('/chat', request, chatReplySchema) },
    support: { submitRequest: submission => postJson('/support', submission, supportReceiptSchema) },
  };
}
