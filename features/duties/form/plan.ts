import { isSector, periodName, toPeriods, type Duty, type DutyPeriod } from '@/lib/duty';
import { distinct } from '@/lib/lists';
// Not through the reader's index, which would load the whole parser at start-up.
import { crossCheck } from '@/lib/roster/crossCheck';
import { REST_GAP } from '@/lib/roster/instants';
import type { Settings } from '@/lib/settings';
import type { Database } from '@/services/db';
import { factsOf, removeDuties, sameFacts, writeDuties } from '@/services/duties';
import { displacedBy } from './displaced';
import { entriesOf, valuesOfPeriod, type DutyValues } from './values';

export interface FormSubject {
  /** The period being edited. */
  editing?: DutyPeriod;
  /** The standby or reserve that this duty is a call-out from. */
  calledOutFrom?: Duty;
}

/** What saving the form would do. A new duty has an empty id. */
export interface FormPlan {
  typed: Duty[];
  /** Other duties that change as a result. */
  knockOn: Duty[];
  removedIds: string[];
  /** Standbys and reserves that the user will be away for. Saving leaves them, for the user to decide. */
  displaced: DutyPeriod[];
  warnings: string[];
}

const NEW_DUTY = { id: '', source: 'manual', importBatchId: null, edited: false, notes: '' } as const;

function changed(duty: Duty, changes: Partial<Duty>): Duty {
  const next = { ...duty, ...changes };
  return { ...next, edited: duty.source === 'pdf' && (duty.edited || !sameFacts(duty, next)) };
}

/** A sector typed with no report time, soon after a flight that ends where it starts, is part of that duty. */
function periodContinuedBy({ reportEstimated, depAt, depIata }: Duty, others: DutyPeriod[]): DutyPeriod | undefined {
  if (!reportEstimated || !depAt) return undefined;
  return others.find(
    ({ last }) => last.arrAt && last.arrIata === depIata && depAt >= last.arrAt && depAt - last.arrAt < REST_GAP,
  );
}

function overlapWarnings(typed: Duty[], others: DutyPeriod[]): string[] {
  const overlap = (a: DutyPeriod, b: DutyPeriod) =>
    a.reportAt && a.endAt && b.reportAt && b.endAt && a.reportAt < b.endAt && b.reportAt < a.endAt;
  return toPeriods(typed).flatMap((period) =>
    others
      .filter((other) => overlap(period, other))
      .map((other) => `It overlaps ${periodName(other)}, which is already in your schedule.`),
  );
}

/** `nearby` holds the stored periods around the form's dates. */
export function planForm(
  values: DutyValues,
  { editing, calledOutFrom }: FormSubject,
  nearby: DutyPeriod[],
  settings: Settings,
): FormPlan {
  const { duties, flagged } = crossCheck(entriesOf(values), settings.tz === 'utc' ? 'utc' : 'station', settings);
  if (flagged.length > 0)
    return { typed: [], knockOn: [], removedIds: [], displaced: [], warnings: flagged.map(({ error }) => error) };

  const others = nearby.filter(({ first }) => first.id !== editing?.first.id && first.id !== calledOutFrom?.id);
  // A roster in UTC can date a duty on another day than the form shows, and must still find it there.
  const keptDate = editing && valuesOfPeriod(editing, settings).date === values.date ? editing.date : undefined;
  let typed = duties
    .filter(
      ({ type, date }) => type !== 'off' || !others.some((other) => other.first.type === 'off' && other.date === date),
    )
    .map((duty): Duty => {
      const original = isSector(values)
        ? editing?.duties.find(({ id }) => id === values.sectors[duty.entryIndex]?.dutyId)
        : undefined;
      const kept =
        original ??
        (duty.entryIndex === 0 && editing && !(isSector(values) && isSector(editing.first))
          ? editing.first
          : undefined);
      const facts = { ...factsOf(duty), date: (duty.date === values.date && keptDate) || duty.date };
      return kept
        ? changed(kept, { ...facts, code: kept.type === duty.type ? kept.code : null })
        : { ...NEW_DUTY, ...facts };
    });

  const [first] = typed;
  const knockOn: Duty[] = [];
  const continued = first && !editing ? periodContinuedBy(first, others) : undefined;
  if (first && continued) {
    const { date, reportAt, reportEstimated } = continued.first;
    knockOn.push(...continued.duties.map((duty) => changed(duty, { releaseAt: first.releaseAt })));
    typed = typed.map((duty) =>
      duty.reportAt === first.reportAt ? { ...duty, date, reportAt, reportEstimated } : duty,
    );
  }
  const warnings = duties.flatMap((duty) => duty.warnings);
  if (calledOutFrom?.reportAt && first?.reportAt) {
    if (first.reportAt < calledOutFrom.reportAt) warnings.push('It reports before the standby starts. Check the date.');
    else
      knockOn.push(
        changed(calledOutFrom, { releaseAt: Math.min(first.reportAt, calledOutFrom.releaseAt ?? Infinity) }),
      );
  }
  const displaced = displacedBy(typed, others, settings.baseIata);

  return {
    typed,
    knockOn,
    displaced,
    removedIds: editing?.duties.map(({ id }) => id).filter((id) => !typed.some((duty) => duty.id === id)) ?? [],
    warnings: distinct([
      ...warnings,
      ...overlapWarnings(
        typed,
        others.filter((other) => other !== continued && !displaced.includes(other)),
      ),
    ]),
  };
}

/** Gives the typed duties as they were stored. */
export function savePlan(database: Database, { typed, knockOn, removedIds }: FormPlan): Promise<Duty[]> {
  return database.transaction(async (tx) => {
    await removeDuties(tx, removedIds);
    const saved = typed.map((duty) => ({ ...duty, id: duty.id || tx.newId() }));
    await writeDuties(tx, [...saved, ...knockOn]);
    return saved;
  });
}
