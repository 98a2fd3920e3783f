import { AutosaveField } from '@/components/forms';
import { useServices } from '@/hooks/useServices';
import { saveLineNote } from './planStore';

export function LineNote({ lineId, note }: { lineId: string; note: string }) {
  const { database } = useServices();
  return (
    <AutosaveField
      key={lineId}
      label="Note"
      placeholder="Why this line?"
      maxLength={500}
      saved={note}
      onSave={(text) => saveLineNote(database, lineId, text)}
    />
  );
}
