import { Linking, Platform } from 'react-native';
import { describeBillingContract } from '../../../test/contracts/billingContract.js';
import { createTestServices } from '../../../test/support/createTestServices.js';
import { createStoreBilling } from './storeBilling.js';

describeBillingContract('StoreBilling adapter', () => {
  const { services, billingControls } = createTestServices();
  return { billing: createStoreBilling(services.billing), controls: billingControls };
});

test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
  '%s rejects as unavailable without the native module',
  async method => {
    await expect(createStoreBilling(null)[method]()).rejects.toMatchObject({ code: 'unavailable' });
  },
);

test('rejects a native reply of the wrong shape', async () => {
  const billing = createStoreBilling({ getEntitlement: async () => ({ active: 'yes' }) });
  await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'failed' });
});

test('opens the subscription page of the platform’s store', async () => {
  await createStoreBilling(null).openManagement();
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining(Platform.OS === 'ios' ? 'apple.com' : 'google.com'),
  );
});
