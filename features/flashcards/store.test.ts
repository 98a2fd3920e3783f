import * as fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { sampleDuties } from '@/dev/sampleDuties';
import { findAirport } from '@/lib/airports';
import { daysBetween } from '@/lib/time';
import { freshDatabase } from '@/test/support/database';
import { storeDuties } from '@/test/support/duties';
import { firstSchedule, graded, GRADES, nextInterval, sidesSchema } from './rules';
import { loadStarters } from './starters';
import {
  addCards,
  countCards,
  createDeck,
  deleteCard,
  deleteDeck,
  listCards,
  listDecks,
  rewordCard,
  saveSchedule,
} from './store';
import { dealRound } from './study/round';

const TODAY = '2027-02-27';
const sides = (count) => Array.from({ length: count }, (_, index) => ({ front: `Q${index}`, back: `A${index}` }));

let database, deckId, cards;
beforeEach(async () => {
  database = await freshDatabase();
  deckId = await createDeck(database, 'Doors', sides(3), TODAY);
  cards = await listCards(database, deckId);
});

test.each([
  [1, [1, 3, 3]],
  [3, [1, 8, 10]],
  [8, [1, 20, 26]],
  [10, [1, 25, 33]],
])('after %i days, again, good and easy give %j', (intervalDays, expected) =>
  expect(GRADES.map((grade) => nextInterval({ ...firstSchedule(TODAY), intervalDays }, grade))).toEqual(expected),
);

test('any run of answers gives a whole interval that the database accepts, counted from the day of the answer', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...GRADES), { minLength: 1 }), async (grades) => {
      await saveSchedule(
        database,
        grades.reduce((card, grade) => graded(card, grade, TODAY), cards[0]),
      );
      const [{ dueOn, intervalDays, ease }] = await listCards(database, deckId);
      expect([daysBetween(TODAY, dueOn), ease]).toEqual([intervalDays, 2.5]);
    }),
    { examples: [[Array(40).fill('easy')]] },
  ));

test('cards come back on their day, and until then a round is practice', async () => {
  for (const [index, grade] of GRADES.entries()) await saveSchedule(database, graded(cards[index], grade, TODAY));
  expect(await countCards(database, deckId, TODAY)).toEqual({ total: 3, due: 0, nextDueOn: '2027-02-28' });
  expect(await dealRound(database, deckId, TODAY)).toMatchObject({ isPractice: true, cards: { length: 3 } });
  expect(await dealRound(database, deckId, '2027-03-01')).toMatchObject({
    isPractice: false,
    cards: [{ front: 'Q0' }],
  });
  expect(await countCards(database, deckId, '2027-03-02')).toMatchObject({ due: 3 });
});

test('a round holds 30 cards, the longest overdue first', async () => {
  await addCards(database, deckId, sides(50), '2027-03-01');
  const dealt = (await dealRound(database, deckId, '2027-03-01')).cards;
  expect(dealt).toHaveLength(30);
  expect(dealt.slice(0, 3)).toEqual(expect.arrayContaining(cards));
});

test.each([
  ['adding cards', () => addCards(database, deckId, sides(2), TODAY)],
  ['rewording a card', () => rewordCard(database, cards[1], { front: 'x', back: 'y' })],
  ['deleting a card', () => deleteCard(database, cards[1].id)],
  ['deleting the free deck', () => deleteDeck(database, deckId)],
])('undo after %s restores text, order, progress and which deck is free', async (_name, change) => {
  await createDeck(database, 'Galley', [], TODAY);
  await saveSchedule(database, graded(cards[1], 'good', TODAY));
  const everything = async () => [await listDecks(database), await listCards(database, deckId)];
  const before = await everything();
  const undo = await change();
  expect(await everything()).not.toEqual(before);
  await undo();
  expect(await everything()).toEqual(before);
});

test('deleting, creating and undoing leaves one free deck', async () => {
  const undo = await deleteDeck(database, deckId);
  await createDeck(database, 'Galley', [], TODAY);
  await undo();
  expect((await listDecks(database)).map(({ isFree }) => isFree)).toEqual([true, false]);
});

test('the starter sets hold valid cards, and the roster’s set has each of its airports once', async () => {
  const duties = sampleDuties(TODAY, 28);
  await storeDuties(database, duties);
  const starters = await loadStarters(database);
  for (const starter of starters) {
    expect(starter.cards.map((card) => sidesSchema.parse(card))).toEqual(starter.cards);
    expect(new Set(starter.cards.map(({ front }) => front)).size).toBe(starter.cards.length);
  }
  expect(starters[0].cards.filter(({ front }) => !findAirport(front))).toEqual([]);
  const visited = new Set(duties.flatMap(({ depIata, arrIata }) => [depIata, arrIata]).filter(Boolean));
  expect(starters.at(-1).cards.map(({ front }) => front)).toEqual([...visited].sort());
});
