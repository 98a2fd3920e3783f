import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { FormDate, FormTime } from '@/components/forms';
import { Button, Card, Column, Fact, goBack, Notice, Screen } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServices } from '@/hooks/useServices';
import { cityOf } from '@/lib/airports';
import { fullTimeText, showTime } from '@/lib/duty';
import type { Instant } from '@/lib/time';
import { showToast } from '@/stores/feedback';
import { useSettings } from '@/stores/settings';
import { likelyPickup, PICKUP_LEAD, pickupDoubt, pickupFormSchema, type PlannedLayover } from './pickup';
import { savePickup } from './store';
import { WithLayover } from './WithLayover';

function PickupForm({ layover }: { layover: PlannedLayover }) {
  const { database, haptic } = useServices();
  const settings = useSettings();
  const now = useNow();
  const { iata, startAt, endAt, outbound, pickupAt } = layover;
  const shown = (at: Instant, tz = settings.tz) => fullTimeText(showTime(at, iata, { ...settings, tz }));
  const likely = likelyPickup(layover);
  const start = likely ? showTime(likely, iata, settings) : undefined;
  const schema = pickupFormSchema(layover, settings);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { date: start?.date ?? '', time: start?.clock ?? '' },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const { data: placed } = schema.safeParse(useWatch({ control }));
  const doubt = pickupDoubt(layover, settings);

  async function save(at: Instant | null) {
    await savePickup(database, layover, at);
    haptic('success');
    showToast(at ? 'Pickup saved' : 'Pickup removed');
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      title="Pickup"
      subtitle={cityOf(iata)}
      footer={
        <Button
          label={doubt ? 'Confirm pickup' : 'Save pickup'}
          onPress={handleSubmit(
            ({ at }) => save(at),
            () => haptic('error'),
          )}
        />
      }
    >
      {doubt && pickupAt ? (
        <Notice
          tone="warning"
          title="Check the time with your crew"
          text={
            likely === pickupAt
              ? doubt
              : `${doubt} Your pickup was ${shown(pickupAt)}. The time below is only a guess that keeps the same gap.`
          }
        />
      ) : null}
      <Column>
        {!endAt && <FormDate control={control} name="date" label="Date" />}
        <FormTime
          control={control}
          name="time"
          label="Pickup"
          hint={`In ${showTime(startAt, iata, settings).zoneLabel}`}
        />
      </Column>
      {placed?.clockChange && (
        <Notice tone="warning" text="The clocks change at that hour, so the earlier of its two meanings is used." />
      )}
      {(placed ?? endAt) ? (
        <Card>
          {placed && (
            <>
              <Fact
                label="Reminder"
                value={placed.at - PICKUP_LEAD > now ? shown(placed.at - PICKUP_LEAD) : 'Too late for one'}
              />
              <Fact label="Pickup" value={shown(placed.at)} />
              {settings.tz === 'utc' && <Fact label="Hotel clock" value={shown(placed.at, 'local')} />}
            </>
          )}
          {endAt && <Fact label={outbound?.first.reportEstimated ? 'Est. report' : 'Report'} value={shown(endAt)} />}
        </Card>
      ) : null}
      {pickupAt && <Button kind="quietDestroy" icon="trash-alt" label="Remove pickup" onPress={() => save(null)} />}
    </Screen>
  );
}

export function PickupScreen() {
  return <WithLayover>{(layover) => <PickupForm layover={layover} />}</WithLayover>;
}
