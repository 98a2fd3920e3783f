import type { Settings } from '../settings';
import { addDays, addMonths, DAY, MINUTE, monthOf, utcMidnight, type DateKey } from '../time';
import type { FigureName } from './presets';
import { dutyShare, stintsOf, type Period, type Shift } from './stints';
import { datesTouched, dayClock, overlapOf, ruleOf, wholeDays, type Stretch } from './terms';

export interface Total {
  name: FigureName;
  kind: 'duty' | 'block';
  /** "7 days". */
  within: string;
  /** The first day of the window that ends on a date. */
  opens(date: DateKey): DateKey;
}

const days = (count: number) => ({ within: `${count} days`, opens: (date: DateKey) => addDays(date, 1 - count) });

export const TOTALS: Total[] = [
  { name: 'duty7', kind: 'duty', ...days(7) },
  { name: 'duty14', kind: 'duty', ...days(14) },
  { name: 'duty28', kind: 'duty', ...days(28) },
  { name: 'block28', kind: 'block', ...days(28) },
  { name: 'blockYear', kind: 'block', within: 'the calendar year', opens: (date) => `${date.slice(0, 4)}-01-01` },
  { name: 'block12Months', kind: 'block', within: '12 months', opens: (date) => `${addMonths(monthOf(date), -11)}-01` },
];

/** "Duty in 7 days". */
export const totalName = ({ kind, within }: Total): string => `${kind === 'duty' ? 'Duty' : 'Block'} in ${within}`;

/** Time that two duties share is counted once. */
function dutyShifts(periods: readonly Period[]): Shift[] {
  let countedUntil = 0;
  return stintsOf(periods).flatMap(({ shifts }) =>
    shifts.map((shift) => {
      const startAt = Math.max(shift.startAt, countedUntil);
      countedUntil = Math.max(countedUntil, shift.endAt);
      return { ...shift, startAt };
    }),
  );
}

function blockShifts(periods: readonly Period[]): Shift[] {
  return periods.flatMap((period) =>
    period.duties.flatMap(({ type, depAt, arrAt }) =>
      type === 'flight' && depAt && arrAt ? { period, startAt: depAt, endAt: arrAt } : [],
    ),
  );
}

const dayNumber = (date: DateKey) => utcMidnight(date) / DAY;

function ledgerOf(shifts: (Stretch & { period?: Period })[], settings: Settings) {
  const { zone } = dayClock(settings);
  const rule = ruleOf(settings);
  const entries = shifts
    .flatMap(({ period, ...worked }) =>
      datesTouched(worked, zone).map((date, _index, dates) => {
        const length = overlapOf(worked, dates.length > 1 ? wholeDays({ from: date, to: date }, zone) : worked);
        return { period, date, day: dayNumber(date), length: length * (period ? dutyShare(period, rule) : 1) };
      }),
    )
    .filter(({ length }) => length > 0)
    .sort((a, b) => a.day - b.day);

  // The sum before each day, so that any window is one subtraction.
  const firstDay = entries[0]?.day ?? 0;
  const sums: number[] = [];
  let sum = 0;
  for (const { day, length } of entries) {
    while (sums.length <= day - firstDay) sums.push(sum);
    sum += length;
  }
  const sumBefore = (day: number) => sums[Math.max(0, day - firstDay)] ?? sum;

  return {
    entries,
    /** The total in the window that ends with that day. */
    totalOn: ({ opens }: Total, date: DateKey) =>
      Math.round((sumBefore(dayNumber(date) + 1) - sumBefore(dayNumber(opens(date)))) / MINUTE) * MINUTE,
  };
}

/** Duty and block time, split at the base's midnights. Deadheads are duty and not block. */
export function ledgersOf(periods: readonly Period[], settings: Settings, earlierBlock: Stretch[] = []) {
  return {
    duty: ledgerOf(dutyShifts(periods), settings),
    block: ledgerOf([...earlierBlock, ...blockShifts(periods)], settings),
  };
}
