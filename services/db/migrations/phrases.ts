export const phrases = 'SELECT 1;';
