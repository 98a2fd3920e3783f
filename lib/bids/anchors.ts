import { distinct, groupBy, lowest } from '../lists';
import { isCalendarWord } from './dates';
import { isWeek } from './dayHeaders';
import type { Row } from './rows';
import { labelledTotals } from './totals';
import {
  EXAMPLE,
  LABELLED_NUMBER,
  LINE_LABEL,
  LINE_NUMBER,
  namesAirport,
  PAIRING_LABEL,
  totalNamed,
} from './vocabulary';

/** Where a line's number is printed: under a heading, after "Line", after another word such as the base, before its totals or days, or alone above them. */
export interface Anchor {
  style: 'column' | 'labelled' | 'prefixed' | 'bare' | 'lone';
  row: number;
  number: string;
  /** The text that gave the number, with its label. */
  printed: string;
}

const LEADING_NUMBER = new RegExp(
  `^(?:${LINE_LABEL} ?|#|([A-Z]{3})\\s)?(${LINE_NUMBER})[*.:]?(?=\\s|$)(?! (?:DAYS|LINES)\\b(?! OFF\\W+\\d))`,
);
const PREFIXED_NUMBER = new RegExp(
  `^(?!(?:${PAIRING_LABEL}|PAGE)S?\\b)([A-Z]{2,12})[.:]?\\s#?(${LINE_NUMBER})[*.:]?(?=\\s|$)`,
);
/** A longer range is a number with a hyphen in it. */
const MOST_ON_A_ROW = 20;

/** In rows: how far below a title such as "Pattern 7" its days off may stand. */
const TOTALS_REACH = 5;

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
    if (row.sentence || row.detail || !/\d/.test(row.text)) return [];
    const anchor = (style: Anchor['style'], printed = '', number = '') =>
      rows.slice(Math.max(0, index - 1), index + 1).some(({ text }) => EXAMPLE.test(text))
        ? ([] as [])
        : { style, row: index, number, printed };

    const listed = LEADING_NUMBER.exec(row.columns.lineNo ?? '');
    if (listed && !/^\d+\sLINES/.test(row.text)) return anchor('column', listed[0], listed[2]);
    const labelled = LABELLED_NUMBER.exec(row.text);
    if (labelled) return anchor('labelled', labelled[0], labelled[1]);

    const [printed, word, number] = LEADING_NUMBER.exec(row.text) ?? PREFIXED_NUMBER.exec(row.text) ?? [];
    if (!printed || (word && (totalNamed(word) || (isCalendarWord(word) && !namesAirport(word))))) return [];
    const beside =
      gridded && index >= firstHead - 1 && (row.side[0]?.left ?? 0) < (row.header?.columns[0]?.centre ?? Infinity);
    const titles = printed.startsWith('#') || (word && !namesAirport(word));
    const totalled = (below: boolean) =>
      [
        row.text.slice(printed.length).trim(),
        ...rows.slice(index + 1, below ? index + TOTALS_REACH : 0).map(({ text }) => text),
      ]
        .flatMap(labelledTotals)
        .some(({ total }) => total === 'daysOff');
    if (beside || totalled(Boolean(titles))) return anchor(word ? 'prefixed' : 'bare', printed, number);
    return !word && !gridded && !/\d/.test(row.text.slice(printed.length)) && totalled(true)
      ? anchor('lone', printed, number)
      : [];
  });
}

const labelOf = ({ printed, number }: Anchor) => printed.slice(0, printed.lastIndexOf(number)).trim();
const variety = (anchors: Anchor[]) => distinct(anchors.map(({ number }) => number)).length;

/** "ONT 7" and "Sel 7" number lines, but "CVG 767" on every line names the fleet, and "Pos 3" does not count up. */
function numberingPrefixed(prefixed: Anchor[], bare: Anchor[]): Anchor[] {
  const based = prefixed.filter((anchor) => namesAirport(labelOf(anchor)));
  if (variety(based) * 3 > based.length && (variety(based) > 1 || bare.length === 0)) return based;
  const rising = [...groupBy(prefixed, labelOf).values()].filter((group) => {
    const falls = group.filter((anchor, index) => orderOf(anchor) < orderOf(group[index - 1] ?? anchor));
    return falls.length * 10 < group.length && variety(group) * 3 > group.length && variety(group) > 1;
  });
  return variety(lowest(rising, (group) => -variety(group)) ?? []) > variety(bare) ? rising.flat() : [];
}

/** Keeps one style of anchor on each panel. */
export function chooseAnchors(panels: { rows: Row[]; anchors: Anchor[] }[]): Anchor[][] {
  const byStyle = groupBy(
    panels.flatMap(({ anchors }) => anchors),
    ({ style }) => style,
  );
  const prefixed = new Set(numberingPrefixed(byStyle.get('prefixed') ?? [], byStyle.get('bare') ?? []));
  // "Schedule 2027" is a title, unless other schedules have other numbers.
  const years = new Set(
    [...groupBy(byStyle.get('labelled') ?? [], labelOf)].flatMap(([label, group]) =>
      !/LINE|LN/.test(label) && variety(group) === 1 && /20\d\d/.test(group[0].number) ? group : [],
    ),
  );
  const styles = ['column', 'labelled', prefixed.size > 0 ? 'prefixed' : 'bare'];
  if (!panels.some(({ anchors }) => anchors.some((one) => styles.includes(one.style) && !years.has(one))))
    styles.push('lone');
  return panels.map(({ rows, anchors: found }) => {
    const anchors = found.filter((anchor) => (anchor.style === 'prefixed' ? prefixed.has(anchor) : !years.has(anchor)));
    const best = styles.find((style) => anchors.some((anchor) => anchor.style === style));
    const chosen = anchors.filter(({ style }) => style === best);
    if (best !== 'bare' && best !== 'lone') return chosen;
    const margin = Math.min(...chosen.map(({ row }) => rows[row]?.side[0]?.right ?? Infinity));
    return chosen.filter(({ row }) => (rows[row]?.side[0]?.left ?? 0) < margin);
  });
}
