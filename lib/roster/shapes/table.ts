import { gapBetween } from '../../pdf';
import type { Sheet } from '../sheet';
import { isThreeLetters, looksLikeSector, type Token } from '../tokens';
import { applyColumns, readColumns } from './headings';
import { daySections } from './sections';
import type { ShapeContext } from './shape';
import { mendTallCells } from './tallCells';

export interface TableLine {
  sheet: Sheet;
  y: number;
  size: number;
  tokens: Token[];
  /** Indexes into the table's dates, on a line that prints a date or a range. */
  day?: number;
  until?: number;
}

export const SAMPLE_LINES = 40;
const RAISED_ORDINAL = /^(?:ST|ND|RD|TH)$/;
/** In font sizes, and as a share of the distance between rows: lines closer than both are one row. */
const SAME_ROW = 0.9;
const SAME_ROW_SHARE = 0.55;

/** The least distance between two lines that have times in one column, and so are surely two rows. */
function rowPitch(lines: TableLine[]): number {
  let pitch = Infinity;
  let above: { line: TableLine; time: Token } | undefined;
  for (const line of lines) {
    const time = line.tokens.find((token) => token.time && token.role !== 'report' && token.role !== 'duty');
    if (!time) continue;
    if (above?.line.sheet === line.sheet && gapBetween(time, above.time) < 0)
      pitch = Math.min(pitch, line.y - above.line.y);
    above = { line, time };
  }
  return pitch;
}

/** Makes one line of a row whose cells stand at different heights, and drops the wrapped ends of trip ids. */
function levelRows(lines: TableLine[]): TableLine[] {
  const pitch = rowPitch(lines);
  const rows: TableLine[] = [];
  let above: TableLine | undefined;
  let reference: { token: Token; line: TableLine } | undefined;
  for (const line of lines) {
    const wrapped =
      reference?.line.sheet === line.sheet && line.y - reference.line.y < 2.6 * line.size ? reference.token : undefined;
    const tokens = wrapped
      ? line.tokens.filter(
          (token) =>
            gapBetween(token, wrapped) > 0 ||
            token.kind === 'reference' ||
            line.tokens.some(({ kind }) => kind === 'date'),
        )
      : line.tokens;
    const token = line.tokens.find(({ kind }) => kind === 'reference');
    reference = token ? { token, line } : reference;

    const row = rows.at(-1);
    const overlaps =
      row &&
      above?.sheet === line.sheet &&
      line.y - above.y < Math.min(SAME_ROW * line.size, SAME_ROW_SHARE * pitch) &&
      line.y - row.y < 3 * line.size;
    if (
      overlaps &&
      !tokens.some((one) =>
        row.tokens.some(
          (other) =>
            (one.time || other.time) && !isThreeLetters(one) && !isThreeLetters(other) && gapBetween(one, other) < 0,
        ),
      )
    )
      row.tokens = [...row.tokens, ...tokens].sort((a, b) => a.left - b.left);
    else if (tokens.length > 0) rows.push({ sheet: line.sheet, y: line.y, size: line.size, tokens });
    above = line;
  }
  return rows;
}

/** The lines that hold the days, with their columns' roles: as printed, and with uneven rows levelled. */
export function readTable(
  sheets: Sheet[],
  context: ShapeContext,
): { lines: TableLine[]; levelled: TableLine[]; headed: boolean } {
  const sections = daySections(sheets, context);
  const saysSomething = ({ role, text, kind }: Token) =>
    (role !== 'ignored' || kind === 'label' || context.codes(text).type) && !RAISED_ORDINAL.test(text);
  const printed: TableLine[] = [];
  for (const { heading, lines: body } of sections) {
    const sample: Token[] = [];
    for (const { line } of heading.length > 0 ? body.slice(0, SAMPLE_LINES) : [])
      if (looksLikeSector(line.tokens)) sample.push(...line.tokens);
    const columns = heading.length > 0 && body.length > 0 && readColumns(heading, sample);
    for (const { sheet, line } of body) {
      const tokens = columns ? applyColumns(line.tokens, columns, context.codes) : line.tokens;
      if (tokens.some(saysSomething)) printed.push({ sheet, y: line.y, size: line.size, tokens });
    }
  }
  const lines = mendTallCells(printed, context);
  return { lines, levelled: levelRows(lines), headed: sections.some(({ heading }) => heading.length > 0) };
}
