import { BrandMark, Button, Column, Notice, Screen, Text } from '@/components/ui';
import { RestoreButton } from '@/features/backup';
import { useServices } from '@/hooks/useServices';
import { saveSettings } from '@/stores/settings';
import { CrewFields, useCrewForm } from './crewForm';

export function WelcomeScreen() {
  const { storage } = useServices();
  const { control, handleSubmit } = useCrewForm();
  return (
    <Screen
      kind="bare"
      footer={
        <>
          <Button label="Get started" onPress={handleSubmit((values) => saveSettings(storage, values))} />
          <RestoreButton kind="quiet" label="Restore from a backup" />
        </>
      }
    >
      <Column>
        <BrandMark />
        <Text variant="title" role="heading" style={{ marginTop: 8 }}>
          Welcome to Crosscheck
        </Text>
        <Text colour="soft">Your roster, a countdown and report reminders, with or without a signal.</Text>
      </Column>
      <CrewFields control={control} />
      <Notice icon="shield-check" text="No account needed. Your roster stays on this phone." />
    </Screen>
  );
}
