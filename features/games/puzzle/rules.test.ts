import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumOf } from '@/lib/lists';
import { fixedRandom, randomSource } from '@/test/support/random';
import { DIRECTIONS, mergedTiles, phaseOf, playOn, PUZZLE_GAME, ROWS, swipe, takeBack, tileAt } from './rules';

const random = fixedRandom();

const puzzleOf = (values) => ({
  ...PUZZLE_GAME.start(random),
  tiles: values.flatMap((value, cell) => (value ? { id: cell, value, cell } : [])),
  nextId: 16,
});
const slidValues = ({ tiles }) => ROWS.flat().map((cell) => tileAt(tiles.slice(0, -1), cell)?.value ?? 0);
const total = (tiles) => sumOf(tiles, ({ value }) => value);

const anyPuzzle = fc.array(fc.constantFrom(2, 0, 4, 8), { minLength: 16, maxLength: 16 }).map(puzzleOf);

function forEveryMove(check) {
  fc.assert(
    fc.property(anyPuzzle, fc.constantFrom(...DIRECTIONS), randomSource, (before, direction, source) => {
      const after = swipe(before, direction, source);
      fc.pre(after !== before);
      check(before, after);
    }),
    { numRuns: 500 },
  );
}

test.each([
  [[2, 2, 2, 2], [4, 4, 0, 0], 8],
  [[2, 2, 4, 8], [4, 4, 8, 0], 4],
  [[4, 2, 2, 0], [4, 4, 0, 0], 4],
  [[2, 2, 2, 0], [4, 2, 0, 0], 4],
  [[8, 0, 0, 8], [16, 0, 0, 0], 16],
  [[0, 2, 4, 2], [2, 4, 2, 0], 0],
])('%j slides to %j for %i points, towards each wall', (lane, expected, points) => {
  const lanes = { left: [4, 5, 6, 7], right: [7, 6, 5, 4], up: [2, 6, 10, 14], down: [14, 10, 6, 2] };
  for (const [direction, cells] of Object.entries(lanes)) {
    const after = swipe(puzzleOf(ROWS.flat().map((cell) => lane[cells.indexOf(cell)])), direction, random);
    expect(cells.map((cell) => slidValues(after)[cell])).toEqual(expected);
    expect(after.score).toBe(points);
  }
});

test('a move conserves the sum, and adds a 2 or a 4 on a free cell', () =>
  forEveryMove((before, after) => {
    expect(total(after.tiles.slice(0, -1))).toBe(total(before.tiles));
    expect([2, 4]).toContain(after.tiles.at(-1).value);
    expect(PUZZLE_GAME.schema.parse(after)).toEqual(after);
  }));

test('a tile merges once per move', () =>
  forEveryMove((before, after) => {
    for (const { cell, value } of mergedTiles(after)) {
      const parts = after.spent.filter((part) => part.cell === cell);
      expect(parts.map(({ id }) => before.tiles.find((tile) => tile.id === id).value)).toEqual([value / 2, value / 2]);
    }
    const ids = [...after.tiles, ...after.spent].map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
  }));

test('only the last move can be undone', () =>
  forEveryMove((before, after) => {
    const undone = takeBack(after);
    expect(undone).toMatchObject({ tiles: before.tiles, score: before.score });
    expect(takeBack(undone)).toBe(undone);
  }));

test('a swipe that moves nothing adds no tile', () => {
  const puzzle = puzzleOf([2, 4]);
  expect(swipe(puzzle, 'left', random)).toBe(puzzle);
});

test('2048 wins, and the game waits until the player goes on', () => {
  const won = swipe(puzzleOf([1024, 1024]), 'left', random);
  expect(phaseOf(won)).toBe('won');
  expect(swipe(won, 'down', random)).toBe(won);
  expect(phaseOf(swipe(playOn(won), 'down', random))).toBe('playing');
});

test('a full board ends the game only when no neighbours are equal', () => {
  const chequered = [2, 4, 2, 4, 4, 2, 4, 2, 2, 4, 2, 4, 4, 2, 4, 2];
  expect(phaseOf(puzzleOf(chequered))).toBe('stuck');
  expect(phaseOf(puzzleOf(chequered.with(11, 8).with(15, 8)))).toBe('playing');
});
