import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Empty, Screen } from '@/components/ui';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { DutyPeriod } from '@/lib/duty';
import { periodOfDuty } from '@/services/duties';

/** For a route under duty/[id]: gives the screen that duty's period, or explains that it is gone. */
export function WithPeriod({ title, children }: { title: string; children(period: DutyPeriod): ReactNode }) {
  const period = useLiveQuery(periodOfDuty, useLocalSearchParams<{ id: string }>().id);
  if (period) return children(period);
  return (
    <Screen title={title}>
      {period === null && (
        <Empty
          icon="calendar-alt"
          title="This duty is gone"
          text="It was deleted, or replaced by an edit or a newer roster."
        >
          <Button label="Open schedule" onPress={() => router.dismissTo('/schedule')} />
        </Empty>
      )}
    </Screen>
  );
}
