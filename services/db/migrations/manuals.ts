export const manuals = 'SELECT 1;';
