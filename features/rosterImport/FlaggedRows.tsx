import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ZoneSheet } from '@/components/forms';
import { Button, Card, Notice, Row, Section, Sheet, Text } from '@/components/ui';
import { DutyFields, dutyFormSchema, entriesOf, valuesOfEntry } from '@/features/duties';
import type { Entry, FlaggedRow, Roster, TimeBasis } from '@/lib/roster';
import { confirmDiscard } from '@/stores/feedback';
import { useSettings } from '@/stores/settings';

type OnFix = (entryIndex: number, entry: Entry) => void;

function FixSheet({
  row: { entry, entryIndex },
  basis,
  onFix,
  onClose,
}: {
  row: FlaggedRow;
  basis: TimeBasis;
  onFix: OnFix;
  onClose(): void;
}) {
  const baseIata = useSettings((settings) => settings.baseIata);
  const form = useForm({ defaultValues: valuesOfEntry(entry, baseIata), resolver: zodResolver(dutyFormSchema) });
  const { isDirty } = form.formState;
  const save = form.handleSubmit((values) => {
    entriesOf(values).forEach((fixed) => onFix(entryIndex, { ...fixed, text: entry.text }));
    onClose();
  });
  return (
    <Sheet
      tall
      title="Fix this row"
      onClose={async () => (!isDirty || (await confirmDiscard())) && onClose()}
      footer={<Button label="Use this row" onPress={save} />}
    >
      <Text variant="mono">{entry.text}</Text>
      <DutyFields single form={form} basis={basis} />
    </Sheet>
  );
}

/** Rows that cannot be imported as they are, each with its source text and a way to mend it. */
export function FlaggedRows({ roster, onFix }: { roster: Roster; onFix: OnFix }) {
  const [fixing, setFixing] = useState<FlaggedRow>();
  const [askingZoneOf, setAskingZoneOf] = useState<string>();
  const closeZone = () => setAskingZoneOf(undefined);
  if (roster.flagged.length === 0) return null;
  return (
    <Section label="Flagged · left out unless fixed">
      {roster.flagged.map((row) => (
        <Card key={row.entryIndex}>
          <Text variant="mono">{row.entry.text}</Text>
          <Notice tone="warning" text={row.error} />
          <Row wrap>
            {row.unknownAirport ? (
              <Button
                small
                kind="solid"
                label={`Set ${row.unknownAirport}’s time zone`}
                onPress={() => setAskingZoneOf(row.unknownAirport)}
              />
            ) : null}
            <Button small kind="outline" icon="pen" label="Fix row" onPress={() => setFixing(row)} />
          </Row>
        </Card>
      ))}
      {fixing && <FixSheet row={fixing} basis={roster.timesAre} onFix={onFix} onClose={() => setFixing(undefined)} />}
      {askingZoneOf ? <ZoneSheet iata={askingZoneOf} onSaved={closeZone} onClose={closeZone} /> : null}
    </Section>
  );
}
