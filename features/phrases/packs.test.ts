import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import languages from '../../assets/languages.json';
import phrasebook from '../../assets/phrasebook.json';
import { PHRASE_CATEGORIES } from './categories';

const SCRIPTS = { Hans: ['Han'], Hant: ['Han'], Jpan: ['Han', 'Hira', 'Kana'], Kore: ['Hang'] };
/** Croatian and Bosnian are so close that half of such short sentences are rightly the same. */
const MOST_SHARED = { 'bs hr': 0.75 };

const english = Object.assign({}, ...Object.values(phrasebook));
const ids = Object.keys(english);
const packs = Object.fromEntries(
  languages.map(({ tag }) => [tag, JSON.parse(readFileSync(`assets/phrases/${tag}.json`, 'utf8'))]),
);

test('there are 82 packs of at least 60 phrases, in the four categories', () => {
  expect(readdirSync('assets/phrases').sort()).toEqual(languages.map(({ tag }) => `${tag}.json`).sort());
  expect(languages).toHaveLength(82);
  expect(Object.keys(phrasebook)).toEqual(PHRASE_CATEGORIES.map(({ id }) => id));
  expect(ids).toEqual(Object.values(phrasebook).flatMap(Object.keys));
  expect(ids.length).toBeGreaterThanOrEqual(60);
});

describe.each(languages)('$name', ({ tag, script, rtl, endonym }) => {
  const pack = packs[tag];

  test('is complete and in its own script', () => {
    expect(Object.keys(pack).sort()).toEqual(ids.toSorted());
    const own = (SCRIPTS[script] ?? [script]).map((name) => `\\p{scx=${name}}`).join('');
    for (const text of [endonym, ...Object.values(pack)]) {
      expect(text).toMatch(new RegExp(`[${own}]`, 'u'));
      expect(text).not.toMatch(new RegExp(`(?![${own}\\p{Lm}])\\p{L}`, 'u'));
    }
    expect(rtl).toBe(['Arab', 'Hebr'].includes(script));
  });

  test('is unlike English and the other packs, and repeats no sentence', () => {
    expect(ids.filter((id) => pack[id] === english[id])).toEqual([]);
    expect(new Set(Object.values(pack)).size).toBe(ids.length);
    for (const other of Object.keys(packs).filter((one) => one > tag)) {
      const shared = ids.filter((id) => pack[id] === packs[other][id]).length / ids.length;
      expect(shared, other).toBeLessThan(MOST_SHARED[`${tag} ${other}`] ?? 0.35);
    }
  });
});

test('Sinhala keeps the joiners that form its conjunct letters', () => {
  expect(Object.values(packs.si).join()).toContain('\u0dca\u200d');
});
