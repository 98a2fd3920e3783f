import type { ManualLabel, Passage } from '../manual';
import { headingSpans, spanText } from '../reading/spans';
import { fromStored } from '../storedText';

const VERSION = /[\s(-]+(?:v|ver|version|rev|revision|issue|edition)[\s.-]*(\d+(?:[.-]\d+)*[a-z]?)\b\)?/i;
const FRONT_MATTER = /^---\n((?:[\w-]+:.*\n(?:[ \t-].*\n)*?){1,40})---\n/;
const STATED = /^(title|category|version):[ \t]*["']?(\S.*?)["']?[ \t]*$/gim;

/** Takes the title, category and version out of a Markdown file's front matter. Whatever else it says stays as text. */
export function splitFrontMatter(text: string): { body: string; stated: Partial<ManualLabel> } {
  const [whole, fields] = FRONT_MATTER.exec(text.slice(0, 4000)) ?? [];
  if (!whole || !fields) return { body: text, stated: {} };
  const rest = fields.replace(STATED, '').trim();
  return {
    body: (rest && `~~~\n${rest}\n~~~\n`) + text.slice(whole.length),
    stated: Object.fromEntries(
      Array.from(fields.matchAll(STATED), ([, key = '', value]) => [key.toLowerCase(), value]),
    ),
  };
}

/** "Cabin_Manual_Rev12.pdf" is version 12 of "Cabin Manual". A document's one top heading is a better title still. */
export function suggestLabel(fileName: string, markdown: readonly Passage[] = []) {
  const name = fileName
    .normalize('NFC')
    .replace(/(\.md)?\.[a-z]+$/i, '')
    .replace(/ ?\(\d\)$/, '')
    .replaceAll('_', ' ');
  const [top, ...otherTops] = markdown.filter(({ level }) => level === 1);
  const heading = top && otherTops.length === 0 && spanText(headingSpans(fromStored(top.heading), 'markdown'));
  return { title: heading || name.replace(VERSION, '').trim(), version: VERSION.exec(name)?.[1] };
}
