import { createTestServices } from '../../../test/support/createTestServices.js';
import { BillingError, NO_ENTITLEMENT } from './billing.js';
import { createEntitlementStore } from './entitlementStore.js';

let services;
let billingControls;
beforeEach(() => {
  ({ services, billingControls } = createTestServices());
});

async function getStatusAfterLaunch() {
  const store = createEntitlementStore(services);
  await store.loadEntitlement();
  return store.state.getState().status;
}

test('is inactive when the store reports no subscription', async () => {
  expect(await getStatusAfterLaunch()).toBe('inactive');
});

test('is unreachable when the store does not answer and nothing is cached', async () => {
  await billingControls.setUnreachable(true);
  expect(await getStatusAfterLaunch()).toBe('unreachable');
});

test('unlocks a subscriber whose storage is full', async () => {
  await services.billing.purchase('yearly');
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));
  expect(await getStatusAfterLaunch()).toBe('active');
});

test('ignores a slow check that started before a purchase', async () => {
  let resolveCheck;
  services.billing.getEntitlement = () => new Promise(resolve => (resolveCheck = resolve));
  const store = createEntitlementStore(services);
  const refresh = store.refreshEntitlement();
  await store.purchasePlan('yearly');
  resolveCheck(NO_ENTITLEMENT);
  await refresh;
  expect(store.state.getState().status).toBe('active');
});

test('takes the answer of the later of two overlapping checks', async () => {
  const resolvers = [];
  services.billing.getEntitlement = () => new Promise(resolve => resolvers.push(resolve));
  const store = createEntitlementStore(services);
  const refreshes = [store.refreshEntitlement(), store.refreshEntitlement()];
  resolvers[0](NO_ENTITLEMENT);
  resolvers[1]({ active: true, plan: 'yearly', expiresAt: null });
  await Promise.all(refreshes);
  expect(store.state.getState().status).toBe('active');
});

describe('with a cached subscription and an unreachable store', () => {
  beforeEach(async () => {
    await services.billing.purchase('yearly');
    await getStatusAfterLaunch();
    await billingControls.setUnreachable(true);
  });

  test.each([
    [71, 'active'],
    [72, 'unreachable'],
  ])('after %d hours the status is %s', async (hours, expected) => {
    services.clock.advanceHours(hours);
    expect(await getStatusAfterLaunch()).toBe(expected);
  });

  test.each([70, 80])('setting the clock back after %d hours does not extend the cache', async hours => {
    services.clock.advanceHours(hours);
    await getStatusAfterLaunch();
    services.clock.advanceHours(-60);
    expect(await getStatusAfterLaunch()).toBe('unreachable');
  });

  test('a foreground check that fails before the launch has read the cache does not lock', async () => {
    const store = createEntitlementStore(services);
    await store.refreshEntitlement();
    expect(store.state.getState().status).toBe('active');
  });

  test('a build without billing stays locked', async () => {
    services.billing.getEntitlement = () => Promise.reject(new BillingError('unavailable'));
    expect(await getStatusAfterLaunch()).toBe('unavailable');
  });
});
