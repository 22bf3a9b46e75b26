import type { Located } from './coordinates';

const MEAN_EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = MEAN_EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance. */
export function metresBetween(lonA: number, latA: number, lonB: number, latB: number): number {
  const north = Math.sin(((latB - latA) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((lonB - lonA) * RADIANS_PER_DEGREE) / 2);
  const shrink = Math.cos(latA * RADIANS_PER_DEGREE) * Math.cos(latB * RADIANS_PER_DEGREE);
  const halfChord = Math.sqrt(north * north + shrink * east * east);
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.min(1, halfChord));
}

/** Metres from the start of the line to each of its points. */
export function runningMetres(line: readonly Located[]): Float64Array {
  const running = new Float64Array(line.length);
  let total = 0;
  let previous = line[0];
  line.forEach((point, index) => {
    if (previous) total += metresBetween(previous[0], previous[1], point[0], point[1]);
    running[index] = total;
    previous = point;
  });
  return running;
}

export function lineMetres(line: readonly Located[]): number {
  return runningMetres(line).at(-1) ?? 0;
}
