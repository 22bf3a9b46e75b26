import type { LinePoint } from '@core/geo/coordinates';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@core/geo/distance';
import type { Fix } from '@core/location/fix';
import type { Poi } from '@core/pack/poi';
import type { RouteDay, TrekRoute } from '@core/pack/route';

const [LON, LAT] = [84, 28.5];
const METRES_PER_LON = METRES_PER_DEGREE * Math.cos(LAT * RADIANS_PER_DEGREE);

/** Metres east and north of a spot in the region, and a height. */
export type Metres = [east: number, north: number, heightM?: number];

export function pointAt([east, north, heightM = 2000]: Metres): LinePoint {
  return [LON + east / METRES_PER_LON, LAT + north / METRES_PER_DEGREE, heightM];
}

export function fixAt(at: Metres, atMs = 0, accuracyM = 10): Fix {
  const [lon, lat] = pointAt(at);
  return { lon, lat, accuracyM, altitudeM: null, atMs };
}

export function poiAt(at: Metres, fields: Partial<Poi> = {}): Poi {
  const [lon, lat, elevationM] = pointAt(at);
  const name = fields.name ?? 'Lodge';
  return {
    id: name,
    type: 'teahouse',
    name,
    lon,
    lat,
    elevationM,
    isElevationEstimated: true,
    ...fields,
  };
}

/** A route from its start and each day's corners. A day with none is a rest day. */
export function routeThrough(id: string, start: Metres, ...stages: Metres[][]) {
  const geometry = [start, ...stages.flat()].map(pointAt);
  let endIndex = 0;
  const days = stages.map((corners, index) => {
    const startIndex = endIndex;
    endIndex += corners.length;
    const names = { fromName: `Stop ${index}`, toName: `Stop ${index + 1}` };
    const figures = { distanceKm: 1, ascentM: 0, descentM: 0, walkHours: 1 };
    return {
      routeId: id,
      dayNo: index + 1,
      ...names,
      ...figures,
      startIndex,
      endIndex,
    } as RouteDay;
  });
  return { route: { id, name: id, days: days.length, distanceKm: 1, geometry } as TrekRoute, days };
}

/** Corners of legs that run 200 m east and west, each ending 25 m north of the last. */
export function switchbacks(legs: number): Metres[] {
  return Array.from({ length: legs }, (_, leg) => [
    leg % 2 ? 0 : 200,
    25 * (leg + 1),
    2000 + 20 * (leg + 1),
  ]);
}

/** A time in Nepal on some date of a trek. */
export function nepalTime(date: number, hour: number): number {
  return Date.UTC(2025, 3, date) + (hour - 5.75) * 3_600_000;
}
