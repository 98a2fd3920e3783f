import { Fragment } from 'react';
import { Notice, Section } from '@/components/ui';
import { LayoverStrip, PeriodCard } from '@/features/duties';
import { FindingNotices } from '@/features/limits';
import { findLayovers, toPeriods, type DutyPeriod } from '@/lib/duty';
import { distinct } from '@/lib/lists';
import type { ReadDuty } from '@/lib/roster';
import { useSettings } from '@/stores/settings';
import type { Foresight } from './foresee';

const warningsOf = ({ duties }: DutyPeriod<ReadDuty>) => distinct(duties.flatMap(({ warnings }) => warnings));

/** Everything that was read, with the doubtful duties first, and then those that break the rest rule. */
export function ReadDuties({ duties, foresight }: { duties: ReadDuty[]; foresight?: Foresight }) {
  const baseIata = useSettings((settings) => settings.baseIata);
  const periods = toPeriods(duties);
  const layovers = findLayovers(periods, baseIata);
  const doubtful = periods.filter((period) => warningsOf(period).length > 0);
  const sound = periods.filter((period) => !doubtful.includes(period));
  const marked = sound.filter((period) => foresight?.findingsFor(period).length);

  const list = (label: string, listed: DutyPeriod<ReadDuty>[]) =>
    listed.length > 0 && (
      <Section label={label}>
        {listed.map((period) => {
          const layover = layovers.find(({ inbound }) => inbound === period);
          return (
            <Fragment key={period.first.entryIndex}>
              <PeriodCard dated period={period}>
                {warningsOf(period).map((warning) => (
                  <Notice key={warning} tone="warning" text={warning} />
                ))}
                <FindingNotices findings={foresight?.findingsFor(period)} />
              </PeriodCard>
              {layover && <LayoverStrip layover={layover} />}
            </Fragment>
          );
        })}
      </Section>
    );
  return (
    <>
      {list('Check these against the PDF', doubtful)}
      {list('Rest and limits', marked)}
      {foresight && foresight.knockOn.length > 0 && (
        <Section label="Affected elsewhere in your schedule">
          {foresight.knockOn.map((period, index) => (
            <PeriodCard key={index} dated period={period}>
              <FindingNotices findings={foresight.findingsFor(period)} />
            </PeriodCard>
          ))}
        </Section>
      )}
      {list(
        doubtful.length + marked.length > 0 ? 'The other duties' : 'Duties in this file',
        sound.filter((period) => !marked.includes(period)),
      )}
    </>
  );
}
