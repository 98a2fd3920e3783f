import { Redirect, Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button, Column, IconButton, Meter, Screen, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useReadOnce } from '@/hooks/useReadOnce';
import { useServices } from '@/hooks/useServices';
import { dotted } from '@/lib/text';
import { attempt, hideToast } from '@/stores/feedback';
import { graded, type Deck, type Flashcard, type Grade } from '../rules';
import { saveSchedule } from '../store';
import { WithDeck } from '../WithDeck';
import { GradeButtons } from './GradeButtons';
import { dealRound, type Round } from './round';
import { RoundSummary } from './RoundSummary';
import { AnswerFace, QuestionFace } from './StudyCard';

/** On iOS a swipe to the right on the card would otherwise leave the screen. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

function Rounds({ deck, first }: { deck: Deck; first: Round }) {
  const { database } = useServices();
  const today = useToday();
  const [round, setRound] = useState(first);
  const [isTurned, setIsTurned] = useState(false);
  const { cards, grades, isPractice } = round;
  const [card, previous] = [cards[grades.length], cards[grades.length - 1]];

  const spoken = card ? (isTurned ? card.back : card.front) : 'Round finished';
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);

  /** The round moves only once the card is saved, so leaving at any point loses nothing. */
  async function step(changed: Flashcard, newGrades: Grade[]) {
    if (!isPractice) await saveSchedule(database, changed);
    setRound({ ...round, grades: newGrades });
    setIsTurned(false);
  }

  const undo = previous && (
    <IconButton icon="history" label="Undo last answer" onPress={() => step(previous, grades.slice(0, -1))} />
  );
  if (!card) return <RoundSummary deck={deck} round={round} actions={undo} onRound={setRound} />;

  const answer = (grade: Grade) => step(graded(card, grade, today), [...grades, grade]);
  const turn = () => setIsTurned(true);
  const beforeTurning = isPractice ? 'Practice changes no due date.' : 'Think of the answer, then tap the card.';
  return (
    <Screen
      title={deck.name}
      subtitle={dotted(isPractice && 'Practice', `Card ${grades.length + 1} of ${cards.length}`)}
      actions={undo}
      pinned={<Meter label="Round" share={grades.length / cards.length} />}
      footer={
        isTurned ? (
          <GradeButtons card={card} isPractice={isPractice} onGrade={answer} />
        ) : (
          <Button label="Show answer" onPress={turn} />
        )
      }
    >
      <Stack.Screen options={EDGE_SWIPE_ONLY} />
      <Column key={card.id} style={{ flexGrow: 1 }}>
        {isTurned ? (
          <AnswerFace card={card} onThrow={(grade) => void attempt(() => answer(grade))} />
        ) : (
          <QuestionFace front={card.front} onTurn={turn} />
        )}
        <Text variant="support" colour="soft" centred>
          {isTurned ? 'Swipe left for Again, right for Good.' : beforeTurning}
        </Text>
      </Column>
    </Screen>
  );
}

function DealtRounds({ deck }: { deck: Deck }) {
  const today = useToday();
  const first = useReadOnce((db) => dealRound(db, deck.id, today));
  // An Undo left over from an import would delete the cards in hand.
  useEffect(hideToast, []);
  if (!first) return <Screen title={deck.name} />;
  return first.cards.length > 0 ? <Rounds deck={deck} first={first} /> : <Redirect href={`/decks/${deck.id}`} />;
}

export function StudyScreen() {
  return <WithDeck>{(deck) => <DealtRounds deck={deck} />}</WithDeck>;
}
