import { useState } from 'react';
import { Button } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { ask } from '@/stores/feedback';
import { BackupRefusal } from './format';
import { RestoreSheet } from './RestoreSheet';
import { planRestore, type RestorePlan } from './store';

/** Mail and messaging apps often lose a JSON file's type. */
const FILE_TYPES = ['application/json', 'text/plain', 'application/octet-stream'];

/** Picks a backup, and leads through its preview or its refusal. */
export function RestoreButton({ kind, label }: { kind: 'outline' | 'quiet'; label: string }) {
  const { database, files, haptic } = useServices();
  const [plan, setPlan] = useState<RestorePlan>();

  async function choose() {
    const [file] = await files.pick(FILE_TYPES);
    try {
      if (file) setPlan(await planRestore(database, file));
    } catch (error) {
      if (!(error instanceof BackupRefusal)) throw error;
      haptic('error');
      void ask({ title: 'That file can’t be restored', message: `${error.message}\n\nNothing has changed.` });
    }
  }

  return (
    <>
      <Button kind={kind} icon="import" label={label} onPress={choose} />
      {plan && <RestoreSheet plan={plan} onClose={() => setPlan(undefined)} />}
    </>
  );
}
