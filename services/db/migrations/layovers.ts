const CODE = `GLOB '[A-Z][A-Z][A-Z]'`;
/** From 1970 to the year 9999. */
const INSTANT = 'BETWEEN 0 AND 253370764800000';

/** Money is text, so that it stays exact: digits with at most one point between them. */
const decimal = (column: string) =>
  `${column} GLOB '[0-9]*' AND ${column} GLOB '*[0-9]' AND ${column} NOT GLOB '*[^0-9.]*'
   AND ${column} NOT GLOB '*.*.*' AND length(${column}) <= 48`;
const positive = (column: string) => `${decimal(column)} AND ${column} GLOB '*[1-9]*'`;

export const layovers = `
CREATE TABLE destinations (
  id TEXT PRIMARY KEY,
  iata TEXT NOT NULL UNIQUE CHECK (iata ${CODE}),
  city TEXT NOT NULL,
  notes TEXT NOT NULL,
  added INTEGER NOT NULL CHECK (added IN (0, 1))
) STRICT;
CREATE INDEX destinationsByCity ON destinations (city);

-- The last pack that was downloaded, apart from the notes so that a refresh cannot touch them.
CREATE TABLE guides (
  iata TEXT PRIMARY KEY CHECK (iata ${CODE}),
  city TEXT NOT NULL,
  guideSections TEXT NOT NULL CHECK (json_valid(guideSections)),
  guideFetchedAt INTEGER NOT NULL CHECK (guideFetchedAt ${INSTANT}),
  version INTEGER NOT NULL
) STRICT;

-- What the user wrote about the layover that a duty leads to. The layover itself is derived from the duties.
CREATE TABLE layoverPlans (
  dutyId TEXT PRIMARY KEY REFERENCES duties (id) ON DELETE CASCADE,
  hotel TEXT NOT NULL DEFAULT '',
  pickupAt INTEGER CHECK (pickupAt ${INSTANT}),
  -- The way out and its report time when the pickup was set, to notice when either changes.
  pickupFor TEXT CHECK ((pickupFor IS NULL) = (pickupAt IS NULL)),
  pickupReportAt INTEGER CHECK (pickupReportAt ${INSTANT} AND pickupReportAt >= pickupAt)
) STRICT;

CREATE TABLE layoverBudgets (
  id TEXT PRIMARY KEY,
  destinationId TEXT NOT NULL REFERENCES destinations (id),
  dutyId TEXT REFERENCES duties (id) ON DELETE SET NULL,
  currency TEXT NOT NULL CHECK (currency ${CODE}),
  allowance TEXT NOT NULL CHECK (${decimal('allowance')}),
  startAt INTEGER NOT NULL CHECK (startAt ${INSTANT}),
  -- Null while the return flight is not in the schedule.
  endAt INTEGER CHECK (endAt ${INSTANT} AND endAt >= startAt)
) STRICT;
CREATE INDEX layoverBudgetsByStart ON layoverBudgets (startAt);
CREATE INDEX layoverBudgetsByDestination ON layoverBudgets (destinationId, startAt);
CREATE INDEX layoverBudgetsByDuty ON layoverBudgets (dutyId);

CREATE TABLE expenses (
  id TEXT PRIMARY KEY,
  budgetId TEXT NOT NULL REFERENCES layoverBudgets (id) ON DELETE CASCADE,
  amount TEXT NOT NULL CHECK (${positive('amount')}),
  currency TEXT NOT NULL CHECK (currency ${CODE}),
  rateToBudget TEXT NOT NULL CHECK (${positive('rateToBudget')}),
  category TEXT NOT NULL CHECK (category IN ('food', 'transport', 'shopping', 'other')),
  note TEXT NOT NULL,
  at INTEGER NOT NULL CHECK (at ${INSTANT})
) STRICT;
CREATE INDEX expensesByBudget ON expenses (budgetId);
CREATE INDEX expensesByTime ON expenses (at);
CREATE INDEX expensesByCurrency ON expenses (currency, at);
`;
