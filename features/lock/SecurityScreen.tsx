import { useState } from 'react';
import { HeroCard, IconTile, ItemRow, ListCard, Notice, OptionRow, Screen, Section, Text } from '@/components/ui';
import { useForeground } from '@/hooks/useForeground';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/feedback';
import { AskPin } from './AskPin';
import { ChoosePin } from './ChoosePin';
import { removePin, saveLockOptions, useLock } from './store';

/** Whatever would let someone else in needs the PIN first. */
const GUARDED = {
  change: 'Then choose a new one.',
  remove: 'To remove it, and turn the lock off.',
  lockOff: 'To turn the lock off.',
  faceOn: 'To turn on face recognition.',
};

export function SecurityScreen() {
  const services = useServices();
  const record = useLock((state) => state.record);
  const { lockEnabled = false, faceEnabled = false } = record ?? {};
  const [step, setStep] = useState<keyof typeof GUARDED | 'choose'>();
  const [canRecognise, setCanRecognise] = useState(true);
  useForeground(() => void services.security.canRecognise().then(setCanRecognise));
  const close = () => setStep(undefined);

  async function turnFaceOn() {
    if (await services.security.recognise('Turn on face recognition'))
      await saveLockOptions(services, { faceEnabled: true });
    else showToast('You weren’t recognised, so face recognition stays off');
  }

  async function proceed() {
    if (step === 'change') return setStep('choose');
    if (step === 'remove') await removePin(services);
    if (step === 'lockOff') await saveLockOptions(services, { lockEnabled: false });
    if (step === 'faceOn') await turnFaceOn();
    close();
  }

  function toggleLock() {
    if (!record) return setStep('choose');
    return lockEnabled ? setStep('lockOff') : saveLockOptions(services, { lockEnabled: true });
  }

  if (step === 'choose') return <ChoosePin onSaved={close} onBack={close} />;
  if (step)
    return (
      <AskPin hint={GUARDED[step]} onRight={proceed} onReset={step === 'change' ? close : proceed} onBack={close} />
    );

  const faceDetail = canRecognise
    ? 'Or a fingerprint. It can also reset a forgotten PIN.'
    : 'Unavailable. Set it up, or allow it for Crosscheck, in your phone’s settings.';
  return (
    <Screen title="Security">
      <HeroCard gap={8}>
        <IconTile icon="lock" size={48} tone={lockEnabled ? 'lime' : 'plain'} round />
        <Text variant="title">{lockEnabled ? 'The lock is on' : 'The lock is off'}</Text>
        <Text colour="soft">
          {lockEnabled
            ? 'Crosscheck locks when it starts, and after 60 seconds in the background.'
            : 'Anyone holding your unlocked phone can see where you’ll be, and when.'}
        </Text>
      </HeroCard>
      <ListCard>
        <OptionRow role="switch" icon="lock" title="App lock" checked={lockEnabled} onPress={toggleLock} />
        <OptionRow
          role="switch"
          icon="smile"
          title="Face recognition"
          detail={record ? faceDetail : 'Set a PIN first.'}
          checked={faceEnabled}
          disabled={!faceEnabled && !(record && canRecognise)}
          onPress={() => (faceEnabled ? saveLockOptions(services, { faceEnabled: false }) : setStep('faceOn'))}
        />
      </ListCard>
      <Section label="4-digit PIN">
        <ListCard>
          <ItemRow
            icon="pen"
            title={record ? 'Change PIN' : 'Set PIN'}
            onPress={() => setStep(record ? 'change' : 'choose')}
          />
          {record && <ItemRow icon="trash-alt" colour="danger" title="Remove PIN" onPress={() => setStep('remove')} />}
        </ListCard>
      </Section>
      <Notice icon="bell" text="Reminders still arrive while the app is locked, and show the report time and route." />
    </Screen>
  );
}
