export { PhraseListScreen as default } from '@/features/phrases';
