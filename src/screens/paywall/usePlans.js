import { useCallback, useEffect, useState } from 'react';
import { useAppStateChange } from '../../hooks/useAppStateChange.js';
import { useServices } from '../../hooks/useServices.js';
import { applyTimeout } from '../../utils/async/timing.js';
import { STORE_TIMEOUT_MS } from '../../utils/billing/entitlementStore.js';

/** Returns `{ plans, errorCode, loadPlans }`. `plans` and `errorCode` are undefined until the store answers. */
export function usePlans() {
  const { billing } = useServices();
  const [result, setResult] = useState({});

  const loadPlans = useCallback(async () => {
    try {
      setResult({ plans: await applyTimeout(billing.getPlans(), STORE_TIMEOUT_MS) });
    } catch (error) {
      setResult({ errorCode: error.code === 'unavailable' ? 'unavailable' : 'unreachable' });
    }
  }, [billing]);

  useEffect(() => {
    loadPlans();
  }, [loadPlans]);
  useAppStateChange('active', loadPlans);

  return { ...result, loadPlans };
}
