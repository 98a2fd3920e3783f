import { z } from 'zod';
import { distinct, sumOf } from '@/lib/lists';
import type { Game } from '../game';
import { shuffled, type Random } from '../random';

export const SIDE = 4;
export const GOAL = 2048;
export const DIRECTIONS = ['left', 'up', 'down', 'right'] as const;
export type Direction = (typeof DIRECTIONS)[number];

const STEPS = Array.from({ length: SIDE }, (_, step) => step);
/** Cells are numbered in reading order. */
export const ROWS = STEPS.map((row) => STEPS.map((column) => row * SIDE + column));
const COLUMNS = STEPS.map((column) => STEPS.map((row) => row * SIDE + column));
const backwards = (lines: number[][]) => lines.map((line) => [...line].reverse());
/** Each lane starts at the wall that the tiles slide towards. */
const LANES = { left: ROWS, right: backwards(ROWS), up: COLUMNS, down: backwards(COLUMNS) };

const tileSchema = z.object({
  id: z.int(),
  value: z.int().min(2),
  cell: z
    .int()
    .min(0)
    .lt(SIDE * SIDE),
});
export type NumberTile = z.infer<typeof tileSchema>;

const positionSchema = z.object({
  tiles: z
    .array(tileSchema)
    .min(1)
    .refine((tiles) => distinct(tiles.map(({ cell }) => cell)).length === tiles.length),
  score: z.int().min(0),
});
const puzzleSchema = positionSchema.extend({
  /** The tiles that the last move merged, at the cell where they met, so that they can be seen sliding there. */
  spent: z.array(tileSchema),
  nextId: z.int(),
  previous: positionSchema.nullable(),
  playsOn: z.boolean(),
});
export type Puzzle = z.infer<typeof puzzleSchema>;

export const tileAt = (tiles: NumberTile[], cell: number) => tiles.find((tile) => tile.cell === cell);

/** The tiles that the last move made by merging. */
export const mergedTiles = ({ tiles, spent }: Pick<Puzzle, 'tiles' | 'spent'>) =>
  tiles.filter(({ cell }) => tileAt(spent, cell));

/** Null when no tile can move that way. */
function slide(puzzle: Puzzle, direction: Direction): Puzzle | null {
  const tiles: NumberTile[] = [];
  const spent: NumberTile[] = [];
  let { nextId } = puzzle;
  for (const lane of LANES[direction]) {
    const waiting = lane.flatMap((cell) => tileAt(puzzle.tiles, cell) ?? []);
    for (const cell of lane) {
      const tile = waiting.shift();
      if (!tile) break;
      const twin = waiting[0]?.value === tile.value && waiting.shift();
      if (twin) spent.push({ ...tile, cell }, { ...twin, cell });
      tiles.push(twin ? { id: nextId++, value: tile.value * 2, cell } : { ...tile, cell });
    }
  }
  if (tiles.every(({ id, cell }) => tileAt(puzzle.tiles, cell)?.id === id)) return null;
  const score = puzzle.score + sumOf(mergedTiles({ tiles, spent }), ({ value }) => value);
  return { ...puzzle, tiles, spent, nextId, score, previous: { tiles: puzzle.tiles, score: puzzle.score } };
}

/** The new tile is the last in the list. */
function addTile(puzzle: Puzzle, random: Random): Puzzle {
  const { tiles, nextId } = puzzle;
  const [cell] = shuffled(
    ROWS.flat().filter((free) => !tileAt(tiles, free)),
    random,
  );
  if (cell === undefined) return puzzle;
  return { ...puzzle, tiles: [...tiles, { id: nextId, value: random() < 0.9 ? 2 : 4, cell }], nextId: nextId + 1 };
}

/** The game waits at `won` until the player chooses to go on. */
export function phaseOf(puzzle: Puzzle): 'playing' | 'won' | 'stuck' {
  if (!puzzle.playsOn && puzzle.tiles.some(({ value }) => value >= GOAL)) return 'won';
  return DIRECTIONS.some((direction) => slide(puzzle, direction)) ? 'playing' : 'stuck';
}

export function swipe(puzzle: Puzzle, direction: Direction, random: Random): Puzzle {
  const slid = phaseOf(puzzle) === 'playing' && slide(puzzle, direction);
  return slid ? addTile(slid, random) : puzzle;
}

/** Only the last move can be taken back. */
export const takeBack = (puzzle: Puzzle): Puzzle =>
  puzzle.previous ? { ...puzzle, ...puzzle.previous, spent: [], previous: null } : puzzle;

export const playOn = (puzzle: Puzzle): Puzzle => ({ ...puzzle, playsOn: true });

export const PUZZLE_GAME: Game<Puzzle> = {
  id: 'puzzle',
  schema: puzzleSchema,
  start: (random) =>
    addTile(addTile({ tiles: [], spent: [], score: 0, nextId: 0, previous: null, playsOn: false }, random), random),
  score: ({ score }) => score,
  isUnderWay: (puzzle) => (puzzle.score > 0 || puzzle.tiles.length > 2) && phaseOf(puzzle) !== 'stuck',
};
