import { Entrance } from '@/components/motion/Entrance';
import { Button, Card, Column, HeroCard, IconButton, IconTile, Row, Screen, Section, Tag, Text } from '@/components/ui';
import { counted, dotted } from '@/lib/text';
import { useGame, type Cue, type Table } from '../useGame';
import { Verdict } from '../Verdict';
import { QuizOption } from './QuizOption';
import { LIVES, nextQuestion, pickOption, QUIZ_GAME, stillToAsk, type Quiz, type QuizQuestion } from './rules';

const TITLE = 'Aircraft codes';

const livesText = ({ mistakes }: Quiz) => `${counted(LIVES - mistakes.length, 'life', 'lives')} left`;
const subjectOf = ({ asksFor, name, code }: QuizQuestion) => (asksFor === 'name' ? code : name);
const promptOf = ({ asksFor, system }: QuizQuestion) =>
  asksFor === 'name'
    ? `Which type has this ${system.toUpperCase()} code?`
    : `What is this type’s ${system.toUpperCase()} code?`;

function cueOf(quiz: Quiz): Cue {
  const { question, known } = quiz;
  if (!question) return { spoken: `Finished with ${known.length} right.` };
  if (question.picked === null) return { spoken: `${promptOf(question)} ${subjectOf(question)}` };
  return question.picked === question.name
    ? { feel: 'success', spoken: `Right. Score ${known.length}.` }
    : { feel: 'error', spoken: `Wrong. ${question.code} is the ${question.name}. ${livesText(quiz)}.` };
}

function Prompt({ quiz, question }: { quiz: Quiz; question: QuizQuestion }) {
  const lives = LIVES - quiz.mistakes.length;
  return (
    <HeroCard gap={4} style={{ flexGrow: 1, padding: 16 }}>
      <Row spread>
        <Text variant="label" colour="soft">
          Question {quiz.known.length + quiz.mistakes.length + Number(question.picked === null)}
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
      <Entrance key={question.name} kind="turn" style={{ flexGrow: 1, justifyContent: 'center', gap: 4 }}>
        <Text variant="compact" colour="soft" centred>
          {promptOf(question)}
        </Text>
        <Text
          variant={question.asksFor === 'name' ? 'hero' : 'title'}
          colour="accent"
          role="heading"
          aria-level={2}
          centred
        >
          {subjectOf(question)}
        </Text>
      </Entrance>
    </HeroCard>
  );
}

function Mistake({ question: { name, code, system, options, picked } }: { question: QuizQuestion }) {
  return (
    <Card gap={6}>
      <Row>
        <Text variant="heading" grow>
          {name}
        </Text>
        <Tag tone="lime" label={`${system} ${code}`} />
      </Row>
      <Text variant="support" colour="soft">
        You chose the {picked}, which is {options.find((option) => option.name === picked)?.code}.
      </Text>
    </Card>
  );
}

function Debrief({ table: { state, best, isRecord, restart } }: { table: Table<Quiz> }) {
  const isComplete = state.mistakes.length < LIVES;
  return (
    <Screen title={TITLE} footer={<Button label="Play again" onPress={restart} />}>
      <HeroCard>
        <Verdict
          title={`${state.known.length} right`}
          text={dotted(
            isComplete ? 'That was every type' : 'Out of lives',
            isRecord ? 'New best' : best !== null && `Best ${best}`,
          )}
          isTriumph={isRecord || isComplete}
        />
      </HeroCard>
      {state.mistakes.length > 0 && (
        <Section label="Your mistakes">
          {state.mistakes.map((question) => (
            <Mistake key={question.name} question={question} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

export function QuizScreen() {
  const table = useGame(QUIZ_GAME);
  if (!table) return <Screen title={TITLE} />;
  const { state, best, play, restart } = table;
  const { question } = state;
  if (!question) return <Debrief table={table} />;
  return (
    <Screen
      title={TITLE}
      subtitle={dotted(`Score ${state.known.length}`, best !== null && `Best ${best}`)}
      actions={<IconButton icon="redo" label="New game" onPress={restart} />}
      footer={
        <Button
          label={stillToAsk(state).length > 0 ? 'Next' : 'See result'}
          disabled={question.picked === null}
          onPress={() => play((quiz) => nextQuestion(quiz, Math.random), cueOf)}
        />
      }
    >
      <Column gap={12} style={{ flexGrow: 1 }}>
        <Prompt quiz={state} question={question} />
        <Column key={question.name} role="group" aria-label="Answers" gap={8}>
          {question.options.map((option, index) => (
            <Entrance key={option.name} kind="rise" delay={index * 40}>
              <QuizOption
                question={question}
                option={option}
                onPress={() => play((quiz) => pickOption(quiz, option.name), cueOf)}
              />
            </Entrance>
          ))}
        </Column>
      </Column>
    </Screen>
  );
}
