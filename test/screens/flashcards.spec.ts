import { expect } from '../support/app';
import { cardFile, gradeCard } from '../support/flashcards';
import { buyPro } from '../support/pro';
import { tour } from '../support/tour';

tour('decks, import and study @flashcards', async (app, shoot) => {
  const shootAt = async (text, name) => {
    await expect(app.text(text)).toBeVisible();
    await shoot(name);
  };
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  await app.start();
  await app.press(/^Flashcards/);
  await shootAt('No decks yet', 'decks-empty');
  await app.press('New deck');
  await app.choose(/^First aid/);
  await shoot('deck-new');
  await app.press('Create deck');
  await shootAt('Due today', 'deck');
  await app.press('Edit deck');
  await shoot('deck-edit');
  await app.press('Close');
  await app.press('Study 30 cards');
  await gradeCard(app, /^Good/);
  await shootAt('Card 2 of 30', 'study-front');
  await app.press('Show answer');
  await shoot('study-back');
  await app.press('Back');
  await app.press('Back');
  await shootAt('34 due', 'decks');

  await app.press('New deck');
  await buyPro(app);
  await app.field('Deck name').fill('A350 conversion course: doors, slides and equipment');
  await app.press('Create deck');
  await shootAt('No cards yet', 'deck-empty');
  await app.press('Add card');
  await app.field('Front').fill('Where is the megaphone?');
  await app.press('Save card');
  await shoot('card-form');
  await app.press('Back');
  await app.press('Discard');
  await app.press('Import');
  await shoot('cards-import');
  await app.pickFiles(
    'Choose a file',
    cardFile(
      'Topic,Question,Answer\nFire,PBE,Protective breathing equipment\nRadio,ELT,Emergency locator transmitter\nMedical,AED,',
    ),
  );
  await shootAt('1 flagged', 'cards-preview');
  await app.text('Line 4').scrollIntoViewIfNeeded();
  await shoot('cards-preview-end');
  await app.press('Import 2 cards');
  await app.press('Study 2 cards');
  await gradeCard(app, /^Again/);
  await gradeCard(app, /^Good/);
  await shootAt('2 cards studied', 'study-summary');
});
