// An empty date cell may mean "as above", or that the date is missing. The rest of the table tells which.
import type { SettledDate } from '../dates';
import { UNPRINTED_DAY, type Entry } from '../entry';
import { countOf } from '../tokens';

export const NO_DATE_ERROR = 'The row has no date that can be read.';
const EARLIEST_MIDNIGHT_IN_UTC = 11 * 60;

const startsDuty = ({ dep, report }: Entry, above: Entry | undefined) =>
  above?.type !== 'marker' && (!dep || report !== undefined || !above?.dep);

/** A trip's next sector, or a call-out. */
const followsOn = ({ dep, from }: Entry, above: Entry | undefined) =>
  dep && above && (above.to ? above.to === from : above.type !== 'off' && above.type !== 'training');

/** On UTC dates, an evening's flying may share its date with a day off, but a morning's may not. */
const spoilsDayOff = ({ dep, report = dep }: Entry, above: Entry | undefined) =>
  above?.type === 'off' && dep && report && report.minutes < EARLIEST_MIDNIGHT_IN_UTC;

/** Flags a duty that has no date in a table that dates its other rows. */
export function flagMissingDates(entries: Entry[], dates: SettledDate[]): Entry[] {
  if (!entries.some(({ undated }) => undated)) return entries;
  const rows = entries.map((entry, index) => ({ entry, above: entries[index - 1] }));
  const undated = rows.filter(
    ({ entry }) => entry.undated && !entry.error && !entry.unknownCode && entry.type !== 'marker',
  );
  const repeats = countOf(
    rows,
    ({ entry, above }) => !entry.undated && entry.date === above?.date && entry.dep && above.dep,
  );
  const isException =
    undated.every(({ entry, above }) => startsDuty(entry, above) || (above?.undated && above.dep)) &&
    countOf(undated, ({ entry, above }) => startsDuty(entry, above)) <= Math.max(1, entries.length / 8);
  for (const { entry, above } of undated) {
    const starts = startsDuty(entry, above);
    const isMissing =
      repeats >= undated.length || (isException && !followsOn(entry, above)) || spoilsDayOff(entry, above);
    if ((starts && isMissing) || above?.error === NO_DATE_ERROR) {
      const borrowed = dates.find(({ date, text }) => date === entry.date && entry.text.startsWith(text))?.text ?? '';
      Object.assign(entry, { date: null, text: entry.text.slice(borrowed.length).trim(), error: NO_DATE_ERROR });
    } else if (starts && isException && above?.dep) entry.warnings.push(UNPRINTED_DAY);
  }
  return entries;
}
