import { router } from 'expo-router';
import { Button, Column, Figures, IconTile, Notice, Screen, Text } from '@/components/ui';
import { ReminderBanner } from '@/features/reminders';
import { counted } from '@/lib/text';
import { monthText, type MonthKey } from '@/lib/time';
import type { ImportPlan } from './plan';
import { changeCount } from './store';
import { UndoImportButton } from './UndoImportButton';

export function ImportDone({
  month,
  plan,
  leftOut,
  onUndone,
}: {
  month: MonthKey;
  plan: ImportPlan;
  leftOut: number;
  onUndone(): void;
}) {
  const changedAnything = changeCount(plan) > 0;
  return (
    <Screen
      kind="bare"
      footer={
        <>
          <Button label="Done" onPress={() => router.dismissTo('/')} />
          <Button
            kind="outline"
            label="View schedule"
            onPress={() => router.dismissTo({ pathname: '/schedule', params: { month } })}
          />
          {changedAnything && <UndoImportButton onUndone={onUndone} />}
        </>
      }
    >
      <Column grow gap={20} style={{ justifyContent: 'center' }}>
        <IconTile icon="check" tone="lime" size={88} round />
        <Text variant="title" role="heading">
          {monthText(month)} {changedAnything ? 'is in your schedule' : 'was already up to date'}
        </Text>
        <Figures
          figures={[
            { label: 'Added', value: plan.added.length },
            { label: 'Changed', value: plan.changed.length },
            { label: 'Removed', value: plan.removed.length },
          ]}
        />
        {leftOut > 0 && (
          <Notice
            tone="warning"
            text={`${counted(leftOut, 'flagged row was', 'flagged rows were')} left out, with no reminders. Add any that you need yourself.`}
          />
        )}
        <ReminderBanner />
      </Column>
    </Screen>
  );
}
