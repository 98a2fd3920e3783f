export const readiness = 'SELECT 1;';
