import type { CodeBook } from '../codes';
import type { PrintedDate } from '../dates';
import type { Sheet } from '../sheet';
import type { Token } from '../tokens';

/** A token and the day that it stands under, as an index into the layout's dates. */
export interface DayToken extends Token {
  day: number;
}

/** The tokens of one sector, ground duty, report or release, in reading order. */
export interface Row {
  tokens: DayToken[];
  /** Loose text between the days, which counts only if it clearly is a duty. */
  loose?: boolean;
}

export interface Layout {
  dates: PrintedDate[];
  rows: Row[];
}

/** Gives every way in which the pages could be read as this shape. The cross-check chooses between them. */
export type Shape = (sheets: Sheet[], codes: CodeBook) => Layout[];
