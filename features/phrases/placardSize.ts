const SMALLEST = 26;
const LARGEST = 64;
/** In font sizes: a generous letter's width, and the height of a line with its ragged end allowed for. */
const LETTER_WIDTH = 0.72;
const LINE_HEIGHT = 1.8;

/** Chinese and Japanese characters are square, and a line may break after any of them. */
const SQUARE = /[\u3000-\u9fff]/g;

/** The font size at which a text fills a box, without breaking its longest word. */
export function placardSize(text: string, width: number, height: number): number {
  const spaced = text.replace(SQUARE, '$& ');
  const longestWord = Math.max(...spaced.split(' ').map((word) => word.length));
  const byArea = Math.sqrt((width * height) / (spaced.length * LETTER_WIDTH * LINE_HEIGHT));
  return Math.floor(Math.max(SMALLEST, Math.min(LARGEST, byArea, width / (longestWord * LETTER_WIDTH))));
}
