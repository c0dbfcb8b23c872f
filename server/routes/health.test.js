import { createTestServer } from '../../test/support/server/testServer.js';

test('answers 200 while the store is reachable', async () => {
  const { server } = await createTestServer();
  expect((await server.inject('/health')).statusCode).toBe(200);
});

test('answers 503 while the store is unreachable', async () => {
  const { server, store } = await createTestServer();
  jest.spyOn(store, 'checkConnection').mockRejectedValue(new Error('Connection refused'));
  expect((await server.inject('/health')).statusCode).toBe(503);
});
