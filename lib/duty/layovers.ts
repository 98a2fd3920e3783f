import { serveOneCity } from '../airports';
import { DAY, utcDate, type DateKey, type Instant } from '../time';
import type { Duty, DutyFacts } from './duty';
import type { DutyPeriod } from './periods';

/** A stay away from the base's city. It has no end while its way out is not in the schedule, as at the end of a roster. */
export interface Layover<T extends DutyFacts = Duty> {
  iata: string;
  startAt: Instant;
  endAt: Instant | null;
  /** The end, or without one the latest that the stay is taken to last. */
  overAt: Instant;
  inbound: DutyPeriod<T>;
  outbound: DutyPeriod<T> | null;
}

export const LONGEST_LAYOVER_DAYS = 7;

export function findLayovers<T extends DutyFacts>(periods: readonly DutyPeriod<T>[], baseIata: string): Layover<T>[] {
  const timed = periods.filter(({ reportAt }) => reportAt !== null);
  return timed.flatMap((inbound, index): Layover<T> | [] => {
    const next = timed[index + 1];
    const iata = inbound.last.arrIata ?? inbound.last.depIata;
    const [startAt, nextAt] = [inbound.endAt, next?.reportAt ?? Infinity];
    if (!iata || !startAt || nextAt <= startAt || serveOneCity(iata, baseIata)) return [];
    if (next && serveOneCity(iata, next.first.depIata ?? baseIata))
      return { iata, startAt, endAt: nextAt, overAt: nextAt, inbound, outbound: next };

    // Nobody stays on after a course in another town when their next duty is somewhere else.
    if (next && !inbound.last.arrIata) return [];
    const overAt = Math.min(nextAt, startAt + LONGEST_LAYOVER_DAYS * DAY);
    return { iata, startAt, endAt: null, overAt, inbound, outbound: null };
  });
}

/** The layover that takes up a roster date. One that is under way with no end is known to last until `today`. */
export function layoverOver(date: DateKey, layovers: readonly Layover[], today?: DateKey): Layover | undefined {
  return layovers.find(
    ({ inbound, outbound, overAt }) =>
      inbound.date < date && (outbound ? date < outbound.date : today && date <= today && today < utcDate(overAt)),
  );
}

export const arrivesBy = ({ inbound }: Layover, dutyId: string | null): boolean =>
  inbound.duties.some(({ id }) => id === dutyId);
