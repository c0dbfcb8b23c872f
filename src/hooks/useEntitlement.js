import { useContext } from 'react';
import { useStore } from 'zustand';
import { BILLING_MESSAGES } from '../constants/billingMessages.js';
import { AppContext } from './useServices.js';

export function useEntitlement() {
  const { entitlementStore } = useContext(AppContext);
  const { status, entitlement } = useStore(entitlementStore.state);

  /** Resolves to the message that describes the result. */
  async function restorePurchases() {
    try {
      return (await entitlementStore.restorePurchases())
        ? BILLING_MESSAGES.restored
        : BILLING_MESSAGES.nothingToRestore;
    } catch (error) {
      return BILLING_MESSAGES[error.code] ?? BILLING_MESSAGES.failed;
    }
  }

  /** Resolves to the message that describes the result, or null after a success or a cancellation. */
  async function purchasePlan(planId) {
    try {
      return (await entitlementStore.purchasePlan(planId)) === 'pending' ? BILLING_MESSAGES.pending : null;
    } catch (error) {
      return BILLING_MESSAGES[error.code] ?? BILLING_MESSAGES.failed;
    }
  }

  return {
    status,
    entitlement,
    restorePurchases,
    purchasePlan,
    refreshEntitlement: entitlementStore.refreshEntitlement,
  };
}
