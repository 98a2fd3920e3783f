import type { Passage } from './manual';

/** In characters. A passage ends at the first paragraph break after the usual size, or at any line after the largest. */
const USUAL_SIZE = 1000;
const LARGEST_SIZE = 3000;
const LONGEST_HEADING = 90;

const HASH_HEADING = /^ {0,3}(#{1,6})[ \t]+(\S.*?)(?:[ \t]+#+)?[ \t]*$/;
const UNDERLINE = /^ {0,3}(=+|--+)[ \t]*$/;
const FENCE = /^ {0,3}(`{3,}(?=[^`]*$)|~{3,})/;
const TABLE_RULE = /^(?=.*\|)(?=.*-)[ \t|:-]+$/;
const LIST_ITEM_OR_INDENTED = /^(\s|[-*+]\s|\d+[.)]\s)/;

/** A line that is larger than a passage is cut at a space. */
function* linesOf(text: string): Generator<string> {
  for (let line of text.split(/\r\n|[\n\r\f\u2028\u2029]/)) {
    while (line.length > LARGEST_SIZE) {
      const piece = line.slice(0, LARGEST_SIZE).replace(/[\ud800-\udbff]$/, '');
      const end = piece.lastIndexOf(' ') + 1 || piece.length;
      yield line.slice(0, end);
      line = line.slice(end);
    }
    yield line;
  }
}

const started = (heading = '', level = 0, body = ''): Passage => ({ heading, level, page: null, body });

function* finished(passage: Passage): Generator<Passage> {
  const body = passage.body.replace(/^\s*\n/, '').trimEnd();
  if (body || passage.heading) yield { ...passage, body };
}

/** Markdown lets every step be typed as "1.". They get their real numbers, or a cut would start the count again. */
function stepNumberer() {
  let step = 0;
  return (line: string): string => {
    if (/^1[.)] /.test(line)) return `${++step}${line.slice(1)}`;
    if (/^\S/.test(line)) step = 0;
    return line.replace(/^ /, ' '.repeat(String(step).length));
  };
}

/** Cuts Markdown at headings and between blocks. A table or code block that must be cut is opened again after the cut. */
export function* markdownPassages(text: string): Generator<Passage> {
  let passage = started();
  let [previous, beforePrevious] = ['', ''];
  let fence: string | undefined;
  let tableHead = '';
  const numberStep = stepNumberer();
  for (const line of linesOf(text)) {
    const numbered = fence ? line : numberStep(line);
    const [, hashes, title] = (!fence && line.length <= LONGEST_HEADING && HASH_HEADING.exec(line)) || [];
    const underlines =
      !fence &&
      !beforePrevious &&
      UNDERLINE.test(line) &&
      /^[^\s#>|`~*+-]/.test(previous) &&
      previous.length <= LONGEST_HEADING;
    if (hashes || underlines) {
      yield* finished(hashes ? passage : { ...passage, body: passage.body.slice(0, -previous.length - 1) });
      passage = hashes ? started(title, hashes.length) : started(previous.trim(), line.includes('=') ? 1 : 2);
      previous = beforePrevious = tableHead = '';
      continue;
    }

    const isBlank = !line.trim();
    if (isBlank) tableHead = '';
    const startsBlock = !fence && !previous && !isBlank && !LIST_ITEM_OR_INDENTED.test(line);
    const isTableRule = !fence && !tableHead && TABLE_RULE.test(line);
    if (!isTableRule && passage.body.length >= (startsBlock ? USUAL_SIZE : LARGEST_SIZE)) {
      yield* finished(passage);
      passage = started('', 0, fence ? `${fence}\n` : tableHead.length < USUAL_SIZE ? tableHead : '');
    }
    passage.body += `${numbered}\n`;

    if (isTableRule) tableHead = `${previous}\n${line}\n`;
    const marks = FENCE.exec(line)?.[1];
    if (!fence) fence = marks;
    else if (marks?.startsWith(fence) && line.trim() === marks) fence = undefined;
    [previous, beforePrevious] = [isBlank ? '' : line, previous];
  }
  yield* finished(passage);
}

/** The depth of a line that reads like a heading: "4.2 Door operation", "Chapter 4" or "DOORS". Otherwise 0. */
export function headingLevel(line: string): number {
  if (line.length > LONGEST_HEADING || /[.,;!。]$/.test(line)) return 0;
  const numbers = /^\d{1,2}(\.\d{1,2})+(?=\.?\s+\p{Lu}\p{L})/u.exec(line)?.[0];
  if (numbers) return Math.min(6, numbers.split('.').length);
  return Number(/^(Chapter|Section|Part|Appendix) [\dA-Z]+\b/.test(line) || /^(?=.*\p{Lu}{4})\P{Ll}+$/u.test(line));
}

/** Gathers paragraphs of plain text into passages. A paragraph with a level is a heading. */
export function* plainPassages(paragraphs: Iterable<{ text: string; level: number }>): Generator<Passage> {
  let passage = started();
  for (const { text, level } of paragraphs) {
    const isHeading = level > 0 && text.length <= LONGEST_HEADING;
    for (const line of text.length > LARGEST_SIZE ? linesOf(text) : [text]) {
      if (isHeading || passage.body.length >= (line.trim() ? LARGEST_SIZE : USUAL_SIZE)) {
        yield* finished(passage);
        passage = isHeading ? started(line.trim(), level) : started();
      }
      if (!isHeading) passage.body += `${line}\n`;
    }
  }
  yield* finished(passage);
}

function* textLines(text: string) {
  let previous = '';
  for (const line of linesOf(text)) {
    yield { text: line, level: previous ? 0 : headingLevel(line.trim()) };
    previous = line.trim();
  }
}

/** A text file is never read as Markdown, which would turn "> 100 Wh" into a quotation of "100 Wh". */
export const textPassages = (text: string): Generator<Passage> => plainPassages(textLines(text));
