import { create } from 'zustand';
import { createQueue } from '@/lib/queue';
import type { Services } from '@/services';
import type { ScheduledAlert } from '@/services/reminders';
import { useSettings } from '@/stores/settings';
import { planAlerts, type AlertSource } from './plan';

interface ReminderState {
  /** What the phone holds. */
  scheduled: ScheduledAlert[];
  problem?: 'denied' | 'failed';
}

export const useReminderState = create<ReminderState>(() => ({ scheduled: [] }));

/** Returns a function that makes the phone's alerts match the stored duties. Calls run one at a time. */
export function createReminderSync(
  { database, reminders }: Pick<Services, 'database' | 'reminders'>,
  sources: AlertSource[],
) {
  const enqueue = createQueue();
  let applied: string | undefined;
  let asked = false;

  async function reschedule(evenIfUnchanged: boolean): Promise<void> {
    const alerts = await planAlerts(sources, database, Date.now(), useSettings.getState());
    const plan = JSON.stringify(alerts);
    if (plan === applied && !evenIfUnchanged) return;
    applied = undefined;

    let permission = await reminders.permission();
    if (permission === 'unasked' && alerts.length > 0 && !asked) {
      asked = true;
      permission = await reminders.askPermission();
    }
    await reminders.cancelAll();
    const wanted = permission === 'granted' ? alerts.filter(({ fireAt }) => fireAt > Date.now()) : [];
    const results = await Promise.allSettled(
      wanted.map(({ dutyId, fireAt, ...text }) => reminders.schedule(dutyId, [fireAt], text)),
    );
    const failed = results.some(({ status }) => status === 'rejected');
    const denied = permission === 'denied' || (permission === 'unasked' && asked);
    useReminderState.setState({
      scheduled: await reminders.scheduled(),
      problem: denied ? 'denied' : failed ? 'failed' : undefined,
    });
    if (!failed) applied = plan;
  }

  return ({ evenIfUnchanged = false } = {}) =>
    enqueue(() => reschedule(evenIfUnchanged)).catch(() => useReminderState.setState({ problem: 'failed' }));
}
