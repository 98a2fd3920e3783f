import { groupBy, lowest } from '../lists';
import { inSpan, type DateKey, type DateSpan } from '../time';
import type { Day } from './days';

/** Whether a day is off, given that the night before it was or was not spent away. */
export type OffRule = (day: Day, away: boolean) => boolean;

const marked: OffRule = ({ shows }) => shows === 'off';
const blank: OffRule = ({ shows }) => shows === 'blank';
const dashed: OffRule = ({ shows }) => shows === 'dash';

/** The ways in which packages show a day off, commonest first. */
const RULES: OffRule[] = [
  marked,
  blank,
  dashed,
  (day, away) => marked(day, away) || (blank(day, away) && !away),
  (day, away) => marked(day, away) || (dashed(day, away) && !away),
];

const MOST_CODES = 4;

/** A package may have a mark of its own, which will be among its commonest. */
function ownMarks(lines: Evidence[]): OffRule[] {
  const codes = lines.flatMap(({ days }) => days.filter(({ shows, tokens }) => shows !== 'trip' && tokens.length > 0));
  return [...groupBy(codes, ({ tokens }) => tokens.join())]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MOST_CODES)
    .map(
      ([code]) =>
        ({ tokens }) =>
          tokens.join() === code,
    );
}

export interface Evidence {
  days: Day[];
  daysOff: number | null;
  /** Its days stand in a grid, so an empty one was left empty on purpose. */
  gridded: boolean;
}

export function datesOff(days: Day[], rule: OffRule, period: DateSpan, base: string): DateKey[] {
  return days
    .filter((day, index) => inSpan(day.date, period) && rule(day, (days[index - 1]?.airports.at(-1) ?? base) !== base))
    .map(({ date }) => date);
}

/**
 * The rule under which most lines have the days off that their totals say, and how many do. There is none where the
 * days cannot be told, as when only the first day of each trip is printed.
 */
export function chooseOffRule(
  lines: Evidence[],
  period: DateSpan,
  base: string,
  timeline: boolean,
): { rule?: OffRule; agreeing: number } {
  // A bar's length is not in the text, so only marks can tell the days off between bars.
  const marking = lines.filter(({ days }) => days.some(({ shows }) => shows === 'off'));
  if (timeline && marking.length <= lines.length / 2) return { agreeing: 0 };
  const totalled = lines.filter(({ daysOff, days }) => daysOff && days.length > 0);
  const scored = [...RULES, ...ownMarks(totalled)].map((rule) => ({
    rule,
    agreeing: totalled.filter(({ days, daysOff }) => datesOff(days, rule, period, base).length === daysOff).length,
  }));
  const best = lowest(scored, ({ agreeing }) => -agreeing);
  if (best && best.agreeing > totalled.length / 2) return best;

  const shown = new Set(
    lines.flatMap(({ days }) => days.filter(({ date }) => inSpan(date, period)).map(({ shows }) => shows)),
  );
  if (shown.has('off')) return { rule: marked, agreeing: 0 };
  const everyDayShown =
    !shown.has('trip') ||
    shown.has('dash') ||
    lines.some(({ days }) => days.some(({ airports }) => airports.includes(base)));
  if (totalled.length > 0 || !everyDayShown || !lines.some(({ gridded }) => gridded)) return { agreeing: 0 };
  return { rule: shown.has('blank') ? RULES[3] : RULES[4], agreeing: 0 };
}
