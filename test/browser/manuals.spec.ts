import { expect, test } from '../support/app';
import { DOOR_MANUAL, longManual, makePagesSlow, manualFile, manualPdf } from '../support/manuals';
import { buyPro } from '../support/pro';

const search = (app, query) => app.role('searchbox', 'Search manuals').fill(query);
const hits = (app) => app.page.getByTestId('hit').filter({ visible: true });

async function chooseFiles(app, files) {
  await app.start();
  await app.tab('Manuals');
  await app.press('Add manuals');
  await app.pickFiles('Choose files', files);
}

async function importOne(app, name, content) {
  await chooseFiles(app, manualFile(name, content));
  await app.press('Save 1 manual');
}

/** Turns the wheel until the text is on the screen. */
async function scrollTo(app, text, step) {
  await app.page.mouse.move(200, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, step);
    await expect(app.text(text)).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test.describe('@manuals', () => {
  test('acceptance 12: offline, a word from one of 3 imported docs lists it under its category', async ({ app }) => {
    await app.start();
    await app.page.context().setOffline(true);
    await app.tab('Manuals');
    await app.press('Import manuals');
    await app.pickFiles('Choose files', [
      manualFile('doors.md', DOOR_MANUAL),
      manualFile('Galley notes.txt', '\ufeffStow the carts.\r\nDescale the cafetière weekly.\r\n'),
      manualFile('Uniform.txt', 'Wear the scarf to the left.'),
    ]);
    await app.role('group', 'Galley notes.txt').getByLabel('Category', { exact: true }).fill('Service');
    await app.press('Save 3 manuals');
    await search(app, 'CAFETIE');
    await expect(app.page.getByRole('heading', { level: 2 })).toHaveText(['Service']);
    await expect(app.button('Galley notes')).toBeVisible();
    await expect(hits(app)).toHaveText(['cafetière']);
    await expect(app.button('Uniform')).toBeHidden();
  });

  test('Markdown is formatted, HTML stays text and a picture is never fetched', async ({ app, page }) => {
    const requested = [];
    page.on('request', (request) => requested.push(request.url()));
    await importOne(app, 'doors.md', DOOR_MANUAL);
    await app.press(/^My airline/);
    await app.press(/^Door procedures/);
    await expect(app.role('heading', 'Arming')).toBeVisible();
    await expect(app.text(/^opposite$/)).toHaveCSS('font-style', 'italic');
    await expect(app.text(/^cross-check$/)).toHaveCSS('font-family', /Bold/);
    await expect(app.text(/^Slide-raft$/)).toBeVisible();
    await scrollTo(app, '[Picture: Lever diagram]', 400);
    await expect(app.text("<script>document.title = 'ran'</script>")).toBeVisible();
    expect(requested.filter((url) => url.includes('lever'))).toEqual([]);
  });

  test('a long manual opens at the match, and moves by matches, contents and scrolling', async ({ app }) => {
    const deep = `## Rafts\n\n${'- Check the canopy.\n'.repeat(60)}- Unpack the heliograph.\n\n`;
    const text = `${longManual(200_000, 1)}${deep}${longManual(200_000, 2)}Return the heliograph.`;
    await importOne(app, 'Handbook.md', text);
    await search(app, 'helio');
    await app.press(/Unpack the heliograph/);
    await expect(app.text('1 of 2')).toBeVisible();
    await expect(app.text('Unpack the heliograph.')).toBeInViewport();
    await app.press('Next match');
    await expect(app.text('Return the heliograph.')).toBeInViewport();
    await app.role('searchbox', 'Find in this manual').fill('unpack');
    await expect(app.text('Unpack the heliograph.')).toBeInViewport();

    await app.press('Done');
    await app.press('Contents');
    await app.press(/^1\.13 /);
    await expect(app.role('heading', /^1\.13 /)).toBeInViewport();
    // Both lie beyond what was loaded at first.
    await scrollTo(app, 'Read this manual before', -500);
    await scrollTo(app, /^1\.26 /, 500);
  });

  test('a manual is replaced by its new version, renamed, moved and deleted', async ({ app }) => {
    await importOne(app, 'Cabin_Manual_Rev12.txt', 'Serve the amuse-bouche.');
    await app.press('Add manuals');
    await app.pickFiles('Choose files', manualFile('Cabin_Manual_Rev13.txt', 'Serve the canapés.'));
    await expect(app.text('Replaces “Cabin Manual”, version 12.')).toBeVisible();
    await app.press('Save 1 manual');
    await app.press('Replace');
    await app.press(/^My airline 1 document/);
    await app.press(/^Cabin Manual Version 13/);
    await expect(app.text('Serve the canapés.')).toBeVisible();

    await app.press('Edit manual');
    await app.field('Title').fill('Service guide');
    await app.choose('First aid');
    await app.press('Save manual');
    await expect(app.text('First aid · Version 13')).toBeVisible();

    await app.press('Edit manual');
    await app.press('Import a new version');
    await app.pickFiles('Choose file', manualFile('download v14.txt', 'Serve the sorbet.'));
    await app.press('Save 1 manual');
    await app.press('Replace');
    await expect(app.role('heading', 'Service guide')).toBeVisible();
    await expect(app.text('Serve the sorbet.')).toBeVisible();

    await app.press('Edit manual');
    await app.press('Delete manual');
    await app.press('Delete');
    await search(app, 'sorbet');
    await expect(app.text('Nothing found')).toBeVisible();
  });

  test('a PDF is searched by page, and files that cannot be read do not stop it', async ({ app }) => {
    const pdf = await manualPdf([['Welcome aboard.'], [['Survival kit', 18], 'The kit holds a heliograph.']]);
    await chooseFiles(app, [
      manualFile('old.txt', Buffer.from('Sécurité', 'latin1')),
      manualFile('SEP.pdf', pdf),
      manualFile('SEP.txt', 'A twin.'),
    ]);
    await expect(app.text('This file isn’t UTF-8 text.')).toBeVisible();
    await app.press('Save 2 manuals');
    await expect(app.text('Another file here has this title.')).toBeVisible();
    await app.press('Leave out SEP.txt');
    await app.press('Save 1 manual');
    await search(app, 'heliograph');
    await expect(app.button(/^Page 2 · Survival kit/)).toBeVisible();
  });

  test('a locked PDF opens with its password', async ({ app }) => {
    await chooseFiles(app, 'test/fixtures/rosters/refuse-password.pdf');
    await app.field('PDF password').fill('wrong');
    await app.press('Open');
    await expect(app.text('That password didn’t open it.')).toBeVisible();
    await app.field('PDF password').fill('crew');
    await app.press('Open');
    await expect(app.button('Save 1 manual')).toBeVisible();
  });

  test('reading a PDF shows its pages and can be cancelled', async ({ app }) => {
    const pdf = await manualPdf(Array.from({ length: 2500 }, () => ['Stow the carts.']));
    await app.page.addInitScript(makePagesSlow);
    await chooseFiles(app, manualFile('long.pdf', pdf));
    await expect(app.text(/^Page \d+ of 2500$/)).toBeVisible();
    await app.press('Cancel');
    await expect(app.button('Choose files')).toBeVisible();
    await expect(app.field('Title')).toBeHidden();
  });

  test('start-up loads neither the manuals nor any phrases', async ({ app, page }) => {
    const marks = ['manualTextIndex(?)', 'Heimlich manoeuvre', 'Please fasten your seat belt.', 'Sinugboanon'];
    await page.coverage.startJSCoverage();
    await app.start();
    const [{ source, functions }] = (await page.coverage.stopJSCoverage()).filter((script) =>
      script.source.includes(marks[0]),
    );
    const neverRun = functions.map(({ ranges }) => ranges[0]).filter(({ count }) => count === 0);
    const isLoaded = (mark) => {
      const moduleStart = source.lastIndexOf('__d(function', source.indexOf(mark)) + '__d('.length;
      return !neverRun.some(({ startOffset }) => startOffset === moduleStart);
    };
    expect([...marks, 'No duties yet'].filter(isLoaded)).toEqual(['No duties yet']);
  });

  test('emergency and first aid are free, and the rest shows no text until Pro', async ({ app, page }) => {
    await app.start();
    await page.goto('/manual/choking');
    await expect(app.text('"Are you choking?"')).toBeVisible();
    await scrollTo(app, 'written by an AI model', 500);
    await page.goto('/manual/door-arming');
    await expect(app.button('Subscribe')).toBeVisible();

    await page.goto('/manuals');
    await expect(app.role('img', 'Needs Pro')).toHaveCount(3);
    await search(app, 'girt');
    await expect(app.text('Locked documents are searched by title only.')).toBeVisible();
    await search(app, 'arming');
    await app.press(/^Door arming and disarming/);
    await buyPro(app);
    await expect(app.text('stop everything else')).toBeVisible();
    await app.press('Back');
    await search(app, 'girt');
    await expect(hits(app).first()).toHaveText('girt');
  });
});
