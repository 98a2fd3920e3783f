import { groupBy } from '../lists';
import type { Settings } from '../settings';
import { addDays, lengthText, type DateSpan } from '../time';
import { LONGEST_BLANK_DAYS } from './coverage';
import { recoveriesOf } from './recovery';
import { restsOf, restText } from './rest';
import { flies, type Period } from './stints';
import { lengthOfHours, ruleOf, type Stretch } from './terms';
import { ledgersOf, TOTALS, type Total } from './totals';

/** A short rest or an exceeded limit. */
export interface Finding {
  title: string;
  figures: string;
  rule: string;
}

type Found = Finding & { period: Period };

/** A roster date and the base's date can be two days apart across the date line, and a duty can run into a third. */
const DATE_SLACK = 3;
const RECOVERY_HISTORY_DAYS = 28;

export const limitedTotals = (settings: Settings): Total[] =>
  TOTALS.filter(({ name }) => ruleOf(settings).figures[name]);

/** The dates whose duties bear on the rest before those in the span. */
export const restReach = ({ from, to }: DateSpan): DateSpan => ({
  from: addDays(from, -LONGEST_BLANK_DAYS - DATE_SLACK),
  to: addDays(to, DATE_SLACK),
});

/** The dates whose duties bear on the findings in the span. Only a yearly total reaches back a year. */
export function findingsReach(span: DateSpan, settings: Settings, totals = limitedTotals(settings)): DateSpan {
  const recoveryFrom = addDays(span.from, ruleOf(settings).figures.recovery ? -RECOVERY_HISTORY_DAYS : 0);
  const [from = span.from] = [
    recoveryFrom,
    ...totals.map(({ opens }) => opens(addDays(span.from, -DATE_SLACK))),
  ].sort();
  return restReach({ ...span, from });
}

function shortRests(periods: readonly Period[], settings: Settings): Found[] {
  return [...restsOf(periods, settings)]
    .filter(([, { verdict }]) => verdict === 'short')
    .map(([period, rest]) => ({ period, title: 'Short rest', figures: restText(rest), rule: rest.rule }));
}

function longPeriods(periods: readonly Period[], settings: Settings): Found[] {
  const { name, figures } = ruleOf(settings);
  const limit = lengthOfHours(figures.longestPeriod ?? Infinity);
  return periods.flatMap((period) => {
    const length = period.reportAt && period.endAt && flies(period) ? period.endAt - period.reportAt : 0;
    if (length <= limit) return [];
    const text = `${lengthText(length)} in one period, limit ${lengthText(limit)}`;
    return { period, title: 'Long duty', figures: text, rule: `${name}, unless there is extra crew` };
  });
}

/** Marks each period that adds to a total on a day when it is over its limit. */
function exceededTotals(periods: readonly Period[], settings: Settings, earlierBlock: Stretch[]): Found[] {
  const totals = limitedTotals(settings);
  if (totals.length === 0) return [];
  const { name, figures } = ruleOf(settings);
  const ledgers = ledgersOf(periods, settings, earlierBlock);
  return totals.flatMap((total) => {
    const { entries, totalOn } = ledgers[total.kind];
    const limit = lengthOfHours(figures[total.name] ?? Infinity);
    return [...groupBy(entries, ({ period }) => period)].flatMap(([period, days]) => {
      if (!period) return [];
      const highest = Math.max(...days.map(({ date }) => totalOn(total, date)));
      if (highest <= limit) return [];
      const text = `${lengthText(highest)} in ${total.within}, limit ${lengthText(limit)}`;
      return { period, title: `Over the ${total.kind} limit`, figures: text, rule: name };
    });
  });
}

/**
 * Only what the known times prove. A period with nothing to report is not in the map. Flights before the first period
 * can be given as bare block times, which is all that the yearly totals need.
 */
export function findingsOf(
  periods: readonly Period[],
  settings: Settings,
  earlierBlock: Stretch[] = [],
): Map<Period, Finding[]> {
  const missedRecoveries = recoveriesOf(periods, settings)
    .filter(({ margin }) => margin < 0)
    .map((recovery) => ({ ...recovery, title: 'Recovery rest overdue' }));
  const found = [shortRests, longPeriods, exceededTotals].flatMap((check) => check(periods, settings, earlierBlock));
  return groupBy([...found, ...missedRecoveries], ({ period }) => period);
}
