import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { findAirport } from '@/lib/airports';
import { dotted } from '@/lib/text';
import { PickField } from '../ui';
import { AirportSheet } from './AirportSheet';
import type { Bound } from './FormText';

/** Holds the code of an airport whose zone is known, or nothing. */
export function FormAirport<Values extends FieldValues, Output>({ control, name, ...rest }: Bound<Values, Output>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickField
        value={dotted(value, findAirport(value)?.city)}
        placeholder="Code or city"
        error={fieldState.error?.message}
        onPress={() => setPicking(true)}
        {...rest}
      />
      {picking && <AirportSheet title={rest.label} onPick={onChange} onClose={() => setPicking(false)} />}
    </>
  );
}
