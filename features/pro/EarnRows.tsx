import { GRANT_DAYS } from '@crosscheck/shared';
import { router } from 'expo-router';
import { ItemRow } from '@/components/ui';

/** The two ways to free days. */
export function EarnRows() {
  return (
    <>
      <ItemRow
        icon="gift"
        title="Invite a colleague"
        detail={`${GRANT_DAYS} free days for each of you`}
        onPress={() => router.push('/invite')}
      />
      <ItemRow
        icon="ticket"
        title="Redeem code"
        detail="From a colleague’s invite"
        onPress={() => router.push('/redeem')}
      />
    </>
  );
}
