import { createPacer } from '../async/pacer';
import { extentOf, liesWithin, type Extent, type LonLat } from '../geo/coordinates';
import type { ImportedGpx } from '../gpx/digestGpx';

const POINTS_PER_STEP = 2000;

type StoredPoint = [lat: number, lon: number, ele: number | null];

export interface SavedTrack {
  id: string;
  name: string;
  distanceKm: number;
  gainM: number | null;
  extent: Extent;
}

/** A track's shape as the database holds it: each field is JSON. */
export interface TrackShape {
  extent: string;
  segmentStarts: string;
  points: string;
}

export async function rowOf({ segments }: ImportedGpx): Promise<TrackShape> {
  const pace = createPacer();
  const points = segments.flat();
  const parts: string[] = [];
  const corners: LonLat[] = [];
  for (let from = 0; from < points.length; from += POINTS_PER_STEP) {
    const part = points.slice(from, from + POINTS_PER_STEP);
    const stored = part.map((point): StoredPoint => [point[1], point[0], point[2]]);
    parts.push(JSON.stringify(stored).slice(1, -1));
    const [west, south, east, north] = extentOf(part);
    corners.push([west, south], [east, north]);
    await pace();
  }
  let count = 0;
  const starts = segments.map(({ length }) => (count += length) - length);
  return {
    extent: JSON.stringify(extentOf(corners)),
    segmentStarts: JSON.stringify(starts),
    points: `[${parts.join(',')}]`,
  };
}

/** The lines to draw. A lone point is doubled, since a GeoJSON line needs two. */
export function linesOf(shape: Pick<TrackShape, 'points' | 'segmentStarts'>): LonLat[][] {
  const points = (JSON.parse(shape.points) as StoredPoint[]).map((point): LonLat => [
    point[1],
    point[0],
  ]);
  const starts = JSON.parse(shape.segmentStarts) as number[];
  return starts
    .map((start, index) => points.slice(start, starts[index + 1]))
    .map((line) => (line.length > 1 ? line : [...line, ...line]));
}

export function coverageOf(track: Extent, map: Extent): 'inside' | 'partly' | 'outside' {
  const [west, south, east, north] = track;
  if (liesWithin(map, west, south) && liesWithin(map, east, north)) return 'inside';
  return west > map[2] || east < map[0] || south > map[3] || north < map[1] ? 'outside' : 'partly';
}
