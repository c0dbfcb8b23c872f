import { SUPPORT_RETENTION_DAYS } from '../../src/constants/support.js';
import { formatUtcDay } from '../modelQuota.js';

const HOUR_MS = 3_600_000;
const SUPPORT_RETENTION_MS = SUPPORT_RETENTION_DAYS * 24 * HOUR_MS;

export async function deleteExpiredRows(store, now) {
  await store.deleteRequestsMailedBefore(new Date(now.getTime() - SUPPORT_RETENTION_MS));
  await store.deleteModelUsageBefore(formatUtcDay(now));
}

/** Deletes expired rows now and every hour. Resolves to a function that stops the timer. */
export async function startRetentionTimer({ store, log }) {
  const runCleanup = () =>
    deleteExpiredRows(store, new Date()).catch(error =>
      log.error({ err: error }, 'Retention cleanup failed'),
    );
  await runCleanup();
  const timer = setInterval(runCleanup, HOUR_MS);
  return () => clearInterval(timer);
}
