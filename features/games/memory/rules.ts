import { z } from 'zod';
import type { Game } from '../game';
import { shuffled } from '../random';

/** Each icon, with what a screen reader calls it. */
export const PICTURES = {
  plane: 'Aeroplane',
  'plane-departure': 'Take-off',
  windsock: 'Windsock',
  compass: 'Compass',
  'luggage-cart': 'Baggage trolley',
  'suitcase-alt': 'Suitcase',
  'life-ring': 'Life ring',
  headphones: 'Headset',
  coffee: 'Coffee',
  cloud: 'Cloud',
  'tachometer-fast': 'Airspeed dial',
  megaphone: 'Megaphone',
  ticket: 'Boarding pass',
  bell: 'Call bell',
  globe: 'Globe',
  medkit: 'First-aid kit',
  restaurant: 'Meal',
  bus: 'Crew bus',
};
export type Picture = keyof typeof PICTURES;
const ALL_PICTURES = Object.keys(PICTURES) as Picture[];

const memorySchema = z.object({
  cards: z.array(z.enum(ALL_PICTURES)),
  found: z.array(z.enum(ALL_PICTURES)),
  /** Places of the unmatched cards that lie face up. */
  turned: z.array(z.int().min(0)).max(2),
  /** A move is two cards. */
  moves: z.int().min(0),
});
export type Memory = z.infer<typeof memorySchema>;

export const isCleared = ({ cards, found }: Memory): boolean => cards.every((picture) => found.includes(picture));

export const hideMismatch = (memory: Memory): Memory =>
  memory.turned.length === 2 ? { ...memory, turned: [] } : memory;

/** A quick player need not wait for a wrong pair to turn back: the next card does that. */
export function turnCard(memory: Memory, place: number): Memory {
  const { cards, found, moves } = memory;
  const picture = cards[place];
  const [first] = hideMismatch(memory).turned;
  if (!picture || found.includes(picture) || first === place) return memory;
  if (first === undefined) return { ...memory, turned: [place] };
  return cards[first] === picture
    ? { cards, found: [...found, picture], turned: [], moves: moves + 1 }
    : { cards, found, turned: [first, place], moves: moves + 1 };
}

export interface MemoryGame extends Game<Memory> {
  label: string;
  columns: number;
}

function sized(id: string, label: string, columns: number, rows: number): MemoryGame {
  const isFullDeal = ({ cards }: Memory) =>
    cards.length === columns * rows &&
    cards.every((picture) => cards.filter((other) => other === picture).length === 2);
  return {
    id,
    label,
    columns,
    schema: memorySchema.refine(isFullDeal),
    start(random) {
      const pictures = shuffled(ALL_PICTURES, random).slice(0, (columns * rows) / 2);
      return { cards: shuffled([...pictures, ...pictures], random), found: [], turned: [], moves: 0 };
    },
    score: (memory) => (isCleared(memory) ? memory.moves : 0),
    lowestWins: true,
    isUnderWay: (memory) => memory.moves + memory.turned.length > 0 && !isCleared(memory),
  };
}

export const MEMORY_GAMES = [
  sized('memory-small', 'Small', 3, 4),
  sized('memory-medium', 'Medium', 4, 5),
  sized('memory-large', 'Large', 5, 6),
] as const;
