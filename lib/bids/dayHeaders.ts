import { lowest } from '../lists';
import { centreOf, gapBetween, startsCell, toCells, type Extent, type Line, type Word } from '../pdf';
import { fold } from '../text';
import { twoDigits } from '../time';
import { alignColumns, centreWeeks } from './alignment';
import { abbreviates, findDates, isCalendarWord, monthNamed, readingsOf } from './dates';
import { piecesOf, splitEach } from './pieces';
import { LINE_HEADING, remembered } from './vocabulary';

export interface DayColumn {
  word: Word;
  /** The number with the month or weekday that is printed beside it. */
  label: Extent;
  centre: number;
  day: number;
  month?: number;
  weekday?: number;
}

/** A row of consecutive day numbers: a whole period, or one week of a calendar. */
export interface DayHeader {
  columns: DayColumn[];
  pitch: number;
  /** An undated column follows the last. */
  spare: boolean;
  /** Colons divide the cells, as in a printout of plain text. */
  colons: boolean;
  /** The rest of its row: totals beside the grid, or what a calendar prints beside its day numbers. */
  others: Word[];
}

export interface Weekday {
  word: Word;
  weekday: number;
}

interface HeaderRow {
  header?: DayHeader;
  others?: Word[];
  weekdays?: Weekday[];
}

const WEEK = 7;
/** Fewer day numbers than this, only a space apart, are a list of dates. */
const LONGEST_LIST = 20;

const headsLines = remembered((text) => LINE_HEADING.test(text.toUpperCase()));
const DAY_NUMBERS = new Map(
  Array.from({ length: 31 }, (_, index) => index + 1).flatMap((day) => [
    [String(day), day],
    [twoDigits(day), day],
  ]),
);

export const follows = (before: number, day: number): boolean =>
  before <= 31 && (day === before + 1 || (day === 1 && before >= 28));

export const carriesOn = (before: DayHeader, next: DayHeader): boolean =>
  follows(before.columns.at(-1)?.day ?? 0, next.columns[0]?.day ?? 0);

export const isWeek = ({ columns }: DayHeader): boolean => columns.length <= WEEK;

/** "14:15" is two days in a header, and "78:30" is not. */
function isDivided({ text }: Word): boolean {
  const colon = text.indexOf(':');
  if (colon < 0) return text.includes('|');
  return !/^\d+:\d+$/.test(text) || follows(parseInt(text), Number(text.slice(colon + 1)));
}

const divide = (words: Word[]) =>
  words.some(isDivided) ? splitEach(words, (word) => (isDivided(word) ? piecesOf(word, /[^:|]+/g) : word)) : words;

/** The days that a word could name: "5", "M5", "05MAR", or "3/5" in either order. */
const daysNamed = remembered((text): Pick<DayColumn, 'day' | 'month'>[] => {
  const day = DAY_NUMBERS.get(text.replace(/^[MTWFS]|[MTWFS]$/g, ''));
  if (day) return [{ day }];
  const isDate = /^(\d\d?-?[A-Za-z]{2,3}|[A-Za-z]{2,3}-?\d\d?|\d+([-/]\d+){1,2})$/.test(text);
  return isDate ? findDates(fold(text)).flatMap(readingsOf) : [];
});

function daysIn(words: Word[]): DayColumn[] {
  const days: DayColumn[] = [];
  for (const word of words)
    for (const { day, month } of daysNamed(word.text))
      days.push({ word, label: word, centre: centreOf(word), day, month });
  return days;
}

/** Consecutive days at a steady pace. A calendar may print other numbers between them. */
function runFrom(days: DayColumn[], start: number): DayColumn[] {
  const run = days.slice(start, start + 1);
  for (let at = start + 1, next; (next = days[at]); at++) {
    const first = run[0] ?? next;
    const last = run[run.length - 1] ?? next;
    const month = last.month && next.day === 1 ? (last.month % 12) + 1 : last.month;
    if (!follows(last.day, next.day) || next.word === last.word || (month && next.month && month !== next.month))
      continue;
    const pace = run.length > 1 ? ((next.centre - last.centre) * (run.length - 1)) / (last.centre - first.centre) : 1;
    // Where days touch, the space between two weeks doubles the step.
    if ((pace > 0.55 && pace < 1.8) || (pace > 0.4 && !startsCell(last.word, next.word))) run.push(next);
  }
  return run;
}

const nameOf = ({ text }: Word) => fold(text).replace(/[.,]$/, '');

function toHeader(line: Line, words: Word[], run: DayColumn[], pitch: number): DayHeader {
  const taken = new Set(run.map(({ word }) => word));
  const rest = words.filter((word) => !taken.has(word));
  const weekdays = weekdaysIn(rest).map(({ word }) => word);
  const beside = rest.filter(
    (word) => isCalendarWord(nameOf(word)) && run.some((day) => gapBetween(day.word, word) < word.size),
  );
  // SAT and SUN are also airports, so weekdays count only where every day has one.
  const names = beside.filter(
    (word) => monthNamed(nameOf(word)) || (beside.length >= run.length && (run.length > 1 || word === words[0])),
  );
  for (const name of [...names, ...weekdays]) {
    const owner = lowest(run, ({ label }) => gapBetween(label, name));
    if (!owner || gapBetween(owner.label, name) > name.size) continue;
    owner.label = { left: Math.min(name.left, owner.label.left), right: Math.max(name.right, owner.label.right) };
    owner.centre = centreOf(owner.label);
    taken.add(name);
  }
  const end = (run.at(-1)?.centre ?? 0) + pitch;
  const spare =
    run.length > WEEK && rest.find((word) => word.text === '-' && Math.abs(centreOf(word) - end) < pitch / 4);
  if (spare) taken.add(spare);
  return {
    columns: run,
    pitch,
    spare: Boolean(spare),
    colons: run.length > WEEK && line.words.filter(({ text }) => text.includes(':')).length > 4,
    others: rest.filter((word) => !taken.has(word)),
  };
}

function fullHeader(line: Line, words: Word[]): DayHeader | undefined {
  // A wide table's last few days may spill onto a page of their own.
  const fewest = headsLines(words[0]?.text ?? '') ? 2 : WEEK;
  if (words.length < fewest) return undefined;
  const days = daysIn(words);
  let run: DayColumn[] = [];
  for (let start = 0; start + Math.max(run.length, fewest) <= days.length; start++) {
    const found = runFrom(days, start);
    // Of two as long, the first starts with some other number: "Week 1".
    if (found.length >= run.length) run = found;
  }
  const [first, second, last] = [run[0], run[1], run.at(-1)];
  if (!first || !second || !last || run.length < (first.day > LONGEST_LIST ? fewest : WEEK)) return undefined;
  const between = words.slice(words.indexOf(first.word), words.indexOf(last.word) + 1);
  const spaced =
    between.some((word, index) => startsCell(between[index - 1] ?? word, word)) ||
    line.words.some(({ text }) => text.includes('|'));
  if (!spaced && run.length < LONGEST_LIST) return undefined;
  return toHeader(line, words, run, (last.centre - first.centre) / (run.length - 1));
}

/** The short row of days that comes before (-1) or after (1) a full one. */
function shortHeader(line: Line, full: DayHeader, step: number): DayHeader | undefined {
  const words = divide(line.words);
  const days = daysIn(words);
  const named = toCells(words.filter((word) => isCalendarWord(nameOf(word)) || DAY_NUMBERS.has(word.text))).filter(
    ({ text }) => /[a-z]/i.test(text),
  );
  const labelOf = (word: Word) => named.find((cell) => gapBetween(cell, word) < 0) ?? word;
  const slots = step > 0 ? full.columns : [...full.columns].reverse();
  const run: DayColumn[] = [];
  for (const { label } of slots) {
    const known = (run.at(-1) ?? slots.at(-1))?.day ?? 0;
    const next = days.find(
      ({ day, word }) =>
        gapBetween(labelOf(word), label) < word.size / 4 && (step > 0 ? follows(known, day) : follows(day, known)),
    );
    if (!next) break;
    run.push(next);
  }
  return run.length > 0 ? toHeader(line, words, step > 0 ? run : run.reverse(), full.pitch) : undefined;
}

/** The longest run of a week or more of weekday names, which must hold a Wednesday. */
function weekdaysIn(words: Word[]): Weekday[] {
  if (
    words.length < WEEK ||
    !words.some(({ text }) => (text[0] === 'W' || text[0] === 'w') && /^w(e|\.?$)/i.test(text))
  )
    return [];
  const names = words.filter(({ text }) => /^[A-Za-z]\D{0,8}$/.test(text));
  if (names.length < WEEK) return [];
  const texts = names.map(({ text }) => text.toUpperCase());
  for (let start = 0; start + WEEK <= texts.length && start < WEEK * 2; start++) {
    for (let first = 0; first < WEEK; first++) {
      let length = 0;
      while (abbreviates(texts[start + length] ?? '?', first + length)) length++;
      if (length >= WEEK)
        return names.slice(start, start + length).map((word, index) => ({ word, weekday: (first + index) % WEEK }));
    }
  }
  return [];
}

/** For each line of a page: the day header that it is, or what is left of it if it names the weekdays or months. */
export function findDayHeaders(lines: Line[]): HeaderRow[] {
  const divided = lines.map(({ words }) => (words.length < 4 ? words : divide(words)));
  const headers = lines.map((line, index) => fullHeader(line, divided[index] ?? []));
  const firstDay = headers.find(Boolean)?.columns[0]?.day;
  const remainders = new Map<number, number>();
  let before: DayHeader | undefined;
  [...headers].forEach((full, index) => {
    if (!full) return;
    // Strips of ten days or a fortnight leave a few days over, as weeks do.
    const folded =
      before?.columns.length === full.columns.length && full.columns.length < LONGEST_LIST && carriesOn(before, full);
    before = full;
    for (const step of full.columns.length === WEEK ? [-1, 1] : folded ? [1] : []) {
      for (let at = index + step, line; (line = lines[at]) && !headers[at]; at += step) {
        const short = shortHeader(line, full, step);
        const next = headers.find((header, later) => header && later > at);
        const isTrip =
          !isWeek(full) &&
          (at === index + 1 ||
            (next && next.columns[0]?.day !== firstDay && carriesOn(full, next)) ||
            short?.others.some(({ text }) => /\d/.test(text)));
        if (!short || isTrip) continue;
        headers[at] = short;
        if (step > 0 && folded) remainders.set(at, index);
        break;
      }
    }
  });

  const weekdayRows = divided.map(weekdaysIn);
  const found = weekdayRows.map((weekdays, index): HeaderRow => {
    const [header, words = []] = [headers[index], divided[index]];
    const dated = header ?? headers[index + 1] ?? headers[index - 1];
    const middle = dated?.columns[3];
    if (middle && weekdays.length > 0 && dated.columns.length >= WEEK) {
      const above =
        weekdays.length === dated.columns.length
          ? weekdays[3]
          : lowest(weekdays, ({ word }) => Math.abs(centreOf(word) - middle.centre));
      middle.weekday = above?.weekday;
    }
    if (header) return { header, others: header.others };
    const mayNameMonths = weekdays.length === 0 && dated && words.length >= dated.columns.length;
    const names = mayNameMonths
      ? words.filter(({ text }) => monthNamed(text.toUpperCase()))
      : weekdays.map(({ word }) => word);
    if (names.length < WEEK) return {};
    return {
      others: words.filter((word) => !names.includes(word)),
      weekdays: !dated && weekdays.length === WEEK ? weekdays : undefined,
    };
  });
  // A last strip may be too short for its weekdays to be known by their order, but has them where the others do.
  for (const [short, full] of remainders) {
    for (const step of [-1, 1]) {
      if (found[full + step]?.others && !headers[full + step] && !headers[short + step])
        found[short + step] = {
          others: divided[short + step]?.filter((word) => word.text.length > 1 && !isCalendarWord(nameOf(word))),
        };
    }
  }
  alignColumns(
    lines.filter((_, index) => !headers[index]),
    splitEach(headers, (header) => (header && header.columns.length !== WEEK ? header : undefined)),
  );
  if (headers.some((header) => header?.columns.length === WEEK))
    centreWeeks(
      lines,
      headers.map((header) => (header && isWeek(header) ? header : undefined)),
      weekdayRows.find(({ length }) => length === WEEK)?.map(({ word }) => word) ?? [],
    );
  return found;
}
