import { showTime, type DisplaySettings, type DutyPeriod } from '@/lib/duty';
import { addDays, datesIn, widenSpan, type DateKey } from '@/lib/time';
import { upsertRows, type Database, type Reader } from '@/services/db';
import { periodsAround } from '@/services/duties';
import { fatigueOf, type CheckIn, type WellnessEntry } from './fatigue';

export const HISTORY_DAYS = 14;

export interface WellnessDay {
  date: DateKey;
  entry?: WellnessEntry;
  worked: boolean;
}

export async function loadEntry(db: Reader, date: DateKey): Promise<WellnessEntry | null> {
  return (await db.query<WellnessEntry>('SELECT * FROM wellnessEntries WHERE date = ?', [date]))[0] ?? null;
}

/** A day has one check-in, so this replaces any earlier one. */
export function saveCheckIn(database: Database, date: DateKey, checkIn: CheckIn): Promise<void> {
  return database.transaction((tx) => upsertRows(tx, 'wellnessEntries', [{ date, ...checkIn, ...fatigueOf(checkIn) }]));
}

/** A night flight is work on both of its dates. */
function datesWorked({ first, last, date, reportAt, endAt }: DutyPeriod, settings: DisplaySettings): DateKey[] {
  if (!reportAt || !endAt) return first.type === 'off' ? [] : [date];
  const lastMoment = Math.max(reportAt, endAt - 1);
  return [
    showTime(reportAt, first.depIata, settings).date,
    showTime(lastMoment, last.arrIata ?? last.depIata, settings).date,
  ];
}

/** The last fortnight, ending with today. */
export async function loadFortnight(db: Reader, today: DateKey, settings: DisplaySettings): Promise<WellnessDay[]> {
  const span = { from: addDays(today, 1 - HISTORY_DAYS), to: today };
  const [entries, periods] = await Promise.all([
    db.query<WellnessEntry>('SELECT * FROM wellnessEntries WHERE date BETWEEN ? AND ?', [span.from, span.to]),
    periodsAround(db, widenSpan(span, 1)),
  ]);
  const worked = new Set(periods.flatMap((period) => datesWorked(period, settings)));
  return datesIn(span).map((date) => ({
    date,
    entry: entries.find((entry) => entry.date === date),
    worked: worked.has(date),
  }));
}
