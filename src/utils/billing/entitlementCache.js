import { z } from 'zod';
import { entitlementSchema } from './billing.js';

const CACHE_KEY = 'entitlement';
const HOUR_MS = 3_600_000;
const CACHE_LIFETIME_MS = 72 * HOUR_MS;
/** Network time corrections move a clock back by less than this. */
const CLOCK_TOLERANCE_MS = 5 * 60_000;

const cacheSchema = entitlementSchema.extend({
  checkedAt: z.iso.datetime(),
  // The clock reading at the latest check, successful or not.
  observedAt: z.iso.datetime(),
  // Time elapsed since `checkedAt`. It never decreases.
  ageMs: z.number().nonnegative(),
});

export function createCache(entitlement, nowMs) {
  const now = new Date(nowMs).toISOString();
  return { ...entitlement, checkedAt: now, observedAt: now, ageMs: 0 };
}

/** Advances the cache's age to `nowMs`. A clock that was set back expires it: its true age is unknown. */
export function advanceCache(cache, nowMs) {
  const elapsedMs = nowMs - Date.parse(cache.observedAt);
  const ageMs = elapsedMs < -CLOCK_TOLERANCE_MS ? CACHE_LIFETIME_MS : cache.ageMs + Math.abs(elapsedMs);
  return { ...cache, observedAt: new Date(nowMs).toISOString(), ageMs };
}

export function isCacheActive(cache) {
  return cache !== null && cache.active && cache.ageMs < CACHE_LIFETIME_MS;
}

/** Resolves to null when there is no readable cache; the store's next answer replaces it. */
export async function readCache(storage) {
  try {
    return cacheSchema.parse(JSON.parse(await storage.getItem(CACHE_KEY)));
  } catch {
    return null;
  }
}

export async function writeCache(storage, cache) {
  try {
    await storage.setItem(CACHE_KEY, JSON.stringify(cache));
  } catch {
    // Full storage must not lock a subscriber out. The next check writes again.
  }
}

export function countTrialDaysLeft({ plan, expiresAt }, nowMs) {
  if (plan !== 'trial' || !expiresAt) return null;
  return Math.max(0, Math.ceil((Date.parse(expiresAt) - nowMs) / (24 * HOUR_MS)));
}
