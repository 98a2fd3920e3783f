import { expect } from './app';
import { grantPro } from './pro';

/** A Pro user, on Bid lines with no package. */
export async function openBids(app, base = 'CLT') {
  await grantPro(app.page);
  await app.start({ base });
  await app.press(/^Bid lines/);
  await expect(app.text('No lines yet')).toBeVisible();
}

/** From Bid lines or the Packages sheet to the preview of a fixture, given by name, or of a PDF's bytes. */
export async function previewPackage(app, source) {
  await app.press('Import package');
  await app.pickFiles(
    'Choose PDF',
    typeof source === 'string'
      ? `test/fixtures/bids/${source}.pdf`
      : { name: 'lines.pdf', mimeType: 'application/pdf', buffer: Buffer.from(source) },
  );
}

export async function confirmPackage(app) {
  await app.press(/^Import \d+ lines/);
  await expect(app.button(/^Bid plan/)).toBeVisible();
}

export async function importPackage(app, source) {
  await previewPackage(app, source);
  await confirmPackage(app);
}

export async function starLines(app, numbers) {
  for (const lineNo of numbers) {
    await app.role('searchbox', 'Line number').fill(lineNo);
    const star = app.role('checkbox', `Star line ${lineNo}`);
    await star.click();
    await expect(star).toBeChecked();
  }
  await app.press('Clear');
}
