import { openMemoryStore } from '../../../dev/server/memoryStore.js';
import { readConfig } from '../../../server/config.js';
import { createServer } from '../../../server/createServer.js';
import { registerCleanup } from './cleanup.js';

export const MAIL_VARIABLES = { MAIL_FROM: 'app@example.org', SUPPORT_EMAIL: 'team@example.org' };

/** The real server over the in-memory store, configured by the environment `variables`. */
export async function createTestServer(variables = {}) {
  const logLines = [];
  const mailTransport = { sendMail: jest.fn(), close: jest.fn() };
  let store;
  const server = await createServer({
    config: readConfig({ ...MAIL_VARIABLES, ...variables }, ['http', 'mail']),
    async openStore(options) {
      store = await openMemoryStore(options);
      return store;
    },
    mailTransport,
    logStream: { write: line => logLines.push(line) },
  });
  registerCleanup(() => server.close());

  return {
    server,
    store,
    mailTransport,
    getLog: () => logLines.join(''),
    postJson: (url, payload, options) => server.inject({ method: 'POST', url, payload, ...options }),
  };
}
