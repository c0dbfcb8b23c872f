import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createBillingStandIn } from '../standIns/billing.js';
import { readDevSetting } from './devSettings.js';

export function createBrowserServices() {
  const clock = { getTime: () => Date.now() };
  const { billing, controls } = createBillingStandIn({ storage: localStorage, clock });
  const services = {
    storage: createAsyncStorage('piecewise'),
    billing,
    clock,
    display: { getFontScale: () => readDevSetting('fontScale') },
  };
  return { services, billingControls: controls };
}
