// Production entry point: `npm run server`.
import { readConfig } from './config.js';
import { createServer } from './createServer.js';
import { createSmtpTransport } from './mail/smtpTransport.js';
import { MIGRATIONS_DIRECTORY } from './store/migrationsDirectory.js';
import { openPostgresStore } from './store/postgresStore.js';

/** Longer than the slowest chat reply, and shorter than the 30 s that orchestrators usually allow. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function stopServer(server, signal) {
  server.log.info({ signal }, 'Shutting down');
  setTimeout(() => {
    server.log.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}

async function startServer() {
  const config = readConfig(process.env, ['http', 'database', 'mail', 'smtp']);
  const server = await createServer({
    config,
    mailTransport: createSmtpTransport(config.smtp),
    openStore: options => openPostgresStore({ ...options, migrationsDirectory: MIGRATIONS_DIRECTORY }),
  });
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => stopServer(server, signal));
  await server.listen({
    host: config.http.host,
    port: config.http.port,
    listenTextResolver: () => `Listening on port ${server.server.address().port}`,
  });
}

try {
  await startServer();
} catch (error) {
  // A refused dual-stack connection is an AggregateError with an empty message.
  console.error(`The server did not start. ${error.message || error.code}`);
  process.exit(1);
}
