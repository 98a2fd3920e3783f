import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Empty, Screen } from '@/components/ui';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useSettings } from '@/stores/settings';
import type { PlannedVisit } from './pickup';
import { loadVisit } from './store';

/** For a route under layovers/[id], where the id is the arriving duty's. */
export function WithVisit({ children }: { children(visit: PlannedVisit): ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const visit = useLiveQuery(loadVisit, id, useSettings().baseIata);
  if (visit) return children(visit);
  return (
    <Screen title="Layover">
      {visit === null && (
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
