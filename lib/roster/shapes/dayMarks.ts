import type { Extent } from '../../pdf';
import { withWeekday, type PrintedDate } from '../dates';
import type { Weekdays } from '../languages';
import { countOf, tokenize, type Token } from '../tokens';

/** Something on a line that may name a day. Its extent includes a weekday printed before it. */
export interface DayMark extends Extent {
  token: Token;
  date: PrintedDate;
  /** It has a month or a weekday, so it is not just a number. */
  sure: boolean;
}

export function dayMarksIn(tokens: Token[], weekdays: Weekdays): DayMark[] {
  const marks: DayMark[] = [];
  tokens.forEach((token, index) => {
    const { kind, date, text, printed, right } = token;
    if (!date || kind === 'reference') return;
    const glued = kind === 'flight' || kind === 'word';
    const weekday = glued ? weekdays.get(text.replace(/\d+/, '')) : undefined;
    if (glued && weekday === undefined) return;
    const before = tokens[index - 1];
    const named = before && weekdays.has(before.text);
    const sure =
      kind === 'date' ||
      glued ||
      named ||
      (weekdays.has(tokens[index + 1]?.text ?? '') && tokens[index + 2]?.kind !== 'date');
    marks.push({ token, date: withWeekday(date, weekday, printed), sure, left: (named ? before : token).left, right });
  });
  return marks;
}

/**
 * A file spells its dates alike, so a rare month or year is something else: "MAR 2" a Tuesday, "12 SEP" a course,
 * "04DEC 2035" a time. This cuts such dates back, and gives the tokens that each had swallowed.
 */
export function trimDates(marks: DayMark[], weekdays: Weekdays, compactTimes = true): Map<DayMark, Token[]> {
  const rareMonths = countOf(marks, ({ date }) => date.month) < marks.length / 2;
  const rareYears = compactTimes && countOf(marks, ({ date }) => date.year) < marks.length / 2;
  const withWeekdays = countOf(marks, ({ sure }) => sure) > marks.length / 2;
  const freed = new Map<DayMark, Token[]>();
  for (const mark of marks) {
    const { date, token } = mark;
    const swallowedYear = date.year && rareYears ? /[^,] (\d+)$/.exec(token.printed)?.[1] : undefined;
    let tail: string | undefined;
    if (rareMonths && date.month) {
      const isTuesday = weekdays.has('MAR') && /MAR(?![A-Z])/.test(token.text) && withWeekdays;
      tail = isTuesday ? swallowedYear : /^\d+(?:\t(.+)| (SEP.*))/.exec(token.printed)?.slice(1).join('');
      if (isTuesday || tail) date.month = date.year = undefined;
    } else if (rareYears && date.year) {
      tail = swallowedYear;
      if (tail) date.year = undefined;
    }
    if (!tail) continue;
    const left = token.right - ((token.right - token.left) * tail.length) / token.text.length;
    freed.set(mark, tokenize([{ text: tail, left, right: token.right, y: 0, size: 1 }]));
    date.text = date.text.slice(0, -tail.length).trim();
  }
  return freed;
}
