import { lowest } from '../lists';
import { gapBetween, toCells } from '../pdf';
import { fold } from '../text';
import { twoDigits } from '../time';
import type { DateHints } from './dates';
import type { TimeBasis } from './entry';
import type { Sheet, TextLine } from './sheet';
import { BASIS_NOTES, BLOCK_TOTAL, LEGEND_HEADING, lookUp, MONTH_NAMES } from './vocabulary';

/** What a roster says about itself, outside its days. */
export interface RosterNotes extends Omit<DateHints, 'today'> {
  basis?: TimeBasis;
  /** Code to description. */
  legend: Map<string, string>;
  blockMinutes?: number;
}

const TITLE_LINES = 8;
const MONTH_AND_YEAR = new RegExp(`(?:^|[^\\d ] |[^\\dA-Z ])(${MONTH_NAMES.flat().join('|')}),? (20\\d\\d)\\b`);

export function periodOn({ tokens }: TextLine): RosterNotes['period'] {
  const start = tokens.findIndex(({ kind }) => kind === 'date');
  const [from, next, afterNext] = tokens.slice(start);
  const to = next?.text === 'TO' ? afterNext : next;
  return from?.date?.month && to?.date?.month && from.text !== to.text ? [from.date, to.date] : undefined;
}

function monthOn({ text }: TextLine): string | undefined {
  const [, name, year] = MONTH_AND_YEAR.exec(text) ?? [];
  return name && `${year}-${twoDigits(MONTH_NAMES.findIndex((names) => names.includes(name)) + 1)}`;
}

/** Reads "OFG - Golden Day Off", or a code in one cell with its description in the next. */
function readLegend(lines: TextLine[]): RosterNotes['legend'] {
  const heading = lines.findIndex(({ text }) => LEGEND_HEADING.test(text));
  const legend = new Map<string, string>();
  for (const line of heading < 0 ? [] : lines.slice(heading)) {
    const cells = toCells(line.words)
      .map(({ text }) => text)
      .join('\t');
    for (const [, code = '', description = ''] of cells.matchAll(
      /(?:^|\t|[,;:] )([A-Z][A-Z\d_/]{0,7})(?:\s?[-=:]\s|\t)([^\t,;]+)/g,
    )) {
      if (!legend.has(code)) legend.set(code, description);
    }
  }
  return legend;
}

/** The figure stands after its label, or under it. */
function blockTotalOn(line: TextLine, below: TextLine | undefined): number | undefined {
  if (!line.text.includes('BLOCK')) return undefined;
  const cells = toCells(line.words);
  const index = cells.findIndex(({ text }) => BLOCK_TOTAL.test(fold(text)));
  const label = cells[index];
  if (!label) return undefined;
  const isTableRow = below?.tokens.some(({ kind }) => kind === 'date');
  const under = isTableRow ? undefined : lowest(below?.words ?? [], (word) => gapBetween(word, label));
  const [, hours, minutes] =
    /(\d+):(\d\d)/.exec([label, cells[index + 1], under].map((cell) => cell?.text).join(' ')) ?? [];
  return hours ? Number(hours) * 60 + Number(minutes) : undefined;
}

function firstFound<T>(lines: TextLine[], read: (line: TextLine, below: TextLine | undefined) => T | undefined) {
  for (const [index, line] of lines.entries()) {
    const found = read(line, lines[index + 1]);
    if (found !== undefined) return found;
  }
  return undefined;
}

export function readNotes(sheets: Sheet[]): RosterNotes {
  const lines = sheets.flat();
  const title = lines.slice(0, TITLE_LINES);
  return {
    period: firstFound(title, periodOn),
    titleMonth: firstFound(title, monthOn),
    basis: firstFound(lines, ({ text }) => lookUp(BASIS_NOTES, text)),
    legend: readLegend(lines),
    blockMinutes: firstFound(lines, blockTotalOn),
  };
}
