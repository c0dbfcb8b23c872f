import { Linking, Platform } from 'react-native';
import {
  BILLING_ERROR_CODES,
  BillingError,
  entitlementSchema,
  planSchema,
  purchaseResultSchema,
} from '../billing/billing.js';

const MANAGEMENT_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

/** Implements Billing over the StoreBilling native module. `nativeModule` is null in a build without it. */
export function createStoreBilling(nativeModule) {
  async function callModule(method, schema, ...args) {
    if (!nativeModule) throw new BillingError('unavailable');
    try {
      return schema.parse(await nativeModule[method](...args));
    } catch (error) {
      throw new BillingError(BILLING_ERROR_CODES.includes(error.code) ? error.code : 'failed', error);
    }
  }

  return {
    getPlans: () => callModule('getPlans', planSchema.array().min(1)),
    purchase: planId => callModule('purchase', purchaseResultSchema, planId),
    restore: () => callModule('restore', entitlementSchema),
    getEntitlement: () => callModule('getEntitlement', entitlementSchema),
    openManagement: () => Linking.openURL(MANAGEMENT_URLS[Platform.OS]),
  };
}
