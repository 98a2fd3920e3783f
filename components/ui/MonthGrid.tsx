import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addDays, datesIn, dayText, inSpan, weekdayOf, type DateKey, type DateSpan } from '@/lib/time';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A span of days in weeks from Monday. The caller draws each day. */
export function MonthGrid({ span, renderDay }: { span: DateSpan; renderDay(date: DateKey): ReactNode }) {
  const mondays = datesIn({ ...span, from: addDays(span.from, -weekdayOf(span.from)) }).filter(
    (date) => weekdayOf(date) === 0,
  );
  const week = (monday: DateKey, render: (date: DateKey) => ReactNode) => (
    <Row key={monday} gap={0} align="stretch">
      {datesIn({ from: monday, to: addDays(monday, 6) }).map((date) => (
        <View key={date} style={{ flex: 1, minWidth: 0 }}>
          {render(date)}
        </View>
      ))}
    </Row>
  );
  return (
    // Seven thumb-sized days fit a 320-point phone only by using its margins.
    <Column gap={4} style={{ alignSelf: 'center', width: '100%', minWidth: 308 }}>
      {week(mondays[0] ?? span.from, (date) => (
        <Text variant="label" colour="soft" centred>
          {dayText(date, 'weekday')}
        </Text>
      ))}
      <View>{mondays.map((monday) => week(monday, (date) => inSpan(date, span) && renderDay(date)))}</View>
    </Column>
  );
}
