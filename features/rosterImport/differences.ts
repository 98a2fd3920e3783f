import { DUTY_TYPE_NAMES, dutyName, markedClock, showTime, type DisplaySettings, type DutyFacts } from '@/lib/duty';
import { dayText, type DateKey, type Instant } from '@/lib/time';
import type { Match } from './plan';

/** Every sector reports where its period starts, and is released where it ends. */
type PeriodEnds = Record<'first' | 'last', DutyFacts>;

function describe(
  duty: DutyFacts,
  date: DateKey,
  { first, last }: PeriodEnds,
  settings: DisplaySettings,
): Record<string, string> {
  const clock = (at: Instant | null, iata: string | null) =>
    at ? markedClock(showTime(at, iata, settings), date) : 'none';
  return {
    Date: dayText(duty.date),
    Type: DUTY_TYPE_NAMES[duty.type],
    Name: duty.flightNo ?? dutyName(duty),
    Code: duty.code ?? 'none',
    Report: `${clock(duty.reportAt, first.depIata)}${duty.reportEstimated ? ' (estimated)' : ''}`,
    Departure: clock(duty.depAt, duty.depIata),
    Arrival: clock(duty.arrAt, duty.arrIata),
    Release: clock(duty.releaseAt, last.arrIata ?? last.depIata),
  };
}

/** A line for each thing that differs, such as "Report 08:10 → 09:10". */
export function differences({ stored, incoming }: Match, ends: PeriodEnds, settings: DisplaySettings): string[] {
  const before = describe(stored, incoming.date, ends, settings);
  return Object.entries(describe(incoming, incoming.date, ends, settings)).flatMap(([name, after]) =>
    after === before[name] ? [] : `${name} ${before[name]} → ${after}`,
  );
}
