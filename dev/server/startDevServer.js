import { randomUUID } from 'node:crypto';
import { readConfig } from '../../server/config.js';
import { createServer } from '../../server/createServer.js';
import { MIGRATIONS_DIRECTORY } from '../../server/store/migrationsDirectory.js';
import { openPostgresStore } from '../../server/store/postgresStore.js';
import { consoleMailTransport } from './consoleMailTransport.js';
import { openMemoryStore } from './memoryStore.js';

const DEFAULT_VARIABLES = {
  LOG_LEVEL: 'warn',
  MAIL_FROM: 'app@piecewise.example',
  SUPPORT_EMAIL: 'support@piecewise.example',
  SUPPORT_REQUESTS_PER_HOUR: '600',
  ADDRESS_HASH_SECRET: randomUUID(),
};

/** Starts the real server on loopback with printed mail and, unless DATABASE_URL is set, an in-memory store. */
export async function startDevServer({ port }) {
  const hasDatabase = Boolean(process.env.DATABASE_URL);
  const sectionNames = hasDatabase ? ['http', 'mail', 'database'] : ['http', 'mail'];
  const server = await createServer({
    config: readConfig({ ...DEFAULT_VARIABLES, ...process.env }, sectionNames),
    mailTransport: consoleMailTransport,
    openStore: hasDatabase
      ? options => openPostgresStore({ ...options, migrationsDirectory: MIGRATIONS_DIRECTORY })
      : openMemoryStore,
  });
  const url = await server.listen({ host: '127.0.0.1', port });

  console.log(`Backend: ${url}. Mail is printed here, not sent.`);
  console.log(
    hasDatabase
      ? 'Support requests are stored in the PostgreSQL database at DATABASE_URL.'
      : 'DATABASE_URL is not set: using an in-memory store, which is lost on exit.',
  );
  return server;
}
