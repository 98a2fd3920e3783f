import { zodResolver } from '@hookform/resolvers/zod';
import { router, useNavigation } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { Button, goBack, Notice, Screen, Section } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { LONGEST_LAYOVER_DAYS, toPeriods } from '@/lib/duty';
import { counted } from '@/lib/text';
import { widenSpan } from '@/lib/time';
import { deletePeriods, dutiesWrittenOn, periodsAround } from '@/services/duties';
import { showToast } from '@/stores/feedback';
import { useSettings } from '@/stores/settings';
import { PeriodCard } from '../PeriodCard';
import { DutyFields } from './DutyFields';
import { planForm, savePlan, type FormSubject } from './plan';
import { confirmDisplaced, confirmLoss, confirmWarnings } from './questions';
import { dutyFormSchema, type DutyValues } from './values';

const spanNear = ({ date, until }: DutyValues) =>
  widenSpan({ from: date, to: until > date ? until : date }, LONGEST_LAYOVER_DAYS);

export function DutyForm({ title, start, subject = {} }: { title: string; start: DutyValues; subject?: FormSubject }) {
  const { database, haptic } = useServices();
  const navigation = useNavigation();
  const settings = useSettings();
  const form = useForm({ defaultValues: start, resolver: zodResolver(dutyFormSchema) });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const { data: complete } = dutyFormSchema.safeParse(useWatch({ control: form.control }));
  const today = useToday();
  const nearby = useLiveQuery(periodsAround, spanNear(complete ?? { ...start, date: start.date || today }));
  const preview = complete && nearby && planForm(complete, subject, nearby, settings);
  const daysOff = complete?.type === 'off' ? preview?.typed.length : undefined;

  async function save(values: DutyValues) {
    const plan = planForm(values, subject, await periodsAround(database, spanNear(values)), settings);
    const message = plan.warnings.join('\n\n');
    if (plan.typed.length + plan.removedIds.length === 0)
      throw new Error(message || 'Those days are already days off.');
    if (message && !(await confirmWarnings(message))) return;
    const writtenOn = await dutiesWrittenOn(database, plan.removedIds);
    const lost = subject.editing?.duties.filter(({ id }) => writtenOn.has(id)) ?? [];
    if (lost.length > 0 && !(await confirmLoss(lost))) return;

    const [saved] = await savePlan(database, plan);
    haptic('success');
    showToast(values.type === 'off' ? `${counted(plan.typed.length, 'day')} off saved` : 'Duty saved');
    allowLeaving();
    const overDetail = navigation.getState()?.routes.at(-2)?.name === 'duty/[id]/index';
    goBack();
    // That Duty Detail is for the standby that has ended, or may be for a sector that is gone.
    if (saved && overDetail && (subject.calledOutFrom || plan.removedIds.length > 0))
      router.replace(`/duty/${saved.id}`);
    if (plan.displaced.length > 0 && (await confirmDisplaced(plan.displaced)))
      showToast(
        `${counted(plan.displaced.length, 'duty', 'duties')} removed`,
        await deletePeriods(database, plan.displaced),
      );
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
