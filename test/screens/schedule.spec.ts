import { expect } from '../support/app';
import { rosterPdf } from '../support/rosters';
import { tour } from '../support/tour';

tour('first run @schedule', async (app, shoot) => {
  await app.install();
  await expect(app.button('Get started')).toBeVisible();
  await shoot('welcome');
  await app.press(/^Base airport/);
  await app.role('searchbox', 'Airport code or city').fill('lond');
  await shoot('airport-search');
  await app.press(/^LGW/);
  await app.press('Get started');
  await shoot('home-empty');
  await app.tab('Schedule');
  await shoot('schedule-empty');
  await app.tab('Profile');
  await shoot('profile');
  await app.press(/^Base and times/);
  await shoot('profile-base');
});

tour('duty form @schedule', async (app, shoot) => {
  await app.start();
  await app.press('Add duty');
  await shoot('duty-form');
  await app.press('Save duty');
  await shoot('duty-form-errors');
  await app.pickAirport('To', 'DXB');
  await app.field('Departure').fill('2130');
  await app.field('Arrival').fill('0820');
  await app.text('Est. report').scrollIntoViewIfNeeded();
  await shoot('duty-form-filled');
  await app.choose('Standby');
  await shoot('duty-form-standby');
  await app.press('Back');
  await shoot('discard-dialog');
});

tour('a month @schedule', async (app, shoot) => {
  await app.start({ now: '2027-03-02T12:00:00Z' });
  await app.previewRoster('day-columns-1');
  await expect(app.text('55 valid')).toBeVisible();
  await shoot('import-preview');
  await app.press('Import 55 duties');
  await shoot('import-done');
  await app.press('Done');
  await shoot('home');
  await app.press(/Next duty/);
  await shoot('duty');
  await app.button('Delete duty').scrollIntoViewIfNeeded();
  await shoot('duty-end');
  await app.press('Back');
  await app.tab('Schedule');
  await shoot('schedule');
  await app.press('Show calendar');
  await shoot('schedule-calendar');
});

tour('import problems and revisions @import', async (app, shoot) => {
  await app.start({ now: '2027-06-01T08:00:00Z' });
  await app.previewRoster('refuse-image-only');
  await expect(app.text('No readable text')).toBeVisible();
  await shoot('import-refused');
  await app.pickFiles('Choose another PDF', 'test/fixtures/rosters/refuse-password.pdf');
  await expect(app.field('PDF password')).toBeVisible();
  await shoot('import-password');
  await app.page.goto('/');
  await app.previewRoster(
    await rosterPdf([
      '1 Mar|ZQ1|LGW-GR|08:00|09:00|11:15|11:45',
      '2 Mar|XQZ',
      '3 Mar|ZQ2|AMS-LGW|08:00|09:00|13:15|13:45',
    ]),
  );
  await expect(app.text('1 flagged')).toBeVisible();
  await shoot('import-flagged');
  await app.choose('Day off');
  await app.press('Fix row');
  await shoot('import-fix');
  await app.page.goto('/profile/answers');
  await expect(app.text('What does XQZ mean?')).toBeVisible();
  await shoot('roster-answers');
  await app.page.goto('/');
  await app.importRoster('revision-1');
  await app.previewRoster('revision-2');
  await app.text('3 added').scrollIntoViewIfNeeded();
  await shoot('import-revision');
});

tour('reading, and links that lead nowhere @import', async (app, shoot) => {
  await app.start();
  // A file that never finishes loading holds the screen still.
  await app.page.evaluate(() => void (File.prototype.arrayBuffer = () => new Promise(() => {})));
  await app.previewRoster('day-columns-1');
  await expect(app.text('Reading the roster')).toBeVisible();
  await shoot('import-reading');
  const ends = {
    'unknown-link': ['/nowhere', 'leads nowhere'],
    'duty-gone': ['/duty/none', 'This duty is gone'],
    'roster-answers-empty': ['/profile/answers', 'Nothing to remember'],
  };
  for (const [name, [path, text]] of Object.entries(ends)) {
    await app.page.goto(path);
    await expect(app.text(text)).toBeVisible();
    await shoot(name);
  }
});
