import { expect } from '@playwright/test';

export const cardFile = (content) => ({ name: 'cards.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });

/** From Home to a new deck, with the cards of a CSV text if one is given. */
export async function makeDeck(app, name, csv = undefined) {
  await app.press(/^Flashcards/);
  await app.press('New deck');
  await app.field('Deck name').fill(name);
  await app.press('Create deck');
  await expect(app.text('No cards yet')).toBeVisible();
  if (!csv) return;
  await app.press('Import');
  await app.pickFiles('Choose a file', cardFile(csv));
  await app.press(/^Import \d+ card/);
  await expect(app.text('Due today')).toBeVisible();
}

export async function gradeCard(app, button) {
  await app.press('Show answer');
  await app.press(button);
}
