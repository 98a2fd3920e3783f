import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { Icon, Tap } from '@/components/ui';
import { PALETTES, RADIUS, usePalette } from '@/theme';
import { PICTURES, type Picture } from './rules';

const FLIP_MS = 260;

/** A wing, seen through a cabin window. */
export function CardBack() {
  const { hero, heroEdge, lime } = usePalette();
  const { outline, field } = PALETTES.dark;
  return (
    <View style={[styles.side, { backgroundColor: hero, borderColor: heroEdge }]}>
      <Svg width="72%" height="72%" viewBox="0 0 40 40" aria-hidden>
        <Rect x={6} y={1} width={28} height={38} rx={12} fill="none" stroke={outline} strokeWidth={1.5} />
        <Rect x={10} y={5} width={20} height={30} rx={8.5} fill={field} />
        <Path d="M10 22l12-2.5 3.5-6h1.2l-2 7.5L10 27z" fill={lime} />
      </Svg>
    </View>
  );
}

/** Pale in dark mode too, so that a turned card stands out from the backs. */
export function CardPicture({ picture, isFound, size }: { picture: Picture; isFound: boolean; size: number }) {
  const { lime, card, outline } = PALETTES.light;
  return (
    <View style={[styles.side, { backgroundColor: isFound ? lime : card, borderColor: isFound ? lime : outline }]}>
      <Icon name={picture} size={size} colour="onLime" />
    </View>
  );
}

interface MemoryCardProps {
  picture: Picture;
  where: string;
  isTurned: boolean;
  isFound: boolean;
  iconSize: number;
  onPress(): void;
}

export function MemoryCard({ picture, where, isTurned, isFound, iconSize, onPress }: MemoryCardProps) {
  const isUp = isTurned || isFound;
  const up = useSharedValue(Number(isUp));
  const cheer = useSharedValue(Number(isFound));
  useEffect(() => up.set(withTiming(Number(isUp), { duration: FLIP_MS })), [up, isUp]);
  useEffect(() => cheer.set(withDelay(FLIP_MS, withTiming(Number(isFound)))), [cheer, isFound]);

  // The sides change places halfway, when the card is edge-on.
  const flip = useAnimatedStyle(() => ({
    transform: [
      { perspective: 600 },
      { rotateY: `${(up.get() - Math.round(up.get())) * 180}deg` },
      { scale: interpolate(cheer.get(), [0, 0.5, 1], [1, 1.12, 1]) },
    ],
  }));
  const face = useAnimatedStyle(() => ({ opacity: Math.round(up.get()) }));
  const back = useAnimatedStyle(() => ({ opacity: 1 - Math.round(up.get()) }));

  return (
    <Tap
      aria-label={`${where}: ${isUp ? PICTURES[picture] : 'face down'}${isFound ? ', matched' : ''}`}
      feel="select"
      disabled={isFound}
      onPress={onPress}
      style={{ flex: 1, minHeight: iconSize + 20 }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, flip]}>
        <Animated.View style={[StyleSheet.absoluteFill, back]}>
          <CardBack />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, face]}>
          <CardPicture picture={picture} isFound={isFound} size={iconSize} />
        </Animated.View>
      </Animated.View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.field, borderWidth: 1 },
});
