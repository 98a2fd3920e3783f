import { Image } from 'react-native';
import { Button, Column, Notice, Screen, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { saveSettings } from '@/stores/settings';
import { RADIUS } from '@/theme';
import { CrewFields, useCrewForm } from './crewForm';

export function WelcomeScreen() {
  const { storage } = useServices();
  const { control, handleSubmit } = useCrewForm();
  return (
    <Screen
      kind="bare"
      footer={<Button label="Get started" onPress={handleSubmit((values) => saveSettings(storage, values))} />}
    >
      <Column>
        <Image
          source={require('@/assets/brand/icon.png')}
          aria-hidden
          style={{ width: 56, height: 56, borderRadius: RADIUS.field, marginBottom: 8 }}
        />
        <Text variant="title" role="heading">
          Welcome to Crosscheck
        </Text>
        <Text colour="soft">Your roster, a countdown and report reminders, with or without a signal.</Text>
      </Column>
      <CrewFields control={control} />
      <Notice icon="shield-check" text="No account needed. Your roster stays on this phone." />
    </Screen>
  );
}
