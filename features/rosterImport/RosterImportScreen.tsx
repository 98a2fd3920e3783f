import { router, useLocalSearchParams } from 'expo-router';
import { Button, type IconName } from '@/components/ui';
import { PdfImport } from '@/features/pdfImport';
import { ROSTER_LIMITS } from '@/lib/roster';
import { handedOverUri } from '@/stores/incomingFiles';
import { RosterPreview } from './RosterPreview';
import { UndoImportButton } from './UndoImportButton';

const STEPS: { icon: IconName; text: string }[] = [
  { icon: 'file-alt', text: 'Pick the PDF from your airline’s crew system.' },
  { icon: 'search', text: 'Check what was found. Nothing is saved until you confirm.' },
  { icon: 'bell', text: 'Get a countdown and two reminders for each report time.' },
];

export function RosterImportScreen() {
  const incomingUri = handedOverUri(useLocalSearchParams().file);
  return (
    <PdfImport
      noun="roster"
      steps={STEPS}
      limits={ROSTER_LIMITS}
      noTextMessage="No readable text found; add duties manually."
      incomingUri={incomingUri}
      alternative={
        <>
          <Button kind="outline" label="Add duty manually" onPress={() => router.replace('/duty/new')} />
          <UndoImportButton />
        </>
      }
    >
      {(file, exits) => <RosterPreview file={file} exits={exits} />}
    </PdfImport>
  );
}
