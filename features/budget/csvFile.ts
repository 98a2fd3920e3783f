// The browser build brings its own Buffer, which Hermes lacks.
import { stringify } from 'csv-stringify/browser/esm/sync';
import { cityOf, type TaughtZones } from '@/lib/airports';
import type { Amount } from '@/lib/money';
import { inSpan, type DateSpan } from '@/lib/time';
import { CATEGORY_NAMES, costIn, type Budget } from './rules';
import { calendarAt } from './values';

interface CsvOptions {
  airportZones: TaughtZones;
  /** Spreadsheets that write 12,50 expect semicolons between cells. */
  decimalComma: boolean;
  only?: DateSpan;
}

/** A row for each expense, oldest first, with no totals to upset a sort or a sum. Null if there is no expense. */
export function expensesCsv(budgets: Budget[], { airportZones, decimalComma, only }: CsvOptions): string | null {
  const figure = (amount: Amount) => (decimalComma ? amount.replace('.', ',') : amount);
  const rows = budgets
    .flatMap((budget) => budget.expenses.map((expense) => ({ budget, expense })))
    .reverse()
    .sort((a, b) => a.expense.at - b.expense.at)
    .map(({ budget, expense }) => {
      const { dateOf } = calendarAt(budget.iata, airportZones);
      return {
        Date: dateOf(expense.at),
        City: cityOf(budget.iata),
        'Trip start': dateOf(budget.startAt),
        Category: CATEGORY_NAMES[expense.category],
        Note: expense.note,
        Amount: figure(expense.amount),
        Currency: expense.currency,
        Rate: figure(expense.rateToBudget),
        'Budget amount': figure(costIn(budget.currency, expense)),
        'Budget currency': budget.currency,
      };
    })
    .filter((row) => !only || inSpan(row.Date, only));
  if (rows.length === 0) return null;
  return stringify(rows, {
    header: true,
    // Without the mark, Excel misreads accents.
    bom: true,
    delimiter: decimalComma ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /[\r\n\t;]/,
    escape_formulas: true,
  });
}
