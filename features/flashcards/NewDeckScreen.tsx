import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormText } from '@/components/forms';
import { Button, ListCard, Notice, OptionRow, Screen, Section } from '@/components/ui';
import { ProOnly } from '@/features/pro';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useReadOnce } from '@/hooks/useReadOnce';
import { useServices } from '@/hooks/useServices';
import { counted } from '@/lib/text';
import { deckSchema } from './rules';
import { loadStarters, type Starter } from './starters';
import { createDeck, listDecks } from './store';

const BLANK: Starter = { name: '', cards: [] };

function NewDeckForm({ starters }: { starters: Starter[] }) {
  const { database } = useServices();
  const today = useToday();
  const [chosen, setChosen] = useState(BLANK);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(deckSchema),
    defaultValues: { name: '' },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function choose(starter: Starter) {
    setChosen(starter);
    if (!formState.isDirty) reset({ name: starter.name });
  }

  const create = handleSubmit(async ({ name }) => {
    const id = await createDeck(database, name, chosen.cards, today);
    allowLeaving();
    router.replace(`/decks/${id}`);
  });

  return (
    <Screen title="New deck" footer={<Button label="Create deck" onPress={create} />}>
      <FormText control={control} name="name" label="Deck name" placeholder="Recurrent training" />
      <Section label="Start from">
        <ListCard>
          <OptionRow
            role="radio"
            title="An empty deck"
            detail="Write or import your own cards"
            checked={chosen === BLANK}
            onPress={() => choose(BLANK)}
          />
          {starters.map((starter) => (
            <OptionRow
              key={starter.name}
              role="radio"
              title={starter.name}
              detail={
                starter.cards.length > 0 ? counted(starter.cards.length, 'card') : 'Add flights to your schedule first'
              }
              disabled={starter.cards.length === 0}
              checked={chosen === starter}
              onPress={() => choose(starter)}
            />
          ))}
        </ListCard>
      </Section>
      <Notice text="The safety and first-aid sets are general and were written by an AI model. Your airline’s manual comes first: edit any card to match it." />
    </Screen>
  );
}

export function NewDeckScreen() {
  // Read once, or making the free deck would raise the Paywall over its own form.
  const decks = useReadOnce(listDecks);
  const starters = useReadOnce(loadStarters);
  if (!decks || !starters) return <Screen title="New deck" />;
  const form = <NewDeckForm starters={starters} />;
  return decks.length === 0 ? form : <ProOnly>{form}</ProOnly>;
}
