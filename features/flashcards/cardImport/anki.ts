import type { Sides } from '../rules';

const SETTING = /^(?:#(separator|html|columns|tags|deck|notetype|if matches|\w+ column):|(sep)=)(.*)$/i;
const SEPARATOR_NAMES: Record<string, string> = {
  tab: '\t',
  comma: ',',
  semicolon: ';',
  pipe: '|',
  colon: ':',
  space: ' ',
};
const ENTITIES: Record<string, string> = { nbsp: ' ', amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
const GAP = /\{\{c\d+::([^{}]*?)(?:::([^{}:]*))?\}\}/g;

/** Reads the lines of settings that Anki, and Excel with `sep=`, put at the top of a file. */
export function readPreamble(text: string) {
  const settings = new Map<string, string>();
  let lineCount = 0;
  for (const line of text.split('\n', 20)) {
    const [whole, key = 'separator', , value = ''] = SETTING.exec(line) ?? [];
    if (!whole && line.trim()) break;
    if (whole) settings.set(key.toLowerCase(), value.trim().toLowerCase() || value);
    lineCount++;
  }
  const separator = settings.get('separator') ?? '';
  return {
    lineCount,
    separator: separator.length === 1 ? separator : new Map(Object.entries(SEPARATOR_NAMES)).get(separator),
    isHtml: settings.get('html') === 'true',
    /** These hold a note's id, type, deck or tags. */
    hiddenColumns: [...settings].filter(([key]) => key.endsWith(' column')).map(([, number]) => Number(number) - 1),
  };
}

function decodeEntity(whole: string, name: string): string {
  const code = Number(name.replace('#', '0'));
  return ENTITIES[name] ?? (code > 0 && code <= 0x10ffff ? String.fromCodePoint(code) : whole);
}

/** An Anki field without its formatting, pictures and sounds. */
export function plainText(html: string): string {
  return html
    .replace(/<\/?(?:br|div|p|li|tr)\b[^<>]*>/gi, '\n')
    .replace(/<\/?[a-z][^<>]*>|\[sound:[^[\]]*\]/gi, '')
    .replace(/&(nbsp|amp|lt|gt|quot|apos|#\d+|#x[\da-fA-F]+);/g, decodeEntity)
    .replace(/\n\s+/g, '\n');
}

/** A cloze note as one card that asks for all its gaps. Its text holds the answers, so it cannot be a front as it is. */
export function clozeCard({ front, back }: Sides): Sides | undefined {
  const asked = front.replace(GAP, (_gap, _answer, hint = '…') => `[${hint}]`);
  return asked === front ? undefined : { front: asked, back: `${front.replace(GAP, '$1')}\n${back}` };
}
