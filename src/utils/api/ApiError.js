/** A failed backend request. `code` is 'timeout', 'unavailable', 'rateLimited' or 'rejected'. */
export class ApiError extends Error {
  constructor(code, { retryAfterMs = 0 } = {}) {
    super(`Backend request failed with code "${code}"`);
    this.name = 'ApiError';
    this.code = code;
    this.isRetryable = code !== 'rejected';
    this.retryAfterMs = retryAfterMs;
  }
}
