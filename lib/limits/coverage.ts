import { counted } from '../text';
import { addDays, dayText, daysBetween, inSpan, spanText, type DateSpan } from '../time';
import { isAllDay, type Period } from './stints';

/** A layover or unprinted days off can leave this many days blank. More than that is a missing roster. */
export const LONGEST_BLANK_DAYS = 7;

function missingHistory(periods: readonly Period[], { from, to }: DateSpan): string[] {
  const [earliest, latest] = [periods[0]?.date, periods.at(-1)?.date];
  if (!earliest || !latest) return ['no duties'];
  const blanks = periods.flatMap(({ date }, index) => {
    const next = periods[index + 1]?.date;
    if (!next || next <= from || date >= to || daysBetween(date, next) - 1 <= LONGEST_BLANK_DAYS) return [];
    return { from: date < from ? from : addDays(date, 1), to: addDays(next, -1) };
  });
  return [
    earliest > from && `no history before ${dayText(earliest, 'dated')}`,
    blanks.length > 0 && `nothing for ${blanks.map(spanText).join(', ')}`,
    latest < to && `nothing after ${dayText(latest, 'dated')}`,
  ].filter((reason) => reason !== false);
}

/** Why a total of duty or block time over the span may be too low. The periods are in order of date. */
export function gapsIn(periods: readonly Period[], span: DateSpan, kind: 'duty' | 'block'): string[] {
  const within = periods.filter(({ date, first }) => inSpan(date, span) && first.type !== 'off');
  const lacking = (what: string, lacks: (period: Period) => boolean) => {
    const count = within.filter(lacks).length;
    return count > 0 ? [`${counted(count, 'duty', 'duties')} with no ${what}`] : [];
  };
  const times =
    kind === 'block'
      ? lacking('arrival time', ({ duties }) => duties.some(({ type, arrAt }) => type === 'flight' && !arrAt))
      : [
          ...lacking('release time', (period) => !isAllDay(period) && !period.last.releaseAt),
          ...lacking('set hours', isAllDay),
        ];
  return [...missingHistory(periods, span), ...times];
}
