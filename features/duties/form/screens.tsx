import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { Screen } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { addDays, inSpan } from '@/lib/time';
import { useSettings } from '@/stores/settings';
import { periodsAround } from '@/services/duties';
import { WithPeriod } from '../WithPeriod';
import { DutyForm } from './DutyForm';
import { blankValues, valuesOfPeriod } from './values';

const LONGEST_LAYOVER_DAYS = 7;

/** Starts wherever the last recent flight left the user. */
export function NewDutyScreen() {
  const today = useToday();
  const date = z.iso.date().catch(today).parse(useLocalSearchParams().date);
  const baseIata = useSettings((settings) => settings.baseIata);
  const recent = { from: addDays(date, -LONGEST_LAYOVER_DAYS), to: date };
  const periods = useLiveQuery(periodsAround, recent);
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
  const settings = useSettings();
  return (
    <WithPeriod title="Called out">
      {(standby) => {
        const { date, place } = valuesOfPeriod(standby, settings);
        return (
          <DutyForm title="Called out" start={blankValues(date, place)} subject={{ calledOutFrom: standby.first }} />
        );
      }}
    </WithPeriod>
  );
}
