import { addDays, utcDate, type DateSpan, type Instant } from '@/lib/time';
import { arrivesBy, findVisits, type Visit } from '@/lib/visits';
import type { Reader } from '../db';
import { periodOfDuty, periodsAround } from '../duties';

/** The visits that follow a duty dated in the span, and one that is under way when it begins. */
export async function visitsIn(db: Reader, span: DateSpan, baseIata: string): Promise<Visit[]> {
  // What follows the last period read is not known here, so it must not pass for a visit with no end.
  return findVisits(await periodsAround(db, span), baseIata).filter(({ inbound }) => inbound.date <= span.to);
}

/** The roster dates that reach every visit which is not over. It changes once a day, so a query can depend on it. */
export function datesAhead(now: Instant): DateSpan {
  return { from: addDays(utcDate(now), -3), to: '9999-12-31' };
}

/** The visit that a duty leads to, if it still leads to one. */
export async function visitAfter(db: Reader, dutyId: string, baseIata: string): Promise<Visit | undefined> {
  const date = (await periodOfDuty(db, dutyId))?.date;
  const visits = date ? await visitsIn(db, { from: date, to: date }, baseIata) : [];
  return visits.find((visit) => arrivesBy(visit, dutyId));
}
