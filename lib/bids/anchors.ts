import { findAirport } from '../airports';
import { distinct } from '../lists';
import { isWeek } from './dayHeaders';
import { LABELLED_NUMBER, type Row } from './rows';
import { labelledTotals } from './totals';
import { EXAMPLE, LINE_LABEL, LINE_NUMBER } from './vocabulary';

/** Where a line's number is printed: under a heading, after "Line", after the base's code, or by itself. */
export interface Anchor {
  style: 'column' | 'labelled' | 'based' | 'bare';
  row: number;
  number: string;
  /** The text that gave the number, with its label. */
  printed: string;
}

const LEADING_NUMBER = new RegExp(
  `^(?:${LINE_LABEL} ?|#|([A-Z]{3})\\s)?(${LINE_NUMBER})[*.:]?(?=\\s|$)(?! (?:DAYS|LINES)\\b(?! OFF\\W+\\d))`,
);
/** A longer range is a number with a hyphen in it. */
const MOST_ON_A_ROW = 20;

/** The digits of a line's number, for putting lines in order. */
export const orderOf = ({ number }: Anchor): number => parseInt(number.replace(/^\D+/, ''));

/** "7007-08" is 7007 and 7008. */
export function numbersOf({ number }: Anchor): string[] {
  const [, first = '', end = ''] = /^(\d+)-(\d+)$/.exec(number) ?? [];
  const count = Number(first.slice(0, Math.max(0, first.length - end.length)) + end) - Number(first) + 1;
  if (count < 2 || count > MOST_ON_A_ROW) return [number];
  return Array.from({ length: count }, (_, index) => String(Number(first) + index).padStart(first.length, '0'));
}

/** Everything on a panel that could be a line's number. */
export function findAnchors(rows: Row[]): Anchor[] {
  const gridded = rows.some(({ header }) => header && !isWeek(header));
  const firstHead = rows.findIndex(({ heads }) => heads);
  return rows.flatMap((row, index): Anchor | [] => {
    if (row.sentence || !/\d/.test(row.text)) return [];
    const anchor = (style: Anchor['style'], printed = '', number = '') =>
      rows.slice(Math.max(0, index - 1), index + 1).some(({ text }) => EXAMPLE.test(text))
        ? ([] as [])
        : { style, row: index, number, printed };

    const listed = LEADING_NUMBER.exec(row.columns.lineNo ?? '');
    if (listed && !/^\d+\sLINES/.test(row.text)) return anchor('column', listed[0], listed[2]);
    const labelled = LABELLED_NUMBER.exec(row.text);
    if (labelled && (/LINE|LN/.test(labelled[0]) || !/^20\d\d$/.test(labelled[1] ?? '')))
      return anchor('labelled', labelled[0], labelled[1]);

    const [printed, base, number] = LEADING_NUMBER.exec(row.text) ?? [];
    if (!printed || (base && (!findAirport(base) || labelledTotals(printed).length > 0))) return [];
    const beside =
      gridded && index >= firstHead - 1 && (row.side[0]?.left ?? 0) < (row.header?.columns[0]?.centre ?? Infinity);
    const totalled = () =>
      labelledTotals(row.text.slice(printed.length).trim()).some(({ total }) => total === 'daysOff');
    return beside || totalled() ? anchor(base ? 'based' : 'bare', printed, number) : [];
  });
}

/** Keeps one style of anchor on each panel. "ONT 7" numbers a line, but "CVG 767" on every line names the fleet. */
export function chooseAnchors(panels: { rows: Row[]; anchors: Anchor[] }[]): Anchor[][] {
  const all = panels.flatMap(({ anchors }) => anchors);
  const based = all.filter(({ style }) => style === 'based').map(({ number }) => number);
  const different = distinct(based).length;
  const basedCount = different * 3 > based.length && (different > 1 || all.every(({ style }) => style !== 'bare'));
  const styles = ['column', 'labelled', basedCount ? 'based' : 'bare'];
  return panels.map(({ rows, anchors }) => {
    const best = styles.find((style) => anchors.some((anchor) => anchor.style === style));
    const chosen = anchors.filter(({ style }) => style === best);
    if (best !== 'bare') return chosen;
    const margin = Math.min(...chosen.map(({ row }) => rows[row]?.side[0]?.right ?? Infinity));
    return chosen.filter(({ row }) => (rows[row]?.side[0]?.left ?? 0) < margin);
  });
}
