export { PuzzleScreen as default } from '@/features/games';
