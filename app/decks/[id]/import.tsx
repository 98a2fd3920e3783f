export { CardImportScreen as default } from '@/features/flashcards';
