import { View } from 'react-native';
import Svg, { Circle, G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { Card, Row, Text } from '@/components/ui';
import { dayText } from '@/lib/time';
import { PALETTES, RADIUS, TYPE, usePalette } from '@/theme';
import { LEVEL_STARTS, type Level } from './fatigue';
import type { WellnessDay } from './store';
import { LEVELS } from './wording';

const HEIGHT = 180;
const [TOP, FLOOR, BAR] = [20, 138, 12];
/** So that a score of nought is not taken for a gap. */
const SHORTEST_BAR = 4;

const y = (score: number) => FLOOR - (score / 100) * (FLOOR - TOP);

const spoken = ({ date, entry, worked }: WellnessDay) =>
  `${dayText(date, 'brief')}: ${entry?.fatigueScore ?? 'no check-in'}${worked ? ', worked' : ''}`;

/** A bar for each check-in and a gap for each day without, with a dot under the days worked. */
export function FortnightChart({ days }: { days: WellnessDay[] }) {
  const palette = usePalette();
  const label = { fontFamily: TYPE.caption.fontFamily, fontSize: 10.5, textAnchor: 'middle' } as const;
  // The gauge's bright colours, which need a darker edge to stand out on white.
  const paint = (level: Level) => ({
    fill: PALETTES.dark[LEVELS[level].colour],
    stroke: palette[LEVELS[level].colour],
  });
  const keys = [
    ...(['low', 'moderate', 'high'] as const).map((level) => ({ ...LEVELS[level], ...paint(level), height: 14 })),
    { name: 'Worked', fill: palette.ink, stroke: palette.ink, height: 8 },
  ];
  return (
    <Card>
      {!days.some(({ entry }) => entry) && (
        <Text variant="support" colour="soft" centred>
          Each check-in adds a bar, to show how your roster affects you.
        </Text>
      )}
      <View accessible role="img" aria-label={`Fatigue by day. ${days.map(spoken).join('. ')}`}>
        <Svg width="100%" height={HEIGHT} aria-hidden>
          {Object.values(LEVEL_STARTS).map((start) => (
            <Line key={start} x2="100%" y1={y(start)} y2={y(start)} stroke={palette.outline} strokeDasharray="2 4" />
          ))}
          {days.map(({ date, entry, worked }, index) => {
            const x = `${1 + ((index + 0.5) / days.length) * 98}%`;
            const top = y(Math.max(SHORTEST_BAR, entry?.fatigueScore ?? 0));
            return (
              <G key={date}>
                {entry ? (
                  <>
                    <Rect
                      x={x}
                      y={top}
                      width={BAR}
                      height={FLOOR - top}
                      rx={4}
                      transform={`translate(${-BAR / 2} 0)`}
                      {...paint(entry.level)}
                    />
                    <SvgText
                      {...label}
                      x={x}
                      y={top - 6}
                      fontSize={entry.fatigueScore < 100 ? 10.5 : 9}
                      fill={palette.ink}
                    >
                      {String(entry.fatigueScore)}
                    </SvgText>
                  </>
                ) : (
                  <SvgText {...label} x={x} y={FLOOR + 2} fill={palette.faint}>
                    –
                  </SvgText>
                )}
                <SvgText {...label} x={x} y={FLOOR + 20} fill={palette.soft}>
                  {String(Number(date.slice(8)))}
                </SvgText>
                {worked && <Circle cx={x} cy={FLOOR + 33} r={3.5} fill={palette.ink} />}
              </G>
            );
          })}
        </Svg>
      </View>
      <Row wrap spread gap={6}>
        {keys.map(({ name, fill, stroke, height }) => (
          <Row key={name} gap={5}>
            <View
              style={{
                width: 8,
                height,
                borderWidth: 1,
                borderColor: stroke,
                borderRadius: RADIUS.full,
                backgroundColor: fill,
              }}
            />
            <Text variant="caption" colour="soft">
              {name}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
