import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '../async/createSerialQueue.js';
import { sortAscending } from '../storage/sortRecords.js';
import { setRequestStatus } from './supportRecords.js';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

/**
 * Sends the queued support requests one at a time, oldest first. The server deduplicates by id, so resending
 * after any failure is safe. `state` is a zustand store of `{ activeFlushCount }`.
 */
export function createSupportOutbox({ recordStore, services: { support, network } }) {
  const state = createStore(() => ({ activeFlushCount: 0 }));
  const enqueueTask = createSerialQueue();
  let isRunning = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer;

  function listQueuedRequests() {
    const requests = recordStore.listRecords('supportRequests').filter(({ status }) => status === 'queued');
    return sortAscending(requests, 'createdAt');
  }

  /** Resolves to the request's final status. Rejects if it should stay queued. */
  async function submitRequest({ id, name, email, topic, message, diagnostics }) {
    try {
      await support.submitRequest({ id, name, email, topic, message, diagnostics });
      return 'sent';
    } catch (error) {
      if (error.isRetryable) throw error;
      return 'failed';
    }
  }

  /** Resolves to the delay in ms that the server requires before the next attempt. */
  async function sendQueuedRequests() {
    for (const request of listQueuedRequests()) {
      // The user can delete a request while an earlier one is in flight.
      if (!recordStore.getRecord('supportRequests', request.id)) continue;
      try {
        if (!(await network.isOnline())) break;
        const status = await submitRequest(request);
        await recordStore.runTransaction(transaction => setRequestStatus(transaction, request.id, status));
      } catch (error) {
        // After any other error the request stays queued and does not block the next one.
        if (error.code === 'rateLimited') return error.retryAfterMs;
      }
    }
    return 0;
  }

  function scheduleRetry(minimumDelayMs) {
    clearTimeout(retryTimer);
    if (isRunning && listQueuedRequests().length > 0) {
      retryTimer = setTimeout(flushQueue, Math.max(retryDelayMs, minimumDelayMs));
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    } else {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    }
  }

  /** Attempts every queued request now. It never rejects. */
  async function flushQueue() {
    state.setState(({ activeFlushCount }) => ({ activeFlushCount: activeFlushCount + 1 }));
    scheduleRetry(await enqueueTask(sendQueuedRequests));
    state.setState(({ activeFlushCount }) => ({ activeFlushCount: activeFlushCount - 1 }));
  }

  /** Flushes now, on each reconnection, and with back-off after a failure. Returns a function that stops it. */
  function startSending() {
    isRunning = true;
    const unsubscribe = network.subscribeToReconnect(() => {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      flushQueue();
    });
    flushQueue();
    return function stopSending() {
      isRunning = false;
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }

  return { state, flushQueue, startSending };
}
