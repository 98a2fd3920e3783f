import { distinct, lowest } from '../lists';
import { gapBetween, toCells } from '../pdf';
import { fold } from '../text';
import { twoDigits, type DateKey, type MonthKey } from '../time';
import type { DateHints } from './dates';
import type { TimeBasis } from './entry';
import { airportZone } from './flightTime';
import { MONTHS } from './languages';
import type { TextLine } from './sheet';
import { isHeading } from './shapes/headings';
import { countOf, looksLikeSector } from './tokens';
import {
  APPENDIX_HEADING,
  basisNoted,
  BLOCK_TOTAL,
  DEADHEAD_WORDS,
  DUTY_WORDS,
  LEGEND_HEADING,
  lookUp,
  UNNOTED_BASES,
} from './vocabulary';

/** What a roster says about itself, outside its days. */
export interface RosterNotes extends DateHints {
  /** Every clock that it names, in the order of printing. */
  bases: TimeBasis[];
  /** Code to description. */
  legend: Map<string, string>;
  /** Every figure that is labelled as block hours, in minutes. */
  blockTotals: number[];
}

const TITLE_LINES = 8;
const RANGE_WORD = /^(?:TO|UNTIL|THROUGH|THRU|BIS|AU?|AL|ATE|TOT|~|→)$/;

export function periodOn({ tokens }: Pick<TextLine, 'tokens'>): RosterNotes['period'] {
  if (countOf(tokens, ({ kind }) => kind === 'date') > 3) return undefined;
  const start = tokens.findIndex(({ kind }) => kind === 'date');
  const [from, next] = [tokens[start], tokens[start + 1]];
  const to = next && RANGE_WORD.test(next.text) ? tokens[start + 2] : next;
  return from?.date && to?.kind === 'date' && to.date && from.text !== to.text ? [from.date, to.date] : undefined;
}

/** "March 2027", "1-31 March 2027", "03/2027" or "March schedule", but not the month of a single date. */
function monthOn({ text }: TextLine, today: DateKey): MonthKey | undefined {
  const undated = text
    .replace(/\d\d? ?- ?\d\d? (?=[A-Z])/, '')
    .replace(/\b\d\d?(?:ST|ND|RD|TH| DE)?[-./ ]{0,2}[A-Z]{3,}/g, '#');
  for (const [, name = '', year] of undated.matchAll(
    /\b([A-Z]{3,10})\b(?:\.?(?: DE |[-/, ]{1,2}))?(20\d\d\b)?(?! ?\d)/g,
  )) {
    const month = MONTHS.get(name) ?? 0;
    const nearestYear = Number(today.slice(0, 4)) + Math.round((Number(today.slice(5, 7)) - month) / 12);
    if (
      month &&
      (year || new RegExp(`^${name}$|${name} (?:SCHEDULE|ROSTER)|(?:SCHEDULE|ROSTER|FOR)\\W+${name}$`).test(text))
    )
      return `${year ?? nearestYear}-${twoDigits(month)}`;
  }
  const digits = /(?:^| )(?:(0[1-9]|1[0-2])[/.](20\d\d)|(20\d\d-(?:0[1-9]|1[0-2])))(?: |$)/.exec(text);
  return digits ? (digits[3] ?? `${digits[2]}-${digits[1]}`) : undefined;
}

const CODE = '[A-Z*#†][A-Z\\d_/]{0,9}|\\([A-Z]\\)';
const UNDER_HEADING = new RegExp(
  `(?:^|\\t|[,;:|·•] )(${CODE})(?:\\s?[-=:]\\s|\\t| \\(?(?=[A-ZÀ-Þ]?[a-zß-ÿ]))((?:[^\\t,;|·•()]|\\([^\\t()]*\\))+)`,
  'g',
);
const ANYWHERE = new RegExp(
  `(?:^|\\s)(${CODE}|[A-Z][a-z]{1,9})\\s?=\\s?(.{1,60}?(?=[\\t,;|·•]| \\S+ ?=|$)|[^.]{1,60}(?=\\. ))`,
  'g',
);

const holdsSector = (line: TextLine | undefined) =>
  line && /\d\d[:.H]?\d\d\D.*\d[:.H]?\d\d/.test(line.text) && looksLikeSector(line.tokens);

const namesDuty = (code: string, description: string) =>
  !airportZone(code) &&
  description.split(' ').length <= 4 &&
  (lookUp(DUTY_WORDS, fold(description)) ?? DEADHEAD_WORDS.test(fold(description)));

/** Reads "OFG - Golden Day Off", or a code in one cell with its description in the next. */
function readLegend(lines: TextLine[]): RosterNotes['legend'] {
  const legend = new Map<string, string>();
  let [underHeading, afterTotals] = [false, false];
  let end = lines.length;
  while (end > 0 && !holdsSector(lines[end - 1])) end--;
  for (const [index, line] of lines.entries()) {
    // A legend at the top, or at the foot of each page, ends where the days go on.
    underHeading =
      LEGEND_HEADING.test(line.text) || (underHeading && !APPENDIX_HEADING.test(line.text) && !holdsSector(line));
    // After the last flight a key needs no heading, if it follows the totals or is punctuated as one.
    afterTotals ||= !underHeading && index >= end && BLOCK_TOTAL.test(line.text) && !isHeading(line);
    const untitled =
      !underHeading &&
      index >= end &&
      (afterTotals || /^(?:\S+ ?[-:)]|[*#†]) /.test(line.text)) &&
      !/\b\d|\d\d|=/.test(line.text);
    const pattern = line.text.includes('=') ? ANYWHERE : (underHeading || untitled) && UNDER_HEADING;
    if (!pattern) continue;
    const cells = toCells(line.words).map(({ text }) => text);
    for (const [, code = '', description = ''] of cells.join('\t').matchAll(pattern))
      if (
        !legend.has(code.toUpperCase()) &&
        /^(?![A-Z]{3}(?: ?[-/] ?[A-Z]{3})?$)\D{3}|^OFF$/.test(description) &&
        // An ordinary word, such as "Extra", counts only as a deadhead's mark.
        (code === code.toUpperCase() || DEADHEAD_WORDS.test(fold(description))) &&
        (!untitled || namesDuty(code, description))
      )
        legend.set(code.toUpperCase(), description.trim());
  }
  return legend;
}

/** The figure stands after its label, or under it. */
function blockTotalOn(line: TextLine, below: TextLine | undefined): number | undefined {
  const label = BLOCK_TOTAL.exec(line.text);
  // After a departure and an arrival, the figure is one sector's.
  if (!label || /\d:\d\d\W{1,4}(?:[A-Z]{3} )?\d\d:\d/.test(line.text.slice(0, label.index))) return undefined;
  let figure = /^\W*(\d{1,3})[:H.] ?(\d\d)\b/.exec(line.text.slice(label.index + label[0].length));
  if (!figure && below && !below.tokens.some(({ kind }) => kind === 'date') && !/\bDATE\b/.test(line.text)) {
    const start = line.words[line.text.slice(0, label.index).split(' ').length - 1];
    const under = start && lowest(below.words, (word) => gapBetween(word, start));
    figure = /^(\d+):(\d\d)$/.exec(under?.text ?? '');
  }
  return figure ? Number(figure[1]) * 60 + Number(figure[2]) : undefined;
}

/** A column's heading speaks only for its column. */
function basisOn(line: TextLine): TimeBasis | undefined {
  const basis = basisNoted(line.text);
  return basis && !isHeading(line) ? basis : undefined;
}

const found = <T>(values: (T | undefined)[]) => values.filter((value) => value !== undefined);

function firstFound<T>(lines: TextLine[], read: (line: TextLine) => T | undefined): T | undefined {
  for (const line of lines) {
    const value = read(line);
    if (value) return value;
  }
  return undefined;
}

export function readNotes(lines: TextLine[], today: DateKey): RosterNotes {
  const top = lines.slice(0, TITLE_LINES);
  const tableStart = top.findIndex(isHeading);
  const title = tableStart > 0 ? top.slice(0, tableStart) : top;
  const bases = distinct(found(lines.map(basisOn)));
  return {
    today,
    period: firstFound(title, (line) => (/\d.+\d/.test(line.text) ? periodOn(line) : undefined)),
    titleMonth: firstFound(title, (line) => monthOn(line, today)),
    bases: bases.length > 0 ? bases : found(title.map(({ text }) => lookUp(UNNOTED_BASES, text))),
    legend: readLegend(lines),
    blockTotals: found(lines.map((line, index) => blockTotalOn(line, lines[index + 1]))),
  };
}
