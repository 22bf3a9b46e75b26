export const PERSONAL_TABLES = `
CREATE TABLE journal_entries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL UNIQUE,
  line TEXT NOT NULL,
  sleepAltitudeM INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
);
CREATE TABLE expenses (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  amountPaisa INTEGER NOT NULL,
  category TEXT NOT NULL,
  note TEXT,
  createdAt TEXT NOT NULL
);
CREATE INDEX expenses_by_date ON expenses (date);
CREATE INDEX expense_totals ON expenses (category, amountPaisa);
`;
