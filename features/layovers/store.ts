import type { AlertSource } from '@/features/reminders';
import { cityOf } from '@/lib/airports';
import { arrivesBy, showTime, type Layover } from '@/lib/duty';
import { dotted } from '@/lib/text';
import { dayText, type DateSpan, type Instant } from '@/lib/time';
import { IN_LIST, upsertRows, type Database, type Reader, type SqlRow } from '@/services/db';
import { datesAhead, layoverReachedBy, layoversIn } from '@/services/layovers';
import { pickupDoubt, pickupReminderTimes, wayOut, type PlannedLayover, type LayoverPlan } from './pickup';

const NO_PICKUP = { pickupAt: null, pickupFor: null, pickupReportAt: null };

async function withPlans(db: Reader, layovers: Layover[]): Promise<PlannedLayover[]> {
  if (layovers.length === 0) return [];
  const plans = await db.query<LayoverPlan>(`SELECT * FROM layoverPlans WHERE dutyId ${IN_LIST}`, [
    JSON.stringify(layovers.flatMap(({ inbound }) => inbound.duties.map(({ id }) => id))),
  ]);
  return layovers.map((layover) => ({
    ...layover,
    dutyId: layover.inbound.last.id,
    hotel: '',
    ...NO_PICKUP,
    ...plans.find(({ dutyId }) => arrivesBy(layover, dutyId)),
  }));
}

export const loadLayovers = async (db: Reader, span: DateSpan, baseIata: string): Promise<PlannedLayover[]> =>
  withPlans(db, await layoversIn(db, span, baseIata));

/** Null when the duty is gone or no longer leads to a layover. */
export async function loadLayover(db: Reader, dutyId: string, baseIata: string): Promise<PlannedLayover | null> {
  const layover = await layoverReachedBy(db, dutyId, baseIata);
  return (await withPlans(db, layover ? [layover] : []))[0] ?? null;
}

export async function firstYear(db: Reader): Promise<number | null> {
  const [row] = await db.query<{ date: string }>('SELECT date FROM duties ORDER BY date LIMIT 1');
  return row ? Number(row.date.slice(0, 4)) : null;
}

function savePlan(database: Database, plan: Partial<LayoverPlan> & Pick<LayoverPlan, 'dutyId'>): Promise<void> {
  return database.transaction(async (tx) => {
    await upsertRows<SqlRow>(tx, 'layoverPlans', [plan]);
    // An empty row would make an import warn about writing that is not there.
    await tx.query("DELETE FROM layoverPlans WHERE dutyId = ? AND hotel = '' AND pickupAt IS NULL", [plan.dutyId]);
  });
}

export const saveHotel = (database: Database, { dutyId }: PlannedLayover, hotel: string): Promise<void> =>
  savePlan(database, { dutyId, hotel });

/** Sets or confirms the pickup for the way out as it now stands. Null removes it. */
export function savePickup(database: Database, layover: PlannedLayover, pickupAt: Instant | null): Promise<void> {
  const pickup = pickupAt ? { pickupAt, pickupFor: wayOut(layover), pickupReportAt: layover.endAt } : NO_PICKUP;
  return savePlan(database, { dutyId: layover.dutyId, ...pickup });
}

export const pickupAlerts: AlertSource = async (db, now, settings) =>
  (await loadLayovers(db, datesAhead(now), settings.baseIata)).flatMap((layover) => {
    const { iata, pickupAt, outbound } = layover;
    if (!pickupAt) return [];
    const { date, clock, zoneLabel } = showTime(pickupAt, iata, settings);
    const doubt = pickupDoubt(layover, settings);
    // The hotel note stays out, because a locked phone shows an alert to anyone.
    const text = doubt
      ? { title: 'Check your pickup time', body: doubt }
      : {
          title: `Pickup at ${clock} ${zoneLabel}`,
          body: dotted(dayText(date), outbound ? wayOut(layover) : cityOf(iata)),
        };
    return pickupReminderTimes(layover).map((fireAt) => ({
      dutyId: outbound?.first.id ?? layover.dutyId,
      fireAt,
      ...text,
    }));
  });
