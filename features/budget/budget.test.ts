import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addUp } from '@/lib/money';
import { layoversIn } from '@/services/layovers';
import { freshDatabase } from '@/test/support/database';
import { FROM_NEW_YORK, importRows, MARCH, TO_NEW_YORK, TO_TOKYO } from '@/test/support/trips';
import { expensesCsv } from './csvFile';
import { balanceOf, CATEGORIES } from './rules';
import {
  budgetAfterDuty,
  budgetOfLayover,
  budgetsSpentIn,
  deleteBudget,
  lastRate,
  loadBudget,
  saveBudget,
  saveExpense,
} from './store';
import { expenseFormSchema } from './values';

/** The evening of 3 March in New York. */
const EVENING = Date.parse('2027-03-04T02:00Z');

const expense = (amount, more) => ({
  id: '',
  amount,
  currency: 'USD',
  rateToBudget: '1',
  category: 'food',
  note: '',
  at: EVENING,
  ...more,
});
const budgetOf = (...expenses) => ({ iata: 'JFK', currency: 'USD', allowance: '100', startAt: EVENING, expenses });

async function storedBudget(...expenses) {
  const database = await freshDatabase();
  await importRows(database, TO_NEW_YORK, FROM_NEW_YORK);
  const layovers = () => layoversIn(database, MARCH, 'LHR');
  const draft = await budgetAfterDuty(database, (await layovers())[0].inbound.last.id, 'LHR');
  const budgetId = await saveBudget(database, { ...draft, allowance: '100' });
  const load = () => loadBudget(database, budgetId, 'LHR');
  for (const one of expenses) await saveExpense(database, await load(), { ...one, budgetId });
  return { database, budgetId, load, layovers };
}

test('100 − 20.10 − 47.20 − 32.70 is zero, and not overspent', () => {
  const balance = balanceOf(budgetOf(expense('20.1'), expense('47.2'), expense('32.7')));
  expect(balance).toMatchObject({ remaining: '0', overspent: false });
});

test('the categories and what remains add up to the allowance, in whole cents', () => {
  const figure = (decimals) => fc.integer({ min: 1, max: 999_999 }).map((digits) => addUp([`${digits}e-${decimals}`]));
  const expenses = fc.record({ amount: figure(3), rateToBudget: figure(5), category: fc.constantFrom(...CATEGORIES) });
  fc.assert(
    fc.property(fc.array(expenses), (list) => {
      const { remaining, byCategory } = balanceOf(budgetOf(...list));
      expect(addUp([remaining, ...byCategory.map(({ spent }) => spent)])).toBe('100');
      expect(remaining).toMatch(/^-?\d+(\.\d\d?)?$/);
    }),
  );
});

test('another currency needs a rate, and the budget’s own ignores one', () => {
  const typed = { amount: '3,000', currency: 'JPY', inverted: false, category: 'food', note: '', date: '2027-03-03' };
  const read = (more) => {
    const { data, error } = expenseFormSchema('USD').safeParse({ ...typed, ...more });
    return data ? balanceOf(budgetOf(data)).spent : error.issues.flatMap(({ path }) => path);
  };
  for (const rate of ['', '0', 'x', '1,500']) expect(read({ rate, inverted: true })).toEqual(['rate']);
  expect(read({ rate: '0,0067' })).toBe('20.1');
  expect(read({ rate: '150', inverted: true })).toBe('20');
  expect(read({ amount: '12,50', currency: 'USD', rate: '150' })).toBe('12.5');
  expect(read({ amount: '0.00', currency: 'USD', rate: '' })).toEqual(['amount']);
});

test('a budget follows its layover through revisions, and outlives it', async () => {
  const { database, budgetId, load, layovers } = await storedBudget(expense('30'));
  await importRows(database, TO_NEW_YORK, FROM_NEW_YORK.replace('4 Mar', '5 Mar'));
  expect((await load()).endAt).toBe(Date.parse('2027-03-06T00:00Z'));

  await importRows(database, TO_NEW_YORK.replace('ZQ114|LHR-JFK', 'ZQ188|LHR-EWR'), FROM_NEW_YORK);
  expect(await budgetOfLayover(database, (await layovers())[0])).toMatchObject({ id: budgetId, dutyId: null });

  await importRows(database, '3 Mar|OFF', TO_TOKYO);
  expect(await budgetOfLayover(database, (await layovers())[0])).toBeNull();
  expect(balanceOf(await load()).remaining).toBe('70');
});

test('each layover has one budget, and the next to that city starts from its allowance', async () => {
  const { database, budgetId, load, layovers } = await storedBudget(expense('30'));
  await importRows(database, TO_NEW_YORK, FROM_NEW_YORK, `2${TO_NEW_YORK}`, `2${FROM_NEW_YORK}`);
  const drafts = await Promise.all(
    (await layovers()).map(({ inbound }) => budgetAfterDuty(database, inbound.last.id, 'LHR')),
  );
  expect(drafts).toMatchObject([{ id: budgetId }, { id: '', allowance: '100', currency: 'USD', expenses: [] }]);
  await expect(saveBudget(database, { ...(await load()), id: '', dutyId: null })).rejects.toThrow('already have');
});

test('undoing a deletion brings back the expenses, and with them the last rate', async () => {
  const yen = (rateToBudget) => expense('3000', { currency: 'JPY', rateToBudget });
  const { database, load } = await storedBudget(yen('0.0067'), yen('0.0068'));
  const budget = await load();
  const undo = await deleteBudget(database, budget);
  expect([await load(), await lastRate(database, 'JPY', 'USD')]).toEqual([null, '']);
  await undo();
  expect([await load(), await lastRate(database, 'JPY', 'USD')]).toEqual([budget, '0.0068']);
  expect(await lastRate(database, 'JPY', 'GBP')).toBe('');
});

test.each(['0', '-1', '1e3', '1.2.3', '', '1,5'])('the database refuses an amount of "%s"', async (amount) => {
  const { database } = await storedBudget(expense('30'));
  expect(await database.query('UPDATE OR IGNORE expenses SET amount = ? RETURNING id', [amount])).toEqual([]);
});

test('a date range goes by the date where the money was spent', async () => {
  const { database } = await storedBudget(expense('30'));
  const csvOn = async (date) => {
    const only = { from: date, to: date };
    return expensesCsv(await budgetsSpentIn(database, only), { airportZones: {}, only });
  };
  expect(await csvOn('2027-03-03')).toContain('\r\n2027-03-03,New York City,2027-03-03,Food,,30,USD,1,30,USD\r\n');
  expect(await csvOn('2027-03-04')).toBeNull();
});

test('any note stays one cell of text, with either decimal mark', () => {
  const notes = fc.string({ unit: fc.constantFrom(...'=+-@,;"\t\r\n é寿1A') });
  fc.assert(
    fc.property(notes, fc.boolean(), (note, decimalComma) => {
      const text = expensesCsv([budgetOf(expense('12.5', { note }))], { airportZones: {}, decimalComma });
      expect(parse(text, { bom: true, columns: true, delimiter: decimalComma ? ';' : ',' })).toMatchObject([
        { Note: /^[=+\-@\t\r]/.test(note) ? `'${note}` : note, Amount: decimalComma ? '12,5' : '12.5' },
      ]);
    }),
    { numRuns: 300 },
  );
});
