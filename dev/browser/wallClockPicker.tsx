import type { WallClockPicker, WallClockPickerProps } from '@/services';

function Picker({ mode, value, onChange }: WallClockPickerProps) {
  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={value}
      min={mode === 'date' ? '2000-01-01' : undefined}
      max={mode === 'date' ? '2099-12-31' : undefined}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{ font: '18px Inter_500Medium', padding: 16, borderRadius: 14, border: '1px solid GrayText' }}
    />
  );
}

export const browserWallClockPicker: WallClockPicker = { isDialog: false, Picker };
