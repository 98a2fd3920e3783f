import { ItemRow, ListCard, Section, Tag, Text } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { fullTimeText, showTime, type DutyPeriod } from '@/lib/duty';
import { lengthText } from '@/lib/time';
import { useSettings } from '@/stores/settings';
import { REPORT_LEADS } from './plan';
import { ReminderBanner } from './ReminderBanner';
import { useReminderState } from './sync';

/** A coming duty's two reminders, and whether the phone really holds each. */
export function ReportReminders({ period: { reportAt, first } }: { period: DutyPeriod }) {
  const settings = useSettings();
  const { scheduled, problem } = useReminderState();
  const now = useNow();
  if (!reportAt || reportAt <= now) return null;

  const rows = REPORT_LEADS.map((lead) => {
    const fireAt = reportAt - lead;
    const state =
      fireAt <= now
        ? 'Passed'
        : scheduled.some((alert) => alert.fireAt === fireAt)
          ? 'Scheduled'
          : problem
            ? 'Not set'
            : 'Waiting';
    return { lead, fireAt, state };
  });
  return (
    <Section label="Reminders">
      <ReminderBanner />
      <ListCard>
        {rows.map(({ lead, fireAt, state }) => (
          <ItemRow
            key={lead}
            title={`${lengthText(lead)} before`}
            detail={fullTimeText(showTime(fireAt, first.depIata, settings))}
          >
            <Tag label={state} tone={state === 'Scheduled' ? 'good' : state === 'Not set' ? 'warning' : 'plain'} />
          </ItemRow>
        ))}
      </ListCard>
      <Text variant="support" colour="soft">
        {rows.some(({ state }) => state === 'Waiting') &&
          'A phone holds only the nearest reminders. These are set when you open Crosscheck closer to the day. '}
        A reminder isn’t an alarm clock: silent mode mutes it.
      </Text>
    </Section>
  );
}
