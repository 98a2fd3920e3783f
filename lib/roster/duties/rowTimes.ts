import type { SettledDate } from '../dates';
import type { Clock, Entry, PrintedTime } from '../entry';
import { blockMisfit, minutesFrom, roughOffset } from '../flightTime';
import { countOf, isThreeLetters, isTime, opensCell, type Token } from '../tokens';
import type { Role } from '../vocabulary';

export interface RowTime extends Clock {
  token: Token;
  /** From its label or column. */
  role: Role | undefined;
  labelled: boolean;
}

type Times = Pick<Entry, 'report' | 'dep' | 'arr' | 'release' | 'block'> & { warning?: string };

export const SHORTEST_BRIEFING = 15;
export const LONGEST_BRIEFING = 180;
export const LONGEST_DEBRIEF = 60;
/** Stands in on a row whose own date does not exist. Such a row is flagged, so it is never used. */
const NO_DATE = '2000-01-01';

export const isTimeRole = (role: Role | undefined): boolean =>
  role === 'report' || role === 'dep' || role === 'start' || isEnding(role);
export const isEnding = (role: Role | undefined): boolean => role === 'arr' || role === 'end' || role === 'release';
export const isRemark = ({ role }: { role: Role | undefined }): boolean => role === 'ignored' || role === 'words';

/** "730" is a time only where its column has no other. */
function unpaddedTime({ kind, role, text }: Token, tokens: Token[]): PrintedTime | undefined {
  if (kind !== 'number' || !isTimeRole(role) || !/^[1-9][0-5]\d$/.test(text)) return undefined;
  const isSpelledOtherwise = tokens.some((token) => token.time && (token.role === role || /^0|:/.test(token.text)));
  return isSpelledOtherwise ? undefined : { minutes: Number(text[0]) * 60 + Number(text.slice(1)) };
}

/** A row's times, remarks aside. Where some have colons, four digits or a decimal among the words are not. */
export function readTimes(tokens: Token[], dates: SettledDate[]): RowTime[] {
  const hasColons = tokens.some(
    (token) => token.kind === 'time' && token.text.includes(':') && !isRemark(token) && token.role !== 'block',
  );
  const compact =
    !hasColons || countOf(tokens, ({ kind, time }) => kind === 'number' && time) > countOf(tokens, isTime);
  const times: RowTime[] = [];
  let label: Role | undefined;
  for (const token of tokens) {
    const { kind } = token;
    const time = token.time ?? unpaddedTime(token, tokens);
    // A hotel's name in a cell of its own says nothing about the next cell.
    if (label === 'ignored' && opensCell(token) && token.role !== undefined) label = undefined;
    if (kind === 'label')
      label = isRemark(token) && token.names !== 'report' && token.names !== 'release' ? undefined : token.names;
    if (!time) continue;
    const role =
      label ?? (isTimeRole(token.role) || token.role === 'block' || isRemark(token) ? token.role : undefined);
    const { minutes, dayMark, signLost, basis } = time;
    if (!isRemark({ role }) && (role || compact || (kind === 'time' && token.text[token.text.length - 3] !== '.')))
      times.push({
        minutes,
        dayMark,
        signLost,
        basis,
        date: dates[token.day]?.date ?? NO_DATE,
        twin: undefined,
        token,
        role,
        labelled: label !== undefined,
      });
    label = undefined;
  }
  // A row that says only "Report" has no other kind of time, whichever columns they stand in.
  const words =
    tokens.length > 7 || !tokens.some(({ names }) => names) || countOf(tokens, isThreeLetters) > 1
      ? []
      : tokens.filter((token) => !token.time && !isThreeLetters(token) && !isRemark(token));
  const only = words.length === 1 ? words[0]?.names : undefined;
  return only === 'report' || only === 'release'
    ? times.map((time) => (time.token.before.includes('-') ? time : { ...time, role: only, labelled: true }))
    : times;
}

/** Where local time and UTC stand side by side, keeps the first of each pair, with the other as its twin. */
export function pairTwins(times: RowTime[]): RowTime[] {
  const utc = times.filter(({ basis }) => basis === 'utc');
  const local = utc.length > 0 ? times.filter(({ basis, role }) => basis !== 'utc' && role !== 'block') : [];
  if (local.length === 0) return times;
  const twins = new Map<RowTime, RowTime>();
  utc.forEach((time, index) => {
    const at = times.indexOf(time);
    const candidates = time.role
      ? local
      : utc.length === local.length
        ? [local[index]]
        : [times[at - 1], times[at + 1]];
    const twin =
      candidates.find((other) => other && !twins.has(other) && (!time.role || other.role === time.role)) ??
      (time.labelled && !times[at + 1]?.role && local.find((other) => other === times[at + 1]));
    if (twin) twins.set(time, twin).set(twin, time);
  });
  const onClock = (time: RowTime) => ({ ...time, basis: time.basis ?? 'station' });
  return times.flatMap((time, index) => {
    const twin = twins.get(time);
    return !twin ? time : times.indexOf(twin) < index ? [] : { ...onClock(time), twin: onClock(twin) };
  });
}

/** Whether two wall times fit a sector, on whichever clock suits them best. */
function fits(dep: Clock | undefined, arr: Clock | undefined, from = '', to = ''): boolean {
  if (!dep || !arr) return false;
  const zoneGap = roughOffset(to, dep.date) - roughOffset(from, dep.date);
  return [0, zoneGap].some((gap) => blockMisfit(from, to, minutesFrom(dep.minutes + gap, arr.minutes)) <= 1);
}

/** Which of three unnamed times could be the departure: the second, after a report, or the first, before a release. */
function possibleDepartures(times: Clock[], from?: string, to?: string): number[] {
  const [first = 0, second = 0, third = 0] = times.map(({ minutes }) => minutes);
  const starts = [1, 0].filter((start) =>
    start === 1 ? minutesFrom(first, second) <= LONGEST_BRIEFING : minutesFrom(second, third) <= LONGEST_DEBRIEF,
  );
  return starts.length > 1 ? starts.filter((start) => fits(times[start], times[start + 1], from, to)) : starts;
}

function byRole(times: RowTime[]) {
  const named: Partial<Record<Role, RowTime>> = {};
  const open: RowTime[] = [];
  for (const time of pairTwins(times)) {
    if (time.role && !named[time.role]) named[time.role] = time;
    else if (time.role !== 'block' && !isRemark(time.token)) open.push(time);
  }
  return { named, open };
}

const UNCLEAR = 'The row does not say which time is which.';

/** Named times keep their names. The rest are read in order: report, departure, arrival, release. */
export function sectorTimes(times: RowTime[], from?: string, to?: string): Times {
  const { named, open } = byRole(times);
  const block = named.block?.minutes;
  const hasOwnPair = !(named.start && named.end) && countOf(open, ({ role }) => !role) >= 2;
  const report = named.report ?? (named.dep || hasOwnPair ? named.start : undefined);
  const release = named.release ?? (named.arr || hasOwnPair ? named.end : undefined);
  const dep = named.dep ?? (hasOwnPair ? undefined : named.start);
  const arr = named.arr ?? (hasOwnPair ? undefined : named.end);
  if (dep || arr || report || open.length <= 2) {
    const times = { report, dep: dep ?? open.shift(), arr: arr ?? open.shift(), release, block };
    // Actual times may stand beside the scheduled ones.
    const isSecondPair =
      open.every(({ role }) => role) && countOf(open, ({ role }) => isEnding(role)) * 2 === open.length;
    return !isSecondPair && !(report && dep && arr && open.every(({ role }) => !role))
      ? { ...times, warning: UNCLEAR }
      : times;
  }
  const starts = open.length > 3 || release ? [1] : possibleDepartures(open, from, to);
  const [start = 1] = starts;
  return {
    report: open[start - 1],
    dep: open[start],
    arr: open[start + 1],
    release: release ?? open[start + 2],
    block,
    warning: starts.length !== 1 || open.length > 4 ? UNCLEAR : undefined,
  };
}

/** A ground duty runs from its report, or else its first time, to its release, or else its last. */
export function groundTimes(times: RowTime[]): Times {
  const [first, second, third] = times;
  if (times.length < 4 && !isTimeRole(third?.role) && second?.token.before.includes('-'))
    return { report: first, release: second };
  const { named, open } = byRole(times);
  const start = named.start ?? named.dep ?? (named.report && open.length < 2 ? undefined : open.shift());
  return {
    report: named.report ?? start,
    release: named.release ?? named.end ?? named.arr ?? open.at(open.length === 3 ? -1 : 0),
  };
}
