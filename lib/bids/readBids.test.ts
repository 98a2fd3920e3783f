import * as fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { bidsJson } from '@/dev/commands/bidsJson';
import { LAYOUTS, typesetPackage } from '@/test/support/bidLayouts';
import { answerFor, readFixture, readPackage, reprint } from '@/test/support/bidFixtures';
import { datesIn } from '../time';
import { readBids } from './readBids';

const SEEDS = fc.noShrink(fc.noBias(fc.nat()));

const pdfsIn = (folder) =>
  readdirSync(`test/fixtures/${folder}`).flatMap((file) => /^(.*)\.pdf$/.exec(file)?.[1] ?? []);

function expectAnswer(read, { base: _base, ...answer }) {
  expect(bidsJson(read)).toMatchObject(answer);
  expect(read?.lines.flatMap(({ warnings }) => warnings) ?? []).toEqual([]);
  expect(read?.unread ?? []).toEqual([]);
}

const lineOf = async (name, number) => (await readFixture(name)).lines.find(({ lineNo }) => lineNo === number);

describe('the fixtures', () => {
  test.each(pdfsIn('bids').filter((name) => !name.endsWith('large')))('%s', async (name) => {
    expectAnswer(await readFixture(name), answerFor(name));
  });

  test.each(['day-stack-2', 'line-report-2', 'reissue-1'])('%s in other fonts, margins and spacing', async (name) => {
    await fc.assert(
      fc.asyncProperty(SEEDS, async (seed) =>
        expectAnswer(await readPackage(await reprint(name, seed), answerFor(name)), answerFor(name)),
      ),
      { numRuns: 2 },
    );
  });

  test('pay units are not credit, and totals that are not printed stay unknown', async () => {
    expect(await lineOf('fixed-grid-2', '341')).toMatchObject({ creditMinutes: null, blockMinutes: 68 * 60 + 50 });
    expect(await lineOf('ruled-grid-1', '7008')).toMatchObject({ creditMinutes: null, daysOff: null });
    expect(await lineOf('lines-of-time-1', '096')).toMatchObject({ daysOff: null, days: 'U'.repeat(30) });
  });

  test('trips drawn as bars give their first days, and leave the rest unknown', async () => {
    const { days, pattern } = await lineOf('line-report-2', '1');
    expect(days.slice(0, 14)).toBe('UUUUWUUUUUUWUU');
    expect(pattern.map(({ date, dutyCode }) => `${date.slice(5)} ${dutyCode}`).join()).toBe(
      '12-02 97,12-09 126,12-23 105,12-31 31,01-04 45,01-06 19,01-07 131,01-18 64',
    );
  });

  test('a trip takes its flights and times from the pairing pages', async () => {
    const { pattern } = await lineOf('lines-of-time-1', '008');
    expect(pattern.filter(({ dutyCode }) => dutyCode === 'C2051')).toMatchObject([
      {
        date: '2027-02-24',
        flightNo: '4218',
        dep: 'CLT',
        arr: 'CVG',
        report: '06:09',
        depTime: '07:09',
        arrTime: '08:29',
      },
      { date: '2027-02-24', dep: 'CVG', arr: 'BDL', release: '12:04' },
      { date: '2027-02-25', dep: 'BDL', arr: 'PHL', report: '08:35' },
      { date: '2027-02-25', dep: 'PHL', arr: 'TPA' },
      { date: '2027-02-25', dep: 'TPA', arr: 'CLT', release: '17:41' },
    ]);
  });

  test.each(['lines-of-time-1', 'ruled-grid-1', 'day-stack-2'])(
    'each sector of %s starts where the last ended',
    async (name) => {
      for (const { pattern } of (await readFixture(name)).lines.filter(({ kind }) => kind === 'flying')) {
        const sectors = pattern.filter(({ dep }) => dep);
        expect(sectors.length).toBeGreaterThan(5);
        expect(sectors.slice(1).map(({ dep }) => dep)).toEqual(sectors.slice(0, -1).map(({ arr }) => arr));
      }
    },
  );

  test('no roster is taken for a package', async () => {
    for (const name of pdfsIn('rosters').filter((one) => one.endsWith('-1'))) {
      expect(await readPackage(readFileSync(`test/fixtures/rosters/${name}.pdf`)), name).toBeNull();
    }
  });
});

test.each(Object.keys(LAYOUTS))('%s is read in any arrangement', async (layout) => {
  await fc.assert(
    fc.asyncProperty(SEEDS, async (seed) => {
      const { bytes, answer } = await typesetPackage(layout, seed);
      expectAnswer(await readPackage(bytes, answer), answer);
    }),
    { numRuns: 12 },
  );
});

test('any jumble of bid words is refused or read into lines that can be stored', async () => {
  const texts =
    'Line|7|7007-08|Credit|78:30|99999|Days|Off|14|Layovers:|BOS|X|-|31|Feb|2027|02/30|1 2 3 4 5 6 7 8 9|Mon|Date|C12'.split(
      '|',
    );
  const rows = fc.array(fc.array(fc.constantFrom(...texts)), { maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(rows, fc.constantFrom(22, 40), async (jumble, pitch) => {
      const words = [['Line 1 Credit 70:00'], ...jumble].flatMap((row, down) =>
        row
          .flatMap((text) => text.split(' '))
          .map((text, along) => ({ text, left: along * pitch, right: along * pitch + 20, y: down * 12, size: 8 })),
      );
      const read = await readBids([{ words }], { baseIata: 'CLT', today: '2027-03-01' });
      for (const { days, creditMinutes, daysOff } of read?.lines ?? []) {
        expect(days).toHaveLength(datesIn(read.period).length);
        expect([creditMinutes ?? 0, daysOff ?? 0].every(Number.isInteger)).toBe(true);
      }
    }),
    { numRuns: 300 },
  );
});
