import { router } from 'expo-router';
import { Button, ItemRow, Notice } from '@/components/ui';
import { cityOf } from '@/lib/airports';
import { showTime } from '@/lib/duty';
import { dotted } from '@/lib/text';
import { dayText, lengthText, type Instant } from '@/lib/time';
import { useSettings } from '@/stores/settings';
import { pickupDoubt, type PlannedLayover } from './pickup';

const editPickup = ({ dutyId }: PlannedLayover) => router.push(`/layovers/${dutyId}/pickup`);

/** Stays until the user has looked at a pickup whose duty changed. */
export function PickupWarning({ layover }: { layover: PlannedLayover }) {
  const doubt = pickupDoubt(layover, useSettings());
  if (!doubt) return null;
  return (
    <Notice tone="warning" title={`Check your pickup in ${cityOf(layover.iata)}`} text={doubt}>
      <Button small kind="solid" label="Review pickup" onPress={() => editPickup(layover)} />
    </Notice>
  );
}

export function PickupRow({ layover, now }: { layover: PlannedLayover; now: Instant }) {
  const settings = useSettings();
  const { iata, startAt, overAt, pickupAt } = layover;
  const edit = () => editPickup(layover);
  if (!pickupAt)
    return (
      now < overAt && <ItemRow icon="bus" title="Set pickup time" detail="Get a reminder before it" onPress={edit} />
    );

  const { date, clock, zoneLabel } = showTime(pickupAt, iata, settings);
  const doubtful = Boolean(pickupDoubt(layover, settings));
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
