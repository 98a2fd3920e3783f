import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Empty, Screen } from '@/components/ui';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useSettings } from '@/stores/settings';
import type { PlannedLayover } from './pickup';
import { loadLayover } from './store';

/** For a route under layovers/[id], where the id is the arriving duty's. */
export function WithLayover({ children }: { children(layover: PlannedLayover): ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const layover = useLiveQuery(loadLayover, id, useSettings().baseIata);
  if (layover) return children(layover);
  return (
    <Screen title="Layover">
      {layover === null && (
        <Empty
          icon="bed"
          title="This layover is gone"
          text="Its duty was changed or deleted. Any budget is still in Budgets."
        >
          <Button label="Open layovers" onPress={() => router.dismissTo('/layovers')} />
        </Empty>
      )}
    </Screen>
  );
}
