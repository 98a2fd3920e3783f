import { serveOneCity } from '@/lib/airports';
import { findLayovers, isOnCall, toPeriods, type Duty, type DutyPeriod } from '@/lib/duty';

/**
 * A call-out can last several days. These are the standbys and reserves that the typed flights leave the user
 * away for, and whose reminders would wake them on the layover.
 */
export function displacedBy(typed: Duty[], others: DutyPeriod[], baseIata: string): DutyPeriod[] {
  const work = toPeriods([...typed, ...others.flatMap((other) => other.duties)]).filter((period) => !isOnCall(period));
  const isTyped = ({ duties }: DutyPeriod) => duties.some((duty) => typed.includes(duty));
  const layovers = findLayovers(work, baseIata);
  return others.filter(isOnCall).filter(({ first, date, reportAt }) =>
    layovers.some(({ iata, inbound, outbound }) => {
      if (!outbound || ![inbound, outbound].some(isTyped) || serveOneCity(iata, first.depIata ?? baseIata))
        return false;
      return reportAt
        ? (inbound.reportAt ?? Infinity) < reportAt && reportAt < (outbound.endAt ?? 0)
        : inbound.date < date && date <= outbound.date;
    }),
  );
}
