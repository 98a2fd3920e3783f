import { arrivesBy, findLayovers, type Layover } from '@/lib/duty';
import { addDays, utcDate, type DateSpan, type Instant } from '@/lib/time';
import type { Reader } from '../db';
import { periodOfDuty, periodsAround } from '../duties';

/** The layovers that follow a duty dated in the span, and one that is under way when it begins. */
export async function layoversIn(db: Reader, span: DateSpan, baseIata: string): Promise<Layover[]> {
  // What follows the last period read is not known here, so it must not pass for a layover with no end.
  return findLayovers(await periodsAround(db, span), baseIata).filter(({ inbound }) => inbound.date <= span.to);
}

/** The roster dates that reach every layover which is not over. It changes once a day, so a query can depend on it. */
export function datesAhead(now: Instant): DateSpan {
  return { from: addDays(utcDate(now), -3), to: '9999-12-31' };
}

/** The layover that a duty leads to, if it still leads to one. */
export async function layoverReachedBy(db: Reader, dutyId: string, baseIata: string): Promise<Layover | undefined> {
  const date = (await periodOfDuty(db, dutyId))?.date;
  const layovers = date ? await layoversIn(db, { from: date, to: date }, baseIata) : [];
  return layovers.find((layover) => arrivesBy(layover, dutyId));
}
