export const layovers = 'SELECT 1;';
