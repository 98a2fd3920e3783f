import { useState } from 'react';
import { useServices } from '@/hooks/useServices';
import type { WallClockPickerProps } from '@/services';
import { Button, Sheet, useCover } from '../ui';

/** The system's date or time picker, in a sheet unless it brings its own dialog. */
export function WallClockSheet({ title, mode, value, onChange, onDismiss }: WallClockPickerProps & { title: string }) {
  const { Picker, isDialog } = useServices().wallClockPicker;
  const [draft, setDraft] = useState(value);
  const { covered } = useCover();
  const pick = (picked: string) => {
    onDismiss();
    onChange(picked);
  };
  // Nothing can be drawn over a system dialog, so it steps aside for the lock.
  if (isDialog) return covered ? null : <Picker mode={mode} value={value} onChange={pick} onDismiss={onDismiss} />;
  return (
    <Sheet title={title} onClose={onDismiss} footer={<Button label="Done" onPress={() => pick(draft)} />}>
      <Picker mode={mode} value={draft} onChange={setDraft} onDismiss={onDismiss} />
    </Sheet>
  );
}
