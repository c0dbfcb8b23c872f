import { createHmac } from 'node:crypto';
import { applyTimeout } from '../src/utils/async/timing.js';

const TOTAL_COUNTER_KEY = 'total';

/** A slow database must leave the guide time to answer within the app's request timeout. */
const RESERVATION_TIMEOUT_MS = 2000;

export const formatUtcDay = date => date.toISOString().slice(0, 10);

async function incrementCounters({ store, model, address, now }) {
  const day = formatUtcDay(now);
  // The secret is not in the database, and `day` makes the hashes of one address differ between days.
  const addressKey = createHmac('sha256', model.addressHashSecret).update(`${day} ${address}`).digest('hex');
  // The address is counted first, so that a client past its own limit cannot consume the total.
  return (
    (await store.incrementModelUsage({ day, key: addressKey, limit: model.dailyLimitPerAddress })) &&
    (await store.incrementModelUsage({ day, key: TOTAL_COUNTER_KEY, limit: model.dailyLimit }))
  );
}

/** Counts one model reply against both daily limits. Resolves to false if either is reached or the store fails. */
export async function reserveModelCall({ store, log, model, address, now }) {
  try {
    return await applyTimeout(incrementCounters({ store, model, address, now }), RESERVATION_TIMEOUT_MS);
  } catch (error) {
    log.error({ err: error }, 'Model quota check failed');
    return false;
  }
}
