import type { ReactNode } from 'react';
import { Entrance } from '@/components/motion/Entrance';
import {
  Button,
  Column,
  Figures,
  goBack,
  HeroCard,
  IconTile,
  ItemRow,
  ListCard,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { counted } from '@/lib/text';
import { dayText } from '@/lib/time';
import { GRADES, type Deck } from '../rules';
import { countCards, ROUND_SIZE } from '../store';
import { GRADE_LOOKS } from './GradeButtons';
import { dealRound, practiceOf, type Round } from './round';

interface RoundSummaryProps {
  deck: Deck;
  round: Round;
  actions: ReactNode;
  onRound(round: Round): void;
}

export function RoundSummary({ deck, round: { cards, grades, isPractice }, actions, onRound }: RoundSummaryProps) {
  const { database } = useServices();
  const today = useToday();
  const counts = useLiveQuery(countCards, deck.id, today);
  if (!counts) return <Screen title={deck.name} />;

  const { due, nextDueOn } = counts;
  const missed = cards.filter((_, index) => grades[index] === 'again');
  const studyMore = async () => onRound(await dealRound(database, deck.id, today));
  return (
    <Screen
      title={deck.name}
      actions={actions}
      footer={
        <>
          {due > 0 && <Button label={`Study ${Math.min(due, ROUND_SIZE)} more`} onPress={studyMore} />}
          <Button kind={due > 0 ? 'quiet' : 'main'} label="Done" onPress={goBack} />
        </>
      }
    >
      <Column>
        <HeroCard gap={6} style={{ alignItems: 'center' }}>
          <Entrance kind="pop">
            <IconTile round size={56} icon="check" tone="lime" />
          </Entrance>
          <Text variant="title" role="heading" aria-level={2} centred>
            {counted(cards.length, 'card')} {isPractice ? 'practised' : 'studied'}
          </Text>
          <Text colour="soft" centred>
            {due > 0 ? `${due} still due today` : nextDueOn && `Next review ${dayText(nextDueOn, 'full')}`}
          </Text>
        </HeroCard>
        <Figures
          figures={GRADES.map((grade) => ({
            label: GRADE_LOOKS[grade].label,
            value: grades.filter((given) => given === grade).length,
          }))}
        />
      </Column>
      {missed.length > 0 && (
        <Section label="Worth another look">
          <Button
            small
            kind="outline"
            icon="redo"
            label={`Practise ${counted(missed.length, 'card')}`}
            onPress={() => onRound(practiceOf(missed))}
          />
          <ListCard>
            {missed.map(({ id, front, back }) => (
              <ItemRow key={id} title={front} detail={back} />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
