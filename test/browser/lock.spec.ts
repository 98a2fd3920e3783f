import { readFileSync } from 'node:fs';
import { expect, test } from '../support/app';
import { choosePin, leaveFor, setPin, setVisibility, showFace, typePin } from '../support/lock';

const LOCK_WORDS =
  /^(Crosscheck|Enter your PIN|Crosscheck is locked\.|\d( of 4 digits entered)?|Delete digit|Forgot your PIN\?|)$/;

/** Nothing but the lock screen is drawn, in the browser's accessibility tree, or within reach of the Tab key. */
async function expectOnlyTheLock({ page, role }) {
  await expect(role('heading', 'Enter your PIN')).toBeVisible();
  const { nodes } = await (await page.context().newCDPSession(page)).send('Accessibility.getFullAXTree');
  const exposed = nodes.filter(({ ignored }) => !ignored).map(({ name }) => name?.value ?? '');
  exposed.push(...(await page.locator('body').innerText()).split('\n'));
  for (let presses = 0; presses < 20; presses++) {
    await page.keyboard.press('Tab');
    exposed.push(await page.evaluate(() => document.activeElement.ariaLabel ?? ''));
  }
  expect(exposed).toContain('Forgot your PIN?');
  expect(exposed.filter((words) => !LOCK_WORDS.test(words))).toEqual([]);
}

async function lockedApp(app, { face = false } = {}) {
  await app.start({ base: 'LHR' });
  await app.importRoster('accept-20-rows');
  await setPin(app);
  if (face) {
    await showFace(app, 'owner');
    await app.role('switch', /^Face recognition/).click();
    await typePin(app, '1234');
    await expect(app.role('switch', /^Face recognition/)).toBeChecked();
    await showFace(app, 'stranger');
  }
  await app.page.goto('/');
}

const expectHome = (app) => expect(app.text('Next duty in')).toBeVisible();

async function failFiveTimes(app) {
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await typePin(app, '0000');
    await expect(app.text(`Wrong PIN. ${left} left`)).toBeVisible();
  }
  await typePin(app, '0000');
}

test.describe('@lock', () => {
  test('acceptance 6: five wrong PINs block entry for 60 s, across a restart, and then for twice that', async ({
    app,
    page,
  }) => {
    await lockedApp(app);
    const setClock = (time) => page.clock.setFixedTime(`2027-02-27T${time}Z`);
    await setClock('09:00:00');
    await failFiveTimes(app);
    await expect(app.text('Try again in 60 s')).toBeVisible();
    await expect(app.button('1')).toBeDisabled();

    await setClock('09:00:59');
    await page.reload();
    await expect(app.text('Try again in 1 s')).toBeVisible();
    await setClock('08:30:00');
    await expect(app.text('Try again in 31 min 00 s')).toBeVisible();

    await setClock('09:01:00');
    await failFiveTimes(app);
    await expect(app.text('Try again in 2 min 00 s')).toBeVisible();
    await setClock('09:03:00');
    await typePin(app, '1234');
    await expectHome(app);
  });

  test('a PIN is typed twice, and is needed to change it, to turn the lock off and to remove it', async ({
    app,
    page,
  }) => {
    await app.start();
    await page.goto('/profile/security');
    await expect(app.role('switch', /^Face recognition/)).toBeDisabled();
    await app.role('switch', 'App lock').click();
    await typePin(app, '1234');
    await typePin(app, '1235');
    await expect(app.text('The two PINs didn’t match')).toBeVisible();
    await choosePin(app, '1234');

    await app.press('Change PIN');
    await typePin(app, '9999');
    await expect(app.text('Wrong PIN')).toBeVisible();
    await typePin(app, '129');
    await app.press('Delete digit');
    await app.press('3');
    await app.press('4');
    await choosePin(app, '0007');

    await app.role('switch', 'App lock').click();
    await typePin(app, '1234');
    await expect(app.text('Wrong PIN')).toBeVisible();
    await typePin(app, '0007');
    await expect(app.text('The lock is off')).toBeVisible();
    await page.reload();
    await app.press('Remove PIN');
    await typePin(app, '0007');
    await expect(app.button('Set PIN')).toBeVisible();
  });

  test('a link that starts the app draws nothing until the PIN, and then continues', async ({ app, page }) => {
    await lockedApp(app);
    await page.addInitScript(() => {
      globalThis.everDrawn = '';
      new MutationObserver(() => (globalThis.everDrawn += document.getElementById('root')?.textContent)).observe(
        document,
        { childList: true, subtree: true },
      );
    });
    await page.goto('/schedule?month=2027-04');
    await expectOnlyTheLock(app);
    expect(await page.evaluate('everDrawn')).toContain('Enter your PIN');
    expect(await page.evaluate('everDrawn')).not.toMatch(/Schedule|LHR/);
    await typePin(app, '1234');
    await expect(app.role('group', 'Sectors: 8')).toBeVisible();
  });

  test('it locks after 60 s away, over an open sheet, and what was typed is still there', async ({ app, page }) => {
    await lockedApp(app);
    await page.goto('/duty/new');
    await typePin(app, '1234');
    await app.field('Flight number').fill('ZQ77');
    await app.press(/^To: /);
    const search = app.role('searchbox', 'Airport code or city');
    await search.fill('amster');

    await setVisibility(app, 'hidden');
    await expect(page.locator('body')).toHaveText('', { useInnerText: true });
    await setVisibility(app, 'visible');
    await expect(search).toBeVisible();

    await leaveFor(app, 60);
    await page.keyboard.press('Escape');
    await page.keyboard.type('xyz');
    await expectOnlyTheLock(app);
    await typePin(app, '1234');
    await expect(search).toHaveValue('amster');
    await app.press(/^AMS · /);
    await expect(app.field('Flight number')).toHaveValue('ZQ77');

    await app.press('Back');
    await expect(app.button('Discard')).toBeVisible();
    await leaveFor(app, 60);
    await expectOnlyTheLock(app);
    await typePin(app, '1234');
    await app.press('Discard');
    await expectHome(app);
  });

  test('going back, a tapped reminder and an opened PDF all wait behind the lock', async ({ app, page }) => {
    await lockedApp(app);
    await typePin(app, '1234');
    await app.press(/^Roster import/);
    await leaveFor(app, 60);
    await page.goBack();
    await expectOnlyTheLock(app);

    const [soonest] = await app.reminders();
    await page.clock.setSystemTime(`${soonest}Z`);
    await app.press(/^(Report|Start) at/);
    await expectOnlyTheLock(app);
    await typePin(app, '1234');
    await expect(app.button('Delete duty')).toBeVisible();

    await leaveFor(app, 60);
    await page.evaluate(
      (bytes) => {
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File([Uint8Array.from(bytes)], 'june.pdf'));
        window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
      },
      [...readFileSync('test/fixtures/rosters/refuse-password.pdf')],
    );
    await expect(page).toHaveURL(/import/);
    await expectOnlyTheLock(app);
    await expect(page.getByText('Choose your roster PDF')).not.toBeAttached();
    await typePin(app, '1234');
    await expect(app.field('PDF password')).toBeVisible();
  });

  test('face recognition opens it, and otherwise falls back to the PIN', async ({ app, page }) => {
    await lockedApp(app, { face: true });
    await app.press('Use face recognition');
    await expect(app.role('heading', 'Enter your PIN')).toBeVisible();
    await showFace(app, 'owner');
    await app.press('Use face recognition');
    await expectHome(app);
    await page.reload();
    await expectHome(app);

    await showFace(app, 'unavailable');
    await leaveFor(app, 60);
    await typePin(app, '1234');
    await expectHome(app);
  });

  test('a forgotten PIN is reset by face recognition, keeping the data', async ({ app, page }) => {
    await lockedApp(app, { face: true });
    await app.press('Forgot your PIN?');
    await app.press('Use face recognition');
    await expect(app.text('You weren’t recognised')).toBeVisible();
    await showFace(app, 'owner');
    await app.press('Use face recognition');
    await choosePin(app, '5678');
    await expectHome(app);

    await showFace(app, 'stranger');
    await page.reload();
    await typePin(app, '5678');
    await expectHome(app);
  });

  test('without face recognition, a forgotten PIN is removed only with all the data', async ({ app, page }) => {
    await lockedApp(app);
    await showFace(app, 'owner');
    await app.press('Forgot your PIN?');
    await expect(app.text('Face recognition wasn’t turned on')).toBeVisible();
    await app.press('Erase all data');
    await expect(app.button('Erase everything')).toBeDisabled();
    await app.role('checkbox', /^I understand/).click();
    await app.press('Erase everything');
    await expect(app.button('Get started')).toBeVisible();
    expect(await app.reminders()).toEqual([]);
    await page.reload();
    await app.onboard();
    await expect(app.text('No duties yet')).toBeVisible();
  });

  test('a PIN that cannot be read keeps the app locked', async ({ app, page }) => {
    await lockedApp(app);
    const record = await page.evaluate(() => localStorage.getItem('dev.secret.lock'));
    await page.evaluate(() => localStorage.setItem('dev.secret.lock', '?'));
    await page.reload();
    await expect(app.text('Your PIN can’t be checked')).toBeVisible();
    await page.evaluate((text) => localStorage.setItem('dev.secret.lock', text), record);
    await app.press('Try again');
    await typePin(app, '1234');
    await expectHome(app);
  });
});
