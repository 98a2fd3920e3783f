import { lowest, sumOf } from '../lists';
import { centreOf, toCells, type Extent, type Line, type Word } from '../pdf';
import type { DayColumn, DayHeader } from './dayHeaders';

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
      const words = [...others, ...lines.slice(week.index + 1, inside ? next.index : 0).flatMap((line) => line.words)];
      const fits = (word: Word, centre: number) => word.left > centre - pitch / 2 && word.right < centre + pitch / 2;
      const astray = (columns.length === weekdays.length ? weekdays : []).filter((word) =>
        columns.every((column) =>
          PLACES.every((own) => Math.abs(own({ word, label: word }, pitch) - place(column, pitch)) > word.size / 2),
        ),
      );
      return astray.length + words.filter((word) => !columns.some((column) => fits(word, place(column, pitch)))).length;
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
  const pairs = lines
    .filter(({ y }) => y > first.word.y)
    .slice(0, SAMPLE_ROWS)
    .flatMap(({ words }) => toCells(words))
    .map((cell) => ({ cell, at: (centreOf(cell) - first.centre) / pitch }))
    .filter(({ at }) => at > -1 && at < columns.length);
  const flush = EDGES.map(
    (edge) =>
      pairs.filter(
        ({ cell, at }) => Math.abs(edge(cell) - edge((columns[Math.round(at)] ?? first).label)) < cell.size / 10,
      ).length,
  );
  const most = Math.max(...flush);
  const place = most >= Math.max(FEWEST_FLUSH, pairs.length / 3) && PLACES[flush.indexOf(most)];
  if (place)
    for (const header of headers) for (const column of header.columns) column.centre = place(column, header.pitch);
}
