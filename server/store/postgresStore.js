import pg from 'pg';
import { createPool, migrateDatabase, runTransaction } from './database.js';
import { startMailQueue } from './mailQueue.js';

/** Migrates the database and returns the store. It calls `sendSupportMail` at least once for each request. */
export async function openPostgresStore({ database, migrationsDirectory, sendSupportMail, log }) {
  await migrateDatabase(database, migrationsDirectory, log);
  const pool = createPool(database, log);
  const schema = pg.escapeIdentifier(database.schema);

  async function getSupportRequest(id) {
    const { rows } = await pool.query(
      `SELECT id, name, email, topic, message, diagnostics, mailed_at AS "mailedAt"
       FROM ${schema}.support_requests WHERE id = $1`,
      [id],
    );
    return rows[0] ?? null;
  }

  async function mailRequest(id) {
    const request = await getSupportRequest(id);
    if (!request || request.mailedAt) return;
    await sendSupportMail(request);
    await pool.query(`UPDATE ${schema}.support_requests SET mailed_at = now() WHERE id = $1`, [id]);
  }

  const mailQueue = await startMailQueue({ pool, database, mailRequest, log });

  return {
    getSupportRequest,

    /** Commits the row and its mail job together. Resolves to false, changing nothing, if `id` exists. */
    insertSupportRequest({ id, name, email, topic, message, diagnostics }) {
      return runTransaction(pool, async client => {
        const { rowCount } = await client.query(
          `INSERT INTO ${schema}.support_requests (id, name, email, topic, message, diagnostics)
           VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING`,
          [id, name, email, topic, message, diagnostics],
        );
        if (rowCount === 0) return false;
        await mailQueue.enqueueMail(client, id);
        return true;
      });
    },

    /** Atomically increments the counter of `key` on `day` unless it is at `limit`. Resolves to whether it did. */
    async incrementModelUsage({ day, key, limit }) {
      const { rowCount } = await pool.query(
        `INSERT INTO ${schema}.model_usage AS usage (day, counter_key, reply_count) VALUES ($1, $2, 1)
         ON CONFLICT (day, counter_key) DO UPDATE SET reply_count = usage.reply_count + 1
         WHERE usage.reply_count < $3`,
        [day, key, limit],
      );
      return rowCount === 1;
    },

    async deleteModelUsageBefore(day) {
      await pool.query(`DELETE FROM ${schema}.model_usage WHERE day < $1`, [day]);
    },

    async deleteRequestsMailedBefore(date) {
      await pool.query(`DELETE FROM ${schema}.support_requests WHERE mailed_at < $1`, [date]);
    },

    async checkConnection() {
      await pool.query('SELECT 1');
    },

    async close() {
      await mailQueue.stop();
      await pool.end();
    },
  };
}
