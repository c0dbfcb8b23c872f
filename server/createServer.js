import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { createGuide } from './guide/index.js';
import { disableKeepAliveOnClose } from './http/disableKeepAliveOnClose.js';
import { getClientAddress } from './http/getClientAddress.js';
import { handleError, handleNotFound } from './http/errors.js';
import { logResponse, serializeError } from './http/logging.js';
import { createSupportMail } from './mail/supportMail.js';
import { registerChatRoute } from './routes/chat.js';
import { registerHealthRoute } from './routes/health.js';
import { registerSupportRoute } from './routes/support.js';
import { startRetentionTimer } from './store/retention.js';

const REQUEST_TIMEOUT_MS = 20_000;

/**
 * Returns a Fastify instance that is not listening yet. Closing it also closes the store and the transport.
 *   config         from readConfig
 *   openStore      `({ database, sendSupportMail, log })` resolves to a store (see postgresStore.js)
 *   mailTransport  a Nodemailer transport
 *   logStream      receives the JSON log lines; the default is stdout
 */
export async function createServer({ config, openStore, mailTransport, logStream }) {
  const server = Fastify({
    trustProxy: config.http.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    logger: { level: config.http.logLevel, stream: logStream, serializers: { err: serializeError } },
    // Fastify's own request lines contain the client's address and the URL.
    logController: new LogController({ disableRequestLogging: true }),
  });
  const { log } = server;

  const store = await openStore({
    database: config.database,
    sendSupportMail: request => mailTransport.sendMail(createSupportMail(request, config.mail)),
    log,
  });
  const stopRetentionTimer = await startRetentionTimer({ store, log });
  server.addHook('onClose', async () => {
    stopRetentionTimer();
    await store.close();
    mailTransport.close();
  });

  disableKeepAliveOnClose(server);
  server.addHook('onResponse', logResponse);
  server.removeContentTypeParser('text/plain');
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleNotFound);
  await server.register(rateLimit, { global: false, keyGenerator: getClientAddress });

  const guide = createGuide({ model: config.model?.connection ?? null });
  registerHealthRoute(server, { store });
  registerChatRoute(server, { config, store, guide });
  registerSupportRoute(server, { config, store });
  await server.ready();
  return server;
}
