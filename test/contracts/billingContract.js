import { entitlementSchema, planSchema } from '../../src/utils/billing/billing.js';

/** `createSubject` returns `{ billing, controls }`, where `controls` drives the store behind `billing`. */
export function describeBillingContract(name, createSubject) {
  describe(`Billing contract: ${name}`, () => {
    let billing;
    let controls;
    beforeEach(() => {
      ({ billing, controls } = createSubject());
    });

    test('offers a monthly and a yearly plan with a 3-day trial', async () => {
      const plans = planSchema.array().parse(await billing.getPlans());
      expect(plans.map(plan => [plan.id, plan.trialDays]).sort()).toEqual([
        ['monthly', 3],
        ['yearly', 3],
      ]);
    });

    test('resolves to an inactive entitlement before any purchase', async () => {
      expect(await billing.getEntitlement()).toEqual({ active: false, plan: 'none', expiresAt: null });
    });

    test('starts the trial on the first purchase', async () => {
      const { entitlement } = await billing.purchase('yearly');
      expect(entitlementSchema.parse(entitlement)).toMatchObject({ active: true, plan: 'trial' });
    });

    test('offers no second trial', async () => {
      await billing.purchase('yearly');
      expect((await billing.getPlans()).map(plan => plan.trialDays)).toEqual([0, 0]);
    });

    test.each(['cancelled', 'pending'])('grants nothing for a %s purchase', async outcome => {
      await controls.setPurchaseOutcome(outcome);
      expect(await billing.purchase('monthly')).toEqual({ outcome });
      expect((await billing.getEntitlement()).active).toBe(false);
    });

    test('rejects a failed purchase with code "failed"', async () => {
      await controls.setPurchaseOutcome('failure');
      await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'failed' });
    });

    test('rejects with code "unreachable" when the store does not answer', async () => {
      await controls.setUnreachable(true);
      await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unreachable' });
    });

    test('restores a purchase made on another device', async () => {
      await controls.addRestorablePurchase();
      expect(await billing.restore()).toMatchObject({ active: true, plan: 'yearly' });
    });
  });
}
