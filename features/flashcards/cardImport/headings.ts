const FRONT_HEADING = /^\W*(front|question|term|prompt|word)s?\W*$/i;
const BACK_HEADING = /^\W*(back|answer|definition|meaning|translation)s?\W*$/i;

/** The columns of the front and the back, if the row names both. */
export function namedColumns(cells: string[]): number[] | undefined {
  const columns = [FRONT_HEADING, BACK_HEADING].map((heading) => cells.findIndex((cell) => heading.test(cell)));
  return columns.includes(-1) ? undefined : columns;
}
