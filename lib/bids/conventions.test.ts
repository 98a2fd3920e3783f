import { describe, expect, test } from 'vitest';
import { tablePdf } from '@/dev/tablePdf';
import { readPackage } from '@/test/support/bidFixtures';

const TITLE = 'CLT bid lines March 2027';
const DAYS = Array.from({ length: 14 }, (_, index) => index + 1).join('|');

const readText = async (...rows) => readPackage(await tablePdf([TITLE, ...rows], []));
const readTable = async (rows, titles = [TITLE]) =>
  readPackage(
    await tablePdf(
      titles,
      rows.map((row) => row.split('|')),
    ),
  );

describe('totals', () => {
  test.each([
    'Line 7   Credit 78:30   Days off 14',
    'LINE#7 CR:78:30 DO:14',
    'Line No: 7, 14 days off, 78:30 credit, 4 trips',
    'Line 7 78:30 credit 14 days off 66:00 block',
    'Line 7 - Credit: 78 hrs 30 min - Days Off: 14',
    'CLT FA Line 7 (Credit 78+30; Off 14)',
    'Line 7   Pairings 4 Off 14 Credit 78,30',
    'Line 7   Weekends off 2   C/O credit 4:10   Credit per day 4:37   Total credit 78:30   Total days off 14',
    'Line 7   Pay 81:00   Credit 78:30   GDO 14',
    'Line 7: credit 78:30 hours and 14 days off in the month',
    'Line 7 / Credit 78:30 / Off 14 / Block 60:00',
    'Line 7   Credit ........ 78:30   Days off ........ 14',
    'Line 7 - Days off 14 - Credit 78:30',
    'Line 7   Days off: 14, 4 trips, 3 weekends   Credit: 78:30',
    '7   CR 7830   OFF 14',
    '#7   78:30 cr   14 off',
  ])('%s', async (row) => {
    expect((await readText(row)).lines).toMatchObject([
      { lineNo: '7', kind: 'flying', creditMinutes: 4710, daysOff: 14, layovers: null, warnings: [] },
    ]);
  });

  test('one fraction over .59 makes every dotted total decimal', async () => {
    const credits = async (last) =>
      (await readTable(['Line|Credit', '1|68.1', `2|${last}`])).lines.map((line) => line.creditMinutes);
    expect(await credits('70.59')).toEqual([68 * 60 + 10, 70 * 60 + 59]);
    expect(await credits('70.75')).toEqual([68 * 60 + 6, 70 * 60 + 45]);
  });

  test.each([
    ['|Credit|Days off', 'Line 7|78:30|14'],
    ['|Credit|Days off', '7|78:30|14'],
    ['Block no|Credit|Days off', '7|78:30|14'],
    ['Pattern|Credit|Days off', '7|78:30|14'],
    ['Base|#|Off|Cr', 'CLT|7|14 days|78h30'],
    ['Days off|Line credit|Line', '14|78:30|7'],
    ['Line|Credit|Days off', 'CLT 7|78:30|14.0'],
  ])('headings %s over %s', async (...rows) => {
    expect((await readTable(rows)).lines).toMatchObject([
      { lineNo: '7', creditMinutes: 4710, daysOff: 14, warnings: [] },
    ]);
  });

  test('a remark does not hide its line', async () => {
    const { lines } = await readTable([
      'Line|Credit|Off|Notes',
      '1|70:00|14|Trips to the coast and back',
      '2|||Relief, to be built after the award',
    ]);
    expect(lines).toMatchObject([
      { kind: 'flying', daysOff: 14 },
      { kind: 'other', creditMinutes: null },
    ]);
  });

  test('a table may stand beside itself, and end in averages', async () => {
    const { lines } = await readTable([
      'Line|Credit|Days off|Line|Credit|Days off',
      '1|70:00|11|3|72:00|13',
      '2|71:00|12|4|73:00|14',
      'Average|70:30|11.5|Total|145:00|27',
    ]);
    expect(lines.map(({ lineNo, daysOff, warnings }) => [lineNo, daysOff, ...warnings].join())).toEqual([
      '1,11',
      '2,12',
      '3,13',
      '4,14',
    ]);
  });
});

test.each([
  ['BOS and DEN', ['BOS', 'DEN']],
  ['New York (JFK), Los Angeles (LAX)', ['JFK', 'LAX']],
  ['NEW YORK (JFK)', ['JFK']],
  ['SAT San Antonio, CLT', ['SAT']],
  ['SUN(2)/DAY(1)', ['DAY', 'SUN']],
  ['Day trips only', []],
  ['San Diego, Las Vegas', null],
])('the layovers of "%s"', async (list, layovers) => {
  expect((await readTable(['Line|Credit|Layovers', `1|70:00|${list}`])).lines[0].layovers).toEqual(layovers);
});

describe('days', () => {
  test('a table with a row for each sector', async () => {
    const { lines } = await readTable([
      'Line|Credit|Days off|Date|Flight|From|To|Dep|Arr',
      '1|12:00|29|02 Mar|ZQ10|CLT|ATL|08:00|09:10',
      '1|12:00|29|02 Mar|ZQ11|ATL|SAT|10:00|11:30',
      '1|12:00|29|03 Mar|ZQ12|SAT|CLT|07:00|10:45',
      '2|6:00|30|06 Mar|ZQ20|CLT|BOS|08:00|10:00',
      '|||06 Mar|ZQ21|BOS|CLT|11:00|13:00',
    ]);
    expect(lines).toMatchObject([
      { creditMinutes: 720, layovers: ['SAT'], days: `OWW${'O'.repeat(28)}`, warnings: [] },
      { creditMinutes: 360, layovers: [], days: `OOOOOW${'O'.repeat(25)}`, warnings: [] },
    ]);
    expect(lines[0].pattern[1]).toMatchObject({
      flightNo: 'ZQ11',
      dep: 'ATL',
      arr: 'SAT',
      depTime: '10:00',
      arrTime: '11:30',
    });
  });

  test('a line’s own table of trips, with its totals underneath', async () => {
    const { lines } = await readTable([
      'Line 1',
      'Pairing|Start|End|Credit|Layovers',
      'P4410|02 Mar|04 Mar|15:00|BOS, DEN',
      'P4420|09 Mar|10 Mar|10:00|MIA',
      'Total credit 25:00|Days off 26',
    ]);
    expect(lines).toMatchObject([
      {
        creditMinutes: 1500,
        daysOff: 26,
        layovers: ['BOS', 'DEN', 'MIA'],
        days: `OWWWOOOOWW${'O'.repeat(21)}`,
        warnings: [],
      },
    ]);
  });

  test('days with labelled layovers and hotels', async () => {
    const { lines } = await readText(
      'Line 1   Credit 10:00   Days off 29',
      'Tuesday 2 March   C12   CLT-ATL-BOS   Credit 5:00   Layover: BOS   Hotel: HARBOUR INN',
      'Wednesday 3 March   C12   BOS-CLT   Credit 5:00',
    );
    expect(lines).toMatchObject([
      { creditMinutes: 600, layovers: ['BOS'], days: `OWW${'O'.repeat(28)}`, warnings: [] },
    ]);
  });

  test('trips listed only by their first day leave the rest unknown', async () => {
    const { lines } = await readText('Line 1   Credit 30:00   Days off 25', 'Trips: 02MAR C12 BOS DEN; 09MAR C14 MIA');
    expect(lines).toMatchObject([
      { layovers: ['BOS', 'DEN', 'MIA'], days: `UWUUUUUUW${'U'.repeat(22)}`, warnings: [] },
    ]);
  });

  test('a count of days off may lead their dates', async () => {
    const { lines } = await readText(
      'Line 1   Credit 70:00',
      'Days off (4): 1-3, 31',
      'Line 2   Credit 70:00',
      'Days off: 1, 2, 3, 31',
    );
    const days = `OOO${'W'.repeat(27)}O`;
    expect(lines).toMatchObject([
      { daysOff: 4, days },
      { daysOff: null, days },
    ]);
  });

  test('a legend explains the package’s own codes', async () => {
    const { lines } = await readTable(
      [`Line|${DAYS}`, '1|F|F|Q|Q|Q|F|F|F|Q|Q|Q|Q|F|F'],
      [TITLE, 'F = day off   Q = reserve'],
    );
    expect(lines).toMatchObject([{ kind: 'reserve', days: 'OOWWWOOOWWWWOO', warnings: [] }]);
  });

  test('SBA is Santa Barbara within a trip, and standby by itself', async () => {
    const { lines } = await readTable([`Line|${DAYS}`, '1|41|-|-', '|LAX|SBA', '2|SBA|SBA']);
    expect(lines).toMatchObject([
      { kind: 'flying', layovers: ['LAX', 'SBA'] },
      { kind: 'other', layovers: [] },
    ]);
  });
});

describe('what cannot be read is said', () => {
  test('a total that is no number', async () => {
    const { lines } = await readTable(['Line|Credit|Off', '1|7O:15|14', '2|70:15|41']);
    expect(lines).toMatchObject([
      { creditMinutes: null, warnings: ['Its credit is unclear: the package prints “7O:15”.'] },
      { daysOff: null, warnings: ['Its days off are unclear: the package prints “41”.'] },
    ]);
  });

  test('days off that disagree with the dates', async () => {
    const { lines } = await readText('Line 1   Days off 5', 'Dates off: 1, 2, 3, 4');
    expect(lines[0].warnings).toEqual(['The package prints 5 days off, but 4 could be found among its dates.']);
  });

  test('a row whose number is missing', async () => {
    const { lines } = await readTable(['Line|Credit|Off', '1|70:00|14', '??|80:00|14']);
    expect(lines[0].warnings).toEqual(['Its credit is unclear: the package prints “70:00, 80:00”.']);
  });

  test('two different lines with one number', async () => {
    const { lines } = await readTable(['Line|Credit|Off', '1|70:00|14', '1|80:00|12']);
    expect(lines.map(({ warnings }) => warnings.join())).toEqual(
      Array(2).fill('A different line on page 1 has the same number.'),
    );
  });

  test('a number with nothing that can be read', async () => {
    expect((await readText('Line 1   Credit 70:00', 'Line 2   Punkte 70')).unread).toEqual([
      { page: 1, text: 'LINE 2 PUNKTE 70' },
    ]);
  });

  test('a package that names no month', async () => {
    expect(await readTable(['Line|Credit', '1|70:00'], ['Bid lines'])).toMatchObject({
      month: '2027-03',
      monthAssumed: true,
    });
  });
});

test.each([
  ['Bid period 2 - 31 March 2027', '2027-03-02', '2027-03-31'],
  ['From Tue 02 Mar 27 to Thu 01 Apr 27', '2027-03-02', '2027-04-01'],
  ['Printed 12 Feb 2027     APRIL 2027 lines', '2027-04-01', '2027-04-30'],
  ['Bid month: 2027-05', '2027-05-01', '2027-05-31'],
  ['Lines APR27', '2027-04-01', '2027-04-30'],
  ['Crew may bid until 10 Mar     April 2027', '2027-04-01', '2027-04-30'],
  ['Dec 31 - Jan 30, 2028', '2027-12-31', '2028-01-30'],
  ['Start: 2027-03-02   End: 2027-03-31', '2027-03-02', '2027-03-31'],
])('the period of "%s"', async (title, from, to) => {
  expect((await readTable(['Line|Credit', '1|70:00'], [title])).period).toEqual({ from, to });
});
