import type { Extent, LonLat } from '@core/geo/coordinates';
import type { ImportedGpx } from '@core/gpx/digestGpx';
import { linesOf, rowOf, type SavedTrack, type TrackShape } from '@core/tracks/storedTrack';
import type { Sql } from '../db/database';

/** Newest first, without their points. */
export async function selectTracks(sql: Sql): Promise<SavedTrack[]> {
  const rows = await sql.all<Omit<SavedTrack, 'extent'> & { extent: string }>(
    'SELECT id, name, distanceKm, gainM, extent FROM gpx_tracks ORDER BY rowid DESC',
  );
  return rows.map((row) => ({ ...row, extent: JSON.parse(row.extent) as Extent }));
}

export async function selectTrackLines(sql: Sql, id: string): Promise<LonLat[][]> {
  const query = 'SELECT points, segmentStarts FROM gpx_tracks WHERE id = ?';
  const [shape] = await sql.all<TrackShape>(query, [id]);
  return shape ? linesOf(shape) : [];
}

export async function insertTrack(
  sql: Sql,
  id: string,
  name: string,
  gpx: ImportedGpx,
): Promise<void> {
  const { extent, segmentStarts, points } = await rowOf(gpx);
  await sql.run(
    `INSERT INTO gpx_tracks (id, name, distanceKm, gainM, extent, importedAt, segmentStarts, points)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, name, gpx.distanceKm, gpx.gainM, extent, new Date().toISOString(), segmentStarts, points],
  );
}

export async function updateTrackName(sql: Sql, id: string, name: string): Promise<void> {
  await sql.run('UPDATE gpx_tracks SET name = ? WHERE id = ?', [name, id]);
}

export async function deleteTrackRow(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM gpx_tracks WHERE id = ?', [id]);
}
