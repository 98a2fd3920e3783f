import type { CodeBook } from '../codes';
import type { PrintedDate } from '../dates';
import type { Weekdays } from '../languages';
import type { Sheet } from '../sheet';
import { tagged, type Token } from '../tokens';

/** The tokens of one sector, ground duty, report or release, in reading order. */
export interface Row {
  tokens: Token[];
  /** Loose text between the days, which counts only if it clearly is a duty. */
  loose?: boolean;
  /** It stands apart, below the last day, where totals and notes do. */
  trailing?: boolean;
  /** It takes its date from a row above. */
  undated?: boolean;
  /** It was cut from lists, so where its tokens stand says nothing. */
  flows?: boolean;
  /** The last day of a range, as an index into the layout's dates. */
  until?: number;
}

export interface Layout {
  dates: PrintedDate[];
  rows: Row[];
  /** Whether the rows stand in columns, and if so, whether their headings or their contents have the last word. */
  columns?: 'headings' | 'contents';
  /** The page speaks against this reading, so it must fit far better to be chosen. */
  longShot?: boolean;
}

export interface ShapeContext {
  codes: CodeBook;
  weekdays: Weekdays;
}

/** Gives each way in which the pages could be read as this shape, likeliest first. The cross-check chooses. */
export type Shape = (sheets: Sheet[], context: ShapeContext) => Iterable<Layout>;

export const onDay = (tokens: Token[], day: number): Token[] =>
  tokens.map((token) => (token.day < 0 ? tagged(token, token.role, day) : token));
