import { router } from 'expo-router';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { AutosaveField } from '@/components/forms';
import { ListCard, Screen, Section, Segments } from '@/components/ui';
import { VisitBudgetRow } from '@/features/budget';
import { PeriodCard } from '@/features/duties';
import { ReminderList } from '@/features/reminders';
import { useNow } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { cityOf } from '@/lib/airports';
import { dotted } from '@/lib/text';
import { useSettings } from '@/stores/settings';
import { Guide } from './Guide';
import { PICKUP_LEAD, pickupReminderTimes, type PlannedVisit } from './pickup';
import { PickupRow, PickupWarning } from './PickupRows';
import { saveHotel } from './store';
import { visitDates, VisitSpan } from './VisitCards';
import { WithVisit } from './WithVisit';

const PARTS = [
  { value: 'stay', label: 'Your stay' },
  { value: 'guide', label: 'Guide' },
];

function YourStay({ visit }: { visit: PlannedVisit }) {
  const { database } = useServices();
  const now = useNow();
  const { iata, outbound } = visit;
  const alerts = pickupReminderTimes(visit).map((fireAt) => ({ fireAt, lead: PICKUP_LEAD }));
  return (
    <>
      <VisitSpan visit={visit} now={now} />
      {now < visit.overAt && <PickupWarning visit={visit} />}
      <ListCard>
        <PickupRow visit={visit} now={now} />
        <VisitBudgetRow visit={visit} />
      </ListCard>
      <AutosaveField
        multiline
        label="Hotel"
        placeholder="Name, room, where to meet"
        saved={visit.hotel}
        onSave={(hotel) => saveHotel(database, visit, hotel)}
      />
      {alerts.some(({ fireAt, lead }) => now < fireAt + lead) && (
        <ReminderList label="Pickup reminder" iata={iata} alerts={alerts} />
      )}
      {outbound && (
        <Section label="After the layover">
          <PeriodCard dated period={outbound} onPress={() => router.push(`/duty/${outbound.first.id}`)} />
        </Section>
      )}
    </>
  );
}

function VisitDetail({ visit }: { visit: PlannedVisit }) {
  const [part, setPart] = useState('stay');
  const scroller = useRef<ScrollView>(null);
  const showPart = (chosen: string) => {
    setPart(chosen);
    scroller.current?.scrollTo({ y: 0, animated: false });
  };
  return (
    <Screen
      title={cityOf(visit.iata)}
      subtitle={dotted(visit.iata, visitDates(visit, useSettings()))}
      scrollRef={scroller}
      pinned={<Segments label="Show" options={PARTS} value={part} onChange={showPart} />}
    >
      {part === 'stay' ? <YourStay visit={visit} /> : <Guide iata={visit.iata} arrivalAt={visit.startAt} />}
    </Screen>
  );
}

export function VisitScreen() {
  return <WithVisit>{(visit) => <VisitDetail visit={visit} />}</WithVisit>;
}
