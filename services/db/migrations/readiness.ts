export const readiness = `
-- The user's own items, which every duty's checklist shows after the standard ones.
CREATE TABLE checklistItems (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 60),
  required INTEGER NOT NULL CHECK (required IN (0, 1))
) STRICT;

-- Kept on every sector of a period, so that a revision can remove any of them.
CREATE TABLE checklistTicks (
  dutyId TEXT NOT NULL REFERENCES duties (id) ON DELETE CASCADE,
  itemId TEXT NOT NULL,
  done INTEGER NOT NULL CHECK (done IN (0, 1)),
  -- The times or dates that were acknowledged. The tick lapses when they change.
  basis TEXT NOT NULL,
  PRIMARY KEY (dutyId, itemId)
) STRICT;

CREATE TABLE briefings (
  dutyId TEXT PRIMARY KEY REFERENCES duties (id) ON DELETE CASCADE,
  -- These two are null while they are carried over from the sector before.
  position TEXT,
  crew TEXT,
  paxLoad INTEGER CHECK (paxLoad BETWEEN 0 AND 999),
  specials TEXT NOT NULL DEFAULT '',
  service TEXT NOT NULL DEFAULT ''
) STRICT;

CREATE TABLE crewDocuments (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('passport', 'licence', 'medical', 'visa', 'training')),
  name TEXT NOT NULL CHECK (length(name) <= 40),
  expiresOn TEXT NOT NULL CHECK (expiresOn IS date(expiresOn))
) STRICT;
`;
