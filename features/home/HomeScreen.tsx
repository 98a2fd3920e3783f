import { router } from 'expo-router';
import { Button, Column, Empty, IconButton, ListCard, Screen, Section } from '@/components/ui';
import { PeriodCard } from '@/features/duties';
import { CurrentLayover } from '@/features/layovers';
import { ChecklistRow, ExpiryWarning } from '@/features/readiness';
import { ReminderBanner } from '@/features/reminders';
import { CheckInPrompt } from '@/features/wellness';
import { useNow, useToday } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { DutyPeriod } from '@/lib/duty';
import { dotted } from '@/lib/text';
import { dayText } from '@/lib/time';
import { useSettings } from '@/stores/settings';
import { CountdownCard } from './CountdownCard';
import { ModuleTiles } from './ModuleTiles';
import { loadHome, outlookAt } from './outlook';

const addDuty = () => router.push('/duty/new');

const periodCard = (period: DutyPeriod) => (
  <PeriodCard key={period.first.id} period={period} onPress={() => router.push(`/duty/${period.first.id}`)} />
);

export function HomeScreen() {
  const settings = useSettings();
  const now = useNow();
  const today = useToday();
  const home = useLiveQuery(loadHome, today);
  const { next, inProgress, todays } = outlookAt(home?.periods ?? [], now, today, settings);

  return (
    <Screen
      kind="tab"
      title="Crosscheck"
      subtitle={dotted(dayText(today, 'long'), `${settings.baseIata} base`)}
      actions={<IconButton icon="plus" label="Add a duty" onPress={addDuty} />}
    >
      {home && (
        <>
          {next ? (
            <Column>
              <CountdownCard period={next} />
              <ListCard>
                <ChecklistRow period={next} warnOf="rest" />
              </ListCard>
            </Column>
          ) : (
            <Empty
              icon="plane-departure"
              title={home.isEmpty ? 'No duties yet' : 'No duties ahead'}
              text="Import your roster to get a countdown and reminders before each report time."
            >
              <Button label="Import PDF" onPress={() => router.push('/import')} />
              <Button kind="outline" label="Add duty" onPress={addDuty} />
            </Empty>
          )}
          <ReminderBanner />
          <ExpiryWarning />
          <CurrentLayover />
          {inProgress && <Section label="On duty now">{periodCard(inProgress)}</Section>}
          {todays.length > 0 && <Section label="Today">{todays.map(periodCard)}</Section>}
          <CheckInPrompt />
          <ModuleTiles />
        </>
      )}
    </Screen>
  );
}
