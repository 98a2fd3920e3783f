import { useState } from 'react';
import { Button, Column, ItemRow, ListCard, Notice, OptionRow, Screen, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { failureText, showToast } from '@/stores/feedback';
import { eraseEverything } from './erase';

/** Also the way out of a forgotten PIN, so it shows nothing of the data, and needs no dialog. */
export function EraseScreen({ onBack }: { onBack?(): void }) {
  const services = useServices();
  const [understood, setUnderstood] = useState(false);
  const [failure, setFailure] = useState<string>();
  const erase = () =>
    eraseEverything(services).then(
      () => showToast('All data erased'),
      (error: unknown) => setFailure(failureText(error)),
    );

  return (
    <Screen
      title="Erase all data"
      onBack={onBack}
      footer={
        <>
          {failure ? <Notice tone="warning" title="The erase didn’t finish" text={failure} /> : null}
          <OptionRow
            role="checkbox"
            title="I understand that this can’t be undone"
            checked={understood}
            onPress={() => setUnderstood(!understood)}
          />
          <Button kind="destroy" label="Erase everything" disabled={!understood} onPress={erase} />
        </>
      }
    >
      <Column>
        <Text variant="title" role="heading" aria-level={2}>
          This phone holds the only copy
        </Text>
        <Text colour="soft">Only a backup file that you saved elsewhere can bring these back.</Text>
      </Column>
      <ListCard>
        <ItemRow icon="calendar-alt" title="Your schedule" detail="Report reminders stop too" />
        <ItemRow
          icon="pen"
          title="Everything that you added"
          detail="Notes, manuals, budgets, check-ins, bids and decks"
        />
        <ItemRow icon="setting" title="Your settings" detail="The PIN is removed, and you’re signed out" />
      </ListCard>
      <Notice text="A subscription isn’t cancelled. Free Pro days come back only if you signed in with an email address." />
    </Screen>
  );
}
