export const backup = 'SELECT 1;';
