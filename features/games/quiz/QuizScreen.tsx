import { Entrance } from '@/components/motion/Entrance';
import { Button, Card, Column, HeroCard, IconButton, Row, Screen, Section, Tag, Text } from '@/components/ui';
import { dotted } from '@/lib/text';
import { useGame, type Cue, type Table } from '../useGame';
import { Verdict } from '../Verdict';
import { QuizOption } from './QuizOption';
import { livesText, promptText, QuizPrompt, spelled } from './QuizPrompt';
import { LIVES, nextQuestion, pickOption, QUIZ_GAME, stillToAsk, type Quiz, type QuizQuestion } from './rules';

const TITLE = 'Aircraft codes';

function cueOf(quiz: Quiz): Cue {
  const { question, known } = quiz;
  if (!question) return { spoken: `Finished with ${known.length} right.` };
  if (question.picked === null)
    return {
      spoken: `${promptText(question)} ${question.asksFor === 'name' ? spelled(question.code) : question.name}`,
    };
  return question.picked === question.name
    ? { feel: 'success', spoken: `Right. Score ${known.length}.` }
    : { feel: 'error', spoken: `Wrong. ${spelled(question.code)} is the ${question.name}. ${livesText(quiz)}.` };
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
        <QuizPrompt quiz={state} question={question} best={best} />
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
