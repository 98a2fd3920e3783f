import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { randomSource } from '@/test/support/random';
import { hideMismatch, isCleared, MEMORY_GAMES, turnCard } from './rules';

const DEALT = { cards: ['plane', 'bell', 'plane', 'bell'], found: [], turned: [], moves: 0 };
const after = (...places) => places.reduce((memory, place) => turnCard(memory, place), DEALT);

test('each size deals pairs, which perfect play clears in one move each', () =>
  fc.assert(
    fc.property(randomSource, (random) => {
      const scores = MEMORY_GAMES.map((game) => {
        const dealt = game.schema.parse(game.start(random));
        const places = dealt.cards.flatMap((picture) => [
          dealt.cards.indexOf(picture),
          dealt.cards.lastIndexOf(picture),
        ]);
        return game.score(places.reduce((memory, place) => turnCard(memory, place), dealt));
      });
      expect(scores).toEqual([6, 10, 15]);
    }),
  ));

test('no run of taps finds a pair twice, or scores before the board is clear', () =>
  fc.assert(
    fc.property(randomSource, fc.array(fc.nat(12), { maxLength: 300, size: 'max' }), (random, places) => {
      const [game] = MEMORY_GAMES;
      const memory = game.schema.parse(places.reduce((state, place) => turnCard(state, place), game.start(random)));
      expect(new Set(memory.found).size).toBe(memory.found.length);
      expect(memory.moves).toBeGreaterThanOrEqual(memory.found.length);
      expect(game.score(memory) > 0).toBe(memory.found.length === 6);
    }),
  ));

test('a card does not match itself', () => expect(after(0, 0)).toMatchObject({ found: [], turned: [0], moves: 0 }));

test('a wrong pair costs a move, and turns back by itself or at the next card', () => {
  expect(after(0, 1)).toMatchObject({ turned: [0, 1], moves: 1 });
  expect(hideMismatch(after(0, 1)).turned).toEqual([]);
  expect(hideMismatch(after(0, 1, 1)).turned).toEqual([1]);
  expect(isCleared(after(0, 1, 1, 3, 0, 2))).toBe(true);
});
