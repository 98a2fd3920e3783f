import { expect, test } from 'vitest';
import { applyView, filterCount, measuresOf, viewSchema } from './view';

const MONDAY = '2027-03-01';
const LINES = [
  { id: 'unknown', kind: 'flying', creditMinutes: null, daysOff: null, layovers: null, days: 'UUWUUUUUUUUUUU' },
  { id: 'weekends', kind: 'flying', creditMinutes: 3000, daysOff: 4, layovers: ['BOS'], days: 'WWWWWOOWWWWWOO' },
  { id: 'dense', kind: 'flying', creditMinutes: 2700, daysOff: 8, layovers: ['BOS', 'DEN'], days: 'OOOOOOWWWWWWOO' },
  { id: 'reserve', kind: 'reserve', creditMinutes: 0, daysOff: 3, layovers: [], days: 'WWWWWWOOOWWWWW' },
].map((line) => ({ ...line, measures: measuresOf(line, MONDAY) }));

const shown = (view) =>
  applyView(LINES, viewSchema.parse(view), MONDAY, new Set(['dense']))
    .map(({ id }) => id)
    .join(' ');

test('measures come from the totals and the days', () => {
  expect(LINES[2].measures).toEqual({ credit: 2700, daysOff: 8, creditPerDay: 450, weekendsOff: 1, longestBreak: 6 });
  expect(Object.values(LINES[0].measures)).toEqual(Array(5).fill(null));
  expect(measuresOf({ creditMinutes: 600, daysOff: 2, days: 'UWUU' }, MONDAY)).toMatchObject({
    creditPerDay: 300,
    longestBreak: null,
  });
  expect(measuresOf({ creditMinutes: 0, daysOff: 3, days: 'OWWWWWOO' }, '2027-02-28').weekendsOff).toBe(1);
});

test.each([
  [{}, 'unknown weekends dense reserve'],
  [{ sort: 'credit' }, 'weekends dense reserve unknown'],
  [{ sort: 'credit', lowestFirst: true }, 'reserve dense weekends unknown'],
  [{ sort: 'daysOff' }, 'dense weekends reserve unknown'],
  [{ sort: 'creditPerDay', lowestFirst: true }, 'weekends dense unknown reserve'],
  [{ sort: 'weekendsOff' }, 'weekends dense reserve unknown'],
  [{ sort: 'longestBreak' }, 'dense reserve weekends unknown'],
  [{ datesOff: ['2027-03-07'] }, 'weekends reserve'],
  [{ datesOff: ['2027-03-06', '2027-03-07'] }, 'weekends'],
  [{ leastHours: 45, mostHours: 49 }, 'dense'],
  [{ mostHours: 45 }, 'dense reserve'],
  [{ leastDaysOff: 0, mostDaysOff: 4 }, 'weekends reserve'],
  [{ wanted: ['DEN', 'MIA'] }, 'dense'],
  [{ avoided: ['DEN'] }, 'weekends reserve'],
  [{ kinds: ['reserve', 'other'] }, 'reserve'],
  [{ starred: true }, 'dense'],
  [{ starred: false, wanted: ['BOS'] }, 'weekends'],
])('%j shows %s', (view, ids) => {
  expect(shown(view)).toBe(ids);
});

test('a range counts as one filter, and a damaged setting as none', () => {
  expect(filterCount(viewSchema.parse({ leastHours: 0, mostHours: 80, starred: false, wanted: 7 }))).toBe(2);
});
