import { router } from 'expo-router';
import { Button, ItemRow, Notice } from '@/components/ui';
import { cityOf } from '@/lib/airports';
import { showTime } from '@/lib/duty';
import { dotted } from '@/lib/text';
import { dayText, lengthText, type Instant } from '@/lib/time';
import { useSettings } from '@/stores/settings';
import { pickupDoubt, type PlannedVisit } from './pickup';

const editPickup = ({ dutyId }: PlannedVisit) => router.push(`/layovers/${dutyId}/pickup`);

/** Stays until the user has looked at a pickup whose duty changed. */
export function PickupWarning({ visit }: { visit: PlannedVisit }) {
  const doubt = pickupDoubt(visit, useSettings());
  if (!doubt) return null;
  return (
    <Notice tone="warning" title={`Check your pickup in ${cityOf(visit.iata)}`} text={doubt}>
      <Button small kind="solid" label="Review pickup" onPress={() => editPickup(visit)} />
    </Notice>
  );
}

export function PickupRow({ visit, now }: { visit: PlannedVisit; now: Instant }) {
  const settings = useSettings();
  const { iata, startAt, overAt, pickupAt } = visit;
  const edit = () => editPickup(visit);
  if (!pickupAt)
    return (
      now < overAt && <ItemRow icon="bus" title="Set pickup time" detail="Get a reminder before it" onPress={edit} />
    );

  const { date, clock, zoneLabel } = showTime(pickupAt, iata, settings);
  const doubtful = Boolean(pickupDoubt(visit, settings));
  const wait = startAt <= now && now < pickupAt && `in ${lengthText(pickupAt - now)}`;
  return (
    <ItemRow
      icon={doubtful ? 'exclamation-triangle' : 'bus'}
      colour={doubtful ? 'onAmber' : undefined}
      title={`Pickup ${clock} ${zoneLabel}`}
      detail={dotted(dayText(date), doubtful ? 'may have changed' : wait)}
      onPress={edit}
    />
  );
}
