import { distinct, groupBy } from '../lists';
import type { Line } from '../pdf';
import { rowText } from './pieces';
import { labelledTotals } from './totals';
import { kindNamed, LABELLED_NUMBER, markOf, PAGE_NUMBER } from './vocabulary';

const MOST_ROWS = 3;
/** In font sizes: how far a footer stands at least from the text above it. */
const GAP = 2;

const gapAbove = (lines: Line[], index: number) =>
  ((lines[index]?.y ?? 0) - (lines[index - 1]?.y ?? Infinity)) / (lines[index]?.size ?? 1);

function numbersPage(text: string, gap: number, page: number, pageCount: number): boolean {
  if (!PAGE_NUMBER.test(text)) return gap > GAP && new RegExp(`(^|\\s)${page}( / | OF )${pageCount}(\\t|$)`).test(text);
  // A lone number may be the last day of a calendar.
  return text.includes('PAGE') || gap > (/\D/.test(text) ? GAP : 3 * GAP);
}

/** With one line to a page, its own last row recurs too. */
const mayEndALine = (text: string) =>
  LABELLED_NUMBER.test(text) ||
  (!text.includes(' = ') && (labelledTotals(text).length > 0 || Boolean(kindNamed(text)))) ||
  (text.match(/[A-Z]{4,}/g) ?? []).every(markOf);

/** Parts each page's rows from its footer, which holds the page's number or recurs apart from the text above. */
export function cutFooters(pages: Line[][]): { bodies: Line[][]; footers: string[] } {
  const feet = pages.map((lines) =>
    lines.slice(-MOST_ROWS).map((line) => {
      const [index, text] = [lines.lastIndexOf(line), rowText(line.words)];
      const gap = gapAbove(lines, index);
      const apart = gap > Math.max(1.5 * GAP, 1.25 * gapAbove(lines, index - 1));
      return { line, text, gap, apart, shape: `${Math.round(line.y)} ${text.replace(/\d+/g, '0')}` };
    }),
  );
  const setApart = feet.flatMap((foot) => foot.filter((_, index) => foot.slice(0, index + 1).some((row) => row.apart)));
  const byShape = groupBy(setApart, ({ shape }) => shape);
  const cut = feet.map((foot, page) => {
    const isFooter = foot.map(
      ({ text, gap, shape }, index) =>
        ((index === foot.length - 1 || text.includes('PAGE')) && numbersPage(text, gap, page + 1, pages.length)) ||
        ((byShape.get(shape)?.length ?? 0) > 1 && !mayEndALine(text)),
    );
    return foot.slice(isFooter.lastIndexOf(false) + 1);
  });
  return {
    bodies: pages.map((lines, page) => lines.slice(0, lines.length - (cut[page]?.length ?? 0))),
    footers: distinct(cut.flat().flatMap(({ text }) => text.split('\t'))),
  };
}
