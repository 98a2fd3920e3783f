import { useCallback, useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import type { BillingPlan } from '@/services/billing';

/** The store's plans: undefined while they load, and none when it could not be asked. */
export function usePlans() {
  const { billing } = useServices();
  const [plans, setPlans] = useState<BillingPlan[]>();
  const reload = useCallback(() => billing?.getPlans().then(setPlans, () => setPlans([])), [billing]);
  useEffect(() => void reload(), [reload]);
  return { plans, reload };
}
