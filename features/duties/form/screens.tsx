import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { Screen } from '@/components/ui';
import { useNow, useToday } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { LONGEST_LAYOVER_DAYS, isUnderWay, showTime } from '@/lib/duty';
import { addDays, inSpan } from '@/lib/time';
import { useSettings } from '@/stores/settings';
import { periodsAround } from '@/services/duties';
import { WithPeriod } from '../WithPeriod';
import { DutyForm } from './DutyForm';
import { blankValues, valuesOfPeriod } from './values';

/** Starts wherever the last recent flight left the user. The way out of a layover comes with `from`, and no date is guessed. */
export function NewDutyScreen() {
  const today = useToday();
  const params = useLocalSearchParams();
  const date = z.iso.date().catch(today).parse(params.date);
  const from = z
    .string()
    .regex(/^[A-Z]{3}$/)
    .safeParse(params.from).data;
  const baseIata = useSettings((settings) => settings.baseIata);
  const recent = { from: addDays(date, -LONGEST_LAYOVER_DAYS), to: date };
  const periods = useLiveQuery(periodsAround, recent);
  if (from) return <DutyForm title="Add duty" start={blankValues('', from)} />;
  if (!periods) return <Screen title="Add duty" />;
  const lastFlight = periods.findLast((period) => period.last.arrIata && inSpan(period.date, recent));
  return <DutyForm title="Add duty" start={blankValues(date, lastFlight?.last.arrIata ?? baseIata)} />;
}

export function EditDutyScreen() {
  const settings = useSettings();
  return (
    <WithPeriod title="Edit duty">
      {(editing) => <DutyForm title="Edit duty" start={valuesOfPeriod(editing, settings)} subject={{ editing }} />}
    </WithPeriod>
  );
}

export function CalledOutScreen() {
  const now = useNow();
  const settings = useSettings();
  return (
    <WithPeriod title="Called out">
      {(standby) => {
        const { date: startDate, place } = valuesOfPeriod(standby, settings);
        // A night standby can be called after midnight.
        const date = isUnderWay(standby, now) ? showTime(now, place, settings).date : startDate;
        return (
          <DutyForm title="Called out" start={blankValues(date, place)} subject={{ calledOutFrom: standby.first }} />
        );
      }}
    </WithPeriod>
  );
}
