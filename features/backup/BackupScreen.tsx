import { Button, HeroCard, ItemRow, ListCard, Notice, Screen, Text } from '@/components/ui';
import { useNow, useToday } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { RestoreButton } from './RestoreButton';
import { stampNow } from './stamp';
import { exportBackup, loadBackupStatus } from './store';
import { ageText } from './summary';
import { UndoRestoreCard } from './UndoRestoreCard';

export function BackupScreen() {
  const services = useServices();
  const now = useNow();
  const today = useToday();
  const status = useLiveQuery(loadBackupStatus);
  const { lastExportAt, lastRestore } = status ?? {};
  const age = lastExportAt ? ageText(lastExportAt, now).replace(/^./, (first) => first.toUpperCase()) : 'Never';
  return (
    <Screen
      title="Backup"
      footer={
        <>
          <Button icon="export" label="Export backup" onPress={() => exportBackup(services, stampNow(), today)} />
          <RestoreButton kind="outline" label="Import backup" />
        </>
      }
    >
      <HeroCard gap={6}>
        <Text variant="label" colour="faint">
          Last export
        </Text>
        <Text variant="hero" colour="accent">
          {status ? age : '–'}
        </Text>
        <Text variant="support" colour="soft">
          {lastExportAt
            ? 'Crosscheck can’t see where the file went. Check that it’s somewhere other than this phone.'
            : 'This phone holds the only copy of your data. Keep a backup somewhere else.'}
        </Text>
      </HeroCard>
      {lastRestore && <UndoRestoreCard age={ageText(lastRestore.at, now)} undone={lastRestore.undone} />}
      <ListCard>
        <ItemRow
          icon="file-alt"
          title="One file holds it all"
          detail="Your schedule, notes, manuals, budgets, check-ins, bids, decks and settings"
        />
        <ItemRow icon="lock" title="Never in the file" detail="Your PIN, your sign-in and Pro" />
      </ListCard>
      <Notice text="The file isn’t encrypted. Anyone who has it can read it, so keep it somewhere private." />
    </Screen>
  );
}
