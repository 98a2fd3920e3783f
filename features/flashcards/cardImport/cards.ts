import { distinct, lowest } from '@/lib/lists';
import { sidesSchema, type Sides } from '../rules';
import { clozeCard } from './anki';
import { namedColumns } from './headings';
import type { CardTable, TableRow } from './table';

const MOST_TITLE_ROWS = 10;
const MOST_COLUMNS = 20;

/** What the user can correct in the preview. */
export interface ColumnChoices {
  hasHeadings: boolean;
  front: number;
  back: number;
}

export interface CardReading extends ColumnChoices {
  columns: { value: number; label: string }[];
  cards: Sides[];
  flagged: { line: number; text: string; reason: string }[];
}

const filled = ({ cells }: TableRow) => cells.filter(Boolean);
const namesBothSides = ({ cells }: TableRow) => namedColumns(cells) !== undefined;

/** Every row becomes a card or is flagged, except the headings and a title above them. */
export function readCards({ rows, separator }: CardTable, choices: Partial<ColumnChoices> = {}): CardReading {
  const fullRows = rows.filter((row) => filled(row).length > 1);
  const named = rows.slice(0, MOST_TITLE_ROWS).find(namesBothSides);
  const { hasHeadings = named !== undefined } = choices;
  const headings = hasHeadings ? (named ?? fullRows[0]) : undefined;

  // A spreadsheet writes every row at one width, so cells beyond it come from a separator inside the text.
  const narrowest = headings ?? lowest(fullRows, ({ cells }) => cells.length);
  const width = separator === '\t' ? Infinity : (narrowest?.cells.length ?? Infinity);
  const used = distinct(
    rows.flatMap(({ cells }) => cells.flatMap((cell, column) => (cell && column < width ? column : []))),
  )
    .sort((a, b) => a - b)
    .slice(0, MOST_COLUMNS);
  const isNumbering = (column: number) =>
    used.length > 2 &&
    column === used[0] &&
    fullRows.every((row) => row === headings || /^\d+\.?$/.test(row.cells[column] ?? ''));
  const [first = 0, second = first + 1] =
    (named && namedColumns(named.cells)) ?? used.filter((column) => !isNumbering(column));
  const { front = first, back = second } = choices;

  const columns = used.map((value) => ({
    value,
    label: `${value + 1}: ${((headings ?? fullRows[0])?.cells[value] || '…').slice(0, 24)}`,
  }));
  const reading: CardReading = { hasHeadings, front, back, columns, cards: [], flagged: [] };
  for (const row of rows) {
    const { line, cells } = row;
    const isAboveHeadings = headings && line < headings.line;
    if (row === headings || (headings && namesBothSides(row)) || (isAboveHeadings && filled(row).length < 2)) continue;

    const flag = (reason: string) => reading.flagged.push({ line, text: filled(row).join(' · '), reason });
    const sides = { front: cells[front] ?? '', back: cells[back] ?? '' };
    const { data: card, error } = sidesSchema.safeParse(clozeCard(sides) ?? sides);
    if (isAboveHeadings) flag('It stands above the headings.');
    else if (cells.slice(width).some(Boolean))
      flag(`It has an extra “${separator}”. Put that side in quotes, or separate the sides with tabs.`);
    else if (error) flag(error.issues.map(({ message }) => message).join(' '));
    else reading.cards.push(card);
  }
  return reading;
}
