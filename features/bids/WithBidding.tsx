import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { Button, Empty, Screen } from '@/components/ui';
import { ProOnly } from '@/features/pro';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { loadBidding, type Bidding } from './planStore';

/** Shows a screen of the open package: behind the Pro gate, and with a way to import one if there is none. */
export function WithBidding({ title, screen: Content }: { title: string; screen: ComponentType<Bidding> }) {
  const bidding = useLiveQuery(loadBidding);
  return (
    <ProOnly>
      {bidding ? (
        <Content key={bidding.bidPackage.id} {...bidding} />
      ) : (
        <Screen title={title}>
          {bidding === null && (
            <Empty
              icon="sort-amount-down"
              title="No lines yet"
              text="Import the month’s line package. Then find the lines with your dates off, and rank them into a bid."
            >
              <Button icon="file-upload-alt" label="Import package" onPress={() => router.push('/bids/import')} />
            </Empty>
          )}
        </Screen>
      )}
    </ProOnly>
  );
}
