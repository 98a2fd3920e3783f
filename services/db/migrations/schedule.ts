export const schedule = `
CREATE TABLE importBatches (
  id TEXT PRIMARY KEY,
  month TEXT NOT NULL,
  fileName TEXT NOT NULL,
  importedAt INTEGER NOT NULL,
  rowCount INTEGER NOT NULL,
  errorCount INTEGER NOT NULL,
  -- What the import overwrote. Only the latest import keeps it.
  undo TEXT CHECK (undo IS NULL OR json_valid(undo))
) STRICT;
CREATE INDEX importBatchesUndoable ON importBatches (importedAt) WHERE undo IS NOT NULL;

CREATE TABLE duties (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL CHECK (date IS date(date)),
  type TEXT NOT NULL CHECK (type IN ('flight', 'standby', 'reserve', 'training', 'off', 'deadhead')),
  code TEXT,
  label TEXT,
  flightNo TEXT,
  depIata TEXT CHECK (depIata GLOB '[A-Z][A-Z][A-Z]'),
  arrIata TEXT CHECK (arrIata GLOB '[A-Z][A-Z][A-Z]'),
  reportAt INTEGER CHECK (reportAt IS NULL OR type <> 'off'),
  depAt INTEGER,
  arrAt INTEGER,
  releaseAt INTEGER,
  reportEstimated INTEGER NOT NULL CHECK (reportEstimated IN (0, 1)),
  source TEXT NOT NULL CHECK (source IN ('manual', 'pdf')),
  importBatchId TEXT REFERENCES importBatches (id) ON DELETE SET NULL,
  edited INTEGER NOT NULL CHECK (edited IN (0, 1)),
  notes TEXT NOT NULL
) STRICT;
CREATE INDEX dutiesByDate ON duties (date);
CREATE INDEX dutiesByReport ON duties (reportAt);
CREATE INDEX dutiesByImport ON duties (importBatchId);
`;
