import { lowest } from '../lists';
import { orderOf, type Anchor } from './anchors';
import { findDates } from './dates';
import { follows } from './dayHeaders';
import type { LineKind, Unread } from './line';
import { rowText } from './pieces';
import type { Row } from './rows';
import { labelledTotals } from './totals';
import { kindNamed, SUMMARY } from './vocabulary';

export interface Panel {
  page: number;
  rows: Row[];
  anchors: Anchor[];
}

/** The rows that belong to one printing of a line. */
export interface Block {
  anchor: Anchor;
  anchorRow: Row;
  page: number;
  rows: Row[];
  /** What the title over this part of the package calls its lines. */
  section?: LineKind;
}

/** A section's title holds on the next page if the numbers carry on within this. */
const SECTION_STEP = 5;
const FEWEST_TO_COMPARE = 3;

const hasTotals = (row: Row) => !row.sentence && labelledTotals(row.text).some(({ total }) => total !== 'other');
const isTitle = (row: Row) =>
  SUMMARY.test(row.text) || row.grid.some(({ text }) => text.length > 4 && SUMMARY.test(text.toUpperCase()));

/** How far above its number a line begins, judged where nothing can have run on from a line before. */
function leadOf(rows: Row[], first: number): number {
  const belongs = (row?: Row) =>
    row && !row.heads && !isTitle(row) && !row.sentence && (Boolean(row.header ?? row.headings) || hasTotals(row));
  let top = first;
  while (belongs(rows[top - 1]) && gapAbove(rows, top) < 2.5 * (rows[top]?.size ?? 0)) top--;
  return (rows[first]?.y ?? 0) - (rows[top]?.y ?? 0);
}

const gapAbove = (rows: Row[], index: number) => (rows[index]?.y ?? 0) - (rows[index - 1]?.y ?? -Infinity);

/** The row at which a line begins. Where its number is not at its top, lines part at the widest gap. */
function startOf(rows: Row[], anchor: number, previous: number | undefined, lead: number): number {
  const { y = 0, size = 0 } = rows[anchor] ?? {};
  const height = (index: number) => y - (rows[index]?.y ?? 0);
  const candidates = [anchor];
  const reach = lead === 0 ? 0.9 * size : previous === undefined ? leadOf(rows, anchor) : Infinity;
  for (let index = anchor - 1; index > (previous ?? -1) && height(index) <= reach; index--) {
    if (rows[index]?.heads) return index + 1;
    candidates.push(index);
  }
  if (previous === undefined) return candidates.at(-1) ?? anchor;
  return lowest(candidates, (index) => Math.abs(height(index) - lead) / 20 - gapAbove(rows, index)) ?? anchor;
}

/** The rows at the top of a panel that finish the line at the foot of the one before. */
function runOn(block: Block, rows: Row[], titles: Set<string>, repeatsHeader: boolean): Row[] {
  const [first, last] = [block.rows.find(({ header }) => header)?.header, block.rows.at(-1)?.header];
  const continues = ({ header, grid }: Row) => {
    const day = header?.columns[0]?.day ?? 0;
    if (day === first?.columns[0]?.day) return grid.length > 0 && repeatsHeader;
    return header && (!last || follows(last.columns.at(-1)?.day ?? 0, day));
  };
  const own = rows.filter(({ text, sentence, heads }) => !sentence && (heads || !titles.has(text)));
  const start = own.findIndex(
    (row) => continues(row) || hasTotals(row) || (findDates(row.text, true)[0]?.start ?? Infinity) < 5,
  );
  const tail = start < 0 || start > 3 ? [] : own.slice(start);
  return repeatsHeader && tail.every(({ heads, grid }) => heads && grid.length === 0) ? [] : tail;
}

/** Where notes or another table follow a grid's last line: lower than any line reaches, and after a wider gap. */
function trailerIn(own: Row[], others: Block[]): number {
  const heightOf = (rows: Row[]) => (rows.at(-1)?.y ?? 0) - (rows[0]?.y ?? 0);
  if (others.length < FEWEST_TO_COMPARE || !others.every(({ rows }) => rows.at(-1)?.header)) return -1;
  const tallest = Math.max(...others.map(({ rows }) => heightOf(rows)));
  if (heightOf(own) <= tallest + (own[0]?.size ?? 0)) return -1;
  const widest = Math.max(
    ...others.flatMap(({ rows }) => rows.map((row, index) => (index > 0 ? gapAbove(rows, index) : row.size))),
  );
  return own.findIndex(
    (row, index) =>
      heightOf(own.slice(0, index + 1)) > tallest + row.size &&
      gapAbove(own, index) > 1.5 * widest &&
      !row.detail &&
      !row.heads &&
      !hasTotals(row),
  );
}

/** Parts the panels into lines. `titles` are the rows above the lines, and `rest` the panels that hold none. */
export function toBlocks(panels: Panel[], isAppendix: (panel: Panel) => boolean) {
  const blocks: Block[] = [];
  const titles = new Set<string>();
  const rest: Panel[] = [];
  const unread: Unread[] = [];
  const leads: Partial<Record<Anchor['style'], number>> = {};
  let open: Block | undefined;

  for (const panel of panels) {
    const { page, rows, anchors } = panel;
    const lead = anchors[0] ? (leads[anchors[0].style] ??= leadOf(rows, anchors[0].row)) : 0;
    const starts = anchors.map(({ row }, index) => startOf(rows, row, anchors[index - 1]?.row, lead));
    const top = rows.slice(0, starts[0]);
    const mayRunOn = anchors.length > 0 || !(isAppendix(panel) || rows.some(({ sentence }) => sentence));
    const tail = open && mayRunOn ? runOn(open, top, titles, anchors.length > 0) : [];
    open?.rows.push(...tail);

    if (anchors.length === 0 && tail.length === 0) {
      open = undefined;
      rest.push(panel);
      if (
        rows.filter(
          ({ grid, header, columns }) => (grid.length > 5 && (header?.columns.length ?? 0) > 20) || columns.daysOff,
        ).length > 1
      )
        unread.push({ page, text: 'A table or day grid with no line numbers' });
      continue;
    }

    const step = open && anchors[0] ? orderOf(anchors[0]) - orderOf(open.anchor) : Infinity;
    let section = Math.abs(step) <= SECTION_STEP ? open?.section : undefined;
    const readTitle = (row: Row) => {
      if (isTitle(row) && !row.sentence) section = kindNamed(`${row.text} ${rowText(row.grid)}`) ?? section;
    };
    for (const row of top.filter((one) => !tail.includes(one))) {
      if (row.text) titles.add(row.text);
      readTitle(row);
    }
    anchors.forEach((anchor, index) => {
      const anchorRow = rows[anchor.row];
      const own = rows.slice(starts[index], starts[index + 1]);
      const trailer = index === anchors.length - 1 ? trailerIn(own, blocks.slice(-4 * FEWEST_TO_COMPARE)) : -1;
      const end = own.findIndex((row, at) => anchorRow && row.y > anchorRow.y && (at === trailer || isTitle(row)));
      if (anchorRow)
        blocks.push((open = { anchor, anchorRow, page, section, rows: end < 0 ? own : own.slice(0, end) }));
      if (end >= 0) own.slice(end).forEach(readTitle);
    });
  }
  // Lines that stand side by side may run across or down.
  const divided = new Set(panels.filter(({ page }, index) => page === panels[index - 1]?.page).map(({ page }) => page));
  blocks.sort((a, b) => a.page - b.page || (divided.has(a.page) ? orderOf(a.anchor) - orderOf(b.anchor) : 0));
  return { blocks, titles: [...titles], rest, unread };
}
