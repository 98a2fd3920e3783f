import { Card, Column, ListCard, Notice, OptionRow, Section, Text } from '@/components/ui';
import { dutyName, fullTimeText, isSector, showTime, toPeriods, type Duty, type DutyFacts } from '@/lib/duty';
import { dotted } from '@/lib/text';
import { dayText, spanText, type DateSpan } from '@/lib/time';
import { useSettings } from '@/stores/settings';
import { differences } from './differences';
import type { ImportMode, ImportPlan, Match } from './plan';
import { changeCount, isRevision } from './store';

interface ChangeLine {
  duty: DutyFacts;
  details?: string[];
  warning?: string | false;
}

function ChangeList({ verb, lines }: { verb: string; lines: ChangeLine[] }) {
  if (lines.length === 0) return null;
  return (
    <Section label={`${lines.length} ${verb}`}>
      <Card>
        {lines.map(({ duty, details = [], warning }, index) => (
          <Column key={index} gap={2}>
            <Text variant="compact">{dotted(dayText(duty.date), dutyName(duty))}</Text>
            {details.map((detail) => (
              <Text key={detail} variant="support" colour="soft">
                {detail}
              </Text>
            ))}
            {warning ? <Notice tone="warning" text={warning} /> : null}
          </Column>
        ))}
      </Card>
    </Section>
  );
}

interface ChangesProps {
  plan: ImportPlan;
  /** Ids of the duties that hold something which the user wrote. */
  writtenOn: Set<string>;
  span: DateSpan;
  mode: ImportMode;
  onMode(mode: ImportMode): void;
}

/** The choice between replacing and merging, and what it would do to the schedule. */
export function Changes({ plan, writtenOn, span, mode, onMode }: ChangesProps) {
  const settings = useSettings();
  const { added, changed, removed, kept, typedTwins, unchanged } = plan;
  const matched = [...changed, ...unchanged, ...typedTwins].flatMap(({ stored, incoming }) => [stored, incoming]);
  const periods = toPeriods([...added, ...removed, ...kept, ...matched]);
  const endsOf = (duty: DutyFacts) =>
    periods.find(({ duties }) => duties.includes(duty)) ?? { first: duty, last: duty };
  const report = (duty: DutyFacts) =>
    duty.reportAt ? fullTimeText(showTime(duty.reportAt, endsOf(duty).first.depIata, settings)) : 'no set time';
  const plain = (duty: DutyFacts) => ({
    duty,
    details: duty.reportAt ? [`${isSector(duty) ? 'Report' : 'Start'} ${report(duty)}`] : [],
  });
  const loss = ({ id, edited }: Duty) =>
    writtenOn.has(id)
      ? 'What you wrote on this duty will be deleted with it.'
      : edited && 'You edited this duty. Your edit will be deleted with it.';
  const disagreement = ({ stored, incoming }: Match) =>
    stored.reportAt !== incoming.reportAt &&
    `The roster reports at ${report(incoming)}. Edit or delete yours to follow it.`;

  return (
    <>
      <Section label="What’s already in your schedule">
        <ListCard>
          <OptionRow
            role="radio"
            title="Replace"
            detail={`Earlier imports for ${spanText(span)} give way to this file. Duties you added stay.`}
            checked={mode === 'replace'}
            onPress={() => onMode('replace')}
          />
          <OptionRow
            role="radio"
            title="Merge"
            detail="Adds and updates duties, and removes nothing."
            checked={mode === 'merge'}
            onPress={() => onMode('merge')}
          />
        </ListCard>
        {isRevision(plan) && changeCount(plan) === 0 && (
          <Notice text="Your schedule already has everything in this file." />
        )}
      </Section>
      <ChangeList
        verb="changed"
        lines={changed.map((match) => ({
          duty: match.incoming,
          details: differences(match, endsOf(match.incoming), settings),
          warning: match.stored.edited && 'This undoes your own edit.',
        }))}
      />
      <ChangeList verb="removed" lines={removed.map((duty) => ({ ...plain(duty), warning: loss(duty) }))} />
      <ChangeList verb="added" lines={isRevision(plan) ? added.map(plain) : []} />
      <ChangeList verb="kept, though not in this file" lines={kept.map(plain)} />
      <ChangeList
        verb="added by you, left as is"
        lines={typedTwins.map((match) => ({ ...plain(match.stored), warning: disagreement(match) }))}
      />
    </>
  );
}
