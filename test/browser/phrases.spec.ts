import { expect, test } from '../support/app';
import { buyPro } from '../support/pro';
import { rosterPdf } from '../support/rosters';
import arabic from '../../assets/phrases/ar.json';
import spanish from '../../assets/phrases/es.json';
import japanese from '../../assets/phrases/ja.json';

/** Gives the page a speech engine with these voices, which notes what it is asked to do. */
function installVoices(page, languages) {
  return page.addInitScript((tags) => {
    const voices = tags.map((lang) => ({ lang, voiceURI: `voice-${lang}`, localService: true }));
    globalThis.heard = [];
    globalThis.SpeechSynthesisUtterance = class {};
    const engine = {
      getVoices: () => voices,
      cancel: () => globalThis.heard.push('stop'),
      speak(utterance) {
        globalThis.heard.push(`${utterance.voice.lang}: ${utterance.text}`);
        utterance.onstart();
      },
    };
    Object.defineProperty(globalThis, 'speechSynthesis', { value: engine });
  }, languages);
}

const heard = (page) => page.evaluate(() => globalThis.heard);

async function openLanguage(app, name) {
  await app.role('searchbox', 'Language or country').fill(name);
  await app.press(new RegExp(name));
}

async function speakSpanishOffline(app, voices) {
  await installVoices(app.page, voices);
  await app.start();
  await app.page.context().setOffline(true);
  await app.tab('Phrases');
  await openLanguage(app, 'Español');
  await app.press(/^Safety/);
  await app.press('Speak: Please fasten your seat belt.');
}

test.describe('@phrases', () => {
  test('acceptance 3: offline, a Spanish phrase is spoken by a Spanish voice', async ({ app, page }) => {
    await speakSpanishOffline(app, ['en-GB', 'es-MX']);
    await expect.poll(() => heard(page)).toEqual(['stop', `es-MX: ${spanish['fasten-belt']}`]);
    await expect(app.button('Stop speaking')).toBeVisible();
    await app.press('Back');
    await expect.poll(async () => (await heard(page)).at(-1)).toBe('stop');
  });

  for (const voices of [['en-GB'], []])
    test(`acceptance 3: with the voices [${voices}] a message says so and the text stays`, async ({ app, page }) => {
      await speakSpanishOffline(app, voices);
      await expect(app.text('No Spanish voice is installed on this phone.')).toBeVisible();
      await expect(app.text(spanish['fasten-belt'])).toBeVisible();
      expect(await heard(page)).toEqual([]);
    });

  test('a phrase is found, shown full screen and laid out right to left', async ({ app }) => {
    await app.start();
    await app.tab('Phrases');
    await openLanguage(app, 'Arabic');
    await expect(app.text('have not been checked by native speakers')).toBeVisible();
    await app.role('searchbox', 'Search phrases').pressSequentially('allerg');
    await expect(app.text(arabic.allergies)).toHaveCSS('direction', 'rtl');
    await expect(app.text(arabic.allergies)).toHaveCSS('text-align', 'right');
    await app.press(/^Do you have any allergies/);
    await app.press('Next phrase');
    await expect(app.text(arabic.medication)).toHaveCSS('font-size', /^[4-6]\dpx/);
    await expect(app.text('Are you taking any medicine?')).toBeVisible();
  });

  test('the next flight’s languages and recent ones come first', async ({ app, page }) => {
    await app.start();
    await app.importRoster(await rosterPdf(['1 Mar|ZQ1|LGW-AMS|08:00|09:00|11:15|11:45']));
    await app.tab('Phrases');
    await openLanguage(app, 'Thai');
    await app.press('Back');
    await app.press('Clear');
    const top = async (text) => (await app.text(text).first().boundingBox()).y;
    const places = [];
    for (const text of ['Next flight · LGW → AMS', 'Dutch', 'Recent', 'Thai', 'All 82 languages', 'Afrikaans'])
      places.push(await top(text));
    expect(places).toEqual(places.toSorted((a, b) => a - b));
    await page.goto('/language/tlh');
    await expect(app.text('That isn’t in the phrasebook')).toBeVisible();
  });

  test('Japanese safety is free, and its service needs Pro by any way in', async ({ app, page }) => {
    await app.start();
    await page.goto('/language/ja/safety');
    await expect(app.text(japanese['fasten-belt'])).toBeVisible();
    for (const path of ['/language/ja/service', '/language/ja/phrase/coffee']) {
      await page.goto(path);
      await expect(app.button('Subscribe')).toBeVisible();
      await expect(page.getByText(japanese.coffee)).toHaveCount(0);
    }
    await page.goto('/language/ja');
    await expect(app.role('img', 'Needs Pro')).toHaveCount(2);
    await app.role('searchbox', 'Search phrases').fill('coffee');
    await expect(app.text('Translated with Pro')).toBeVisible();
    await expect(page.getByText(japanese.coffee)).toHaveCount(0);
    await app.press(/^Would you like coffee/);
    await buyPro(app);
    await expect(app.text(japanese.coffee)).toBeVisible();
  });
});
