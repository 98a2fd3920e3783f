import { isThreeLetters, type Token } from '../tokens';
import type { Row, Shape } from './shape';
import { readTable, type TableLine } from './table';

const onDay = (tokens: Token[], day: number) => tokens.map((token) => ({ ...token, day }));

/** Each line belongs to the last date at or above it. */
function topAligned(lines: TableLine[]): Row[] {
  let day: number | undefined;
  return lines.flatMap((line) => {
    day = line.day ?? day;
    return day === undefined ? [] : { tokens: onDay(line.tokens, day), loose: line.day === undefined };
  });
}

const isSectorLine = (tokens: Token[]) =>
  tokens.filter(isThreeLetters).length > 0 &&
  tokens.some(({ kind }) => kind === 'time') &&
  /^(flight|number)$/.test(tokens[0]?.kind ?? '');

/** One table row of several lines: its report belongs to the first sector and its release to the last. */
function splitTallRow(lines: TableLine[], day: number): Row[] {
  const all = lines.flatMap(({ tokens }) => tokens);
  const inner = lines
    .map(({ tokens }) => tokens.filter(({ role }) => role !== 'report' && role !== 'release'))
    .filter((tokens) => tokens.length > 0);
  const sectors = inner.filter(isSectorLine);
  if (sectors.length === 0) {
    const ownLineFirst = [...lines].sort((a, b) => Number(b.day === day) - Number(a.day === day));
    return [
      {
        tokens: onDay(
          ownLineFirst.flatMap(({ tokens }) => tokens),
          day,
        ),
      },
    ];
  }
  sectors[0]?.push(...all.filter(({ role }) => role === 'report'));
  sectors.at(-1)?.push(...all.filter(({ role }) => role === 'release'));
  return inner.map((tokens) => ({ tokens: onDay(tokens, day), loose: !sectors.includes(tokens) }));
}

/** Cells are centred on their date, so a row reaches as far below the date as it starts above it. */
function centred(page: TableLine[]): Row[] | undefined {
  const rows: Row[] = [];
  let rest = page;
  for (const { day, y, size } of page) {
    if (day === undefined) continue;
    const bottom = 2 * y - (rest[0]?.y ?? y) + size / 2;
    const lines = rest.filter((line) => line.y <= bottom);
    if (lines.filter((line) => line.day !== undefined).length !== 1) return undefined;
    rows.push(...splitTallRow(lines, day));
    rest = rest.slice(lines.length);
  }
  return rest.some(({ tokens }) => isSectorLine(tokens)) ? undefined : rows;
}

/** Tables, lists and day headings: the dates run down the page. */
export const rowPerDay: Shape = (sheets) => {
  const { pages, dates } = readTable(sheets);
  const layouts = [{ dates, rows: topAligned(pages.flat()) }];
  const centredPages = pages.flat().some(({ day }) => day === undefined) ? pages.map(centred) : [undefined];
  if (centredPages.every((rows) => rows !== undefined)) layouts.push({ dates, rows: centredPages.flat() });
  return layouts;
};
