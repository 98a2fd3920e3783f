import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Entrance } from '@/components/motion/Entrance';
import { Text } from '@/components/ui';
import { PALETTES, RADIUS } from '@/theme';
import { SIDE, type NumberTile } from './rules';

const SLIDE = { duration: 120, easing: Easing.out(Easing.quad) };

// The board is dark in both themes, so the tiles keep their colours too.
const { light, dark } = PALETTES;
const SUMMIT = { fill: light.lime, text: light.ink, edge: light.card };
const TILE_LOOKS: Record<number, { fill: string; text: string; edge?: string }> = {
  2: { fill: dark.outline, text: dark.ink },
  4: { fill: light.field, text: light.ink },
  8: { fill: dark.onWash, text: light.ink },
  16: { fill: light.accent, text: light.card },
  32: { fill: dark.onAmber, text: light.ink },
  64: { fill: dark.danger, text: light.ink },
  128: { fill: light.onWash, text: dark.onWash, edge: dark.onWash },
  256: { fill: light.onAmber, text: light.amber, edge: dark.onAmber },
  512: { fill: light.danger, text: light.card, edge: dark.danger },
  1024: { fill: light.ink, text: light.card, edge: light.card },
};

export function TileFace({ value, size }: { value: number; size: number }) {
  const { fill, text, edge = fill } = TILE_LOOKS[value] ?? SUMMIT;
  const fontSize = size * Math.min(0.44, 1.15 / String(value).length);
  return (
    <View
      style={{
        width: size,
        height: size,
        justifyContent: 'center',
        borderRadius: RADIUS.field,
        borderWidth: 2,
        borderColor: edge,
        backgroundColor: fill,
      }}
    >
      <Text
        variant="figure"
        allowFontScaling={false}
        centred
        style={{ color: text, fontSize, lineHeight: fontSize * 1.3 }}
      >
        {value}
      </Text>
    </View>
  );
}

/** Pops in once the others have slid, and from then on slides to wherever its cell is. */
export function PuzzleTile({ tile: { value, cell }, size, pitch }: { tile: NumberTile; size: number; pitch: number }) {
  const [column, row] = [cell % SIDE, Math.floor(cell / SIDE)];
  const across = useSharedValue(column);
  const down = useSharedValue(row);
  useEffect(() => {
    across.set(withTiming(column, SLIDE));
    down.set(withTiming(row, SLIDE));
  }, [across, down, column, row]);
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: across.get() * pitch }, { translateY: down.get() * pitch }],
  }));
  return (
    <Animated.View aria-hidden style={[{ position: 'absolute', top: 0, left: 0, pointerEvents: 'none' }, place]}>
      <Entrance kind="pop" delay={SLIDE.duration * 0.75}>
        <TileFace value={value} size={size} />
      </Entrance>
    </Animated.View>
  );
}
