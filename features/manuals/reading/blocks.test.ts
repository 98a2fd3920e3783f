import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { markdownPassages, textPassages } from '../passages';
import { blockText, toBlocks } from './blocks';
import { markHits } from './spans';

const blocksOf = (text) => [...markdownPassages(text)].flatMap((passage) => toBlocks(passage, 'markdown'));
const plainBlocksOf = (text) => [...textPassages(text)].flatMap((passage) => toBlocks(passage, 'text'));
const shown = (text) => blocksOf(text).map((block) => [block.marker, blockText(block)].filter(Boolean).join(' '));
const numbered = (count, line) => Array.from({ length: count }, (_, index) => line(index + 1));

test('emphasis, code and safe links become spans', () => {
  const [{ spans }] = blocksOf('***Stop*** `L1` ~~old~~ [site](https://example.invalid) [door](crosscheck://manual/x)');
  expect(spans.filter(({ text }) => text.trim())).toEqual([
    { text: 'Stop', strong: true, em: true },
    { text: 'L1', code: true },
    { text: 'old', del: true },
    { text: 'site', href: 'https://example.invalid' },
    { text: 'door' },
  ]);
});

test.each([
  ['<script>alert(1)</script>', ['<script>alert(1)</script>']],
  ['A <b onclick="x">bold</b> word', ['A <b onclick="x">bold</b> word']],
  ['![Slide](https://example.invalid/a.png)', ['[Picture: Slide]']],
  ['5 &deg;C &amp; &#8804; 8, \\*not\\* R&D;', ['5 °C & ≤ 8, *not* R&D;']],
  ['Wait 5~10 or 20~30 s', ['Wait 5~10 or 20~30 s']],
  ['1. Arm\n2. Check\n5. Report', ['1. Arm', '2. Check', '5. Report']],
  ['1. Arm\n1. Check\n   - [x] Pin', ['1. Arm', '2. Check', '☑ Pin']],
])('%j reads as %j', (text, expected) => expect(shown(text)).toEqual(expected));

test('headings of both kinds start passages, but not inside code', () => {
  const text = 'Doors\r\n=====\r\n\r\n## Arming ##\r\n```\r\n# not one\r\n```\r\n\r\nSlides\r\n---\r\n- item\r\n---';
  const headings = [...markdownPassages(text)].map(({ level, heading }) => `${level} ${heading}`);
  expect(headings).toEqual(['1 Doors', '2 Arming', '2 Slides']);
});

test('a long table, list or code block stays one across the cuts', () => {
  const table = blocksOf(['| Seat | Item |', '|---|---|', ...numbered(600, (n) => `| ${n}A | Vest |`)].join('\n'));
  expect(table.filter(({ isHead }) => !isHead).map(blockText)).toEqual(numbered(600, (n) => `${n}A · Vest`));
  expect(table.filter(({ isHead }) => isHead).length).toBeGreaterThan(1);

  const steps = numbered(600, (n) => `${n}. Check it`);
  expect(shown(steps.join('\n'))).toEqual(steps);
  expect(shown(numbered(600, () => '1. Check it').join('\n'))).toEqual(steps);

  const code = blocksOf(['```', ...numbered(900, (n) => `# ${n}`), '```', 'After'].join('\n'));
  expect(code.filter(({ kind }) => kind !== 'code').map(blockText)).toEqual(['After']);
});

test('a text file is shown as typed, with its numbered and capital lines as headings', () => {
  const blocks = plainBlocksOf('BATTERIES\n> 100 Wh: *ask*\n# of spares: 2\n\n4.2 Stowage\n\n2.5 kg is the limit');
  expect(blocks.map((block) => [block.level, blockText(block)])).toEqual([
    [1, 'BATTERIES'],
    [undefined, '> 100 Wh: *ask*\n# of spares: 2'],
    [2, '4.2 Stowage'],
    [undefined, '2.5 kg is the limit'],
  ]);
});

test('no word is lost or moved, wherever the cuts fall', () => {
  const start = fc.constantFrom('', '\n', '# ', '- ', '  - ', '> ', '\n```\n', '\n---\n', '===\n', '    ');
  const lines = fc.array(fc.tuple(start, fc.constantFrom(1, 3, 60, 900)), { maxLength: 14 });
  fc.assert(
    fc.property(lines, (shapes) => {
      let next = 0;
      const text = shapes.map(([mark, count]) => mark + numbered(count, () => `w${next++}`).join(' ')).join('\n');
      for (const read of [blocksOf, plainBlocksOf])
        expect(read(text).map(blockText).join(' ').match(/w\d+/g)?.join()).toBe(text.match(/w\d+/g)?.join());
    }),
    { numRuns: 60 },
  );
});

test.each(['>', '- ', '1. ', '*', '[', '*a ', '|', 'x', '😀'])('a file of nothing but %j still opens', (unit) => {
  const passages = [...markdownPassages(`${unit.repeat(9000)}end`)];
  expect(passages.every(({ body }) => body.length < 8000 && body.isWellFormed())).toBe(true);
  expect(passages.flatMap((passage) => toBlocks(passage, 'markdown').map(blockText)).join('')).toContain('end');
});

test('a hit is marked across a change of style', () => {
  const spans = markHits([{ text: 'a life ' }, { text: 'vest on', strong: true }], [{ start: 2, end: 11 }]);
  expect(spans.map(({ text, isHit }) => (isHit ? `[${text}]` : text)).join('')).toBe('a [life ][vest] on');
});
