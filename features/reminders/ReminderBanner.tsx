import { Button, Notice } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useReminderState } from './sync';

/** Says so whenever reminders will not fire. */
export function ReminderBanner() {
  const { reminders } = useServices();
  const problem = useReminderState((state) => state.problem);
  if (problem === 'failed')
    return (
      <Notice
        tone="warning"
        title="Some reminders aren’t set"
        text="The phone didn’t accept them. Reopen Crosscheck to try again, and set an alarm meanwhile."
      />
    );
  return (
    problem === 'denied' && (
      <Notice
        tone="warning"
        icon="bell-slash"
        title="Reminders are off"
        text="Allow notifications for Crosscheck in your phone’s settings to be reminded before report time. The countdown works either way."
      >
        <Button small kind="solid" label="Open settings" onPress={reminders.openSystemSettings} />
      </Notice>
    )
  );
}
