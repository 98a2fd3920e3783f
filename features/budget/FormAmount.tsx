import type { ComponentProps } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FormText } from '@/components/forms';
import { Button, Column, Row, Text } from '@/components/ui';
import { readAmount, typeable } from '@/lib/money';

/** Holds typed digits. When they are refused for having two meanings, it offers each. */
export function FormAmount<Values extends FieldValues, Output>({
  decimals,
  unit,
  ...text
}: ComponentProps<typeof FormText<Values, Output>> & { decimals: number; unit: string }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: text.control, name: text.name });
  const read = readAmount(value, decimals);
  return (
    <Column gap={8}>
      <FormText
        inputMode="decimal"
        maxLength={32}
        accessory={
          <Text variant="mono" colour="soft" style={{ paddingRight: 14 }}>
            {unit}
          </Text>
        }
        {...text}
      />
      {fieldState.error && 'readings' in read && (
        <Row wrap>
          {read.readings?.map((reading) => (
            <Button
              key={reading}
              small
              kind="outline"
              label={`${reading} (${reading.length > 3 && !reading.includes('.') ? 'thousands' : 'decimals'})`}
              onPress={() => onChange(typeable(reading))}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
