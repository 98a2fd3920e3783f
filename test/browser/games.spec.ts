import { expect, test } from '../support/app';
import { seededApp } from '../support/bench';
import {
  answerQuiz,
  clearMemory,
  drag,
  exhaustPuzzle,
  memoryCards,
  openGame,
  puzzleRows,
  puzzleSave,
} from '../support/games';

/** Leaves the game, sees it on the shelf, closes the app and finds it there again. */
async function reopen(app, onShelf) {
  await app.press('Back');
  await expect(app.button(onShelf)).toBeVisible({ timeout: 60_000 });
  await app.page.reload();
  await app.press(onShelf);
}

test.describe('@games', () => {
  test('memory match is played to a best score, and each size keeps its own game', async ({ app }) => {
    await app.start();
    await openGame(app, 'Memory match');
    const moves = await clearMemory(app);
    await expect(app.text(`${moves} moves · New best`)).toBeVisible();
    await app.press('Play again');
    await expect(app.button(/face down$/)).toHaveCount(12);

    await app.choose('Medium');
    await expect(memoryCards(app)).toHaveCount(20);
    await app.choose('Large');
    await app.press('Row 6, column 5: face down');
    await expect(app.button(/face down$/)).toHaveCount(29);
    const turned = await memoryCards(app).last().getAttribute('aria-label');
    await reopen(app, /^Memory match.*In progress/);
    await expect(app.button(turned)).toBeVisible();
    await app.choose('Small');
    await expect(app.role('group', `Best: ${moves}`)).toBeVisible();
  });

  test('the quiz survives a restart, ends at three mistakes and reviews them', async ({ app }) => {
    await app.start();
    await openGame(app, 'Aircraft codes');
    for (let right = 0; right < 4; right++) {
      await answerQuiz(app, true);
      await app.press('Next');
    }
    const missed = [await answerQuiz(app, false)];
    await reopen(app, /^Aircraft codes.*In progress/);
    await expect(app.role('img', '2 lives left')).toBeVisible();
    while (missed.length < 3) {
      await app.press('Next');
      missed.push(await answerQuiz(app, false));
    }
    await app.press('See result');
    await expect(app.text('Out of lives · New best')).toBeVisible();
    for (const { name } of missed) await expect(app.page.getByText(name, { exact: true })).toBeVisible();
    await app.press('Play again');
    await reopen(app, /^Aircraft codes.*Best 4 right$/);
    await expect(app.role('img', 'Score 0. Best 4.')).toBeVisible();
  });

  test('the puzzle is played offline to its end and a best score', async ({ app, context }) => {
    await app.start();
    await context.setOffline(true);
    await openGame(app, 'Climb to 2048');
    await exhaustPuzzle(app);
    const score = parseInt(await app.text(/^\d+ points · New best$/).textContent());
    await app.press('Play again');
    await context.setOffline(false);
    await reopen(app, new RegExp(`Best ${score} points$`));
    await expect(app.role('group', 'Score: 0')).toBeVisible();
  });

  test('a swipe makes one move, which can win, be undone once and outlive the app', async ({ browser }) => {
    const app = await seededApp(browser, { gameSaves: [puzzleSave([1024, 1024])] });
    const swipe = (right, down) => drag(app.page, app.role('group', 'Board'), right, down);
    await openGame(app, 'Climb to 2048');
    await swipe(0, 120);
    await expect(app.role('img', /^Row 4: 1024, 1024/)).toBeVisible();
    expect((await puzzleRows(app)).flat().filter(Boolean)).toHaveLength(3);
    await app.press('Undo');
    await expect(app.role('img', 'Row 1: 1024, 1024, empty, empty')).toBeVisible();
    await expect(app.button('Undo')).toBeDisabled();

    await swipe(120, 0);
    await expect(app.text('You made 2048')).toBeVisible();
    await app.press('Keep climbing');
    await swipe(-120, 0);
    await expect(app.role('img', /^Row 1: .*2048, empty/)).toBeVisible();
    const rows = await puzzleRows(app);
    await reopen(app, /Best 20048 points · In progress/);
    await app.press('New game');
    await app.press('Keep playing');
    expect(await puzzleRows(app)).toEqual(rows);
    await app.page.context().close();
  });

  test('under Reduce Motion a card changes side without turning', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.start();
    await openGame(app, 'Memory match');
    const card = memoryCards(app).first();
    const angles = await card.evaluateHandle((element) => {
      const seen = new Set();
      new MutationObserver(() => seen.add(/rotateY\((.*?)\)/.exec(element.innerHTML)[1])).observe(element, {
        attributes: true,
        subtree: true,
      });
      return seen;
    });
    await card.click();
    await expect(card.locator('> div > div').last()).toHaveCSS('opacity', '1');
    expect(await angles.evaluate((seen) => [...seen])).toEqual(['0deg']);
  });
});
