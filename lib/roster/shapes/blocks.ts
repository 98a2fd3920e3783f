import { lowest } from '../../lists';
import { centreOf } from '../../pdf';
import { daysAfter } from '../dates';
import type { Weekdays } from '../languages';
import { toSheet, type Sheet, type TextLine } from '../sheet';
import { dayMarksIn } from './dayMarks';
import { isHeading } from './headings';
import { toStacks } from './stacks';

const LINES_TO_SEARCH = 20;
const FEWEST_DAYS_APART = 4;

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

/** Cuts pages that are set like a newspaper into their blocks, in reading order. */
export function unfoldBlocks(pages: Sheet[], weekdays: Weekdays): Sheet[] {
  let starts: number[] | undefined;
  return pages.flatMap((page) => {
    const top = page.slice(0, LINES_TO_SEARCH);
    const heading = top.find(isHeading);
    starts ??= heading ? repeatsOf(heading) : top.length > 6 ? laterDateColumns(top, weekdays) : [];
    if (starts.length === 0 || (heading && repeatsOf(heading).length === 0)) return [page];

    const first = heading ? page.indexOf(heading) : top.findIndex(({ tokens }) => tokens[0]?.date ?? tokens[1]?.date);
    const body = page.slice(Math.max(first, 0));
    const words = body.flatMap((line) => line.words);
    // Each block's text starts as far to the left of its heading as the first block's does.
    const margin = lowest(words, ({ left }) => left)?.left ?? 0;
    const origin = heading?.words[0]?.left ?? margin;
    const edges = starts.map((start) => start - (origin - margin));
    const blocks = [-Infinity, ...edges].map((edge, index) => {
      const shift = (starts?.[index - 1] ?? origin) - origin;
      const own = words.filter((word) => centreOf(word) >= edge && centreOf(word) < (edges[index] ?? Infinity));
      return toSheet(own.map((word) => ({ ...word, left: word.left - shift, right: word.right - shift })));
    });
    return [[...page.slice(0, Math.max(first, 0)), ...(blocks[0] ?? [])], ...blocks.slice(1)];
  });
}
