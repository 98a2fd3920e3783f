import { router } from 'expo-router';
import { Fragment } from 'react';
import { Column, Row, Tag, Text } from '@/components/ui';
import { PeriodCard } from '@/features/duties';
import { LayoverLink } from '@/features/layovers';
import { FindingNotices } from '@/features/limits';
import { ReadyBadge } from '@/features/readiness';
import { layoverOver, type DutyPeriod, type Layover } from '@/lib/duty';
import { dayText, type DateKey } from '@/lib/time';
import type { PeriodMarks } from './loadMonth';

interface DayGroupProps {
  date: DateKey;
  today: DateKey;
  periods: DutyPeriod[];
  layovers: Layover[];
  marks?: PeriodMarks;
  /** Told how far down the list the day stands. */
  onPlaced?(y: number): void;
}

/** One day's duties, each followed by the layover that it leads to. */
export function DayGroup({ date, today, periods, layovers, marks, onPlaced }: DayGroupProps) {
  const isToday = date === today;
  const allDay = layoverOver(date, layovers, today);
  return (
    <Column gap={8} onLayout={({ nativeEvent }) => onPlaced?.(nativeEvent.layout.y)}>
      <Row>
        <Text variant="label" colour={isToday ? 'ink' : 'soft'} role="heading" aria-level={3}>
          {dayText(date)}
        </Text>
        {isToday && <Tag label="Today" tone="lime" />}
      </Row>
      {periods.map((period) => {
        const layover = layovers.find(({ inbound }) => inbound === period);
        return (
          <Fragment key={period.first.id}>
            <PeriodCard period={period} onPress={() => router.push(`/duty/${period.first.id}`)}>
              <FindingNotices findings={marks?.findings.get(period.first.id)} />
              {marks?.ready.has(period.first.id) && (
                <Row>
                  <ReadyBadge />
                </Row>
              )}
            </PeriodCard>
            {layover && <LayoverLink layover={layover} />}
          </Fragment>
        );
      })}
      {periods.length === 0 &&
        (allDay ? <LayoverLink layover={allDay} /> : <Text colour="soft">Nothing on this day.</Text>)}
    </Column>
  );
}
