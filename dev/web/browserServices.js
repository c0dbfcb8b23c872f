import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createBillingStandIn } from '../standIns/billing.js';
import { createBrowserBackendServices } from './backendServices.js';
import { createBrowserFileServices } from './fileServices.js';
import { createBrowserPhotoServices } from './photoServices.js';
import { readDevSetting } from './devSettings.js';

export async function createBrowserServices() {
  const clock = { getTime: () => Date.now() };
  const { billing, controls } = createBillingStandIn({ storage: localStorage, clock });
  const services = {
    storage: createAsyncStorage('piecewise'),
    billing,
    clock,
    display: { getFontScale: () => readDevSetting('fontScale') },
    ...(await createBrowserFileServices()),
    ...createBrowserPhotoServices(),
    ...createBrowserBackendServices(),
  };
  return { services, billingControls: controls };
}
