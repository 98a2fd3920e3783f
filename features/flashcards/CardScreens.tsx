import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormText } from '@/components/forms';
import { Button, Column, goBack, IconButton, Screen } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useReadOnce } from '@/hooks/useReadOnce';
import { useServices } from '@/hooks/useServices';
import { dotted } from '@/lib/text';
import { showToast } from '@/stores/feedback';
import { sidesSchema, type Deck, type Flashcard, type Sides } from './rules';
import { addCards, deleteCard, findCard, rewordCard } from './store';
import { WithDeck } from './WithDeck';

function CardForm({ deck, card }: { deck: Deck; card?: Flashcard }) {
  const { database } = useServices();
  const today = useToday();
  // Shown under the title, because the keyboard hides the toast.
  const [added, setAdded] = useState(0);
  const { control, handleSubmit, reset, setFocus, formState } = useForm({
    resolver: zodResolver(sidesSchema),
    defaultValues: { front: card?.front ?? '', back: card?.back ?? '' },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function leave() {
    allowLeaving();
    goBack();
  }

  async function store(sides: Sides) {
    if (card) showToast('Card saved', await rewordCard(database, card, sides));
    else showToast('Card added', await addCards(database, deck.id, [sides], today));
  }

  const storeAndStay = handleSubmit(async (sides) => {
    await store(sides);
    setAdded(added + 1);
    setFocus('front');
    reset(undefined, { keepFieldsRef: true });
  });

  async function remove({ id }: Flashcard) {
    showToast('Card deleted', await deleteCard(database, id));
    leave();
  }

  return (
    <Screen
      title={card ? 'Edit card' : 'New card'}
      subtitle={dotted(deck.name, added > 0 && `${added} added`)}
      actions={card && <IconButton icon="trash-alt" label="Delete card" onPress={() => remove(card)} />}
      footer={<Button label="Save card" onPress={handleSubmit((sides) => store(sides).then(leave))} />}
    >
      <Column>
        <FormText control={control} name="front" label="Front" placeholder="The question" multiline autoFocus={!card} />
        <FormText control={control} name="back" label="Back" placeholder="The answer" multiline />
        {!card && <Button small kind="outline" icon="plus" label="Save and add another" onPress={storeAndStay} />}
      </Column>
    </Screen>
  );
}

function SavedCardForm({ deck }: { deck: Deck }) {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  const card = useReadOnce((db) => findCard(db, deck.id, cardId));
  if (card === null) return <Redirect href={`/decks/${deck.id}`} />;
  return card ? <CardForm deck={deck} card={card} /> : <Screen title="Edit card" />;
}

export function NewCardScreen() {
  return <WithDeck>{(deck) => <CardForm deck={deck} />}</WithDeck>;
}

export function EditCardScreen() {
  return <WithDeck>{(deck) => <SavedCardForm deck={deck} />}</WithDeck>;
}
