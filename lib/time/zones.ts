import { tz, type MomentZone } from 'moment-timezone';
import { addDays, DAY, MINUTE, utcDate, utcMidnight, type DateKey, type Instant } from './calendar';

export interface PlacedTime {
  at: Instant;
  /** Set when a clock change skips or repeats the wall time, so the instant is a best guess. */
  clockChange?: 'skipped' | 'doubled';
}

const rulesByZone = new Map<string, MomentZone>();

function rulesOf(zone: string): MomentZone {
  const known = rulesByZone.get(zone);
  if (known) return known;
  const rules = tz.zone(zone);
  if (!rules) throw new Error(`Unknown time zone: ${zone}`);
  rulesByZone.set(zone, rules);
  return rules;
}

export const isZone = (zone: string): boolean => tz.zone(zone) !== null;

export const zoneNames = (): string[] => tz.names().filter((name) => name.includes('/') && !name.startsWith('Etc/'));

/** Minutes ahead of UTC. */
export const offsetMinutes = (at: Instant, zone: string): number => 0 - rulesOf(zone).utcOffset(at);

/** What a clock in the zone shows: the date, and minutes since its midnight. */
export function wallTime(at: Instant, zone: string): { date: DateKey; minutes: number } {
  const shifted = at + offsetMinutes(at, zone) * MINUTE;
  return { date: utcDate(shifted), minutes: Math.floor((shifted % DAY) / MINUTE) };
}

/** Every instant that a wall time can mean, earliest first. */
function readingsOf(date: DateKey, minutes: number, zone: string): [PlacedTime, ...PlacedTime[]] {
  const wall = utcMidnight(date) + minutes * MINUTE;
  const byOldOffset = wall - offsetMinutes(wall - DAY, zone) * MINUTE;
  const byNewOffset = wall - offsetMinutes(wall + DAY, zone) * MINUTE;
  if (byOldOffset === byNewOffset) return [{ at: byOldOffset }];
  const [first, second] = [byOldOffset, byNewOffset].filter((at) => at + offsetMinutes(at, zone) * MINUTE === wall);
  // A skipped time is read the earlier way: being early costs nothing.
  if (first === undefined)
    return [
      { at: byNewOffset, clockChange: 'skipped' },
      { at: byOldOffset, clockChange: 'skipped' },
    ];
  if (second === undefined) return [{ at: first }];
  return [
    { at: first, clockChange: 'doubled' },
    { at: second, clockChange: 'doubled' },
  ];
}

export const placeTime = (date: DateKey, minutes: number, zone: string): PlacedTime =>
  readingsOf(date, minutes, zone)[0];

/** The first instant, at or after `earliest`, at which the zone's clocks show this time. */
export function rollForward(earliest: Instant, minutes: number, zone: string): PlacedTime {
  for (let { date } = wallTime(earliest, zone); ; date = addDays(date, 1)) {
    const reading = readingsOf(date, minutes, zone).find(({ at }) => at >= earliest);
    if (reading) return reading;
  }
}
