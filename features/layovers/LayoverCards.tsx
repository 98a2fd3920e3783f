import { router } from 'expo-router';
import { Card, Column, Divider, HeroCard, Meter, Row, Tag, Text } from '@/components/ui';
import { LayoverStrip } from '@/features/duties';
import { cityOf } from '@/lib/airports';
import { showTime, type DisplaySettings, type Layover } from '@/lib/duty';
import { dotted } from '@/lib/text';
import { dayText, lengthText, spanText, type Instant } from '@/lib/time';
import { useSettings } from '@/stores/settings';
import { pickupDoubt, type PlannedLayover } from './pickup';
import { differenceFromBase } from './timeDifference';

export const openLayover = ({ inbound }: Layover) => router.push(`/layovers/${inbound.last.id}`);

/** "3 Mar – 4 Mar", or "From 30 Mar". */
export function layoverSpanText({ iata, startAt, endAt }: Layover, settings: DisplaySettings): string {
  const from = showTime(startAt, iata, settings).date;
  return endAt ? spanText({ from, to: showTime(endAt, iata, settings).date }) : `From ${dayText(from, 'brief')}`;
}

export function LayoverLink({ layover }: { layover: Layover }) {
  return <LayoverStrip layover={layover} onPress={() => openLayover(layover)} />;
}

export function ListedLayover({ layover, past }: { layover: PlannedLayover; past: boolean }) {
  const settings = useSettings();
  const { iata, startAt, endAt, pickupAt } = layover;
  const pickup = pickupAt && !past && showTime(pickupAt, iata, settings);
  return (
    <Card onPress={() => openLayover(layover)} gap={10}>
      <Row>
        <Column grow gap={2}>
          <Text variant="heading">{cityOf(iata)}</Text>
          <Text variant="support" colour="soft">
            {dotted(iata, layoverSpanText(layover, settings))}
          </Text>
        </Column>
        {endAt ? (
          <Text variant="figure" colour={past ? 'soft' : 'ink'}>
            {lengthText(endAt - startAt)}
          </Text>
        ) : (
          <Tag label={past ? 'No return' : 'No return yet'} />
        )}
      </Row>
      {!past && (
        <>
          <Divider />
          <Row spread wrap gap={4}>
            <Text variant="support" colour="soft">
              {differenceFromBase(startAt, iata, settings)}
            </Text>
            {pickupDoubt(layover, settings) ? (
              <Tag tone="warning" label="Check pickup" />
            ) : pickup ? (
              <Text variant="compact" colour="accent">
                Pickup {pickup.clock} {pickup.zoneLabel}
              </Text>
            ) : null}
          </Row>
        </>
      )}
    </Card>
  );
}

/** How long the layover is, or how much of it is left, between its release and its report. */
export function LayoverSpan({ layover, now }: { layover: PlannedLayover; now: Instant }) {
  const settings = useSettings();
  const { iata, startAt, endAt, outbound, pickupAt } = layover;
  const underWay = startAt <= now && now < layover.overAt;
  const [length, phrase] =
    underWay && pickupAt && now < pickupAt && !pickupDoubt(layover, settings)
      ? [pickupAt - now, 'until pickup']
      : underWay
        ? [endAt && endAt - now, 'until report']
        : [endAt && endAt - startAt, 'off duty'];
  const end = (label: string, at: Instant | null) => {
    const time = at && showTime(at, iata, settings);
    return (
      <Column gap={2}>
        <Text variant="label" colour="faint">
          {label}
        </Text>
        <Text variant="compact">{time ? `${dayText(time.date, 'brief')}, ${time.clock}` : 'Not known'}</Text>
      </Column>
    );
  };
  return (
    <HeroCard>
      <Column gap={4}>
        <Text variant="label" colour="faint">
          {dotted('Layover', showTime(startAt, iata, settings).zoneLabel)}
        </Text>
        {length ? (
          <Row wrap align="baseline" style={{ rowGap: 0 }}>
            <Text variant="hero" colour="accent">
              {lengthText(length)}
            </Text>
            <Text variant="compact">{phrase}</Text>
          </Row>
        ) : (
          <Text variant="figure">Your flight out isn’t in the schedule</Text>
        )}
      </Column>
      {endAt && underWay ? <Meter label="Layover gone" share={(now - startAt) / (endAt - startAt)} /> : <Divider />}
      <Row spread wrap>
        {end('Release', startAt)}
        {end(outbound?.first.reportEstimated ? 'Est. report' : 'Report', endAt)}
      </Row>
    </HeroCard>
  );
}
