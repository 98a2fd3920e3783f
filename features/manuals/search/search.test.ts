import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { freshDatabase } from '@/test/support/database';
import { storeManuals } from '@/test/support/manuals';
import { fromStored, toStored } from '../storedText';
import { placesIn } from './postings';
import { searchManuals } from './searchManuals';
import { snippetOf } from './snippet';
import { hitFinder } from './terms';

async function holding(files) {
  const database = await freshDatabase();
  await storeManuals(database, files);
  return database;
}

/** What the best result's snippet marks. */
async function marked(text, query) {
  const [found] = await searchManuals(await holding({ '0.md': text }), query);
  if (!found) return null;
  const findHits = hitFinder(query);
  const snippet = snippetOf(found.passages[0], 'markdown', findHits);
  return findHits(snippet)
    .map(({ start, end }) => snippet.slice(start, end))
    .join('|');
}

test.each([
  ['Start the **evacuation** now', 'EVAC', 'evacuation'],
  ['Déclenchez l’évacuation', 'evacuation declen', 'Déclenchez|évacuation'],
  ['Oxygene portatif', 'oxygène', 'Oxygene'],
  ['Oxyge\u0300ne portatif', 'oxygène', 'Oxygène'],
  ['Lối thoát hiểm', 'loi hiem', 'Lối|hiểm'],
  ['Put on the life vest', 'life-vest', 'life vest'],
  ['On the captain’s order', "captain's", 'captain’s'],
  ['See 2.5, 5.23 and 5.2 below', '5.2', '5.2'],
  ['Fit your mask', 'fit the mask o', 'Fit|mask'],
  ['Type A doors are wide', 'type A', 'Type|A'],
  ['Fire AND smoke, NOT fumes', '"NOT (AND* ^fire:', 'Fire|AND|NOT'],
  ['⚠️Warning', 'warning', 'Warning'],
  ['Έξοδος κινδύνου', 'ΚΙΝΔΥΝΟΥ εξοδ', 'Έξοδος|κινδύνου'],
  ['Покиньте самолёт', 'САМОЛЕТ', 'самолёт'],
  ['请在紧急出口旁使用AED设备', '出口 aed', '出口|AED'],
  ['シートベルトを締めてください', 'ベルト', 'ベルト'],
  ['กรุณารัดเข็มขัดนิรภัย', 'เข็มขัด', 'เข็มขัด'],
  ['비상구를 확인하십시오', '비상구', '비상구를'],
  ['आपातकालीन निकास द्वार', 'निकास', 'निकास'],
  ['افتح مخرج الطوارئ', 'مخرج', 'مخرج'],
  ['请在紧急出口旁', '口出', null],
  ['Disarm the door', 'arm', null],
  ['Arm the door', 'arm slide', null],
  ['Arm the door', '"*()-', null],
])('in "%s", searching %s marks %s', async (text, query, expected) => {
  expect(await marked(text, query)).toBe(expected);
});

test('nothing that can be typed is a syntax error', async () => {
  const database = await holding({ 'a.md': 'NEAR the heading' });
  const syntax = fc.string({ unit: fc.constantFrom(...'"\'*^:(){}+-,.\\ \0\u0301', 'NEAR', 'OR', 'heading', 'a') });
  await fc.assert(
    fc.asyncProperty(fc.oneof(syntax, fc.string({ unit: 'binary' })), async (query) => {
      expect((await searchManuals(database, query)).length).toBeLessThan(2);
      expect(hitFinder(query)('NEAR the heading').every(({ start, end }) => start < end)).toBe(true);
    }),
    { numRuns: 400 },
  );
});

test('stored text reads back as it was written', () => {
  const unit = fc.oneof(fc.constantFrom(...'出口がเข็มέё\u200d '), fc.string({ unit: 'grapheme', maxLength: 2 }));
  fc.assert(fc.property(fc.string({ unit }), (text) => fromStored(toStored(text)) === text.normalize('NFC')));
});

test('a title outranks a heading, a heading the text, and terms together those apart', async () => {
  const database = await holding({
    'Apart.md': '## One\n\nAn oven.\n\n## Two\n\nA fire.',
    'Body.md': 'A fire in an oven.',
    'Heading.md': '## Oven fire\n\nCut the power.',
    'Oven fires.md': 'Cut the power.',
  });
  const found = await searchManuals(database, 'oven fire');
  expect(found.map(({ manual }) => manual.title)).toEqual(['Oven fires', 'Heading', 'Body', 'Apart']);
});

test('the section about a word is found behind hundreds that mention it', async () => {
  const mentions = Array.from({ length: 800 }, (_, index) => `## Item ${index}\n\nMind the slide.\n`).join('\n');
  const database = await holding({ 'Big.md': `${mentions}\n## Slide failure\n\nRedirect.`, 'Other.txt': 'A slide.' });
  const [{ manual, passages, placeCount }] = await searchManuals(database, 'slide');
  expect([passages[0].section, passages.length, placeCount]).toEqual(['Slide failure', 3, 801]);
  expect(await placesIn(database, manual.docNo, 'slide')).toHaveLength(801);
  expect(await placesIn(database, manual.docNo, 'slide redirect')).toEqual([passages[0].id]);
  expect(await placesIn(database, manual.docNo, 'slide zebra')).toEqual([]);
});

test('a hit deep in a section is named by that section, and its snippet starts near it', async () => {
  const database = await holding({
    'a.md': `## Galley\n\n${'Stow the carts.\n\n'.repeat(200)}${'Then '.repeat(50)}latch.`,
  });
  const [passage] = (await searchManuals(database, 'latch'))[0].passages;
  expect([passage.heading, passage.section]).toEqual(['', 'Galley']);
  expect(snippetOf(passage, 'markdown', hitFinder('latch'))).toBe(`…${'Then '.repeat(6)}latch.`);
});
