import { expect, test } from 'vitest';
import { DEFAULT_SETTINGS } from '../settings';
import { readRoster } from './readRoster';
import { HOSTILE_PAGES } from '@/test/support/hostilePages';
import { readRows, summaryOf } from '@/test/support/rosters';

const HEADING = 'Date|Duty|From|To|Report|STD|STA|Release|Remarks';
const OUT = '1 Mar|ZQ1|LHR|MAN|06:00|07:00|08:00|';
const BACK = '1 Mar|ZQ2|MAN|LHR||09:00|10:00|10:30';

const warningsIn = async (rows, options) => (await readRows(rows, options)).duties.flatMap(({ warnings }) => warnings);
const afterReturn = async (...rows) => summaryOf(await readRows([HEADING, OUT, BACK, ...rows])).slice(2);

test.each([
  ['2 Mar|ZQ3|LHR|JFK|06:00|07:00|04:00|04:30', 'A block time of 2 h does not fit the distance from LHR to JFK.'],
  ['2 Mar|ZQ3|EDI|LHR|06:00|07:00|08:20|08:50', 'It leaves from EDI, but the flight before it ends at LHR.'],
  ['1 Mar|TRG|||10:00|||16:00', 'It overlaps the duty before it.'],
  ['2 Mar|ZQ3|LHR|MAN|06:00|07:00|08:00|08:30|Cancelled', 'The roster marks it as cancelled.'],
  ['2 Mar|SBY|||||||06:00-14:00', 'Its times were taken from a remark.'],
])('%s is warned of', async (row, warning) => {
  expect(await warningsIn([HEADING, OUT, BACK, row])).toEqual([warning]);
});

test('a duty without a date is flagged where the other rows have one', async () => {
  const rows = [
    'Date|Duty|Flight|From|To|Report|Dep|Arr',
    '2027-03-06|OFF',
    '|FLT|BA1|LHR|CDG|07:00|08:00|10:15',
    '2027-03-08|OFF',
  ];
  expect(summaryOf(await readRows(rows))).toEqual([
    '03-06 off',
    '03-08 off',
    'flagged: FLT BA1 LHR CDG 07:00 08:00 10:15',
  ]);
  expect(await afterReturn('|ZQ3|LHR|MAN|21:00|22:00|23:00|23:30', '3 Mar|OFF')).toEqual([
    '03-03 off',
    'flagged: ZQ3 LHR MAN 21:00 22:00 23:00 23:30',
  ]);
  expect(await afterReturn('|SBY|||14:00|||20:00', '3 Mar|OFF')).toEqual(['03-03 off', 'flagged: SBY 14:00 20:00']);
  expect(await afterReturn('2 Mar|OFF', '|ZQ3|LHR|MAN|16:00|17:00|18:00', '|ZQ4|MAN|LHR||19:00|20:00|20:30')).toEqual([
    '03-02 off',
    'flagged: ZQ3 LHR MAN 16:00 17:00 18:00',
    'flagged: ZQ4 MAN LHR 19:00 20:00 20:30',
  ]);
});

test('a table may give the date once for a day or a trip', async () => {
  const back = BACK.replace('1 Mar', '');
  expect(await readRows([HEADING, '1 Mar|SBY|||04:00|||06:00', OUT.replace('1 Mar', ''), back])).toMatchObject({
    duties: Array(3).fill({ date: '2027-03-01', warnings: [] }),
  });
  expect(await warningsIn([HEADING, OUT, back, '|ZQ3|LHR|MAN|05:00|06:00|07:00|07:30'])).toEqual([
    'The roster does not print which day this duty is on.',
  ]);
});

test('a printed block time or UTC time checks its row', async () => {
  const rows = ['06:00|07:00|01:00', '08:00|09:00|01:00', '10:00|11:10|01:00', '12:00|13:00|01:00'].map(
    (times, leg) => `1 Mar|ZQ${leg + 1}|${leg % 2 ? 'MAN-LHR' : 'LHR-MAN'}|${times}`,
  );
  expect(await warningsIn(['Date|Flight|Route|STD|STA|Block', ...rows])).toEqual([
    'Its times do not add up to the 1 h printed beside them.',
  ]);
  expect(
    await warningsIn(['Date|Flight|Route|STD LT|STD UTC|STA LT|STA UTC', '1 Mar|ZQ1|LHR-AMS|07:00|07:00|09:10|08:40']),
  ).toEqual(['The local and UTC times 09:10 and 08:40 do not agree.']);
});

test('a printed total that differs is given with the sum that was read', async () => {
  expect((await readRows([HEADING, OUT, BACK, 'Total block hours: 3:05'])).blockTotal).toEqual({
    printed: 185,
    read: 120,
  });
});

test('what looks like a duty but cannot be read is flagged', async () => {
  expect(await afterReturn('2 Mar|ZQ3|EGLL|EGCC|06:00|07:00|08:00', '3 Mar||||09:00|||17:00')).toEqual([
    'flagged: 2 Mar ZQ3 EGLL EGCC 06:00 07:00 08:00',
    'flagged: 3 Mar 09:00 17:00',
  ]);
  expect(summaryOf(await readRows(['1 Mar|OFF', '2 Mar|ZQ3|LHR-MAN-LHR|07:00|10:00']))).toEqual([
    '03-01 off',
    'flagged: 2 Mar ZQ3 LHR-MAN-LHR 07:00 10:00',
  ]);
});

test('a sector with a spoilt airport after an arrow puts its duty in doubt', async () => {
  const rows = ['1 Mar|P4108|ZQ1|LHR > MAN|06:00|07:00|08:00', '|P4108|217|MAN > LH||09:00|10:00|10:30'];
  expect(await warningsIn(['Date|Trip|Flight|Route|Report|STD|STA|Release', ...rows])).toEqual([
    'A row that may belong to this duty could not be read.',
  ]);
});

test('a spoilt airport and the aircraft beside it are not a flight number', async () => {
  const rows = ['1 Mar|ZQ1|06:00|07:00|08:00|LHR|MAN|320', '|ZQ2||09:00|10:00|MAN|HR|320'];
  const { flagged } = await readRows(['Date|Duty|Report|STD|STA|From|To|Aircraft', ...rows]);
  expect(flagged).toMatchObject([{ entry: { flightNo: 'ZQ2' } }]);
});

test('hotels, remarks, figures and an untitled key are not duties', async () => {
  const rows = [
    '2 Mar|Holiday Inn',
    '3 Mar|OFF',
    '|Day off',
    '4 Mar|XQZ|||09:00|||12:00|drop off uniform',
    '',
    '',
    'Standby hours 16:00',
    'SBY - Standby',
  ];
  expect(await afterReturn(...rows)).toEqual(['03-03 off', '03-04 training 04 09:00, 04 12:00 ?']);
});

test('a range of dates covers each of its days', async () => {
  expect(await afterReturn('2-3 Mar|Leave', '4 Mar to 5 Mar|TRG|||09:00|||17:00')).toEqual([
    '03-02 off',
    '03-03 off',
    '03-04 training 04 09:00, 04 17:00',
    '03-05 training 05 09:00, 05 17:00',
  ]);
});

test('scheduled times are taken where actual ones and city names stand beside them', async () => {
  const rows = [
    'Date|Flight|From|To|STD|ATD|STA|ATA',
    '1 Mar|ZQ1|NEW YORK (JFK)|LOS ANGELES (LAX)|07:00|07:12|10:00|10:09',
  ];
  expect(summaryOf(await readRows(rows))).toEqual(['03-01 flight ZQ1 JFK-LAX 01 11:00, 01 12:00, 01 18:00']);
});

test('a grid may have its headings down the side', async () => {
  const rows = [
    '|Mon 1|Tue 2|Wed 3|Thu 4',
    'Duty|ZQ1|OFF||SBY',
    'Report|06:00|||05:00',
    'From|LHR',
    'To|MAN',
    'STD|07:00',
    'STA|08:00',
    'Release|08:30|||13:00',
  ];
  expect(summaryOf(await readRows(rows))).toEqual([
    '03-01 flight ZQ1 LHR-MAN 01 06:00, 01 07:00, 01 08:00, 01 08:30',
    '03-02 off',
    '03-04 standby 04 05:00, 04 13:00',
  ]);
});

test('a spreadsheet may drop the leading zero of a time', async () => {
  expect(await afterReturn('2 Mar|412|LHR|MAN|815|915|1015|1045')).toEqual([
    '03-02 flight 412 LHR-MAN 02 08:15, 02 09:15, 02 10:15, 02 10:45',
  ]);
});

test('times that fit both UTC and base time are warned of until the user chooses', async () => {
  const rows = ['1 Mar|ZQ1|DXB-LHR|05:00|06:00|13:20|13:50'];
  const options = { titles: ['March 2027'], baseIata: 'DXB' };
  expect(await warningsIn(rows, options)).toEqual(['The roster does not say whether its times are UTC or base time.']);
  expect(await warningsIn(rows, { ...options, timesAre: 'base' })).toEqual([]);
});

test('day numbers with no month anywhere are warned of', async () => {
  expect(await warningsIn(['1|OFF', '2|OFF', '3|RSV'], { titles: [] })).toEqual(
    Array(3).fill('The file does not say which month it is for.'),
  );
});

test.each(Object.keys(HOSTILE_PAGES))('a huge page of %s gives no flight without a warning', (name) => {
  const roster = readRoster([HOSTILE_PAGES[name](3000)], { ...DEFAULT_SETTINGS, baseIata: 'LHR', today: '2027-03-01' });
  const unwarned = roster?.duties.slice(1).filter(({ depAt, warnings }) => depAt && warnings.length === 0);
  expect(unwarned ?? []).toEqual([]);
});

test('ground duties far from the period and from every flight are warned of', async () => {
  expect(await warningsIn([HEADING, OUT, BACK, '31 Mar|OFF', '20 Apr|CRM'])).toEqual([
    'This date is far outside the roster’s period.',
  ]);
});

test('a note that the block times contradict is set aside, and the user is asked', async () => {
  const rows = [1, 3, 5, 7].map(
    (day, leg) => `${day} Mar|ZQ${day}|${leg % 2 ? 'DXB-LHR|09:30|13:00' : 'LHR-DXB|09:00|20:00'}`,
  );
  expect(await readRows(rows, { titles: ['March 2027', 'Block times in UTC'] })).toMatchObject({
    timesAre: 'station',
    basisSource: 'assumed',
  });
});
