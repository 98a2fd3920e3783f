import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormAirport, FormText } from '@/components/forms';
import { Section, Segments, Text } from '@/components/ui';
import { settingsSchema } from '@/lib/settings';
import { typedNumber } from '@/lib/typedNumber';
import { useSettings } from '@/stores/settings';

const { tz, reportOffsetMin } = settingsSchema.shape;

const crewSchema = z.object({
  baseIata: z.string().min(1, 'Choose your base airport.'),
  tz: tz.unwrap(),
  reportOffsetMin: typedNumber(reportOffsetMin.unwrap()),
});

const DISPLAYS = [
  { value: 'local', label: 'Local time' },
  { value: 'utc', label: 'UTC' },
] as const;

/** The settings that onboarding asks for and Profile edits. */
export function useCrewForm() {
  const settings = useSettings();
  return useForm({
    resolver: zodResolver(crewSchema),
    defaultValues: {
      baseIata: settings.baseIata,
      tz: settings.tz,
      reportOffsetMin: String(settings.reportOffsetMin),
    },
  });
}

export function CrewFields({ control }: Pick<ReturnType<typeof useCrewForm>, 'control'>) {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'tz' });
  return (
    <>
      <FormAirport control={control} name="baseIata" label="Base airport" />
      <Section label="Show times in">
        <Segments label="Show times in" options={DISPLAYS} value={value} onChange={onChange} />
        <Text variant="support" colour="soft">
          {value === 'local'
            ? 'Each time is on the clock of the airport where it happens.'
            : 'Every time is in UTC, wherever it happens.'}
        </Text>
      </Section>
      <FormText
        control={control}
        name="reportOffsetMin"
        label="Report offset (minutes)"
        inputMode="numeric"
        selectTextOnFocus
        hint="How long before departure you report. Used only when a duty gives no report time."
      />
    </>
  );
}
