import { Notice, Section, Segments, Text } from '@/components/ui';
import type { Roster, TimeBasis } from '@/lib/roster';
import { clockText } from '@/lib/time';
import { useSettings } from '@/stores/settings';

const BASES: { value: TimeBasis; label: string }[] = [
  { value: 'station', label: 'Airport local' },
  { value: 'base', label: 'Base time' },
  { value: 'utc', label: 'UTC' },
];

const REASONS: Record<Roster['basisSource'], string> = {
  stated: 'The roster says so.',
  fitted: 'The roster doesn’t say. This is the reading whose flight times fit the distances.',
  chosen: 'As you chose.',
  assumed: 'The roster doesn’t say, and its flights don’t settle it. Choose the right one above.',
};

function BlockTotal({ printed, read }: NonNullable<Roster['blockTotal']>) {
  if (printed === read) return <Notice tone="good" text={`Matches your roster's ${clockText(printed)} block hours`} />;
  const difference = `${clockText(Math.abs(read - printed))} ${read > printed ? 'more' : 'less'}`;
  return (
    <Notice
      tone="warning"
      text={`These flights add up to ${clockText(read)}, which is ${difference} than your roster's ${clockText(printed)} block hours. Compare them with the PDF.`}
    />
  );
}

/** What holds for the file as a whole: its clock, its printed total and any estimated report times. */
export function ReadingChecks({ roster, onBasis }: { roster: Roster; onBasis(basis: TimeBasis): void }) {
  const reportOffsetMin = useSettings((settings) => settings.reportOffsetMin);
  const reason = REASONS[roster.basisSource];
  return (
    <>
      {roster.blockTotal && <BlockTotal {...roster.blockTotal} />}
      {roster.duties.some(({ reportEstimated }) => reportEstimated) && (
        <Notice
          tone="warning"
          text={`Where the roster gives no report time, it’s estimated as ${reportOffsetMin} min before the first departure.`}
        />
      )}
      <Section label="The roster’s times are in">
        <Segments label="The roster’s times are in" options={BASES} value={roster.timesAre} onChange={onBasis} />
        {roster.basisSource === 'assumed' ? (
          <Notice tone="warning" text={reason} />
        ) : (
          <Text variant="support" colour="soft">
            {reason}
          </Text>
        )}
      </Section>
    </>
  );
}
