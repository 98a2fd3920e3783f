import { gapBetween } from '../pdf';
import { addDays, datesIn, type DateKey } from '../time';
import { numbersOf, type Anchor } from './anchors';
import type { Block } from './blocks';
import { readBlockTotals } from './blockTotals';
import { columnTokens, toBands, toTokens, type Band, type Cells } from './cells';
import { carriesOn, type DayColumn } from './dayHeaders';
import type { LineKind } from './line';
import { readTripTimes, type TripTimes } from './pattern';
import { dateColumns, type Calendar } from './period';
import { splitEach } from './pieces';
import type { Row } from './rows';
import type { PrintedTotal } from './totals';
import { KIND_HEADING, kindNamed } from './vocabulary';

/** What the package prints for a line, before its conventions are known. */
export interface Draft {
  lineNo: string;
  page: number;
  style: Anchor['style'];
  /** Its first row, for saying what could not be read. */
  text: string;
  /** What the line calls itself, and what its section calls it. */
  stated?: LineKind;
  section?: LineKind;
  /** What stands under a heading such as "Type". */
  kindCode?: string;
  totals: PrintedTotal[];
  payPeriods: number;
  cells: Cells;
  /** Tokens that belong to a whole trip and not to one day. */
  spanned: string[];
  dayRows: Row[];
  tripTimes: TripTimes;
  remarks: string[];
  /** Its folded text that is neither a total nor in a day's cell. */
  leftovers: string[];
  /** What stands under headings that are not in the vocabulary, as "HEADING: value". */
  strays: string[];
  inCapitals: (word: string) => boolean;
  warnings: string[];
}

/** Dates day columns, working each different header out only once. `years` is how far the weekdays moved the calendar. */
export function createDater(calendar: Calendar) {
  const known = new Map<string, { dates: DateKey[]; fits: boolean; years: number }>();
  return {
    years: () => [...known.values()][0]?.years ?? 0,
    datesOf(columns: DayColumn[]) {
      const key = [columns.length, columns[0]?.day, columns[0]?.month, columns[3]?.weekday, columns.at(-1)?.day].join();
      let dated = known.get(key);
      if (!dated) {
        const { start = calendar.expected.from, fits = false, years = 0 } = dateColumns(columns, calendar) ?? {};
        known.set(
          key,
          (dated = { dates: datesIn({ from: start, to: addDays(start, columns.length - 1) }), fits, years }),
        );
      }
      return dated;
    },
  };
}

/** Joins bands whose days run on from one another, such as the weeks of a calendar. */
function toStrips(bands: Band[]): Band[][] {
  const strips: Band[][] = [];
  for (const band of bands) {
    const before = strips.at(-1)?.at(-1)?.header;
    if (before && carriesOn(before, band.header)) strips.at(-1)?.push(band);
    else strips.push([band]);
  }
  return strips;
}

export function toDrafts(block: Block, timeline: boolean, dater: ReturnType<typeof createDater>): Draft[] {
  const { anchor, anchorRow, page, section } = block;
  const { bands, remarks } = toBands(block.rows);
  const { totals, dayRows, payPeriods, leftovers } = readBlockTotals(block, timeline);
  const cells: Cells = new Map();
  const warnings: string[] = [];
  for (const strip of toStrips(bands)) {
    const { dates, fits } = dater.datesOf(splitEach(strip, ({ header }) => header.columns));
    const tokens = splitEach<Band, string[]>(strip, (band) => columnTokens(band, timeline));
    dates.forEach((date, index) =>
      cells.set(date, cells.get(date)?.concat(tokens[index] ?? []) ?? tokens[index] ?? []),
    );
    if (!fits) warnings.push('The days printed over this line don’t match the calendar. Check its dates.');
  }
  const near = [
    ...block.rows.filter(({ sentence, y }) => !sentence || y - anchorRow.y < 2 * anchorRow.size),
    ...remarks,
  ].filter(
    (row) =>
      Math.abs(row.y - anchorRow.y) < anchorRow.size ||
      (row.y - anchorRow.y < 7 * anchorRow.size && 'side' in row && !/[\d=]/.test(row.text)),
  );
  const kindHeading = anchorRow.headings?.find(({ text }) => KIND_HEADING.test(text));
  return numbersOf(anchor).map((lineNo) => ({
    lineNo,
    page,
    style: anchor.style,
    text: anchorRow.text.replaceAll('\t', ' '),
    stated: kindNamed(near.map(({ text }) => text).join('\t')),
    section,
    kindCode: kindHeading && anchorRow.side.find((word) => gapBetween(word, kindHeading) < 0)?.text,
    totals,
    payPeriods,
    cells,
    spanned: timeline
      ? splitEach(bands, ({ words }) => splitEach(words, ({ text }) => (/^\d/.test(text) ? undefined : toTokens(text))))
      : [],
    dayRows,
    tripTimes: readTripTimes([...remarks, ...block.rows].map(({ text }) => text).join(' ')),
    remarks: remarks.map(({ text }) => text),
    leftovers: [...leftovers, ...remarks.map(({ text }) => text)],
    strays: splitEach(block.rows, ({ strays }) => strays),
    inCapitals: (word) => block.rows.some(({ printed }) => printed.some(({ text }) => text.includes(word))),
    warnings: [...warnings],
  }));
}

function disagree(first: Draft, second: Draft): boolean {
  const valueOf = ({ totals }: Draft, name: string) => totals.find(({ total }) => total === name)?.value;
  const differ = (a?: string, b?: string) => a !== undefined && b !== undefined && a !== b;
  const shared = [...second.cells].filter(([date]) => first.cells.has(date));
  return (
    ['credit', 'daysOff'].some((name) => differ(valueOf(first, name), valueOf(second, name))) ||
    shared.filter(([date, tokens]) => differ(first.cells.get(date)?.join(), tokens.join())).length > 3
  );
}

/** A line that recurs, for its second month or for each of its days, is merged. Its totals are never summed. */
export function mergeDrafts(drafts: Draft[]): Draft[] {
  const merged: Draft[] = [];
  const byNumber = new Map<string, Draft[]>();
  for (const draft of drafts) {
    const namesakes = byNumber.get(draft.lineNo) ?? [];
    const same = namesakes.find((other) => !disagree(other, draft));
    if (same) {
      const isNew = ({ total }: PrintedTotal) =>
        total === 'layovers' || total === 'offDates' || !same.totals.some((one) => one.total === total);
      same.totals = [...same.totals, ...draft.totals.filter(isNew)];
      same.cells = new Map([...draft.cells, ...same.cells]);
      same.spanned = [...same.spanned, ...draft.spanned];
      same.dayRows = [...same.dayRows, ...draft.dayRows];
      same.leftovers = [...same.leftovers, ...draft.leftovers];
      same.strays = [...same.strays, ...draft.strays];
      same.tripTimes = new Map([...draft.tripTimes, ...same.tripTimes]);
      same.stated ??= draft.stated;
      same.warnings.push(...draft.warnings);
      continue;
    }
    for (const other of namesakes.slice(0, 1)) {
      other.warnings.push(`A different line on page ${draft.page} has the same number.`);
      draft.warnings.push(`A different line on page ${other.page} has the same number.`);
    }
    byNumber.set(draft.lineNo, [draft, ...namesakes]);
    merged.push(draft);
  }
  return merged;
}
