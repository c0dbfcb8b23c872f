import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';
import { installMailQueue } from './mailQueue.js';

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;

export function createPool({ url }, log) {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // An unhandled 'error' event ends the process. The pool forwards only those of idle clients.
  const logConnectionError = error => log.error({ err: error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

/** Resolves to the result of `runQueries(client)` after the commit. */
export async function runTransaction(pool, runQueries) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error closes the connection, which rolls the transaction back.
    client.release(error);
    throw error;
  }
}

/** Creates `schema` if it is missing, applies the pending migrations and installs the job queue. */
export async function migrateDatabase({ url, schema }, migrationsDirectory, log) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    // node-pg-migrate's own lock fails when it is held. This one waits, so instances can start together.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [`${schema}.migrations`]);
    await runMigrations({
      dbClient: client,
      dir: migrationsDirectory,
      direction: 'up',
      schema,
      createSchema: true,
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      logger: log,
    });
    await installMailQueue(client, schema);
  } finally {
    await client.end();
  }
}
