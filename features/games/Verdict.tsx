import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Entrance, useEntrance } from '@/components/motion/Entrance';
import { Column, IconTile, Text } from '@/components/ui';
import { usePalette } from '@/theme';

const SPARKS = Array.from({ length: 18 }, (_, index) => index);

function Spark({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const { lime, onAmber, ink } = usePalette();
  const angle = (index / SPARKS.length) * 2 * Math.PI;
  const reach = index % 2 ? 130 : 90;
  const flight = useAnimatedStyle(() => {
    const done = progress.get();
    return {
      opacity: 1 - done ** 4,
      transform: [
        { translateX: Math.cos(angle) * reach * done },
        { translateY: Math.sin(angle) * reach * done * 0.6 + 40 * done ** 2 },
        { rotate: `${angle + done * 6}rad` },
      ],
    };
  });
  const backgroundColor = [lime, onAmber, ink][index % 3];
  return (
    <Animated.View style={[{ position: 'absolute', width: 6, height: 11, borderRadius: 2, backgroundColor }, flight]} />
  );
}

/** How a game ended, for a dark surface. A triumph throws confetti. */
export function Verdict({ title, text, isTriumph }: { title: string; text: string; isTriumph: boolean }) {
  const progress = useEntrance(1100, 200);
  return (
    <Column align="center" gap={4}>
      <Entrance kind="pop" delay={100}>
        <View style={{ alignItems: 'center', justifyContent: 'center', marginBottom: 6, pointerEvents: 'none' }}>
          {isTriumph && SPARKS.map((index) => <Spark key={index} index={index} progress={progress} />)}
          <IconTile round size={56} icon={isTriumph ? 'trophy' : 'plane-arrival'} tone={isTriumph ? 'lime' : 'plain'} />
        </View>
      </Entrance>
      <Text variant="title" role="heading" aria-level={2} centred>
        {title}
      </Text>
      <Text colour={isTriumph ? 'accent' : 'soft'} centred>
        {text}
      </Text>
    </Column>
  );
}
