import { distinct, groupBy, sumOf } from '../lists';
import { gapBetween, textOf, toCells } from '../pdf';
import { fold } from '../text';
import type { Block } from './blocks';
import { findDates } from './dates';
import { isWeek } from './dayHeaders';
import { rowText } from './pieces';
import type { Row } from './rows';
import { isDateList, labelledTotals, type PrintedTotal } from './totals';
import { AIRPORT_LIST, kindNamed, LABEL, NOTHING, totalNamed, type Total } from './vocabulary';

/** Trip bars run on invisibly under the totals, so their airports and clock times are taken out. */
const withoutBars = (text: string) =>
  text
    .replace(/[A-Z]{3,}/g, (letters) =>
      totalNamed(letters) || kindNamed(letters) ? letters : letters.slice(letters.length - (letters.length % 3)),
    )
    .replace(/\(\S+\)|(\d{1,3}:\d\d)|\d{4}/g, '$1');

/** A row of labels, with their values in the row below or above. */
function stackedTotals(row: Row, other: Row | undefined): PrintedTotal[] {
  const labels = toCells(row.side).flatMap((cell) => {
    const total = totalNamed(fold(cell.text));
    return total ? { cell, total } : [];
  });
  if (labels.length === 0 || /\b(DATE|DAY|PAIRING|TRIP)(\t|$)/.test(row.text)) return [];
  const found = labels.flatMap(({ cell, total }) => {
    const value = fold(toCells(other?.side ?? []).find((one) => gapBetween(one, cell) < 0)?.text ?? '');
    return value && (total === 'layovers' || /^\d/.test(value)) ? { total, value } : [];
  });
  return found.some(({ total }) => total !== 'layovers') ? found : [];
}

function columnTotals({ columns }: Row): PrintedTotal[] {
  return Object.entries(columns).flatMap(([name, value]) => {
    const total = name as Total | 'lineNo';
    return total === 'lineNo' ? [] : { total: total === 'daysOff' && isDateList(value) ? 'offDates' : total, value };
  });
}

function continuesList({ total }: PrintedTotal, text: string): boolean {
  if (total === 'layovers') return AIRPORT_LIST.test(text);
  const dates = total === 'offDates' ? findDates(text, true) : [];
  return dates.length > 0 && dates.every(({ end }, index) => !/\w/.test(text.slice(end, dates[index + 1]?.start)));
}

/** Puts back in lower case what only looks like an airport once folded: "and", or the start of "New York". */
function keepCodes(list: string, rows: Row[]): string {
  const printed = rows.map(({ printed: words }) => textOf(words)).join(' ');
  return list.replace(/\b[A-Z]{3}\b(?: [A-Z]{4,})?/g, (found) => {
    const isCode =
      found !== 'AND' && printed.includes(found.slice(0, 3)) && (found.length === 3 || !printed.includes(found));
    return isCode ? found : found.toLowerCase();
  });
}

/** Every total that a block prints, and the rows that are left for listing its days. */
export function readBlockTotals({ rows, anchor, anchorRow }: Block, timeline: boolean) {
  const totals: PrintedTotal[] = [];
  const dayRows: Row[] = [];
  const valueRows = new Set<Row | undefined>();
  let list: PrintedTotal | undefined;
  rows.forEach((row, index) => {
    const own = row === anchorRow;
    const listsDates =
      totals.some(({ total }) => total === 'offDates') && !row.headings?.some(({ holds }) => holds === 'offDates');
    const sumsTable = /^TOTAL/.test(row.columns.lineNo ?? '') && anchorRow.columns.daysOff;
    for (const found of sumsTable ? [] : columnTotals(row))
      totals.push(listsDates && found.total === 'daysOff' ? { ...found, total: 'offDates' } : found);
    if (row.sentence || row.side.length === 0) return;
    const free = row.headings ? rowText(row.side) : row.text;
    const unnumbered = own ? free.replace(anchor.printed, '').trim() : free;
    let text = timeline ? withoutBars(unnumbered) : unnumbered;
    // Fused with a bar's text, a label or its value takes that text's baseline.
    if (timeline && /:\s*$/.test(text))
      text += withoutBars(
        rows.find((other) => other !== row && Math.abs(other.y - row.y) < row.size * 0.7)?.text ?? '',
      );
    if (list && continuesList(list, text)) {
      list.value += ` ${text}`;
      return;
    }

    const dated = !timeline && (!own || row.headings) && findDates(text.split(LABEL, 1).join()).length > 0;
    const inline = dated ? [] : labelledTotals(text);
    const neighbours =
      dated || timeline || inline.some(({ value }) => /\d/.test(value)) ? [] : [rows[index + 1], rows[index - 1]];
    const values = neighbours.find((other) => stackedTotals(row, other).length > 0);
    valueRows.add(values);
    const found = values ? stackedTotals(row, values) : inline.filter(({ value }) => value || text.endsWith(':'));
    totals.push(...found.map((one) => (own ? { ...one, overall: true } : one)));
    list = found.at(-1);
    if (found.length === 0 && !timeline && (!own || row.headings)) dayRows.push(row);
  });
  for (const one of totals) if (one.total === 'layovers') one.value = keepCodes(one.value, rows);
  if (anchorRow.headings?.some(({ holds }) => holds === 'layovers')) totals.push({ total: 'layovers', value: '' });
  const strips = distinct(
    rows.flatMap(({ header, heads }) => (header && !heads && !isWeek(header) ? header : [])),
  ).length;
  const payPeriods = [...groupBy(totals, ({ total }) => total)].some(
    ([total, { length }]) => total !== 'other' && total !== 'layovers' && length === strips,
  )
    ? strips
    : 1;
  return { totals, dayRows: dayRows.filter((row) => !valueRows.has(row)), payPeriods };
}

/**
 * One total of a line: the sum where each pay period prints its own. `doubt` is the text that could not be read, or
 * that disagrees.
 */
export function settleTotal(
  printed: PrintedTotal[],
  payPeriods: number,
  read: (value: string) => number,
): { value: number | null; doubt?: string } {
  const present = printed.filter(({ value }) => !NOTHING.test(value) && !kindNamed(value));
  const overall = present.filter((one) => one.overall);
  const summed = payPeriods > 1 && present.length === payPeriods;
  const texts = (summed || overall.length === 0 ? present : overall).map(({ value }) => value);
  const values = summed ? [sumOf(texts, read)] : distinct(texts.map(read));
  const [value = null] = values;
  const partial = value !== null && present.length < payPeriods && overall.length === 0;
  return {
    value: Number.isNaN(value) ? null : value,
    doubt: values.length > 1 || partial || Number.isNaN(value) ? texts.join(', ') : undefined,
  };
}
