import { DAY } from '@/lib/time';
import type { Billing, BillingPlan, PurchaseStatus } from '@/services/billing';
import type { KeyValueStore } from '@/services/storage';
import { ask } from '@/stores/feedback';

/** Holds the id of the plan that was bought. Remove it to end the subscription. */
const PURCHASE_KEY = 'dev.purchase';
/** Set this to anything, and every call but `getPlans` fails. */
const OUTAGE_KEY = 'dev.storeOutage';

const PLANS: BillingPlan[] = [
  { id: 'pro.monthly', period: 'month', price: 3.99, priceText: '$3.99' },
  { id: 'pro.yearly', period: 'year', price: 29.99, priceText: '$29.99' },
];
const PERIOD_DAYS = { month: 30, year: 365 };

/** A store that charges nothing and always renews. A dialog stands in for its payment sheet. */
export function localBilling(storage: KeyValueStore): Billing {
  async function getStatus(): Promise<PurchaseStatus> {
    if (await storage.getItem(OUTAGE_KEY)) throw new Error('The store can’t be reached. You haven’t been charged.');
    const bought = await storage.getItem(PURCHASE_KEY);
    const plan = PLANS.find(({ id }) => id === bought);
    return { expiresAt: plan ? Date.now() + PERIOD_DAYS[plan.period] * DAY : null };
  }

  return {
    getPlans: async () => PLANS,
    getStatus,
    restore: getStatus,
    async purchase(planId) {
      const message = 'This development build has no real store, so nothing is charged.';
      if (!(await ask({ title: 'Test store', message, confirmLabel: 'Confirm purchase' }))) return 'cancelled';
      await getStatus();
      await storage.setItem(PURCHASE_KEY, planId);
      return getStatus();
    },
  };
}
