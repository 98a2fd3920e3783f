import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useToday } from '@/hooks/useClock';
import { dayText } from '@/lib/time';
import { PickField } from '../ui';
import type { Bound } from './FormText';
import { WallClockSheet } from './WallClockSheet';

/** Holds YYYY-MM-DD, or nothing. */
export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  placeholder = 'Choose',
  ...rest
}: Bound<Values, Output> & { placeholder?: string }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [picking, setPicking] = useState(false);
  const today = useToday();
  return (
    <>
      <PickField
        icon="calendar-alt"
        value={value && dayText(value, 'full')}
        placeholder={placeholder}
        error={fieldState.error?.message}
        onPress={() => setPicking(true)}
        {...rest}
      />
      {picking && (
        <WallClockSheet
          title={rest.label}
          mode="date"
          value={value || today}
          onChange={onChange}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
}
