export const bids = `
CREATE TABLE bidPackages (
  id TEXT PRIMARY KEY,
  month TEXT NOT NULL CHECK (month || '-01' IS date(month || '-01')),
  periodStart TEXT NOT NULL CHECK (periodStart IS date(periodStart)),
  periodEnd TEXT NOT NULL
    CHECK (periodEnd IS date(periodEnd) AND periodEnd BETWEEN periodStart AND date(periodStart, '+1 year')),
  clock TEXT CHECK (clock IN ('local', 'utc')),
  fileName TEXT NOT NULL,
  importedAt INTEGER NOT NULL,
  -- The package with the highest is the open one.
  openOrder INTEGER NOT NULL,
  -- The sort and the filters.
  view TEXT NOT NULL CHECK (json_valid(view))
) STRICT;

CREATE TABLE bidLines (
  id TEXT PRIMARY KEY,
  packageId TEXT NOT NULL REFERENCES bidPackages (id) ON DELETE CASCADE,
  month TEXT NOT NULL,
  position INTEGER NOT NULL,
  page INTEGER NOT NULL,
  lineNo TEXT NOT NULL CHECK (lineNo <> ''),
  kind TEXT NOT NULL CHECK (kind IN ('flying', 'reserve', 'other')),
  creditMinutes INTEGER CHECK (creditMinutes >= 0),
  blockMinutes INTEGER CHECK (blockMinutes >= 0),
  awayMinutes INTEGER CHECK (awayMinutes >= 0),
  daysOff INTEGER CHECK (daysOff >= 0),
  layovers TEXT CHECK (json_type(layovers) = 'array'),
  -- A letter for each day of the period: off, working or unknown.
  days TEXT NOT NULL CHECK (days NOT GLOB '*[^OWU]*'),
  warnings TEXT NOT NULL CHECK (json_type(warnings) = 'array'),
  -- What a reissue did to the line, and for a changed one, how.
  revision TEXT CHECK (revision IN ('added', 'changed', 'withdrawn')),
  changes TEXT NOT NULL,
  pattern TEXT NOT NULL CHECK (json_type(pattern) = 'array')
) STRICT;
CREATE INDEX bidLinesByPackage ON bidLines (packageId, position, revision);

-- The starred lines, by rank, are the bid. An unstarred one keeps its note.
CREATE TABLE bidPlanEntries (
  bidLineId TEXT PRIMARY KEY REFERENCES bidLines (id) ON DELETE CASCADE,
  rank INTEGER NOT NULL CHECK (rank >= starred),
  starred INTEGER NOT NULL CHECK (starred IN (0, 1)),
  note TEXT NOT NULL,
  ticked INTEGER NOT NULL CHECK (ticked IN (0, 1))
) STRICT;
`;
