import { getFieldErrors } from '../../src/utils/api/getFieldErrors.js';

const ERRORS_BY_STATUS = {
  400: { code: 'invalid_request', message: 'The request body is not valid.' },
  404: { code: 'not_found', message: 'No such route.' },
  409: { code: 'id_conflict', message: 'A different request is already stored under this id.' },
  413: { code: 'body_too_large', message: 'The request body exceeds the size limit.' },
  415: { code: 'unsupported_media_type', message: 'Content-Type must be application/json.' },
  429: { code: 'rate_limited', message: 'Too many requests. Retry after the delay in Retry-After.' },
  500: { code: 'internal_error', message: 'The request failed. It is safe to retry.' },
  503: { code: 'unavailable', message: 'The database is unavailable.' },
};

/** `statusCode` is a key of ERRORS_BY_STATUS. `fields` maps the paths of invalid fields to messages. */
export class HttpError extends Error {
  constructor(statusCode, fields) {
    super(ERRORS_BY_STATUS[statusCode].message);
    this.name = 'HttpError';
    this.statusCode = statusCode;
    this.fields = fields;
  }
}

/** Returns the body of `request` as parsed by `schema`, or throws a 400. */
export function parseBody(request, schema) {
  const result = schema.safeParse(request.body ?? {});
  if (!result.success) throw new HttpError(400, getFieldErrors(result.error));
  return result.data;
}

export function handleError(error, request, reply) {
  const statusCode = error.statusCode in ERRORS_BY_STATUS ? error.statusCode : 500;
  if (statusCode === 500) request.log.error({ err: error }, 'Request failed');
  reply.code(statusCode).send({ error: { ...ERRORS_BY_STATUS[statusCode], fields: error.fields } });
}

export function handleNotFound() {
  throw new HttpError(404);
}
