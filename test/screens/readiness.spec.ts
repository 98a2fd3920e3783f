import { sampleRoster } from '@/dev/sampleRoster';
import { expect } from '../support/app';
import { addDocument, chooseRule, fillCheckIn, STANDARD_ITEMS, tightRoster } from '../support/readiness';
import { tour } from '../support/tour';

const toTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

tour('checklist, documents and briefing @readiness', async (app, shoot) => {
  await app.start({ now: '2027-03-01T22:30:00Z' });
  await app.press(/^Readiness/);
  await shoot('readiness-empty');
  await app.press('Add a document');
  await shoot('document-form');
  await app.press('Close');
  await addDocument(app, 'Passport', '2031-06-12');
  await addDocument(app, 'Visa', '2027-03-03', 'US C-1/D');
  await addDocument(app, 'Recurrent training', '2027-04-18', 'Dangerous goods');
  await app.press('Add your own item');
  await app.field('Item').fill('Crew ID');
  await shoot('checklist-item-form');
  await app.press('Save item');
  await app.press('Back');
  await app.previewRoster(await tightRoster());
  await shoot('import-rest-count');
  await toTop(app.role('heading', 'Rest and limits'));
  await shoot('import-short-rest');
  await app.press('Import 5 duties');
  await app.press('Done');
  await toTop(app.button(/Next duty/));
  await shoot('home-attention');
  await app.press(/^Readiness/);
  await shoot('readiness');
  await app.press(/^LGW → CPH/);
  await shoot('checklist');
  for (const item of [/^I know/, /^Visa/, ...STANDARD_ITEMS, 'Crew ID']) await app.role('checkbox', item).click();
  await shoot('checklist-ticked');
  await app.press('Briefing notes');
  await app.field('Position').fill('2L');
  await app.choose('2 · CPH → GVA');
  await shoot('briefing');
  await app.page.goto('/schedule');
  await toTop(app.role('heading', 'Mon 1 Mar'));
  await shoot('schedule-marks');
  await app.press('Show calendar');
  await app.press(/^Tuesday 2 March/);
  await shoot('calendar-marks');
  await app.press(/ZQ201/);
  await shoot('duty-ready');
  await app.press(/^Checklist/);
  await shoot('checklist-ready');
});

tour('limits @readiness', async (app, shoot) => {
  await app.start({ now: '2027-03-08T10:00:00Z', base: 'LHR' });
  await app.press(/^Limits/);
  await shoot('limits-empty');
  await app.press('Back');
  await app.importRoster(await sampleRoster('2027-01-25', 66));
  await app.press(/^Limits/);
  await shoot('limits-set-hours');
  await app.press('Choose a preset');
  await shoot('rest-rule');
  await app.choose(/^EASA/);
  await shoot('rest-rule-easa');
  await app.field('Block in 28 days').fill('95');
  await shoot('rest-rule-figures');
  await app.press('Save rule');
  await expect(app.text('Rest rule saved')).toBeHidden();
  await shoot('limits-over');
  await app.press(/^Block in 12 months/);
  await shoot('limits-incomplete');
  await app.press(/^Duty in 7 days/);
  await shoot('limits');
  await toTop(app.role('heading', /^Rolling totals/));
  await shoot('limits-totals');
  await chooseRule(app, 'FAA');
  await shoot('limits-faa');
});

tour('wellness @wellness', async (app, shoot) => {
  // The clock runs through a fortnight, and its reminders would cover the pictures.
  await app.page.addInitScript(() => localStorage.setItem('dev.reminderPermission', 'denied'));
  await app.start({ now: '2027-03-01T08:00:00Z', base: 'LHR' });
  await app.importRoster(await sampleRoster('2027-03-01'));
  await app.press(/^Wellness/);
  await shoot('wellness-empty');
  const sleepByDay = { 1: 8, 2: 6, 3: 7, 4: 5, 5: 3, 7: 8, 8: 7.5, 9: 6.5, 10: 1, 11: 1, 13: 7, 14: 5 };
  for (const [day, sleep] of Object.entries(sleepByDay)) {
    await app.page.clock.setSystemTime(`2027-03-${day.padStart(2, '0')}T08:00:00Z`);
    await app.page.clock.fastForward('01:00');
    await app.press('Check in');
    await fillCheckIn(app, { sleep, quality: Math.ceil(sleep / 2), stress: 2, mood: 4, awake: day === '14' ? 16 : 3 });
    if (day === '1') await shoot('check-in');
    await app.press('Save check-in');
    await expect(app.button('Edit today’s check-in')).toBeVisible();
    if (day === '1') await shoot('wellness-low');
  }
  await shoot('wellness-high');
  await toTop(app.role('heading', 'Last 14 days'));
  await shoot('wellness-history');
});
