import { z } from 'zod';

/*
 * The Billing interface:
 *   getPlans()          resolves to an array of planSchema
 *   purchase(planId)    resolves to purchaseResultSchema
 *   restore()           resolves to entitlementSchema
 *   getEntitlement()    resolves to entitlementSchema
 *   openManagement()    opens the store's subscription page
 * Each rejects with a BillingError. "Not subscribed" is a resolved value, never a rejection.
 */

export const planSchema = z.object({
  id: z.enum(['monthly', 'yearly']),
  // The store's localized price for one period.
  price: z.string().min(1),
  // 0 when this account is not eligible for the trial.
  trialDays: z.number().int().nonnegative(),
});

export const entitlementSchema = z.object({
  active: z.boolean(),
  plan: z.enum(['monthly', 'yearly', 'trial', 'none']),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
});

export const purchaseResultSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('success'), entitlement: entitlementSchema }),
  z.object({ outcome: z.enum(['cancelled', 'pending']) }),
]);

export const NO_ENTITLEMENT = { active: false, plan: 'none', expiresAt: null };

export const BILLING_ERROR_CODES = ['unavailable', 'unreachable', 'failed'];

export class BillingError extends Error {
  /** `code` is one of BILLING_ERROR_CODES. */
  constructor(code, cause) {
    super(`Billing call failed with code "${code}"`, { cause });
    this.name = 'BillingError';
    this.code = code;
  }
}
