import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Empty, Screen } from '@/components/ui';
import { ProOnly } from '@/features/pro';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { Deck } from './rules';
import { listDecks } from './store';

/** For a route under decks/[id]: gives the screen its deck, behind the Paywall unless it is the free one. */
export function WithDeck({ children }: { children(deck: Deck): ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const decks = useLiveQuery(listDecks);
  const deck = decks?.find((other) => other.id === id);
  if (deck) return deck.isFree ? children(deck) : <ProOnly>{children(deck)}</ProOnly>;
  return (
    <Screen title="Flashcards">
      {decks && (
        <Empty icon="layer-group" title="This deck is gone" text="It was deleted, or replaced by a backup.">
          <Button label="Open your decks" onPress={() => router.dismissTo('/decks')} />
        </Empty>
      )}
    </Screen>
  );
}
