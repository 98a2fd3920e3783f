import { expect } from '../support/app';
import { rosterPdf } from '../support/rosters';
import { tour } from '../support/tour';

tour('the phrasebook @phrases', async (app, shoot) => {
  await app.start();
  await app.importRoster(await rosterPdf(['1 Mar|ZQ1|LGW-ZRH|08:00|09:00|11:45|12:15']));
  await app.tab('Phrases');
  await app.role('searchbox', 'Language or country').fill('ind');
  await shoot('phrases-search');
  await app.role('searchbox', 'Language or country').fill('japanese');
  await app.press(/^Japanese/);
  await expect(app.text('No voice')).toBeVisible();
  await shoot('phrases-language');
  await app.role('searchbox', 'Search phrases').fill('seat');
  await shoot('phrases-found');
  await app.role('searchbox', 'Search phrases').fill('zebra');
  await shoot('phrases-none');
  await app.press('Back');
  await app.press('Clear');
  await shoot('phrases');

  await app.page.goto('/language/ar/safety');
  await app.press('Speak: Please put your seat back upright.');
  await expect(app.text('No Arabic voice')).toBeVisible();
  await shoot('phrases-list');
  for (const [tag, id] of Object.entries({ ar: 'fasten-belt', de: 'exit-row', ja: 'allergies', ta: 'life-vest' })) {
    await app.page.goto(`/language/${tag}/phrase/${id}`);
    await expect(app.button('Next phrase')).toBeVisible();
    await shoot(`phrase-${tag}`);
  }
});
