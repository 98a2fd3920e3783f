import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Button, Card, IconTile, Notice, Problem, Row, Screen, Text, type IconName } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import type { PdfLimits } from '@/lib/pdf';
import { attempt } from '@/stores/feedback';
import { PasswordSheet } from './PasswordSheet';
import { ReadingProgress } from './ReadingProgress';
import { usePdfReading, type ReadFile } from './usePdfReading';

export interface ImportExits {
  /** Forgets the file and returns to choosing one. */
  restart(): void;
  /** The choosing screen with a message, to render when the file turns out to hold nothing. */
  refusal(message: string): ReactNode;
}

interface PdfImportProps {
  /** What the file is, such as "roster". */
  noun: string;
  /** What will happen, in a few lines. */
  steps: { icon: IconName; text: string }[];
  limits: PdfLimits;
  noTextMessage: string;
  /** A file that another app handed over, which is read at once. */
  incomingUri?: string;
  /** Another way on, under the main button. */
  alternative?: ReactNode;
  /** The preview. */
  children(file: ReadFile, exits: ImportExits): ReactNode;
}

/** The screens that every PDF import starts with: choose, read, password and refusal. */
export function PdfImport({ noun, steps, limits, noTextMessage, incomingUri, alternative, children }: PdfImportProps) {
  const { files } = useServices();
  const { reading, start, unlock, cancel } = usePdfReading(limits);
  const openIncoming = useEffectEvent((uri: string) => attempt(async () => start(await files.open(uri))));
  useEffect(() => {
    if (incomingUri) void openIncoming(incomingUri);
  }, [incomingUri]);

  async function choose() {
    const [file] = await files.pick(['application/pdf']);
    if (file) await start(file);
  }

  const chooser = (problem?: string) => (
    <Screen
      title={`Import ${noun}`}
      footer={
        <>
          <Button icon="file-upload-alt" label={problem ? 'Choose another PDF' : 'Choose PDF'} onPress={choose} />
          {alternative}
        </>
      }
    >
      <Text variant="title" role="heading" aria-level={2}>
        Choose your {noun} PDF
      </Text>
      {problem && reading.step !== 'choosing' ? <Problem title={reading.name} text={problem} /> : null}
      <Card gap={16}>
        {steps.map(({ icon, text }) => (
          <Row key={text} gap={14}>
            <IconTile icon={icon} size={44} tone="good" />
            <Text variant="strong" grow>
              {text}
            </Text>
          </Row>
        ))}
      </Card>
      <Notice
        icon="shield-check"
        text="It’s read on this phone, with no signal needed. Neither the file nor the names in it are kept."
      />
      {reading.step === 'locked' && (
        <PasswordSheet name={reading.name} wrongPassword={reading.wrongPassword} onSubmit={unlock} onClose={cancel} />
      )}
    </Screen>
  );

  switch (reading.step) {
    case 'reading':
      return <ReadingProgress noun={noun} {...reading} onCancel={cancel} />;
    case 'read':
      return children(reading, { restart: cancel, refusal: chooser });
    case 'refused':
      return chooser(
        reading.fault === 'no_text'
          ? noTextMessage
          : `This file is too large. A ${noun} can have up to ${limits.megabytes} MB and ${limits.pages} pages.`,
      );
    default:
      return chooser();
  }
}
