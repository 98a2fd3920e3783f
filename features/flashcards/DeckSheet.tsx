import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormText } from '@/components/forms';
import { Button, goBack, Sheet } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { ask, confirmDiscard, showToast } from '@/stores/feedback';
import { deckSchema, type Deck } from './rules';
import { deleteDeck, renameDeck } from './store';

export function DeckSheet({ deck, onClose }: { deck: Deck; onClose(): void }) {
  const { database } = useServices();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(deckSchema), defaultValues: { name: deck.name } });

  const rename = handleSubmit(async ({ name }) => {
    await renameDeck(database, deck.id, name);
    onClose();
    showToast('Deck renamed', () => renameDeck(database, deck.id, deck.name));
  });

  async function remove() {
    const question = {
      title: `Delete ${deck.name}?`,
      message: 'Its cards and your progress go with it.',
      confirmLabel: 'Delete',
      destructive: true,
    };
    if (!(await ask(question))) return;
    const undo = await deleteDeck(database, deck.id);
    onClose();
    goBack();
    showToast('Deck deleted', undo);
  }

  return (
    <Sheet
      title="Edit deck"
      onClose={async () => (!isDirty || (await confirmDiscard())) && onClose()}
      footer={
        <>
          <Button label="Save name" onPress={rename} />
          <Button kind="quietDestroy" icon="trash-alt" label="Delete deck" onPress={remove} />
        </>
      }
    >
      <FormText control={control} name="name" label="Deck name" />
    </Sheet>
  );
}
