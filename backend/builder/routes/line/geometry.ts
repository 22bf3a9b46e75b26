import type { Extent, Located, LonLat } from '@core/geo/coordinates';
import { METRES_PER_DEGREE, metresBetween, RADIANS_PER_DEGREE } from '@core/geo/distance';

export const metresApart = (a: Located, b: Located): number =>
  metresBetween(a[0], a[1], b[0], b[1]);

export function moved([lon, lat]: Located, eastM: number, northM: number): LonLat {
  const metresPerLon = METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  return [lon + eastM / metresPerLon, lat + northM / METRES_PER_DEGREE];
}

export function boxAround(at: Located, metres: number): Extent {
  return [...moved(at, -metres, -metres), ...moved(at, metres, metres)];
}

/** Evenly spaced points after `from`, up to and including `to`, at most `spacingM` apart. */
export function pointsTowards(from: Located, to: Located, spacingM: number): LonLat[] {
  const count = Math.ceil(metresApart(from, to) / spacingM);
  return Array.from({ length: count }, (_, index): LonLat => {
    const share = (index + 1) / count;
    return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
  });
}
