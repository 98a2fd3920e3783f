import { Lexer, type MarkedToken, type Token } from 'marked';
import type { ManualFormat } from '../manual';
import type { Hit } from '../search/terms';

/** A run of text in one style. */
export interface Span {
  text: string;
  strong?: boolean;
  em?: boolean;
  del?: boolean;
  code?: boolean;
  href?: string;
  isHit?: boolean;
}

const ENTITIES = new Map(
  Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: '\u00a0', deg: '°', le: '≤', ge: '≥' }),
);

const withoutEntities = (text: string) =>
  text.replace(/&(?:#(\d{2,4}|x[\da-f]{2,4})|(\w+));/gi, (whole, code?: string, name = '') =>
    code ? String.fromCharCode(Number(`0${code}`)) : (ENTITIES.get(name) ?? whole),
  );

/** HTML stays as it was typed, and a picture is only named, so a manual can neither run nor fetch anything. */
export function toSpans(tokens: Token[], style: Omit<Span, 'text'> = {}): Span[] {
  return (tokens as MarkedToken[]).flatMap((token): Span | Span[] => {
    switch (token.type) {
      case 'strong':
      case 'em':
        return toSpans(token.tokens, { ...style, [token.type]: true });
      case 'del':
        // Single tildes are ranges, as in "5~10 or 20~30".
        return token.raw.startsWith('~~')
          ? toSpans(token.tokens, { ...style, del: true })
          : { ...style, text: token.raw };
      case 'link':
        return toSpans(
          token.tokens,
          /^(https?|mailto|tel):/i.test(token.href) ? { ...style, href: token.href } : style,
        );
      case 'image':
        return { ...style, em: true, text: token.text ? `[Picture: ${token.text}]` : '[Picture]' };
      case 'codespan':
        return { ...style, code: true, text: token.text };
      case 'br':
        return { text: '\n' };
      case 'text':
      case 'escape':
        return { ...style, text: withoutEntities(token.text).replace(/ *\n */g, ' ') };
      default:
        return { ...style, text: token.raw };
    }
  });
}

export const spanText = (spans: readonly Span[]): string => spans.map(({ text }) => text).join('');

export const headingSpans = (heading: string, format: ManualFormat): Span[] =>
  format === 'markdown' ? toSpans(Lexer.lexInline(heading)) : [{ text: heading }];

/** Cuts spans at the edges of the hits, which are places in their joined text. */
export function markHits(spans: readonly Span[], hits: readonly Hit[]): Span[] {
  let offset = 0;
  return spans.flatMap((span) => {
    const inside = (place: number) => Math.max(0, place - offset);
    const edges = [0, ...hits.flatMap(({ start, end }) => [inside(start), inside(end)])];
    offset += span.text.length;
    return edges
      .map((edge, index) => ({ ...span, text: span.text.slice(edge, edges[index + 1]), isHit: index % 2 === 1 }))
      .filter(({ text }) => text);
  });
}
