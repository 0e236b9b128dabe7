import { useCallback, useEffect, useState } from 'react';

import type { PlanId } from 'domain/billing';
import { useServices } from 'hooks/useServices';
import type { PlansResult } from 'services/billing/Billing';

export function usePlans() {
  const { billing } = useServices();
  const [result, setResult] = useState<PlansResult | { status: 'loading' }>({
    status: 'loading',
  });
  const [selectedPlanId, selectPlan] = useState<PlanId>();

  const loadPlans = useCallback(async () => {
    setResult({ status: 'loading' });
    setResult(await billing.getPlans());
  }, [billing]);

  useEffect(() => {
    void loadPlans();
  }, [loadPlans]);

  const plans = result.status === 'loaded' ? result.plans : [];
  return {
    status: result.status,
    plans,
    selectedPlan: plans.find(({ id }) => id === selectedPlanId) ?? plans[0],
    selectPlan,
    loadPlans,
  };
}
