import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Icon, Row, Text } from '@/components/ui';
import { usePalette } from '@/theme';

/** A route line whose aeroplane has flown a share, from 0 to 1, of the way to a goal. */
export function FlightPath({ from, to, share }: { from: string; to: string; share: number }) {
  const { accent, outline } = usePalette();
  const flown = useSharedValue(share);
  useEffect(() => flown.set(withTiming(share)), [flown, share]);
  const trail = useAnimatedStyle(() => ({ width: `${flown.get() * 100}%` }));
  return (
    <Row accessible role="img" aria-label={`${from}. ${to}.`}>
      <Text variant="label">{from}</Text>
      <Row grow gap={0}>
        <Animated.View style={[{ height: 2, flexShrink: 1, backgroundColor: accent }, trail]} />
        <View style={{ transform: [{ rotate: '90deg' }] }}>
          <Icon name="plane" colour="accent" />
        </View>
        <View style={{ flex: 1, height: 2, backgroundColor: outline }} />
      </Row>
      <Text variant="label" colour="soft">
        {to}
      </Text>
    </Row>
  );
}
