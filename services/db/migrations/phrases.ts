export const phrases = `
CREATE TABLE recentLanguages (
  tag TEXT PRIMARY KEY CHECK (length(tag) BETWEEN 2 AND 12),
  openedAt INTEGER NOT NULL
) STRICT;
`;
