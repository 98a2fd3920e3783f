import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { Button, goBack, Notice, Screen, Section } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { dutyName, toPeriods } from '@/lib/duty';
import { counted } from '@/lib/text';
import { widenSpan } from '@/lib/time';
import { dutiesWrittenOn, periodsAround } from '@/services/duties';
import { ask, showToast } from '@/stores/feedback';
import { useSettings } from '@/stores/settings';
import { PeriodCard } from '../PeriodCard';
import { DutyFields } from './DutyFields';
import { planForm, savePlan, type FormSubject } from './plan';
import { dutyFormSchema, type DutyValues } from './values';

const spanNear = ({ date, until }: DutyValues) => widenSpan({ from: date, to: until > date ? until : date }, 2);

export function DutyForm({ title, start, subject = {} }: { title: string; start: DutyValues; subject?: FormSubject }) {
  const { database, haptic } = useServices();
  const settings = useSettings();
  const form = useForm({ defaultValues: start, resolver: zodResolver(dutyFormSchema) });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const { data: complete } = dutyFormSchema.safeParse(useWatch({ control: form.control }));
  const nearby = useLiveQuery(periodsAround, spanNear(complete ?? start));
  const preview = complete && nearby && planForm(complete, subject, nearby, settings);
  const daysOff = complete?.type === 'off' ? preview?.typed.length : undefined;

  async function mayRemove(dutyIds: string[]) {
    const writtenOn = await dutiesWrittenOn(database, dutyIds);
    const names = subject.editing?.duties.filter(({ id }) => writtenOn.has(id)).map(dutyName) ?? [];
    if (names.length === 0) return true;
    return ask({
      title: 'Delete what you wrote?',
      message: `This removes ${names.join(' and ')}, with any notes, briefing, hotel and pickup that you saved there.`,
      confirmLabel: 'Delete and save',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
  }

  async function save(values: DutyValues) {
    const plan = planForm(values, subject, await periodsAround(database, spanNear(values)), settings);
    const message = plan.warnings.join('\n\n');
    if (plan.typed.length + plan.removedIds.length === 0)
      throw new Error(message || 'Those days are already days off.');
    if (
      message &&
      !(await ask({ title: 'Check the times', message, confirmLabel: 'Save anyway', cancelLabel: 'Keep editing' }))
    )
      return;
    if (!(await mayRemove(plan.removedIds))) return;
    const [saved] = await savePlan(database, plan);
    haptic('success');
    showToast(values.type === 'off' ? `${counted(plan.typed.length, 'day')} off saved` : 'Duty saved');
    allowLeaving();
    goBack();
    // The Duty Detail behind the form is for the standby that has ended, or may be for a sector that is gone.
    if (saved && (subject.calledOutFrom || plan.removedIds.length > 0)) router.replace(`/duty/${saved.id}`);
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={daysOff ? `Save ${counted(daysOff, 'day')} off` : 'Save duty'}
          onPress={form.handleSubmit(save, () => haptic('error'))}
        />
      }
    >
      <DutyFields form={form} basis={settings.tz === 'utc' ? 'utc' : 'station'} />
      {preview && daysOff === undefined && (
        <Section label="As it will be saved">
          {toPeriods(preview.typed).map((period) => (
            <PeriodCard key={period.reportAt} period={period} dated />
          ))}
          {preview.warnings.map((warning) => (
            <Notice key={warning} tone="warning" text={warning} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
