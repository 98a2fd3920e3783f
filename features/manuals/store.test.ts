import { expect, test } from 'vitest';
import { loadTables, readTables } from '@/features/backup/tables';
import { MIGRATIONS } from '@/services/db/migrations';
import { freshDatabase } from '@/test/support/database';
import { storeManuals } from '@/test/support/manuals';
import { MEGABYTE } from './manual';
import { searchManuals } from './search/searchManuals';
import { allManuals, deleteManual, importManuals, relabelManual } from './store';

const count = async (database, query) => (await searchManuals(database, query)).length;

async function checkIndexes(database) {
  for (const index of ['manualTitleIndex', 'manualHeadingIndex', 'manualTextIndex'])
    await database.query(`INSERT INTO ${index} (${index}, rank) VALUES ('integrity-check', 1)`);
}

test('replacing, renaming, moving and deleting keep the index true', async () => {
  const database = await freshDatabase();
  await storeManuals(database, { 'Doors v1.md': 'Pull the lever.', 'Galley.txt': 'Latch the carts.' });
  const [{ id }] = await allManuals(database);

  await storeManuals(database, { 'DOORS v2.md': 'Push the button.' }, { version: '2', category: 'my AIRLINE' });
  expect(await allManuals(database)).toMatchObject([{ id, version: '2', category: 'My airline' }, { title: 'Galley' }]);
  expect([await count(database, 'lever'), await count(database, 'button')]).toEqual([0, 1]);

  await relabelManual(database, id, { title: '客舱出口', category: 'Fleet', version: '2a' });
  expect([await count(database, 'doors'), await count(database, '出口')]).toEqual([0, 1]);
  await expect(relabelManual(database, id, { title: 'galley', category: 'Fleet', version: '' })).rejects.toThrow(
    'Another manual is called',
  );

  await deleteManual(database, id);
  expect([await count(database, 'button'), await count(database, 'carts')]).toEqual([0, 1]);
  await checkIndexes(database);
});

test('a failed import leaves the old version whole', async () => {
  const database = await freshDatabase();
  await storeManuals(database, { 'Doors.md': 'Pull the lever.' });
  await database.query(`CREATE TRIGGER full BEFORE INSERT ON manualPassages WHEN new.body = 'Last.'
    BEGIN SELECT raise(ABORT, 'disk full'); END`);
  await expect(storeManuals(database, { 'Doors.md': 'Push.', 'More.md': 'Last.' })).rejects.toThrow('disk full');
  expect([await count(database, 'lever'), await count(database, 'push')]).toEqual([1, 0]);
  await checkIndexes(database);
});

test('more than 60 MB of text is refused, not counting the version that is replaced', async () => {
  const database = await freshDatabase();
  const add = (title, megabytes) => {
    const passages = [{ heading: '', level: 0, page: null, body: 'Text', bytes: megabytes * MEGABYTE }];
    return importManuals(database, [{ title, category: 'A', version: '', content: { format: 'text', passages } }], 0);
  };
  await add('First', 40);
  await expect(add('Second', 21)).rejects.toThrow('would hold 61 MB of text, and the limit is 60 MB');
  await add('First', 45);
  await add('Second', 15);
  expect(await allManuals(database)).toHaveLength(2);
});

test('a restored backup is searchable, and holds each text once', async () => {
  const [source, target] = [await freshDatabase(), await freshDatabase()];
  await storeManuals(source, { 'Doors.md': 'Pull the lever at the 紧急出口.' });
  await storeManuals(target, { 'Galley.md': 'Latch the carts.' });
  const json = JSON.stringify(await readTables(source));
  expect(json.match(/lever/g)).toHaveLength(1);
  await target.transaction((tx) => loadTables(tx, { schemaVersion: MIGRATIONS.length, tables: JSON.parse(json) }));
  expect([await count(target, 'doors lever 出口'), await count(target, 'carts')]).toEqual([1, 0]);
  await checkIndexes(target);
});
