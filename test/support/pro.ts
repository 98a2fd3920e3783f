import { expect } from '@playwright/test';

/** On the Paywall, subscribes through the local Billing. */
export async function buyPro(app) {
  await app.press('Subscribe');
  await app.press('Confirm purchase');
  await expect(app.button('Subscribe')).toBeHidden();
}

/** Gives the local Billing a subscription, which the app finds at its next launch. */
export const grantPro = (page) => page.addInitScript(() => localStorage.setItem('dev.purchase', 'pro.yearly'));
