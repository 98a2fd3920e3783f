import type { DateKey } from '@/lib/time';
import type { Reader } from '@/services/db';
import type { Flashcard, Grade } from '../rules';
import { dealAny, dealDue } from '../store';

export interface Round {
  /** As they were before the round, which is what an undo puts back. */
  cards: Flashcard[];
  /** One for each card answered so far. */
  grades: Grade[];
  /** Practice changes no due date. */
  isPractice: boolean;
}

export const practiceOf = (cards: Flashcard[]): Round => ({ cards, grades: [], isPractice: true });

/** The cards that are due, or practice when none is. */
export async function dealRound(db: Reader, deckId: string, today: DateKey): Promise<Round> {
  const cards = await dealDue(db, deckId, today);
  return cards.length > 0 ? { cards, grades: [], isPractice: false } : practiceOf(await dealAny(db, deckId));
}
