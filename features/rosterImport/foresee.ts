import { isSector, toPeriods, type DutyFacts, type DutyPeriod } from '@/lib/duty';
import { findingsOf, findingsReach, type Finding } from '@/lib/limits';
import type { Settings } from '@/lib/settings';
import { addDays, type DateSpan } from '@/lib/time';
import type { ImportPlan } from './plan';

/** Longer than any airline publishes ahead. */
const KNOCK_ON_DAYS = 90;

/** The dates whose duties a roster's rests and totals depend on, or bear on. */
export const contextOf = ({ from, to }: DateSpan, settings: Settings): DateSpan =>
  findingsReach({ from, to: addDays(to, KNOCK_ON_DAYS) }, settings);

/** The same for a period in the file, in the schedule now and in the schedule afterwards. */
const identity = ({ first, date, reportAt }: DutyPeriod<DutyFacts>) =>
  isSector(first) ? String(reportAt) : [reportAt ?? date, first.type].join();

/** The short rests and exceeded limits of the schedule as it would be after an import. */
export function foresee(stored: DutyPeriod[], plan: ImportPlan, read: DutyFacts[], settings: Settings) {
  const replaced = new Set([...plan.removed, ...plan.changed.map((match) => match.stored)].map(({ id }) => id));
  const after = toPeriods([
    ...stored.flatMap(({ duties }) => duties).filter(({ id }) => !replaced.has(id)),
    ...plan.changed.map(({ incoming }) => incoming),
    ...plan.added,
  ]);
  function lookUpIn(periods: DutyPeriod<DutyFacts>[]) {
    const found = new Map([...findingsOf(periods, settings)].map(([period, all]) => [identity(period), all]));
    return (period: DutyPeriod<DutyFacts>): Finding[] => found.get(identity(period)) ?? [];
  }
  const [findingsBefore, findingsFor] = [lookUpIn(stored), lookUpIn(after)];
  const inFile = new Set(toPeriods(read).map(identity));
  const gainsFinding = (period: DutyPeriod<DutyFacts>) =>
    findingsFor(period).some(({ figures }) => !findingsBefore(period).some((old) => old.figures === figures));

  const knockOn = after.filter((period) => !inFile.has(identity(period)) && gainsFinding(period));
  return {
    findingsFor,
    /** Periods that are not in the file, and that it would shorten the rest before or push over a limit. */
    knockOn,
    count: knockOn.length + toPeriods(read).filter((period) => findingsFor(period).length > 0).length,
  };
}

export type Foresight = ReturnType<typeof foresee>;
