export { NewDeckScreen as default } from '@/features/flashcards';
