import { distinct } from '@/lib/lists';
import { fold } from '@/lib/text';

export interface PhraseLanguage {
  /** BCP 47. */
  tag: string;
  name: string;
  endonym: string;
  otherNames?: string[];
  rtl: boolean;
}

export const allLanguages = (): PhraseLanguage[] => require('../../assets/languages.json');

const countryTable = (): Record<string, { name: string; tags: string[] }> =>
  require('../../assets/country-languages.json');

/** In the order given, without those that the phrasebook lacks. */
export function languagesTagged(tags: readonly string[]): PhraseLanguage[] {
  return distinct(tags).flatMap((tag) => allLanguages().find((language) => language.tag === tag) ?? []);
}

/** The phrasebook's languages that are spoken in a country (ISO 3166), the main one first. */
export const languagesOfCountry = (countryCode: string): PhraseLanguage[] =>
  languagesTagged(countryTable()[countryCode]?.tags ?? []);

const wordsOf = (text: string) =>
  fold(text)
    .replace(/['ʻ‘’]/g, '')
    .split(/[\s(),.?!¿¡-]+/)
    .filter(Boolean);

/** Whether each typed word starts a word of the text. Beyond Latin, where words may not be spaced, anywhere will do. */
export function answersTo(text: string, query: string): boolean {
  const words = ` ${wordsOf(text).join(' ')}`;
  return wordsOf(query).every((typed) => words.includes(/^[A-Z]/.test(typed) ? ` ${typed}` : typed));
}

/** Languages by any of their names, and then by country, since a passport is often the only clue. */
export function findLanguages(query: string): { named: PhraseLanguage[]; byCountry: [string, PhraseLanguage[]][] } {
  const countries = query.trim().length < 3 ? [] : Object.values(countryTable());
  return {
    named: allLanguages().filter(({ name, endonym, otherNames = [] }) =>
      answersTo([name, endonym, ...otherNames].join(' '), query),
    ),
    byCountry: countries
      .filter(({ name }) => answersTo(name, query))
      .map(({ name, tags }) => [name, languagesTagged(tags)]),
  };
}
