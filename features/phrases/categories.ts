export const PHRASE_CATEGORIES = [
  { id: 'greetings', title: 'Greetings', icon: 'smile' },
  { id: 'safety', title: 'Safety', icon: 'shield-check' },
  { id: 'medical', title: 'Medical', icon: 'medkit' },
  { id: 'service', title: 'Service', icon: 'restaurant' },
] as const;

export type PhraseCategory = (typeof PHRASE_CATEGORIES)[number]['id'];

const FREE_CATEGORIES: PhraseCategory[] = ['safety', 'medical'];
const FREE_LANGUAGES = ['es', 'fr', 'de', 'ar', 'zh-Hans', 'zh-Hant'];

export const needsPro = (tag: string, category: PhraseCategory): boolean =>
  !FREE_CATEGORIES.includes(category) && !FREE_LANGUAGES.includes(tag);
