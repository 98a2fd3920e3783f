// Writes assets/country-languages.json: the phrasebook's languages in each country, from countries-list (MIT).
import { countries } from 'countries-list';
import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import languages from '../assets/languages.json';
import { distinct } from '../lib/lists';

const filepath = 'assets/country-languages.json';

const TAGS_BY_CODE: Record<string, string> = { zh: 'zh-Hans', pt: 'pt-PT', no: 'nb', tl: 'fil', ku: 'ckb' };

/** The source lists official languages in no set order, and knows no scripts or regional forms. */
const CORRECTIONS: Record<string, string[]> = {
  AF: ['fa', 'ps', 'uz'],
  // Its "pa" for Aruba and Curaçao is Papiamento, not Punjabi.
  AW: ['nl', 'es'],
  CW: ['nl', 'es'],
  BR: ['pt-BR'],
  CN: ['zh-Hans', 'yue'],
  CY: ['el', 'tr'],
  DZ: ['ar', 'fr'],
  EH: ['ar', 'es'],
  ET: ['am', 'so'],
  FO: ['da'],
  GL: ['da'],
  HK: ['yue', 'zh-Hant'],
  HT: ['ht', 'fr'],
  ID: ['id', 'jv'],
  IN: ['hi', 'bn', 'mr', 'te', 'ta', 'gu', 'ur', 'kn', 'or', 'ml', 'pa'],
  MA: ['ar', 'fr'],
  MK: ['mk', 'sq'],
  MO: ['yue', 'zh-Hant', 'pt-PT'],
  MU: ['fr'],
  MY: ['ms', 'zh-Hans', 'ta'],
  NE: ['ha', 'fr'],
  NG: ['ha', 'yo'],
  PH: ['fil', 'ceb'],
  // Pakistan writes Punjabi in another script than the phrasebook's.
  PK: ['ur', 'ps'],
  SG: ['zh-Hans', 'ms', 'ta'],
  TN: ['ar', 'fr'],
  TW: ['zh-Hant'],
  ZA: ['zu', 'af'],
};

const known = new Set(languages.map(({ tag }) => tag));
const rows = Object.entries(countries).flatMap(([code, { name, languages: spoken }]) => {
  const tags = CORRECTIONS[code] ?? spoken.map((one) => TAGS_BY_CODE[one] ?? one).filter((tag) => known.has(tag));
  return tags.length > 0 ? [[code, { name, tags: distinct(tags) }]] : [];
});

void resolveConfig(filepath)
  .then((options) => format(JSON.stringify(Object.fromEntries(rows)), { ...options, filepath }))
  .then((json) => writeFileSync(filepath, json));
