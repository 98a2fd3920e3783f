import Svg, { Path } from 'react-native-svg';
import { DAY_OFF, DAY_ON, DAY_UNKNOWN } from '@/lib/bids/line';
import { weekdayOf, type DateKey } from '@/lib/time';
import { usePalette } from '@/theme';

const PITCH = 10;
const HEIGHT = 19;

/** A line's period at a glance: green bars work, pale ones are off, dashes are unknown, and weekends are underlined. */
export function DayStrip({ days, from }: { days: string; from: DateKey }) {
  const { accent, track, outline, faint } = usePalette();
  const firstWeekday = weekdayOf(from);
  const bars = (top: number, height: number, has: (letter: string, index: number) => boolean) =>
    [...days].map((letter, index) => (has(letter, index) ? `M${index * PITCH} ${top}h8v${height}h-8z` : '')).join('');
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${days.length * PITCH} ${HEIGHT}`}
      preserveAspectRatio="none"
      aria-hidden
    >
      <Path fill={accent} d={bars(0, 14, (letter) => letter === DAY_ON)} />
      <Path fill={track} d={bars(0, 14, (letter) => letter === DAY_OFF)} />
      <Path fill={outline} d={bars(6, 2, (letter) => letter === DAY_UNKNOWN)} />
      <Path fill={faint} d={bars(17, 2, (_, index) => (firstWeekday + index) % 7 > 4)} />
    </Svg>
  );
}
