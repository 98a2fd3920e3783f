import { DAY_OFF, DAY_ON, type BidLine } from '@/lib/bids/line';
import { findLayovers, layoverOver, periodName, showTime, type DisplaySettings, type DutyPeriod } from '@/lib/duty';
import { distinct } from '@/lib/lists';
import { datesIn, type DateKey, type DateSpan } from '@/lib/time';

export interface Clash {
  date: DateKey;
  /** What the schedule already holds. */
  duty: string;
  /** False when the package does not show whether the line works that day. */
  certain: boolean;
}

const isCommitment = ({ first }: DutyPeriod) =>
  first.type !== 'off' || /leave|vac|holiday|LVE|A\/L/i.test(`${first.label} ${first.code}`);

/** The days on which a line works, or may, and the schedule already holds a duty, a layover or leave. */
export function findClashes(
  { days, pattern }: Pick<BidLine, 'days' | 'pattern'>,
  period: DateSpan,
  schedule: DutyPeriod[],
  settings: DisplaySettings,
): Clash[] {
  const layovers = findLayovers(schedule, settings.baseIata);
  const commitments = schedule.filter(isCommitment).map((duty) => ({
    name: periodName(duty),
    from: duty.date,
    to: duty.endAt ? showTime(duty.endAt - 1, null, { ...settings, tz: 'local' }).date : duty.date,
  }));
  // A trip can run on past the period.
  return distinct([...datesIn(period), ...pattern.map(({ date }) => date)]).flatMap((date, index) => {
    const names = commitments
      .filter(({ from, to }) => from === date || (from < date && date <= to))
      .map(({ name }) => name);
    const away = layoverOver(date, layovers);
    const duty = names.join(', ') || (away && `Layover in ${away.iata}`);
    return duty && days[index] !== DAY_OFF ? { date, duty, certain: (days[index] ?? DAY_ON) === DAY_ON } : [];
  });
}
