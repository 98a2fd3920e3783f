import { expect } from '../support/app';
import { importPackage, starLines } from '../support/bids';
import { checkIn, getReady, startJourney, test } from '../support/journey';
import { setPickup } from '../support/layovers';
import { grantPro } from '../support/pro';
import { rosterPdf } from '../support/rosters';

const MAY = Array.from({ length: 31 }, (_, index) => index + 1);
const ALL_DAY = [17, 18];
/** The hour in Baltimore, four hours behind UTC, at which each ten-hour reserve starts. */
const PUBLISHED = { 3: 4, 4: 4, 5: 4, 6: 4, 10: 10, 11: 10, 12: 10, 24: 4, 25: 4, 26: 4, 30: 10, 31: 10 };
const REVISED = { ...PUBLISHED, 5: undefined, 24: 10, 25: 10, 26: undefined, 27: 10 };

const TRIP_ROWS = {
  4: '4 May|ZQ410|BWI-DEN|09:15|10:00|12:00|12:15',
  5: '5 May|ZQ411|DEN-BWI|07:15|08:00|13:20|13:35',
};
const TO_DENVER = { depIata: 'BWI', arrIata: 'DEN', reportAt: '2027-05-04T13:15Z', arrAt: '2027-05-04T18:00Z' };
const FROM_DENVER = { depIata: 'DEN', arrIata: 'BWI', reportAt: '2027-05-05T13:15Z', arrAt: '2027-05-05T17:20Z' };

function mayRoster(starts, flights = {}) {
  const clock = (hour) => `${String(hour).padStart(2, '0')}:00`;
  const rows = MAY.flatMap((day) => {
    const reserve = starts[day] && `${day} May|RSV||${clock(starts[day])}|||${clock(starts[day] + 10)}`;
    const work = [reserve, flights[day]].filter(Boolean);
    return work.length > 0 ? work : `${day} May|${ALL_DAY.includes(day) ? 'RSV' : 'OFF'}`;
  });
  return rosterPdf(['Date|Duty|Route|Report|Dep|Arr|Release', ...rows], ['May 2027', 'All times local']);
}

const reserves = (starts) =>
  MAY.filter((day) => starts[day]).map((day) => ({
    reportAt: new Date(Date.UTC(2027, 4, day, starts[day] + 4)).toISOString(),
  }));

async function typeFlight(app, to, fields) {
  await app.pickAirport('To', to);
  for (const [label, text] of Object.entries(fields)) await app.field(label).fill(text);
  await app.press('Save duty');
  await expect(app.button('Save duty')).toBeHidden();
}

test('a month on reserve in Baltimore, with a bid for the next @journey', async ({ app, page }) => {
  await grantPro(page);
  const crew = await startJourney(app, 'BWI', '2027-04-30T11:00Z');
  await app.importRoster(await mayRoster(PUBLISHED));
  crew.duties = reserves(PUBLISHED);

  await crew.liveUntil('2027-05-04T10:30Z');
  await app.press('Called out');
  await typeFlight(app, 'DEN', { 'Flight number': 'zq410', Departure: '1000', Arrival: '1200', Report: '0915' });
  await expect(app.text('Report Tue 4 May, 09:15 BWI time')).toBeVisible();
  await expect(app.button('Called out')).toBeHidden();
  crew.duties.push(TO_DENVER);
  await getReady(app);
  await checkIn(app);

  await crew.liveUntil('2027-05-04T19:00Z');
  await app.press(/^Add your flight out/);
  await expect(app.button('From: DEN · Denver')).toBeVisible();
  await app.press('Save duty');
  await expect(app.text('Choose a date.')).toBeVisible();
  await app.pickDate('Date', '2027-05-05');
  await typeFlight(app, 'BWI', { Departure: '0800', Arrival: '1320', Report: '0715' });
  await expect(app.text('Wed 5 May · Reserve')).toBeVisible();
  await app.press('Remove it');
  crew.duties = [...reserves({ ...PUBLISHED, 5: undefined }), TO_DENVER, FROM_DENVER];
  await crew.liveUntil('2027-05-04T20:00Z');

  await app.previewRoster(await mayRoster(REVISED, TRIP_ROWS));
  await expect(app.text('2 added by you, left as is')).toBeVisible();
  await app.press(/^Import \d+ duties/);
  await app.press('Done');
  crew.duties = [...reserves(REVISED), TO_DENVER, FROM_DENVER];
  await expect(app.button(/Next duty/)).toBeInViewport({ ratio: 1 });
  await setPickup(app, '0630');
  crew.pickups = ['2027-05-05T12:30Z'];

  await crew.liveUntil('2027-05-07T15:00Z');
  await app.press(/^Bid lines/);
  await importPackage(app, 'reissue-1');
  await starLines(app, ['026', '011', '003']);
  await app.press('Back');

  await crew.liveUntil('2027-05-09T15:00Z');
  await app.press(/^Bid lines/);
  await app.press('Packages');
  await importPackage(app, 'reissue-2');
  await app.press('Bid plan · 2 lines');
  await app.press('Share bid');
  await app.choose('Commas');
  expect(await app.sharedFile('Share 2 line numbers')).toBe('026,003');
  await app.press('Back');
  await app.press('Back');

  await crew.liveUntil('2027-05-13T15:00Z');
  await expect(app.button(/Reserve.*Mon 17 May.*All day/)).toBeVisible();
  await crew.liveUntil('2027-05-17T14:00Z');
  await app.press('Called out');
  await app.pickAirport('To', 'BOS');
  await app.field('Departure').fill('1500');
  await app.field('Arrival').fill('1630');
  await app.press('Add next sector');
  await app.pickAirport('To', 'BWI');
  await app.field('Departure').last().fill('1715');
  await app.field('Arrival').last().fill('1850');
  await app.press('Save duty');
  crew.duties.push({ depIata: 'BWI', reportAt: '2027-05-17T18:00Z' });
  await crew.liveUntil('2027-05-17T15:00Z');

  await crew.liveUntil('2027-05-31T15:00Z');
});
