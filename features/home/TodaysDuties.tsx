import { router } from 'expo-router';
import { Fragment } from 'react';
import { Button, Section } from '@/components/ui';
import { PeriodCard } from '@/features/duties';
import { isSector, type DutyPeriod } from '@/lib/duty';
import type { DateKey } from '@/lib/time';
import type { Outlook } from './outlook';

const open = ({ first }: DutyPeriod, part = '') => router.push(`/duty/${first.id}${part}`);

interface TodaysDutiesProps {
  outlook: Outlook;
  /** Coming work that has no countdown. */
  untimed?: DutyPeriod;
  today: DateKey;
}

/** The duty in hand, with what the user will most likely want from it, and the rest of the day. */
export function TodaysDuties({ outlook, untimed, today }: TodaysDutiesProps) {
  const { inProgress, awaitingCall, todays, finished } = outlook;
  const section = (label: string, periods: DutyPeriod[]) =>
    periods.length > 0 && (
      <Section label={label}>
        {periods.map((period) => (
          <Fragment key={period.first.id}>
            <PeriodCard period={period} dated={period.date !== today} onPress={() => open(period)} />
            {period === awaitingCall && (
              <Button icon="phone" label="Called out" onPress={() => open(period, '/called-out')} />
            )}
            {period === inProgress && isSector(period.first) && (
              <Button kind="outline" icon="postcard" label="Briefing notes" onPress={() => open(period, '/briefing')} />
            )}
          </Fragment>
        ))}
      </Section>
    );
  return (
    <>
      {section('On duty now', inProgress ? [inProgress] : [])}
      {section('Today', todays)}
      {section('Coming up, with no set time', untimed ? [untimed] : [])}
      {section('Earlier today', finished)}
    </>
  );
}
