// Rows that give a whole duty's report and release, away from the place where the resolver expects them.
import { groupBy } from '../../lists';
import { addDays, type DateKey } from '../../time';
import type { Clock, Entry } from '../entry';
import { minutesFrom } from '../flightTime';
import { DUTY_SPAN } from '../vocabulary';
import { carrierOf, type Habits } from './habits';
import { LONGEST_BRIEFING, SHORTEST_BRIEFING } from './rowTimes';

export const movedTo = (date: DateKey, clock: Clock | undefined): Clock | undefined => clock && { ...clock, date };

const isBareSector = (entry: Entry | undefined) => entry?.dep && !entry.report;

/** Where a line under each duty sums up its report and release, moves that line above the duty's sectors. */
function withSummariesFirst(entries: Entry[]): Entry[] {
  const spansDuty = ({ type, report, release }: Entry) => type === 'marker' && report && release;
  const first = entries.findIndex(spansDuty);
  if (
    !isBareSector(entries[first - 1]) ||
    !entries.every((entry, index) => !spansDuty(entry) || (entry.undated && entries[index - 1]?.to))
  )
    return entries;
  const ordered: Entry[] = [];
  let start = 0;
  for (const entry of entries) {
    const opening = spansDuty(entry) ? ordered[start] : undefined;
    if (opening?.date) {
      const { date, undated } = opening;
      ordered.splice(start, 0, {
        ...entry,
        date,
        undated,
        report: movedTo(date, entry.report),
        release: movedTo(date, entry.release),
      });
    } else ordered.push(entry);
    if (!isBareSector(entry)) start = ordered.length;
  }
  return ordered;
}

/** It has a start and an end, and is named as a trip rather than as a flight. */
function maySpan({ type, flightNo, error, text, report, dep, arr, release }: Entry, { carriers }: Habits): boolean {
  if (type !== 'flight' || !(report ? release && !dep : dep && arr)) return false;
  if (!flightNo || (error && !carriers.has(carrierOf(flightNo)))) return true;
  const words = text.toUpperCase().split(' ');
  return DUTY_SPAN.test(words[words.indexOf(flightNo) - 1] ?? '');
}

/** A trip's own row, above its sectors or in a table of its own, becomes their report and release. */
export function withSpansFirst(entries: Entry[], habits: Habits): Entry[] {
  if (entries.some(({ type, dep, report, release }) => report && (dep ?? (type === 'marker' && !release))))
    return entries;
  const spans = new Set(entries.filter((entry) => maySpan(entry, habits)));
  if (spans.size === 0) return withSummariesFirst(entries);
  const sectors = groupBy(
    entries.filter((entry) => isBareSector(entry) && !spans.has(entry)),
    ({ date }) => date,
  );
  const replacements = new Map<Entry, Entry[]>();
  for (const span of spans) {
    const { date, text, warnings, from, report = span.dep, release = span.arr } = span;
    if (!date || !report) continue;
    const startsIt = (sector: Entry) =>
      sector.dep &&
      !replacements.has(sector) &&
      (from ?? sector.from) === sector.from &&
      (sector.date === date || sector.dep.minutes < report.minutes) &&
      minutesFrom(report.minutes + SHORTEST_BRIEFING, sector.dep.minutes) <= LONGEST_BRIEFING;
    const first = sectors.get(date)?.find(startsIt) ?? sectors.get(addDays(date, 1))?.find(startsIt);
    if (first)
      replacements.set(span, []).set(first, [{ type: 'marker', date, text, warnings, report, release }, first]);
  }
  return entries.flatMap((entry) => replacements.get(entry) ?? entry);
}
