import { distinct, groupBy, sumOf } from '../lists';
import { gapBetween, textOf, toCells } from '../pdf';
import { fold } from '../text';
import type { Block } from './blocks';
import { findDates } from './dates';
import { isWeek } from './dayHeaders';
import { joinMinutes, toPhrases } from './headings';
import { isSector } from './pairings';
import { rowText, splitEach } from './pieces';
import type { Row } from './rows';
import { inHours, isDateList, labelledTotals, type PrintedTotal } from './totals';
import { kindNamed, LABEL, NOTHING, OVERALL, totalNamed, totalsNamed } from './vocabulary';
import { mendLabels, restOfList } from './wrapping';

const LARGEST_PART = 0.7;

/** Trip bars run on invisibly under the totals, so their airports and clock times are taken out. */
function withoutBars(text: string): string {
  const unfused = (letters: string) =>
    kindNamed(letters) ? letters : letters.slice(letters.length - (letters.length % 3));
  if (!/[A-Z]{3}|\(|\d{4}/.test(text)) return text;
  return text
    .split(LABEL)
    .map((part, index) =>
      index % 2 === 1 ? part : part.replace(/[A-Z]{3,}/g, unfused).replace(/\(\S+\)|(\d{1,3}:\d\d)|\d{4}/g, '$1'),
    )
    .join('');
}

/** "Credit / Block" takes "78:30 / 70:00" in order. */
function totalsUnder(label: string, text: string): PrintedTotal[] {
  const totals = totalsNamed(label);
  const values = totals.length > 1 ? text.split('/') : [text];
  if (values.length !== totals.length) return [];
  return totals.flatMap((total, index) => {
    const value = values[index]?.trim();
    return value
      ? {
          total: total === 'daysOff' && isDateList(value) ? 'offDates' : total,
          value: inHours(label, value),
          overall: OVERALL.test(label),
        }
      : [];
  });
}

/** A row of labels, with their values in the row below or above. */
function stackedTotals(row: Row, other: Row | undefined): PrintedTotal[] {
  if (!other || !LABEL.test(row.text) || /\b(DATE|DAY|PAIRING|TRIP)(\t|$)/.test(row.text)) return [];
  const labels = toCells(joinMinutes(row.side)).flatMap((cell) => {
    const phrases = toPhrases(row.side.filter((word) => gapBetween(word, cell) < 0));
    const whole = { ...cell, text: fold(cell.text) };
    return totalNamed(whole.text) ? whole : phrases.every(({ text }) => totalNamed(text)) ? phrases : [];
  });
  const found = labels.flatMap((label) =>
    totalsUnder(label.text, fold(textOf(toCells(other.side).filter((one) => gapBetween(one, label) < 0)))).filter(
      ({ total, value }) => total === 'layovers' || total === 'offDates' || /^\d/.test(value),
    ),
  );
  return found.some(({ total }) => total !== 'layovers' && total !== 'offDates') ? found : [];
}

/** `tier` counts the line's rows of values, for headings that stand one below another. */
function columnTotals({ cells = [] }: Row, tier: number): PrintedTotal[] {
  return cells.flatMap(({ heading, text }) =>
    heading.holds === 'lineNo' ? [] : totalsUnder(heading.below?.[tier - 1] ?? heading.text, text),
  );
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
  const leftovers = new Map<Row, string>();
  const tiers = rows.filter(({ cells }) => cells?.some(({ heading }) => heading.holds !== 'lineNo'));
  if (tiers.length === 1 && (tiers[0]?.y ?? 0) > anchorRow.y) tiers.unshift(anchorRow);
  const texts = mendLabels(
    rows.map((row) => {
      const free = row.headings ? rowText(row.side) : row.text;
      return row === anchorRow ? free.replace(anchor.printed, '').trim() : free;
    }),
  );
  let list: PrintedTotal | undefined;
  rows.forEach((row, index) => {
    const own = row === anchorRow;
    const listsDates =
      totals.some(({ total }) => total === 'offDates') && !row.headings?.some(({ holds }) => holds === 'offDates');
    const sumsTable = /^TOTAL/.test(row.columns.lineNo ?? '') && anchorRow.columns.daysOff;
    for (const found of sumsTable || !row.cells ? [] : columnTotals(row, tiers.indexOf(row)))
      totals.push(listsDates && found.total === 'daysOff' ? { ...found, total: 'offDates' } : found);
    let text = texts[index] ?? '';
    if (row.sentence && row.y - (rows[index - 1]?.y ?? -Infinity) < 2 * row.size) leftovers.set(row, text);
    if (row.detail) dayRows.push(row);
    if (row.detail && !isSector(text)) leftovers.set(row, text);
    if (row.sentence || row.detail || row.side.length === 0) return;
    if (timeline) text = withoutBars(text);
    // Fused with a bar's text, a label or its value takes that text's baseline.
    if (timeline && /:\s*$/.test(text))
      text += withoutBars(
        rows.find((other) => other !== row && Math.abs(other.y - row.y) < row.size * 0.7)?.text ?? '',
      );
    const more = restOfList(list, text);
    if (list && more) {
      list.value += ` ${more}`;
      text = text.slice(more.length);
      if (!text) return;
    }

    const dated = !timeline && (!own || row.headings) && findDates(text.split(LABEL, 1).join()).length > 0;
    const inline = dated ? [] : labelledTotals(text);
    const neighbours =
      dated || timeline || inline.some(({ value }) => /\d/.test(value)) ? [] : [rows[index + 1], rows[index - 1]];
    const values = neighbours.find((other) => stackedTotals(row, other).length > 0);
    valueRows.add(values);
    const opensList = text.endsWith(':') || (!row.header && totalNamed(text));
    const found = values ? stackedTotals(row, values) : inline.filter(({ value }) => value || opensList);
    totals.push(...found.map((one) => (own ? { ...one, overall: true } : one)));
    list = found.length > 0 ? totals.at(-1) : undefined;
    leftovers.set(
      row,
      found.reduce((rest, { value }) => rest.replace(value, ''), text),
    );
    if (found.length === 0 && !timeline && (!own || row.headings)) dayRows.push(row);
  });
  for (const one of totals) if (one.total === 'layovers') one.value = keepCodes(one.value, rows);
  if (anchorRow.headings?.some(({ holds }) => holds === 'layovers')) totals.push({ total: 'layovers', value: '' });
  const strips = distinct(
    splitEach(rows, ({ header, heads }) => (header && !heads && !isWeek(header) ? header : undefined)),
  ).length;
  const payPeriods = [...groupBy(totals, ({ total }) => total)].some(
    ([total, { length }]) => total !== 'other' && total !== 'layovers' && length === strips,
  )
    ? strips
    : 1;
  return {
    totals,
    payPeriods,
    dayRows: dayRows.filter((row) => !valueRows.has(row)),
    leftovers: [...leftovers].filter(([row]) => !valueRows.has(row)).map(([, text]) => text),
  };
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
  // Beside the whole line's total, a much smaller one is a trip's or a week's. A like one may be another line's.
  const isPart = ({ value }: PrintedTotal) => overall[0] && !(read(value) > LARGEST_PART * read(overall[0].value));
  const texts = (summed ? present : distinct([...overall, ...present.filter((one) => !isPart(one))])).map(
    ({ value }) => value,
  );
  const values = summed ? [sumOf(texts, read)] : distinct(texts.map(read));
  const [value = null] = values;
  const partial = value !== null && present.length < payPeriods && overall.length === 0;
  return {
    value: Number.isNaN(value) ? null : value,
    doubt: values.length > 1 || partial || Number.isNaN(value) ? texts.join(', ') : undefined,
  };
}
