import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { waitUntil } from '../waitUntil.js';
import { registerCleanup } from './cleanup.js';

/** `describe` for tests that need PostgreSQL. Without DATABASE_URL they are skipped, and under CI they fail. */
export function describeWithDatabase(name, defineTests) {
  if (process.env.DATABASE_URL) {
    describe(name, defineTests);
  } else if (process.env.CI) {
    test(name, () => {
      throw new Error('DATABASE_URL is required when CI is set');
    });
  } else {
    process.stderr.write(`Database tests skipped because DATABASE_URL is not set: ${name}\n`);
    describe.skip(name, defineTests);
  }
}

/** Names a schema that is dropped after the test. `variables` are the environment variables that select it. */
export function reserveScratchSchema() {
  const schema = `piecewise_test_${randomBytes(6).toString('hex')}`;
  const pool = new pg.Pool({ connectionString: process.env.DATABASE_URL });
  registerCleanup(async () => {
    await pool.query(`DROP SCHEMA IF EXISTS ${schema}, ${schema}_jobs CASCADE`);
    await pool.end();
  });
  const queryRows = async sql => (await pool.query(sql)).rows;

  /** Blocks every query on `table` until `release` is called. */
  async function lockTable(table) {
    const client = await pool.connect();
    registerCleanup(() => client.release(true));
    await client.query(`BEGIN; LOCK TABLE ${schema}.${table}`);
    const blockedLocksSql = `SELECT FROM pg_locks WHERE relation = '${schema}.${table}'::regclass AND NOT granted`;
    return {
      waitForBlockedQuery: () => waitUntil(async () => (await queryRows(blockedLocksSql)).length > 0),
      release: () => client.query('COMMIT'),
    };
  }

  return {
    schema,
    variables: { DATABASE_URL: process.env.DATABASE_URL, DATABASE_SCHEMA: schema, MAIL_RETRY_SECONDS: '1' },
    queryRows,
    lockTable,
  };
}
