import { serveOneCity, zoneOf } from '../airports';
import { isOnCall, periodName } from '../duty';
import { lowest, sumOf } from '../lists';
import type { Settings } from '../settings';
import { addDays, DAY, lengthText, MINUTE, offsetMinutes, type DateKey } from '../time';
import { LONGEST_BLANK_DAYS } from './coverage';
import { dutyShare, isAllDay, lastStop, stintsOf, type Period, type Stint } from './stints';
import { dayClock, lengthOfHours, overlapOf, ruleOf, wholeDays, type Stretch } from './terms';

export interface Rest {
  verdict: 'enough' | 'short' | 'unknown';
  /** Null when there is nothing to measure from. */
  length: number | null;
  needed: number;
  /** The rule that asks for that much. */
  rule: string;
  /** Why the real rest may be less than `length`. */
  doubt?: string;
  /** Set when the rest ended before this duty's own report time. */
  note?: string;
}

/** Between the clocks where a stint starts and ends. Auckland and Honolulu are one hour apart, not 23. */
function timeDifference({ first, last }: Stint, { baseIata, airportZones }: Settings): number {
  const [from, to] = [first.period.first.depIata, lastStop(last.period)].map((iata) =>
    zoneOf(iata ?? baseIata, airportZones),
  );
  // With a zone unknown, the longer rest applies.
  if (!from || !to) return Infinity;
  const apart = (Math.abs(offsetMinutes(last.endAt, to) - offsetMinutes(last.endAt, from)) * MINUTE) % DAY;
  return Math.min(apart, DAY - apart);
}

function restNeeded(before: Stint | undefined, next: Period, settings: Settings): Pick<Rest, 'needed' | 'rule'> {
  const rule = ruleOf(settings);
  const { figures } = rule;
  const place = (before ? lastStop(before.last.period) : next.first.depIata) ?? settings.baseIata;
  const away = !serveOneCity(place, settings.baseIata);
  const need = (needed: number, when: string) => ({
    needed,
    rule: settings.restRule === 'hours' ? rule.name : `${rule.name} rest ${when}`,
  });
  const usual = away
    ? need(lengthOfHours(figures.restAway), 'away from base')
    : need(lengthOfHours(figures.restAtBase), 'at base');
  if (!before) return usual;

  const needs = [usual];
  const minutes = sumOf(
    before.shifts,
    ({ period, startAt, endAt }) => ((endAt - startAt) / MINUTE) * dutyShare(period, rule),
  );
  const worked = Math.round(minutes) * MINUTE;
  if (rule.restMatchesDuty) needs.push(need(worked, 'as long as the duty before it'));
  if (figures.longDuty && figures.restAfterLongDuty && worked > lengthOfHours(figures.longDuty))
    needs.push(need(lengthOfHours(figures.restAfterLongDuty), `after a duty of over ${figures.longDuty} h`));
  const crossed = figures.timeDifference && timeDifference(before, settings) >= lengthOfHours(figures.timeDifference);
  if (away && crossed && figures.restAfterCrossing)
    needs.push(
      need(lengthOfHours(figures.restAfterCrossing), `after ${figures.timeDifference} h or more of time difference`),
    );
  return lowest(needs, ({ needed }) => -needed) ?? usual;
}

function restBetween(before: Stint | undefined, { first }: Stint, allDays: Stretch[], settings: Settings): Rest {
  const need = restNeeded(before, first.period, settings);
  if (!before)
    return { ...need, verdict: 'unknown', length: null, doubt: 'The duty before this one isn’t in the app.' };

  const length = Math.max(0, first.startAt - before.last.endAt);
  const allDayWithin = (time: number) =>
    allDays.some((day) => overlapOf(day, { startAt: first.startAt - time, endAt: first.startAt }) > 0);
  const released = before.last.period.last.releaseAt !== null;
  // No release comes a whole day after the last known time.
  const certain = !allDayWithin(need.needed) && (released || length >= need.needed + DAY);
  return {
    ...need,
    length,
    verdict: length < need.needed ? 'short' : certain ? 'enough' : 'unknown',
    ...(!released && { doubt: 'The duty before has no release time.' }),
    ...(allDayWithin(length) && { doubt: 'An all-day duty comes before this one.' }),
  };
}

function followsBlankDays(date: DateKey, knownDates: Set<DateKey>): boolean {
  for (let back = 1; back <= LONGEST_BLANK_DAYS + 1; back++) if (knownDates.has(addDays(date, -back))) return false;
  return true;
}

/** The rest before each period but a day off. */
export function restsOf(periods: readonly Period[], settings: Settings): Map<Period, Rest> {
  const rests = new Map<Period, Rest>();
  const untimed = periods.filter(isAllDay);
  for (const period of untimed) {
    const need = restNeeded(undefined, period, settings);
    rests.set(period, { ...need, verdict: 'unknown', length: null, doubt: 'This duty has no set hours.' });
  }

  const allDays = untimed.map(({ date }) => wholeDays({ from: date, to: date }, dayClock(settings).zone));
  const knownDates = new Set(periods.map(({ date }) => date));
  let before: Stint | undefined;
  for (const stint of stintsOf(periods)) {
    const { period: opener, startAt } = stint.first;
    const longAgo = before && startAt - before.last.endAt > LONGEST_BLANK_DAYS * DAY;
    if (longAgo && followsBlankDays(opener.date, knownDates)) before = undefined;
    const rest = restBetween(before, stint, allDays, settings);
    const note = `This is the rest before ${isOnCall(opener) ? `the ${opener.first.type}` : periodName(opener)}.`;
    for (const { period } of stint.shifts) rests.set(period, period === opener ? rest : { ...rest, note });
    if (!before || stint.last.endAt > before.last.endAt) before = stint;
  }
  return rests;
}

/** "11 h 15 rest, 12 h needed". */
export function restText({ length, needed, doubt }: Rest): string {
  const had = length === null ? 'Rest unknown' : `${doubt ? 'At most ' : ''}${lengthText(length)} rest`;
  return `${had}, ${lengthText(needed)} needed`;
}
