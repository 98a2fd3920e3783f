import { expect, test } from 'vitest';
import { readLibrary } from '@/scripts/readLibrary';
import { freshDatabase } from '@/test/support/database';
import { storeManuals } from '@/test/support/manuals';
import library from '../../assets/library.json';
import { installLibrary, isLibraryCurrent } from './library';
import { searchManuals } from './search/searchManuals';
import { allManuals } from './store';

const titles = async (database, query) => (await searchManuals(database, query)).map(({ manual }) => manual.title);

test('the bundled library is current (npx tsx scripts/buildLibrary.ts)', () => {
  expect(library).toEqual(readLibrary());
});

test('its 40 documents lead with the immediate actions and give no doses', () => {
  expect(new Set(library.map(({ id }) => id)).size).toBe(40);
  for (const { body } of library) {
    expect(body).toMatch(/^## Immediate actions\n\n1\. /);
    expect(body).not.toMatch(/\d\s*(mg|mcg|µg|ml|milligram|microgram|tablet|puff)/i);
  }
});

test('it is installed again after an update or an erase, and leaves the user’s manuals alone', async () => {
  const database = await freshDatabase();
  await storeManuals(database, { 'Choking.txt': 'Our own drill.' }, { category: 'First aid' });
  for (const change of [
    'SELECT 1',
    "UPDATE manualDocs SET version = 'older' WHERE id = 'choking'",
    "UPDATE manualDocs SET id = 'withdrawn' WHERE id = 'stroke'",
    "DELETE FROM manualDocs WHERE source = 'library'",
  ]) {
    await database.query(change);
    expect(await isLibraryCurrent(database, false)).toBe(false);
    await installLibrary(database, false, 0);
    expect(await isLibraryCurrent(database, false)).toBe(true);
    expect(await allManuals(database)).toHaveLength(41);
  }
  expect(await titles(database, 'our own drill')).toEqual(['Choking']);
});

test('without Pro, a locked document’s text is nowhere in the database', async () => {
  const database = await freshDatabase();
  await installLibrary(database, true, 0);
  expect(await titles(database, 'girt bar')).toEqual(['Door arming and disarming']);
  await installLibrary(database, false, 0);
  expect(await titles(database, 'girt bar')).toEqual([]);
  expect(await database.query("SELECT id FROM manualPassages WHERE body LIKE '%girt%'")).toEqual([]);
  expect((await searchManuals(database, 'door arming'))[0]).toMatchObject({
    manual: { id: 'door-arming' },
    passages: [],
  });
});

test('a word beside a title leads to that part of the document', async () => {
  const database = await freshDatabase();
  await installLibrary(database, false, 0);
  expect((await searchManuals(database, 'infant chok'))[0].passages[0].section).toBe('Infants under one year');
});

test.each([
  ['cpr', 'CPR and the defibrillator'],
  ['infant choking', 'Choking'],
  ['heimlich', 'Choking'],
  ['heart attack', 'Chest pain'],
  ['life vest', 'Ditching'],
  ['oven fire', 'Fire and smoke'],
  ['power bank', 'Lithium battery fires'],
])('searching for %s leads with %s', async (query, title) => {
  const database = await freshDatabase();
  await installLibrary(database, true, 0);
  expect((await titles(database, query))[0]).toBe(title);
});
