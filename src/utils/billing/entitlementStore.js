import { createStore } from 'zustand/vanilla';
import { applyTimeout } from '../async/timing.js';
import { NO_ENTITLEMENT } from './billing.js';
import { advanceCache, createCache, isCacheActive, readCache, writeCache } from './entitlementCache.js';

export const STORE_TIMEOUT_MS = 10_000;

/**
 * Decides whether the app is unlocked. `state.status` is one of:
 *   checking      no answer yet
 *   active        subscribed, according to the store or a cache under 72 hours old
 *   inactive      the store answered that there is no subscription
 *   unreachable   the store did not answer, and the cache does not apply
 *   unavailable   this build or device has no billing
 */
export function createEntitlementStore({ billing, storage, clock }) {
  const state = createStore(() => ({ status: 'checking', entitlement: NO_ENTITLEMENT }));
  let cache = null;
  // Orders the store's answers, so that a slow check cannot override a later check or a purchase.
  let lastSequenceNumber = 0;
  let acceptedSequenceNumber = 0;

  function createSequenceNumber() {
    lastSequenceNumber += 1;
    return lastSequenceNumber;
  }

  async function loadCache() {
    const storedCache = await readCache(storage);
    cache ??= storedCache;
    if (cache) cache = advanceCache(cache, clock.getTime());
  }

  async function acceptEntitlement(entitlement, sequenceNumber = createSequenceNumber()) {
    acceptedSequenceNumber = sequenceNumber;
    cache = createCache(entitlement, clock.getTime());
    await writeCache(storage, cache);
    state.setState({ status: entitlement.active ? 'active' : 'inactive', entitlement });
  }

  async function fallBackToCache(sequenceNumber) {
    await loadCache();
    if (cache) await writeCache(storage, cache);
    if (sequenceNumber < acceptedSequenceNumber) return;
    state.setState(
      isCacheActive(cache)
        ? { status: 'active', entitlement: cache }
        : { status: 'unreachable', entitlement: NO_ENTITLEMENT },
    );
  }

  async function refreshEntitlement() {
    const sequenceNumber = createSequenceNumber();
    try {
      const entitlement = await applyTimeout(billing.getEntitlement(), STORE_TIMEOUT_MS);
      if (sequenceNumber > acceptedSequenceNumber) await acceptEntitlement(entitlement, sequenceNumber);
    } catch (error) {
      if (error.code === 'unavailable')
        state.setState({ status: 'unavailable', entitlement: NO_ENTITLEMENT });
      else await fallBackToCache(sequenceNumber);
    }
  }

  return {
    state,
    refreshEntitlement,

    /** Unlocks from an unexpired cache first, so that a slow store does not delay the launch. */
    async loadEntitlement() {
      await loadCache();
      if (isCacheActive(cache) && Date.parse(cache.expiresAt) > clock.getTime()) {
        state.setState({ status: 'active', entitlement: cache });
      }
      await refreshEntitlement();
    },

    /** Resolves to 'success', 'cancelled' or 'pending'. Rejects with a BillingError. */
    async purchasePlan(planId) {
      const result = await billing.purchase(planId);
      if (result.outcome === 'success') await acceptEntitlement(result.entitlement);
      return result.outcome;
    },

    /** Resolves to whether an active subscription was found. Rejects with a BillingError. */
    async restorePurchases() {
      const entitlement = await billing.restore();
      await acceptEntitlement(entitlement);
      return entitlement.active;
    },
  };
}
