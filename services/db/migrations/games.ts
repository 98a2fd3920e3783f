export const games = 'SELECT 1;';
