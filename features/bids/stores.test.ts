import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readFixture } from '@/test/support/bidFixtures';
import { freshDatabase } from '@/test/support/database';
import { deletePackage, listPackages, openPackage, savePackage, selectLines } from './packageStore';
import { adding, changeBid, loadBidding, loadLine, moving, removing, saveLineNote, saveTicks } from './planStore';
import { compareIssues } from './reissue';

const [first, second, another] = await Promise.all(['reissue-1', 'reissue-2', 'lines-of-time-1'].map(readFixture));

async function withBid(...numbers) {
  const database = await freshDatabase();
  await savePackage(database, first, 'first.pdf', 1);
  const { bidPackage, lines } = await loadBidding(database);
  const idOf = (number) => lines.find(({ lineNo }) => lineNo === number).id;
  const change = (how) => changeBid(database, bidPackage.id, how);
  await change(adding(numbers.map(idOf)));
  return { database, packageId: bidPackage.id, idOf, change };
}

const numbersIn = (choices) => choices.map(({ line }) => line.lineNo);

test('a stored package gives back every line as it was read', async () => {
  const { database, packageId } = await withBid();
  expect(await selectLines(database, 'packageId', packageId)).toMatchObject(JSON.parse(JSON.stringify(first.lines)));
});

test('a reissue keeps ranks and notes, marks what changed, and takes withdrawn lines out of the bid', async () => {
  const { database, packageId, idOf } = await withBid('026', '011', '003');
  await saveLineNote(database, idOf('026'), 'Wedding');
  for (const importedAt of [2, 3]) {
    await savePackage(database, second, 'second.pdf', importedAt, packageId);
    const { bid, withdrawn, lines } = await loadBidding(database);
    expect(bid).toMatchObject([
      { rank: 1, note: 'Wedding' },
      { rank: 2, line: { lineNo: '003' } },
    ]);
    expect(bid[0].line.changes).toContain('Credit 74:11 → 94:31 · Days off 17 → 12');
    expect(numbersIn(withdrawn)).toEqual(['011']);
    expect(lines).toHaveLength(39);
    expect(lines.flatMap(({ lineNo, revision }) => (revision ? `${lineNo} ${revision}` : []))).toEqual([
      '026 changed',
      '050 added',
    ]);
  }
  await savePackage(database, first, 'third.pdf', 4, packageId);
  expect(numbersIn((await loadBidding(database)).bid)).toEqual(['026', '011', '003']);
});

test('another base’s package is not taken for a reissue, though its numbers are the same', () => {
  const lines = first.lines.map(({ lineNo }, index) => ({ ...another.lines[index], lineNo }));
  expect(compareIssues(first.lines, second).likelyReissue).toBe(true);
  expect(compareIssues(first.lines, { lines }).likelyReissue).toBe(false);
});

test('packages are kept apart, and deleting one takes only its own plan', async () => {
  const { database, packageId } = await withBid('003');
  await savePackage(database, another, 'another.pdf', 2);
  expect((await listPackages(database)).map(({ lineCount }) => lineCount)).toEqual([40, 78]);
  expect((await loadBidding(database)).bid).toEqual([]);
  await openPackage(database, packageId);
  expect(numbersIn((await loadBidding(database)).bid)).toEqual(['003']);
  await deletePackage(database, packageId);
  expect((await loadBidding(database)).lines).toHaveLength(78);
  expect(await database.query('SELECT * FROM bidPlanEntries')).toEqual([]);
});

test('a moved line loses its tick, and an unstarred one keeps its note', async () => {
  const { database, idOf, change } = await withBid('003', '004', '005');
  await saveTicks(database, ['003', '004', '005'].map(idOf), true);
  await saveLineNote(database, idOf('004'), 'Maybe');
  await change(removing(idOf('004')));
  expect((await loadBidding(database)).bid.map(({ ticked }) => ticked)).toEqual([true, false]);
  expect(await loadLine(database, idOf('004'))).toMatchObject({ rank: 0, note: 'Maybe' });
});

test('a move puts a line at its position and keeps the others in order', async () => {
  const { database, idOf, change } = await withBid(...first.lines.map(({ lineNo }) => lineNo));
  await fc.assert(
    fc.asyncProperty(fc.nat(39), fc.nat(39), async (from, to) => {
      const before = numbersIn((await loadBidding(database)).bid);
      await change(moving(idOf(before[from]), to + 1));
      expect(numbersIn((await loadBidding(database)).bid)).toEqual(
        before.toSpliced(from, 1).toSpliced(to, 0, before[from]),
      );
    }),
    { numRuns: 30 },
  );
});
