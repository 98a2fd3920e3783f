// Variations of the fixtures' layouts that the fixtures lack. March is used because London's clocks then show UTC.
import { describe, expect, test } from 'vitest';
import { readPdf, readRows, summaryOf } from '@/test/support/rosters';
import { cjkPdf, createPrinter } from '@/test/support/typeset';

const cellsOf = (rows) => rows.map((row) => row.split('|'));

async function readPrinted(print, options) {
  const printer = await createPrinter(options);
  print(printer);
  return summaryOf(await readPdf(await printer.save()));
}

describe('day columns', () => {
  const readColumns = (days, extra = () => {}) =>
    readPrinted((printer) => {
      printer.put('01/03/2027 - 05/03/2027 (All times in Local Station)', 40, 0);
      days.forEach((day, index) =>
        [`0${index + 1}/03`, ...day.split(' ')].forEach((text, line) =>
          printer.put(text.replace('_', ' '), 20 + index * 44, line + 2, { width: 44, align: 'centre' }),
        ),
      );
      extra(printer);
    });
  const RETURN = [
    '03-02 flight 12 LHR-MAN 02 06:00, 02 07:00, 02 08:00, 02 10:30',
    '03-02 flight 13 MAN-LHR 02 06:00, 02 09:00, 02 10:00, 02 10:30',
  ];
  const flying = '06:00 12 07:00 LHR MAN 08:00 [320] 13 09:00 MAN LHR 10:00 [320] 10:30';

  test('a sector cut by either edge of the month is flagged', async () => {
    expect(await readColumns(['↓ LHR 00:55 [320] 01:25', flying, 'OFF', '', '21:00 14 22:00 LHR →'])).toEqual([
      ...RETURN,
      '03-03 off',
      'flagged: 01/03 ↓ LHR 00:55 01:25',
      'flagged: 05/03 14 22:00 LHR',
    ]);
  });

  test('a three-letter prefix may wrap', async () => {
    const day = '06:00 ZQX8012 07:00 LHR MAN 08:00 ZQX 8013 09:00 MAN LHR 10:00 ZQX80 14 11:00 LHR MAN 12:00 12:30';
    expect((await readColumns(['', day, '', ''])).map((line) => line.replace(/ 02 06:00.*12:30$/, ''))).toEqual([
      '03-02 flight ZQX8012 LHR-MAN',
      '03-02 flight ZQX8013 MAN-LHR',
      '03-02 flight ZQX8014 LHR-MAN',
    ]);
  });

  test('daily totals are not times, whether labelled in the cell or in the margin', async () => {
    const expected = ['03-01 off', ...RETURN, '03-03 standby 03 06:00, 03 14:00'];
    expect(await readColumns(['OFF', `${flying} F_02:00 D_04:30`, 'SBY 06:00 14:00 D08:00', ''])).toEqual(expected);
    const totals = ({ put }) =>
      cellsOf(['F||02:00', 'D||04:30|08:00']).forEach((row, line) =>
        row.forEach((text, column) => put(text, Math.max(0, column * 44 - 12), 24 + line)),
      );
    expect(await readColumns(['OFF', flying, 'SBY 06:00 14:00', ''], totals)).toEqual(expected);
  });

  test('a deadhead mark on its own line may lead its sector', async () => {
    const day = '06:00 DH 12 07:00 LHR MAN 08:00 13 09:00 MAN LHR 10:00 DH 14 11:00 LHR MAN 12:00 12:30';
    expect((await readColumns(['', day, '', ''])).map((line) => line.split(' ')[1])).toEqual([
      'deadhead',
      'flight',
      'deadhead',
    ]);
  });

  test('a duty of only a deadhead has no release', async () => {
    expect(
      await readColumns(['17:00 12 18:00 *LHR MAN 19:00', '08:00 13 09:00 MAN LHR 10:00 10:30', '*OFF', '']),
    ).toEqual([
      '03-01 deadhead 12 LHR-MAN 01 17:00, 01 18:00, 01 19:00',
      '03-02 flight 13 MAN-LHR 02 08:00, 02 09:00, 02 10:00, 02 10:30',
      '03-03 off',
    ]);
  });
});

test('zero-width spaces and a font with a predefined CJK encoding', async () => {
  const pdf = await cjkPdf([
    '勤務表 March 2027',
    '01/03/\u200b2027  ZQ\u200b12  LHR-MAN  06:\u200b00  07:00  08:00  08:30',
    '02/03/2027  \u200bOFF',
  ]);
  expect(summaryOf(await readPdf(pdf))).toEqual([
    '03-01 flight ZQ12 LHR-MAN 01 06:00, 01 07:00, 01 08:00, 01 08:30',
    '03-02 off',
  ]);
});

test('day rows in UTC, with an extra day off and two duties in one row', async () => {
  const rows = cellsOf([
    '01/03/2027 Mon|12 [320]\n13 [320]|LHR - MAD\nMAD - LHR|06:00|07:00 - 09:20\n10:10 - 12:30|13:00',
    '02/03/2027 Tue|*OFF|Extra Day Off|||',
    '03/03/2027 Wed|SBY\n14 [320]\n15 [320]|Home Standby\nLHR - MAN\nMAN - LHR|08:00|04:00 - 08:00\n09:00 - 10:00\n11:00 - 12:00|12:30',
  ]);
  const headings = cellsOf(['Date|Duties|Details|Report times|Actual times/Delays|Debrief times']);
  expect(
    await readPrinted(({ table }) =>
      table(rows, { titles: ['01/03/2027 - 31/03/2027 (All times in UTC)'], headings, middle: true }),
    ),
  ).toEqual([
    '03-01 flight 12 LHR-MAD 01 06:00, 01 07:00, 01 09:20, 01 13:00',
    '03-01 flight 13 MAD-LHR 01 06:00, 01 10:10, 01 12:30, 01 13:00',
    '03-02 off',
    '03-03 standby 03 04:00, 03 08:00',
    '03-03 flight 14 LHR-MAN 03 08:00, 03 09:00, 03 10:00, 03 12:30',
    '03-03 flight 15 MAN-LHR 03 08:00, 03 11:00, 03 12:00, 03 12:30',
  ]);
});

test.each([
  'All times are local',
  'Times in local time (LT)',
  'Times: LT, (!) if not homebase timezone',
  'Local time at station',
])('a duty plan in one portrait block, noted “%s”', async (note) => {
  const lines = [
    'Individual plan',
    `Period: 01Mar27 - 04Mar27    ${note}`,
    'date   duty        dep          arr   info',
    'Mon01  C/I         LHR  2030',
    '         ZQ   22 P LHR  2130 !0054+1 MAD',
    'Tue02  C/O                   !0124   MAD   [FT 02:24]',
    '       C/I         MAD !1500',
    '         ZQ   23   MAD !1600  1720   LHR',
    '       C/O                    1750   LHR',
    'Wed03    OFF       LHR',
    'Thu04  C/I         LHR  2330',
  ];
  const print = ({ put, widthOf }) => {
    lines.forEach((line, index) => put(line, 0, index));
    put('To c/m: (Booking', widthOf('x'.repeat(40)), 5);
    put('see memo at desk', widthOf('x'.repeat(31)) + 1, 7.1);
  };
  expect(await readPrinted(print, { font: 'Courier', size: 6, leading: 0.9 })).toEqual([
    '03-01 flight ZQ22P LHR-MAD 01 20:30, 01 21:30, 01 23:54, 02 00:24',
    '03-02 flight ZQ23 MAD-LHR 02 14:00, 02 15:00, 02 17:20, 02 17:50',
    '03-03 off',
    'flagged: Thu04 C/I LHR 2330',
  ]);
});

test('a pairing table with extra columns, every day dated, and an arrival on the next row', async () => {
  expect(
    summaryOf(
      await readRows([
        'Date|Activity|Report|Item|Seat|Dep Stn/Time|Arr Stn/Time|Debrief|Rest',
        '01-Mar|ZQ1/010327/L|20:00|ZQ1|L2|LHR 21:30|||',
        '02-Mar||||||DXB 08:30|09:00|47:00',
        '03-Mar||||||||',
        '04-Mar||08:00|ZQ2|R1|DXB 09:30|LHR 13:00|13:30|12:00',
        '05-Mar|HSB|22:00|||LHR 22:00|||',
        '06-Mar||||||LHR 06:00|06:00|',
      ]),
    ),
  ).toEqual([
    '03-01 flight ZQ1 LHR-DXB 01 20:00, 01 21:30, 02 04:30, 02 05:00',
    '03-04 flight ZQ2 DXB-LHR 04 04:00, 04 05:30, 04 13:00, 04 13:30',
    '03-05 standby 05 22:00, 06 06:00',
  ]);
});

test('a ground transfer under a day heading is kept, with a warning', async () => {
  const rows = [
    'Mon, 1st Mar 2027 (Local time)',
    'Apresentação|06:00 - 06:30|LHR',
    'Deslocamento|06:30 - 07:30|LHR - LGW',
    'ZQ12|09:00 - 10:00|LGW - MAN',
    'Release|10:00 - 10:30|MAN',
  ];
  expect(summaryOf(await readRows(rows))).toEqual([
    '03-01 deadhead LHR-LGW 01 06:00, 01 06:30, 01 07:30, 01 10:30 ?',
    '03-01 flight ZQ12 LGW-MAN 01 06:00, 01 09:00, 01 10:00, 01 10:30',
  ]);
});

test('a calendar’s unexplained codes are asked about, once each, even where they look like airports', async () => {
  const rows = cellsOf([
    '1|2|3|4|5|6|7',
    'FR LHR 06:00 ~ LHR|FR LHR ~ 06:00 LHR|SEA LHR 08:00 ~ 20:00 LHR|REX LHR 09:00\n~ 15:00 LHR|Report 06:00 LHR\nZQ12 LHR 07:00 ~ 08:00 MAN\nRelease 08:00 MAN|Hotel MAN 09:00 ~ MAN|Hotel MAN ~ 09:00 MAN',
  ]);
  const headings = cellsOf(['Monday|Tuesday|Wednesday|Thursday|Friday|Saturday|Sunday']);
  expect(await readPrinted(({ table }) => table(rows, { titles: ['March 2027'], headings }))).toEqual([
    '03-01 training 01 06:00, 02 06:00 ?',
    '03-03 training 03 08:00, 03 20:00 ?',
    '03-04 training 04 09:00, 04 15:00 ?',
    '03-05 flight ZQ12 LHR-MAN 05 06:00, 05 07:00, 05 08:00, 05 08:00',
  ]);
});
