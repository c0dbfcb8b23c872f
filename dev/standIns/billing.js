import { BillingError, NO_ENTITLEMENT } from '../../src/utils/billing/billing.js';

const STATE_KEY = 'billingStandIn';
const DAY_MS = 86_400_000;
const TRIAL_DAYS = 3;
const PLANS = { yearly: { price: '$39.99', periodDays: 365 }, monthly: { price: '$4.99', periodDays: 30 } };

export const PURCHASE_OUTCOMES = ['success', 'cancelled', 'failure', 'pending'];

const INITIAL_STATE = {
  purchaseOutcome: 'success',
  isUnreachable: false,
  hasUsedTrial: false,
  // `{ plan, expiresAt }` as known to this device.
  subscription: null,
  // A purchase made on another device, which only restore() finds.
  restorableSubscription: null,
};

/** An app store for development. `storage` (getItem, setItem) keeps its state across reloads. */
export function createBillingStandIn({ storage, clock }) {
  const readState = async () => ({ ...INITIAL_STATE, ...JSON.parse(await storage.getItem(STATE_KEY)) });
  const updateState = async values =>
    storage.setItem(STATE_KEY, JSON.stringify({ ...(await readState()), ...values }));
  const createSubscription = (plan, days) => ({
    plan,
    expiresAt: new Date(clock.getTime() + days * DAY_MS).toISOString(),
  });

  async function connectToStore() {
    const state = await readState();
    if (state.isUnreachable) throw new BillingError('unreachable');
    return state;
  }

  async function getEntitlement() {
    const { subscription } = await connectToStore();
    const isActive = subscription !== null && Date.parse(subscription.expiresAt) > clock.getTime();
    return isActive ? { active: true, ...subscription } : NO_ENTITLEMENT;
  }

  const billing = {
    getEntitlement,

    async getPlans() {
      const { hasUsedTrial } = await connectToStore();
      return Object.entries(PLANS).map(([id, { price }]) => ({
        id,
        price,
        trialDays: hasUsedTrial ? 0 : TRIAL_DAYS,
      }));
    },

    async purchase(planId) {
      const { purchaseOutcome, hasUsedTrial } = await connectToStore();
      if (purchaseOutcome === 'failure') throw new BillingError('failed');
      if (purchaseOutcome !== 'success') return { outcome: purchaseOutcome };
      const subscription = hasUsedTrial
        ? createSubscription(planId, PLANS[planId].periodDays)
        : createSubscription('trial', TRIAL_DAYS);
      await updateState({ subscription, hasUsedTrial: true });
      return { outcome: 'success', entitlement: await getEntitlement() };
    },

    async restore() {
      const { restorableSubscription } = await connectToStore();
      if (restorableSubscription)
        await updateState({ subscription: restorableSubscription, restorableSubscription: null });
      return getEntitlement();
    },

    async openManagement() {
      throw new BillingError('unavailable');
    },
  };

  const controls = {
    readState,
    setPurchaseOutcome: purchaseOutcome => updateState({ purchaseOutcome }),
    setUnreachable: isUnreachable => updateState({ isUnreachable }),
    expireSubscription: () => updateState({ subscription: null }),
    addRestorablePurchase: () =>
      updateState({
        restorableSubscription: createSubscription('yearly', PLANS.yearly.periodDays),
        hasUsedTrial: true,
      }),
  };

  return { billing, controls };
}
