import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { z } from 'zod';
import { Button, Chips, Empty, Figures, IconButton, Row, Screen, Text } from '@/components/ui';
import { DUTY_TYPE_OPTIONS } from '@/features/duties';
import { useToday } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { totalsOf, type DutyType } from '@/lib/duty';
import { groupBy } from '@/lib/lists';
import { addMonths, clockText, monthOf, monthText, type DateKey, type MonthKey } from '@/lib/time';
import { useSettings } from '@/stores/settings';
import { DayGroup } from './DayGroup';
import { loadMonth } from './loadMonth';
import { MonthCalendar } from './MonthCalendar';

const FILTERS = [{ value: undefined, label: 'All' }, ...DUTY_TYPE_OPTIONS];
const monthParam = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

export function ScheduleScreen() {
  const { files } = useServices();
  const settings = useSettings();
  const today = useToday();
  const month = monthParam.catch(monthOf(today)).parse(useLocalSearchParams().month);
  const [type, setType] = useState<DutyType>();
  const [asCalendar, setAsCalendar] = useState(false);
  const [pickedDay, setPickedDay] = useState<DateKey>();
  const scroller = useRef<ScrollView>(null);
  const scrolledFor = useRef<string>(undefined);
  const loaded = useLiveQuery(loadMonth, month, settings);

  const { periods, layovers = [], marks } = loaded?.month === month ? loaded : {};
  const days = groupBy(
    periods?.filter(({ duties }) => !type || duties.some((duty) => duty.type === type)) ?? [],
    ({ date }) => date,
  );
  const day = [asCalendar && pickedDay, today].find((date) => date && monthOf(date) === month) || `${month}-01`;
  const dates = [...days.keys()];
  const openingDate = day === today ? (dates.findLast((date) => date <= today) ?? dates[0]) : undefined;
  const totals = periods?.length ? totalsOf(periods) : undefined;
  // The current month is left unnamed, so that the tab follows the calendar into the next.
  const showMonth = (shown: MonthKey) => router.setParams({ month: shown === monthOf(today) ? undefined : shown });
  const addDuty = () => router.push({ pathname: '/duty/new', params: { date: day } });

  const view = [month, type, asCalendar, today].join();
  function openAt(y: number) {
    if (scrolledFor.current !== view && openingDate !== dates[0])
      scroller.current?.scrollTo({ y: y - 8, animated: false });
    scrolledFor.current = view;
  }

  async function exportMonth() {
    const { calendarText } = await import('./calendarFile');
    await files.share({
      name: `roster-${month}.ics`,
      mimeType: 'text/calendar',
      text: calendarText(periods ?? [], settings, Date.now()),
    });
  }

  return (
    <Screen
      kind="tab"
      title="Schedule"
      scrollRef={scroller}
      actions={
        <>
          <IconButton
            icon={asCalendar ? 'list-ul' : 'calendar-alt'}
            label={asCalendar ? 'Show list' : 'Show calendar'}
            onPress={() => setAsCalendar(!asCalendar)}
          />
          <IconButton icon="file-upload-alt" label="Import a roster" onPress={() => router.push('/import')} />
          <IconButton icon="plus" label="Add a duty" onPress={addDuty} />
        </>
      }
      pinned={
        <>
          <Row gap={0} style={{ marginBottom: -6 }}>
            <Text variant="heading" role="heading" aria-level={2} grow>
              {monthText(month)}
            </Text>
            {month !== monthOf(today) && (
              <Button small kind="quiet" label="Today" onPress={() => showMonth(monthOf(today))} />
            )}
            <IconButton
              bare
              icon="angle-left-b"
              label="Previous month"
              onPress={() => showMonth(addMonths(month, -1))}
            />
            <IconButton bare icon="angle-right-b" label="Next month" onPress={() => showMonth(addMonths(month, 1))} />
          </Row>
          <Chips scroll label="Show duty type" options={FILTERS} value={type} onChange={setType} />
        </>
      }
    >
      {totals && (
        <Figures
          figures={[
            { label: 'Block', value: clockText(totals.blockMinutes) },
            { label: 'Duty', value: clockText(totals.dutyMinutes) },
            { label: 'Sectors', value: totals.sectors },
            { label: 'Days off', value: totals.daysOff },
          ]}
        />
      )}
      {asCalendar && (
        <MonthCalendar
          month={month}
          days={days}
          layovers={layovers}
          marks={marks}
          today={today}
          picked={day}
          onPick={setPickedDay}
        />
      )}
      {(asCalendar ? [day] : dates).map((date) => (
        <DayGroup
          key={`${view}${date}`}
          date={date}
          today={today}
          periods={days.get(date) ?? []}
          layovers={type ? [] : layovers}
          marks={marks}
          onPlaced={asCalendar ? () => openAt(0) : date === openingDate ? openAt : undefined}
        />
      ))}
      {periods && !asCalendar && dates.length === 0 && (
        <Empty
          icon="calendar-alt"
          title={totals ? 'Nothing of this type' : `Nothing in ${monthText(month)}`}
          text={
            totals ? 'Choose All to see the rest of the month.' : 'Import this month’s roster, or add a duty yourself.'
          }
        >
          {!totals && <Button label="Import PDF" onPress={() => router.push('/import')} />}
          <Button kind="outline" label="Add duty" onPress={addDuty} />
        </Empty>
      )}
      {totals && <Button kind="quiet" icon="export" label="Export month to a calendar" onPress={exportMonth} />}
    </Screen>
  );
}
