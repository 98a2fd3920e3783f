import { expect } from '../support/app';
import { checkIn, getReady, startJourney, test } from '../support/journey';
import { setBudget, setPickup, spend } from '../support/layovers';
import { answerTo } from '../support/rosters';

test('a month of short-haul flying from Gatwick @journey', async ({ app }) => {
  const crew = await startJourney(app, 'LGW', '2027-05-31T04:00Z');
  await app.importRoster('revision-1');
  crew.duties = answerTo('revision-1').duties;

  await crew.liveUntil('2027-06-08T05:00Z');
  await checkIn(app);
  await getReady(app);
  await crew.liveUntil('2027-06-08T06:35Z');
  await app.press('Briefing notes');
  await app.field('Position').fill('2L');
  await app.choose('3 · LGW → DUB');
  await expect(app.text('Carried over from 8794 LGW → EDI')).toBeVisible();
  await app.press('Back');

  await crew.liveUntil('2027-06-08T14:30Z');
  await setPickup(app, '0545');
  crew.pickups = ['2027-06-09T04:45Z'];
  await setBudget(app, '60', 'EUR');
  await spend(app, '23,50');
  await expect(app.text('23.50 spent of 60.00 EUR')).toBeVisible();
  await app.press('Back');
  await crew.liveUntil('2027-06-08T20:00Z');

  await crew.liveUntil('2027-06-13T17:00Z');
  await getReady(app);
  await app.previewRoster('revision-2');
  await expect(app.text('7 changes')).toBeVisible();
  await expect(app.text('Report 08:20 → 09:05').first()).toBeVisible();
  await app.press(/^Import \d+ duties/);
  for (const figure of ['Added: 3', 'Changed: 2', 'Removed: 2']) await expect(app.role('group', figure)).toBeVisible();
  await app.press('Done');
  crew.duties = [...crew.duties.filter(({ date }) => date < '2027-06-12'), ...answerTo('revision-2').duties];
  await expect(app.button(/^Checklist.*Ready/)).toBeVisible();

  // A standby that began yesterday is still the duty in hand.
  await crew.liveUntil('2027-06-17T00:30Z');
  await app.press('Called out');
  await expect(app.button('Date: Thu 17 Jun 2027')).toBeVisible();
  await app.press('Back');

  // The Schedule tab keeps up with the days.
  for (const [moment, day] of Object.entries({
    '2027-06-18T08:00Z': 'Fri 18 Jun',
    '2027-06-28T08:00Z': 'Mon 28 Jun',
  })) {
    await crew.liveUntil(moment);
    await app.tab('Schedule');
    await expect(app.role('heading', day)).toBeInViewport();
    await app.tab('Home');
  }

  await crew.liveUntil('2027-06-30T17:00Z');
  await app.tab('Schedule');
  await expect(app.role('group', 'Sectors: 35')).toBeVisible();
  await app.press('Next month');
  await app.press('Today');
  await app.tab('Home');
  await crew.liveUntil('2027-07-01T08:00Z');
  await app.tab('Schedule');
  await expect(app.text('Nothing in July 2027')).toBeVisible();
});
