import { sumOf } from '@/lib/lists';
import { counted } from '@/lib/text';
import { DAY, HOUR, MINUTE, type Instant } from '@/lib/time';
import type { RowCounts } from './tables';

/** The tables that a user would know by name. Any other counts under "Other records". */
export const TABLE_LABELS: Record<string, string> = {
  duties: 'Duties',
  briefings: 'Briefings',
  crewDocuments: 'Crew documents',
  manualDocs: 'Manuals',
  layoverBudgets: 'Layover budgets',
  expenses: 'Expenses',
  wellnessEntries: 'Wellness check-ins',
  bidLines: 'Bid lines',
  cards: 'Flashcards',
};

/** One line for each kind of thing that either side has. */
export function compareCounts(before: RowCounts, after: RowCounts) {
  const others = Object.keys(after).filter((table) => !(table in TABLE_LABELS));
  const kinds = Object.entries(TABLE_LABELS).map(([table, label]) => ({ label, tables: [table] }));
  return [...kinds, { label: 'Other records', tables: others }]
    .map(({ label, tables }) => ({
      label,
      before: sumOf(tables, (table) => before[table] ?? 0),
      after: sumOf(tables, (table) => after[table] ?? 0),
    }))
    .filter((line) => line.before + line.after > 0);
}

/** "just now", "5 hours ago" or "40 days ago". */
export function ageText(at: Instant, now: Instant): string {
  const age = now - at;
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${counted(Math.floor(age / MINUTE), 'minute')} ago`;
  return age < DAY ? `${counted(Math.floor(age / HOUR), 'hour')} ago` : `${counted(Math.floor(age / DAY), 'day')} ago`;
}
