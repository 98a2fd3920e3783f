import { View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';
import { TYPE, usePalette } from '@/theme';
import { LEVEL_STARTS, levelOf } from './fatigue';
import { LEVELS } from './wording';

const [WIDTH, HEIGHT] = [280, 196];
const CENTRE = { x: WIDTH / 2, y: 128 };
const SWEEP = (230 * Math.PI) / 180;
const TICKS = Array.from({ length: 41 }, (_, index) => index * 2.5);

function pointAt(score: number, radius: number) {
  const angle = (score / 100 - 0.5) * SWEEP;
  return { x: CENTRE.x + radius * Math.sin(angle), y: CENTRE.y - radius * Math.cos(angle) };
}

function spoke(score: number, innerRadius: number, outerRadius: number) {
  const [inner, outer] = [pointAt(score, innerRadius), pointAt(score, outerRadius)];
  return { x1: inner.x, y1: inner.y, x2: outer.x, y2: outer.y, strokeLinecap: 'round' } as const;
}

/** A dial from 0 to 100, lit up to the score in each level's colour. With no score it stays unlit. */
export function FatigueGauge({ score }: { score?: number }) {
  const palette = usePalette();
  const label = { fontFamily: TYPE.label.fontFamily, fontSize: 12, fill: palette.faint, textAnchor: 'middle' } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={score === undefined ? 'No fatigue score yet' : `Fatigue score ${score} of 100`}
      style={{ width: '100%', maxWidth: WIDTH, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} aria-hidden>
        {TICKS.map((tick) => (
          <Line
            key={tick}
            {...spoke(tick, 90, 108)}
            stroke={palette[LEVELS[levelOf(tick)].colour]}
            strokeWidth={4.5}
            opacity={score !== undefined && tick <= score ? 1 : 0.2}
          />
        ))}
        {score !== undefined && <Line {...spoke(score, 80, 112)} stroke={palette.ink} strokeWidth={6.5} />}
        {[0, LEVEL_STARTS.moderate, LEVEL_STARTS.high, 100].map((mark) => (
          <SvgText key={mark} {...label} {...pointAt(mark, 128)} dy={4}>
            {String(mark)}
          </SvgText>
        ))}
        <SvgText {...label} {...CENTRE} dy={18} fontFamily={TYPE.hero.fontFamily} fontSize={62} fill={palette.ink}>
          {String(score ?? '–')}
        </SvgText>
        <SvgText {...label} {...CENTRE} dy={44} letterSpacing={1}>
          FATIGUE SCORE
        </SvgText>
      </Svg>
    </View>
  );
}
