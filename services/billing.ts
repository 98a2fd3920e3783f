import type { Instant } from '@/lib/time';

export interface BillingPlan {
  id: string;
  period: 'month' | 'year';
  /** As the store words it, in the buyer's currency. */
  priceText: string;
  /** The same as a number, to compare plans. */
  price: number;
}

export interface PurchaseStatus {
  /** The end of the period paid for, or null with no subscription. */
  expiresAt: Instant | null;
}

/** An app store's subscriptions. A call that fails rejects, with a message for the user. */
export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: string): Promise<PurchaseStatus | 'cancelled'>;
  restore(): Promise<PurchaseStatus>;
  getStatus(): Promise<PurchaseStatus>;
}
