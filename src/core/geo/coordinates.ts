export type LonLat = [lon: number, lat: number];

/** A point of a route's line. */
export type LinePoint = [lon: number, lat: number, elevM: number];

/** Anything that starts with a longitude and a latitude. */
export type Located = readonly [lon: number, lat: number, ...rest: unknown[]];

export type Extent = [west: number, south: number, east: number, north: number];

export function liesWithin([west, south, east, north]: Extent, lon: number, lat: number): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** Files mark a missing height with -32768, -9999 and the like, and do not always declare it. */
export function isGroundHeight(metres: number): boolean {
  return metres > -500 && metres < 9000;
}

export function extentOf(points: Iterable<Located>): Extent {
  const extent: Extent = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    extent[0] = Math.min(extent[0], point[0]);
    extent[1] = Math.min(extent[1], point[1]);
    extent[2] = Math.max(extent[2], point[0]);
    extent[3] = Math.max(extent[3], point[1]);
  }
  return extent;
}
