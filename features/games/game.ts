import type { ZodType } from 'zod';
import type { Random } from './random';

/** What saving and scoring need to know about a game. */
export interface Game<State> {
  id: string;
  /** A save can come from a backup, so it is checked before it is played. */
  schema: ZodType<State>;
  start(random: Random): State;
  /** What counts towards the best score, or 0 while nothing does. */
  score(state: State): number;
  lowestWins?: boolean;
  /** Begun and not finished. */
  isUnderWay(state: State): boolean;
}

export interface Standing<State> {
  state: State;
  best: number | null;
  /** This game set that best score. */
  isRecord: boolean;
}

export function standingAfter<State>(game: Game<State>, before: Standing<State>, state: State): Standing<State> {
  const score = game.score(state);
  const { best } = before;
  const isBetter = score > 0 && (best === null || (game.lowestWins ? score < best : score > best));
  return isBetter ? { state, best: score, isRecord: true } : { ...before, state };
}
