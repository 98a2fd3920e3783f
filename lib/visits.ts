import { serveOneCity } from './airports';
import { findLayovers, type DutyPeriod, type Layover } from './duty';
import { DAY, type Instant } from './time';

/** A layover, or an arrival away from base whose way out is not in the schedule, as at the end of a roster. */
export interface Visit extends Omit<Layover, 'endAt' | 'outbound'> {
  endAt: Instant | null;
  outbound: DutyPeriod | null;
  /** The end, or without one the latest that the stay is taken to last. */
  overAt: Instant;
}

const LONGEST_OPEN_VISIT = 7 * DAY;

export function findVisits(periods: readonly DutyPeriod[], baseIata: string): Visit[] {
  const timed = periods.filter(({ reportAt }) => reportAt !== null);
  return timed.flatMap((inbound, index): Visit | [] => {
    const [layover] = findLayovers(timed.slice(index, index + 2), baseIata);
    if (layover) return { ...layover, overAt: layover.endAt };

    const iata = inbound.last.arrIata ?? inbound.last.depIata;
    const startAt = inbound.endAt;
    const nextReportAt = timed[index + 1]?.reportAt;
    if (!iata || !startAt || serveOneCity(iata, baseIata)) return [];
    // Nobody stays on after a course in another town when their next duty is somewhere else.
    if (nextReportAt && (nextReportAt <= startAt || !inbound.last.arrIata)) return [];
    const overAt = Math.min(nextReportAt ?? Infinity, startAt + LONGEST_OPEN_VISIT);
    return { iata, startAt, endAt: null, overAt, inbound, outbound: null };
  });
}

export const arrivesBy = ({ inbound }: Visit, dutyId: string | null): boolean =>
  inbound.duties.some(({ id }) => id === dutyId);
