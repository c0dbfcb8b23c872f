import { SUPPORT_SUBMISSION } from '../support/apiSamples.js';
import { registerCleanup } from '../support/server/cleanup.js';
import { waitUntil } from '../support/waitUntil.js';

const USAGE = { day: '2027-01-08', key: 'total', limit: 1 };
const FUTURE_DATE = new Date('2100-01-01');

const runConcurrently = (count, task) => Promise.all(Array.from({ length: count }, task));

export const createLogMock = () => ({ info: jest.fn(), warn: jest.fn(), error: jest.fn() });

/** `openStore({ sendSupportMail, log })` resolves to an empty store. */
export function describeServerStoreContract(name, openStore) {
  describe(`Server store contract: ${name}`, () => {
    let store;
    let sendSupportMail;
    const getRequest = () => store.getSupportRequest(SUPPORT_SUBMISSION.id);
    const waitUntilMailed = () => waitUntil(async () => (await getRequest()).mailedAt);

    beforeEach(async () => {
      sendSupportMail = jest.fn();
      store = await openStore({ sendSupportMail, log: createLogMock() });
      registerCleanup(store.close);
    });

    test('passes the connection check', async () => {
      await expect(store.checkConnection()).resolves.toBeUndefined();
    });

    test('returns a request exactly as it was inserted', async () => {
      const request = {
        ...SUPPORT_SUBMISSION,
        message: "2⅝ yd 🧵\n'); DROP TABLE support_requests; --",
        diagnostics: { appVersion: '1.0.0' },
      };
      await store.insertSupportRequest(request);
      expect(await getRequest()).toMatchObject(request);
    });

    test('inserts and mails concurrent copies of a request once', async () => {
      const results = await runConcurrently(10, () => store.insertSupportRequest(SUPPORT_SUBMISSION));
      await waitUntilMailed();
      expect(results.filter(Boolean)).toHaveLength(1);
      expect(sendSupportMail.mock.calls).toEqual([[expect.objectContaining(SUPPORT_SUBMISSION)]]);
    });

    test('retries mail after a failure', async () => {
      sendSupportMail.mockRejectedValueOnce(new Error('Connection refused'));
      await store.insertSupportRequest(SUPPORT_SUBMISSION);
      await waitUntilMailed();
      expect(sendSupportMail).toHaveBeenCalledTimes(2);
    });

    test('deletes a request mailed before the cutoff', async () => {
      await store.insertSupportRequest(SUPPORT_SUBMISSION);
      await waitUntilMailed();
      await store.deleteRequestsMailedBefore(FUTURE_DATE);
      expect(await getRequest()).toBeNull();
    });

    test('keeps a request mailed after the cutoff', async () => {
      await store.insertSupportRequest(SUPPORT_SUBMISSION);
      await waitUntilMailed();
      await store.deleteRequestsMailedBefore(new Date(0));
      expect(await getRequest()).not.toBeNull();
    });

    test('never deletes an unmailed request', async () => {
      sendSupportMail.mockRejectedValue(new Error('Connection refused'));
      await store.insertSupportRequest(SUPPORT_SUBMISSION);
      await store.deleteRequestsMailedBefore(FUTURE_DATE);
      expect(await getRequest()).toMatchObject({ mailedAt: null });
    });

    test('grants exactly `limit` concurrent usage increments', async () => {
      const results = await runConcurrently(30, () => store.incrementModelUsage({ ...USAGE, limit: 7 }));
      expect(results.filter(Boolean)).toHaveLength(7);
    });

    test.each([{ day: '2027-01-09' }, { key: 'other' }])('counts usage separately for %j', async override => {
      await store.incrementModelUsage(USAGE);
      expect(await store.incrementModelUsage({ ...USAGE, ...override })).toBe(true);
    });

    test.each([
      ['2027-01-08', false],
      ['2027-01-09', true],
    ])('deleting usage before %s resets the counter of 2027-01-08: %s', async (day, isReset) => {
      await store.incrementModelUsage(USAGE);
      await store.deleteModelUsageBefore(day);
      expect(await store.incrementModelUsage(USAGE)).toBe(isReset);
    });
  });
}
