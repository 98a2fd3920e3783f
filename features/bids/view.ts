import { z } from 'zod';
import { DAY_OFF, DAY_ON, DAY_UNKNOWN, LINE_KINDS, type BidLine } from '@/lib/bids/line';
import { daysBetween, weekdayOf, type DateKey } from '@/lib/time';

export const MEASURES = ['credit', 'daysOff', 'creditPerDay', 'weekendsOff', 'longestBreak'] as const;
export type Measure = (typeof MEASURES)[number];
/** Null where the package does not tell. */
export type Measures = Record<Measure, number | null>;

const limit = z.int().nullable().catch(null);
const texts = z.array(z.string()).catch([]);

/** How a package's lines are sorted and filtered. */
export const viewSchema = z.object({
  sort: z.enum(MEASURES).nullable().catch(null),
  lowestFirst: z.boolean().catch(false),
  datesOff: texts,
  leastHours: limit,
  mostHours: limit,
  leastDaysOff: limit,
  mostDaysOff: limit,
  wanted: texts,
  avoided: texts,
  kinds: z.array(z.enum(LINE_KINDS)).catch([]),
  starred: z.boolean().nullable().catch(null),
});
export type LineView = z.infer<typeof viewSchema>;

export const NO_FILTERS = viewSchema.omit({ sort: true, lowestFirst: true }).parse({});

export function filterCount(view: LineView): number {
  const ranges = [view.leastHours ?? view.mostHours, view.leastDaysOff ?? view.mostDaysOff, view.starred];
  const lists = [view.datesOff, view.wanted, view.avoided, view.kinds];
  return ranges.filter((value) => value !== null).length + lists.filter(({ length }) => length > 0).length;
}

export function measuresOf(
  { creditMinutes, daysOff, days }: Pick<BidLine, 'creditMinutes' | 'daysOff' | 'days'>,
  periodStart: DateKey,
): Measures {
  const known = !days.includes(DAY_UNKNOWN);
  const breaks = days.split(DAY_ON);
  const working = known ? breaks.length - 1 : days.length - (daysOff ?? days.length);
  const firstSaturday = (12 - weekdayOf(periodStart)) % 7;
  const weekends = [...days].filter(
    (_, index) => index % 7 === firstSaturday && days.startsWith(DAY_OFF + DAY_OFF, index),
  );
  return {
    credit: creditMinutes,
    daysOff,
    creditPerDay: creditMinutes && working > 0 ? Math.round(creditMinutes / working) : null,
    weekendsOff: known ? weekends.length : null,
    longestBreak: known ? Math.max(...breaks.map(({ length }) => length)) : null,
  };
}

function within(value: number | null, least: number | null, most: number | null, unit = 1): boolean {
  if (value === null) return least === null && most === null;
  return value >= (least ?? 0) * unit && value <= (most ?? Infinity) * unit;
}

type Listed = Pick<BidLine, 'kind' | 'days' | 'layovers'> & { id: string; measures: Measures };

/** The lines that a view shows, in its order. An unknown never matches, and sorts last in either direction. */
export function applyView<Line extends Listed>(
  lines: Line[],
  view: LineView,
  periodStart: DateKey,
  starredIds: { has(id: string): boolean },
): Line[] {
  const { sort, wanted, avoided, kinds } = view;
  const offDays = view.datesOff.map((date) => daysBetween(periodStart, date));
  const shown = lines.filter(
    ({ id, kind, days, layovers, measures }) =>
      offDays.every((index) => days[index] === DAY_OFF) &&
      within(measures.credit, view.leastHours, view.mostHours, 60) &&
      within(measures.daysOff, view.leastDaysOff, view.mostDaysOff) &&
      (wanted.length === 0 || wanted.some((iata) => layovers?.includes(iata))) &&
      avoided.every((iata) => layovers && !layovers.includes(iata)) &&
      (kinds.length === 0 || kinds.includes(kind)) &&
      (view.starred === null || view.starred === starredIds.has(id)),
  );
  if (!sort) return shown;
  const place = ({ measures: { [sort]: value } }: Line) =>
    value === null ? Number.MAX_SAFE_INTEGER : view.lowestFirst ? value : -value;
  return shown.sort((a, b) => place(a) - place(b));
}
