import { PDFDocument } from 'pdf-lib';
import { expect, test } from '../support/app';
import { answerFor } from '../support/bidFixtures';
import { confirmPackage, importPackage, openBids, previewPackage, starLines } from '../support/bids';
import { buyPro, grantPro } from '../support/pro';
import { rosterPdf } from '../support/rosters';

const expectBid = (app, numbers) =>
  expect
    .poll(async () =>
      (
        await app.button(/^Choice \d/).evaluateAll((rows) => rows.map((row) => row.ariaLabel.split(' · ', 2).join(' ')))
      ).sort(),
    )
    .toEqual(numbers.map((lineNo, index) => `Choice ${index + 1} Line ${lineNo}`));

async function startBid(app, numbers) {
  await openBids(app, 'BWI');
  await importPackage(app, 'reissue-1');
  await starLines(app, numbers);
  await app.press(/^Bid plan/);
  await expectBid(app, numbers);
}

test('acceptance 11: a free user meets the Paywall, and the lines list opens after the purchase @bids', async ({
  app,
  page,
}) => {
  await app.start({ base: 'BWI' });
  for (const path of ['import', 'plan', 'line/1']) {
    await page.goto(`/bids/${path}`);
    await expect(app.button('Subscribe')).toBeVisible();
  }
  await page.goto('/');
  await app.press(/^Bid lines/);
  await buyPro(app);
  await expect(app.text('No lines yet')).toBeVisible();
  await importPackage(app, 'reissue-1');
  await expect(app.button(/^Line 003 · 80:47 credit · 14 days off · Albuquerque, Atlanta/)).toBeVisible();
});

test('import, filter by dates off, drag a line, and find the order kept after a reload @bids', async ({
  app,
  page,
}) => {
  const dates = { 'Saturday 12 June': '2027-06-12', 'Monday 14 June': '2027-06-14', 'Friday 25 June': '2027-06-25' };
  const matching = answerFor('reissue-1')
    .lines.filter(({ offDates }) => Object.values(dates).every((date) => offDates?.includes(date)))
    .sort((a, b) => (b.creditMinutes ?? -1) - (a.creditMinutes ?? -1))
    .map(({ lineNo }) => lineNo);
  await openBids(app, 'BWI');
  await previewPackage(app, 'reissue-1');
  await expect(app.text('2 Jun – 1 Jul')).toBeVisible();
  await confirmPackage(app);
  await app.choose('Credit');
  await app.press('Filter');
  for (const day of Object.keys(dates)) await app.role('checkbox', day).click();
  await app.press(`Show ${matching.length} of 40`);
  await app.press('Add all shown');
  await app.press(/^Bid plan/);
  await expectBid(app, matching);

  const [top, second, third, ...rest] = matching;
  const handle = (lineNo) => page.getByTestId(`drag-${lineNo}`);
  const target = await handle(top).boundingBox();
  // The list ignores a press until it has measured its rows. A lifted row grows.
  await expect(async () => {
    await page.mouse.up();
    await handle(third).hover();
    await page.mouse.down();
    await expect
      .poll(async () => (await handle(third).boundingBox()).width, { timeout: 2000 })
      .toBeGreaterThan(target.width);
  }).toPass();
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 20 });
  await expect.poll(async () => (await handle(top).boundingBox()).y).toBeGreaterThan(target.y + 20);
  await page.mouse.up();
  await expectBid(app, [third, top, second, ...rest]);

  await page.reload();
  await expectBid(app, [third, top, second, ...rest]);
  await page.goto('/bids');
  await expect(app.text(`${matching.length} of 40`)).toBeVisible();
});

test('lines move without dragging, and are ticked off in their order @bids', async ({ app, page }) => {
  await startBid(app, ['003', '004', '005']);
  await app.press(/^Choice 3/);
  await app.field('Move to position').fill('4');
  await app.press('Move');
  await expect(app.text('Enter a position from 1 to 3.')).toBeVisible();
  await app.field('Move to position').fill('1');
  await app.press('Move');
  await expectBid(app, ['005', '003', '004']);
  await app.press(/^Choice 2/);
  await app.press('Move down');
  await expect(app.text('Choice 3 of 3')).toBeVisible();
  await app.press('Remove from bid');
  await expectBid(app, ['005', '004']);
  await app.press('Undo');
  await expectBid(app, ['005', '004', '003']);

  await app.press('Tick off');
  await expect(app.text('Crosscheck submits nothing')).toBeVisible();
  await app.role('checkbox', 'Choice 1: line 005').click();
  await expect(app.text('1 of 3 entered')).toBeVisible();
  await page.reload();
  await expect(app.role('checkbox', 'Choice 1: line 005')).toBeChecked();
});

test('a reissue keeps the bid, points out the change, and never shares a withdrawn line @bids', async ({ app }) => {
  await startBid(app, ['026', '011', '003']);
  await app.press(/^Choice 1/);
  await app.field('Note').fill('Home for the wedding');
  await app.press('Close');
  await app.press('Back');
  await app.press('Packages');
  await previewPackage(app, 'reissue-2');
  await expect(app.text(/^Line \d+ (withdrawn|changed|added)$/)).toHaveText([
    'Line 011 withdrawn',
    'Line 040 withdrawn',
    'Line 026 changed',
    'Line 050 added',
  ]);
  await confirmPackage(app);
  await app.press('Bid plan · 2 lines');
  await expect(app.button(/^Choice 1 · Line 026 · Changed .* Home for the wedding$/)).toBeVisible();
  await expect(app.text('1 line withdrawn')).toBeVisible();
  await app.press('Share bid');
  await app.choose('Commas');
  expect(await app.sharedFile('Share 2 line numbers')).toBe('026,003');
});

test('Line Detail shows flights, times and clashes with the schedule @bids', async ({ app, page }) => {
  await grantPro(page);
  await app.start({ base: 'CLT' });
  await app.importRoster(await rosterPdf(['1 Mar|ZQ1|CLT-BOS|08:00|09:00|11:05|11:35']));
  await app.press(/^Bid lines/);
  await importPackage(app, 'lines-of-time-1');
  await app.press(/^Line 008/);
  await expect(app.text('Wed 24 Feb · Report 06:09')).toBeVisible();
  await expect(app.text('07:09–08:29')).toBeVisible();
  await expect(app.text('Mon 1 Mar · CLT → BOS')).toBeVisible();
  await app.press('Back');
  await app.press(/^Line 006/);
  await expect(app.role('group', 'Monday 1 March: off')).toBeVisible();
  await expect(app.text('Clashes with your schedule')).toBeHidden();
});

test('several packages are kept, switched and deleted @bids', async ({ app }) => {
  await openBids(app);
  await importPackage(app, 'reissue-1');
  await app.press('Packages');
  await importPackage(app, 'line-report-2');
  await app.press('Filter');
  await expect(app.text('doesn’t print which dates are off')).toBeVisible();
  await app.press('Show 51 of 51');
  await app.press('Packages');
  await app.choose(/^June 2027/);
  await expect(app.text('June 2027 · 40 of 40')).toBeVisible();
  await app.press('Packages');
  await app.press('Delete reissue-1.pdf');
  await app.press('Delete package');
  await expect(app.text('December 2027 · 51 of 51')).toBeVisible();
});

test('a refused or cancelled import saves nothing @bids', async ({ app, page }) => {
  const long = await PDFDocument.create();
  while (long.getPageCount() <= 600) long.addPage();
  await openBids(app);
  await previewPackage(app, await long.save());
  await expect(app.text('up to 50 MB and 600 pages')).toBeVisible();
  await app.pickFiles('Choose another PDF', 'test/fixtures/bids/refuse-pairings-only.pdf');
  await expect(app.text('No lines were found')).toBeVisible();

  // With the clock stopped, the reading waits after its first page.
  await page.clock.pauseAt('2027-02-27T09:00:00Z');
  await app.pickFiles('Choose another PDF', 'test/fixtures/bids/line-report-large.pdf');
  await expect(app.text('Page 1 of 202')).toBeVisible();
  await app.press('Cancel');
  await page.clock.resume();
  await app.press('Back');
  await expect(app.text('No lines yet')).toBeVisible();
});
