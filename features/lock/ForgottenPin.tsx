import { useState } from 'react';
import { Button, Card, Notice, Screen, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { ChoosePin } from './ChoosePin';
import { EraseScreen } from './EraseScreen';
import { checkFace, useLock } from './store';
import { useLockout } from './useLockout';

export function ForgottenPin({ onReset, onBack }: { onReset(): unknown; onBack(): void }) {
  const services = useServices();
  const faceEnabled = useLock(({ record }) => record?.faceEnabled);
  const blocked = useLockout();
  const [step, setStep] = useState<'choosing' | 'unrecognised' | 'recognised' | 'erasing'>('choosing');
  if (step === 'recognised') return <ChoosePin onSaved={onReset} onBack={onBack} />;
  if (step === 'erasing') return <EraseScreen onBack={() => setStep('choosing')} />;

  const recognise = async () => setStep((await checkFace(services, 'Reset your PIN')) ? 'recognised' : 'unrecognised');
  const problem = blocked ?? (step === 'unrecognised' && 'You weren’t recognised. Try again.');
  return (
    <Screen title="Forgotten PIN" onBack={onBack}>
      <Text colour="soft">Your PIN never leaves this phone, so no one can look it up or send it to you.</Text>
      {faceEnabled ? (
        <Card>
          <Text variant="figure">Choose a new PIN</Text>
          <Text colour="soft">Show that it’s you, and keep all your data.</Text>
          {problem ? <Notice tone="warning" text={problem} /> : null}
          <Button icon="smile" label="Use face recognition" disabled={blocked !== undefined} onPress={recognise} />
        </Card>
      ) : (
        <Notice text="Face recognition wasn’t turned on, so it can’t reset your PIN." />
      )}
      <Card>
        <Text variant="figure">Start again</Text>
        <Text colour="soft">
          Erasing the app’s data removes the PIN too. Afterwards you can restore a backup, or import your roster again.
        </Text>
        <Button kind="outline" icon="trash-alt" label="Erase all data" onPress={() => setStep('erasing')} />
      </Card>
    </Screen>
  );
}
