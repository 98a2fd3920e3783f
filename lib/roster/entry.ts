import type { DutyFacts, DutyType } from '../duty';
import type { DateKey } from '../time';

/** Whose clock a roster's times are on. A tie between readings goes to the earlier one. */
export const TIME_BASES = ['station', 'utc', 'base'] as const;
export type TimeBasis = (typeof TIME_BASES)[number];

export interface PrintedTime {
  minutes: number;
  /** Days after the row's date. */
  dayMark?: number;
  /** Some fonts lose the sign of a raised day mark. */
  signLost?: boolean;
  /** From a Z or L suffix, or from its column's heading. */
  basis?: TimeBasis;
}

/** A wall time, with the date of the row or column that it stands in. */
export interface Clock extends PrintedTime {
  date: DateKey;
  /** The same moment on another clock, where local time and UTC stand side by side. */
  twin?: Clock;
}

/** One thing that a roster says, still in wall times: a duty, or a report or release on a row of its own. */
export interface Entry {
  type: DutyType | 'marker';
  /** Null when the printed date does not exist. */
  date: DateKey | null;
  /** The source text. */
  text: string;
  code?: string;
  label?: string;
  /** The type is a cautious guess, because nothing explains the code. */
  unknownCode?: boolean;
  flightNo?: string;
  from?: string;
  to?: string;
  report?: Clock;
  dep?: Clock;
  arr?: Clock;
  release?: Clock;
  /** The block time printed on its row, in minutes. */
  block?: number;
  /** It takes its date from a row above. */
  undated?: boolean;
  warnings: string[];
  /** Why the entry cannot be imported. */
  error?: string;
}

export const UNPRINTED_DAY = 'The roster does not print which day this duty is on.';

export interface ReadDuty extends DutyFacts {
  /** Reasons to check it against the roster. */
  warnings: string[];
  /** Its position among the entries. */
  entryIndex: number;
}

export interface FlaggedRow {
  entry: Entry;
  entryIndex: number;
  error: string;
  /** Giving this airport's zone would mend the row. */
  unknownAirport?: string;
}
