// A record is JSON that the pack's schema has passed, so a pack can add a field without a migration.
export const PACK_TABLES = `
CREATE TABLE region_packs (
  role TEXT PRIMARY KEY CHECK (role IN ('installed', 'incoming')),
  folder TEXT NOT NULL,
  isPaused INTEGER NOT NULL DEFAULT 0,
  updatedAt TEXT NOT NULL,
  region TEXT,
  manifest TEXT NOT NULL
);
CREATE TABLE pack_pois (record TEXT NOT NULL);
CREATE TABLE pack_routes (record TEXT NOT NULL);
CREATE TABLE pack_days (record TEXT NOT NULL);
`;
