import { z } from 'zod';
import { addDays, type DateKey } from '@/lib/time';

export const GRADES = ['again', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

const EASY_BONUS = 1.3;
/** A hundred years, which keeps the due date a date. */
const LONGEST_INTERVAL = 36_500;

const side = (name: string) =>
  z.string().trim().min(1, `The ${name} is empty.`).max(2000, `The ${name} is over 2,000 characters.`);

export const sidesSchema = z.object({ front: side('front'), back: side('back') });
export type Sides = z.infer<typeof sidesSchema>;

export const deckSchema = z.object({
  name: z.string().trim().min(1, 'Give the deck a name.').max(60, 'Use at most 60 characters.'),
});

export interface Deck {
  id: string;
  name: string;
  isFree: boolean;
}

export interface Flashcard extends Sides {
  id: string;
  deckId: string;
  intervalDays: number;
  dueOn: DateKey;
  ease: number;
  position: number;
}

export const firstSchedule = (today: DateKey) => ({ intervalDays: 1, dueOn: today, ease: 2.5 });

export function nextInterval({ intervalDays, ease }: Flashcard, grade: Grade): number {
  if (grade === 'again') return 1;
  return Math.min(LONGEST_INTERVAL, Math.round(intervalDays * (grade === 'easy' ? ease * EASY_BONUS : ease)));
}

export function graded(card: Flashcard, grade: Grade, today: DateKey): Flashcard {
  const intervalDays = nextInterval(card, grade);
  return { ...card, intervalDays, dueOn: addDays(today, intervalDays) };
}

/** Leaves out repeats, and cards that the deck already has with the same two sides. */
export function unseenCards(offered: Sides[], existing: Sides[]): Sides[] {
  const keyOf = ({ front, back }: Sides) => `${front}\0${back}`.normalize();
  const seen = new Set(existing.map(keyOf));
  return offered.filter((card) => !seen.has(keyOf(card)) && seen.add(keyOf(card)));
}
