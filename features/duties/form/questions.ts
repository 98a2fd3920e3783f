import { dutyName, periodName, type Duty, type DutyPeriod } from '@/lib/duty';
import { dotted } from '@/lib/text';
import { dayText } from '@/lib/time';
import { ask } from '@/stores/feedback';

export const confirmWarnings = (message: string) =>
  ask({ title: 'Check the times', message, confirmLabel: 'Save anyway', cancelLabel: 'Keep editing' });

export const confirmLoss = (writtenOn: Duty[]) =>
  ask({
    title: 'Delete what you wrote?',
    message: `This removes ${writtenOn.map(dutyName).join(' and ')}, with any notes, briefing, hotel and pickup that you saved there.`,
    confirmLabel: 'Delete and save',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

export function confirmDisplaced(displaced: DutyPeriod[]) {
  const [these, them] = displaced.length > 1 ? ['these', 'them'] : ['this', 'it'];
  const list = displaced.map((period) => dotted(dayText(period.date), periodName(period))).join('\n');
  return ask({
    title: `Does your trip replace ${these}?`,
    message: `${list}\n\nYou’ll be away then. Remove ${them}, so that your countdown and reminders follow the trip.`,
    confirmLabel: `Remove ${them}`,
    cancelLabel: `Keep ${them}`,
  });
}
