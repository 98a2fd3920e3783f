import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  Column,
  Empty,
  HeroCard,
  IconButton,
  Meter,
  Row,
  Screen,
  SearchField,
  Text,
  useListPadding,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { counted, fold } from '@/lib/text';
import { daysBetween, dayText, type DateKey } from '@/lib/time';
import { DeckSheet } from './DeckSheet';
import type { Deck, Flashcard } from './rules';
import { countCards, listCards, ROUND_SIZE, type DeckCounts } from './store';
import { WithDeck } from './WithDeck';

const PAGE = 100;

function DueToday({ counts: { total, due, nextDueOn } }: { counts: DeckCounts }) {
  return (
    <HeroCard gap={8}>
      <Text variant="label" colour="soft">
        Due today
      </Text>
      <Row align="baseline" wrap>
        <Text variant="hero" colour="accent">
          {due}
        </Text>
        <Text variant="compact">of {counted(total, 'card')}</Text>
      </Row>
      <Meter label="Cards up to date" share={1 - due / total} />
      {due === 0 && nextDueOn && (
        <Text variant="support" colour="soft">
          Next review {dayText(nextDueOn, 'full')}
        </Text>
      )}
    </HeroCard>
  );
}

function CardLine({ card: { id, deckId, front, back, dueOn }, today }: { card: Flashcard; today: DateKey }) {
  const wait = daysBetween(today, dueOn);
  return (
    <Card
      gap={2}
      onPress={() => router.push(`/decks/${deckId}/cards/${id}`)}
      style={{ marginTop: 8, paddingVertical: 12 }}
    >
      <Row>
        <Text variant="strong" numberOfLines={2} grow>
          {front}
        </Text>
        <Text variant="label" colour={wait > 0 ? 'soft' : 'accent'}>
          {wait > 0 ? `In ${counted(wait, 'day')}` : 'Due'}
        </Text>
      </Row>
      <Text variant="support" colour="soft" numberOfLines={2}>
        {back}
      </Text>
    </Card>
  );
}

/** A page at a time, except that a search needs the whole deck: SQLite folds neither accents nor other alphabets. */
function useFoundCards(deckId: string, search: string, limit: number) {
  const sought = fold(search.trim());
  const cards = useLiveQuery(listCards, deckId, sought ? undefined : limit);
  const texts = useMemo(() => cards?.map(({ front, back }) => fold(`${front}\n${back}`)), [cards]);
  return cards?.filter((_, index) => texts?.[index]?.includes(sought));
}

function DeckCards({ deck }: { deck: Deck }) {
  const today = useToday();
  const padding = useListPadding();
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(PAGE);
  const [isEditing, setIsEditing] = useState(false);
  const counts = useLiveQuery(countCards, deck.id, today);
  const cards = useFoundCards(deck.id, search, limit);
  if (!counts) return <Screen title={deck.name} />;

  const open = (path: string) => () => router.push(`/decks/${deck.id}/${path}`);
  const study =
    counts.due > 0 ? (
      <Button label={`Study ${counted(Math.min(counts.due, ROUND_SIZE), 'card')}`} onPress={open('study')} />
    ) : (
      <Button kind="outline" label="Practise anyway" onPress={open('study')} />
    );
  const header = (
    <Column>
      {/* Results need the room above the keyboard. */}
      {!search && <DueToday counts={counts} />}
      <Row>
        <Button small grow kind="outline" icon="plus" label="Add card" onPress={open('cards/new')} />
        <Button small grow kind="outline" icon="import" label="Import" onPress={open('import')} />
      </Row>
      <SearchField label="Search cards" value={search} onChangeText={setSearch} />
    </Column>
  );
  return (
    <Screen
      title={deck.name}
      scroll={counts.total === 0}
      actions={<IconButton icon="pen" label="Edit deck" onPress={() => setIsEditing(true)} />}
      footer={counts.total > 0 && !search && study}
    >
      {counts.total === 0 ? (
        <Empty
          icon="postcard"
          title="No cards yet"
          text="Write one, or bring them in from a spreadsheet, Anki or Quizlet."
        >
          <Button label="Add card" onPress={open('cards/new')} />
          <Button kind="outline" label="Import" onPress={open('import')} />
        </Empty>
      ) : (
        <FlashList
          data={cards}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <CardLine card={item} today={today} />}
          ListHeaderComponent={header}
          ListEmptyComponent={
            search ? (
              <View style={{ marginTop: 10 }}>
                <Empty icon="search" title="No card matches" text="Try fewer letters." />
              </View>
            ) : null
          }
          onEndReached={() => setLimit(Math.min(limit, counts.total) + PAGE)}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={padding}
        />
      )}
      {isEditing && <DeckSheet deck={deck} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

export function DeckScreen() {
  return <WithDeck>{(deck) => <DeckCards deck={deck} />}</WithDeck>;
}
