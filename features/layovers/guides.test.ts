import { guidePackSchema } from '@crosscheck/shared';
import { countries } from 'countries-list';
import { expect, test } from 'vitest';
import pack from '@/assets/guides/pack.json';
import { distanceKm, findAirport } from '@/lib/airports';
import { distinct } from '@/lib/lists';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { freshDatabase } from '@/test/support/database';
import { loadGuide, ownDestinations, saveDestination, storeGuides } from './guides';
import { differenceFromBase } from './timeDifference';

const packOf = (version) => ({
  version,
  guides: [{ city: 'Revised', airports: ['JFK'], sections: [{ heading: 'See', text: 'Something new.' }] }],
});

test('the pack covers 150 cities on six continents, each airport once and near its city', () => {
  const { guides } = guidePackSchema.parse(pack);
  const airports = guides.flatMap((guide) => guide.airports);
  expect(guides.length).toBeGreaterThanOrEqual(150);
  expect(airports).toEqual(distinct(airports));
  expect(distinct(airports.map((iata) => countries[findAirport(iata).country].continent))).toHaveLength(6);
  for (const guide of guides) {
    expect(guide.sections.map(({ heading }) => heading)).toEqual(['See', 'Eat', 'Get around', 'Stay safe']);
    for (const iata of guide.airports) expect(distanceKm(guide.airports[0], iata), iata).toBeLessThan(150);
  }
});

test('no guide repeats another’s sentence, or gives a price or an opening time', () => {
  const sentences = pack.guides.flatMap(({ sections }) => sections.flatMap(({ text }) => text.split(/(?<=\w{3}\.) /)));
  expect(sentences).toEqual(distinct(sentences));
  expect(sentences.filter((sentence) => /[$€£¥]|\d:\d\d|\d ?[ap]m\b/.test(sentence))).toEqual([]);
});

test('a refresh replaces the guide and leaves the notes, unless the bundled pack is newer', async () => {
  const database = await freshDatabase();
  await saveDestination(database, 'JFK', { notes: 'Bagels' });
  await storeGuides(database, packOf(pack.version + 1), 1000);
  expect(await loadGuide(database, 'JFK')).toMatchObject({
    guide: { city: 'Revised' },
    fetchedAt: 1000,
    destination: { notes: 'Bagels' },
  });
  await storeGuides(database, packOf(pack.version - 1), 2000);
  expect((await loadGuide(database, 'JFK')).guide.city).toBe('New York');
});

test('a city’s airports share their notes, and its namesake does not', async () => {
  const database = await freshDatabase();
  for (const iata of ['HND', 'NRT', 'PDX', 'PWM']) await saveDestination(database, iata, { notes: iata });
  expect((await loadGuide(database, 'HND')).destination.notes).toBe('NRT');
  expect((await ownDestinations(database)).map(({ city }) => city)).toEqual(['Portland', 'Portland', 'Tokyo']);
});

test.each([
  ['JFK', '2027-03-01', '5 h behind LHR'],
  ['JFK', '2027-03-20', '4 h behind LHR'],
  ['KTM', '2027-03-01', '5 h 45 ahead of LHR'],
  ['LIS', '2027-07-01', 'Same time as LHR'],
  ['QQQ', '2027-07-01', undefined],
])('%s on %s is %s', (iata, date, text) => {
  expect(differenceFromBase(Date.parse(date), iata, { ...DEFAULT_SETTINGS, baseIata: 'LHR' })).toBe(text);
});
