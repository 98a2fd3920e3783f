import { commonest, groupBy } from '@/lib/lists';
import { textOf, toCells, toLines, type Line, type Page } from '@/lib/pdf';
import type { Passage } from '../manual';
import { headingLevel, plainPassages } from '../passages';
import { UNSPACED } from '../storedText';

/** In sizes of the body text. */
const CHAPTER_SIZE = 1.5;
const HEADING_SIZE = 1.15;
/** In font sizes: lines that are further apart, or start further apart, are separate paragraphs. */
const PARAGRAPH_GAP = 1.7;
const DEEPEST_INDENT = 3.5;

const ITEM_MARK = /^([•▪■●○◦*-]|\(?(\d+(\.\d+)*|[a-z])[.)]|\d+(\.\d+)+)$/i;
/** Word processors print bullets from symbol fonts, whose characters mean nothing elsewhere. */
const SYMBOL_BULLET = /^[\uf0a7\uf0b7\uf0d8]/;
const UNSPACED_JOIN = new RegExp(`([${UNSPACED}、。]) (?=[${UNSPACED}])`, 'g');

function describe({ words, y }: Line) {
  const cells = toCells(words).map(({ text }) => text.replace(SYMBOL_BULLET, '•'));
  const hasOwnMark = ITEM_MARK.test(cells[0] ?? '');
  const [first, last] = [words[0], words.at(-1)];
  return {
    y,
    // Some fonts map common Chinese characters to the look-alike radicals, which no search would find.
    text: (hasOwnMark ? `${cells[0]} ${cells.slice(1).join(' | ')}` : cells.join(' | ')).replace(
      /[\u2f00-\u2fdf]/g,
      (radical) => radical.normalize('NFKC'),
    ),
    size: commonest(words.map(({ size }) => Math.round(size))) ?? 0,
    isTableRow: cells.length > (hasOwnMark ? 2 : 1),
    startsItem: ITEM_MARK.test(textOf(words.slice(0, 1)).replace(SYMBOL_BULLET, '•')),
    firstWordWidth: first ? Math.min(first.right - first.left, 8 * first.size) : 0,
    left: first?.left ?? 0,
    right: last?.right ?? 0,
  };
}

type PrintedLine = ReturnType<typeof describe>;

/** Lines that only the page's edge broke are joined again, so that they flow on a phone. Any other break is kept. */
function paragraphsOf(lines: PrintedLine[], levelOf: (line: PrintedLine) => number, rightEdge: number) {
  const paragraphs: { text: string; level: number }[] = [];
  lines.forEach((line, index) => {
    const [above, paragraph] = [lines[index - 1], paragraphs.at(-1)];
    const isClose = above && line.y - above.y <= PARAGRAPH_GAP * line.size && line.size === above.size;
    const wrapped =
      isClose &&
      !(line.startsItem || line.isTableRow || above.isTableRow) &&
      Math.abs(line.left - above.left) <= DEEPEST_INDENT * line.size &&
      above.right + line.firstWordWidth + 2 * line.size > rightEdge;
    const level = levelOf(line);
    if (paragraph && wrapped && (paragraph.level === 0 || level > 0)) {
      paragraph.text = `${paragraph.text} ${line.text}`.replace(UNSPACED_JOIN, '$1');
    } else {
      if (!isClose) paragraphs.push({ text: '', level: 0 });
      paragraphs.push({ text: line.text, level });
    }
  });
  return paragraphs;
}

/** A PDF's text page by page, with larger or numbered lines as headings and a bar between a table's cells. */
export function* pdfPassages(pages: readonly Page[]): Generator<Passage> {
  const linesByPage = pages.map(({ words }) => toLines(words).map(describe));
  const lines = linesByPage.flat();
  const bodySize = commonest(pages.flatMap(({ words }) => words.map(({ size }) => Math.round(size)))) ?? 0;
  const rightEdge = lines.map(({ right }) => right).sort((a, b) => b - a)[Math.floor(lines.length / 20)] ?? 0;
  const printings = groupBy(lines, ({ text, y }) => `${Math.round(y)} ${text}`);

  function levelOf({ text, y, size, isTableRow }: PrintedLine): number {
    const isRunningHead = (printings.get(`${Math.round(y)} ${text}`)?.length ?? 0) > 2;
    if (isTableRow || isRunningHead || !/\p{L}/u.test(text)) return 0;
    if (size >= CHAPTER_SIZE * bodySize) return 1;
    const numbered = /^\d+\.\d/.test(text) && !/\.{4}|(\. ){4}/.test(text) ? headingLevel(text) : 0;
    return size >= HEADING_SIZE * bodySize ? Math.max(2, numbered) : numbered;
  }

  for (const [index, pageLines] of linesByPage.entries()) {
    // Where every line is short, as on a checklist, none was broken by the edge.
    const paragraphs = paragraphsOf(pageLines, levelOf, Math.max(rightEdge, 32 * bodySize));
    for (const passage of plainPassages(paragraphs)) yield { ...passage, page: index + 1 };
  }
}
