const GAME = `game TEXT PRIMARY KEY CHECK (game IN ('memory-small', 'memory-medium', 'memory-large', 'quiz', 'puzzle'))`;

export const games = `
CREATE TABLE gameScores (
  ${GAME},
  best INTEGER NOT NULL CHECK (best > 0),
  playedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE gameSaves (
  ${GAME},
  state TEXT NOT NULL CHECK (json_valid(state)),
  -- Whether this game is the one that set the best score.
  isRecord INTEGER NOT NULL CHECK (isRecord IN (0, 1)),
  savedAt INTEGER NOT NULL
) STRICT;
`;
