import { expect, test } from 'vitest';
import { linesIn } from '@/test/support/bidFixtures';
import { chunks } from '@/test/support/bidParts';

const TRIPS = { 1: ['C12', 'BOS'], 2: ['C12'], 30: ['C14', 'DEN'], 31: ['C14'] };
const WEEKDAYS = ['MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT', 'SUN'];
const MARCH = Array.from({ length: 31 }, (_, index) => index + 1);
const CAPTION = 'Line 101   Credit 70:00   Days off 27';
const READ = `flying 70:00 27 BOS,DEN WW${'O'.repeat(27)}`;

const duty = (day) => TRIPS[day]?.[0] ?? 'OFF';
const night = (day) => TRIPS[day]?.[1] ?? '';
const both = (day) => `${duty(day)} ${night(day)}`;
const weekday = (day) => WEEKDAYS[(day - 1) % 7];
const row = (days, print, width = 5) => days.map((day) => print(day).padEnd(width)).join('');
const strips = (length, prints, width = 5) =>
  chunks(MARCH, length).flatMap((days) => prints.map((print) => row(days, print, width)));
const calendar = (...prints) => [CAPTION, row(MARCH.slice(0, 7), weekday, 16), ...strips(7, prints, 16)];
const pairing = (id, stop) => [
  `PAIRING ${id}  2-DAY  REPORT 0725`,
  'DAY FLT  ORG DST DEP  ARR   BLK',
  ` 1  3615 CLT ${stop} 0825 1135  2:10`,
  ` 2  3616 ${stop} CLT 0825 1135  2:10`,
  'CREDIT 14:41',
];
const table = (...numbers) => [
  `Line  Credit  Off  ${row(MARCH, String)}`,
  ...numbers.flatMap((number) => [`${number}   70:00   27   ${row(MARCH, duty)}`, ' '.repeat(19) + row(MARCH, night)]),
];
const readRows = (...pages) => linesIn(...pages.map((rows) => `\n${rows.join('\n')}`));

test.each(
  Object.entries({
    'a calendar that names the month on its first day': calendar((day) => (day === 1 ? '1 MAR' : String(day)), both),
    'a calendar with a whole date in each box': [
      CAPTION,
      ...strips(7, [(day) => `${weekday(day)} ${day} Mar`, both], 16),
    ],
    'a calendar that labels its layovers': calendar(String, duty, (day) => night(day) && `Layover: ${night(day)}`),
    'weeks that are led by their dates': [
      CAPTION,
      `Week of   ${row(MARCH.slice(0, 7), weekday, 12)}`,
      ...chunks(MARCH, 7).map((days) => `${days[0]} Mar`.padEnd(10) + row(days, both, 12)),
    ],
    'strips that leave one day over': [CAPTION, ...strips(10, [weekday, String, duty, night])],
    'other pairings straight after the last line': [...table(101), ...pairing('C90', 'MIA')],
    'its own pairings under its grid': [
      CAPTION,
      ...strips(31, [String, duty]),
      ...pairing('C12', 'BOS'),
      ...pairing('C14', 'DEN'),
    ],
    'a list of its trips under its calendar': [
      ...calendar(String, duty),
      'Pairing   Start   Days   Report   Layovers',
      'C12       01Mar   2      07:00    BOS',
      'C14       30Mar   2      07:00    DEN',
    ],
  }),
)('%s', async (_, rows) => {
  expect(await readRows(rows)).toEqual([`101 ${READ}`]);
});

test('a bare number tight against a left-aligned grid', async () => {
  const days = MARCH.slice(0, 14);
  expect(await readRows([`    ${row(days, String, 11)}`, `101 ${row(days, both, 11)}`])).toEqual([
    `101 flying ? ? BOS WW${'O'.repeat(12)}`,
  ]);
});

test('the last days of a wide table on a page of their own', async () => {
  const [left, right] = chunks(MARCH, 27);
  expect(
    await readRows(
      [`Line  ${row(left, String)}`, `101   ${row(left, duty)}`, `      ${row(left, night)}`],
      [`Line  ${row(right, String)}Credit  Off`, `101   ${row(right, duty)}70:00   27`, `      ${row(right, night)}`],
    ),
  ).toEqual([`101 ${READ}`]);
});

test('another table below a grid is no part of its last line', async () => {
  const numbers = [101, 102, 103, 104];
  expect(await readRows([...table(...numbers), '', 'Hotels', 'Harbour Inn    555-0100      MSP'])).toEqual(
    numbers.map((number) => `${number} ${READ}`),
  );
});
