import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button, Column, goBack, IconButton, Notice, Row, Screen, Text } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServices } from '@/hooks/useServices';
import { counted } from '@/lib/text';
import { ask, showToast } from '@/stores/feedback';
import { DEFAULT_CATEGORY, LabelFields } from '../LabelFields';
import { importedAs, labelSchema, MANUAL_LIMITS, sameName, type ManualDoc } from '../manual';
import { Preparing } from '../Preparing';
import { importManuals } from '../store';
import { useManuals } from '../useManuals';
import { ImportIntro, ProgressCard, UnreadCard } from './FileCards';
import type { ReadManual } from './readManual';
import { useManualFiles } from './useManualFiles';

const formSchema = z.object({
  labels: z.array(labelSchema).superRefine((labels, context) =>
    labels.forEach(({ title }, index) => {
      if (labels.slice(0, index).some((earlier) => sameName(earlier.title, title)))
        context.addIssue({ code: 'custom', path: [index, 'title'], message: 'Another file here has this title.' });
    }),
  ),
});

const editionText = ({ title, version }: ManualDoc) => `“${title}”${version && `, version ${version}`}`;

function ImportForm({ manuals, outdated }: { manuals: ManualDoc[]; outdated?: ManualDoc }) {
  const { database, files, haptic } = useServices();
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({ defaultValues: { labels: [] }, resolver: zodResolver(formSchema) });
  const { fields, append, remove } = useFieldArray({ control, name: 'labels' });
  // In step with the form's labels, but outside it, because a form copies its values at every keystroke.
  const [drafts, setDrafts] = useState<(ReadManual & { fileName: string })[]>([]);
  const [savedShare, setSavedShare] = useState<number>();
  const allowLeaving = useDiscardGuard(drafts.length > 0);
  const replaced = useWatch({ control, name: 'labels' }).map(({ title }) => outdated ?? importedAs(manuals, title));

  const { progress, unread, read, cancel } = useManualFiles((fileName, draft) => {
    const { title, category = DEFAULT_CATEGORY } =
      outdated ?? importedAs(manuals, draft.suggested.title) ?? draft.suggested;
    append({ title, category, version: draft.suggested.version ?? '' }, { shouldFocus: false });
    setDrafts((others) => [...others, { ...draft, fileName }]);
  });

  async function choose() {
    // Phones know no type for Markdown, and would grey those files out.
    const chosen = await files.pick(['*/*'], { multiple: !outdated });
    if (drafts.length + chosen.length <= MANUAL_LIMITS.files) return void read(chosen);
    chosen.forEach((file) => file.discard());
    throw new Error(`Import up to ${MANUAL_LIMITS.files} files at a time.`);
  }

  function leaveOut(index: number) {
    remove(index);
    setDrafts(drafts.filter((_draft, other) => other !== index));
  }

  async function save({ labels }: z.infer<typeof formSchema>) {
    const old = replaced.filter((manual) => manual !== undefined);
    const message = `The old text of ${old.map(editionText).join(' and ')} will be deleted.`;
    const title = `Replace ${counted(old.length, 'manual')}?`;
    if (old.length > 0 && !(await ask({ title, message, confirmLabel: 'Replace' }))) return;
    const incoming = drafts.flatMap(({ content }, index) =>
      labels[index] ? { ...labels[index], content, replacesId: outdated?.id } : [],
    );
    setSavedShare(0);
    const onProgress = (share: number) => {
      // Throwing rolls the import back, as the user who left and chose Discard expects.
      if (!navigation.isFocused()) throw new Error('The import was stopped, and nothing was saved.');
      setSavedShare(share);
    };
    await importManuals(database, incoming, Date.now(), onProgress).finally(() => setSavedShare(undefined));
    haptic('success');
    showToast(`${counted(incoming.length, 'manual')} saved`);
    allowLeaving();
    if (navigation.isFocused()) goBack();
  }

  const screenTitle = outdated ? 'New version' : 'Import manuals';
  if (savedShare !== undefined)
    return (
      <Screen kind="bare">
        <Column grow style={{ justifyContent: 'center' }}>
          <ProgressCard
            name={`Saving ${counted(drafts.length, 'manual')}`}
            share={savedShare}
            label="Indexing every word"
          />
        </Column>
      </Screen>
    );

  const isFull = outdated !== undefined && drafts.length > 0;
  const buttons =
    drafts.length === 0 ? (
      <Button icon="file-upload-alt" label={outdated ? 'Choose file' : 'Choose files'} onPress={choose} />
    ) : (
      <>
        <Button
          label={`Save ${counted(drafts.length, 'manual')}`}
          onPress={() => handleSubmit(save, () => haptic('error'))()}
        />
        {!isFull && <Button kind="quiet" label="Add more files" onPress={choose} />}
      </>
    );
  const reading = progress && (
    <>
      <ProgressCard {...progress} />
      <Button kind="outline" label="Cancel" onPress={cancel} />
    </>
  );
  return (
    <Screen title={screenTitle} footer={reading || buttons}>
      {unread.map((one, index) => (
        <UnreadCard
          key={`${index} ${one.file.name}`}
          {...one}
          onUnlock={progress || isFull ? undefined : (password) => void read([one.file], password)}
        />
      ))}
      {drafts.length === 0 && (
        <ImportIntro heading={outdated ? `Choose the new “${outdated.title}”` : 'Choose your manuals'} />
      )}
      {fields.map(({ id }, index) => {
        const [{ fileName, caveat } = {}, old] = [drafts[index], replaced[index]];
        return (
          <Column key={id} gap={6} role="group" aria-label={fileName}>
            <Row>
              <Text grow variant="mono" colour="soft" numberOfLines={1}>
                {fileName}
              </Text>
              <IconButton bare icon="times" label={`Leave out ${fileName}`} onPress={() => leaveOut(index)} />
            </Row>
            <LabelFields control={control} nameOf={(part) => `labels.${index}.${part}` as const} manuals={manuals} />
            {old && <Notice tone="warning" icon="sync" text={`Replaces ${editionText(old)}.`} />}
            {caveat ? <Notice text={caveat} /> : null}
          </Column>
        );
      })}
    </Screen>
  );
}

export function ImportManualsScreen() {
  const { replaces } = useLocalSearchParams();
  const latest = useManuals();
  // The form and its files outlast a reinstall of the library, as when Pro lapses meanwhile.
  const [manuals, setManuals] = useState(latest);
  if (latest && !manuals) setManuals(latest);
  if (!manuals)
    return (
      <Screen title="Import manuals">
        <Preparing />
      </Screen>
    );
  return (
    <ImportForm manuals={manuals} outdated={manuals.find(({ id, source }) => id === replaces && source === 'import')} />
  );
}
