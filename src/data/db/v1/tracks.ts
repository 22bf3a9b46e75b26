export const TRACK_TABLES = `
CREATE TABLE gpx_tracks (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  distanceKm REAL NOT NULL,
  gainM INTEGER,
  extent TEXT NOT NULL,
  importedAt TEXT NOT NULL,
  segmentStarts TEXT NOT NULL,
  points TEXT NOT NULL
);
`;
