import { randomUUID } from 'expo-crypto';
import type { Feature, FeatureCollection, MultiLineString } from 'geojson';
import { create } from 'zustand';
import type { ImportedGpx } from '@core/gpx/digestGpx';
import { tidyText } from '@core/input/characters';
import type { SavedTrack } from '@core/tracks/storedTrack';
import { appDatabase } from '@data/db/open';
import {
  deleteTrackRow,
  insertTrack,
  selectTrackLines,
  selectTracks,
  updateTrackName,
} from '@data/tracks/trackTable';
import { useMapSubject } from '../mapSubject';

type TrackLines = FeatureCollection<MultiLineString, { id: string }>;

interface TracksState {
  isLoaded: boolean;
  tracks: SavedTrack[];
  lines: TrackLines;
}

export const useTracks = create<TracksState>(() => ({
  isLoaded: false,
  tracks: [],
  lines: { type: 'FeatureCollection', features: [] },
}));

export function useTrackLines(): TrackLines {
  return useTracks((state) => state.lines);
}

/** Points never change, so only those of tracks that are not drawn yet are read. */
export async function loadTracks(): Promise<void> {
  const database = await appDatabase();
  const tracks = await selectTracks(database);
  useTracks.setState({ tracks, isLoaded: true });
  const drawn = useTracks.getState().lines.features;
  const features: Feature<MultiLineString, { id: string }>[] = [];
  for (const { id } of tracks) {
    features.push(
      drawn.find(({ properties }) => properties.id === id) ?? {
        type: 'Feature',
        properties: { id },
        geometry: { type: 'MultiLineString', coordinates: await selectTrackLines(database, id) },
      },
    );
  }
  const isStillCurrent = useTracks.getState().tracks === tracks;
  if (isStillCurrent) useTracks.setState({ lines: { type: 'FeatureCollection', features } });
}

export async function saveTrack(name: string, gpx: ImportedGpx): Promise<void> {
  await insertTrack(await appDatabase(), randomUUID(), tidyText(name), gpx);
  await loadTracks();
}

export async function renameTrack(id: string, name: string): Promise<void> {
  await updateTrackName(await appDatabase(), id, tidyText(name));
  await loadTracks();
}

export async function deleteTrack(id: string): Promise<void> {
  await deleteTrackRow(await appDatabase(), id);
  const { subject } = useMapSubject.getState();
  if (subject?.kind === 'track' && subject.trackId === id)
    useMapSubject.setState({ subject: null });
  await loadTracks();
}
