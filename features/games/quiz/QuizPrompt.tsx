import { StyleSheet, View } from 'react-native';
import { Entrance } from '@/components/motion/Entrance';
import { Column, HeroCard, IconTile, Row, Text } from '@/components/ui';
import { counted } from '@/lib/text';
import { PALETTES, RADIUS } from '@/theme';
import { FlightPath } from '../FlightPath';
import { airliners, LIVES, type Quiz, type QuizQuestion } from './rules';

export const livesText = ({ mistakes }: Quiz) => `${counted(LIVES - mistakes.length, 'life', 'lives')} left`;

/** A screen reader would try to pronounce a code such as DHT. */
export const spelled = (code: string) => [...code].join(' ');

export const promptText = ({ asksFor, system }: QuizQuestion) =>
  asksFor === 'name'
    ? `Which type has this ${system.toUpperCase()} code?`
    : `What is this type’s ${system.toUpperCase()} code?`;

/** A code on the flaps of a departure board. */
function Flaps({ code }: { code: string }) {
  return (
    <Row accessible role="heading" aria-level={2} aria-label={spelled(code)} gap={6}>
      {[...code].map((character, index) => (
        <Entrance key={index} kind="turn" delay={index * 70} style={styles.flap}>
          <View style={styles.hinge} />
          <Text variant="hero" colour="accent">
            {character}
          </Text>
        </Entrance>
      ))}
    </Row>
  );
}

export function QuizPrompt({ quiz, question, best }: { quiz: Quiz; question: QuizQuestion; best: number | null }) {
  const lives = LIVES - quiz.mistakes.length;
  const score = quiz.known.length;
  const [goalName, goal] = best && best > score ? ['Best', best] : ['All', airliners().length];
  return (
    // Clipping gives the card a layer of its own. Without one, iOS draws half of a turning flap behind it.
    <HeroCard gap={6} style={{ flexGrow: 1, padding: 16, overflow: 'hidden' }}>
      <Row spread>
        <Text variant="label" colour="soft">
          Question {score + quiz.mistakes.length + Number(question.picked === null)}
        </Text>
        <Row accessible role="img" aria-label={livesText(quiz)} gap={4}>
          {Array.from({ length: LIVES }, (_, life) => (
            <Entrance key={`${life}${life < lives}`} kind="pop">
              <IconTile
                round
                size={26}
                icon={life < lives ? 'heart' : 'times'}
                tone={life < lives ? 'lime' : 'plain'}
              />
            </Entrance>
          ))}
        </Row>
      </Row>
      <Column key={question.name} align="center" gap={8} style={{ flexGrow: 1, justifyContent: 'center' }}>
        <Text variant="compact" colour="soft" centred>
          {promptText(question)}
        </Text>
        {question.asksFor === 'name' ? (
          <Flaps code={question.code} />
        ) : (
          <Entrance kind="rise">
            <Text variant="title" colour="accent" role="heading" aria-level={2} centred>
              {question.name}
            </Text>
          </Entrance>
        )}
      </Column>
      <FlightPath from={`Score ${score}`} to={`${goalName} ${goal}`} share={score / goal} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  flap: {
    width: 54,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tag,
    backgroundColor: PALETTES.dark.field,
  },
  hinge: { position: 'absolute', width: '100%', height: 2, backgroundColor: PALETTES.dark.page },
});
