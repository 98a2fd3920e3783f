export { ShowPhraseScreen as default } from '@/features/phrases';
