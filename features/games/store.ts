import type { Instant } from '@/lib/time';
import { IN_LIST, upsertRows, type Database, type Reader } from '@/services/db';
import type { Game, Standing } from './game';
import type { Random } from './random';

/** The saved game, or a new one if there is none that can be played. */
export async function loadStanding<State>(db: Reader, game: Game<State>, random: Random): Promise<Standing<State>> {
  const [score] = await db.query<{ best: number }>('SELECT best FROM gameScores WHERE game = ?', [game.id]);
  const [save] = await db.query<{ state: string; isRecord: number }>('SELECT * FROM gameSaves WHERE game = ?', [
    game.id,
  ]);
  const best = score?.best ?? null;
  const state = save && game.schema.safeParse(JSON.parse(save.state)).data;
  return state ? { state, best, isRecord: save.isRecord === 1 } : { state: game.start(random), best, isRecord: false };
}

export function saveStanding<State>(
  database: Database,
  { id }: Game<State>,
  { state, best, isRecord }: Standing<State>,
  now: Instant,
): Promise<void> {
  return database.transaction(async (tx) => {
    await upsertRows(tx, 'gameSaves', [{ game: id, state: JSON.stringify(state), isRecord, savedAt: now }]);
    if (best !== null) await upsertRows(tx, 'gameScores', [{ game: id, best, playedAt: now }]);
  });
}

export async function lastPlayed<Known extends { id: string }>(
  db: Reader,
  games: readonly [Known, ...Known[]],
): Promise<Known> {
  const [save] = await db.query(`SELECT game FROM gameSaves WHERE game ${IN_LIST} ORDER BY savedAt DESC`, [
    JSON.stringify(games.map(({ id }) => id)),
  ]);
  return games.find(({ id }) => id === save?.game) ?? games[0];
}
