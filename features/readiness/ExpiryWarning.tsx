import { router } from 'expo-router';
import { Notice, Tap } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { documentName, expiryText, isDue } from './documents';
import { loadDocuments } from './store';

/** One notice for all the documents that have expired or soon will. */
export function ExpiryWarning() {
  const today = useToday();
  const due = useLiveQuery(loadDocuments)?.filter((document) => isDue(document, today)) ?? [];
  if (due.length === 0) return null;
  return (
    <Tap onPress={() => router.push('/readiness')}>
      <Notice
        tone="warning"
        text={due.map((document) => `${documentName(document)} ${expiryText(document, today)}.`).join('\n')}
      />
    </Tap>
  );
}
