import { PHRASE_CATEGORIES, type PhraseCategory } from './categories';

export interface Phrase {
  id: string;
  category: PhraseCategory;
  /** In English. */
  source: string;
  lang: string;
  text: string;
}

/** Every phrase in one language. Its pack is loaded on the first call, and no other with it. */
export function phrasesIn(lang: string): Phrase[] {
  const english: Record<PhraseCategory, Record<string, string>> = require('../../assets/phrasebook.json');
  const pack: Record<string, string> = require.context('../../assets/phrases', false, /\.json$/)(`./${lang}.json`);
  return PHRASE_CATEGORIES.flatMap(({ id: category }) =>
    Object.entries(english[category]).map(([id, source]) => ({ id, category, source, lang, text: pack[id] ?? '' })),
  );
}
