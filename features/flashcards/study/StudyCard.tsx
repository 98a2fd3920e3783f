import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Entrance } from '@/components/motion/Entrance';
import { Card, Divider, HeroCard, Tag, Text } from '@/components/ui';
import type { Grade, Sides } from '../rules';

const THROW_LENGTH = 90;
const FACE = { flexGrow: 1, justifyContent: 'center', padding: 24, paddingVertical: 48 } as const;

/** A code fills the card, and a paragraph stays readable. */
function Wording({ text }: { text: string }) {
  const isLatin = /^[\s -\u024f\u2010-\u2192]*$/.test(text);
  const latin = text.length <= 8 ? 'hero' : text.length <= 40 ? 'title' : text.length <= 200 ? 'figure' : 'input';
  return (
    <Text
      variant={isLatin ? latin : text.length <= 10 ? 'foreignLarge' : 'foreign'}
      role="heading"
      aria-level={2}
      centred
    >
      {text}
    </Text>
  );
}

function Stamp({ label, side, drag }: { label: string; side: 1 | -1; drag: SharedValue<number> }) {
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, Math.max(0, (side * drag.get()) / THROW_LENGTH)) }));
  return (
    <Animated.View aria-hidden style={[{ position: 'absolute', top: 16, [side > 0 ? 'left' : 'right']: 16 }, fade]}>
      <Tag label={label} tone={side > 0 ? 'lime' : 'warning'} icon={side > 0 ? 'check' : 'redo'} />
    </Animated.View>
  );
}

export function QuestionFace({ front, onTurn }: { front: string; onTurn(): void }) {
  return (
    <Entrance kind="rise" style={{ flexGrow: 1 }}>
      <Card spoken={front} onPress={onTurn} style={FACE}>
        <Wording text={front} />
      </Card>
    </Entrance>
  );
}

/** Throwing it to the left answers Again, and to the right Good. */
export function AnswerFace({ card, onThrow }: { card: Sides; onThrow(grade: Grade): void }) {
  const drag = useSharedValue(0);
  const pan = Gesture.Pan()
    .activeOffsetX([-12, 12])
    .failOffsetY([-24, 24])
    .onUpdate(({ translationX }) => drag.set(translationX))
    .onEnd(({ translationX }, wasReleased) => {
      if (wasReleased && Math.abs(translationX) >= THROW_LENGTH)
        scheduleOnRN(onThrow, translationX > 0 ? 'good' : 'again');
      drag.set(withTiming(0));
    });
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateX: drag.get() }, { rotate: `${drag.get() / 30}deg` }],
  }));
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[{ flexGrow: 1 }, follow]}>
        <Entrance kind="turn" style={{ flexGrow: 1 }}>
          <HeroCard gap={20} style={FACE}>
            <Text colour="soft" centred>
              {card.front}
            </Text>
            <Divider />
            <Wording text={card.back} />
            <Stamp label="Good" side={1} drag={drag} />
            <Stamp label="Again" side={-1} drag={drag} />
          </HeroCard>
        </Entrance>
      </Animated.View>
    </GestureDetector>
  );
}
