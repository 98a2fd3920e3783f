import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AirportSheet } from '@/components/forms';
import {
  Button,
  Chips,
  Column,
  Empty,
  IconButton,
  ItemRow,
  ListCard,
  Screen,
  Section,
  Segments,
  useListPadding,
} from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { countryAt } from '@/lib/countries';
import { showTime } from '@/lib/duty';
import { groupBy } from '@/lib/lists';
import { dotted } from '@/lib/text';
import { inSpan, monthOf, monthText, utcDate, widenSpan, type Instant } from '@/lib/time';
import { datesAhead, type Destination } from '@/services/layovers';
import { useSettings } from '@/stores/settings';
import { ownDestinations, saveDestination } from './guides';
import type { PlannedLayover } from './pickup';
import { firstYear, loadLayovers } from './store';
import { ListedLayover } from './LayoverCards';

type Listed = PlannedLayover | Destination;

const PERIODS = [
  { value: false, label: 'Upcoming' },
  { value: true, label: 'Past' },
];

const openGuide = (iata: string) => router.push(`/layovers/guide/${iata}`);

function GroupedList({ groups, now, empty }: { groups: [string, Listed[]][]; now: Instant; empty: ReactElement }) {
  const rows = groups.flatMap(([label, items]) => items.map((item, index) => ({ item, label: index === 0 && label })));
  return (
    <FlashList
      data={rows}
      keyExtractor={({ item }) => ('id' in item ? item.id : item.dutyId)}
      contentContainerStyle={useListPadding()}
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={empty}
      renderItem={({ item: { item, label }, index }) => {
        const card =
          'id' in item ? (
            <ListCard>
              <ItemRow
                icon="map-marker"
                title={item.city}
                detail={dotted(item.iata, countryAt(item.iata)?.name)}
                onPress={() => openGuide(item.iata)}
              />
            </ListCard>
          ) : (
            <ListedLayover layover={item} past={item.overAt <= now} />
          );
        return (
          <Column style={{ paddingTop: label && index > 0 ? 10 : 0, paddingBottom: 10 }}>
            {label ? <Section label={label}>{card}</Section> : card}
          </Column>
        );
      }}
    />
  );
}

function LayoversAhead({ now, onAdd }: { now: Instant; onAdd(): void }) {
  const layovers = useLiveQuery(loadLayovers, datesAhead(now), useSettings().baseIata);
  const destinations = useLiveQuery(ownDestinations);
  if (!layovers || !destinations) return null;
  return (
    <GroupedList
      now={now}
      groups={[
        ['Now', layovers.filter(({ startAt, overAt }) => startAt <= now && now < overAt)],
        ['From your schedule', layovers.filter(({ startAt }) => now < startAt)],
        ['Your destinations', destinations],
      ]}
      empty={
        <Empty
          icon="globe"
          title="No layovers ahead"
          text="Stays away from base appear here from your schedule. You can also look up any destination."
        >
          <Button label="Add destination" onPress={onAdd} />
          <Button kind="outline" label="Import PDF" onPress={() => router.push('/import')} />
        </Empty>
      }
    />
  );
}

/** A year at a time, so that a long career reads no more than a short one. */
function PastLayovers({ now, year }: { now: Instant; year: number }) {
  const span = { from: `${year}-01-01`, to: `${year}-12-31` };
  const settings = useSettings();
  const layovers = useLiveQuery(loadLayovers, widenSpan(span, 2), settings.baseIata);
  if (!layovers) return null;
  const firstDay = ({ startAt, iata }: PlannedLayover) => showTime(startAt, iata, settings).date;
  const past = layovers.filter((layover) => inSpan(firstDay(layover), span) && layover.overAt <= now).reverse();
  return (
    <GroupedList
      now={now}
      groups={[...groupBy(past, (layover) => monthText(monthOf(firstDay(layover))))]}
      empty={
        <Empty icon="history" title={`No past layovers in ${year}`} text="A layover moves here once it is over." />
      }
    />
  );
}

export function LayoversScreen() {
  const { database } = useServices();
  const now = useNow();
  const thisYear = Number(utcDate(now).slice(0, 4));
  const [past, setPast] = useState(false);
  const [year, setYear] = useState(thisYear);
  const [adding, setAdding] = useState(false);
  const years = Array.from({ length: thisYear - (useLiveQuery(firstYear) ?? thisYear) + 1 }, (_, ago) => ({
    value: thisYear - ago,
    label: String(thisYear - ago),
  }));

  async function add(iata: string) {
    await saveDestination(database, iata, { added: 1 });
    setPast(false);
    openGuide(iata);
  }

  return (
    <Screen
      title="Layovers"
      scroll={false}
      actions={<IconButton icon="plus" label="Add a destination" onPress={() => setAdding(true)} />}
      pinned={
        <>
          <Segments label="Show layovers" options={PERIODS} value={past} onChange={setPast} />
          {past && years.length > 1 && <Chips scroll label="Year" options={years} value={year} onChange={setYear} />}
        </>
      }
    >
      {past ? (
        <PastLayovers key={year} now={now} year={year} />
      ) : (
        <LayoversAhead now={now} onAdd={() => setAdding(true)} />
      )}
      {adding && <AirportSheet title="Add a destination" onPick={add} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
