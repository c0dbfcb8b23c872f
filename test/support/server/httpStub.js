import { once } from 'node:events';
import { createServer } from 'node:http';
import { registerCleanup } from './cleanup.js';

/** Serves `handleRequest` on loopback until the test ends. Resolves to the base URL. */
export async function startHttpStub(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
