import { describeBillingContract } from '../../test/contracts/billingContract.js';
import { createTestClock } from '../../test/support/createTestStore.js';
import { createBillingStandIn } from './billing.js';
import { createMemoryStorage } from './memoryStorage.js';

describeBillingContract('stand-in', () =>
  createBillingStandIn({ storage: createMemoryStorage(), clock: createTestClock() }),
);
