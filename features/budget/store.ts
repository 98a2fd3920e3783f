import { cityOf } from '@/lib/airports';
import { currenciesAt } from '@/lib/countries';
import type { Layover } from '@/lib/duty';
import { groupBy } from '@/lib/lists';
import type { Amount } from '@/lib/money';
import { DAY, utcMidnight, type DateSpan } from '@/lib/time';
import { IN_LIST, upsertRows, type Database, type Reader, type SqlValue, type Transaction } from '@/services/db';
import { destinationAt, layoverReachedBy, layoversIn, writeDestination } from '@/services/layovers';
import { budgetAmong, redated, type Budget, type Expense } from './rules';

/** Newest first, each with its expenses. */
async function selectBudgets(db: Reader, where: string, params: SqlValue[], limit = -1): Promise<Budget[]> {
  const rows = await db.query<Omit<Budget, 'expenses'>>(
    `SELECT id, (SELECT iata FROM destinations WHERE id = destinationId) AS iata, dutyId, currency, allowance, startAt, endAt
     FROM layoverBudgets WHERE ${where} ORDER BY startAt DESC LIMIT ?`,
    [...params, limit],
  );
  if (rows.length === 0) return [];
  const expenses = await db.query<Expense>(
    `SELECT * FROM expenses WHERE budgetId ${IN_LIST} ORDER BY at DESC, rowid DESC`,
    [JSON.stringify(rows.map(({ id }) => id))],
  );
  const byBudget = groupBy(expenses, ({ budgetId }) => budgetId);
  return rows.map((row) => ({ ...row, expenses: byBudget.get(row.id) ?? [] }));
}

/** Null when it no longer exists. */
export async function loadBudget(db: Reader, id: string, baseIata: string): Promise<Budget | null> {
  const [budget] = await selectBudgets(db, 'id = ?', [id]);
  if (!budget) return null;
  const layover = budget.dutyId && (await layoverReachedBy(db, budget.dutyId, baseIata));
  return layover ? redated(budget, [layover]) : budget;
}

/** The newest budgets, and the coming layovers that have none. */
export async function loadBudgets(db: Reader, count: number, ahead: DateSpan, baseIata: string) {
  const layovers = await layoversIn(db, ahead, baseIata);
  const budgets = (await selectBudgets(db, 'true', [], count)).map((budget) => redated(budget, layovers));
  return { budgets, unbudgeted: layovers.filter((layover) => !budgetAmong(budgets, layover)) };
}

export async function budgetOfLayover(db: Reader, layover: Layover): Promise<Budget | null> {
  const candidates = await selectBudgets(
    db,
    `dutyId ${IN_LIST} OR (destinationId = ? AND startAt <= ? AND coalesce(endAt, startAt) >= ?)`,
    [
      JSON.stringify(layover.inbound.duties.map(({ id }) => id)),
      (await destinationAt(db, layover.iata))?.id ?? null,
      layover.overAt,
      layover.startAt - DAY,
    ],
  );
  return budgetAmong(candidates, layover) ?? null;
}

/** A layover's one budget, or else a draft with the allowance of the last time in that city. */
export async function budgetAfterDuty(db: Reader, dutyId: string, baseIata: string): Promise<Budget | null> {
  const layover = await layoverReachedBy(db, dutyId, baseIata);
  if (!layover) return null;
  const stored = await budgetOfLayover(db, layover);
  if (stored) return redated(stored, [layover]);
  const { iata, startAt, endAt, inbound } = layover;
  const [previous] = await selectBudgets(db, 'destinationId = ?', [(await destinationAt(db, iata))?.id ?? null], 1);
  const { currency = currenciesAt(iata)[0] ?? '', allowance = '' } = previous ?? {};
  return { id: '', iata, dutyId: inbound.last.id, currency, allowance, startAt, endAt, expenses: [] };
}

/** The budgets with an expense that falls in the span on any clock. */
export function budgetsSpentIn(db: Reader, { from, to }: DateSpan): Promise<Budget[]> {
  return selectBudgets(db, 'id IN (SELECT budgetId FROM expenses WHERE at BETWEEN ? AND ?)', [
    utcMidnight(from) - DAY,
    utcMidnight(to) + 2 * DAY,
  ]);
}

/** The rate of the latest expense between the two currencies. Empty if there is none. */
export async function lastRate(db: Reader, from: string, into: string): Promise<Amount> {
  const [row] = await db.query<Pick<Expense, 'rateToBudget'>>(
    `SELECT rateToBudget FROM expenses
     WHERE currency = ? AND (SELECT currency FROM layoverBudgets WHERE id = budgetId) = ?
     ORDER BY at DESC, rowid DESC LIMIT 1`,
    [from, into],
  );
  return row?.rateToBudget ?? '';
}

async function writeBudget(tx: Transaction, { iata, expenses: _, ...budget }: Budget): Promise<string> {
  const row = { ...budget, id: budget.id || tx.newId(), destinationId: await writeDestination(tx, iata) };
  await upsertRows(tx, 'layoverBudgets', [row]);
  return row.id;
}

/** Whether the city has a budget whose dates hold these, or lie within them. */
async function hasTwin(db: Reader, { iata, startAt, endAt }: Budget): Promise<boolean> {
  const twins = await db.query(
    `SELECT 1 FROM layoverBudgets WHERE destinationId = ?1
     AND ((startAt <= ?2 AND endAt >= ?3) OR (startAt >= ?2 AND coalesce(endAt, startAt) <= ?3))`,
    [(await destinationAt(db, iata))?.id ?? null, startAt, endAt],
  );
  return twins.length > 0;
}

/** Gives the budget's id. */
export function saveBudget(database: Database, budget: Budget): Promise<string> {
  return database.transaction(async (tx) => {
    if (!budget.id && !budget.dutyId && (await hasTwin(tx, budget)))
      throw new Error(`You already have a budget for ${cityOf(budget.iata)} on those dates.`);
    return writeBudget(tx, budget);
  });
}

/** Also stores the budget's present dates, which it keeps if its duty goes. */
export function saveExpense(database: Database, budget: Budget, expense: Expense): Promise<void> {
  return database.transaction(async (tx) => {
    await writeBudget(tx, budget);
    await upsertRows(tx, 'expenses', [{ ...expense, id: expense.id || tx.newId() }]);
  });
}

/** Gives the way to undo it. */
export async function deleteExpense(database: Database, expense: Expense) {
  await database.transaction((tx) => tx.query('DELETE FROM expenses WHERE id = ?', [expense.id]));
  return () => database.transaction((tx) => upsertRows(tx, 'expenses', [expense]));
}

/** Gives the way to undo it. */
export async function deleteBudget(database: Database, budget: Budget) {
  await database.transaction((tx) => tx.query('DELETE FROM layoverBudgets WHERE id = ?', [budget.id]));
  return () =>
    database.transaction(async (tx) => {
      await writeBudget(tx, budget);
      await upsertRows(tx, 'expenses', budget.expenses.slice().reverse());
    });
}
