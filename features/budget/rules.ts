import { serveOneCity } from '@/lib/airports';
import { arrivesBy, type Layover } from '@/lib/duty';
import { addUp, exchange, subtract, type Amount } from '@/lib/money';
import { DAY, type Instant } from '@/lib/time';

export const CATEGORIES = ['food', 'transport', 'shopping', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_NAMES: Record<Category, string> = {
  food: 'Food',
  transport: 'Transport',
  shopping: 'Shopping',
  other: 'Other',
};

export interface Expense {
  id: string;
  budgetId: string;
  amount: Amount;
  currency: string;
  rateToBudget: Amount;
  category: Category;
  note: string;
  at: Instant;
}

/** A budget that is not stored yet has an empty id. */
export interface Budget {
  id: string;
  iata: string;
  /** The duty that leads to the layover. Null once that is gone, and for a budget added by hand. */
  dutyId: string | null;
  currency: string;
  allowance: Amount;
  startAt: Instant;
  endAt: Instant | null;
  /** Newest first. */
  expenses: Expense[];
}

export const costIn = (currency: string, { amount, rateToBudget }: Expense): Amount =>
  exchange(amount, rateToBudget, currency);

export function balanceOf({ allowance, currency, expenses }: Budget) {
  const total = (some: Expense[]) => addUp(some.map((expense) => costIn(currency, expense)));
  const spent = total(expenses);
  const remaining = subtract(allowance, spent);
  const byCategory = CATEGORIES.map((category) => ({
    category,
    spent: total(expenses.filter((expense) => expense.category === category)),
  }));
  return {
    spent,
    remaining,
    overspent: remaining.startsWith('-'),
    byCategory: byCategory.filter((part) => part.spent !== '0'),
  };
}

const cameFrom = (budget: Budget, layover: Layover) =>
  arrivesBy(layover, budget.dutyId) && serveOneCity(budget.iata, layover.iata);

/** A budget whose duty was replaced, or that was added by hand, still belongs to a layover at its place and time. */
export function budgetAmong(budgets: Budget[], layover: Layover): Budget | undefined {
  const coincides = ({ dutyId, iata, startAt, endAt }: Budget) =>
    !dutyId &&
    serveOneCity(iata, layover.iata) &&
    startAt <= layover.overAt &&
    layover.startAt <= (endAt ?? startAt + DAY);
  return budgets.find((budget) => cameFrom(budget, layover)) ?? budgets.findLast(coincides);
}

/** While its layover is in the schedule, a budget has that layover's dates. */
export function redated(budget: Budget, layovers: Layover[]): Budget {
  const { startAt, endAt } = layovers.find((layover) => cameFrom(budget, layover)) ?? budget;
  return { ...budget, startAt, endAt };
}
