export const wellness = 'SELECT 1;';
