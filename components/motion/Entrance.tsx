import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

/** Runs from 0 to 1 once, on mounting. Under Reduce Motion it is 1 from the first frame. */
export function useEntrance(duration: number, delay = 0) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withDelay(delay, withTiming(1, { duration, easing: Easing.out(Easing.quad) })));
  }, [progress, duration, delay]);
  return progress;
}

interface EntranceProps {
  kind: 'rise' | 'pop' | 'turn';
  delay?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Brings its children in. Give it a new key to play it again. */
export function Entrance({ kind, delay, style, children }: EntranceProps) {
  const progress = useEntrance(200, delay);
  const motion = useAnimatedStyle(() => {
    const done = progress.get();
    const transforms = {
      rise: [{ translateY: (1 - done) * 16 }],
      pop: [{ scale: interpolate(done, [0, 0.75, 1], [0.4, 1.12, 1]) }],
      turn: [{ perspective: 1000 }, { rotateY: `${(done - 1) * 90}deg` }],
    };
    return { opacity: Math.min(1, done * 2), transform: transforms[kind] };
  });
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
