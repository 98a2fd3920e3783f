import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { CREW_SYSTEMS } from '@/test/support/crewSystems';
import { compareDuties, PERFECT, randomMonth } from '@/test/support/randomMonth';
import { damageRow, randomTable } from '@/test/support/randomTable';
import { readPdf } from '@/test/support/rosters';
import { chance, createPrinter, randomPrinter } from '@/test/support/typeset';

const EFFORT = Number(process.env.EFFORT ?? 1);

/** Gives `check` a random month, a printer, and a way to read back what it printed. */
const forRandomMonths = (runs, check) =>
  fc.assert(
    fc.asyncProperty(fc.noShrink(fc.noBias(fc.nat())), async (seed) => {
      const random = chance(seed);
      const month = randomMonth(random);
      const printer = await createPrinter(randomPrinter(random));
      const read = async () => readPdf(await printer.save(), { baseIata: month.base, today: `${month.month}-01` });
      await check({ random, month, printer, read });
    }),
    { numRuns: runs * EFFORT },
  );

const print = (printer, { rows, columns, options }) =>
  printer.table(
    rows.map((row) => columns.map((name) => row[name] ?? '')),
    options,
  );

const patience = { timeout: 120_000 * EFFORT };

test('random months in random tables read back, with nothing silently wrong or dropped', patience, async () => {
  let [total, doubted] = [0, 0];
  await forRandomMonths(80, async ({ random, month, printer, read }) => {
    print(printer, randomTable(random, month));
    const { missing, silent, alarms, flagged } = compareDuties(await read(), month.duties);
    expect(silent).toEqual([]);
    if (missing.length > 0) expect([...alarms, ...flagged]).not.toEqual([]);
    total += month.duties.length;
    doubted += Math.max(missing.length, alarms.length + flagged.length);
  });
  // Columns that all but touch cannot always be told apart.
  expect(doubted / total).toBeLessThan(0.015);
});

test.each(Object.keys(CREW_SYSTEMS))('a random month reads back exactly from %s', patience, (name) =>
  forRandomMonths(5, async ({ random, month, printer, read }) => {
    const unprinted = CREW_SYSTEMS[name](printer, month, random);
    expect(compareDuties(await read(), month.duties, unprinted)).toEqual(PERFECT);
  }),
);

test('a damaged row is flagged or warned of, and nothing else goes silently wrong', patience, () =>
  forRandomMonths(50, async ({ random, month, printer, read }) => {
    const table = randomTable(random, month);
    damageRow(random, table);
    print(printer, table);
    const { missing, silent, alarms, flagged } = compareDuties(await read(), month.duties);
    expect(silent).toEqual([]);
    // With local time and UTC side by side, the sound one of the two may still give the right answer.
    if (missing.length > 0) expect([...alarms, ...flagged]).not.toEqual([]);
  }),
);
