import type { Services } from '@/services';
import type { Billing } from '@/services/billing';
import type { KeyValueStore } from '@/services/storage';
import { entitlementOf } from './entitlement';
import { checkSource, recordAnswer, useEntitlementCache } from './entitlementStore';

const isSubscribed = () => entitlementOf(useEntitlementCache.getState()).source === 'purchase';

export async function checkPurchase({ billing, storage }: Services): Promise<void> {
  if (billing) await checkSource(storage, 'purchase', async () => (await billing.getStatus()).expiresAt);
}

/** Resolves to whether a subscription is now active, as does `restorePurchase`. */
export async function buyPlan(billing: Billing, storage: KeyValueStore, planId: string): Promise<boolean> {
  const status = await billing.purchase(planId);
  if (status !== 'cancelled') await recordAnswer(storage, { source: 'purchase', ...status });
  return isSubscribed();
}

export async function restorePurchase(billing: Billing, storage: KeyValueStore): Promise<boolean> {
  await recordAnswer(storage, { source: 'purchase', ...(await billing.restore()) });
  return isSubscribed();
}
