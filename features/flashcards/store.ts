import type { DateKey } from '@/lib/time';
import { IN_LIST, upsertRows, type Database, type Reader, type Transaction } from '@/services/db';
import { firstSchedule, type Deck, type Flashcard, type Sides } from './rules';

/** Short enough to finish on the crew bus. */
export const ROUND_SIZE = 30;

type Undo = () => Promise<unknown>;

export async function listDecks(db: Reader): Promise<Deck[]> {
  const decks = await db.query<Omit<Deck, 'isFree'>>('SELECT id, name FROM decks ORDER BY position, rowid');
  return decks.map((deck, index) => ({ ...deck, isFree: index === 0 }));
}

export interface DeckCounts {
  total: number;
  due: number;
  nextDueOn: DateKey | null;
}

export async function countCards(db: Reader, deckId: string, today: DateKey): Promise<DeckCounts> {
  const [counts = { total: 0, due: 0, nextDueOn: null }] = await db.query<DeckCounts>(
    'SELECT count(*) AS total, count(*) FILTER (WHERE dueOn <= ?) AS due, min(dueOn) AS nextDueOn FROM cards WHERE deckId = ?',
    [today, deckId],
  );
  return counts;
}

export const listCards = (db: Reader, deckId: string, limit = -1) =>
  db.query<Flashcard>('SELECT * FROM cards WHERE deckId = ? ORDER BY position LIMIT ?', [deckId, limit]);

export async function findCard(db: Reader, deckId: string, id: string): Promise<Flashcard | null> {
  const [card] = await db.query<Flashcard>('SELECT * FROM cards WHERE id = ? AND deckId = ?', [id, deckId]);
  return card ?? null;
}

/** The longest overdue come first, and a day's cards are shuffled so that one does not cue the next. */
export const dealDue = (db: Reader, deckId: string, today: DateKey) =>
  db.query<Flashcard>('SELECT * FROM cards WHERE deckId = ? AND dueOn <= ? ORDER BY dueOn, random() LIMIT ?', [
    deckId,
    today,
    ROUND_SIZE,
  ]);

export const dealAny = (db: Reader, deckId: string) =>
  db.query<Flashcard>('SELECT * FROM cards WHERE deckId = ? ORDER BY random() LIMIT ?', [deckId, ROUND_SIZE]);

/** New cards go to the top of the list, in their own order. */
async function insertCards(tx: Transaction, deckId: string, sides: Sides[], today: DateKey): Promise<string[]> {
  const [top] = await listCards(tx, deckId, 1);
  const start = (top?.position ?? 0) - sides.length;
  const cards = sides.map(({ front, back }, index) => ({
    id: tx.newId(),
    deckId,
    front,
    back,
    ...firstSchedule(today),
    position: start + index,
  }));
  await upsertRows(tx, 'cards', cards);
  return cards.map(({ id }) => id);
}

export function createDeck(database: Database, name: string, sides: Sides[], today: DateKey): Promise<string> {
  return database.transaction(async (tx) => {
    const id = tx.newId();
    await tx.query('INSERT INTO decks (id, name, position) SELECT ?, ?, coalesce(max(position), 0) + 1 FROM decks', [
      id,
      name,
    ]);
    await insertCards(tx, id, sides, today);
    return id;
  });
}

export const renameDeck = (database: Database, id: string, name: string) =>
  database.transaction((tx) => tx.query('UPDATE decks SET name = ? WHERE id = ?', [name, id]));

export async function deleteDeck(database: Database, id: string): Promise<Undo> {
  const { cards, decks } = await database.transaction(async (tx) => ({
    cards: await listCards(tx, id),
    decks: await tx.query('DELETE FROM decks WHERE id = ? RETURNING *', [id]),
  }));
  return () =>
    database.transaction(async (tx) => {
      await upsertRows(tx, 'decks', decks);
      await upsertRows(tx, 'cards', cards);
    });
}

export async function addCards(database: Database, deckId: string, sides: Sides[], today: DateKey): Promise<Undo> {
  const ids = await database.transaction((tx) => insertCards(tx, deckId, sides, today));
  return () => database.transaction((tx) => tx.query(`DELETE FROM cards WHERE id ${IN_LIST}`, [JSON.stringify(ids)]));
}

/** The card keeps its schedule. */
export async function rewordCard(database: Database, card: Flashcard, sides: Sides): Promise<Undo> {
  const write = ({ front, back }: Sides) =>
    database.transaction((tx) => tx.query('UPDATE cards SET front = ?, back = ? WHERE id = ?', [front, back, card.id]));
  await write(sides);
  return () => write(card);
}

export async function deleteCard(database: Database, id: string): Promise<Undo> {
  const cards = await database.transaction((tx) => tx.query('DELETE FROM cards WHERE id = ? RETURNING *', [id]));
  return () => database.transaction((tx) => upsertRows(tx, 'cards', cards));
}

export const saveSchedule = (database: Database, { id, intervalDays, dueOn }: Flashcard) =>
  database.transaction((tx) =>
    tx.query('UPDATE cards SET intervalDays = ?, dueOn = ? WHERE id = ?', [intervalDays, dueOn, id]),
  );
