import { router } from 'expo-router';
import { Divider, ItemRow } from '@/components/ui';
import type { Layover } from '@/lib/duty';
import type { Instant } from '@/lib/time';

/** The first row of a layover whose way out is not in the schedule. */
export function WayOutRow({ layover, now }: { layover: Layover; now: Instant }) {
  if (layover.outbound || layover.overAt <= now) return null;
  return (
    <>
      <ItemRow
        icon="plane-departure"
        title="Add your flight out"
        detail="It has no reminders until you do"
        onPress={() => router.push({ pathname: '/duty/new', params: { from: layover.iata } })}
      />
      <Divider />
    </>
  );
}
