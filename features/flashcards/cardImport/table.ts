import type * as Csv from 'csv-parse/browser/esm/sync';
import { lowest } from '@/lib/lists';
import type { IncomingFile } from '@/services/files';
import { plainText, readPreamble } from './anki';
import { namedColumns } from './headings';

const MOST_BYTES = 2_000_000;
const TOO_LARGE = 'That is over 2 MB. Split it and import each part.';
/** 10,000 cards, with room for a title and headings. */
const MOST_ROWS = 10_010;
const MOST_LINES = 50_000;
const SAMPLE_ROWS = 50;

export const SEPARATORS = [
  { value: '\t', label: 'Tab' },
  { value: ';', label: 'Semicolon' },
  { value: '|', label: 'Bar' },
  { value: ',', label: 'Comma' },
];

export interface TableRow {
  /** The line of the text on which the row starts. */
  line: number;
  cells: string[];
}

export interface CardTable {
  rows: TableRow[];
  separator: string;
  /** Another separator fits the text just as well. */
  isAmbiguous: boolean;
}

export async function readTextFile(file: IncomingFile): Promise<string> {
  try {
    if (file.size > MOST_BYTES) throw new Error(TOO_LARGE);
    return new TextDecoder().decode(await file.read());
  } finally {
    file.discard();
  }
}

/** Gives no rows when a quote is never closed. */
function split(text: string, delimiter: string, limit: number): { rows?: TableRow[]; isStrict: boolean } {
  // The browser build brings its own Buffer, which Hermes lacks.
  const { parse, CsvError }: typeof Csv = require('csv-parse/browser/esm/sync');
  function read(quoting: Csv.Options) {
    const rows: TableRow[] = [];
    const on_record = (cells: string[], { lines }: { lines: number }) => {
      rows.push({ cells, line: lines - (cells.join().split('\n').length - 1) });
      return cells;
    };
    try {
      parse(text, {
        ...quoting,
        delimiter,
        record_delimiter: '\n',
        to: limit,
        relax_column_count: true,
        skip_empty_lines: true,
        skip_records_with_empty_values: true,
        on_record,
      });
      return rows;
    } catch (error) {
      if (error instanceof CsvError) return undefined;
      throw error;
    }
  }
  const rows = read({ trim: true });
  // Quizlet and people who type escape nothing, so their quotes are part of the text.
  return {
    rows: rows ?? read(delimiter === '\t' ? { quote: false } : { relax_quotes: true, ltrim: true }),
    isStrict: rows !== undefined,
  };
}

/** The separator of the headings, or else the one that splits most rows. Prose holds no tabs, so they count for more. */
function guessSeparator(text: string): Omit<CardTable, 'rows'> {
  const fits = SEPARATORS.filter(({ value }) => text.includes(value)).map(({ value }) => {
    const { rows, isStrict } = split(text, value, SAMPLE_ROWS);
    const sample = rows?.map(({ cells }) => cells) ?? text.split('\n', SAMPLE_ROWS).map((line) => line.split(value));
    if (sample.some(namedColumns)) return { value, fit: Infinity };
    const splitRows = sample.filter((cells) => cells.filter((cell) => cell.trim()).length > 1).length;
    return { value, fit: splitRows * (value === '\t' ? 4 : 1) * (isStrict ? 1.5 : 1) };
  });
  const best = lowest(fits, ({ fit }) => -fit);
  return {
    separator: best?.value ?? '\t',
    isAmbiguous: fits.filter(({ fit }) => fit > 0 && fit === best?.fit).length > 1,
  };
}

/** Splits CSV or tab-separated text, at the separator that fits it unless one is chosen. Throws what the user can fix. */
export function readTable(source: string, chosenSeparator?: string): CardTable {
  if (source.length > MOST_BYTES) throw new Error(TOO_LARGE);
  if (/[\0\ufffd]/.test(source))
    throw new Error(
      'That is not UTF-8 text. Save a spreadsheet as “CSV UTF-8”, or export from Anki as “Notes in Plain Text”.',
    );

  const text = source.replace(/^\ufeff/, '').replace(/\r+\n?/g, '\n');
  const { lineCount, separator: declared, isHtml, hiddenColumns } = readPreamble(text);
  const lines = text.split('\n').fill('', 0, lineCount);
  if (lines.length > MOST_LINES) throw new Error('That is over 50,000 lines. Remove the empty rows, or split it.');
  // Quizlet can put a whole set on one line, with a semicolon after each card.
  const runOn = text.trim().includes('\n') ? [] : text.trim().split(';').filter(Boolean);
  const body = (
    runOn.length > 1 && runOn.every((card) => /[\t,]/.test(card)) && chosenSeparator !== ';' ? runOn : lines
  ).join('\n');

  const given = chosenSeparator ?? declared;
  const reading = given ? { separator: given, isAmbiguous: false } : guessSeparator(body);
  const { rows } = split(body, reading.separator, MOST_ROWS + 1);
  if (!rows) {
    const line = lines.findIndex((content) => content.split('"').length % 2 === 0) + 1;
    throw new Error(
      `A quote (")${line ? ` on line ${line}` : ''} is never closed. Close or remove it, then try again.`,
    );
  }
  if (rows.length > MOST_ROWS) throw new Error('That is over 10,000 cards. Split it and import each part.');
  if (rows.length === 0) throw new Error('There is no text to make cards from.');

  const tidy = (cell: string, column: number) =>
    hiddenColumns.includes(column) ? '' : (isHtml ? plainText(cell) : cell).trim();
  return { ...reading, rows: rows.map(({ line, cells }) => ({ line, cells: cells.map(tidy) })) };
}
