import { describeApiClientsContract } from '../../../test/contracts/apiClientsContract.js';
import { CHAT_REQUEST, SUPPORT_SUBMISSION } from '../../../test/support/apiSamples.js';
import { startHttpStub } from '../../../test/support/server/httpStub.js';
import { createTestServer } from '../../../test/support/server/testServer.js';
import { createApiClients } from './apiClients.js';

async function submitToStub(handleRequest) {
  const { support } = createApiClients({ baseUrl: await startHttpStub(handleRequest) });
  return support.submitRequest(SUPPORT_SUBMISSION);
}

describeApiClientsContract('axios and the real server', async () => {
  const { server } = await createTestServer();
  return createApiClients({ baseUrl: await server.listen({ host: '127.0.0.1', port: 0 }) });
});

test.each([
  [400, false],
  [409, false],
  [413, false],
  [403, true],
  [404, true],
  [408, true],
  [500, true],
  [503, true],
])('status %i gives isRetryable %s', async (status, isRetryable) => {
  const result = submitToStub((request, response) => response.writeHead(status).end());
  await expect(result).rejects.toMatchObject({ isRetryable });
});

test('status 429 carries the Retry-After delay', async () => {
  const result = submitToStub((request, response) => response.writeHead(429, { 'Retry-After': '42' }).end());
  await expect(result).rejects.toMatchObject({
    code: 'rateLimited',
    isRetryable: true,
    retryAfterMs: 42_000,
  });
});

test('an HTML page with status 200 is a retryable failure', async () => {
  const result = submitToStub((request, response) => response.end('<h1>Sign in to this network</h1>'));
  await expect(result).rejects.toMatchObject({ code: 'unavailable', isRetryable: true });
});

test('a reset connection is a retryable failure', async () => {
  const result = submitToStub(request => request.socket.destroy());
  await expect(result).rejects.toMatchObject({ code: 'unavailable', isRetryable: true });
});

test('a request without a response times out', async () => {
  const { chat } = createApiClients({ baseUrl: await startHttpStub(() => {}), timeoutMs: 50 });
  await expect(chat.requestReply(CHAT_REQUEST)).rejects.toMatchObject({ code: 'timeout' });
});
