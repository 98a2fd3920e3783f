import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { freshDatabase } from '@/test/support/database';
import { manualFile, manualPdf, storeManuals } from '@/test/support/manuals';
import { MEGABYTE } from '../manual';
import { contentsOf } from '../store';
import { readManual, refusalText } from './readManual';

const TEXT = '---\nversion: 4\n---\n# Sécurité\n\nOxygène à 5 °C.\n\n| A | B |\n|---|---|\n| 1 | 2 |\n';
const read = (name, content) => readManual(manualFile(name, content));

test.each([
  ['Windows line ends and a byte order mark', `\ufeff${TEXT.replaceAll('\n', '\r\n')}`],
  ['old Mac line ends', TEXT.replaceAll('\n', '\r')],
  ['accents apart from their letters', TEXT.normalize('NFD')],
])('a file with %s reads like a clean one', async (_name, variant) => {
  expect(await read('A.MD', variant)).toEqual(await read('a.md', TEXT));
});

test.each([
  ['notepad-unicode.txt', Buffer.from(`\ufeff${TEXT}`, 'utf16le'), 'isn’t UTF-8'],
  ['unmarked-utf16.txt', Buffer.from('Doors', 'utf16le'), 'isn’t UTF-8'],
  ['notepad-ansi.txt', Buffer.from(TEXT, 'latin1'), 'isn’t UTF-8'],
  ['textedit.txt', '{\\rtf1\\ansi Doors}', 'rich text'],
  ['manual.docx', 'PK', 'A .docx file can’t be read'],
  ['empty.md', ' \r\n\r\n', 'no text'],
  ['scan.pdf', readFileSync('test/fixtures/rosters/refuse-image-only.pdf'), 'No readable text found'],
  ['renamed.pdf', 'Not a PDF', 'No readable text found'],
])('%s is refused with its cause', async (name, content, cause) => {
  expect(await read(name, content).catch(refusalText)).toContain(cause);
});

test('a file over 50 MB is refused unread', async () => {
  await expect(readManual({ name: 'a.txt', size: 50 * MEGABYTE + 1 })).rejects.toThrow('51 MB, and the limit is 50 MB');
});

test.each([
  ['Cabin_Manual_Rev12.txt', 'Text', { title: 'Cabin Manual', version: '12' }],
  ['SEP (v3.1) (1).md', 'Text', { title: 'SEP', version: '3.1' }],
  ['A320 service 2027.txt', '# Text', { title: 'A320 service 2027' }],
  ['doors-v2.md', '# **Door** drills\nText', { title: 'Door drills', version: '2' }],
  ['Handbook.md', '# Chapter 1\n# Chapter 2', { title: 'Handbook' }],
  ['x.md', '---\ntitle: "Galley"\nCategory: Service\n---\nText', { title: 'Galley', category: 'Service' }],
])('%s suggests its label', async (name, text, label) => {
  expect((await read(name, text)).suggested).toEqual(label);
});

test('a PDF gives headings, flowing paragraphs, steps, cells and pages', async () => {
  const wrapped = [
    'Before any door is armed, the crew member at that station checks that the sill is clear and that the',
    'steps have gone.',
  ];
  const head = ['ZQ Cabin Manual', 13];
  const pdf = await manualPdf([
    [head, ['Doors', 18], ...wrapped, '1. Arm the door', '2. Cross-check', '', 'L1\tSlide-raft'],
    [],
    [head, '', '4.2 Disarming', 'Wait for the command.'],
    [head, '', 'Report to the purser.'],
  ]);
  const { content, caveat } = await read('doors.pdf', pdf);
  expect(content.passages.map(({ page, level, heading, body }) => [page, level, heading, body])).toEqual([
    [1, 0, '', 'ZQ Cabin Manual'],
    [1, 1, 'Doors', `${wrapped.join(' ')}\n1. Arm the door\n2. Cross-check\n\nL1 | Slide-raft`],
    [3, 0, '', 'ZQ Cabin Manual'],
    [3, 2, '4.2 Disarming', 'Wait for the command.'],
    [4, 0, '', 'ZQ Cabin Manual\n\nReport to the purser.'],
  ]);
  expect(caveat).toContain('No text was found on 1 page of 4.');
});

test('the contents of a PDF without headings are its pages', async () => {
  const database = await freshDatabase();
  await storeManuals(database, { 'notes.pdf': await manualPdf([['First note.'], ['Second note.']]) });
  expect((await contentsOf(database, 1)).map(({ heading }) => heading)).toEqual(['Page 1', 'Page 2']);
});
