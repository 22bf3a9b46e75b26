import { testDatabase } from '@test/sqlite';
import {
  deleteTrackRow,
  insertTrack,
  selectTrackLines,
  selectTracks,
  updateTrackName,
} from './trackTable';

test('a track is saved with its gaps, renamed and deleted', async () => {
  const database = await testDatabase();
  const long = Array.from({ length: 4500 }, (_, step) => [84, 28 + step / 1e4, null]);
  const gpx = { name: null, distanceKm: 50, gainM: null, segments: [long, [[83.9, 28.8, 5416]]] };
  await insertTrack(database, 'a', 'First', gpx);
  await insertTrack(database, 'b', 'Second', gpx);
  await updateTrackName(database, 'a', "'); DROP TABLE gpx_tracks; --");

  expect(await selectTracks(database)).toMatchObject([
    { id: 'b', name: 'Second', gainM: null, extent: [83.9, 28, 84, 28.8] },
    { id: 'a', name: "'); DROP TABLE gpx_tracks; --" },
  ]);
  const [first, second] = await selectTrackLines(database, 'a');
  expect(first).toEqual(long.map(([lon, lat]) => [lon, lat]));
  expect(second.flat()).toEqual([83.9, 28.8, 83.9, 28.8]);

  await deleteTrackRow(database, 'a');
  expect(await selectTracks(database)).toHaveLength(1);
  expect(await selectTrackLines(database, 'a')).toEqual([]);
});
