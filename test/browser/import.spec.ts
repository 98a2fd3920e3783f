import { readFileSync } from 'node:fs';
import { sampleRoster } from '@/dev/sampleRoster';
import { expect, test } from '../support/app';
import { rosterPdf, ROSTERS } from '../support/rosters';

test.describe('@import', () => {
  test('a revision lists its changes, and can be undone', async ({ app }) => {
    await app.start({ now: '2027-06-13T08:00:00Z' });
    await app.importRoster('revision-1');
    await app.previewRoster('revision-2');
    for (const text of ["Matches your roster's 32:35 block hours", '2 changed', '2 removed', '3 added'])
      await expect(app.text(text)).toBeVisible();
    await expect(app.text('Report 08:20 → 09:05')).toHaveCount(2);
    await app.press('Import 27 duties');
    await app.press('Done');
    await expect(app.text('Report Mon 14 Jun, 09:05 LGW time')).toBeVisible();
    await app.press(/^Roster import/);
    await app.press('Undo last import');
    await app.press('Undo import');
    await app.press('Back');
    await expect(app.text('Report Mon 14 Jun, 08:20 LGW time')).toBeVisible();
  });

  test('a flagged row is fixed in place, and a code and an airport are asked about once', async ({ app }) => {
    const pdf = await rosterPdf([
      '1 Mar|ZQ101|LGW-AM|08:00|09:00|11:15|11:45',
      '2 Mar|XQZ',
      '3 Mar|ZQ102|AMS-QQQ|08:00|09:00|18:15|18:45',
    ]);
    await app.start();
    await app.previewRoster(pdf);
    await app.press('Set QQQ’s time zone');
    await app.role('searchbox', 'City or time zone').fill('dubai');
    await app.press(/^Asia\/Dubai/);
    await expect(app.text('1 flagged')).toBeVisible();
    await app.choose('Day off');
    await app.press('Fix row');
    await app.pickAirport('To', 'AMS');
    await app.press('Use this row');
    await app.press('Import 3 duties');
    await app.press('Done');
    await expect(app.text('ZQ101 · LGW → AMS')).toBeVisible();
    await app.previewRoster(pdf);
    await expect(app.text('2 valid')).toBeVisible();
    await expect(app.text('What does XQZ mean?')).toBeHidden();
  });

  test('a time basis that nothing settles is put to the user', async ({ app }) => {
    await app.start({ base: 'FRA' });
    await app.previewRoster(await rosterPdf(['1 Mar|ZQ101|FRA-MUC|08:00|09:00|10:00|10:30'], ['March 2027']));
    await app.press('Import 1 duty');
    await app.press('Go back');
    await app.choose('UTC');
    await app.press('Import 1 duty');
    await app.press('Done');
    await expect(app.text('Report Mon 1 Mar, 09:00 FRA time')).toBeVisible();
  });

  test('a locked PDF opens with its password', async ({ app }) => {
    await app.start();
    await app.previewRoster('refuse-password');
    await app.field('PDF password').fill('wrong');
    await app.press('Open PDF');
    await expect(app.text('That password didn’t open it.')).toBeVisible();
    await app.field('PDF password').fill('crew');
    await app.press('Open PDF');
    await expect(app.text(/\d+ valid/)).toBeVisible();
  });

  test('reading shows its progress and can be cancelled', async ({ app, page }) => {
    await app.start();
    await app.press('Import PDF');
    // The reader yields to a timer after each page, so a stopped clock holds it there.
    await page.clock.pauseAt('2027-02-27T09:00:00Z');
    await app.pickFiles('Choose PDF', {
      name: 'long.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from(await sampleRoster('2027-03-01', 120)),
    });
    await expect(app.text('Page 1 of 3')).toBeVisible();
    await app.press('Cancel');
    await page.clock.resume();
    await expect(app.button('Choose PDF')).toBeVisible();
  });

  test('a PDF opened from another app goes straight to the preview, and its month can be exported', async ({
    app,
    page,
  }) => {
    await app.start();
    await page.evaluate(
      (bytes) => {
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File([new Uint8Array(bytes)], 'From mail.pdf'));
        window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
      },
      [...readFileSync(`${ROSTERS}/day-columns-1.pdf`)],
    );
    await app.press('Import 55 duties');
    await app.press('View schedule');
    expect(await app.sharedFile('Export month to a calendar')).toContain('DTSTART:20270301T081000Z');
  });
});
