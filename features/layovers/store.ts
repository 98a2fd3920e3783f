import type { AlertSource } from '@/features/reminders';
import { cityOf } from '@/lib/airports';
import { showTime } from '@/lib/duty';
import { dotted } from '@/lib/text';
import { dayText, type DateSpan, type Instant } from '@/lib/time';
import { arrivesBy, type Visit } from '@/lib/visits';
import { IN_LIST, upsertRows, type Database, type Reader, type SqlRow } from '@/services/db';
import { datesAhead, visitAfter, visitsIn } from '@/services/layovers';
import { pickupDoubt, pickupReminderTimes, wayOut, type PlannedVisit, type VisitPlan } from './pickup';

const NO_PICKUP = { pickupAt: null, pickupFor: null, pickupReportAt: null };

async function withPlans(db: Reader, visits: Visit[]): Promise<PlannedVisit[]> {
  if (visits.length === 0) return [];
  const plans = await db.query<VisitPlan>(`SELECT * FROM layoverPlans WHERE dutyId ${IN_LIST}`, [
    JSON.stringify(visits.flatMap(({ inbound }) => inbound.duties.map(({ id }) => id))),
  ]);
  return visits.map((visit) => ({
    ...visit,
    dutyId: visit.inbound.last.id,
    hotel: '',
    ...NO_PICKUP,
    ...plans.find(({ dutyId }) => arrivesBy(visit, dutyId)),
  }));
}

export const loadVisits = async (db: Reader, span: DateSpan, baseIata: string): Promise<PlannedVisit[]> =>
  withPlans(db, await visitsIn(db, span, baseIata));

/** Null when the duty is gone or no longer leads to a layover. */
export async function loadVisit(db: Reader, dutyId: string, baseIata: string): Promise<PlannedVisit | null> {
  const visit = await visitAfter(db, dutyId, baseIata);
  return (await withPlans(db, visit ? [visit] : []))[0] ?? null;
}

export async function firstYear(db: Reader): Promise<number | null> {
  const [row] = await db.query<{ date: string }>('SELECT date FROM duties ORDER BY date LIMIT 1');
  return row ? Number(row.date.slice(0, 4)) : null;
}

function savePlan(database: Database, plan: Partial<VisitPlan> & Pick<VisitPlan, 'dutyId'>): Promise<void> {
  return database.transaction(async (tx) => {
    await upsertRows<SqlRow>(tx, 'layoverPlans', [plan]);
    // An empty row would make an import warn about writing that is not there.
    await tx.query("DELETE FROM layoverPlans WHERE dutyId = ? AND hotel = '' AND pickupAt IS NULL", [plan.dutyId]);
  });
}

export const saveHotel = (database: Database, { dutyId }: PlannedVisit, hotel: string): Promise<void> =>
  savePlan(database, { dutyId, hotel });

/** Sets or confirms the pickup for the way out as it now stands. Null removes it. */
export function savePickup(database: Database, visit: PlannedVisit, pickupAt: Instant | null): Promise<void> {
  const pickup = pickupAt ? { pickupAt, pickupFor: wayOut(visit), pickupReportAt: visit.endAt } : NO_PICKUP;
  return savePlan(database, { dutyId: visit.dutyId, ...pickup });
}

export const pickupAlerts: AlertSource = async (db, now, settings) =>
  (await loadVisits(db, datesAhead(now), settings.baseIata)).flatMap((visit) => {
    const { iata, pickupAt, outbound } = visit;
    if (!pickupAt) return [];
    const { date, clock, zoneLabel } = showTime(pickupAt, iata, settings);
    const doubt = pickupDoubt(visit, settings);
    // The hotel note stays out, because a locked phone shows an alert to anyone.
    const text = doubt
      ? { title: 'Check your pickup time', body: doubt }
      : {
          title: `Pickup at ${clock} ${zoneLabel}`,
          body: dotted(dayText(date), outbound ? wayOut(visit) : cityOf(iata)),
        };
    return pickupReminderTimes(visit).map((fireAt) => ({
      dutyId: outbound?.first.id ?? visit.dutyId,
      fireAt,
      ...text,
    }));
  });
