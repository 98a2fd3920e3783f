import { textOf, toLines, type Line, type Word } from '../pdf';
import { fold } from '../text';
import { tokenize, type Token } from './tokens';

/** No roster has a line this long. Cutting there bounds the work that a hostile page can cause. */
const MOST_WORDS_ON_A_LINE = 400;

export class TextLine implements Line {
  /** In capitals without accents. */
  readonly text: string;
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
    return (this.read ??= tokenize(this.words.slice(0, MOST_WORDS_ON_A_LINE)));
  }
}

/** The lines of a page, or of one newspaper block, top to bottom. */
export type Sheet = TextLine[];

export const toSheet = (words: Word[]): Sheet =>
  toLines(words).map((line) => new TextLine(line.y, line.size, line.words));
