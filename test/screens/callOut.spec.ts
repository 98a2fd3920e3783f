import { expect } from '../support/app';
import { rosterPdf } from '../support/rosters';
import { tour } from '../support/tour';

async function saveFlight(app, to, departure, arrival) {
  await app.pickAirport('To', to);
  await app.field('Departure').fill(departure);
  await app.field('Arrival').fill(arrival);
  await app.press('Save duty');
  await expect(app.button('Save duty')).toBeHidden();
}

tour('a call-out that lasts two days @journey', async (app, shoot) => {
  await app.start({ now: '2027-03-01T07:00:00Z' });
  await app.importRoster(await rosterPdf(['Date|Duty|Report|Release', '1 Mar|SBY|06:00|14:00', '2 Mar|RSV']));
  await expect(app.text('No report times ahead')).toBeVisible();
  await shoot('home-on-standby');

  await app.page.clock.setSystemTime('2027-03-01T12:30:00Z');
  await app.press('Called out');
  await saveFlight(app, 'AMS', '1000', '1215');
  await shoot('home-open-layover');
  await app.press(/^Add your flight out/);
  await app.pickDate('Date', '2027-03-02');
  await saveFlight(app, 'LGW', '1000', '1015');
  await expect(app.button('Remove it')).toBeVisible();
  await shoot('trip-replaces-reserve');
});
