export const backup = `
-- The one table that a backup leaves out: it describes this phone, and holds the data that a restore replaced.
CREATE TABLE backupState (
  name TEXT PRIMARY KEY CHECK (name IN ('lastExportAt', 'lastRestore', 'replacedData', 'stagedSettings')),
  value TEXT NOT NULL CHECK (json_valid(value))
) STRICT;
`;
