import { findAirport } from '../airports';
import { offsetMinutes, utcMidnight } from '../time';
import type { SettledDate } from './dates';
import type { Clock, Entry } from './entry';
import { blockMisfit } from './flightTime';
import type { DayToken } from './shapes/shape';
import type { Role } from './vocabulary';

export interface RowTime extends Clock {
  /** From its label or column. */
  role?: Role;
}

type Times = Pick<Entry, 'report' | 'dep' | 'arr' | 'release'> & { warning?: string };

const DAY_MINUTES = 24 * 60;
const LONGEST_BRIEFING = 180;
const LONGEST_DEBRIEF = 60;
/** Stands in on a row whose own date does not exist. Such a row is flagged, so it is never used. */
const NO_DATE = '2000-01-01';

/** A row's times. Where some have colons, four digits among the words are not one of them. */
export function readTimes(tokens: DayToken[], dates: SettledDate[]): RowTime[] {
  const hasColons = tokens.some(({ time, text }) => time && text.includes(':'));
  let label: Role | undefined;
  return tokens.flatMap(({ kind, text, time, role: ownRole, day }) => {
    if (kind === 'label') label = ownRole;
    if (!time) return [];
    const role = label ?? (ownRole === 'duty' ? undefined : ownRole);
    label = undefined;
    if (role === 'ignored' || role === 'words' || (hasColons && !role && !text.includes(':'))) return [];
    return { ...time, role, date: dates[day]?.date ?? NO_DATE };
  });
}

/** How badly two wall times fit a sector, on whichever clock suits them best. */
function pairMisfit(dep: Clock | undefined, arr: Clock | undefined, from = '', to = ''): number {
  const [origin, destination] = [findAirport(from), findAirport(to)];
  if (!dep || !arr || !origin || !destination) return Infinity;
  const noon = utcMidnight(dep.date);
  const zoneGap = offsetMinutes(noon, destination.zone) - offsetMinutes(noon, origin.zone);
  return Math.min(
    ...[0, zoneGap].map((gap) =>
      blockMisfit(from, to, (arr.minutes - dep.minutes - gap + 2 * DAY_MINUTES) % DAY_MINUTES),
    ),
  );
}

/** Which of three unnamed times could be the departure: the second, after a report, or the first, before a release. */
function possibleDepartures(times: Clock[], from?: string, to?: string): number[] {
  const [first = 0, second = 0, third = 0] = times.map(({ minutes }) => minutes);
  const between = (earlier: number, later: number) => (later - earlier + DAY_MINUTES) % DAY_MINUTES;
  const starts = [1, 0].filter((start) =>
    start === 1 ? between(first, second) <= LONGEST_BRIEFING : between(second, third) <= LONGEST_DEBRIEF,
  );
  return starts.length > 1
    ? starts.filter((start) => pairMisfit(times[start], times[start + 1], from, to) <= 1)
    : starts;
}

/** Named times keep their names. The rest are read in order: report, departure, arrival, release. */
export function sectorTimes(times: RowTime[], from?: string, to?: string): Times {
  const named = (role: Role) => times.filter((time) => time.role === role);
  const [[report], [release], [dep, secondDep], [arr]] = [
    named('report'),
    named('release'),
    named('dep'),
    named('arr'),
  ];
  const open = times.filter(({ role }) => !role);
  if (dep || arr) return { report, release, dep: dep ?? open.shift(), arr: arr ?? secondDep ?? open.shift() };
  if (report || open.length <= 2) return { report, dep: open[0], arr: open[1], release };

  const starts = open.length > 3 || release ? [1] : possibleDepartures(open, from, to);
  const [start = 1] = starts;
  return {
    report: open[start - 1],
    dep: open[start],
    arr: open[start + 1],
    release: release ?? open[start + 2],
    warning: starts.length !== 1 || open.length > 4 ? 'The row does not say which time is which.' : undefined,
  };
}

/** A ground duty runs from its report, or else its first time, to its release, or else its last. */
export function groundTimes(times: RowTime[]): Times {
  const report =
    times.find(({ role }) => role === 'report') ?? times.find(({ role }) => role !== 'release' && role !== 'arr');
  const others = times.filter((time) => time !== report);
  const release =
    others.find(({ role }) => role === 'release') ?? others.find(({ role }) => role === 'arr') ?? others[0];
  return { report, release };
}
