import type { TaughtZones } from '../airports';
import {
  addDays,
  clockText,
  DAY,
  HOUR,
  MINUTE,
  placeTime,
  rollForward,
  type DateKey,
  type Instant,
  type PlacedTime,
} from '../time';
import type { Clock, TimeBasis } from './entry';
import { airportZone, DAY_MINUTES, STEADY_DAYS, steadyMidnight } from './flightTime';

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

/** Reads wall times on one time basis. */
export class Clocks {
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
    const midnight = steadyMidnight(date, zone);
    return midnight === null ? placeTime(date, minutes, zone) : { at: midnight + minutes * MINUTE };
  }

  private firstAfter(earliest: Instant, date: DateKey, minutes: number, zone: string): PlacedTime {
    const at = (steadyMidnight(date, zone) ?? NaN) + minutes * MINUTE;
    const days = Math.ceil((earliest - at) / DAY);
    return Math.abs(days) < STEADY_DAYS - 1
      ? { at: at + days * DAY }
      : rollForward(earliest, minutes % DAY_MINUTES, zone);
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
