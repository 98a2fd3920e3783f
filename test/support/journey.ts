import { expect, test as base } from './app';
import { fillCheckIn, STANDARD_ITEMS } from './readiness';

// What the app should show is worked out here from the answers and Intl, with none of the app's own code.
const ZONES = {
  AKL: 'Pacific/Auckland',
  BWI: 'America/New_York',
  DEN: 'America/Denver',
  DUB: 'Europe/Dublin',
  HND: 'Asia/Tokyo',
  LGW: 'Europe/London',
  MEL: 'Australia/Melbourne',
  SFO: 'America/Los_Angeles',
};
const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

/** Playwright's own time zone cannot be changed once it is set, so a journey starts without one. */
export const test = base.extend({ timezoneId: '' });

function onClockOf(iata, at, names: 'short' | 'long') {
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone: ZONES[iata],
    weekday: names,
    day: 'numeric',
    month: names,
    hour: '2-digit',
    minute: '2-digit',
  });
  const parts = Object.fromEntries(format.formatToParts(at).map(({ type, value }) => [type, value]));
  return { day: `${parts.weekday} ${parts.day} ${parts.month}`, time: `${parts.hour}:${parts.minute}` };
}

async function expectOutlook(app, { duties, pickups }, base, now) {
  const ahead = duties
    .filter(({ reportAt }) => Date.parse(reportAt) > now)
    .sort((a, b) => Date.parse(a.reportAt) - Date.parse(b.reportAt));
  const reports = [...new Set<number>(ahead.map(({ reportAt }) => Date.parse(reportAt)))];
  if (ahead.length > 0) {
    const { depIata } = ahead[0];
    const { day, time } = onClockOf(depIata ?? base, reports[0], 'short');
    const left = Math.floor((reports[0] - now) / MINUTE);
    const countdown = `^${Math.floor(left / 1440)} days? ${Math.floor(left / 60) % 24} hours? ${left % 60} minutes?$`;
    await expect(app.text(`${depIata ? 'Report' : 'Start'} ${day}, ${time} ${depIata ?? base} time`)).toBeVisible();
    await expect(app.role('timer', new RegExp(countdown))).toBeVisible();
  } else await expect(app.text('No duties ahead')).toBeVisible();

  const alerts = [
    ...reports.flatMap((at) => [at - 120 * MINUTE, at - 30 * MINUTE]),
    ...pickups.map((at) => Date.parse(at) - 60 * MINUTE),
  ];
  const wanted = alerts.filter((at) => at > now).map((at) => new Date(at).toISOString().slice(0, 16));
  await expect.poll(app.reminders).toEqual(wanted.sort());
}

/**
 * A crew member who installs the app at `start`, goes offline for good, and opens it at that time of each day.
 * Keep `duties` and `pickups` true: each opening of Home is checked against them.
 */
export async function startJourney(app, base, start) {
  const { page } = app;
  const phone = await page.context().newCDPSession(page);
  const travelTo = (iata) => phone.send('Emulation.setTimezoneOverride', { timezoneId: ZONES[iata] });
  await travelTo(base);
  await app.start({ now: start, base });
  await page.context().setOffline(true);
  // The alerts that fall due as the clock jumps would cover the screen.
  await page.addStyleTag({ content: 'body > button { display: none }' });
  let nextOpening = Date.parse(start) + DAY;

  async function openAt(minute) {
    // A second in, so that the countdown shows the same minute for as long as it can.
    const now = minute + 1000;
    const place = crew.duties.findLast(({ arrAt, arrIata }) => Date.parse(arrAt) < now && ZONES[arrIata])?.arrIata;
    await travelTo(place ?? base);
    await page.clock.setSystemTime(now);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await test.step(`Home at ${new Date(now).toISOString()}`, async () => {
      await expect(app.text(`${onClockOf(place ?? base, now, 'long').day} · ${base} base`)).toBeVisible();
      await expectOutlook(app, crew, base, now);
    });
  }

  const crew = {
    duties: [],
    pickups: [],
    /** Opens Home on each day up to that moment, and then at it. */
    async liveUntil(moment) {
      for (; nextOpening < Date.parse(moment); nextOpening += DAY) await openAt(nextOpening);
      await openAt(Date.parse(moment));
    },
  };
  return crew;
}

/** From Home and back. */
export async function getReady(app) {
  await app.press(/^Checklist/);
  for (const item of STANDARD_ITEMS) await app.role('checkbox', item).click();
  await expect(app.text('6 of 6 checked')).toBeVisible();
  await app.press('Back');
  await expect(app.button(/^Checklist.*Ready/)).toBeVisible();
}

/** From Home and back, after a night that scores 30. */
export async function checkIn(app) {
  await app.press(/^How rested are you/);
  await fillCheckIn(app, { sleep: 7, quality: 4, stress: 2, mood: 4, awake: 2 });
  await app.press('Save check-in');
  await expect(app.role('img', 'Fatigue score 30 of 100')).toBeVisible();
  await app.press('Back');
  await expect(app.text('How rested are you?')).toBeHidden();
}
