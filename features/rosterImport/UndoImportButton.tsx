import { Button } from '@/components/ui';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { monthText } from '@/lib/time';
import { ask, showToast } from '@/stores/feedback';
import { lastImport, undoLastImport } from './store';

export function UndoImportButton({ onUndone }: { onUndone?(): void }) {
  const { database } = useServices();
  const batch = useLiveQuery(lastImport);
  if (!batch) return null;

  const undo = async () => {
    const message = `${monthText(batch.month)} goes back to how it was before ${batch.fileName}. The duties that it added are deleted, with anything you have written on them.`;
    if (!(await ask({ title: 'Undo the last import?', message, confirmLabel: 'Undo import', destructive: true })))
      return;
    await undoLastImport(database);
    showToast('Import undone');
    onUndone?.();
  };
  return <Button kind="quiet" icon="history" label="Undo last import" onPress={undo} />;
}
