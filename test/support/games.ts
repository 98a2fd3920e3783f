import { expect } from '@playwright/test';
import airliners from '@/assets/aircraft.json';

const labelsOf = (locator) => locator.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel));

export async function openGame(app, name) {
  await app.press(/^Games/);
  await app.press(new RegExp(`^${name}`));
  await expect(app.button('New game')).toBeVisible();
}

/** Drags from the middle of an element. */
export async function drag(page, element, right, down) {
  const { x, y, width, height } = await element.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 8 });
  await page.mouse.up();
}

export const memoryCards = (app) => app.button(/^Row \d, column \d/);

/** Plays from what a screen reader says. Only a move's first card is read, since a wrong second one soon turns back. */
export async function clearMemory(app) {
  const cards = memoryCards(app);
  const seen = new Map();
  for (let moves = 0; ; moves++) {
    const left = (await labelsOf(cards)).flatMap((label, place) => (label.endsWith('matched') ? [] : place));
    if (left.length === 0) return moves;
    const first = left.find((place) => !seen.has(place));
    await cards.nth(first).click();
    await expect(cards.nth(first)).not.toHaveAccessibleName(/face down/);
    seen.set(first, (await labelsOf(cards))[first].split(': ')[1]);
    const others = left.filter((place) => place !== first);
    await cards.nth(others.find((place) => seen.get(place) === seen.get(first)) ?? others[0]).click();
    await expect(app.role('group', `Moves: ${moves + 1}`)).toBeVisible();
  }
}

/** Answers the question in view, rightly or wrongly, and gives the type that it was about. */
export async function answerQuiz(app, rightly) {
  const options = app.role('group', 'Answers').getByRole('button');
  await expect(options.first()).toBeEnabled();
  const subject = await app.page.getByRole('heading', { level: 2 }).textContent();
  const type = airliners.find(({ name, iata, icao }) => [name, iata, icao].includes(subject));
  const labels = await labelsOf(options);
  await app.press(labels.find((label) => [type.name, type.iata, type.icao].includes(label) === rightly));
  await expect(app.button(/right answer$/)).toBeVisible();
  return type;
}

export async function puzzleRows(app) {
  const rows = app.role('img', /^Row \d: /);
  await expect(rows).toHaveCount(4);
  return (await labelsOf(rows)).map((label) =>
    label
      .slice(7)
      .split(', ')
      .map((value) => Number(value) || 0),
  );
}

/** Presses the arrows in turn until they are disabled. It runs in the page, because a game has hundreds of moves. */
export async function exhaustPuzzle(app) {
  await app.button(/^Slide /).evaluateAll(async (arrows) => {
    for (let move = 0; !arrows[0].disabled; move++) {
      arrows[[0, 3, 1, 2][move % 4]].click();
      await new Promise((resolve) => setTimeout(resolve));
    }
  });
  await expect(app.text('No moves left')).toBeVisible();
}

/** A row of gameSaves for a puzzle with these values in reading order. */
export function puzzleSave(values) {
  const tiles = values.flatMap((value, cell) => (value ? { id: cell, value, cell } : []));
  const state = { tiles, spent: [], score: 18_000, nextId: 16, previous: null, playsOn: false };
  return { game: 'puzzle', state: JSON.stringify(state), isRecord: false, savedAt: 1 };
}
