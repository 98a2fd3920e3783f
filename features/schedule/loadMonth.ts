import { loadFindings } from '@/features/limits';
import { loadChecklists } from '@/features/readiness';
import { findLayovers } from '@/lib/duty';
import type { Finding } from '@/lib/limits';
import type { Settings } from '@/lib/settings';
import { monthOf, monthSpan, type MonthKey } from '@/lib/time';
import type { Reader } from '@/services/db';
import { periodsAround } from '@/services/duties';

/** By the id of each period's first duty. */
export interface PeriodMarks {
  findings: Map<string, Finding[]>;
  ready: Set<string>;
}

/** The marks load with the duties, so that the list does not shift after it has scrolled to today. */
export async function loadMonth(db: Reader, month: MonthKey, settings: Settings) {
  const span = monthSpan(month);
  const [around, findings, checklists] = await Promise.all([
    periodsAround(db, span),
    loadFindings(db, span, settings),
    loadChecklists(db, span, settings),
  ]);
  const ready = new Set(checklists.filter(({ left }) => left === 0).map(({ period }) => period.first.id));
  return {
    month,
    periods: around.filter(({ date }) => monthOf(date) === month),
    layovers: findLayovers(around, settings.baseIata),
    marks: { findings, ready },
  };
}
