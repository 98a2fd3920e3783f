export { QuizScreen as default } from '@/features/games';
