export { GamesScreen } from './GamesScreen';
export { MemoryScreen } from './memory/MemoryScreen';
export { PuzzleScreen } from './puzzle/PuzzleScreen';
export { QuizScreen } from './quiz/QuizScreen';
