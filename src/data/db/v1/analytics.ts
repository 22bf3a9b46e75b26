// No row ids: they would record the order of use.
export const ANALYTICS_TABLES = `
CREATE TABLE usage_queue (
  month TEXT NOT NULL,
  json TEXT NOT NULL,
  day TEXT NOT NULL,
  token TEXT NOT NULL,
  PRIMARY KEY (month, json)
) WITHOUT ROWID;
CREATE TABLE usage_frozen (
  token TEXT PRIMARY KEY,
  body TEXT NOT NULL,
  expiresOn TEXT NOT NULL
) WITHOUT ROWID;
CREATE TABLE usage_counted (
  month TEXT NOT NULL,
  json TEXT NOT NULL,
  PRIMARY KEY (month, json)
) WITHOUT ROWID;
CREATE TABLE usage_days (
  name TEXT PRIMARY KEY,
  day TEXT NOT NULL
) WITHOUT ROWID;
`;
