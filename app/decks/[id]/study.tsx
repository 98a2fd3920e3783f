export { StudyScreen as default } from '@/features/flashcards';
