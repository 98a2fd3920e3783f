import { router } from 'expo-router';
import { ItemRow } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { loadBackupStatus } from './store';
import { ageText } from './summary';

export function BackupRow() {
  const now = useNow();
  const status = useLiveQuery(loadBackupStatus);
  const age = status?.lastExportAt ? `Last exported ${ageText(status.lastExportAt, now)}` : 'Never exported';
  return (
    <ItemRow
      icon="export"
      title="Export or import backup"
      detail={status ? age : '–'}
      onPress={() => router.push('/profile/backup')}
    />
  );
}
