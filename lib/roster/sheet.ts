import { textOf, toLines, type Line, type Page } from '../pdf';
import { fold } from '../text';
import { tokenize, type Token } from './tokens';
import { APPENDIX_HEADING, LEGEND_HEADING } from './vocabulary';

export interface TextLine extends Line {
  /** In capitals without accents. */
  text: string;
  readonly tokens: Token[];
}

/** A page's lines, top to bottom. */
export type Sheet = TextLine[];

/** Lines are tokenized on demand, because most of a roster is appendices that are never read. */
export function toSheet(page: Page): Sheet {
  return toLines(page.words).map((line) => {
    let tokens: Token[] | undefined;
    return {
      y: line.y,
      size: line.size,
      words: line.words,
      text: fold(textOf(line.words)),
      get tokens() {
        return (tokens ??= tokenize(line.words));
      },
    };
  });
}

export const endsTheDays = ({ text }: TextLine): boolean => APPENDIX_HEADING.test(text) || LEGEND_HEADING.test(text);
