import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { FormText } from '@/components/forms';
import { Chips, Column, Row } from '@/components/ui';
import { distinct } from '@/lib/lists';
import { byCategory, type ManualDoc, type ManualLabel } from './manual';

export const DEFAULT_CATEGORY = 'My airline';

interface LabelFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  /** Where in the form each part of the label is kept. */
  nameOf(part: keyof ManualLabel): FieldPath<Values>;
  /** Their categories are offered. */
  manuals: ManualDoc[];
}

export function LabelFields<Values extends FieldValues>({ control, nameOf, manuals }: LabelFieldsProps<Values>) {
  const {
    field: { value, onChange },
  } = useController({ control, name: nameOf('category') });
  const categories = distinct([DEFAULT_CATEGORY, ...byCategory(manuals).map(([name]) => name)]);
  return (
    <Column>
      <FormText control={control} name={nameOf('title')} label="Title" />
      <Row align="flex-start">
        <FormText grow control={control} name={nameOf('category')} label="Category" />
        <Column style={{ width: '36%' }}>
          <FormText control={control} name={nameOf('version')} label="Version" placeholder="Optional" />
        </Column>
      </Row>
      <Chips<string>
        scroll
        label="Existing categories"
        options={categories.map((name) => ({ value: name, label: name }))}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}
