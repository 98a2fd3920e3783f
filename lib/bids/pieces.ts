import { startsCell, type Word } from '../pdf';
import { fold } from '../text';

/** The parts of a word that match a global pattern, each with its share of the width. */
export function piecesOf(word: Word, pattern: RegExp): Word[] {
  const edge = (index: number) => word.left + ((word.right - word.left) * index) / word.text.length;
  return [...word.text.matchAll(pattern)].map(({ 0: text, index }) => ({
    ...word,
    text,
    left: edge(index),
    right: edge(index + text.length),
  }));
}

/** As `flatMap`, which is too slow to run over every word of a large package. */
export function splitEach<T, Part extends object | string>(
  items: readonly T[],
  split: (item: T) => Part | Part[] | undefined,
): Part[] {
  const parts: Part[] = [];
  for (const item of items) {
    const part = split(item);
    if (Array.isArray(part)) parts.push(...part);
    else if (part) parts.push(part);
  }
  return parts;
}

/** Folded text, with a tab wherever a new cell starts. */
export function rowText(words: readonly Word[]): string {
  let text = '';
  words.forEach((word, index) => {
    const before = words[index - 1];
    text += (before ? (startsCell(before, word) ? '\t' : ' ') : '') + word.text;
  });
  return fold(text);
}
