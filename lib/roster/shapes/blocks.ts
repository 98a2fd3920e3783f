import { lowest } from '../../lists';
import { centreOf, type Word } from '../../pdf';
import { daysAfter } from '../dates';
import { airportZone } from '../flightTime';
import type { Weekdays } from '../languages';
import { toSheet, type Sheet, type TextLine } from '../sheet';
import { countOf, looksLikeSector, opensCell } from '../tokens';
import { DUTY_CODES, lookUp } from '../vocabulary';
import { dayMarksIn } from './dayMarks';
import { isHeading } from './headings';
import { holdsFlying, LONGEST_BREAK } from './sections';
import { toStacks } from './stacks';

const LINES_TO_SEARCH = 20;
const FEWEST_DAYS_APART = 4;
const FEWEST_LISTED_DAYS = 28;

const moved = ({ text, left, right, y, size }: Word, by: number): Word => ({
  text,
  left: left + by,
  right: right + by,
  y,
  size,
});

/** Where a heading row starts over. */
function repeatsOf({ words }: TextLine): number[] {
  const opening = words.slice(0, 3);
  return words
    .filter((_, start) => start > 0 && opening.every(({ text }, index) => words[start + index]?.text === text))
    .map(({ left }) => left);
}

/** Where a second run of days stands beside the first, each with duties of its own. */
function laterDateColumns(lines: TextLine[], weekdays: Weekdays): number[] {
  const later = lines.flatMap(({ tokens }) => {
    if (countOf(tokens, ({ date }) => date) < 2) return [];
    const marks = dayMarksIn(tokens, weekdays).filter(({ sure }) => sure);
    return marks.filter(({ date, token }, index) => {
      const before = marks[index - 1];
      if (!before || token === tokens.at(-1) || tokens.indexOf(token) - tokens.indexOf(before.token) < 2) return false;
      const apart = daysAfter(before.date, date);
      return apart >= FEWEST_DAYS_APART && apart < 28;
    });
  });
  return toStacks(later, (mark) => mark).flatMap(({ left, items }) => (items.length >= lines.length / 3 ? left : []));
}

/** Where days of several lines run down the page and go on at its top, so that their dates are seldom level. */
function laterDayLists(page: Sheet, weekdays: Weekdays): number[] {
  const hasLaterDate = ({ tokens }: TextLine) =>
    countOf(tokens, ({ date }) => date) > 1 || tokens.some(({ date }, at) => date && at > 1);
  if (countOf(page, hasLaterDate) < 2) return [];
  const openings = page.flatMap(({ tokens }) =>
    dayMarksIn(tokens, weekdays).filter(
      ({ sure, left }) => sure && tokens.some((token) => token.left === left && opensCell(token)),
    ),
  );
  const lists = toStacks(
    openings.map((mark, order) => ({ mark, order })),
    ({ mark }) => mark,
  )
    .filter(({ items }) => items.length > 1)
    .map(({ left, items }) => ({ left, items: items.sort((a, b) => a.order - b.order) }));
  const days = lists.flatMap(({ items }) => items.map(({ mark }) => mark.date));
  const steps = days.map((date, index) => daysAfter(days[index - 1] ?? date, date));
  // The columns of a calendar step by weeks, and a table's second column of dates repeats the first.
  const isOneRun =
    steps.every((step) => step <= LONGEST_BREAK) &&
    countOf(steps, (step) => step < FEWEST_DAYS_APART) > days.length * 0.7 &&
    new Set(days.map(({ day }) => day)).size > days.length * 0.8 &&
    lists.every(({ items }) => (items[0]?.order ?? 0) < 2 * lists.length);
  return isOneRun ? lists.slice(1).map(({ left }) => left) : [];
}

/**
 * Trip sheets may have a list of the month's days down the side, out of step with the trips. Only its ground duties say
 * anything new, and each is put before the first trip that starts after it.
 */
function mergeSideList([page = [], ...laterPages]: Sheet[], weekdays: Weekdays): Sheet[] | undefined {
  if (page.length < FEWEST_LISTED_DAYS) return undefined;
  const margin = Math.min(...page.slice(0, LINES_TO_SEARCH).map(({ words, size }) => (words[0]?.left ?? 0) + 2 * size));
  const opensHeading = (line: TextLine) =>
    line.words.find(
      (word, index) =>
        word.left > margin &&
        index < 6 &&
        /^(?:DY|DAY|DATE)$/i.test(word.text) &&
        toSheet(line.words.slice(index)).some(isHeading),
    );
  const heading = page.slice(0, LINES_TO_SEARCH).map(opensHeading).find(Boolean);
  const edge = heading ? heading.left - heading.size : 0;
  if (!heading || countOf(page, ({ words }) => (words[1]?.right ?? edge) < edge) < FEWEST_LISTED_DAYS) return undefined;
  const words = page.flatMap((line) => line.words);
  const shift = edge + heading.size - (lowest(words, ({ left }) => left)?.left ?? 0);
  const dayOn = ({ tokens }: TextLine) => dayMarksIn(tokens, weekdays).find(({ sure }) => sure)?.date.day ?? 0;
  const list = toSheet(words.filter(({ left }) => left < edge).map((word) => moved(word, shift))).filter(dayOn);
  const top = (list[0]?.y ?? 0) - heading.size / 2;
  const trips = toSheet(words.filter(({ left, y }) => left >= edge || y < top));
  if (list.length < FEWEST_LISTED_DAYS || !trips.some((line) => dayOn(line) && looksLikeSector(line.tokens)))
    return undefined;

  const isGround = ({ tokens }: TextLine) => {
    const code = tokens.find(({ text, date }) => !date && !weekdays.has(text));
    return code?.kind === 'word' && (!airportZone(code.text) || lookUp(DUTY_CODES, code.text));
  };
  const waiting = list.filter(isGround);
  const sheets: Sheet[] = [];
  for (const sheet of [trips, ...laterPages]) {
    sheets.push([]);
    for (const line of sheet) {
      const day = sheet === trips && line.y < top ? 0 : dayOn(line);
      while (waiting[0] && dayOn(waiting[0]) < day) sheets.push(waiting.splice(0, 1), []);
      sheets.at(-1)?.push(line);
    }
  }
  return [...sheets, waiting];
}

/** Cuts pages that are set like a newspaper into their blocks, in reading order. */
export function unfoldBlocks(pages: Sheet[], weekdays: Weekdays): Sheet[] {
  const merged = mergeSideList(pages, weekdays);
  if (merged) return merged;
  let starts: number[] | undefined;
  return pages.flatMap((page) => {
    const top = page.slice(0, LINES_TO_SEARCH);
    const heading = top.find(isHeading);
    if (!starts && !heading && top.length > 6) {
      starts = laterDateColumns(top, weekdays);
      if (starts.length === 0) starts = laterDayLists(page, weekdays);
    }
    starts ??= heading ? repeatsOf(heading) : [];
    if (starts.length === 0 || (heading && repeatsOf(heading).length === 0)) return [page];

    const first = heading
      ? page.indexOf(heading)
      : top.findIndex((line) => line.tokens[0]?.date ?? line.tokens[1]?.date ?? holdsFlying(line));
    const body = page.slice(Math.max(first, 0));
    const words: Word[] = [];
    for (const line of body) words.push(...line.words);
    // Each block's text starts as far to the left of its heading as the first block's does.
    const margin = lowest(words, ({ left }) => left)?.left ?? 0;
    const origin = heading?.words[0]?.left ?? margin;
    const edges = starts.map((start) => start - (origin - margin));
    const blocks = [-Infinity, ...edges].map((edge, index) => {
      const shift = (starts?.[index - 1] ?? origin) - origin;
      const own = words.filter((word) => centreOf(word) >= edge && centreOf(word) < (edges[index] ?? Infinity));
      return toSheet(own.map((word) => moved(word, -shift)));
    });
    return [[...page.slice(0, Math.max(first, 0)), ...(blocks[0] ?? [])], ...blocks.slice(1)];
  });
}
