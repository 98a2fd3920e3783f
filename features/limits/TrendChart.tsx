import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop, Text as SvgText } from 'react-native-svg';
import { totalName } from '@/lib/limits';
import { daysBetween, dayText, HOUR, lengthText } from '@/lib/time';
import { TYPE, usePalette } from '@/theme';
import { isOver, type Reading, type Trend } from './standing';

const HEIGHT = 170;
const [TOP, FLOOR, INSET] = [22, 146, 7];
/** The closest that "today" may stand to an end's date before that one is left out. */
const LABEL_ROOM = 68;

/** A rolling total against its limit: solid up to today, and dotted through the duties ahead. */
export function TrendChart({ trend }: { trend: Trend }) {
  const palette = usePalette();
  const wash = useId();
  const [width, setWidth] = useState(0);
  const { readings, current, peak, limit } = trend;
  const [first = current, last = current] = [readings[0], readings.at(-1)];

  const ceiling = Math.max(limit ?? HOUR, ...readings.map(({ length }) => length));
  const step = (width - 2 * INSET) / (readings.length - 1);
  const x = ({ date }: Reading) => INSET + daysBetween(first.date, date) * step;
  const y = (length: number) => FLOOR - (length / ceiling) * (FLOOR - TOP);
  // Level handles keep the curve from overshooting a reading.
  const curve = (through: Reading[]) =>
    through
      .map((reading, index) => {
        const [before, middle, level] = [through[index - 1], x(reading) - step / 2, y(reading.length)];
        return `${before ? `C${middle} ${y(before.length)} ${middle} ${level} ` : 'M'}${x(reading)} ${level}`;
      })
      .join('');
  const behind = curve(readings.filter(({ date }) => date <= current.date));
  const ahead = curve(readings.filter(({ date }) => date >= current.date));

  const stroke = { stroke: palette.accent, strokeWidth: 2.5, strokeLinecap: 'round', fill: 'none' } as const;
  const label = { fontFamily: TYPE.label.fontFamily, fontSize: TYPE.label.fontSize, fill: palette.faint };
  const warning = isOver(peak, trend) ? palette.onAmber : undefined;
  const ruleY = y(limit ?? ceiling);

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of ${totalName(trend.total).toLowerCase()}, ${dayText(first.date)} to ${dayText(last.date)}`}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT} aria-hidden>
          <Defs>
            <LinearGradient id={wash} gradientUnits="userSpaceOnUse" x1={0} y1={TOP} x2={0} y2={FLOOR}>
              <Stop offset={0} stopColor={palette.accent} stopOpacity={0.45} />
              <Stop offset={1} stopColor={palette.accent} stopOpacity={0.03} />
            </LinearGradient>
          </Defs>
          <Path d={`${behind}V${FLOOR}H${x(first)}Z`} fill={`url(#${wash})`} />
          <Path d={`${ahead}V${FLOOR}H${x(current)}Z`} fill={`url(#${wash})`} opacity={0.4} />
          <Line x1={0} x2={width} y1={FLOOR} y2={FLOOR} stroke={palette.outline} />
          <Line x1={0} x2={width} y1={ruleY} y2={ruleY} stroke={warning ?? palette.outline} strokeDasharray="5 4" />
          <Line x1={x(current)} x2={x(current)} y1={y(current.length)} y2={FLOOR + 5} stroke={palette.outline} />
          <Path d={behind} {...stroke} />
          <Path d={ahead} {...stroke} strokeWidth={2} strokeDasharray="0.5 4.5" />
          <Circle
            cx={x(peak)}
            cy={y(peak.length)}
            r={4.5}
            fill={palette.page}
            stroke={warning ?? palette.ink}
            strokeWidth={2}
          />
          <Circle cx={x(current)} cy={y(current.length)} r={9} fill={palette.accent} opacity={0.25} />
          <Circle cx={x(current)} cy={y(current.length)} r={4.5} fill={palette.accent} />
          <SvgText {...label} x={0} y={ruleY - 8} fill={warning ?? palette.faint}>
            {`${limit ? 'Limit ' : ''}${lengthText(limit ?? ceiling)}`}
          </SvgText>
          <SvgText {...label} x={x(current)} y={HEIGHT - 4} textAnchor="middle" fill={palette.ink}>
            Today
          </SvgText>
          {x(current) > LABEL_ROOM && (
            <SvgText {...label} x={0} y={HEIGHT - 4}>
              {dayText(first.date, 'brief')}
            </SvgText>
          )}
          {width - x(current) > LABEL_ROOM && (
            <SvgText {...label} x={width} y={HEIGHT - 4} textAnchor="end">
              {dayText(last.date, 'brief')}
            </SvgText>
          )}
        </Svg>
      )}
    </View>
  );
}
