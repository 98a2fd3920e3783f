import { textOf, toLines, type Line, type Word } from '../pdf';
import { fold } from '../text';
import { tokenize, type Token } from './tokens';

/** No roster has a line or a word this long. Cutting there bounds the work that a hostile page can cause. */
const MOST_WORDS_ON_A_LINE = 400;
const LONGEST_WORD = 200;

export class TextLine implements Line {
  /** In capitals without accents. */
  readonly text: string;
  /** Remembered once it has been asked. */
  isHeading: boolean | undefined;
  private read: Token[] | undefined;

  constructor(
    readonly y: number,
    readonly size: number,
    readonly words: Word[],
  ) {
    this.text = fold(textOf(words));
  }

  /** Read on demand, because most of a roster is appendices that are never needed. */
  get tokens(): Token[] {
    return (this.read ??= tokenize(this.words));
  }
}

/** The lines of a page, or of one newspaper block, top to bottom. */
export type Sheet = TextLine[];

const RULE = /[|¦│┃║]/;
/** In font sizes: this much off each side makes the width of a rule a gap between cells. */
const RULE_MARGIN = 0.2;

/** Cuts "|01MAR|ZQ1|", where a table's rules are typed. */
function cutAtRules(word: Word): Word[] {
  const { text, left, right, y, size } = word;
  if (text.length === 1 || !RULE.test(text)) return [word];
  const edgeAt = (position: number) => left + ((right - left) * position) / text.length;
  let start = 0;
  return text.split(RULE).flatMap((piece) => {
    const [from, to] = [edgeAt(start) + RULE_MARGIN * size, edgeAt(start + piece.length) - RULE_MARGIN * size];
    start += piece.length + 1;
    return piece ? { text: piece, left: from, right: to, y, size } : [];
  });
}

function toTextLine({ y, size, words }: Line): TextLine {
  const line = new TextLine(
    y,
    size,
    words.length > MOST_WORDS_ON_A_LINE ? words.slice(0, MOST_WORDS_ON_A_LINE) : words,
  );
  return RULE.test(line.text)
    ? new TextLine(y, size, line.words.flatMap(cutAtRules).slice(0, MOST_WORDS_ON_A_LINE))
    : line;
}

/** A sentence ends in a time, and the next is left unfinished. */
const WRAPPED_PROSE = /\d:\d\d(?: ?[AP]M| ?\(?\+\d\)?|[LZ])?\. [A-Z].*[^.]$/;

export function toSheet(words: Word[]): Sheet {
  const sheet: Sheet = [];
  for (const line of toLines(words.filter(({ text }) => text.length <= LONGEST_WORD))) {
    const above = sheet[sheet.length - 1];
    const wraps =
      above?.text.includes('. ') &&
      above.words.length < MOST_WORDS_ON_A_LINE &&
      WRAPPED_PROSE.test(above.text) &&
      line.y - above.y < 2 * line.size &&
      line.words.some(({ text }) => text.endsWith('.'));
    if (above && wraps) sheet[sheet.length - 1] = toTextLine({ ...line, words: [...above.words, ...line.words] });
    else sheet.push(toTextLine(line));
  }
  return sheet;
}
