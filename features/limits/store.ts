import { findingsOf, findingsReach, TOTALS, type Finding } from '@/lib/limits';
import type { Settings } from '@/lib/settings';
import type { DateKey, DateSpan } from '@/lib/time';
import type { Reader } from '@/services/db';
import { periodsAround } from '@/services/duties';
import { standingOf, standingSpan } from './standing';

/** The findings for the periods dated in the span, by the id of each one's first duty. */
export async function loadFindings(db: Reader, span: DateSpan, settings: Settings): Promise<Map<string, Finding[]>> {
  const periods = await periodsAround(db, findingsReach(span, settings));
  const findings = findingsOf(periods, settings);
  return new Map(periods.map((period) => [period.first.id, findings.get(period) ?? []]));
}

/** Null when there are no duties to count. */
export async function loadStanding(db: Reader, today: DateKey, settings: Settings) {
  const periods = await periodsAround(db, findingsReach(standingSpan(today), settings, TOTALS));
  return periods.length > 0 ? standingOf(periods, today, settings) : null;
}
