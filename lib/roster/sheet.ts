import { textOf, toLines, type Line, type Word } from '../pdf';
import { fold } from '../text';
import { MAY_BE_DELIMITED, partCells } from './delimited';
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

const toTextLine = ({ y, size }: Line, words: Word[]) =>
  new TextLine(y, size, words.length > MOST_WORDS_ON_A_LINE ? words.slice(0, MOST_WORDS_ON_A_LINE) : words);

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
      line.words.some(({ text }) => text.endsWith('.')) &&
      !tokenize(line.words.slice(0, 3)).some(({ date, kind }) => date && kind !== 'flight');
    if (above && wraps) sheet[sheet.length - 1] = toTextLine(line, [...above.words, ...line.words]);
    else sheet.push(toTextLine(line, line.words));
  }
  const delimited = sheet.filter(({ text }) => MAY_BE_DELIMITED.test(text));
  if (delimited.length < sheet.length / 4) return sheet;
  const parted = partCells(delimited);
  return parted.size > 0 ? sheet.map((line) => toTextLine(line, parted.get(line) ?? line.words)) : sheet;
}
