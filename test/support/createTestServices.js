import { createBillingStandIn } from '../../dev/standIns/billing.js';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage.js';
import { createTestBackendServices } from './backendServices.js';
import { createTestFileServices } from './fileServices.js';
import { createTestPhotoServices } from './photoServices.js';
import { createTestClock } from './createTestStore.js';

/** In-memory services for <App> and the stores. */
export function createTestServices() {
  const clock = createTestClock();
  const { billing, controls } = createBillingStandIn({ storage: createMemoryStorage(), clock });
  const fileServices = createTestFileServices();
  const services = {
    storage: createMemoryStorage(),
    billing,
    clock,
    display: { getFontScale: () => 1 },
    ...fileServices,
    ...createTestPhotoServices(fileServices.files),
    ...createTestBackendServices(),
  };
  return { services, billingControls: controls };
}
