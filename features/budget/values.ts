import { z } from 'zod';
import { zoneOf, type TaughtZones } from '@/lib/airports';
import { decimalsOf, invertRate, quoteOf, RATE_DECIMALS, readAmount, typeable, type Amount } from '@/lib/money';
import { placeTime, wallTime, type DateKey, type DateSpan, type Instant } from '@/lib/time';
import { CATEGORIES } from './rules';

const SMALLEST_RATE = 1e-9;

/** A receipt is dated where it was paid, so a budget keeps its city's calendar even when times are shown in UTC. */
export function calendarAt(iata: string, taught: TaughtZones) {
  const zone = zoneOf(iata, taught) ?? 'UTC';
  return {
    dateOf: (at: Instant): DateKey => wallTime(at, zone).date,
    instantOf: (date: DateKey, minutes: number): Instant => placeTime(date, minutes, zone).at,
  };
}

function refuse(context: z.RefinementCtx, field: string, message: string): never {
  context.addIssue({ code: 'custom', message, path: [field] });
  return z.NEVER;
}

function amountOf(context: z.RefinementCtx, field: string, typed: string, decimals: number): Amount {
  const read = readAmount(typed, decimals);
  return 'amount' in read ? read.amount : refuse(context, field, read.problem);
}

function checkSpan({ from, to }: DateSpan, context: z.RefinementCtx): void {
  if (to < from) refuse(context, 'to', 'The last day is before the first.');
}

const currency = z.string().min(1, 'Choose a currency.');
const span = { from: z.iso.date('Choose a date.'), to: z.iso.date('Choose a date.') };

export const budgetFormSchema = z
  .object({ iata: z.string().min(1, 'Choose an airport.'), ...span, allowance: z.string(), currency })
  .superRefine(checkSpan)
  .transform((values, context) => ({
    ...values,
    allowance: amountOf(context, 'allowance', values.allowance, decimalsOf(values.currency)),
  }));

export const exportFormSchema = z.object({ ...span, decimalComma: z.boolean() }).superRefine(checkSpan);

export function expenseFormSchema(budgetCurrency: string) {
  return z
    .object({
      amount: z.string(),
      currency,
      rate: z.string(),
      /** The rate is typed as the price of the budget's currency. */
      inverted: z.boolean(),
      category: z.enum(CATEGORIES),
      note: z.string().trim(),
      date: z.iso.date('Choose a date.'),
    })
    .transform(({ rate, inverted, ...values }, context) => {
      const amount = amountOf(context, 'amount', values.amount, decimalsOf(values.currency));
      if (amount === '0') refuse(context, 'amount', 'The amount must be above zero.');
      if (values.currency === budgetCurrency) return { ...values, amount, rateToBudget: '1' };

      if (!rate.trim()) return refuse(context, 'rate', 'Enter the exchange rate.');
      const quote = amountOf(context, 'rate', rate, RATE_DECIMALS);
      if (quote === z.NEVER) return z.NEVER;
      if (Number(quote) < SMALLEST_RATE) return refuse(context, 'rate', 'That rate is too small.');
      return { ...values, amount, rateToBudget: inverted ? invertRate(quote) : quote };
    });
}

/** The rate fields for a stored rate, or empty ones. */
export function rateValues(rateToBudget: Amount) {
  if (!rateToBudget) return { rate: '', inverted: false };
  const { quote, inverted } = quoteOf(rateToBudget);
  return { rate: typeable(quote), inverted };
}
