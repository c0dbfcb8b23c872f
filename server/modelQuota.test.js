import fc from 'fast-check';
import { openMemoryStore } from '../dev/server/memoryStore.js';
import { reserveModelCall } from './modelQuota.js';

const MODEL = { dailyLimit: 5, dailyLimitPerAddress: 2, addressHashSecret: 'secret' };
const ADDRESSES = ['192.0.2.1', '192.0.2.2', '192.0.2.3', '192.0.2.4'];

function reserveCall(store, options) {
  const now = new Date('2027-01-08T23:59:00Z');
  return reserveModelCall({
    store,
    log: { error: jest.fn() },
    model: MODEL,
    address: ADDRESSES[0],
    now,
    ...options,
  });
}

test('grants as many calls as both limits allow, for any order of addresses', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...ADDRESSES)), async addresses => {
      const store = await openMemoryStore({});
      const results = await Promise.all(addresses.map(address => reserveCall(store, { address })));
      const callsWithinAddressLimit = ADDRESSES.flatMap(address =>
        addresses.filter(other => other === address).slice(0, MODEL.dailyLimitPerAddress),
      );
      expect(results.filter(Boolean)).toHaveLength(
        Math.min(callsWithinAddressLimit.length, MODEL.dailyLimit),
      );
    }),
  );
});

test('the limits reset at midnight UTC', async () => {
  const store = await openMemoryStore({});
  const model = { ...MODEL, dailyLimit: 1, dailyLimitPerAddress: 1 };
  await reserveCall(store, { model });
  expect(await reserveCall(store, { model, now: new Date('2027-01-09T00:00:00Z') })).toBe(true);
});

test('the stored key is a hash that depends on the day and the secret', async () => {
  const store = { incrementModelUsage: jest.fn().mockResolvedValue(false) };
  await reserveCall(store);
  await reserveCall(store, { now: new Date('2027-01-09') });
  await reserveCall(store, { model: { ...MODEL, addressHashSecret: 'other' } });
  const keys = new Set(store.incrementModelUsage.mock.calls.map(([{ key }]) => key));
  expect([...keys]).toEqual(Array(3).fill(expect.stringMatching(/^[0-9a-f]{64}$/)));
});

test('denies the call when the store fails', async () => {
  const store = { incrementModelUsage: jest.fn().mockRejectedValue(new Error('Connection refused')) };
  expect(await reserveCall(store)).toBe(false);
});
