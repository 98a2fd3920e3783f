import { expect, test } from '../support/app';

async function addFlight(app) {
  await app.press('Add duty');
  await app.pickDate('Date', '2027-03-01');
  await app.field('Flight number').fill('zq 101');
  await app.pickAirport('To', 'AMS');
  await app.field('Departure').fill('1000');
  await app.field('Arrival').fill('12:15');
}

/** Gives a function that tells whether the text has been on the page since, however briefly. */
async function watchFor(page, text) {
  const watch = await page.evaluateHandle((wanted) => {
    const state = { seen: false };
    new MutationObserver(() => (state.seen ||= document.body.textContent.includes(wanted))).observe(document.body, {
      subtree: true,
      childList: true,
    });
    return state;
  }, text);
  return () => watch.evaluate(({ seen }) => seen);
}

test.describe('@schedule', () => {
  test('acceptance 1: a fresh install ends onboarding on an empty Home', async ({ app }) => {
    await app.install();
    await app.press('Get started');
    await expect(app.text('Choose your base airport.')).toBeVisible();
    await app.onboard();
    await expect(app.text('No duties yet')).toBeVisible();
    await expect(app.button('Add duty')).toBeVisible();
    await expect(app.button('Import PDF')).toBeVisible();
  });

  test('acceptance 2: a 10:00 departure counts down to 09:00 with two reminders', async ({ app }) => {
    await app.start();
    await addFlight(app);
    await app.press('Save duty');
    await expect(app.text('Report Mon 1 Mar, 09:00 LGW time')).toBeVisible();
    await expect(app.role('timer', /^2 days 0 hours 5\d minutes/)).toBeVisible();
    await expect.poll(app.reminders).toEqual(['2027-03-01T07:00', '2027-03-01T08:30']);

    await app.tab('Profile');
    await app.press(/^Base and times/);
    await app.field('Report offset (minutes)').fill('90');
    await app.choose('UTC');
    await app.press('Save settings');
    await app.tab('Home');
    await expect(app.text('Report Mon 1 Mar, 08:30 UTC')).toBeVisible();
    await expect.poll(app.reminders).toEqual(['2027-03-01T06:30', '2027-03-01T08:00']);
  });

  test('acceptance 4: of 20 rows, 18 are imported and 2 flagged', async ({ app }) => {
    await app.start({ base: 'LHR' });
    await app.previewRoster('accept-20-rows');
    for (const text of [
      '18 valid',
      '2 flagged',
      'A flight needs two 3-letter airport codes.',
      'That date does not exist.',
    ])
      await expect(app.text(text)).toBeVisible();
    expect(await app.reminders()).toEqual([]);
    await app.press('Import 18 duties');
    await expect(app.role('group', 'Added: 18')).toBeVisible();
    await app.press('View schedule');
    await expect(app.role('group', 'Sectors: 8')).toBeVisible();
    await expect(app.page.getByRole('heading', { level: 3 })).toHaveCount(18);
  });

  test('acceptance 5: an image-only PDF is refused and changes nothing', async ({ app }) => {
    await app.start();
    await app.previewRoster('refuse-image-only');
    await expect(app.text('No readable text found; add duties manually.')).toBeVisible();
    await app.press('Back');
    await expect(app.text('No duties yet')).toBeVisible();
  });

  test('a roster imported offline becomes a countdown and reminders that survive a restart', async ({
    app,
    page,
    context,
  }) => {
    await app.start();
    await context.setOffline(true);
    await app.importRoster('day-columns-1');
    await expect(app.text('Report Mon 1 Mar, 08:10 LGW time')).toBeVisible();
    await expect.poll(app.reminders).toHaveLength(34);
    // Emptied, so that finding them again proves that the start-up sync has ended.
    await page.evaluate(() => localStorage.removeItem('dev.reminders'));
    await context.setOffline(false);
    await page.reload();
    await expect(app.text('Report Mon 1 Mar, 08:10 LGW time')).toBeVisible();
    await expect.poll(app.reminders).toHaveLength(34);
    expect((await app.reminders()).slice(0, 2)).toEqual(['2027-03-01T06:10', '2027-03-01T07:40']);

    await page.clock.setSystemTime('2027-03-01T06:10:00Z');
    await app.press(/^Report at 08:10 LGW time/);
    await expect(app.text('Passed')).toBeVisible();
    await expect(app.text('Scheduled')).toBeVisible();
    await app.press('Back');
    await page.clock.fastForward('02:00:00');
    await expect(app.text('On duty now')).toBeVisible();
    await expect(app.text('Start Tue 2 Mar, 11:00 LGW time')).toBeVisible();
  });

  test('the month opens at today, and has layovers, totals, a filter and a calendar', async ({ app }) => {
    await app.start({ now: '2027-03-23T02:00:00Z' });
    await app.importRoster('day-columns-1');
    await app.tab('Schedule');
    await expect(app.role('heading', 'Tue 23 Mar')).toBeInViewport();
    await expect(app.text('Layover in Copenhagen · 21 h 45')).toBeInViewport();
    await expect(app.role('group', 'Block: 67:15')).toBeVisible();
    await expect(app.role('group', 'Duty: 132:30')).toBeVisible();
    await app.choose('Standby');
    await expect(app.page.getByRole('heading', { level: 3 })).toHaveText(['Tue 2 Mar', 'Wed 17 Mar']);
    await app.press('Show calendar');
    await app.press('Wednesday 17 March: Home Standby');
    await expect(app.text('until 05:30 +1')).toBeVisible();
  });

  test('a duty gains a sector, is deleted and comes back with its notes', async ({ app }) => {
    await app.start();
    await addFlight(app);
    await app.press('Save duty');
    await app.press(/Next duty/);
    await app.field('Notes').fill('Bring the torch');
    await app.press('Edit duty');
    await app.press('Add next sector');
    await expect(app.button('From: AMS · Amsterdam')).toBeVisible();
    await app.pickAirport('To', 'LGW');
    await app.field('Departure').last().fill('1300');
    await app.field('Arrival').last().fill('1310');
    await app.press('Back');
    await app.press('Keep editing');
    await app.press('Save duty');
    await expect(app.text('2 sectors')).toBeVisible();
    const saidGone = await watchFor(app.page, 'This duty is gone');
    await app.press('Delete duty');
    await expect.poll(app.reminders).toEqual([]);
    expect(await saidGone()).toBe(false);
    await app.press('Undo');
    await app.press(/Next duty/);
    await expect(app.field('Notes')).toHaveValue('Bring the torch');
    await expect(app.text('Scheduled')).toHaveCount(2);
  });

  test('removing a sector that has notes asks first, and leads back to what is left of the duty', async ({ app }) => {
    await app.start();
    await app.importRoster('day-columns-1');
    await app.press(/Next duty/);
    await app.field('Notes').fill('Bring the torch');
    await app.press('Edit duty');
    const saidGone = await watchFor(app.page, 'This duty is gone');
    await app.press('Remove sector 1');
    await app.field('Report').fill('');
    await app.press('Save duty');
    await expect(app.text(/^This removes \w+ LGW → OTP, with any notes/)).toBeVisible();
    await app.press('Keep editing');
    expect(await app.reminders()).toContain('2027-03-01T06:10');
    await app.press('Save duty');
    await app.press('Delete and save');
    await expect(app.text('1 sector')).toBeVisible();
    expect(await saidGone()).toBe(false);
    await app.press('Back');
    await expect(app.button(/Next duty.*OTP → LGW/)).toBeVisible();
  });

  test('Back during a save leaves no question behind', async ({ app, page }) => {
    await app.start();
    await addFlight(app);
    const asked = await watchFor(page, 'Discard your changes?');
    const buttons = [await app.button('Save duty').elementHandle(), await app.button('Back').elementHandle()];
    await page.evaluate((both) => both.forEach((button: HTMLElement) => button.click()), buttons);
    await expect(app.text('Report Mon 1 Mar, 09:00 LGW time')).toBeVisible();
    expect(await asked()).toBe(true);
    await expect(app.text('Discard your changes?')).toBeHidden();
  });

  test('days off are added together, and a standby is called out', async ({ app }) => {
    await app.start({ now: '2027-03-01T02:00:00Z' });
    await app.press('Add duty');
    await app.choose('Day off');
    await app.pickDate('Date', '2027-03-02');
    await app.pickDate('Last day', '2027-03-05');
    await app.press('Save 4 days off');
    await app.press('Add duty');
    await app.choose('Standby');
    await app.field('Start').fill('0600');
    await app.field('End').fill('1400');
    await app.press('Save duty');
    await app.press(/Next duty/);
    await app.press('Called out');
    await app.pickAirport('To', 'AMS');
    await app.field('Departure').fill('1000');
    await app.field('Arrival').fill('1215');
    await app.press('Save duty');
    await expect(app.text('Mon 1 Mar, 09:00 LGW time')).toBeVisible();
    await app.press('Back');
    await app.tab('Schedule');
    await expect(app.role('group', 'Days off: 4')).toBeVisible();
    await expect(app.role('group', 'Sectors: 1')).toBeVisible();
  });

  test('with notifications denied, a banner explains and the countdown still runs', async ({ app, page }) => {
    await page.addInitScript(() => localStorage.setItem('dev.reminderPermission', 'denied'));
    await app.start();
    await addFlight(app);
    await app.press('Save duty');
    await expect(app.text('Reminders are off')).toBeVisible();
    await expect(app.role('timer', /^2 days/)).toBeVisible();
    await app.press('Open settings');
    await expect(app.text('Reminders are off')).toBeHidden();
    expect(await app.reminders()).toHaveLength(2);
  });

  test('a failed save is shown, and the input stays', async ({ app, page }) => {
    await app.install();
    await app.pickAirport('Base airport', 'LGW');
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('The disk is full.');
      };
    });
    await app.press('Get started');
    await expect(app.text('The disk is full.')).toBeVisible();
    await app.press('OK');
    await expect(app.button('Base airport: LGW · London')).toBeVisible();
  });
});
