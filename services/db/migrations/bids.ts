export const bids = 'SELECT 1;';
