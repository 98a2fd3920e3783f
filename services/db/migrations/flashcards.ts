export const flashcards = `
CREATE TABLE decks (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(trim(name)) BETWEEN 1 AND 60),
  -- The order of creation. The first deck is the free one.
  position INTEGER NOT NULL
) STRICT;

CREATE TABLE cards (
  id TEXT PRIMARY KEY,
  deckId TEXT NOT NULL REFERENCES decks (id) ON DELETE CASCADE,
  front TEXT NOT NULL CHECK (length(trim(front)) BETWEEN 1 AND 2000),
  back TEXT NOT NULL CHECK (length(trim(back)) BETWEEN 1 AND 2000),
  intervalDays INTEGER NOT NULL CHECK (intervalDays BETWEEN 1 AND 36500),
  dueOn TEXT NOT NULL CHECK (dueOn IS date(dueOn)),
  ease REAL NOT NULL CHECK (ease >= 1),
  position INTEGER NOT NULL
) STRICT;
CREATE INDEX cardsByDue ON cards (deckId, dueOn);
CREATE INDEX cardsByPosition ON cards (deckId, position);
`;
