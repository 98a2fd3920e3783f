import { useEffect, useState } from 'react';
import type { IconName } from '@/components/ui';
import { createPause, PdfImport, ReadingProgress, type ImportExits, type ReadFile } from '@/features/pdfImport';
import { ProOnly } from '@/features/pro';
import { useToday } from '@/hooks/useClock';
import { BID_LIMITS, type BidPackage } from '@/lib/bids/line';
import { useSettings } from '@/stores/settings';
import { PackagePreview } from './PackagePreview';

const NOUN = 'line package';
const STEPS: { icon: IconName; text: string }[] = [
  { icon: 'file-alt', text: 'Pick the month’s lines of time from your airline.' },
  { icon: 'filter', text: 'Filter by the dates that you need off, credit and layovers.' },
  { icon: 'star', text: 'Star and rank lines. A corrected package keeps your ranks.' },
];

function FoundLines({ file, exits }: { file: ReadFile; exits: ImportExits }) {
  const baseIata = useSettings((settings) => settings.baseIata);
  const [near, setNear] = useState(useToday());
  const [outcome, setOutcome] = useState<{ read?: BidPackage | null; error?: unknown }>({});

  useEffect(() => {
    const reading = new AbortController();
    import('@/lib/bids')
      .then(({ readBids }) => readBids(file.pages, { baseIata, today: near, pause: createPause(reading.signal) }))
      .then(
        (read) => setOutcome({ read }),
        (error: unknown) => reading.signal.aborted || setOutcome({ error }),
      );
    return () => reading.abort();
  }, [file, baseIata, near]);

  const { read, error } = outcome;
  const { length } = file.pages;
  if (error) throw error;
  if (read === undefined)
    return (
      <ReadingProgress noun={NOUN} name={file.name} pagesRead={length} pageCount={length} onCancel={exits.restart} />
    );
  if (!read)
    return exits.refusal(
      'No lines were found in this PDF. Choose the file with the numbered lines, not the pairings alone.',
    );
  return (
    <PackagePreview
      read={read}
      fileName={file.name}
      onMonth={(month) => setNear(`${month}-01`)}
      onBack={exits.restart}
    />
  );
}

export function BidImportScreen() {
  return (
    <ProOnly>
      <PdfImport
        noun={NOUN}
        steps={STEPS}
        limits={BID_LIMITS}
        noTextMessage="No readable text found. Choose the airline’s own PDF, not a scan or a photo of it."
      >
        {(file, exits) => <FoundLines file={file} exits={exits} />}
      </PdfImport>
    </ProOnly>
  );
}
