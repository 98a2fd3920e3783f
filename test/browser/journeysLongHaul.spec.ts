import { expect } from '../support/app';
import { checkIn, getReady, startJourney, test } from '../support/journey';
import { setBudget, setPickup, spend } from '../support/layovers';
import { answerTo, rosterPdf } from '../support/rosters';
import japanese from '../../assets/phrases/ja.json';

const HEADINGS = 'Date|Flight|Route|Report|Dep|Arr|Release';

test('a month of long-haul flying over the date line @journey', async ({ app }) => {
  const crew = await startJourney(app, 'SFO', '2027-03-01T14:00Z');
  await app.importRoster('day-rows-2');
  crew.duties = answerTo('day-rows-2').duties;

  // The evening of the 8th in San Francisco is followed by the morning of the 10th in Auckland.
  await crew.liveUntil('2027-03-09T02:00Z');
  await checkIn(app);
  await getReady(app);
  await crew.liveUntil('2027-03-09T22:00Z');
  await checkIn(app);
  await setPickup(app, '1950');
  crew.pickups = ['2027-03-11T06:50Z'];
  await setBudget(app, '200', 'USD');
  await spend(app, '50');
  await app.field('1 NZD is').fill('0.6');
  await app.press('Save expense');
  await expect(app.text('30.00 spent of 200.00 USD')).toBeVisible();
  await app.press('Back');

  // The 11th comes twice, and has one check-in.
  await crew.liveUntil('2027-03-11T05:00Z');
  await checkIn(app);
  await crew.liveUntil('2027-03-11T23:00Z');
  await expect(app.text('Earlier today')).toBeVisible();
  await expect(app.text('How rested are you?')).toBeHidden();

  await crew.liveUntil('2027-03-22T15:00Z');
  await app.tab('Phrases');
  await app
    .button(/Japanese/)
    .first()
    .click();
  await app.press(/^Safety/);
  await expect(app.text(japanese['fasten-belt'])).toBeVisible();
  await app.press('Back');
  await app.press('Back');
  await app.tab('Home');

  // The report is at 00:35 on the 25th, so the pickup is on the 24th. Then the flight is put back three hours.
  await crew.liveUntil('2027-03-23T03:00Z');
  await setPickup(app, '2335');
  crew.pickups = ['2027-03-24T14:35Z'];
  await crew.liveUntil('2027-03-24T03:00Z');
  await app.importRoster(
    await rosterPdf(
      [HEADINGS, '25 Mar|207|HND-SFO|03:35|05:05|23:00|23:30'],
      ['Roster 25 Mar 2027 - 25 Mar 2027', 'All times local'],
    ),
  );
  crew.duties = crew.duties
    .filter(({ type }) => type !== 'training')
    .map((duty) =>
      duty.flightNo === '207' ? { ...duty, reportAt: '2027-03-24T18:35Z', arrAt: '2027-03-25T06:00Z' } : duty,
    );
  await app.press('Review pickup');
  await app.press('Confirm pickup');
  await expect(app.text('Pickup 02:35 HND time')).toBeVisible();
  crew.pickups = ['2027-03-24T17:35Z'];

  // The roster ends in Melbourne, and the way home comes with April's.
  await crew.liveUntil('2027-03-29T20:00Z');
  await app.press(/Next duty/);
  await app.press(/^Layover in Melbourne/);
  await expect(app.text('Your flight out isn’t in the schedule')).toBeVisible();
  await app.press('Back');
  await app.press('Back');
  await crew.liveUntil('2027-03-31T01:00Z');
  await app.tab('Schedule');
  await expect(app.button(/^Layover in Melbourne/)).toBeVisible();
  await app.press('Show calendar');
  await expect(app.button('Wednesday 31 March: layover')).toBeVisible();
  await app.tab('Home');
  await app.importRoster(
    await rosterPdf([HEADINGS, '2 Apr|181|MEL-SFO|09:30|11:00|07:30|08:00'], ['April 2027', 'All times local']),
  );
  crew.duties.push({ depIata: 'MEL', reportAt: '2027-04-01T22:30Z' });
  await crew.liveUntil('2027-04-01T19:00Z');
});
