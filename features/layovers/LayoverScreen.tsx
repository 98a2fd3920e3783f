import { router } from 'expo-router';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { AutosaveField } from '@/components/forms';
import { ListCard, Screen, Section, Segments } from '@/components/ui';
import { LayoverBudgetRow } from '@/features/budget';
import { PeriodCard } from '@/features/duties';
import { ReminderList } from '@/features/reminders';
import { useNow } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { cityOf } from '@/lib/airports';
import { dotted } from '@/lib/text';
import { useSettings } from '@/stores/settings';
import { Guide } from './Guide';
import { PICKUP_LEAD, pickupReminderTimes, type PlannedLayover } from './pickup';
import { PickupRow, PickupWarning } from './PickupRows';
import { saveHotel } from './store';
import { layoverSpanText, LayoverSpan } from './LayoverCards';
import { WayOutRow } from './WayOutRow';
import { WithLayover } from './WithLayover';

const PARTS = [
  { value: 'stay', label: 'Your stay' },
  { value: 'guide', label: 'Guide' },
];

function YourStay({ layover }: { layover: PlannedLayover }) {
  const { database } = useServices();
  const now = useNow();
  const { iata, outbound } = layover;
  const alerts = pickupReminderTimes(layover).map((fireAt) => ({ fireAt, lead: PICKUP_LEAD }));
  return (
    <>
      <LayoverSpan layover={layover} now={now} />
      {now < layover.overAt && <PickupWarning layover={layover} />}
      <ListCard>
        <WayOutRow layover={layover} now={now} />
        <PickupRow layover={layover} now={now} />
        <LayoverBudgetRow layover={layover} />
      </ListCard>
      <AutosaveField
        multiline
        label="Hotel"
        placeholder="Name, room, where to meet"
        saved={layover.hotel}
        onSave={(hotel) => saveHotel(database, layover, hotel)}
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

function LayoverDetail({ layover }: { layover: PlannedLayover }) {
  const [part, setPart] = useState('stay');
  const scroller = useRef<ScrollView>(null);
  const showPart = (chosen: string) => {
    setPart(chosen);
    scroller.current?.scrollTo({ y: 0, animated: false });
  };
  return (
    <Screen
      title={cityOf(layover.iata)}
      subtitle={dotted(layover.iata, layoverSpanText(layover, useSettings()))}
      scrollRef={scroller}
      pinned={<Segments label="Show" options={PARTS} value={part} onChange={showPart} />}
    >
      {part === 'stay' ? <YourStay layover={layover} /> : <Guide iata={layover.iata} arrivalAt={layover.startAt} />}
    </Screen>
  );
}

export function LayoverScreen() {
  return <WithLayover>{(layover) => <LayoverDetail layover={layover} />}</WithLayover>;
}
