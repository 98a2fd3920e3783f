export { NewCardScreen as default } from '@/features/flashcards';
