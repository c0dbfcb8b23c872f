import { createBillingStandIn } from '../../dev/standIns/billing.js';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage.js';
import { createTestClock } from './createTestStore.js';

/** In-memory services for <App> and the stores. */
export function createTestServices() {
  const clock = createTestClock();
  const { billing, controls } = createBillingStandIn({ storage: createMemoryStorage(), clock });
  const services = { storage: createMemoryStorage(), billing, clock, display: { getFontScale: () => 1 } };
  return { services, billingControls: controls };
}
