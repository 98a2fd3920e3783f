import { Fragment } from 'react';
import { Notice, Section } from '@/components/ui';
import { LayoverStrip, PeriodCard } from '@/features/duties';
import { findLayovers, toPeriods, type DutyPeriod } from '@/lib/duty';
import { distinct } from '@/lib/lists';
import type { ReadDuty } from '@/lib/roster';
import { useSettings } from '@/stores/settings';

const warningsOf = ({ duties }: DutyPeriod<ReadDuty>) => distinct(duties.flatMap(({ warnings }) => warnings));

/** Everything that was read, with the doubtful duties first. */
export function ReadDuties({ duties }: { duties: ReadDuty[] }) {
  const baseIata = useSettings((settings) => settings.baseIata);
  const periods = toPeriods(duties);
  const layovers = findLayovers(periods, baseIata);
  const doubtful = periods.filter((period) => warningsOf(period).length > 0);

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
      {list(
        doubtful.length > 0 ? 'The other duties' : 'Duties in this file',
        periods.filter((period) => !doubtful.includes(period)),
      )}
    </>
  );
}
