import { expect, test } from 'vitest';
import { PALETTES } from './palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const PAIRS = [
  ...['ink', 'soft', 'faint', 'accent', 'danger'].flatMap((text) =>
    ['page', 'card', 'field', 'wash'].map((surface) => [text, surface]),
  ),
  ['onInk', 'ink'],
  ['onLime', 'lime'],
  ['onWash', 'wash'],
  ['onAmber', 'amber'],
  ['onDanger', 'dangerFill'],
];

test.each(Object.entries(PALETTES))('all text has a contrast of 4.5 in %s', (_name, palette) => {
  const weak = PAIRS.filter((pair) => {
    const [darker, lighter] = pair.map((role) => luminance(palette[role])).sort((a, b) => a - b);
    return lighter / darker < 4.5;
  });
  expect(weak).toEqual([]);
});
