import { ItemRow, ListCard, Section, Tag, Text } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { fullTimeText, showTime, type DutyPeriod } from '@/lib/duty';
import { lengthText, type Instant } from '@/lib/time';
import { useSettings } from '@/stores/settings';
import { REPORT_LEADS } from './plan';
import { ReminderBanner } from './ReminderBanner';
import { useReminderState } from './sync';

interface ReminderListProps {
  label: string;
  /** Whose clock the times are shown on. */
  iata: string | null;
  alerts: { lead: number; fireAt: Instant }[];
}

/** Reminders, and whether the phone really holds each. */
export function ReminderList({ label, iata, alerts }: ReminderListProps) {
  const settings = useSettings();
  const { scheduled, problem } = useReminderState();
  const now = useNow();
  const rows = alerts.map(({ lead, fireAt }) => {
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
    <Section label={label}>
      <ReminderBanner />
      <ListCard>
        {rows.map(({ lead, fireAt, state }) => (
          <ItemRow
            key={fireAt}
            title={`${lengthText(lead)} before`}
            detail={fullTimeText(showTime(fireAt, iata, settings))}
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

/** A coming duty's two reminders. */
export function ReportReminders({ period: { reportAt, first } }: { period: DutyPeriod }) {
  const now = useNow();
  if (!reportAt || reportAt <= now) return null;
  const alerts = REPORT_LEADS.map((lead) => ({ lead, fireAt: reportAt - lead }));
  return <ReminderList label="Reminders" iata={first.depIata} alerts={alerts} />;
}
