import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Icon, Row, Tap, Text } from '@/components/ui';
import { RADIUS, usePalette } from '@/theme';
import type { QuizQuestion } from './rules';

interface QuizOptionProps {
  question: QuizQuestion;
  option: QuizQuestion['options'][number];
  onPress(): void;
}

/** Once the question is answered, every option shows its other half: the right one swells, and a wrong pick shakes. */
export function QuizOption({ question: { name, asksFor, picked }, option, onPress }: QuizOptionProps) {
  const palette = usePalette();
  const isAnswered = picked !== null;
  const isRight = isAnswered && option.name === name;
  const isWrong = option.name === picked && !isRight;
  const [offered, otherHalf] = asksFor === 'name' ? [option.name, option.code] : [option.code, option.name];
  const colour = isRight ? 'onLime' : isWrong ? 'onAmber' : isAnswered ? 'soft' : 'ink';
  const mark = isRight ? ', right answer' : isWrong ? ', your answer' : '';

  const reveal = useSharedValue(Number(isAnswered));
  useEffect(() => reveal.set(withTiming(Number(isAnswered), { duration: 360 })), [reveal, isAnswered]);
  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateX: isWrong ? Math.sin(reveal.get() * 4 * Math.PI) * 7 : 0 },
      { scale: isRight ? 1 + Math.sin(reveal.get() * Math.PI) * 0.04 : 1 },
    ],
  }));

  return (
    <Animated.View style={motion}>
      <Tap
        aria-label={isAnswered ? `${offered}, ${otherHalf}${mark}` : offered}
        feel="select"
        disabled={isAnswered}
        onPress={onPress}
        style={{
          minHeight: 56,
          paddingHorizontal: 16,
          paddingVertical: 6,
          borderRadius: RADIUS.card,
          backgroundColor: palette[isRight ? 'lime' : isWrong ? 'amber' : 'card'],
        }}
      >
        <Row>
          <Text variant={asksFor === 'name' ? 'strong' : 'code'} colour={colour} grow={asksFor === 'name'}>
            {offered}
          </Text>
          {isAnswered && (
            <Text
              variant={asksFor === 'name' ? 'mono' : 'support'}
              colour={colour}
              grow={asksFor === 'code'}
              style={{ textAlign: 'right' }}
            >
              {otherHalf}
            </Text>
          )}
          {(isRight || isWrong) && <Icon name={isRight ? 'check' : 'times'} colour={colour} />}
        </Row>
      </Tap>
    </Animated.View>
  );
}
