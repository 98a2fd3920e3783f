import { expect, test } from 'vitest';
import { readRows } from '@/test/support/rosters';

const utc = (at) => new Date(at).toISOString().slice(8, 16);

test.each([
  ['DXB-AKL', '08:05|10:05|11:05', '10T06:05', '10T22:05'],
  ['LAX-DXB', '14:05|15:35|19:25', '10T23:35', '11T15:25'],
  ['LAX-SYD', '21:00|22:30|08:30', '11T06:30', '11T21:30'],
  ['HND-LAX', '16:30|18:00|11:00', '10T09:00', '10T19:00'],
  ['AKL-HNL', '10:00|11:00|20:45', '09T22:00', '10T06:45'],
])('%s rolls over on each airport’s own clock', async (route, times, departure, arrival) => {
  const { duties } = await readRows(['Date|Flight|Route|Report|Dep|Arr', `2027-03-10|ZQ100|${route}|${times}`]);
  expect(duties.map(({ date, depAt, arrAt, warnings }) => [date, utc(depAt), utc(arrAt), warnings])).toEqual([
    ['2027-03-10', departure, arrival, []],
  ]);
});

test('with no report times, eight hours on the ground starts a duty period', async () => {
  const { duties } = await readRows([
    '1 Mar|ZQ101|LHR-MAN|06:00|07:00',
    '1 Mar|ZQ102|MAN-LHR|08:00|09:00',
    '1 Mar|ZQ103|LHR-MAN|17:00|18:00',
  ]);
  expect(duties.map(({ reportAt }) => utc(reportAt))).toEqual(['01T05:00', '01T05:00', '01T16:00']);
  expect(duties.every(({ reportEstimated, warnings }) => reportEstimated && warnings.length === 0)).toBe(true);
});

test('a Polish block total is compared', async () => {
  const { blockTotal } = await readRows(['1 Mar|ZQ1|LHR-MAN|05:00|06:00|07:10|07:40', 'Nalot razem: 1:10']);
  expect(blockTotal).toMatchObject({ printed: 70, read: 70 });
});

test('a time that the clock change skips gets a warning', async () => {
  const { duties } = await readRows(['28 Mar|SBY|01:30|09:30']);
  expect(duties[0].warnings).toEqual(['The clocks change at LHR, so 01:30 does not exist that night.']);
});

test('an unknown airport is flagged until its zone is given', async () => {
  const rows = ['1 Mar|ZQ101|LHR-QQQ|05:00|06:00|16:00|16:30'];
  expect((await readRows(rows)).flagged).toMatchObject([{ unknownAirport: 'QQQ' }]);
  expect(utc((await readRows(rows, { airportZones: { QQQ: 'Asia/Dubai' } })).duties[0].arrAt)).toBe('01T12:00');
});

test('the sector after a flagged one keeps the printed report time', async () => {
  const { duties } = await readRows([
    'Date|Flight|From|To|Report|Dep|Arr',
    '1 Mar|ZQ101|LHR|MA|05:00|06:00|07:00',
    '1 Mar|ZQ102|MAN|LHR||08:00|09:00',
  ]);
  expect(duties.map(({ flightNo, reportAt }) => [flightNo, utc(reportAt)])).toEqual([['ZQ102', '01T05:00']]);
});

test('three unnamed times are told apart by their gaps, or else get a warning', async () => {
  const read = async (row) =>
    (await readRows([`10 Mar|ZQ100|${row}`])).duties.map(({ depAt, warnings }) => [utc(depAt), warnings.length]);
  expect(await read('LHR-MAD|08:00|09:00|12:20')).toEqual([['10T09:00', 0]]);
  expect(await read('LHR-MAD|09:00|12:20|12:50')).toEqual([['10T09:00', 0]]);
  expect(await read('DXB-AKL|08:05|10:05|11:05')).toEqual([['10T06:05', 1]]);
});

test.each([
  ['0:10 (+1)|1:10 (+1)', '2027-03-10', '10T23:10', 0],
  ['1:20 (+1)|2:20 (+1)', '2027-03-10', '11T00:20', 1],
  ['9:00 (+1)|10:00 (+1)', '2027-03-11', '11T08:00', 1],
])('with no report time, %s on the 10th is a duty of %s', async (times, ...expected) => {
  const { duties } = await readRows(['Date|Flight|Route|Dep|Arr', `10 Mar|ZQ100|LHR-MAN|${times}`]);
  expect(duties.map(({ date, reportAt, warnings }) => [date, utc(reportAt), warnings.length])).toEqual([expected]);
});

test.each(['Wszystkie czasy w UTC', 'Tutti gli orari sono UTC', 'Alle tijden zijn in UTC', 'Alla tider är UTC'])(
  '“%s” names the clock',
  async (note) => {
    const roster = await readRows(['1 Mar|ZQ1|DUS-MUC|05:00|06:00|07:10|07:40'], { titles: ['March 2027', note] });
    expect(roster).toMatchObject({ timesAre: 'utc', basisSource: 'stated' });
  },
);
