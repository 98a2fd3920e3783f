import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { clockText, parseClock } from '@/lib/time';
import { IconButton, TextField } from '../ui';
import type { Bound } from './FormText';
import { WallClockSheet } from './WallClockSheet';

/** A 24-hour time, typed as digits ("805" becomes 08:05) or picked. Holds the text. */
export function FormTime<Values extends FieldValues, Output>({
  control,
  name,
  placeholder = 'HH:MM',
  ...rest
}: Bound<Values, Output> & { placeholder?: string }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [picking, setPicking] = useState(false);
  const minutes = parseClock(value);
  const tidied = minutes === null ? undefined : clockText(minutes);
  return (
    <>
      <TextField
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={() => tidied && onChange(tidied)}
        placeholder={placeholder}
        inputMode="numeric"
        maxLength={5}
        selectTextOnFocus
        error={fieldState.error?.message}
        accessory={
          <IconButton
            bare
            icon="clock"
            label={`Pick the ${rest.label.toLowerCase()} time`}
            onPress={() => setPicking(true)}
          />
        }
        {...rest}
      />
      {picking && (
        <WallClockSheet
          title={rest.label}
          mode="time"
          value={tidied ?? '12:00'}
          onChange={onChange}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
}
