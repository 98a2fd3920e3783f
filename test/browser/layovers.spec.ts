import { expect, test } from '../support/app';
import { setBudget, setPickup, startInNewYork, tripRoster } from '../support/layovers';
import { test as onlineTest } from '../support/online';
import { FROM_NEW_YORK_EARLIER } from '../support/trips';

async function addDestination(app, iata) {
  await app.start();
  await app.press(/^Layovers/);
  await app.press('Add destination');
  await app.role('searchbox', 'Airport code or city').fill(iata);
  await app.press(new RegExp(`^${iata} · `));
}

test.describe('@layovers', () => {
  test('a long-haul roster lists exactly its layovers, each with a guide, offline', async ({ app, context }) => {
    await app.start({ now: '2027-06-01T08:00:00Z', base: 'MAN' });
    await app.importRoster('plain-10');
    await context.setOffline(true);
    await app.press(/^Layovers/);
    // Nairobi is a stop on the way, and Lisbon a day return.
    await expect(app.button(/ Jun/)).toHaveText([
      /^MiamiMIA · 4 Jun – 5 Jun32 h 55/,
      /^EntebbeEBB · 13 Jun – 14 Jun30 h 05/,
      /^ChicagoORD · 19 Jun – 21 Jun32 h 45/,
      /^Hong KongHKG · 27 Jun – 28 Jun23 h 40/,
    ]);
    for (const [city, currency] of Object.entries({
      Miami: 'USD',
      Entebbe: 'UGX',
      Chicago: 'USD',
      'Hong Kong': 'HKD',
    })) {
      await app.press(new RegExp(`^${city}`));
      await app.choose('Guide');
      for (const text of [`24 hours in ${city}`, currency, 'Stay safe', 'written by an AI model'])
        await expect(app.text(text)).toBeVisible();
      await app.press('Back');
    }
  });

  test('a pickup shows on Home with its own reminder, and is questioned when the report moves', async ({ app }) => {
    const firstReminders = async () => (await app.reminders()).slice(0, 3);
    await startInNewYork(app);
    await setPickup(app, '530');
    await expect(app.text('Enter a time in the 10 hours before your report.')).toBeVisible();
    await app.field('Pickup').fill('1730');
    await app.press('Save pickup');
    await expect(app.text('Pickup 17:30 JFK time')).toBeVisible();
    await expect.poll(firstReminders).toEqual(['2027-03-04T21:30', '2027-03-04T22:00', '2027-03-04T23:30']);

    await app.importRoster(await tripRoster(FROM_NEW_YORK_EARLIER));
    await expect(app.text('Check your pickup in New York City')).toBeVisible();
    await expect.poll(firstReminders).toEqual(['2027-03-04T18:30', '2027-03-04T19:00', '2027-03-04T20:30']);
    await app.press('Review pickup');
    await app.press('Confirm pickup');
    await expect(app.text('Pickup 14:30 JFK time')).toBeVisible();
    await expect(app.text('Check your pickup')).toBeHidden();
  });

  test('Duty Detail links to its layover, whose hotel note shows on Home', async ({ app, page }) => {
    await startInNewYork(app);
    await app.press(/ZQ114/);
    await app.press('Layover in New York City · 26 h 30');
    await app.field('Hotel').pressSequentially('Room 1204');
    await app.press('Back');
    await app.press('Back');
    await expect(app.text('Room 1204')).toBeVisible();
    await page.reload();
    await app.press(/^New York City/);
    await expect(app.field('Hotel')).toHaveValue('Room 1204');
  });

  test('the last trip of a roster has a pickup and a budget before its return is known', async ({ app }) => {
    await startInNewYork(app);
    await app.press(/^Layovers/);
    await app.press(/^Tokyo.*No return yet/);
    await setPickup(app, '0700');
    await expect(app.text('Choose a date.')).toBeVisible();
    await app.pickDate('Date', '2027-04-03');
    await app.press('Save pickup');
    await expect.poll(app.reminders).toContain('2027-04-02T21:00');
    await setBudget(app, '20000', 'JPY');
    await expect(app.text('0 spent of 20,000 JPY')).toBeVisible();
    await app.press('Back');
    await app.choose('Guide');
    await expect(app.text('9 h ahead of LHR. 8 h ahead of LHR when you arrive.')).toBeVisible();
    await app.press(/^Japanese Open/);
    await expect(app.page).toHaveURL(/language\/ja/);
  });

  test('an airport with no written guide has its essentials, and its removal can be undone', async ({ app }) => {
    await addDestination(app, 'TAS');
    for (const text of ['5 h ahead of LGW', 'UZS', 'drives on the right', 'no written guide to Tashkent yet'])
      await expect(app.text(text)).toBeVisible();
    await expect(app.button('Call ambulance 103')).toBeVisible();
    await app.field('Your notes').fill('Plov at noon');
    await app.press('Remove destination');
    await expect(app.text('No layovers ahead')).toBeVisible();
    await app.press('Undo');
    await app.press(/^Tashkent/);
    await expect(app.field('Your notes')).toHaveValue('Plov at noon');
  });

  onlineTest('Refresh tells the server nothing, and a failure keeps what is stored', async ({ app, page, server }) => {
    await addDestination(app, 'JFK');
    await app.field('Your notes').fill('Bagels');
    const [request] = await Promise.all([page.waitForRequest(`${server.url}/guides`), app.press('Refresh')]);
    expect(JSON.stringify(await request.allHeaders())).not.toMatch(/authorization|installation|JFK/i);
    await expect(app.text('Fetched 27 Feb 2027')).toBeVisible();

    await page.route(request.url(), (route) => route.fulfill({ json: { version: 2, guides: [{ city: 'New York' }] } }));
    await app.press('Refresh');
    await expect(app.text('Needs a connection')).toBeVisible();
    await page.reload();
    await expect(app.text('Fetched 27 Feb 2027')).toBeVisible();
    await expect(app.text('Brooklyn Bridge')).toBeVisible();
    await expect(app.field('Your notes')).toHaveValue('Bagels');
  });
});
