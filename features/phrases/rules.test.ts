import { describe, expect, test } from 'vitest';
import { HOUR } from '@/lib/time';
import { freshDatabase } from '@/test/support/database';
import { storeDuties } from '@/test/support/duties';
import countries from '../../assets/country-languages.json';
import { needsPro } from './categories';
import { allLanguages, answersTo, findLanguages, languagesOfCountry } from './languages';
import { flightLanguages, recentLanguages, rememberLanguage } from './store';
import { voiceFor } from './voices';

const tags = (languages) => languages.map(({ tag }) => tag).join(' ');

test.each([
  ['es', 'en-US es-MX es-ES', 'es-ES'],
  ['es', 'en-US es_US', 'es_US'],
  ['pt-BR', 'pt-PT pt_BR', 'pt_BR'],
  ['pt-PT', 'pt-BR pt-PT', 'pt-PT'],
  ['pt-PT', 'pt-BR', 'pt-BR'],
  ['he', 'iw_IL', 'iw_IL'],
  ['id', 'hi-IN in-ID', 'in-ID'],
  ['nb', 'nn-NO no-NO', 'no-NO'],
  ['fil', 'fi-FI tl-PH', 'tl-PH'],
  ['jv', 'jw-ID', 'jw-ID'],
  ['fi', 'fil-PH', undefined],
  ['ko', 'kok-IN', undefined],
  ['ckb', 'ku-TR', undefined],
  ['zh-Hans', 'zh-HK zh-TW cmn-CN', 'cmn-CN'],
  ['zh-Hant', 'zh-HK zh-CN zh_TW_#Hant', 'zh_TW_#Hant'],
  ['zh-Hant', 'zh-HK zh-Hant-HK yue-HK', undefined],
  ['yue', 'zh-CN zh-HK', 'zh-HK'],
  ['yue', 'zh-CN zh-TW', undefined],
])('%s among the voices %s is spoken by %s', (tag, installed, chosen) => {
  const voices = installed.split(' ').map((language) => ({ identifier: language, language }));
  expect(voiceFor(tag, voices)?.identifier).toBe(chosen);
});

describe('languages', () => {
  test.each(
    Object.entries({ CN: 'zh-Hans yue', TW: 'zh-Hant', HK: 'yue zh-Hant', BR: 'pt-BR', AO: 'pt-PT', NO: 'nb' }),
  )('of %s are %s', (country, expected) => expect(tags(languagesOfCountry(country))).toBe(expected));

  test('are each spoken somewhere, and none where only English is', () => {
    const spoken = new Set(Object.values(countries).flatMap((country) => country.tags));
    expect(spoken).toEqual(new Set(allLanguages().map(({ tag }) => tag)));
    expect([...languagesOfCountry('GB'), ...languagesOfCountry('')]).toEqual([]);
  });

  test.each([
    ['SPAN', 'es'],
    ['espanol', 'es'],
    ['рус', 'ru'],
    ['ελληνικα', 'el'],
    ['中文', 'zh-Hans zh-Hant'],
    ['mandarin trad', 'zh-Hant'],
    ['farsi', 'fa'],
    ["o'zbek", 'uz'],
  ])('are found by %s', (query, expected) => expect(tags(findLanguages(query).named)).toBe(expected));

  test('are found by country', () => {
    const [[country, languages]] = findLanguages('philipp').byCountry;
    expect([country, tags(languages)]).toEqual(['Philippines', 'fil ceb']);
  });
});

test('a phrase is found by the starts of its words, in any order', () => {
  expect(answersTo('Please fasten your seat belt.', 'BELT fast')).toBe(true);
  expect(answersTo('Please fasten your seat belt.', 'eat')).toBe(false);
});

test('safety and medical are free everywhere, and the rest in five languages', () => {
  const free = (category) => allLanguages().filter(({ tag }) => !needsPro(tag, category));
  expect([free('safety').length, free('medical').length]).toEqual([82, 82]);
  for (const category of ['greetings', 'service']) expect(tags(free(category))).toBe('ar zh-Hans zh-Hant fr de es');
});

test('the four latest languages are recent, newest first', async () => {
  const database = await freshDatabase();
  for (const [at, tag] of ['ja', 'es', 'th', 'fr', 'de', 'es'].entries()) await rememberLanguage(database, tag, at);
  expect(tags(await recentLanguages(database))).toBe('es de fr th');
});

test('the flight’s languages follow the sectors still to be flown, past a standby', async () => {
  const database = await freshDatabase();
  const at = (hours) => Date.parse('2027-03-02T00:00Z') + hours * HOUR;
  const blank = { code: null, label: null, flightNo: null, reportEstimated: false };
  const sector = (depIata, arrIata, hour) => ({
    ...{ ...blank, type: 'flight', date: '2027-03-02', reportAt: at(6), releaseAt: at(14) },
    ...{ depIata, arrIata, depAt: at(hour), arrAt: at(hour + 2) },
  });
  const standby = { ...sector('LIS', null, -20), type: 'standby', reportAt: at(-20), releaseAt: at(-12) };
  await storeDuties(database, [standby, sector('LIS', 'ZRH', 7), sector('ZRH', 'OSL', 11)]);

  const before = await flightLanguages(database, at(-30));
  expect([before.route, before.underWay, tags(before.languages)]).toEqual([
    'LIS → ZRH → OSL',
    false,
    'de nb pt-PT fr it',
  ]);
  const aloft = await flightLanguages(database, at(12));
  expect([aloft.route, aloft.underWay, tags(aloft.languages)]).toEqual(['ZRH → OSL', true, 'nb de fr it']);
  expect(await flightLanguages(database, at(15))).toBeNull();
});
