import { useState } from 'react';
import { Button } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { counted } from '@/lib/text';
import { ForgottenPin } from './ForgottenPin';
import { triesLeft } from './pin';
import { PinPad } from './PinPad';
import { PinPage } from './PinPage';
import { checkPin, useLock } from './store';
import { useLockout } from './useLockout';

interface AskPinProps {
  hint: string;
  onRight(): unknown;
  /** The owner had forgotten the PIN, and has chosen a new one. */
  onReset?(): unknown;
  onFace?(): unknown;
  onBack?(): void;
}

/** Asks for the PIN. Wrong ones count towards the same lockout wherever they are typed. */
export function AskPin({ hint, onRight, onReset = onRight, onFace, onBack }: AskPinProps) {
  const services = useServices();
  const blocked = useLockout();
  const [forgotten, setForgotten] = useState(false);
  if (forgotten) return <ForgottenPin onReset={onReset} onBack={() => setForgotten(false)} />;

  async function enter(pin: string) {
    if (await checkPin(services, pin)) return void (await onRight());
    const { record } = useLock.getState();
    if (record?.lockoutUntil !== null) return 'Wrong PIN.';
    return `Wrong PIN. ${counted(triesLeft(record.failedPinCount), 'try', 'tries')} left before a wait.`;
  }

  return (
    <PinPage onBack={onBack}>
      <PinPad title="Enter your PIN" hint={hint} blocked={blocked} onEnter={enter} onFace={onFace} />
      <Button small kind="quiet" label="Forgot your PIN?" onPress={() => setForgotten(true)} />
    </PinPage>
  );
}
