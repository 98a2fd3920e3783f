import { router } from 'expo-router';
import { Button, Column, IconButton, ListCard, OptionRow, Row, Sheet } from '@/components/ui';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { counted, dotted } from '@/lib/text';
import { monthText } from '@/lib/time';
import { ask } from '@/stores/feedback';
import { deletePackage, listPackages, openPackage, type StoredPackage } from './packageStore';

export function PackagesSheet({ openId, onClose }: { openId: string; onClose(): void }) {
  const { database } = useServices();
  const packages = useLiveQuery(listPackages);

  async function remove({ id, month, fileName }: StoredPackage) {
    const message = `The lines of ${fileName} go, with your ranks and notes for them.`;
    if (await ask({ title: `Delete ${monthText(month)}?`, message, confirmLabel: 'Delete package', destructive: true }))
      await deletePackage(database, id);
  }

  function importAnother() {
    onClose();
    router.push('/bids/import');
  }

  return (
    <Sheet
      title="Packages"
      onClose={onClose}
      footer={<Button icon="file-upload-alt" label="Import package" onPress={importAnother} />}
    >
      <ListCard>
        {packages?.map((one) => (
          <Row key={one.id} gap={4} style={{ marginRight: -10 }}>
            <Column grow>
              <OptionRow
                role="radio"
                title={monthText(one.month)}
                detail={dotted(counted(one.lineCount, 'line'), one.fileName)}
                checked={one.id === openId}
                onPress={() => openPackage(database, one.id).then(onClose)}
              />
            </Column>
            <IconButton bare icon="trash-alt" label={`Delete ${one.fileName}`} onPress={() => remove(one)} />
          </Row>
        ))}
      </ListCard>
    </Sheet>
  );
}
