import { readFileSync } from 'node:fs';
import { expect } from '../support/app';
import { DOOR_MANUAL, makePagesSlow, manualFile, manualPdf } from '../support/manuals';
import { tour } from '../support/tour';

tour('the safety library @manuals', async (app, shoot) => {
  await app.start();
  await app.tab('Manuals');
  await expect(app.text('Safety library').first()).toBeVisible();
  await shoot('manuals-empty');
  await app.press(/^Emergency/);
  await shoot('manuals-category');
  await app.press('Fire and smoke');
  await shoot('manual');
  await app.press('Contents');
  await shoot('manual-contents');
  await app.press('By location');
  await shoot('manual-table');
  await app.page.goto('/manuals');
  await app.role('searchbox', 'Search manuals').fill('zebra');
  await shoot('manuals-nothing');
  await app.role('searchbox', 'Search manuals').fill('exit');
  await shoot('manuals-search');
  await app.role('searchbox', 'Search manuals').fill('infant chok');
  await app.press(/^Infants under one year/);
  await shoot('manual-match');
});

tour('the user’s manuals @manuals', async (app, shoot) => {
  await app.start();
  await app.tab('Manuals');
  await app.press('Add manuals');
  await expect(app.button('Choose files')).toBeVisible();
  await shoot('manuals-import');
  const pdf = await manualPdf([
    [['Survival', 18], 'Each raft carries one kit.', '', 'Item\tCount', 'Flares\t4', 'Heliograph\t1'],
    [['7.2 Signalling', 13], '1. Start the beacon.', '2. Keep the flares dry.'],
  ]);
  await app.pickFiles('Choose files', [
    manualFile('locked.pdf', readFileSync('test/fixtures/rosters/refuse-password.pdf')),
    manualFile('Safety_and_Emergency_Procedures_Rev12.pdf', pdf),
    manualFile('doors.md', DOOR_MANUAL),
  ]);
  await expect(app.button('Save 2 manuals')).toBeVisible();
  await shoot('manuals-review');
  const long = await manualPdf(Array.from({ length: 3000 }, () => ['Stow the carts.']));
  await app.page.evaluate(makePagesSlow);
  await app.pickFiles('Add more files', manualFile('Service.pdf', long));
  await expect(app.text(/^Page \d+ of/)).toBeVisible();
  await shoot('manuals-reading');
  await app.press(/^(Cancel|Leave out Service\.pdf)$/);
  await app.press('Save 2 manuals');
  await shoot('manuals');
  await app.press(/^My airline/);
  await app.press(/^Safety and Emergency/);
  await shoot('manual-pdf');
  await app.press('Back');
  await app.press(/^Door procedures/);
  await shoot('manual-markdown');
  await app.press('Contents');
  await app.press(/^Responsibilities/);
  await shoot('manual-wide-table');
  await app.press('Edit manual');
  await shoot('manual-edit');
});
