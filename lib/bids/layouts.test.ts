import { describe, expect, test } from 'vitest';
import { linesIn, readTyped } from '@/test/support/bidFixtures';

describe('numbers and totals', () => {
  test.each(
    Object.entries({
      'numbers that look like years': `
        Schedule 2026   Credit 70:00
        Days off 14
        Schedule 2027   Credit 71:00
        Days off 15`,
      'an unknown word for a line': `
        Pattern 2026
        Pos 3
        Credit 70:00   Days off 14
        Pattern 2027
        Pos 1
        Credit 71:00   Days off 15`,
      'labels in two languages': `
        Line / Ligne 2026
        Credits / Crédits   Days off / Congés
        70h00               14
        Line / Ligne 2027
        Credits / Crédits: 71h00   Days off / Congés: 15`,
      'two totals in each column': `
        Line   Credit   Days off
               Block    TAFB
        2026   70:00    14
               60:00    250:00
        2027   71:00    15
               61:00    251:00`,
      'headings with a slash': `
        Line   Block/Credit   Days On/Off
        2026   60:00/70:00    17/14
        2027   61:00/71:00    16/15`,
      'labels with a slash': `
        Line 2026   Block/Credit: 60:00/70:00   Days On/Off: 17/14
        Line 2027   Credit / Block 71:00 / 61:00   Sundays off 2   Days off 15`,
      'a total beside its parts': `
        Line   PP1 Credit   PP2 Credit   Total Credit   Days off
        2026   30:00        40:00        70:00          14
        2027   31:00        40:00        71:00          15`,
      'headings from a database': `
        LINE_NO   TotalCredit   DAYS_OFF   Off blocks   Credit rank
        2026      70:00         14 of 31   4            2
        2027      71:00         15 of 31   5            1`,
      'a printed CSV file': `
        Line,Type,Notes,Credit,Days off
        2026,Regular,"early,short",70:00,14
        2027,Regular,late;long,71:00,15`,
      'a number alone above its totals': `
        2026
        Credit 70:00
        Days off 14

        2027
        Credit 71:00
        Days off 15`,
      'credit in minutes': `
        Line   Credit (min)   Off
        2026   4200           14
        2027   4260           15`,
    }),
  )('%s', async (_, page) => {
    expect(await linesIn(page)).toEqual(['2026 flying 70:00 14', '2027 flying 71:00 15']);
  });
});

test.each([
  'Line   Credit hrs   Min   Off\n1      78           5     14',
  'Line   Cr (h)   Cr (m)   Off\n1      78       05       14',
  '        Block       Credit\nLine   Hrs  Min    Hrs  Min    Off\n1      60   10     78   05     14',
  'Line 1\nHours   Minutes   Days off\n78      5         14',
  'Line 1   Credit hours: 78   Minutes: 5   Days off: 14',
  'Line 1   Credit hrs 78   Credit mins 05   Days off 14',
  'Line 1   Credit 78 hours 5 minutes   Days off 14',
  'Line 1 CR 78 05 OFF 14',
])('hours and minutes apart: %j', async (page) => {
  expect(await linesIn(`\n${page}`)).toEqual(['1 flying 78:05 14']);
});

test.each(['Line 270301   Credit 70:00   Off 14', 'Line     Credit   Off\n270301   70:00    14'])(
  'a long number: %j',
  async (page) => {
    expect(await linesIn(`\n${page}`)).toEqual(['270301 flying 70:00 14']);
  },
);

test('running text may break anywhere', async () => {
  const words =
    'Trips: A1, A2. Credit: 70:00, 3 days off. Layovers: BOS, DEN, MIA. Dates off: Mar 1, 2, 4. Language: ESP'.split(
      ' ',
    );
  const paragraphs = words.map(
    (_, at) => `Line ${at + 1}. ${words.slice(0, at).join(' ')}\n${words.slice(at).join(' ')}`,
  );
  expect(await linesIn(`\n${paragraphs.join('\n')}`)).toEqual(
    words.map((_, at) => `${at + 1} flying 70:00 3 BOS,DEN,MIA OOWO`),
  );
});

describe('pages', () => {
  const table = (number, footer) => `
    Line   Credit   Off
    ${number}      70:00    14
    ^${footer}`;

  test('a footer that recurs or numbers its page is no part of the last line', async () => {
    const footer = 'Bids close Feb 17, 12:00';
    expect(await linesIn(table(1, footer), table(2, footer))).toEqual(['1 flying 70:00 14', '2 flying 70:00 14']);
    expect(await linesIn(table(1, `${footer}     1 / 1`))).toEqual(['1 flying 70:00 14']);
  });

  test('a footer still says which clock is used', async () => {
    expect((await readTyped(table(1, 'All times UTC     Page 1'))).clock).toBe('utc');
  });

  test('totals at the foot of every page are no footer', async () => {
    const page = (number) => `\nLine ${number}\n^Credit 70:00   Days off 14`;
    expect(await linesIn(page(1), page(2))).toEqual(['1 flying 70:00 14', '2 flying 70:00 14']);
  });

  test('a section’s title holds while the numbers carry on', async () => {
    expect(await linesIn(`Reserve lines\n${table(1, '')}`, table(2, ''))).toEqual([
      '1 reserve 70:00 14',
      '2 reserve 70:00 14',
    ]);
  });
});

describe('days', () => {
  test.each(
    Object.entries({
      'under tens and units': `
              0000000001111111111222222222233
        Line  1234567890123456789012345678901  Credit  Off
        1     123XXXX12312XXXXX12312XX12341XX  70:00   13`,
      'in weeks, with a key': `
        F flying   - day off

                        1           2          3
        Line  1234567 8901234 5678901 2345678 901  Credit  Off
        1     FFF---- FFFFF-- ---FFFF F--FFFF F--  70:00   13`,
      'with no day numbers': `
        Line  Credit  Off  Pattern
        1     70:00   13   WWW....WWWWW.....WWWWW..WWWWW..`,
    }),
  )('a letter for each day, %s', async (_, page) => {
    expect(await linesIn(page)).toEqual(['1 flying 70:00 13 WWWOOOOWWWWWOOOOOWWWWWOOWWWWWOO']);
  });

  test('the totals tell which unexplained mark is a day off', async () => {
    expect(
      await linesIn(`
        Line  Cr     Off  1   2   3   4   5   6   7   8   9
        1     70:00  4    --  --  12  /   /   --  --  14  /
                                  BOS DEN             MIA`),
    ).toEqual(['1 flying 70:00 4 BOS,DEN,MIA OOWWWOO']);
  });

  test('text in the middle of each trip, between marked days off', async () => {
    expect(
      await linesIn(`
         1    2    3    4    5    6    7    8    9    10
        Line 1 | Credit: 70:00 | Duty Days: 7 | Off Days: 3
        off       2019      off  off         2026
                BOS-DEN                  MIA-SEA-LAX`),
    ).toEqual(['1 flying 70:00 3 BOS,DEN,LAX,MIA,SEA OWWWOO']);
  });

  test('layovers that are centred on their nights', async () => {
    const { lines } = await readTyped(`
        Line  Cr     Off      1        2        3        4        5        6        7        8
        1     70:00  3             757
                                  BOS     DEN`);
    expect(lines).toMatchObject([{ layovers: ['BOS', 'DEN'], warnings: [] }]);
  });

  test('two airports in a day, in a grid whose days off cannot be told', async () => {
    const { lines } = await readTyped(`
        Line  Cr     Off      1        2        3        4        5        6        7        8
        1     70:00  3              757
                                    BOS DEN`);
    expect(lines[0].warnings).toEqual(['Check its layovers: it may also stay in BOS.']);
  });

  test('trips listed by their first day and their length', async () => {
    expect(
      await linesIn(`
        Line 1   Credit 70:00   Days off 26
        Trip   Date     Days   Layovers
        A12    02 Mar   3      BOS DEN
        A13    30 Mar   2      MIA
        Line 2   Credit 70:00   Days off 26
        02 Mar   A12   3-day   BOS DEN
        30 Mar   A13   2-day   MIA`),
    ).toEqual([1, 2].map((number) => `${number} flying 70:00 26 BOS,DEN,MIA OWWW${'O'.repeat(25)}`));
  });
});

test.each([
  ['Line 1   Earned 70:00   Days off 14', 'Check its credit: “70:00” was not understood.'],
  ['Line 1   Credit 70:00   Days at home 14', 'Check its days off: “DAYS AT HOME 14” was not understood.'],
  ['Line 1   Credit 70:00   Hotels: BOS, DEN', 'Check its layovers: “BOS, DEN” was not understood.'],
  ['Line   Credit   At leisure\n1      70:00    Mar 2, Mar 5', 'Check its dates: “MAR 2, MAR 5” was not understood.'],
  [
    'Line   Credit   Trips   Leisure\n1      70:00    9       14',
    'Check its days off: “LEISURE: 14” was not understood.',
  ],
  ['Line 1   Credit 70:00   XD 14', 'Check its days off: “XD 14” was not understood.'],
  ['Line   Credit   Leisure\n1      70:00    4-7', 'Check its dates: “LEISURE: 4-7” was not understood.'],
  [
    'Line   Type      Earned   Off\n1      Regular   70.5     14',
    'Check its credit: “EARNED: 70.5” was not understood.',
  ],
  ['Line   Type   Credit\n1      R      70:00', 'Not a known airport or code: R.'],
  ['Line 1 Regular 14 days off 4 trips', 'Its days off are unclear: the package prints “4, 14”.'],
  ['Line   Credit   Credit\n1      30:00    40:00', 'Its credit is unclear: the package prints “30:00, 40:00”.'],
  ['Line 1   Credit 70:00\nLnie 2   Credit 71:00', 'Its credit is unclear: the package prints “70:00, 71:00”.'],
  [
    'Line 1   Credit 70:00\nA12   02 Mar - 03 Mar   CLT-ATL-BOS-CLT',
    'A trip lists more airports than it has nights, so some may not be layovers.',
  ],
])('%j has a warning', async (page, warning) => {
  expect((await readTyped(`\n${page}`)).lines).toMatchObject([{ warnings: [warning] }]);
});

test('an airport that every line has under an unknown heading is no label', async () => {
  expect(await linesIn('\nLine   Credit   Sleeps\n1      70:00    BOS\n2      70:00    BOS')).toEqual(
    [1, 2].map((number) => `${number} flying 70:00 ? Check its layovers: “BOS” was not understood.`),
  );
});
