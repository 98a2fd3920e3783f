import { findingsOf, findingsReach, limitedTotals, TOTALS, type Finding, type Stretch } from '@/lib/limits';
import type { Settings } from '@/lib/settings';
import type { DateKey, DateSpan } from '@/lib/time';
import type { Reader } from '@/services/db';
import { periodsAround } from '@/services/duties';
import { standingOf, standingSpan } from './standing';

/** The findings for the periods dated in the span, by the id of each one's first duty. */
export async function loadFindings(db: Reader, span: DateSpan, settings: Settings): Promise<Map<string, Finding[]>> {
  const dutyTotals = limitedTotals(settings).filter(({ kind }) => kind === 'duty');
  const periods = await periodsAround(db, findingsReach(span, settings, dutyTotals));
  const earlierBlock = await db.query<Stretch>(
    "SELECT depAt AS startAt, arrAt AS endAt FROM duties WHERE date >= ? AND date < ? AND type = 'flight' AND arrAt > depAt",
    [findingsReach(span, settings).from, periods[0]?.date ?? span.from],
  );
  const findings = findingsOf(periods, settings, earlierBlock);
  return new Map(periods.map((period) => [period.first.id, findings.get(period) ?? []]));
}

/** Null when there are no duties to count. */
export async function loadStanding(db: Reader, today: DateKey, settings: Settings) {
  const periods = await periodsAround(db, findingsReach(standingSpan(today), settings, TOTALS));
  return periods.length > 0 ? standingOf(periods, today, settings) : null;
}
