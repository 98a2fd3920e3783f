import { lowest, sumOf } from '../lists';
import { centreOf, gapBetween, startsCell, type Line, type Word } from '../pdf';
import { fold } from '../text';
import { twoDigits } from '../time';
import { abbreviates, findDates, monthNamed, readingsOf } from './dates';
import { piecesOf, splitEach } from './pieces';

export interface DayColumn {
  word: Word;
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

const WEEK = 7;
/** Fewer day numbers than this, only a space apart, are a list of dates. */
const LONGEST_LIST = 20;

const DAY_NUMBERS = new Map(
  Array.from({ length: 31 }, (_, index) => index + 1).flatMap((day) => [
    [String(day), day],
    [twoDigits(day), day],
  ]),
);

export const follows = (before: number, day: number): boolean =>
  before <= 31 && (day === before + 1 || (day === 1 && before >= 28));

export const isWeek = ({ columns }: DayHeader): boolean => columns.length <= WEEK;

/** "14:15" is two days in a header, and "78:30" is not. */
function divide(word: Word): Word | Word[] {
  if (!word.text.includes(':') && !word.text.includes('|')) return word;
  const [, before, after] = /^(\d+):(\d+)$/.exec(word.text) ?? [];
  return before && !follows(Number(before), Number(after)) ? word : piecesOf(word, /[^:|]+/g);
}

function asDays(word: Word): DayColumn | DayColumn[] | undefined {
  const [bare, centre] = [DAY_NUMBERS.get(word.text), centreOf(word)];
  if (bare) return { word, centre, day: bare };
  if (!/^(\d\d?-?[A-Za-z]{2,3}|[A-Za-z]{2,3}-?\d\d?|\d+([-/]\d+){1,2})$/.test(word.text)) {
    const day = DAY_NUMBERS.get(word.text.replace(/^[MTWFS]|[MTWFS]$/g, ''));
    return day ? { word, centre, day } : undefined;
  }
  return findDates(fold(word.text))
    .flatMap(readingsOf)
    .map(({ day, month }) => ({ word, centre, day, month }));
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

function toHeader(line: Line, words: Word[], run: DayColumn[], pitch: number): DayHeader {
  const taken = new Set(run.map(({ word }) => word));
  const rest = words.filter((word) => !taken.has(word));
  const weekdays = weekdaysIn(rest).map(({ word }) => word);
  const names = rest.filter(
    (word) =>
      weekdays.includes(word) || ((/[a-z]/.test(word.text) || run.length > WEEK) && monthNamed(fold(word.text))),
  );
  for (const name of names) {
    const owner = lowest(run, ({ word }) => gapBetween(word, name));
    if (!owner || gapBetween(owner.word, name) > name.size) continue;
    owner.centre = (Math.min(name.left, owner.word.left) + Math.max(name.right, owner.word.right)) / 2;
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
  const days = splitEach(words, asDays);
  let run: DayColumn[] = [];
  for (let start = 0; start + Math.max(run.length + 1, WEEK) <= days.length; start++) {
    const found = runFrom(days, start);
    if (found.length > run.length) run = found;
  }
  const [first, second, last] = [run[0], run[1], run.at(-1)];
  if (!first || !second || !last || run.length < WEEK) return undefined;
  const between = words.slice(words.indexOf(first.word), words.indexOf(last.word) + 1);
  const spaced =
    between.some((word, index) => startsCell(between[index - 1] ?? word, word)) ||
    line.words.some(({ text }) => text.includes('|'));
  if (!spaced && run.length < LONGEST_LIST) return undefined;
  return toHeader(line, words, run, (last.centre - first.centre) / (run.length - 1));
}

/** The short week that comes before (-1) or after (1) a full one in a calendar. */
function shortWeek(line: Line, full: DayHeader, step: number): DayHeader | undefined {
  const words = splitEach(line.words, divide);
  const days = splitEach(words, asDays);
  const slots = step > 0 ? full.columns : [...full.columns].reverse();
  const run: DayColumn[] = [];
  for (const { centre } of slots) {
    const known = (run.at(-1) ?? slots.at(-1))?.day ?? 0;
    const next = days.find(
      ({ day, word }) =>
        Math.abs(centreOf(word) - centre) < word.size && (step > 0 ? follows(known, day) : follows(day, known)),
    );
    if (!next) break;
    run.push(next);
  }
  return run.length > 0 ? toHeader(line, words, step > 0 ? run : run.reverse(), full.pitch) : undefined;
}

/** The longest run of a week or more of weekday names, which must hold a Wednesday. */
function weekdaysIn(words: Word[]): { word: Word; weekday: number }[] {
  if (words.length < WEEK || !words.some(({ text }) => /^w(e|\.?$)/i.test(text))) return [];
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

/** The middle of a day's box, if its number stands in the middle, at the left or at the right. */
const PLACES: ((column: DayColumn, pitch: number) => number)[] = [
  ({ centre }) => centre,
  ({ word }, pitch) => word.left - word.size / 4 + pitch / 2,
  ({ word }, pitch) => word.right + word.size / 4 - pitch / 2,
];

/** A calendar's day numbers may stand in a corner of their boxes, so move the columns to where the text fits them. */
function centreWeeks(lines: Line[], headers: (DayHeader | undefined)[], weekdays: Word[]): void {
  const weeks = headers.flatMap((header, index) => (header && isWeek(header) ? { header, index } : []));
  const misfits = (place: (typeof PLACES)[number]) =>
    sumOf(weeks, (week) => {
      const { columns, pitch, others } = week.header;
      const next = weeks[weeks.indexOf(week) + 1];
      const inside = next && next.header.columns[0]?.day === (columns.at(-1)?.day ?? 0) + 1;
      const words = [
        ...others,
        ...(columns.length === WEEK ? weekdays : []),
        ...lines.slice(week.index + 1, inside ? next.index : 0).flatMap((line) => line.words),
      ];
      const fits = (word: Word, centre: number) => word.left > centre - pitch / 2 && word.right < centre + pitch / 2;
      return words.filter((word) => !columns.some((column) => fits(word, place(column, pitch)))).length;
    });
  const place = lowest(PLACES, misfits);
  for (const { header } of weeks)
    for (const column of header.columns) column.centre = place?.(column, header.pitch) ?? 0;
}

/** For each line of a page: the day header that it is, or what is left of it if it names the weekdays or months. */
export function findDayHeaders(lines: Line[]): { header?: DayHeader; others?: Word[] }[] {
  const divided = lines.map(({ words }) => (words.length < 4 ? words : splitEach(words, divide)));
  const headers = lines.map((line, index) =>
    (divided[index]?.length ?? 0) < WEEK ? undefined : fullHeader(line, divided[index] ?? []),
  );
  [...headers].forEach((full, index) => {
    if (!full || !isWeek(full)) return;
    for (const step of [-1, 1]) {
      for (let at = index + step, line; (line = lines[at]) && !headers[at]; at += step) {
        if ((headers[at] = shortWeek(line, full, step))) break;
      }
    }
  });

  const weekdayRows = divided.map(weekdaysIn);
  const found = weekdayRows.map((weekdays, index) => {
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
    return names.length >= WEEK ? { others: words.filter((word) => !names.includes(word)) } : {};
  });
  centreWeeks(lines, headers, weekdayRows.find(({ length }) => length === WEEK)?.map(({ word }) => word) ?? []);
  return found;
}
