import Decimal from 'big.js';
import { fold } from './text';

/** An exact decimal in plain digits, such as "20.1". Money never passes through a float. */
export type Amount = string;

/** What typed digits mean. With `readings` they could mean several things, and the user must choose. */
export type TypedAmount = { amount: Amount } | { problem: string; readings?: Amount[] };

/** The decimals that a typed exchange rate may have. */
export const RATE_DECIMALS = 30;
const MOST_WHOLE_DIGITS = 10;
/** As many as a spreadsheet keeps. */
const RATE_DIGITS = 15;

const table = (): Record<string, { name: string; decimals: number }> => require('../assets/countries.json').currencies;

export const currencyName = (currency: string): string => table()[currency]?.name ?? currency;

/** Old budgets can be in a currency that has since left the table. */
export const decimalsOf = (currency: string): number => table()[currency]?.decimals ?? 2;

/** Currencies with a code, or a word of their name, that starts with what was typed. */
export function suggestCurrencies(typed: string): string[] {
  const query = fold(typed.trim());
  return Object.keys(table())
    .filter((code) => fold(` ${code} ${currencyName(code)}`).includes(` ${query}`))
    .sort((a, b) => Number(b.startsWith(query)) - Number(a.startsWith(query)));
}

export const addUp = (amounts: readonly Amount[]): Amount =>
  amounts.reduce((total, amount) => total.plus(amount), new Decimal(0)).toFixed();

export const subtract = (from: Amount, amount: Amount): Amount => new Decimal(from).minus(amount).toFixed();

/** Rounded half up to the minor unit of the currency that it becomes, as on a card statement. */
export const exchange = (amount: Amount, rate: Amount, into: string): Amount =>
  new Decimal(amount).times(rate).round(decimalsOf(into)).toFixed();

const Precise = Object.assign(Decimal(), { DP: RATE_DECIMALS });

/** Rounded up, so that an exact half of a minor unit still rounds up after the exchange. */
export const invertRate = (rate: Amount): Amount =>
  new Precise(1).div(rate).prec(RATE_DIGITS, Decimal.roundUp).toFixed();

/** A rate the way round that it was typed: 150 yen to the dollar, and not 0.00666666666666667. */
export function quoteOf(rate: Amount): { quote: Amount; inverted: boolean } {
  const other = new Precise(1).div(rate).prec(RATE_DIGITS - 3);
  const inverted = invertRate(other.toFixed()) === rate && other.toFixed().length < rate.length;
  return { quote: inverted ? other.toFixed() : rate, inverted };
}

const grouped = (digits: string) => digits.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** "−1,234.50". */
export const amountText = (amount: Amount, currency: string): string =>
  grouped(new Decimal(amount).toFixed(decimalsOf(currency))).replace('-', '−');

/** "3,000 JPY". */
export const moneyText = (amount: Amount, currency: string): string => `${amountText(amount, currency)} ${currency}`;

/** "1,250" is over a thousand in London, and one and a quarter in Paris. */
const TWO_WAYS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
/** Thousands or lakhs parted by one mark, then decimals after a different one. */
const GROUPED = /^([1-9]\d{0,2}([ ,.'’])(?:(?:\d{3}\2)*|(?:\d{2}\2)+)\d{3})(?:(?!\2)[.,](\d*))?$/;

/** The amount as a field's text that can be read only one way. */
export function typeable(amount: Amount, decimals = 0): string {
  const [whole, fraction] = amount.split('.');
  if (!fraction) return amount;
  return TWO_WAYS.test(amount) ? `${amount}0` : `${whole}.${fraction.padEnd(Math.min(decimals, 2), '0')}`;
}

/** Arabic, Persian and full-width keypads type their own digits and marks. */
const westernDigits = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('٫', '.')
    .replaceAll('٬', ' ');

/** Reads an amount in any region's spelling. */
export function readAmount(typed: string, decimals: number): TypedAmount {
  const text = westernDigits(typed).trim();
  const fits = (amount: Amount) => (amount.split('.')[1]?.length ?? 0) <= decimals;
  const join = (whole = '', fraction = '') => new Decimal(`0${whole.replace(/\D/g, '')}.${fraction}`).toFixed();

  if (decimals > 0 && TWO_WAYS.test(text))
    return {
      problem: `${text} could be thousands or decimals. Choose below, or type it again.`,
      readings: [join(...text.split(/[.,]/)), join(text)].filter(fits),
    };
  const parts = /\d/.test(text) && (GROUPED.exec(text) ?? PLAIN.exec(text));
  if (!parts) return { problem: `Enter a number above zero, like ${decimals > 0 ? '12.50' : '1200'}.` };
  const amount = join(parts[1], parts.at(-1));
  if (!fits(amount))
    return { problem: decimals > 0 ? `Use at most ${decimals} decimals.` : 'This currency has no decimals.' };
  return new Decimal(amount).e < MOST_WHOLE_DIGITS ? { amount } : { problem: 'That number is too large.' };
}
