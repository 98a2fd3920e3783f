import { expect, test } from 'vitest';
import { freshDatabase } from '@/test/support/database';
import { fixedRandom } from '@/test/support/random';
import { standingAfter } from './game';
import { MEMORY_GAMES } from './memory/rules';
import { PUZZLE_GAME } from './puzzle/rules';
import { QUIZ_GAME } from './quiz/rules';
import { lastPlayed, loadStanding, saveStanding } from './store';

const random = fixedRandom();

test.each([...MEMORY_GAMES, QUIZ_GAME, PUZZLE_GAME])(
  '$id comes back as saved, and an unplayable save keeps its best score',
  async (game) => {
    const database = await freshDatabase();
    const standing = { state: game.start(random), best: 12, isRecord: true };
    await saveStanding(database, game, standing, 1);
    expect(await loadStanding(database, game, random)).toEqual(standing);

    await saveStanding(
      database,
      game,
      { ...standing, state: { cards: ['plane'], found: [], turned: [], moves: 0 } },
      2,
    );
    const { state, ...rest } = await loadStanding(database, game, random);
    expect(game.schema.safeParse(state).success).toBe(true);
    expect(rest).toEqual({ best: 12, isRecord: false });
  },
);

test('memory match reopens at the size last played', async () => {
  const database = await freshDatabase();
  const [small, medium, large] = MEMORY_GAMES;
  expect(await lastPlayed(database, MEMORY_GAMES)).toBe(small);
  for (const [now, game] of [large, medium, QUIZ_GAME].entries())
    await saveStanding(database, game, await loadStanding(database, game, random), now);
  expect(await lastPlayed(database, MEMORY_GAMES)).toBe(medium);
});

test.each([
  [false, null, 0, null],
  [false, null, 4, 4],
  [false, 10, 10, 10],
  [false, 10, 11, 11],
  [true, 10, 0, 10],
  [true, 10, 11, 10],
  [true, 10, 9, 9],
])('where lowest wins is %s, a best of %s and a score of %i leave %s', (lowestWins, best, score, expected) => {
  const after = standingAfter({ lowestWins, score: (state) => state }, { state: 0, best, isRecord: false }, score);
  expect(after).toEqual({ state: score, best: expected, isRecord: expected !== best });
});
