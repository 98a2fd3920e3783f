export const flashcards = 'SELECT 1;';
