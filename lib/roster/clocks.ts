import type { TaughtZones } from '../airports';
import {
  addDays,
  clockText,
  DAY,
  HOUR,
  MINUTE,
  offsetMinutes,
  placeTime,
  rollForward,
  utcMidnight,
  type DateKey,
  type Instant,
  type PlacedTime,
} from '../time';
import type { Clock, TimeBasis } from './entry';
import { airportZone, DAY_MINUTES } from './flightTime';

export interface TimeSettings {
  baseIata: string;
  reportOffsetMin: number;
  airportZones: TaughtZones;
}

/** An instant, and the roster date that its time was printed under. */
export interface Moment {
  at: Instant;
  date: DateKey;
  /** It is not on that date, nor on the one that a day mark gives. */
  rolled?: boolean;
}

const FORTNIGHT = 14 * DAY;
/** This far from any clock change, days can simply be added. */
const STEADY_DAYS = 4;

/** Reads wall times on one time basis. */
export class Clocks {
  private readonly midnights = new Map<DateKey, Instant>();
  /** Each zone's offset by fortnight; null around a clock change. A roster asks for the same few many times over. */
  private readonly offsets = new Map<string, Map<number, number | null>>();

  constructor(
    private readonly basis: TimeBasis,
    private readonly settings: TimeSettings,
  ) {}

  zoneAt(iata: string): string | undefined {
    return airportZone(iata) ?? this.settings.airportZones[iata];
  }

  /** Of local time and UTC side by side, the one that the roster's dates go by. */
  leading(clock: Clock): Clock {
    return clock.twin?.basis === this.basis ? { ...clock.twin, twin: clock } : clock;
  }

  /** A printed date or day mark wins. Otherwise the time is the first one at or after the event before it. */
  place(printed: Clock, iata: string | null | undefined, after?: Moment, warnings?: string[]): Moment {
    const clock = this.leading(printed);
    const { date, minutes, dayMark, twin } = clock;
    const { airport, zone } = this.zoneOf(clock, iata);
    const asPrinted = this.placeIn(dayMark ? addDays(date, dayMark) : date, minutes, zone);
    const wait = after ? asPrinted.at - after.at : 0;
    const stands =
      !asPrinted.clockChange && ((dayMark !== undefined && !clock.signLost) || (wait >= 0 && wait < DAY - HOUR));
    const rolled = after && !stands ? this.firstAfter(after.at, date, minutes, zone) : asPrinted;
    const { at, clockChange } = after && date > after.date && asPrinted.at > rolled.at ? asPrinted : rolled;
    if (clockChange)
      warnings?.push(
        `The clocks change at ${airport}, so ${clockText(minutes)} ${clockChange === 'skipped' ? 'does not exist' : 'happens twice'} that night.`,
      );
    else if (warnings && twin && rollForward(at, twin.minutes % DAY_MINUTES, this.zoneOf(twin, iata).zone).at !== at)
      warnings.push(`The local and UTC times ${clockText(minutes)} and ${clockText(twin.minutes)} do not agree.`);
    return { at, date, rolled: at !== asPrinted.at };
  }

  private placeIn(date: DateKey, minutes: number, zone: string): PlacedTime {
    const midnight = this.steadyMidnight(date, zone);
    return midnight === null ? placeTime(date, minutes, zone) : { at: midnight + minutes * MINUTE };
  }

  private firstAfter(earliest: Instant, date: DateKey, minutes: number, zone: string): PlacedTime {
    const at = (this.steadyMidnight(date, zone) ?? NaN) + minutes * MINUTE;
    const days = Math.ceil((earliest - at) / DAY);
    return Math.abs(days) < STEADY_DAYS - 1
      ? { at: at + days * DAY }
      : rollForward(earliest, minutes % DAY_MINUTES, zone);
  }

  private steadyMidnight(date: DateKey, zone: string): Instant | null {
    let midnight = this.midnights.get(date);
    if (midnight === undefined) this.midnights.set(date, (midnight = utcMidnight(date)));
    const fortnight = Math.floor(midnight / FORTNIGHT);
    const offsets = this.offsets.get(zone) ?? new Map<number, number | null>();
    let offset = offsets.get(fortnight);
    if (offset === undefined) {
      const before = offsetMinutes(fortnight * FORTNIGHT - STEADY_DAYS * DAY, zone);
      offset = before === offsetMinutes((fortnight + 1) * FORTNIGHT + STEADY_DAYS * DAY, zone) ? before : null;
      this.offsets.set(zone, offsets.set(fortnight, offset));
    }
    return offset === null ? null : midnight - offset * MINUTE;
  }

  private zoneOf(clock: Clock, iata: string | null | undefined) {
    // "L" says only that a time is not UTC.
    const basis = clock.basis === 'station' && this.basis === 'base' ? 'base' : (clock.basis ?? this.basis);
    const airport = (basis === 'station' && iata) || this.settings.baseIata;
    const zone = basis === 'utc' ? 'UTC' : this.zoneAt(airport);
    if (!zone) throw new Error(`The time zone of ${airport} is unknown.`);
    return { airport, zone };
  }
}
