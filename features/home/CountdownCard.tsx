import { router } from 'expo-router';
import { Column, Divider, HeroCard, Row, Tag, Text } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { fullTimeText, isSector, periodName, showTime, type DutyPeriod } from '@/lib/duty';
import { counted, dotted } from '@/lib/text';
import { DAY, HOUR, MINUTE, SECOND, twoDigits, type Instant } from '@/lib/time';
import { useSettings } from '@/stores/settings';

/** Its own component, so that each second's tick renders nothing else. */
function Countdown({ until }: { until: Instant }) {
  const left = Math.max(0, until - useNow(SECOND));
  const part = (unit: number, within: number) => Math.floor((left % within) / unit);
  const [days, hours, minutes] = [part(DAY, Infinity), part(HOUR, DAY), part(MINUTE, HOUR)];
  const figures = { [days === 1 ? 'day' : 'days']: days, hrs: hours, min: minutes, sec: part(SECOND, MINUTE) };
  return (
    <Row
      accessible
      role="timer"
      aria-label={`${counted(days, 'day')} ${counted(hours, 'hour')} ${counted(minutes, 'minute')}`}
      gap={0}
    >
      {Object.entries(figures).map(([unit, value]) => (
        <Column key={unit} grow gap={0}>
          <Text variant="hero" colour={unit === 'sec' ? 'faint' : 'accent'}>
            {twoDigits(value)}
          </Text>
          <Text variant="label" colour="faint">
            {unit}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function CountdownCard({ period }: { period: DutyPeriod }) {
  const settings = useSettings();
  const { first, reportAt } = period;
  if (!reportAt) return null;
  return (
    <HeroCard onPress={() => router.push(`/duty/${first.id}`)}>
      <Row gap={6}>
        <Text variant="label" colour="faint" grow>
          Next duty in
        </Text>
        {first.reportEstimated && <Tag tone="warning" label="Estimated" />}
      </Row>
      <Countdown until={reportAt} />
      <Divider />
      <Column gap={4}>
        <Text variant="heading">
          {isSector(first) ? 'Report' : 'Start'} {fullTimeText(showTime(reportAt, first.depIata, settings))}
        </Text>
        <Text variant="compact" colour="soft">
          {dotted(first.flightNo, periodName(period))}
        </Text>
      </Column>
    </HeroCard>
  );
}
