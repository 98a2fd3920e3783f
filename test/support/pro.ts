import { expect } from '@playwright/test';

/** On the Paywall, subscribes through the local Billing. */
export async function buyPro(app) {
  await app.press('Subscribe');
  await app.press('Confirm purchase');
  await expect(app.button('Subscribe')).toBeHidden();
}

/** Gives the local Billing a subscription, which the app finds at its next launch. */
export const grantPro = (page) => page.addInitScript(() => localStorage.setItem('dev.purchase', 'pro.yearly'));

/** From a tab, signs in anonymously and gives the invite code. It ends on the Invite screen. */
export async function getInviteCode(app) {
  await app.tab('Profile');
  await app.press(/^Invite a colleague/);
  await app.press('Get my invite code');
  await app.press('Continue anonymously');
  return app.text(/^[A-Z0-9]{8}$/).textContent();
}

/** From a tab to the Redeem screen, with a code typed. */
export async function typeInviteCode(app, code) {
  await app.tab('Profile');
  await app.press(/^Redeem code/);
  await app.field('Invite code').fill(code);
}
