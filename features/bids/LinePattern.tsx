import { View } from 'react-native';
import { Card, Column, Divider, MonthGrid, Row, Text } from '@/components/ui';
import { cityOf } from '@/lib/airports';
import { DAY_OFF, DAY_ON, type BidLine, type PatternEntry } from '@/lib/bids/line';
import { groupBy } from '@/lib/lists';
import { counted, dotted } from '@/lib/text';
import { addDays, dayText, daysBetween, spanText, type DateKey, type DateSpan } from '@/lib/time';
import { usePalette, type Colour } from '@/theme';
import type { Clash } from './clashes';

interface PatternProps {
  line: BidLine;
  period: DateSpan;
}

export function LineCalendar({ line, period, clashes }: PatternProps & { clashes: Clash[] }) {
  const palette = usePalette();
  const entries = groupBy(line.pattern, ({ date }) => date);

  function lookOf(date: DateKey): { code: string; spoken: string; fill?: Colour; text: Colour } {
    const letter = line.days[daysBetween(period.from, date)];
    if (letter === DAY_OFF) return { code: 'OFF', spoken: 'off', text: 'soft' };
    if (letter !== DAY_ON) return { code: '?', spoken: 'unknown', text: 'faint' };
    const { arr, dutyCode } = entries.get(date)?.at(-1) ?? {};
    const code = arr ?? (dutyCode || 'ON');
    if (clashes.some((clash) => clash.date === date))
      return { code: `!${code}`, spoken: `${code}, clashes`, fill: 'amber', text: 'onAmber' };
    return {
      code,
      spoken: code,
      ...(line.kind === 'flying' ? { fill: 'lime', text: 'onLime' } : { fill: 'ink', text: 'onInk' }),
    };
  }

  function renderDay(date: DateKey) {
    const { code, spoken, fill, text } = lookOf(date);
    return (
      <Column
        accessible
        role="group"
        aria-label={`${dayText(date, 'long')}: ${spoken}`}
        gap={2}
        style={{ paddingHorizontal: 2, paddingVertical: 4 }}
      >
        <Text variant="compact" centred>
          {Number(date.slice(8))}
        </Text>
        <View style={{ borderRadius: 6, paddingVertical: 4, backgroundColor: fill && palette[fill] }}>
          <Text
            variant="label"
            colour={text}
            centred
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={{ letterSpacing: 0 }}
          >
            {code}
          </Text>
        </View>
      </Column>
    );
  }
  return <MonthGrid span={period} renderDay={renderDay} />;
}

function WorkingDay({
  entries,
  layovers,
}: {
  entries: [PatternEntry, ...PatternEntry[]];
  layovers: BidLine['layovers'];
}) {
  const [{ date, dutyCode, flightNo, report }] = entries;
  const { arr, release } = entries.at(-1) ?? {};
  const ending = dotted(release && `Release ${release}`, arr && layovers?.includes(arr) && `Layover in ${cityOf(arr)}`);
  return (
    <Column gap={4}>
      <Row spread wrap gap={0}>
        <Text variant="action">{dotted(dayText(date), report && `Report ${report}`)}</Text>
        <Text variant="mono" colour="soft">
          {dutyCode === flightNo ? '' : dutyCode}
        </Text>
      </Row>
      {entries.map(
        (sector, index) =>
          sector.dep && (
            <Row key={index}>
              <Text variant="compact" grow>
                {dotted(`${sector.dep} → ${sector.arr}`, sector.flightNo, sector.deadhead && 'deadhead')}
              </Text>
              {sector.depTime ? <Text variant="mono">{`${sector.depTime}–${sector.arrTime}`}</Text> : null}
            </Row>
          ),
      )}
      {ending ? (
        <Text variant="support" colour="accent">
          {ending}
        </Text>
      ) : null}
    </Column>
  );
}

/** A card for each run of working days, with the breaks between them. */
export function DayByDay({ line, period }: PatternProps) {
  const runs: [PatternEntry, ...PatternEntry[]][][] = [];
  for (const [date, entries] of groupBy(line.pattern, (entry) => entry.date)) {
    if (runs.at(-1)?.at(-1)?.[0].date === addDays(date, -1)) runs.at(-1)?.push(entries);
    else runs.push([entries]);
  }
  const work = runs.map((run) => {
    const from = run[0]?.[0].date ?? '';
    return (
      <Card key={from}>
        {run.map((entries, index) => (
          <Column key={entries[0].date} gap={12}>
            {index > 0 && <Divider />}
            <WorkingDay entries={entries} layovers={line.layovers} />
          </Column>
        ))}
      </Card>
    );
  });
  const breaks = [...line.days.matchAll(new RegExp(`${DAY_OFF}+`, 'g'))].map(({ 0: { length }, index }) => {
    const from = addDays(period.from, index);
    return (
      <Text key={from} variant="compact" colour="soft" centred>
        {dotted(`${counted(length, 'day')} off`, spanText({ from, to: addDays(from, length - 1) }))}
      </Text>
    );
  });
  return [...work, ...breaks].sort((a, b) => ((a.key ?? '') < (b.key ?? '') ? -1 : 1));
}
