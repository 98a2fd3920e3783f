export const wellness = `
CREATE TABLE wellnessEntries (
  date TEXT PRIMARY KEY CHECK (date IS date(date)),
  sleepHours REAL NOT NULL CHECK (sleepHours BETWEEN 0 AND 24),
  sleepQuality INTEGER NOT NULL CHECK (sleepQuality BETWEEN 1 AND 5),
  mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
  stress INTEGER NOT NULL CHECK (stress BETWEEN 1 AND 5),
  hoursAwake REAL NOT NULL CHECK (hoursAwake BETWEEN 0 AND 72),
  fatigueScore INTEGER NOT NULL CHECK (fatigueScore BETWEEN 0 AND 100),
  level TEXT NOT NULL
    CHECK (level = CASE WHEN fatigueScore < 35 THEN 'low' WHEN fatigueScore < 65 THEN 'moderate' ELSE 'high' END)
) STRICT;
`;
