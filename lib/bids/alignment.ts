import { lowest, sumOf } from '../lists';
import { centreOf, toCells, type Extent, type Line, type Word } from '../pdf';
import type { DayColumn, DayHeader } from './dayHeaders';
import { splitEach } from './pieces';

const SAMPLE_ROWS = 6;
const FEWEST_FLUSH = 5;

/** The middle of a day's box, if its number stands in the middle, at the left or at the right. */
const PLACES: ((column: Pick<DayColumn, 'word' | 'label'>, pitch: number) => number)[] = [
  ({ label }) => centreOf(label),
  ({ label, word }, pitch) => label.left - word.size / 4 + pitch / 2,
  ({ label, word }, pitch) => label.right + word.size / 4 - pitch / 2,
];

/** A calendar's day numbers may stand in a corner of their boxes, so move the columns to where the text fits them. */
export function centreWeeks(lines: Line[], headers: (DayHeader | undefined)[], weekdays: Word[]): void {
  const weeks = headers.flatMap((header, index) => (header ? { header, index } : []));
  const misfits = (place: (typeof PLACES)[number]) =>
    sumOf(weeks, (week) => {
      const { columns, pitch, others } = week.header;
      const next = weeks[weeks.indexOf(week) + 1];
      const inside = next && next.header.columns[0]?.day === (columns.at(-1)?.day ?? 0) + 1;
      const below = lines.slice(week.index + 1, inside ? next.index : 0);
      const centres = columns.map((column) => place(column, pitch));
      const crosses = ({ left, right }: Word) =>
        !centres.some((centre) => left > centre - pitch / 2 && right < centre + pitch / 2);
      const floats = (word: Word) =>
        PLACES.every((own) =>
          centres.every((centre) => Math.abs(own({ word, label: word }, pitch) - centre) > word.size / 3),
        );
      const names = columns.length === weekdays.length ? weekdays : [];
      return (
        [...others, ...names, ...below.flatMap(({ words }) => words)].filter(crosses).length +
        [...names, ...below.flatMap(({ words }) => toCells(words))].filter(floats).length / 10
      );
    });
  const place = lowest(PLACES, misfits);
  for (const { header } of weeks)
    for (const column of header.columns) column.centre = place?.(column, header.pitch) ?? 0;
}

const EDGES: ((extent: Extent) => number)[] = [centreOf, ({ left }) => left, ({ right }) => right];

/** Moves a grid's columns to the middle of their boxes, where its text is flush with one side of the day numbers. */
export function alignColumns(lines: Line[], headers: DayHeader[]): void {
  const { columns = [], pitch = 0 } = headers[0] ?? {};
  const [first] = columns;
  if (!first) return;
  const sample = lines.filter(({ y }) => y > first.word.y - 2 * first.word.size).slice(0, SAMPLE_ROWS);
  const pairs = splitEach(
    splitEach(sample, ({ words }) => toCells(words)),
    (cell) => {
      const column = columns[Math.round((centreOf(cell) - first.centre) / pitch)];
      return column && { cell, label: column.label };
    },
  );
  const flush = EDGES.map(
    (edge) => pairs.filter(({ cell, label }) => Math.abs(edge(cell) - edge(label)) < cell.size / 10).length,
  );
  const most = Math.max(...flush);
  const place = most >= Math.max(FEWEST_FLUSH, pairs.length / 3) && PLACES[flush.indexOf(most)];
  if (place)
    for (const header of headers) for (const column of header.columns) column.centre = place(column, header.pitch);
}
