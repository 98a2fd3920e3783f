import { expect, test } from '../support/app';
import { seededApp } from '../support/bench';
import { cardFile, gradeCard, makeDeck } from '../support/flashcards';
import { drag } from '../support/games';
import { buyPro } from '../support/pro';

test.describe('@flashcards', () => {
  test('a deck is studied across a moved clock', async ({ app, page }) => {
    const returnOn = async (date) => {
      await page.clock.setSystemTime(`${date}T08:00:00Z`);
      await page.goto('/decks');
    };
    await app.start({ now: '2027-02-27T08:00:00Z' });
    await makeDeck(app, 'Codes', 'LHR,London\nAMS,Amsterdam\nDXB,Dubai');
    await app.press('Study 3 cards');
    await gradeCard(app, 'Easy · 3 days');
    await app.press('Undo last answer');
    await expect(app.text('Card 1 of 3')).toBeVisible();
    for (const button of ['Again · 1 day', 'Good · 3 days', 'Easy · 3 days']) await gradeCard(app, button);
    for (const figure of ['Again: 1', 'Good: 1', 'Easy: 1']) await expect(app.role('group', figure)).toBeVisible();

    await app.press('Practise 1 card');
    await gradeCard(app, 'Easy');
    await expect(app.text('1 card practised')).toBeVisible();
    await expect(app.text('Next review Sun 28 Feb 2027')).toBeVisible();

    await returnOn('2027-02-28');
    await app.press(/^Codes.*1 due/);
    await app.press('Study 1 card');
    await gradeCard(app, 'Good · 3 days');
    await expect(app.text('Next review Tue 2 Mar 2027')).toBeVisible();

    await returnOn('2027-03-03');
    await app.press(/^Codes.*3 due/);
    await app.press('Study 3 cards');
    for (const button of ['Good · 8 days', 'Easy · 10 days', 'Again · 1 day']) await gradeCard(app, button);
    await app.press('Done');
    for (const wait of ['In 8 days', 'In 10 days', 'In 1 day']) await expect(app.text(wait)).toBeVisible();
  });

  test('a swipe answers a card', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.start();
    await makeDeck(app, 'Codes', 'LHR,London\nLGW,London');
    await app.press('Study 2 cards');
    for (const right of [-170, 170]) {
      await app.press(/^L(HR|GW)$/);
      await drag(page, app.role('heading', 'London'), right, 0);
    }
    for (const figure of ['Again: 1', 'Good: 1']) await expect(app.role('group', figure)).toBeVisible();
  });

  test('cards and decks are added, changed and deleted, with undo', async ({ app }) => {
    await app.start();
    await makeDeck(app, 'Doors');
    await app.press('Add card');
    await app.field('Front').fill('ZRH');
    await app.press('Save card');
    await expect(app.text('The back is empty.')).toBeVisible();
    await app.press('Back');
    await app.press('Keep editing');
    await app.field('Back').fill('Zürich');
    await app.press('Save and add another');
    await expect(app.field('Front')).toBeEmpty();
    await expect(app.field('Front')).toBeFocused();
    await app.field('Front').fill('GVA');
    await app.field('Back').fill('Geneva');
    await app.press('Save card');

    await app.press(/^GVA/);
    await app.field('Back').fill('Genoa');
    await app.press('Save card');
    await expect(app.button(/Genoa/)).toBeVisible();
    await app.press('Undo');
    await app.press(/Geneva/);
    await app.press('Delete card');
    await expect(app.text('of 1 card')).toBeVisible();
    await app.press('Undo');
    await expect(app.button(/^GVA/)).toBeVisible();
    await app.role('searchbox', 'Search cards').pressSequentially('zuri');
    await expect(app.button(/^(GVA|ZRH)/)).toHaveText([/Zürich/]);

    await app.press('Edit deck');
    await app.field('Deck name').fill('Swiss');
    await app.press('Save name');
    await expect(app.role('heading', 'Swiss')).toBeVisible();
    await app.press('Edit deck');
    await app.press('Delete deck');
    await app.press('Delete');
    await expect(app.text('No decks yet')).toBeVisible();
    await app.press('Undo');
    await expect(app.button(/^Swiss.*2 cards/)).toBeVisible();
  });

  test('the first deck is free, and a second leads to the Paywall', async ({ app }) => {
    await app.start({ base: 'LHR' });
    await app.importRoster('accept-20-rows');
    await app.press(/^Flashcards/);
    await app.press('New deck');
    await app.choose(/^My roster’s airports/);
    await app.press('Create deck');
    await app.role('searchbox', 'Search cards').fill('LHR');
    await expect(app.button(/^LHR.*Heathrow/)).toBeVisible();
    await app.press('Back');
    await app.press('New deck');
    await buyPro(app);
    await app.choose(/^Phonetic alphabet/);
    await app.press('Create deck');
    await expect(app.button('Study 26 cards')).toBeVisible();
  });

  test('without Pro a further deck is kept but locked, even by link', async ({ browser }) => {
    const app = await seededApp(browser, {
      decks: ['first', 'second'].map((id, position) => ({ id, name: id, position })),
    });
    await app.press(/^Flashcards/);
    await expect(app.button(/Needs Pro/)).toHaveText([/^second/]);
    for (const path of ['', '/study', '/import', '/cards/new']) {
      await app.page.goto(`/decks/second${path}`);
      await expect(app.button('Subscribe')).toBeVisible();
    }
    await app.page.context().close();
  });

  test('an import works offline, is previewed, skips repeats and can be undone', async ({ app, context }) => {
    await app.start();
    await context.setOffline(true);
    await makeDeck(app, 'Codes', 'Front;Back\r\nLHR;London, Heathrow\r\n');
    await app.press('Import');
    await app.pickFiles('Choose a file', cardFile(Buffer.from('ZRH,Zürich', 'latin1')));
    await expect(app.text('That is not UTF-8 text.')).toBeVisible();
    await app.field('Or paste cards').fill('London, Heathrow\tLHR\nAmsterdam\tAMS\nDubai');
    await app.press('Preview cards');
    await app.press('Swap front and back');
    for (const text of ['1 new', '1 repeat left out', 'Line 3: Dubai']) await expect(app.text(text)).toBeVisible();
    await app.press('Import 1 card');
    await expect(app.button(/^AMS.*Amsterdam/)).toBeVisible();
    await app.press('Undo');
    await expect(app.text('of 1 card')).toBeVisible();
  });

  test('a long deck scrolls to its last card', async ({ app, page }) => {
    await app.start();
    await makeDeck(app, 'Long', Array.from({ length: 250 }, (_, index) => `Q${index + 1},A`).join('\n'));
    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 10_000);
      await expect(app.button(/^Q250/)).toBeVisible({ timeout: 500 });
    }).toPass();
  });
});
