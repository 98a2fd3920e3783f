export { EditCardScreen as default } from '@/features/flashcards';
