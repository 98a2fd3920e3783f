import { useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/feedback';
import { PinPad } from './PinPad';
import { PinPage } from './PinPage';
import { savePin } from './store';

/** Takes a new PIN twice, and stores it. */
export function ChoosePin({ onSaved, onBack }: { onSaved(): unknown; onBack(): void }) {
  const services = useServices();
  const [first, setFirst] = useState<string>();

  async function enter(pin: string) {
    if (first === undefined) return setFirst(pin);
    if (pin !== first) {
      setFirst(undefined);
      return 'The two PINs didn’t match. Start again.';
    }
    await savePin(services, pin);
    services.haptic('success');
    showToast('PIN saved');
    await onSaved();
  }

  return (
    <PinPage onBack={onBack}>
      <PinPad
        title={first ? 'Enter it again' : 'Choose a PIN'}
        hint={first ? 'The same four digits, to be sure.' : 'Four digits that only you know.'}
        onEnter={enter}
      />
    </PinPage>
  );
}
