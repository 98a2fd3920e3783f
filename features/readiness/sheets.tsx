import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState, type UseFormReturn } from 'react-hook-form';
import { FormDate, FormText } from '@/components/forms';
import { Button, Chips, OptionRow, Sheet } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { confirmDiscard, showToast } from '@/stores/feedback';
import { ownItemSchema, type OwnItem } from './checklist';
import { DOCUMENT_KINDS, documentSchema, type CrewDocument } from './documents';
import { removeKept, saveKept, type KeptTable } from './store';

export const NEW_ITEM: OwnItem = { id: '', label: '', required: true };
export const NEW_DOCUMENT: CrewDocument = { id: '', kind: 'passport', name: '', expiresOn: '' };

const KIND_OPTIONS = documentSchema.shape.kind.options.map((value) => ({ value, label: DOCUMENT_KINDS[value].label }));

interface KeptSheetProps<Row extends CrewDocument | OwnItem> {
  noun: string;
  table: KeptTable;
  /** Empty for a new one. */
  id: string;
  form: UseFormReturn<Row, unknown, Row>;
  onClose(): void;
  children: ReactNode;
}

function KeptSheet<Row extends CrewDocument | OwnItem>(props: KeptSheetProps<Row>) {
  const { noun, table, id, form, onClose, children } = props;
  const { database } = useServices();
  const { isDirty } = useFormState({ control: form.control });
  const save = form.handleSubmit(async (row) => {
    await saveKept(database, table, row);
    onClose();
  });
  async function remove() {
    const undo = await removeKept(database, table, id);
    onClose();
    showToast(`Deleted the ${noun}`, undo);
  }
  async function close() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      title={`${id ? 'Edit' : 'Add'} ${noun}`}
      onClose={close}
      footer={<Button label={`Save ${noun}`} onPress={save} />}
    >
      {children}
      {id ? <Button kind="quietDestroy" icon="trash-alt" label={`Delete ${noun}`} onPress={remove} /> : null}
    </Sheet>
  );
}

export function OwnItemSheet({ start, onClose }: { start: OwnItem; onClose(): void }) {
  const form = useForm({ defaultValues: start, resolver: zodResolver(ownItemSchema) });
  const {
    field: { value: required, onChange },
  } = useController({ control: form.control, name: 'required' });
  return (
    <KeptSheet noun="item" table="checklistItems" id={start.id} form={form} onClose={onClose}>
      <FormText
        control={form.control}
        name="label"
        label="Item"
        placeholder="Crew ID"
        hint="It appears on every duty’s checklist."
        autoFocus={!start.id}
      />
      <OptionRow role="switch" title="Needed to be Ready" checked={required} onPress={() => onChange(!required)} />
    </KeptSheet>
  );
}

export function DocumentSheet({ start, onClose }: { start: CrewDocument; onClose(): void }) {
  const form = useForm({ defaultValues: start, resolver: zodResolver(documentSchema) });
  const {
    field: { value: kind, onChange },
  } = useController({ control: form.control, name: 'kind' });
  const { example, warnDays } = DOCUMENT_KINDS[kind];
  return (
    <KeptSheet noun="document" table="crewDocuments" id={start.id} form={form} onClose={onClose}>
      <Chips label="Kind of document" options={KIND_OPTIONS} value={kind} onChange={onChange} />
      <FormDate
        control={form.control}
        name="expiresOn"
        label="Expiry date"
        hint={`Home warns you from ${warnDays} days before.`}
      />
      <FormText control={form.control} name="name" label="Which one (optional)" placeholder={example} />
    </KeptSheet>
  );
}
