import { zoneOf, type TaughtZones } from '../airports';
import { clockText, dayText, daysBetween, signedText, wallTime, type DateKey, type Instant } from '../time';

export interface DisplaySettings {
  tz: 'local' | 'utc';
  baseIata: string;
  airportZones: TaughtZones;
}

export interface ShownTime {
  date: DateKey;
  /** "08:05". */
  clock: string;
  /** "LGW time" or "UTC". */
  zoneLabel: string;
}

/** An instant on the clock of the airport where it happens, or in UTC. The label always names the clock used. */
export function showTime(at: Instant, iata: string | null, settings: DisplaySettings): ShownTime {
  const airport = iata ?? settings.baseIata;
  const zone = settings.tz === 'local' ? zoneOf(airport, settings.airportZones) : undefined;
  const { date, minutes } = wallTime(at, zone ?? 'UTC');
  return { date, clock: clockText(minutes), zoneLabel: zone ? `${airport} time` : 'UTC' };
}

/** "+1" when the time falls on the day after `date`. */
export const dayMark = (time: ShownTime, date: DateKey): string => signedText(daysBetween(date, time.date));

/** "06:15 +1". */
export const markedClock = (time: ShownTime, date: DateKey): string => `${time.clock} ${dayMark(time, date)}`.trim();

/** "Mon 1 Mar, 08:10 LGW time". */
export const fullTimeText = ({ date, clock, zoneLabel }: ShownTime): string =>
  `${dayText(date)}, ${clock} ${zoneLabel}`;
