function listStackFrames({ stack = '', message = '' }) {
  return stack
    .replace(message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '))
    .map(line => line.trim());
}

/** Omits the message of `error`: PostgreSQL, SMTP servers and model providers quote user input in theirs. */
export function serializeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    status: error.responseCode ?? error.status,
    stack: listStackFrames(error),
  };
}

/** An onResponse hook. It logs the route's pattern, because the URL itself is user input. */
export function logResponse(request, reply, done) {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'Request completed',
  );
  done();
}
