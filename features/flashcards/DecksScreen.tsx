import { router } from 'expo-router';
import { Button, Card, Column, Empty, Icon, IconTile, Row, Screen, Tag, Text } from '@/components/ui';
import { ProLock, useIsPro } from '@/features/pro';
import { useToday } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { counted, dotted } from '@/lib/text';
import { dayText, type DateKey } from '@/lib/time';
import type { Reader } from '@/services/db';
import { countCards, listDecks } from './store';

async function decksWithCounts(db: Reader, today: DateKey) {
  const decks = await listDecks(db);
  return Promise.all(decks.map(async (deck) => ({ ...deck, ...(await countCards(db, deck.id, today)) })));
}

export function DecksScreen() {
  const decks = useLiveQuery(decksWithCounts, useToday());
  const isPro = useIsPro();
  const startDeck = () => router.push('/decks/new');
  if (!decks?.length)
    return (
      <Screen title="Flashcards">
        {decks && (
          <Empty
            icon="layer-group"
            title="No decks yet"
            text="Write your own cards, import them, or start from airport codes, first aid and more. Your first deck is free."
          >
            <Button label="New deck" onPress={startDeck} />
          </Empty>
        )}
      </Screen>
    );
  return (
    <Screen title="Flashcards" footer={<Button icon={isPro ? 'plus' : 'lock'} label="New deck" onPress={startDeck} />}>
      <Column>
        {decks.map(({ id, name, isFree, total, due, nextDueOn }) => (
          <Card key={id} onPress={() => router.push(`/decks/${id}`)}>
            <Row gap={12}>
              <IconTile icon="layer-group" />
              <Column grow gap={0}>
                <Text variant="heading">{name}</Text>
                <Text variant="support" colour="soft">
                  {dotted(counted(total, 'card'), due === 0 && nextDueOn && `Next ${dayText(nextDueOn, 'dated')}`)}
                </Text>
              </Column>
              {due > 0 && <Tag tone="lime" label={`${due} due`} />}
              {isFree || isPro ? <Icon name="angle-right-b" size={18} colour="faint" /> : <ProLock />}
            </Row>
          </Card>
        ))}
      </Column>
      {!isPro && (
        <Text variant="support" colour="soft" centred>
          Your first deck is free. Further decks come with Pro.
        </Text>
      )}
    </Screen>
  );
}
