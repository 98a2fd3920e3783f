import { router } from 'expo-router';
import {
  Button,
  Card,
  Column,
  HeroCard,
  IconButton,
  ItemRow,
  ListCard,
  Meter,
  Notice,
  Row,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { sumOf } from '@/lib/lists';
import { dotted } from '@/lib/text';
import { dayText, HOUR, lengthText, type DateKey } from '@/lib/time';
import { useSettings } from '@/stores/settings';
import { contributions, LEVEL_STARTS, MOST_HOURS, type Factor, type WellnessEntry } from './fatigue';
import { FatigueGauge } from './FatigueGauge';
import { FortnightChart } from './FortnightChart';
import { HISTORY_DAYS, loadFortnight, type WellnessDay } from './store';
import { FACTORS, LEVELS } from './wording';

const checkIn = (date: DateKey) => router.push({ pathname: '/wellness/check-in', params: { date } });

const answerText = (entry: WellnessEntry, factor: Factor) =>
  factor in MOST_HOURS ? lengthText(entry[factor] * HOUR) : `${entry[factor]} of 5`;

function Causes({ entry }: { entry: WellnessEntry }) {
  const causes = contributions(entry).filter(({ points }) => points > 0);
  const [chief] = causes;
  if (!chief) return null;
  return (
    <>
      {entry.level === 'high' && (
        <Notice
          tone="warning"
          icon="bed"
          title="Rest advice"
          text={`${FACTORS[chief.factor].advice} Avoid driving. If you feel too tired for a duty, tell crewing and use your airline’s fatigue report.`}
        />
      )}
      <Section label="What contributed most">
        <Card gap={16}>
          {causes.map(({ factor, points }) => (
            <Column key={factor} gap={6}>
              <Row>
                <Text variant="compact" grow>
                  {dotted(FACTORS[factor].label, answerText(entry, factor))}
                </Text>
                <Text variant="action">+{points}</Text>
              </Row>
              <Meter label={FACTORS[factor].label} share={points / Math.max(chief.points, LEVEL_STARTS.moderate)} />
            </Column>
          ))}
          {sumOf(causes, ({ points }) => points) > 100 && (
            <Text variant="support" colour="soft">
              The score stops at 100.
            </Text>
          )}
        </Card>
      </Section>
    </>
  );
}

function Fortnight({ days }: { days: WellnessDay[] }) {
  const earlier = days.slice(0, -1).flatMap(({ entry }) => entry ?? []);
  return (
    <Section label={`Last ${HISTORY_DAYS} days`}>
      <FortnightChart days={days} />
      {earlier.length > 0 && (
        <ListCard>
          {earlier.reverse().map((entry) => (
            <ItemRow
              key={entry.date}
              title={dayText(entry.date)}
              detail={dotted(LEVELS[entry.level].name, `${answerText(entry, 'sleepHours')} of sleep`)}
              onPress={() => checkIn(entry.date)}
            >
              <Text variant="figure">{entry.fatigueScore}</Text>
            </ItemRow>
          ))}
        </ListCard>
      )}
      <Text variant="support" colour="soft">
        This is a self-check from your own answers, not a medical test. It stays on this phone.
      </Text>
    </Section>
  );
}

export function WellnessScreen() {
  const today = useToday();
  const days = useLiveQuery(loadFortnight, today, useSettings());
  const entry = days?.at(-1)?.entry;
  return (
    <Screen
      title="Wellness"
      subtitle={dayText(today, 'long')}
      actions={entry && <IconButton icon="pen" label="Edit today’s check-in" onPress={() => checkIn(today)} />}
      footer={days && !entry && <Button label="Check in" onPress={() => checkIn(today)} />}
    >
      {days && (
        <>
          <HeroCard gap={2}>
            <FatigueGauge score={entry?.fatigueScore} />
            <Text variant="figure" colour={entry && LEVELS[entry.level].colour} centred>
              {entry ? `${LEVELS[entry.level].name} fatigue` : 'No check-in today'}
            </Text>
          </HeroCard>
          {entry && <Causes entry={entry} />}
          <Fortnight days={days} />
        </>
      )}
    </Screen>
  );
}
