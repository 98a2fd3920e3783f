import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Column, ItemRow, ListCard } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { AccountRows } from './AccountRows';
import { EarnRows } from './EarnRows';
import { useEntitlement } from './entitlementStore';
import { FreeDaysCard } from './FreeDaysCard';
import { checkEntitlement } from './sync';

export function ProSection() {
  const services = useServices();
  const { source } = useEntitlement();
  useFocusEffect(useCallback(() => void checkEntitlement(services), [services]));
  return (
    <>
      <Column>
        <FreeDaysCard />
        <ListCard>
          {source !== 'purchase' && (
            <ItemRow
              icon="star"
              title="Pro plans"
              detail="Subscribe or restore"
              onPress={() => router.push('/paywall')}
            />
          )}
          <EarnRows />
        </ListCard>
      </Column>
      <AccountRows />
    </>
  );
}
