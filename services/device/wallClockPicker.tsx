import DateTimePicker from '@react-native-community/datetimepicker';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { Platform } from 'react-native';
import type { WallClockPicker, WallClockPickerProps } from '..';

const isDialog = Platform.OS === 'android';

/** Fixed to UTC, because the library's own zone handling is unreliable and these values have no zone. */
function Picker({ mode, value, onChange, onDismiss }: WallClockPickerProps) {
  const isDate = mode === 'date';
  // Android's dialog forgets the user's choice whenever it is given new handlers.
  const latest = useRef({ onChange, onDismiss });
  useLayoutEffect(() => {
    latest.current = { onChange, onDismiss };
  });
  const handlers = useMemo(
    () => ({
      onValueChange: (_event: unknown, picked: Date) =>
        latest.current.onChange(isDate ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16)),
      onDismiss: () => latest.current.onDismiss(),
    }),
    [isDate],
  );
  return (
    <DateTimePicker
      mode={mode}
      display={isDialog ? 'default' : isDate ? 'inline' : 'spinner'}
      value={new Date(isDate ? `${value}T12:00:00Z` : `2020-01-15T${value}:00Z`)}
      timeZoneName="UTC"
      is24Hour
      {...handlers}
    />
  );
}

export const deviceWallClockPicker: WallClockPicker = { isDialog, Picker };
