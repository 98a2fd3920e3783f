import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { distinct, lowest } from '@/lib/lists';
import type { ManualFormat, Passage } from '../manual';
import type { HitFinder } from '../search/terms';
import { headingSpans, spanText, toSpans, type Span } from './spans';

export interface Paragraph {
  kind: 'paragraph';
  spans: Span[];
  /** How many lists it stands in. */
  depth: number;
  /** The bullet or number, on an item's first paragraph. */
  marker?: string;
  quoted?: boolean;
}

export interface TableRow {
  kind: 'row';
  cells: Span[][];
  /** A column's width is in characters: its longest word, or more if it holds a lot. */
  columns: { head: Span[]; width: number; align: Tokens.TableCell['align'] }[];
  isHead: boolean;
  isLast: boolean;
}

/** List items and table rows are blocks of their own, so that a manual can open at any of them. */
export type Block =
  Paragraph | TableRow | { kind: 'heading'; spans: Span[]; level: number } | { kind: 'code' | 'rule'; spans: Span[] };

type Nesting = Pick<Paragraph, 'depth' | 'quoted'>;

const NESTED_TOO_DEEP = /^(?:[ \t]*(?:>|[-*+][ \t]|\d+[.)][ \t])){13,}[ \t]*[^\s*-]|[*[]{40}[^\s*]/m;
const MOST_UNCLOSED_MARKS = 100;

/** Markdown unlike any manual's is shown as it was typed, because parsing it could take seconds. */
function isTangled(body: string): boolean {
  const unclosed = body.split(/\s[*_]+\w/).length - body.split(/[^\s*_][*_]/).length;
  return unclosed > MOST_UNCLOSED_MARKS || NESTED_TOO_DEEP.test(body);
}

function listBlocks({ items, ordered, start }: Tokens.List, outer: Nesting): Block[] {
  const nesting = { ...outer, depth: outer.depth + 1 };
  const printed = items.map(({ raw }) => parseInt(raw, 10));
  // Steps keep their printed numbers, which other steps refer to, unless every one is numbered the same.
  const numberOf = (index: number) => (distinct(printed).length > 1 ? printed[index] : Number(start) + index);
  return items.flatMap(({ tokens, task, checked }, index): Block[] => {
    const box = task && (checked ? '☑' : '☐');
    const marker = ordered ? `${numberOf(index)}.${box ? ` ${box}` : ''}` : box || '•';
    const blocks = markdownBlocks(tokens, nesting);
    const [first, ...rest] = blocks;
    return first?.kind === 'paragraph' && !first.marker
      ? [{ ...first, marker }, ...rest]
      : [{ kind: 'paragraph', spans: [], marker, ...nesting }, ...blocks];
  });
}

function tableBlocks({ header, rows }: Tokens.Table): TableRow[] {
  const grid = [header, ...rows].map((row) => row.map(({ tokens }) => toSpans(tokens)));
  const columns = header.map(({ tokens, align }, column) => {
    const texts = grid.map((cells) => spanText(cells[column] ?? []));
    const words = texts.flatMap((text) => text.split(/[\s\u3000-\u9fff-]/));
    const width = Math.max(
      2,
      ...words.map(({ length }) => length),
      ...texts.map(({ length }) => 2 * Math.sqrt(length)),
    );
    return { head: toSpans(tokens), width, align };
  });
  return grid.map((cells, row) => ({ kind: 'row', cells, columns, isHead: row === 0, isLast: row === rows.length }));
}

function markdownBlocks(tokens: Token[], nesting: Nesting): Block[] {
  return (tokens as MarkedToken[]).flatMap((token): Block | Block[] => {
    switch (token.type) {
      case 'space':
        return [];
      case 'hr':
        return { kind: 'rule', spans: [] };
      case 'heading':
        return { kind: 'heading', level: token.depth, spans: toSpans(token.tokens) };
      case 'code':
        return { kind: 'code', spans: [{ text: token.text }] };
      case 'blockquote':
        return markdownBlocks(token.tokens, { ...nesting, quoted: true });
      case 'list':
        return listBlocks(token, nesting);
      case 'table':
        return tableBlocks(token);
      case 'paragraph':
      case 'text':
        return { kind: 'paragraph', spans: toSpans(token.tokens ?? [token]), ...nesting };
      default:
        return { kind: 'paragraph', spans: [{ text: token.raw.trimEnd() }], ...nesting };
    }
  });
}

/** A paragraph of many lines is shown a few at a time, so that a hit near its end can be scrolled to. */
const plainBlocks = (body: string): Block[] =>
  (body.match(/^[^\S\n]*\S.*(?:\n[^\S\n]*\S.*){0,7}/gm) ?? []).map((text) => ({
    kind: 'paragraph',
    spans: [{ text }],
    depth: 0,
  }));

export function toBlocks({ heading, level, body }: Passage, format: ManualFormat): Block[] {
  const blocks =
    format === 'markdown' && !isTangled(body) ? markdownBlocks(Lexer.lex(body), { depth: 0 }) : plainBlocks(body);
  return level > 0 ? [{ kind: 'heading', level, spans: headingSpans(heading, format) }, ...blocks] : blocks;
}

export const blockText = (block: Block): string =>
  block.kind === 'row' ? block.cells.map(spanText).join(' · ') : spanText(block.spans);

/** The index of the first block that holds the most terms. */
export function bestBlock(blocks: readonly Block[], findHits: HitFinder): number {
  const best = lowest(blocks, (block) => -distinct(findHits(blockText(block)).map(({ term }) => term)).length);
  return best ? blocks.indexOf(best) : 0;
}
