import { distinct, lowest } from '../../lists';
import { gapBetween, toCells, type Extent } from '../../pdf';
import { fold } from '../../text';
import type { TextLine } from '../sheet';
import type { Token } from '../tokens';
import { HEADINGS, lookUp, type Role } from '../vocabulary';

export interface Column extends Extent {
  role?: Role;
}

const FEWEST_HEADINGS = 3;

/** The columns that a line names, if it is a table's heading row. */
export function readHeadings(line: TextLine): Column[] | undefined {
  if (/\d\d/.test(line.text)) return undefined;
  const columns = toCells(line.words).map(({ left, right, text }) => ({
    left,
    right,
    text,
    role: lookUp(HEADINGS, fold(text)),
  }));
  const known = distinct(columns.filter(({ role }) => role).map(({ text }) => text));
  if (known.length < FEWEST_HEADINGS) return undefined;
  // With no column of their own, the times must be among the words.
  const hasTimeColumn = columns.some(({ role, text }) => role === 'report' || role === 'dep' || /time/i.test(text));
  return columns.map((column) => (column.role === 'words' && !hasTimeColumn ? { ...column, role: 'duty' } : column));
}

/** Gives each token its column's role, and drops those in columns that say nothing about the duty. */
export function applyColumns(tokens: Token[], columns: Column[] | undefined): Token[] {
  if (!columns) return tokens;
  let column: Column | undefined;
  return tokens.flatMap((token) => {
    const nearest = lowest(columns, (candidate) => gapBetween(candidate, token));
    // Text that runs past its heading stays in its column.
    if (!token.attached || (nearest && gapBetween(nearest, token) < 0)) column = nearest;
    return column?.role === 'ignored' ? [] : { ...token, role: token.role ?? column?.role };
  });
}
