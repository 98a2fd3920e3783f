import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Button, Column, Empty, IconButton, ListCard, Notice, Screen } from '@/components/ui';
import { CurrentLayover } from '@/features/layovers';
import { ChecklistRow, ExpiryWarning } from '@/features/readiness';
import { ReminderBanner } from '@/features/reminders';
import { CheckInPrompt } from '@/features/wellness';
import { useNow, useToday } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { dotted } from '@/lib/text';
import { dayText } from '@/lib/time';
import { factsOf } from '@/services/duties';
import { useSettings } from '@/stores/settings';
import { CountdownCard } from './CountdownCard';
import { ModuleTiles } from './ModuleTiles';
import { loadHome, outlookAt } from './outlook';
import { TodaysDuties } from './TodaysDuties';

const addDuty = () => router.push('/duty/new');

export function HomeScreen() {
  const settings = useSettings();
  const now = useNow();
  const today = useToday();
  const home = useLiveQuery(loadHome, today);
  const outlook = outlookAt(home?.periods ?? [], now, today, settings);
  const { next } = outlook;
  // The countdown skips it, and must not suggest that the days until then are free.
  const untimed = home?.untimed && (!next || home.untimed.date < next.date) ? home.untimed : undefined;

  // An import starts from the tiles at the bottom, and its new countdown and warnings are at the top.
  const scroller = useRef<ScrollView>(null);
  const dutiesKey = JSON.stringify(home?.periods.map(({ duties }) => duties.map(factsOf)));
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [dutiesKey]);

  return (
    <Screen
      kind="tab"
      title="Crosscheck"
      scrollRef={scroller}
      subtitle={dotted(dayText(today, 'long'), `${settings.baseIata} base`)}
      actions={<IconButton icon="plus" label="Add a duty" onPress={addDuty} />}
    >
      {home && (
        <>
          {next ? (
            <Column>
              <CountdownCard period={next} />
              <ListCard>
                <ChecklistRow period={next} warnOf="rest" detail={outlook.inProgress && 'For your next duty'} />
              </ListCard>
            </Column>
          ) : untimed ? (
            <Notice title="No report times ahead" text="All-day duties have no countdown or reminders." />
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
          <TodaysDuties outlook={outlook} untimed={untimed} today={today} />
          <CheckInPrompt />
          <ModuleTiles />
        </>
      )}
    </Screen>
  );
}
