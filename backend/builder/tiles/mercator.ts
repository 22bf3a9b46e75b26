import type { Extent } from '@core/geo/coordinates';
import { RADIANS_PER_DEGREE } from '@core/geo/distance';

// Web Mercator, with the world one unit wide and y growing southward.
export const xOfLon = (lon: number): number => lon / 360 + 0.5;
export const lonOfX = (x: number): number => (x - 0.5) * 360;

export const yOfLat = (lat: number): number =>
  0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
export const latOfY = (y: number): number =>
  Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export function tilesOver([west, south, east, north]: Extent, z: number): TileAddress[] {
  const across = 2 ** z;
  const tiles: TileAddress[] = [];
  for (let y = Math.floor(yOfLat(north) * across); y < yOfLat(south) * across; y++) {
    for (let x = Math.floor(xOfLon(west) * across); x < xOfLon(east) * across; x++) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}
