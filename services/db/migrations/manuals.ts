/**
 * Marks count as letters, or Hindi and Thai words would fall apart at every vowel sign. The two variation selectors do
 * not, or an emoji would become part of the word after it.
 */
const TOKENIZER = `"unicode61 remove_diacritics 2 categories 'L* N* M*' separators '\ufe0e\ufe0f'"`;

/** A full-text index that holds no text of its own. Triggers keep it, so restoring the table restores it too. */
function searchIndex(index: string, table: string, key: string, columns: string[]): string {
  const values = (row: string) => [key, ...columns].map((column) => `${row}.${column}`).join();
  const add = `INSERT INTO ${index} (rowid, ${columns}) VALUES (${values('new')});`;
  const remove = `INSERT INTO ${index} (${index}, rowid, ${columns}) VALUES ('delete', ${values('old')});`;
  return `
CREATE VIRTUAL TABLE ${index} USING fts5 (
  ${columns}, content = ${table}, content_rowid = ${key}, prefix = 2, tokenize = ${TOKENIZER}
);
CREATE TRIGGER ${index}Added AFTER INSERT ON ${table} BEGIN ${add} END;
CREATE TRIGGER ${index}Removed AFTER DELETE ON ${table} BEGIN ${remove} END;
CREATE TRIGGER ${index}Changed AFTER UPDATE ON ${table} BEGIN ${remove} ${add} END;`;
}

export const manuals = `
CREATE TABLE manualDocs (
  docNo INTEGER PRIMARY KEY CHECK (docNo BETWEEN 1 AND 1000000000),
  id TEXT NOT NULL UNIQUE CHECK (id <> '' AND id NOT GLOB '*[^0-9A-Za-z-]*'),
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
  category TEXT NOT NULL CHECK (length(category) BETWEEN 1 AND 40),
  version TEXT NOT NULL CHECK (length(version) <= 30),
  format TEXT NOT NULL CHECK (format IN ('markdown', 'text', 'pdf')),
  source TEXT NOT NULL CHECK (source IN ('library', 'import')),
  bytes INTEGER NOT NULL CHECK (bytes >= 0),
  updatedAt INTEGER NOT NULL CHECK (updatedAt BETWEEN 0 AND 253402300799999)
) STRICT;

-- A manual's body, in pieces of about a screenful, so that opening or searching it never reads the whole.
CREATE TABLE manualPassages (
  -- The manual's number in the millions, then the passage's place in it: a search hit names its manual with no join.
  id INTEGER PRIMARY KEY,
  docNo INTEGER NOT NULL REFERENCES manualDocs (docNo) ON DELETE CASCADE CHECK (docNo = id / 1000000),
  heading TEXT NOT NULL CHECK (length(heading) <= 300),
  -- The heading's depth, or 0 where the passage continues the one before.
  level INTEGER NOT NULL CHECK (level BETWEEN 0 AND 6),
  page INTEGER CHECK (page > 0),
  body TEXT NOT NULL CHECK (length(body) <= 16000)
) STRICT;
CREATE INDEX manualPassagesByPage ON manualPassages (docNo, page);
CREATE INDEX manualHeadings ON manualPassages (docNo, id, level, heading, page) WHERE level > 0;
${searchIndex('manualTitleIndex', 'manualDocs', 'docNo', ['title'])}
${searchIndex('manualHeadingIndex', 'manualPassages', 'id', ['heading'])}
${searchIndex('manualTextIndex', 'manualPassages', 'id', ['heading', 'body'])}
`;
