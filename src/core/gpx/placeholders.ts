// Where a receiver has no reading, some write a number all the same.
import { isGroundHeight } from '../geo/coordinates';
import { metresBetween } from '../geo/distance';
import type { GpxPoint } from './points';

/** Sea level is reached by degrees, and a placeholder by a leap. */
const HEIGHT_LEAP_M = 200;
const POSITION_LEAP_M = 1_000_000;

const isSureHeight = (height: number | null): boolean => !!height && isGroundHeight(height);
const isPlaced = (point: GpxPoint): boolean => point[0] !== 0 || point[1] !== 0;

/** Makes unknown each height of 0, -32768 or the like that the track does not lead to. */
export function clearPlaceholderHeights(points: GpxPoint[]): void {
  let last = points.find((point) => isSureHeight(point[2]))?.[2] ?? Infinity;
  for (const point of points) {
    const height = point[2];
    if (height === null) continue;
    if (Math.abs(height - last) <= HEIGHT_LEAP_M || isSureHeight(height)) last = height;
    else point[2] = null;
  }
}

/** Leaves out the points at 0° N, 0° E of a track that lies far from there. */
export function withoutPlaceholderPositions(segments: GpxPoint[][]): GpxPoint[][] {
  if (segments.every((segment) => segment.every(isPlaced))) return segments;
  const placed = segments.map((segment) => segment.filter(isPlaced)).filter(({ length }) => length);
  const start = placed.find(({ length }) => length > 1)?.[0];
  return start && metresBetween(0, 0, start[0], start[1]) > POSITION_LEAP_M ? placed : segments;
}
