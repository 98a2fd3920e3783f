import { periodsAfter } from '@/services/duties';
import { isSector, periodName, showTime, type DisplaySettings } from '@/lib/duty';
import { dotted } from '@/lib/text';
import { dayText, HOUR, MINUTE, type Instant } from '@/lib/time';
import type { Reader } from '@/services/db';
import type { AlertText, ScheduledAlert } from '@/services/reminders';

export type PlannedAlert = ScheduledAlert & AlertText;

/** Gives the alerts that one feature wants. Past ones are dropped afterwards. */
export type AlertSource = (db: Reader, now: Instant, settings: DisplaySettings) => Promise<PlannedAlert[]>;

export const REPORT_LEADS = [2 * HOUR, 30 * MINUTE];

/** iOS keeps only the last 64 that were added. */
const MOST_ALERTS = 60;

export const reportAlerts: AlertSource = async (db, now, settings) => {
  // A standby and the flight it turns into can share a report time, and need one pair of alerts.
  const byReport = new Map((await periodsAfter(db, now, MOST_ALERTS)).map((period) => [period.reportAt ?? 0, period]));
  return [...byReport].flatMap(([reportAt, period]) => {
    const { first } = period;
    const { date, clock, zoneLabel } = showTime(reportAt, first.depIata, settings);
    const title = `${isSector(first) ? 'Report' : 'Start'} at ${clock} ${zoneLabel}${first.reportEstimated ? ' (estimated)' : ''}`;
    const body = dotted(dayText(date), first.flightNo, periodName(period));
    return REPORT_LEADS.map((lead) => ({ dutyId: first.id, fireAt: reportAt - lead, title, body }));
  });
};

/** The soonest alerts of all sources that the phone can hold. */
export async function planAlerts(
  sources: AlertSource[],
  db: Reader,
  now: Instant,
  settings: DisplaySettings,
): Promise<PlannedAlert[]> {
  const alerts = await Promise.all(sources.map((source) => source(db, now, settings)));
  return alerts
    .flat()
    .filter(({ fireAt }) => fireAt > now)
    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, MOST_ALERTS);
}
