// One invented week, printed in many ways. In the fixture a tab parts cells and "\n" breaks a cell's line.
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readPdf, readRows, summaryOf } from '@/test/support/rosters';
import { createPrinter } from '@/test/support/typeset';

const WEEK = [
  '03-01 flight ZQ101 LHR-AMS 01 06:00, 01 07:00, 01 08:15, 01 10:45',
  '03-01 flight ZQ102 AMS-LHR 01 06:00, 01 09:00, 01 10:15, 01 10:45',
  '03-02 off',
  '03-03 standby 03 05:00, 03 13:00',
  '03-04 deadhead ZQ103 LHR-DXB 04 20:00, 04 21:30, 05 04:30, 05 05:00',
  '03-06 flight ZQ104 DXB-LHR 06 04:00, 06 05:30, 06 13:00, 06 13:30',
];

const PRINTINGS = readFileSync('test/fixtures/oneWeek.txt', 'utf8')
  .split(/^## /m)
  .slice(1)
  .map((printing) => printing.trimEnd().split('\n'))
  .map(([name, ...lines]) => [name, lines.map((line) => line.replaceAll('\\n', '\n').split('\t'))]);

test.each(PRINTINGS)('%s', async (name, rows) => {
  const printer = await createPrinter({ font: name.endsWith('(typed)') ? 'Courier' : 'Helvetica', leading: 1.3 });
  printer.table(rows, { titles: ['Roster March 2027', 'All times local'], middle: name.endsWith('(centred)') });
  expect(summaryOf(await readPdf(await printer.save())).sort()).toEqual(WEEK);
});

const FLIGHT = '1 Mar|ZQ1|DXB-LHR|05:00|06:00|13:20|13:50';

test.each(['Events shown in home base time zone: Asia/Dubai', 'Orari in ora locale della base', 'Local time at base'])(
  '“%s” means base time',
  async (note) => {
    const roster = await readRows([FLIGHT], { titles: ['March 2027', note], baseIata: 'DXB' });
    expect(roster).toMatchObject({ timesAre: 'base', basisSource: 'stated' });
  },
);

test.each(['Blockzeit gesamt: 07:20', 'TOTAL BLK 07:20', 'Block 07:20  Credit 09:00', 'Total horas bloque: 07:20'])(
  '“%s” is the block total',
  async (total) => {
    const roster = await readRows([FLIGHT, total], { titles: ['March 2027', 'All times UTC'] });
    expect(roster).toMatchObject({ blockTotal: { printed: 440, read: 440 }, flagged: [] });
  },
);

test('a deadhead mark midway between two sectors puts both in doubt', async () => {
  const rows = ['1 Mar|ZQ1|LHR-MAN|07:00|08:00', '|Deadhead', '|ZQ2|MAN-LHR|09:00|10:00'];
  expect((await readRows(rows)).duties.map(({ warnings }) => warnings)).toEqual(
    Array(2).fill(['It is unclear which flight “Deadhead” belongs to.']),
  );
});
