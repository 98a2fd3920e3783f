import { expect, test } from '../support/app';
import { addDocument, chooseRule, STANDARD_ITEMS, startTight, tightRoster } from '../support/readiness';
import { rosterPdf } from '../support/rosters';

const SHORT_REST = '11 h 15 rest, 12 h needed · Your set hours';
const READY = /^Ready$/;

test.describe('@readiness', () => {
  test('a short rest is marked everywhere, and holds back the Ready badge until acknowledged', async ({ app }) => {
    await app.start({ now: '2027-03-01T22:30:00Z' });
    await app.previewRoster(await tightRoster());
    await expect(app.text(SHORT_REST)).toBeVisible();
    await app.press('Import 5 duties');
    await app.press('Done');
    await expect(app.text(SHORT_REST)).toBeVisible();

    await app.press(/^Checklist/);
    for (const item of STANDARD_ITEMS) await app.role('checkbox', item).click();
    await expect(app.text('5 of 6 checked')).toBeVisible();
    await expect(app.text(READY)).toBeHidden();
    await app.role('checkbox', 'I know my rest is short').click();
    await expect(app.text(READY)).toBeVisible();
    await app.page.goto('/');
    await expect(app.text(READY)).toBeVisible();
    await app.tab('Schedule');
    await app.press(/ZQ201.*11 h 15 rest, 12 h needed.*Ready/);
    await expect(app.button(/^Checklist.*Ready/)).toBeVisible();
    await expect(app.text(SHORT_REST)).toBeVisible();

    await app.press('Back');
    await app.tab('Home');
    await app.importRoster(await tightRoster('09:00'));
    await expect(app.text('11 h rest, 12 h needed')).toBeVisible();
    await expect(app.button(/^Checklist.*1 left/)).toBeVisible();
    await app.tab('Profile');
    await chooseRule(app, 'FAA');
    await expect(app.button(/^Rest rule.*FAA.*at least 10 h/)).toBeVisible();
    await app.tab('Home');
    await expect(app.text(READY)).toBeVisible();
  });

  test('an expired passport is shown on Home, and flagged until it outlasts the trip', async ({ app }) => {
    await startTight(app);
    await app.press(/^Readiness/);
    await addDocument(app, 'Passport', '2027-02-20');
    await expect(app.button(/^Passport.*Expired/)).toBeVisible();
    await app.press('Back');
    await expect(app.text('Passport expired on 20 Feb 2027.')).toBeVisible();

    await app.press(/^Checklist/);
    for (const [expiry, renewal] of [
      ['20 Feb 2027', '2027-03-03'],
      ['3 Mar 2027', '2027-03-04'],
    ]) {
      await expect(app.text(`Its expiry date is ${expiry}, and the trip ends on 4 Mar 2027.`)).toBeVisible();
      await app.press('Update the date');
      await app.pickDate('Expiry date', renewal);
      await app.press('Save document');
    }
    await expect(app.text('0 of 6 checked')).toBeVisible();
    await app.press('Back');
    await expect(app.text('Passport expires in 3 days.')).toBeVisible();
  });

  test('an item is added once for all duties', async ({ app }) => {
    await startTight(app);
    await app.press(/^Checklist/);
    await app.press('Add your own item');
    await app.press('Save item');
    await expect(app.text('Name the item.')).toBeVisible();
    await app.field('Item').fill('Crew ID');
    await app.press('Close');
    await app.press('Keep editing');
    await app.press('Save item');
    await app.role('checkbox', 'Crew ID').click();
    await expect(app.text('1 of 7 checked')).toBeVisible();
    await app.press('Back');
    await app.press(/^Readiness/);
    await app.press(/^GVA → LGW/);
    await expect(app.role('checkbox', 'Crew ID')).not.toBeChecked();
    await expect(app.role('checkbox', /^Enough rest.*40 h 30 rest, 12 h needed/)).toBeChecked();
  });

  test('briefing notes are saved as they are typed, and the position carries over', async ({ app, page }) => {
    await startTight(app);
    await app.press(/Next duty/);
    await app.press('Briefing notes');
    await app.field('Position').pressSequentially('2L');
    await app.field('Pax load').pressSequentially('174x');
    await expect(app.text('Not saved. Enter a whole number, up to 999.')).toBeVisible();
    await app.choose('2 · CPH → GVA');
    await expect(app.text('Carried over from ZQ201')).toBeVisible();
    await expect(app.field('Position')).toHaveValue('2L');
    await expect(app.field('Pax load')).toHaveValue('');
    await page.reload();
    await expect(app.field('Pax load')).toHaveValue('174');
  });

  test('an exceeded limit shows in the preview, Schedule and Limits, and follows an edited preset', async ({ app }) => {
    const OVER = '63 h in 7 days, limit 60 h · EASA';
    await app.start({ now: '2027-03-02T20:00:00Z' });
    await app.tab('Profile');
    await chooseRule(app, 'EASA');
    await app.tab('Home');
    await app.previewRoster(await rosterPdf([1, 2, 3, 4, 5, 6].map((day) => `${day} Mar|Training|08:00|18:30`)));
    await expect(app.text(OVER)).toBeVisible();
    await app.press('Import 6 duties');
    await app.press('View schedule');
    await expect(app.text(OVER)).toBeVisible();
    await app.tab('Home');
    await app.press(/^Limits/);
    await expect(app.role('group', 'Through today: 21 h')).toBeVisible();
    await expect(app.role('group', 'Peak, 6 Mar: 63 h')).toBeVisible();
    await expect(app.text('Incomplete: your schedule has no history before 1 Mar 2027.')).toBeVisible();

    await app.press(/^Rest rule/);
    await app.field('Duty in 7 days').fill('630');
    await app.press('Save rule');
    await expect(app.text('Enter hours, from 1 to 168.')).toBeVisible();
    await app.field('Duty in 7 days').fill('63');
    await app.press('Save rule');
    await expect(app.text('no short rest or exceeded limit')).toBeVisible();
    await app.page.reload();
    await app.press(/^Rest rule.*EASA \(edited\)/);
    await app.press('Reset to the EASA figures');
    await expect(app.field('Duty in 7 days')).toHaveValue('60');
    await app.press('Save rule');
    await expect(app.text(OVER)).toBeVisible();
  });
});
