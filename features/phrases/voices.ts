import { lowest } from '@/lib/lists';
import type { Voice } from '@/services/speech';

/** Codes that speech engines still use for the phrasebook's languages. */
const ALIASES: Record<string, string> = { iw: 'he', in: 'id', no: 'nb', tl: 'fil', jw: 'jv', cmn: 'zh' };
const REGIONS_BY_SCRIPT: Record<string, string> = { hans: 'cn', hant: 'tw' };

function spokenForm(tag: string): { language: string; region?: string } {
  const [code = '', ...subtags] = tag.toLowerCase().split(/[-_#]+/);
  const isCantonese = code === 'zh' && subtags.some((subtag) => ['yue', 'hk', 'mo'].includes(subtag));
  return {
    language: isCantonese ? 'yue' : (ALIASES[code] ?? code),
    region: subtags.find((subtag) => subtag.length === 2) ?? REGIONS_BY_SCRIPT[subtags[0] ?? ''],
  };
}

/** The first voice of the language, from its own region if there is one. Never a voice of another language. */
export function voiceFor(tag: string, voices: readonly Voice[]): Voice | undefined {
  // Where a tag names no region, the language's namesake country usually is its home: fr-FR, de-DE.
  const { language, region = language } = spokenForm(tag);
  return lowest(
    voices.filter((voice) => spokenForm(voice.language).language === language),
    (voice) => Number(spokenForm(voice.language).region !== region),
  );
}
