import { DAY } from '@/lib/time';
import { expect } from '../support/app';
import { buyPro } from '../support/pro';
import { startTestServer } from '../support/server';
import { tour } from '../support/tour';

function onlineTour(title, walk) {
  tour(title, async (app, shoot) => {
    const server = await startTestServer();
    await server.connect(app.page);
    await walk(app, shoot, server).finally(server.stop);
  });
}

const centre = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));

tour('paywall @pro', async (app, shoot) => {
  await app.start();
  await centre(app.button(/^Bid lines/));
  await shoot('pro-lock');
  await app.tab('Profile');
  await centre(app.button(/^Pro plans/));
  await shoot('pro-free');
  await app.press(/^Pro plans/);
  await shoot('paywall');
  await buyPro(app);
  await shoot('pro-subscribed');
  await app.page.evaluate(() => localStorage.setItem('dev.noStore', 'yes'));
  await app.page.goto('/');
  await app.tab('Profile');
  await app.page.clock.fastForward(8 * DAY);
  await app.text('Paused').waitFor();
  await shoot('pro-paused');
  await app.press(/^Pro plans/);
  await shoot('paywall-no-store');
});

onlineTour('sign in and invite @pro', async (app, shoot, server) => {
  const address = 'a.rather.long.crew.address@cabin.example.com';
  await app.start();
  await app.tab('Profile');
  await app.press(/^Invite a colleague/);
  await shoot('invite-empty');
  await app.press('Get my invite code');
  await shoot('sign-in');
  await app.field('E-mail').fill(address);
  await app.press('E-mail me a code');
  await app.field('Sign-in code').waitFor();
  await shoot('sign-in-code');
  await app.field('Sign-in code').fill(server.mailedCode(address));
  await app.press('Sign in');
  const code = await app.text(/^[A-Z0-9]{8}$/).textContent();
  await shoot('invite');
  await app.press('Back');
  await centre(app.button('Sign out'));
  await shoot('pro-account');
  await app.page.goto(`${server.url}/invite/${code}`);
  await shoot('invite-page');
});

onlineTour('redeem @pro', async (app, shoot, server) => {
  await app.install(undefined, '/invite/ACDE3467');
  await app.onboard();
  await app.press('Redeem');
  await app.press('Continue anonymously');
  await expect(app.text('Code not found')).toBeVisible();
  await shoot('redeem-unknown');
  await app.field('Invite code').fill(await server.client.strangersCode());
  await app.page.context().setOffline(true);
  await expect(app.button('Redeem')).toBeDisabled();
  await shoot('redeem-offline');
  await app.page.context().setOffline(false);
  await app.press('Redeem');
  await app.button('Done').waitFor();
  await shoot('redeem-done');
  await app.press('Done');
  await app.page.context().setOffline(true);
  await app.page.clock.fastForward(2 * DAY);
  await app.tab('Profile');
  await centre(app.button(/^Pro plans/));
  await shoot('pro-days');
});
