import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { Button, Column, goBack, Screen } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServices } from '@/hooks/useServices';
import { ask, showToast } from '@/stores/feedback';
import { LabelFields } from './LabelFields';
import { importedAs, labelSchema, type ManualDoc, type ManualLabel } from './manual';
import { deleteManual, relabelManual } from './store';
import { WithManual } from './WithManual';

function ManualForm({ manual: { id, title, category, version }, all }: { manual: ManualDoc; all: ManualDoc[] }) {
  const { database, haptic } = useServices();
  const others = all.filter((other) => other.id !== id);
  const schema = labelSchema.refine((label) => !importedAs(others, label.title), {
    path: ['title'],
    message: 'Another manual has this title.',
  });
  const form = useForm({ defaultValues: { title, category, version }, resolver: zodResolver(schema) });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  async function save(label: ManualLabel) {
    await relabelManual(database, id, label);
    haptic('success');
    showToast('Manual saved');
    allowLeaving();
    goBack();
  }

  async function remove() {
    const message = `“${title}” will be removed from Crosscheck. The file that it came from is not touched.`;
    if (!(await ask({ title: 'Delete this manual?', message, confirmLabel: 'Delete', destructive: true }))) return;
    await deleteManual(database, id);
    showToast('Manual deleted');
    allowLeaving();
    router.dismissTo('/manuals');
  }

  return (
    <Screen
      title="Edit manual"
      footer={<Button label="Save manual" onPress={form.handleSubmit(save, () => haptic('error'))} />}
    >
      <LabelFields control={form.control} nameOf={(part) => part} manuals={all} />
      <Column>
        <Button
          kind="outline"
          icon="file-upload-alt"
          label="Import a new version"
          onPress={() => router.replace({ pathname: '/manual/import', params: { replaces: id } })}
        />
        <Button kind="quietDestroy" icon="trash-alt" label="Delete manual" onPress={remove} />
      </Column>
    </Screen>
  );
}

export function EditManualScreen() {
  return (
    <WithManual>
      {(manual, all) =>
        manual.source === 'import' ? (
          <ManualForm manual={manual} all={all} />
        ) : (
          <Redirect href={`/manual/${manual.id}`} />
        )
      }
    </WithManual>
  );
}
