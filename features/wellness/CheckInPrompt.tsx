import { router } from 'expo-router';
import { ItemRow, ListCard } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { loadEntry } from './store';

/** Shown until today's check-in is done. */
export function CheckInPrompt() {
  if (useLiveQuery(loadEntry, useToday()) !== null) return null;
  return (
    <ListCard>
      <ItemRow
        icon="heartbeat"
        title="How rested are you?"
        detail="Today’s check-in takes a few taps"
        onPress={() => router.push('/wellness/check-in')}
      />
    </ListCard>
  );
}
