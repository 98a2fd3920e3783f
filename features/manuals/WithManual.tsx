import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Empty, Screen } from '@/components/ui';
import type { ManualDoc } from './manual';
import { Preparing } from './Preparing';
import { useManuals } from './useManuals';

/** For a route under manual/[id]: gives the screen that manual and all the others, or explains that it is gone. */
export function WithManual({ children }: { children(manual: ManualDoc, all: ManualDoc[]): ReactNode }) {
  const { id } = useLocalSearchParams();
  const manuals = useManuals();
  const manual = manuals?.find((one) => one.id === id);
  if (manuals && manual) return children(manual, manuals);
  return (
    <Screen>
      {!manuals ? (
        <Preparing />
      ) : (
        <Empty icon="book-open" title="This manual is gone" text="It was deleted, or was never on this phone.">
          <Button label="Open Manuals" onPress={() => router.dismissTo('/manuals')} />
        </Empty>
      )}
    </Screen>
  );
}
