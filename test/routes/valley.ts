// A made-up valley inside the region, laid out in metres east and north of its corner.
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { stringify } from 'yaml';
import { METRES_PER_DEGREE } from '@core/geo/distance';
import { moved } from '../../backend/builder/routes/line/geometry';
import { REGION_DIR } from '../../backend/paths';
import { scratchDir } from '../trek';

const CORNER = [84.5, 28.2] as const;

export const spot = (eastM: number, northM: number) => moved(CORNER, eastM, northM);

/** Ways meet where they share a position. */
export function way(tags, ...corners: [number, number][]) {
  return {
    id: 0,
    tags,
    nodeIds: corners.map(([eastM, northM]) => eastM * 1e6 + northM),
    line: corners.map((corner) => spot(...corner)),
  };
}

export function sourcesOf(lines, groundAt = (_northM: number) => 1000, walkFiles: string[] = []) {
  const heightAt = (_lon, lat) => groundAt((lat - CORNER[1]) * METRES_PER_DEGREE);
  return {
    osm: { points: [], areas: [], lines },
    relief: { heightAt, cellMetresAt: () => 90 },
    walkFiles,
    dataDate: null,
  };
}

export const place = (eastM: number, northM: number, more = {}) => ({
  at: spot(eastM, northM),
  aboutM: 1000,
  ...more,
});

/** A region folder with one route, "valley", that starts at Foot. Head lies 4 km to the north. */
export function regionWith(days: unknown[], places = {}, file = 'valley.yaml'): string {
  const dir = scratchDir();
  mkdirSync(join(dir, 'routes'));
  copyFileSync(join(REGION_DIR, 'region.yaml'), join(dir, 'region.yaml'));
  writeFileSync(join(dir, 'places.yaml'), stringify({ Foot: place(0, 0), Head: place(0, 4000) }));
  const itinerary = { name: 'Valley', summary: 'Up the valley.', start: 'Foot', days, places };
  writeFileSync(join(dir, 'routes', file), stringify(itinerary));
  return dir;
}

interface Walk {
  fromM?: number;
  toM?: number;
  eastM?: number;
  /** Null leaves the timestamps out. */
  start?: string | null;
  kmPerHour?: number;
  heightAt?: (northM: number) => number;
}

/** Writes a recording that heads north, and gives its path. */
export function recording(walk: Walk = {}): string {
  const { fromM = 0, toM = 4000, eastM = 0, start = '2024-10-05T03:00Z', kmPerHour = 4 } = walk;
  let points = '';
  for (let northM = fromM; northM <= toM; northM += 25) {
    const [lon, lat] = spot(eastM, northM);
    const ele = walk.heightAt ? `<ele>${walk.heightAt(northM)}</ele>` : '';
    const atMs = start && Date.parse(start) + ((northM - fromM) / kmPerHour) * 3600;
    const time = start ? `<time>${new Date(atMs!).toISOString()}</time>` : '';
    points += `<trkpt lat="${lat}" lon="${lon}">${ele}${time}</trkpt>`;
  }
  const path = join(scratchDir(), 'walk.gpx');
  writeFileSync(path, `<gpx version="1.1"><trk><trkseg>${points}</trkseg></trk></gpx>`);
  return path;
}
