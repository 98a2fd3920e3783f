import { View } from 'react-native';
import { Icon, MonthGrid, Row, Tap, Text } from '@/components/ui';
import { isSector, layoverOver, periodName, type DutyPeriod, type DutyType, type Layover } from '@/lib/duty';
import { dayText, monthSpan, type DateKey, type MonthKey } from '@/lib/time';
import { RADIUS, usePalette, type Colour } from '@/theme';
import type { PeriodMarks } from './loadMonth';

const MARKS: Record<DutyType, { code?: string; fill?: Colour; text: Colour }> = {
  flight: { fill: 'lime', text: 'onLime' },
  deadhead: { fill: 'lime', text: 'onLime' },
  standby: { code: 'SBY', fill: 'ink', text: 'onInk' },
  reserve: { code: 'RSV', fill: 'ink', text: 'onInk' },
  training: { code: 'TRG', fill: 'track', text: 'ink' },
  off: { code: 'OFF', text: 'soft' },
};

interface MonthCalendarProps {
  month: MonthKey;
  days: Map<DateKey, DutyPeriod[]>;
  layovers: Layover[];
  marks?: PeriodMarks;
  today: DateKey;
  picked: DateKey;
  onPick(date: DateKey): void;
}

/** Where a day holds several duties, flying outranks other work, and work outranks a day off. */
function markOf(periods: DutyPeriod[], layover: Layover | undefined) {
  const main =
    periods.find(({ first }) => isSector(first)) ?? periods.find(({ first }) => first.type !== 'off') ?? periods[0];
  if (!main) return layover && ({ code: layover.iata, fill: 'wash', text: 'onWash' } as const);
  const { first, last } = main;
  return { code: last.arrIata === first.depIata ? first.arrIata : last.arrIata, ...MARKS[first.type] };
}

export function MonthCalendar({ month, days, layovers, marks, today, picked, onPick }: MonthCalendarProps) {
  const palette = usePalette();
  function renderDay(date: DateKey) {
    const periods = days.get(date) ?? [];
    const layover = layoverOver(date, layovers, today);
    const mark = markOf(periods, layover);
    const warnings = periods.flatMap(({ first }) => marks?.findings.get(first.id) ?? []).map(({ title }) => title);
    return (
      <Tap
        feel="select"
        aria-label={`${dayText(date, 'long')}: ${[...periods.map(periodName), ...warnings].join(', ') || (layover ? 'layover' : 'nothing')}`}
        onPress={() => onPick(date)}
        style={{
          minHeight: 54,
          padding: 2,
          gap: 2,
          justifyContent: 'flex-start',
          borderRadius: RADIUS.tag,
          borderWidth: 2,
          borderColor: palette[date === picked ? 'ink' : 'page'],
        }}
      >
        <Row gap={2} style={{ justifyContent: 'center' }}>
          <Text
            variant="compact"
            colour={date === today ? 'accent' : 'ink'}
            style={date === today && { textDecorationLine: 'underline' }}
          >
            {Number(date.slice(8))}
          </Text>
          {warnings.length > 0 && <Icon name="exclamation-triangle" size={12} colour="onAmber" />}
        </Row>
        {mark && (
          <View style={{ borderRadius: 6, paddingVertical: 4, backgroundColor: mark.fill && palette[mark.fill] }}>
            <Text variant="label" colour={mark.text} centred maxFontSizeMultiplier={1.2} style={{ letterSpacing: 0 }}>
              {mark.code}
            </Text>
          </View>
        )}
      </Tap>
    );
  }
  return <MonthGrid span={monthSpan(month)} renderDay={renderDay} />;
}
