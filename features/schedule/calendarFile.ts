import { ICalCalendar } from 'ical-generator';
import { dutyName, fullTimeText, periodName, showTime, type DisplaySettings, type DutyPeriod } from '@/lib/duty';
import { DAY, MINUTE, utcMidnight, type Instant } from '@/lib/time';

function describe({ first, duties }: DutyPeriod, settings: DisplaySettings): string {
  const line = (label: string, at: Instant | null, iata: string | null) =>
    at ? `${label} ${fullTimeText(showTime(at, iata, settings))}` : [];
  return [
    line(first.reportEstimated ? 'Estimated report' : 'Report', first.reportAt, first.depIata),
    ...duties.flatMap((duty) => [
      line(`${dutyName(duty)} departs`, duty.depAt, duty.depIata),
      line('Arrives', duty.arrAt, duty.arrIata),
    ]),
  ]
    .flat()
    .join('\n');
}

/** An iCalendar file with an event per duty period. Ids are the duties' own, so a later export updates an earlier one. */
export function calendarText(periods: DutyPeriod[], settings: DisplaySettings, now: Instant): string {
  const events = periods.map((period) => ({
    id: `${period.first.id}@crosscheck`,
    sequence: Math.floor(now / MINUTE),
    stamp: new Date(now),
    summary: periodName(period),
    description: describe(period, settings) || undefined,
    allDay: period.reportAt === null,
    start: new Date(period.reportAt ?? utcMidnight(period.date)),
    end: new Date(period.endAt ?? utcMidnight(period.date) + DAY),
  }));
  return new ICalCalendar({ name: 'Crosscheck roster', prodId: '//Crosscheck//Roster//EN', events }).toString();
}
