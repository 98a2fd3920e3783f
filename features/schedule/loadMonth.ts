import { periodsAround } from '@/services/duties';
import { findLayovers } from '@/lib/duty';
import { monthOf, monthSpan, type MonthKey } from '@/lib/time';
import type { Reader } from '@/services/db';

export async function loadMonth(db: Reader, month: MonthKey, baseIata: string) {
  const around = await periodsAround(db, monthSpan(month));
  return {
    month,
    periods: around.filter(({ date }) => monthOf(date) === month),
    layovers: findLayovers(around, baseIata),
  };
}
