import { expect, test } from 'vitest';
import { freshDatabase } from '@/test/support/database';
import { migrate, upsertRows } from '.';

async function withTable() {
  const database = await freshDatabase();
  await database.transaction((tx) => tx.script('CREATE TABLE numbers (n INTEGER PRIMARY KEY)'));
  return database;
}

test('overlapping transactions run in turn, and a failed one leaves nothing', async () => {
  const database = await withTable();
  const failing = database.transaction(async (tx) => {
    await upsertRows(tx, 'numbers', [{ n: 1 }]);
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error('disk full');
  });
  const readMeanwhile = database.query('SELECT n FROM numbers');
  const succeeding = database.transaction((tx) => upsertRows(tx, 'numbers', [{ n: 2 }]));
  await expect(failing).rejects.toThrow('disk full');
  await succeeding;
  expect(await readMeanwhile).toEqual([]);
  expect(await database.query('SELECT n FROM numbers')).toEqual([{ n: 2 }]);
});

test('more rows than one statement can bind are all written', async () => {
  const database = await withTable();
  await database.transaction((tx) =>
    upsertRows(
      tx,
      'numbers',
      Array.from({ length: 40_000 }, (_, n) => ({ n })),
    ),
  );
  expect(await database.query('SELECT count(*) AS count FROM numbers')).toEqual([{ count: 40_000 }]);
});

test('data from a newer version is refused', async () => {
  await expect(migrate(await freshDatabase(), [])).rejects.toThrow('newer version');
});
