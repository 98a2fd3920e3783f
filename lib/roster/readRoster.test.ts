import { readdirSync } from 'node:fs';
import { PDFDocument } from 'pdf-lib';
import { expect, test } from 'vitest';
import { rosterJson } from '@/dev/commands/rosterJson';
import { sampleDuties } from '@/dev/sampleDuties';
import { sampleRoster } from '@/dev/sampleRoster';
import { answerTo, readFixture, readPdf, readRows, ROSTERS } from '@/test/support/rosters';

const names = readdirSync(ROSTERS)
  .filter((file) => file.endsWith('.pdf'))
  .map((file) => file.slice(0, -4));

test.each(names)('%s reads as its answer says', async (name) => {
  const { error, duties, timesAre, flagged, printedBlockMinutes: total } = answerTo(name);
  const result = await readFixture(name).then(rosterJson, ({ reason }) => ({ error: reason }));
  expect(result).toMatchObject(
    error
      ? { error }
      : { timesAre, duties: duties.map((duty) => ({ ...duty, warnings: [] })), flagged: { length: flagged } },
  );
  expect(result.blockTotal).toEqual(total && { printed: total, read: total });
});

test('the development sample reads back exactly', async () => {
  const { duties, blockTotal } = await readPdf(await sampleRoster('2027-03-20'));
  expect(duties).toMatchObject(
    sampleDuties('2027-03-20', 28).map(({ code, label, ...facts }) => ({ ...facts, warnings: [] })),
  );
  expect(blockTotal.read).toBe(blockTotal.printed);
});

test('an unknown code is never taken for a day off', async () => {
  const rows = ['1 Mar|OFF', '2 Mar|XQZ', '3 Mar|XQY|09:00|17:00'];
  const { duties, unknownCodes } = await readRows(rows);
  expect(duties.map(({ type, warnings }) => [type, warnings.length])).toEqual([
    ['off', 0],
    ['reserve', 1],
    ['training', 1],
  ]);
  expect(unknownCodes).toEqual(['XQZ', 'XQY']);
  expect((await readRows(rows, { dutyCodes: { XQZ: 'off' } })).duties[1]).toMatchObject({ type: 'off', warnings: [] });
});

test('a file over 25 MB or 60 pages is refused', async () => {
  const long = await PDFDocument.create();
  for (let page = 0; page < 61; page++) long.addPage();
  await expect(readPdf(await long.save())).rejects.toMatchObject({ reason: 'too_large' });
  await expect(readPdf(new Uint8Array(25 * 2 ** 20 + 1))).rejects.toMatchObject({ reason: 'too_large' });
});
