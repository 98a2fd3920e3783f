import { View } from 'react-native';
import { Column, HeroCard, Row, Tag, Tap, Text } from '@/components/ui';
import { totalName } from '@/lib/limits';
import { dotted } from '@/lib/text';
import { dayText, lengthText } from '@/lib/time';
import { PALETTES, RADIUS, usePalette } from '@/theme';
import { isOver, type Reading, type Trend } from './standing';
import { TrendChart } from './TrendChart';

/** One total in full: today, its coming peak and its chart. */
export function TrendCard({ trend }: { trend: Trend }) {
  const { total, current, peak, gaps } = trend;
  const figure = (label: string, reading: Reading, usual: 'accent' | 'ink') => (
    <Column grow gap={2} accessible role="group" aria-label={`${label}: ${lengthText(reading.length)}`}>
      <Text variant="title" colour={isOver(reading, trend) ? 'onAmber' : usual} style={{ letterSpacing: 0 }}>
        {lengthText(reading.length)}
      </Text>
      <Text variant="support" colour="soft">
        {label}
      </Text>
    </Column>
  );
  return (
    <HeroCard>
      <Text variant="label" colour="faint" role="heading" aria-level={2}>
        {totalName(total)}
      </Text>
      <Row gap={4} align="flex-start">
        {figure('Through today', current, 'accent')}
        {figure(`Peak, ${peak.date === current.date ? 'today' : dayText(peak.date, 'brief')}`, peak, 'ink')}
      </Row>
      <TrendChart trend={trend} />
      {gaps.length > 0 && (
        <Text variant="support" colour="onAmber">
          Incomplete: your schedule has {gaps.join(', and ')}. The real figures may be higher.
        </Text>
      )}
    </HeroCard>
  );
}

/** Today in full colour and the coming peak behind it, on a track as long as the limit. */
function LimitBar({ trend, limit }: { trend: Trend; limit: number }) {
  const palette = usePalette();
  const fill = ({ length }: Reading, opacity: number) => (
    <View
      style={{
        position: 'absolute',
        height: '100%',
        width: `${Math.min(1, length / limit) * 100}%`,
        borderRadius: RADIUS.full,
        backgroundColor: isOver(trend.peak, trend) ? PALETTES.dark.onAmber : palette.accent,
        opacity,
      }}
    />
  );
  return (
    <View style={{ height: 8, borderRadius: RADIUS.full, backgroundColor: palette.field }}>
      {fill(trend.peak, 0.35)}
      {fill(trend.current, 1)}
    </View>
  );
}

export function TrendRow({ trend, onPress }: { trend: Trend; onPress(): void }) {
  const { total, current, peak, limit, gaps } = trend;
  return (
    <Tap feel="select" onPress={onPress} style={{ paddingVertical: 12, gap: 7 }}>
      <Row align="baseline">
        <Text variant="strong" grow>
          {totalName(total)}
        </Text>
        <Text variant="action">
          {lengthText(current.length)}
          <Text variant="support" colour="soft">
            {limit ? ` of ${lengthText(limit)}` : ''}
          </Text>
        </Text>
      </Row>
      {limit ? <LimitBar trend={trend} limit={limit} /> : null}
      <Row>
        <Text variant="support" colour="soft" grow>
          {dotted(`Peak ${lengthText(peak.length)} on ${dayText(peak.date, 'brief')}`, gaps.length > 0 && 'Incomplete')}
        </Text>
        {limit && peak.length > limit ? <Tag tone="warning" label={`${lengthText(peak.length - limit)} over`} /> : null}
      </Row>
    </Tap>
  );
}
