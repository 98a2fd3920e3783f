import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { FormText } from '@/components/forms';
import { Button, Column, IconButton, InputError, Row, Screen, Segments, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { dayText, type DateKey } from '@/lib/time';
import { checkInSchema, MOST_HOURS, type CheckIn, type WellnessEntry } from './fatigue';
import { loadEntry, saveCheckIn } from './store';
import { FACTORS } from './wording';

type CheckInControl = Control<z.input<typeof checkInSchema>, unknown, CheckIn>;

const STEPS = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));
const SCALE_ENDS = {
  sleepQuality: ['Very poor', 'Very good'],
  mood: ['Very low', 'Very good'],
  stress: ['Calm', 'Very stressed'],
};

function Scale({ control, name }: { control: CheckInControl; name: keyof typeof SCALE_ENDS }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const { label } = FACTORS[name];
  const [low, high] = SCALE_ENDS[name];
  return (
    <Column gap={6}>
      <Row spread wrap>
        <Text variant="strong">{label}</Text>
        {error?.message ? <InputError text={error.message} /> : null}
      </Row>
      <Segments label={`${label}, from 1, ${low}, to 5, ${high}`} options={STEPS} value={value} onChange={onChange} />
      <Row spread style={{ paddingHorizontal: 4 }}>
        {[low, high].map((end) => (
          <Text key={end} variant="support" colour="soft">
            {end}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

function Hours({ control, name, step }: { control: CheckInControl; name: keyof typeof MOST_HOURS; step: number }) {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const { label } = FACTORS[name];
  const hours = checkInSchema.shape[name].safeParse(value).data ?? 0;
  const moveTo = (steps: number) => onChange(String(Math.min(MOST_HOURS[name], Math.max(0, steps * step))));
  return (
    <FormText
      control={control}
      name={name}
      label={label}
      inputMode="decimal"
      maxLength={5}
      selectTextOnFocus
      accessory={
        <Row gap={4} style={{ paddingRight: 4 }}>
          <IconButton bare icon="minus" label={`${label}: less`} onPress={() => moveTo(Math.ceil(hours / step) - 1)} />
          <IconButton bare icon="plus" label={`${label}: more`} onPress={() => moveTo(Math.floor(hours / step) + 1)} />
        </Row>
      }
    />
  );
}

function CheckInForm({ date, entry }: { date: DateKey; entry: WellnessEntry | null }) {
  const { database, haptic } = useServices();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(checkInSchema),
    defaultValues: {
      sleepHours: String(entry?.sleepHours ?? 7),
      hoursAwake: String(entry?.hoursAwake ?? 2),
      // Nought is off the scale, so each one has to be answered.
      sleepQuality: entry?.sleepQuality ?? 0,
      mood: entry?.mood ?? 0,
      stress: entry?.stress ?? 0,
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const save = handleSubmit(
    async (checkIn) => {
      await saveCheckIn(database, date, checkIn);
      haptic('success');
      allowLeaving();
      router.dismissTo('/wellness');
    },
    () => haptic('error'),
  );
  return (
    <Screen title="Check-in" subtitle={dayText(date, 'long')} footer={<Button label="Save check-in" onPress={save} />}>
      <Column>
        <Hours control={control} name="sleepHours" step={0.5} />
        <Hours control={control} name="hoursAwake" step={1} />
      </Column>
      <Scale control={control} name="sleepQuality" />
      <Scale control={control} name="mood" />
      <Scale control={control} name="stress" />
    </Screen>
  );
}

export function CheckInScreen() {
  const today = useToday();
  const asked = z.iso.date().catch(today).parse(useLocalSearchParams().date);
  // Held, so that a form left open over midnight is saved for the day that it shows.
  const [date] = useState(asked < today ? asked : today);
  const entry = useLiveQuery(loadEntry, date);
  return entry === undefined ? <Screen title="Check-in" /> : <CheckInForm date={date} entry={entry} />;
}
