import fc from 'fast-check';
import { SUPPORT_SUBMISSION } from '../../../test/support/apiSamples.js';
import { createTestBackendServices } from '../../../test/support/backendServices.js';
import { createTestStore } from '../../../test/support/createTestStore.js';
import { deferNextResponse } from '../../../test/support/fakeBackend.js';
import { ApiError } from '../api/ApiError.js';
import { deleteRecord } from '../storage/changes.js';
import { createSupportOutbox } from './supportOutbox.js';
import { queueRequest } from './supportRecords.js';

const MINUTE_MS = 60_000;

/** Returns a stopped outbox with a queued request for each of `ids`, and enables fake timers. */
async function createSubject(ids = ['a']) {
  jest.useRealTimers();
  const recordStore = await createTestStore();
  for (const id of ids) {
    await recordStore.runTransaction(transaction =>
      queueRequest(transaction, { ...SUPPORT_SUBMISSION, id, includeDiagnostics: false }),
    );
  }
  const services = createTestBackendServices();
  jest.useFakeTimers({ now: 0 });
  return {
    recordStore,
    outbox: createSupportOutbox({ recordStore, services }),
    network: services.network,
    submitRequest: services.support.submitRequest,
    getStatuses: () => ids.map(id => recordStore.getRecord('supportRequests', id).status),
  };
}

async function runOutbox(outbox, durationMs = 0) {
  const stopSending = outbox.startSending();
  await jest.advanceTimersByTimeAsync(durationMs);
  return stopSending;
}

/** Makes every call fail with `error`. Returns an array that collects the time of each call in seconds. */
function recordFailedAttempts(submitRequest, error) {
  const attemptSeconds = [];
  submitRequest.mockImplementation(async () => {
    attemptSeconds.push(Date.now() / 1000);
    throw error;
  });
  return attemptSeconds;
}

afterEach(() => jest.useRealTimers());

test('sends the queued requests on start', async () => {
  const { outbox, getStatuses } = await createSubject(['a', 'b']);
  await runOutbox(outbox);
  expect(getStatuses()).toEqual(['sent', 'sent']);
});

test('waits while offline and sends on reconnection', async () => {
  const { outbox, network, getStatuses } = await createSubject();
  network.setOnline(false);
  await runOutbox(outbox, 10 * MINUTE_MS);
  expect(getStatuses()).toEqual(['queued']);
  network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(getStatuses()).toEqual(['sent']);
});

test('doubles the retry delay from 2 s up to 5 minutes', async () => {
  const { outbox, submitRequest } = await createSubject();
  const attemptSeconds = recordFailedAttempts(submitRequest, new ApiError('unavailable'));
  await runOutbox(outbox, 20 * MINUTE_MS);
  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test('a rate limit delays the whole queue by Retry-After', async () => {
  const { outbox, submitRequest } = await createSubject(['a', 'b']);
  const attemptSeconds = recordFailedAttempts(
    submitRequest,
    new ApiError('rateLimited', { retryAfterMs: 45_000 }),
  );
  await runOutbox(outbox, MINUTE_MS);
  expect(attemptSeconds).toEqual([0, 45]);
});

test('a rejected request is failed and not retried', async () => {
  const { outbox, submitRequest, getStatuses } = await createSubject();
  submitRequest.mockRejectedValueOnce(new ApiError('rejected'));
  await runOutbox(outbox, 10 * MINUTE_MS);
  expect(getStatuses()).toEqual(['failed']);
  expect(submitRequest).toHaveBeenCalledTimes(1);
});

test('a request that stays queued does not block the next', async () => {
  const { outbox, submitRequest, getStatuses } = await createSubject(['a', 'b']);
  submitRequest.mockRejectedValueOnce(new ApiError('unavailable'));
  await outbox.flushQueue();
  expect(getStatuses()).toEqual(['queued', 'sent']);
});

test('concurrent flushes send a request once', async () => {
  const { outbox, submitRequest } = await createSubject();
  await Promise.all([outbox.flushQueue(), outbox.flushQueue()]);
  expect(submitRequest.mock.calls).toEqual([[{ ...SUPPORT_SUBMISSION, id: 'a' }]]);
});

test('requests deleted during a flush are neither sent nor recreated', async () => {
  const { outbox, recordStore, submitRequest } = await createSubject(['a', 'b']);
  const resolveFirstRequest = deferNextResponse(submitRequest);
  await runOutbox(outbox);
  await recordStore.runTransaction(() => ['a', 'b'].map(id => deleteRecord('supportRequests', id)));
  resolveFirstRequest();
  await jest.advanceTimersByTimeAsync(0);
  expect(submitRequest).toHaveBeenCalledTimes(1);
  expect(recordStore.listRecords('supportRequests')).toEqual([]);
});

test('a stopped outbox does not retry', async () => {
  const { outbox, submitRequest } = await createSubject();
  const attemptSeconds = recordFailedAttempts(submitRequest, new ApiError('timeout'));
  const stopSending = await runOutbox(outbox);
  stopSending();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(attemptSeconds).toEqual([0]);
});

test('after any sequence of retryable failures, each request succeeds exactly once', async () => {
  const failureCodes = fc.array(fc.constantFrom('timeout', 'unavailable', 'rateLimited'));
  await fc.assert(
    fc.asyncProperty(failureCodes, async codes => {
      const { outbox, submitRequest, getStatuses } = await createSubject(['a', 'b', 'c']);
      for (const code of codes) submitRequest.mockRejectedValueOnce(new ApiError(code));
      await runOutbox(outbox, 60 * MINUTE_MS);
      expect(getStatuses()).toEqual(['sent', 'sent', 'sent']);
      expect(submitRequest).toHaveBeenCalledTimes(codes.length + 3);
    }),
    { numRuns: 40 },
  );
});
