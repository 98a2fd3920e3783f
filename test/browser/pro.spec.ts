import { DAY, HOUR, SECOND } from '@/lib/time';
import { drive, expect } from '../support/app';
import { test } from '../support/online';
import { buyPro, getInviteCode, typeInviteCode } from '../support/pro';

const expectDays = (app, days) => expect(app.role('group', new RegExp(`^${days} free Pro days? left$`))).toBeVisible();
const expectText = (app, text) => expect(app.text(text).last()).toBeVisible();
const setStored = (page, key, value) => page.evaluate((entry) => localStorage.setItem(...entry), [key, value]);

async function secondPhone(browser, server) {
  const app = drive(await (await browser.newContext()).newPage());
  await server.connect(app.page);
  return app;
}

async function redeemAnonymously(app, code) {
  await typeInviteCode(app, code);
  await app.press('Redeem');
  await app.press('Continue anonymously');
}

async function startWithFreeDays(app, server) {
  await app.start();
  await redeemAnonymously(app, await server.client.strangersCode());
  await app.press('Done');
  await expectDays(app, 7);
}

async function askForCode(app, server, address) {
  await app.field('E-mail').fill(address);
  await app.press('E-mail me a code');
  await expectText(app, 'Check your e-mail');
  return server.mailedCode(address.toLowerCase());
}

async function enterCode(app, code) {
  await app.field('Sign-in code').fill(code);
  await app.press('Sign in');
}

async function confirm(app, action) {
  await app.press(action);
  await app.page.getByRole('dialog').getByRole('button', { name: action }).click();
}

test.describe('@pro', () => {
  test('acceptance 9: redeeming an invite link gives both users 7 free days', async ({ app, server, browser }) => {
    await app.start();
    const code = await getInviteCode(app);
    const [link] = /http\S+/.exec(await app.sharedFile('Share invite link'));

    const invitee = await secondPhone(browser, server);
    await invitee.page.goto(link);
    await expectText(invitee, code);
    const appLink = await invitee.role('link', 'Open in Crosscheck').getAttribute('href');
    await invitee.install(undefined, appLink.replace('crosscheck:/', ''));
    await invitee.onboard();
    await expect(invitee.field('Invite code')).toHaveValue(code);
    await invitee.press('Redeem');
    await invitee.press('Continue anonymously');
    await invitee.press('Done');
    await invitee.tab('Profile');
    await expectDays(invitee, 7);
    await invitee.page.context().close();

    await app.press('Back');
    await expectDays(app, 7);
  });

  test('acceptance 10: a user’s own code is rejected and adds no days', async ({ app, server }) => {
    await app.start();
    const code = await getInviteCode(app);
    await app.press('Back');
    await app.press(/^Redeem code/);
    const refusals = {
      abc: 'An invite code is 8 letters',
      'zzzz zzzz': 'Code not found',
      [code.toLowerCase()]: 'your own code',
    };
    for (const [typed, message] of Object.entries(refusals)) {
      await app.field('Invite code').fill(typed);
      await app.press('Redeem');
      await expectText(app, message);
    }
    await app.press('Back');
    await app.press('Discard');
    await expectDays(app, 0);
    expect(await server.query('SELECT FROM grants')).toEqual([]);
  });

  test('a user who never invites or redeems makes no request', async ({ app, page, server, baseURL }) => {
    const requests = [];
    page.on('request', (request) => request.url().includes(baseURL) || requests.push(request.url()));
    await app.start();
    await app.importRoster('plain-1');
    for (const tab of ['Schedule', 'Manuals', 'Phrases', 'Profile']) await app.tab(tab);
    await app.press(/^Pro plans/);
    await buyPro(app);
    await page.clock.fastForward(8 * DAY);
    await page.reload();
    await expectText(app, 'Subscribed');
    expect(requests).toEqual([]);

    await page.goto('/redeem');
    await expect.poll(() => requests).toContain(`${server.url}/health`);
  });

  test('a purchase can be cancelled, fail, succeed and be restored', async ({ app, page }) => {
    await app.start();
    await expect(app.button(/^Bid lines.*Needs Pro/)).toBeVisible();
    await page.goto('/paywall');
    await app.press('Restore purchase');
    await expectText(app, 'Nothing to restore');
    await app.press('OK');
    await app.press('Subscribe');
    await app.press('Cancel');
    await setStored(page, 'dev.storeOutage', 'yes');
    await app.press('Subscribe');
    await app.press('Confirm purchase');
    await expectText(app, 'You haven’t been charged');
    await app.press('OK');

    await setStored(page, 'dev.storeOutage', '');
    await app.choose(/^Yearly \$29.99 a year · save 37%/);
    await buyPro(app);
    await expect(app.button('Bid lines Plan your bid')).toBeVisible();
    expect(await page.evaluate(() => localStorage.getItem('dev.purchase'))).toBe('pro.yearly');

    await setStored(page, 'dev.purchase', '');
    await app.tab('Profile');
    await app.press(/^Pro plans/);
    await expectText(app, 'Monthly');
    await setStored(page, 'dev.purchase', 'pro.monthly');
    await app.press('Restore purchase');
    await expectText(app, 'Subscribed');
  });

  test('neither the server’s “none” nor deleting the account ends a subscription', async ({ app, page, server }) => {
    await startWithFreeDays(app, server);
    await app.press(/^Pro plans/);
    await buyPro(app);
    await server.query('DELETE FROM grants');
    await page.reload();
    await expectText(app, 'Everything is unlocked');
    await confirm(app, 'Delete account');
    await expect(app.button('Sign out')).toBeHidden();
    await expect.poll(() => server.query('SELECT uid FROM redemptions')).toEqual([{ uid: null }]);
    await expectText(app, 'Subscribed');
  });

  test('with no store, the Paywall offers invites, and redeeming closes it', async ({ app, page, server }) => {
    await page.addInitScript(() => localStorage.setItem('dev.noStore', 'yes'));
    await app.install(undefined, '/paywall');
    await app.onboard();
    await expectText(app, 'Purchases are unavailable');
    await expect(app.button('Subscribe')).toBeHidden();
    await expect(app.button(/^Invite a colleague/)).toBeVisible();
    await app.press(/^Redeem code/);
    await app.field('Invite code').fill(await server.client.strangersCode());
    await app.field('Invite code').press('Enter');
    await app.press('Continue anonymously');
    await app.press('Done');
    await expect(app.button('Bid lines Plan your bid')).toBeVisible();
  });

  const outages = {
    offline: (route) => route.abort(),
    slow: (_route, page) => page.clock.fastForward(10 * SECOND),
    refusing: (route) => route.fulfill({ status: 503, json: { error: 'unavailable' } }),
  };
  for (const [name, answer] of Object.entries(outages))
    test(`${name}: redeem waits for the server, and the days stay`, async ({ app, page, server }) => {
      await startWithFreeDays(app, server);
      await page.route(`${server.url}/**`, (route) => answer(route, page));
      await typeInviteCode(app, 'ACDE3467');
      await expectText(app, 'Needs a connection');
      await expect(app.button('Redeem')).toBeDisabled();
      await expectDays(app, 7);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.clock.fastForward(5 * SECOND);
      await expect(app.button('Redeem')).toBeEnabled();
      await expect(app.field('Invite code')).toHaveValue('ACDE3467');
    });

  test('the days of a redemption whose reply is lost appear at the next check', async ({ app, page, server }) => {
    await app.start();
    await page.route('**/referrals/redeem', (route) => route.fetch().then(() => route.abort()));
    await page.route('**/entitlement', (route) => route.abort());
    await redeemAnonymously(app, await server.client.strangersCode());
    await expectText(app, 'Needs a connection');
    await page.unroute('**/entitlement');
    await expectDays(app, 7);
  });

  test('Pro lasts seven days offline, even with the clock set back', async ({ app, page, server }) => {
    await startWithFreeDays(app, server);
    await server.query("UPDATE grants SET expires_at = expires_at + interval '336 hours'");
    await page.reload();
    await expectDays(app, 21);

    await page.route(`${server.url}/**`, (route) => route.abort());
    await page.clock.fastForward(7 * DAY - HOUR);
    await page.reload();
    await expectDays(app, 15);
    await expectText(app, 'Pro active');
    await page.clock.fastForward(2 * HOUR);
    await expectText(app, 'Pro pauses after 7 days offline');
    await page.clock.setSystemTime(new Date('2027-02-28T08:00:00Z'));
    await page.goto('/');
    await expect(app.button(/^Bid lines.*Needs Pro/)).toBeVisible();

    await page.unrouteAll();
    await app.tab('Profile');
    await expectText(app, 'Pro active');
  });

  test('an e-mail keeps the days, and signing out earns nothing', async ({ app, server }) => {
    await startWithFreeDays(app, server);
    await app.press(/^Add an e-mail/);
    await app.press('E-mail me a code');
    await expectText(app, 'Enter an address like');
    const code = await askForCode(app, server, 'Crew@example.com');
    await enterCode(app, code === '000000' ? '111111' : '000000');
    await expectText(app, 'That code isn’t right');
    await enterCode(app, code.replace(/.../, '$& '));
    await confirm(app, 'Sign out');
    await expectDays(app, 0);

    await redeemAnonymously(app, await server.client.strangersCode());
    await expectText(app, 'already redeemed');
    await app.press('Back');
    await app.press('Discard');
    await app.press(/^Add an e-mail/);
    await enterCode(app, await askForCode(app, server, 'crew@example.com'));
    await expectDays(app, 7);
  });
});
