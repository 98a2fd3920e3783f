import type { PdfLimits } from '../pdf';
import type { DateKey, DateSpan, MonthKey } from '../time';

export const BID_LIMITS: PdfLimits = { megabytes: 50, pages: 600 };

export const LINE_KINDS = ['flying', 'reserve', 'other'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

/** The letters of a line's `days`. */
export const DAY_OFF = 'O';
export const DAY_ON = 'W';
export const DAY_UNKNOWN = 'U';

/** A working day, or one of its sectors where those are printed. Times are HH:MM on the package's own clock. */
export interface PatternEntry {
  date: DateKey;
  dutyCode: string;
  dep?: string;
  arr?: string;
  flightNo?: string;
  deadhead?: boolean;
  report?: string;
  depTime?: string;
  arrTime?: string;
  release?: string;
}

/** Null means that the package does not print it. */
export interface BidLine {
  lineNo: string;
  kind: LineKind;
  creditMinutes: number | null;
  blockMinutes: number | null;
  awayMinutes: number | null;
  daysOff: number | null;
  layovers: string[] | null;
  /** A letter for each day of the period. */
  days: string;
  pattern: PatternEntry[];
  warnings: string[];
  /** Where to find it in the PDF. */
  page: number;
}

export interface Unread {
  page: number;
  text: string;
}

export interface BidPackage {
  month: MonthKey;
  period: DateSpan;
  /** The package names no month, so the one nearest to the import date was taken. */
  monthAssumed: boolean;
  /** How totals such as 70.19 were read, if there are any. */
  dottedHours: 'decimal' | 'minutes' | null;
  clock: 'local' | 'utc' | null;
  lines: BidLine[];
  unread: Unread[];
}
