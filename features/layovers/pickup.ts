import { z } from 'zod';
import { zoneOf } from '@/lib/airports';
import { dutyName, fullTimeText, showTime, type DisplaySettings, type Layover } from '@/lib/duty';
import { distinct } from '@/lib/lists';
import { addDays, HOUR, parseClock, placeTime, wallTime, type Instant } from '@/lib/time';

export const PICKUP_LEAD = HOUR;
/** Any earlier is a slip, such as 05:30 for half past five in the afternoon. */
const EARLIEST_BEFORE_REPORT = 10 * HOUR;

/** What the user wrote about a layover. */
export interface LayoverPlan {
  dutyId: string;
  hotel: string;
  pickupAt: Instant | null;
  pickupFor: string | null;
  pickupReportAt: Instant | null;
}

export type PlannedLayover = Layover & LayoverPlan;

export const wayOut = ({ iata, outbound }: Layover): string => (outbound ? dutyName(outbound.first) : iata);

/** Why the pickup can no longer be trusted, if the schedule has changed since it was set. */
export function pickupDoubt(layover: PlannedLayover, settings: DisplaySettings): string | undefined {
  const { iata, endAt, pickupFor, pickupReportAt } = layover;
  if (!pickupFor || (pickupFor === wayOut(layover) && pickupReportAt === endAt)) return undefined;
  if (!endAt)
    return pickupReportAt
      ? `It was for ${pickupFor}, which no longer ends this layover.`
      : `It was set for ${pickupFor}.`;
  const time = (at: Instant) => fullTimeText(showTime(at, iata, settings));
  if (!pickupReportAt) return `${wayOut(layover)} is now in your schedule, reporting ${time(endAt)}.`;
  if (pickupFor !== wayOut(layover)) return `${wayOut(layover)} has replaced ${pickupFor}, and reports ${time(endAt)}.`;
  return `Your report moved from ${time(pickupReportAt)} to ${time(endAt)}.`;
}

/** The pickup as long before the report as it was when it was set. */
export function likelyPickup({ endAt, pickupAt, pickupReportAt }: PlannedLayover): Instant | null {
  return pickupAt && endAt && pickupReportAt ? pickupAt + endAt - pickupReportAt : pickupAt;
}

/** Once the report has moved, the bus may come at the old time or at a new one, so both get a reminder. */
export function pickupReminderTimes(layover: PlannedLayover): Instant[] {
  return distinct([layover.pickupAt, likelyPickup(layover)])
    .flatMap((at) => (at && at <= (layover.endAt ?? Infinity) ? at - PICKUP_LEAD : []))
    .sort((a, b) => a - b);
}

/** A typed pickup as an instant: the last such time before the report or, with no report, that time on the date. */
export function pickupFormSchema({ iata, startAt, endAt, overAt }: Layover, settings: DisplaySettings) {
  // The same choice of clock as showTime's, whose label the form prints.
  const zone = (settings.tz === 'local' && zoneOf(iata, settings.airportZones)) || 'UTC';
  const shown = (at: Instant) => fullTimeText(showTime(at, iata, settings));
  return z.object({ date: z.string(), time: z.string() }).transform(({ date, time }, context) => {
    const refuse = (field: string, message: string) => {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    };
    const minutes = parseClock(time);
    if (minutes === null) return refuse('time', 'Enter a 24-hour time, like 0815.');
    if (!endAt && !date) return refuse('date', 'Choose a date.');

    const day = endAt ? wallTime(endAt, zone).date : date;
    const sameDay = placeTime(day, minutes, zone);
    const placed = endAt && sameDay.at > endAt ? placeTime(addDays(day, -1), minutes, zone) : sameDay;
    if (endAt && endAt - placed.at > EARLIEST_BEFORE_REPORT)
      return refuse(
        'time',
        `Enter a time in the ${EARLIEST_BEFORE_REPORT / HOUR} hours before your report. If the duty has moved, edit it first.`,
      );
    if (placed.at < startAt) return refuse('time', `That is before the layover starts, ${shown(startAt)}.`);
    if (placed.at > overAt) return refuse('date', `For a pickup after ${shown(overAt)}, add your next flight first.`);
    return placed;
  });
}
