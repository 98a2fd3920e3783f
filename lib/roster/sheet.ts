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

export const toSheet = (words: Word[]): Sheet =>
  toLines(words.filter(({ text }) => text.length <= LONGEST_WORD)).map(
    (line) =>
      new TextLine(
        line.y,
        line.size,
        line.words.length > MOST_WORDS_ON_A_LINE ? line.words.slice(0, MOST_WORDS_ON_A_LINE) : line.words,
      ),
  );
