import { expect } from '../support/app';
import { answerQuiz, clearMemory, exhaustPuzzle, memoryCards } from '../support/games';
import { tour } from '../support/tour';

tour('three games @games', async (app, shoot) => {
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  await app.start();
  await app.press(/^Games/);
  await expect(app.button(/^Memory match/)).toBeVisible();
  await shoot('games-empty');

  await app.press(/^Memory match/);
  await expect(memoryCards(app)).toHaveCount(12);
  await clearMemory(app);
  await shoot('memory-done');
  await app.choose('Large');
  await app.press(/^Row 5, column 2/);
  await shoot('memory');
  await app.press('Back');

  await app.press(/^Aircraft codes/);
  await expect(app.button('Next')).toBeVisible();
  await shoot('quiz');
  for (const rightly of [true, true, false, false]) {
    await answerQuiz(app, rightly);
    await app.press('Next');
  }
  await answerQuiz(app, false);
  await shoot('quiz-wrong');
  await app.press('See result');
  await shoot('quiz-done');
  await app.press('Back');

  await app.press(/^Climb to 2048/);
  await expect(app.button('Slide up')).toBeVisible();
  await shoot('puzzle-new');
  await exhaustPuzzle(app);
  await shoot('puzzle-done');
  await app.press('Undo');
  await shoot('puzzle');
  await app.press('Back');
  await expect(app.text(/^Best \d+ points/)).toBeVisible();
  await shoot('games');
});
