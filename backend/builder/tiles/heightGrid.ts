import type { Extent } from '@core/geo/coordinates';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@core/geo/distance';
import { TERRAIN_TILE_PIXELS, TILE_ZOOMS } from '@core/map/tileSchema';
import type { Relief } from '../sources/model';
import { latOfY, lonOfX, xOfLon, yOfLat } from './mercator';

/** About 34 m a pixel. Each zoom beyond would make the pack three times as large. */
const DEEPEST_ZOOM = 11;
const PROBES_ACROSS = 32;

/** Heights at the pixel centres of one zoom's terrain tiles, row by row. */
export interface HeightGrid {
  zoom: number;
  /** The first column and row, in pixels from the world's corner. */
  left: number;
  top: number;
  width: number;
  height: number;
  metres: Float32Array;
}

export interface SurveyedGrid extends HeightGrid {
  /** The cell size of the elevation file under each pixel. */
  cellMetres: Uint16Array;
}

const worldPixels = (zoom: number): number => TERRAIN_TILE_PIXELS << zoom;

export const xOfColumn = (grid: HeightGrid, column: number): number =>
  (grid.left + column + 0.5) / worldPixels(grid.zoom);
export const yOfRow = (grid: HeightGrid, row: number): number =>
  (grid.top + row + 0.5) / worldPixels(grid.zoom);

const pixelMetres = (zoom: number, lat: number): number =>
  (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / worldPixels(zoom);

export const metresPerPixel = (grid: HeightGrid): number =>
  pixelMetres(grid.zoom, latOfY(yOfRow(grid, grid.height / 2)));

/** The index of the pixel under a point of the grid, given in Mercator. */
export function pixelAt({ zoom, left, top, width }: HeightGrid, x: number, y: number): number {
  const world = worldPixels(zoom);
  return (Math.floor(y * world) - top) * width + Math.floor(x * world) - left;
}

/** The first zoom whose pixels are about as fine as the finest elevation file. */
function zoomFor(relief: Relief, [west, south, east, north]: Extent): number {
  const shares = Array.from({ length: PROBES_ACROSS }, (_, i) => (i + 0.5) / PROBES_ACROSS);
  const cells = shares.flatMap((across) =>
    shares.map((up) =>
      relief.cellMetresAt(west + (east - west) * across, south + (north - south) * up),
    ),
  );
  const zoom = Math.ceil(Math.log2(pixelMetres(0, south) / Math.min(...cells)));
  return Math.max(TILE_ZOOMS.min, Math.min(DEEPEST_ZOOM, zoom));
}

const clamp = (value: number, low: number, high: number): number =>
  value < low ? low : value > high ? high : value;

export function sampleRelief(relief: Relief, bounds: Extent): SurveyedGrid {
  const [west, south, east, north] = bounds;
  const zoom = zoomFor(relief, bounds);
  const world = worldPixels(zoom);
  // Whole pixels at every zoom, so that halving never shifts the grid.
  const block = 2 ** (zoom - TILE_ZOOMS.min);
  const before = (unit: number): number => Math.floor((unit * world - 2) / block) * block;
  const after = (unit: number): number => Math.ceil((unit * world + 2) / block) * block;
  const left = before(xOfLon(west));
  const top = before(yOfLat(north));
  const width = after(xOfLon(east)) - left;
  const height = after(yOfLat(south)) - top;
  const metres = new Float32Array(width * height);
  const cellMetres = new Uint16Array(width * height);
  const grid = { zoom, left, top, width, height, metres, cellMetres };

  const lons = Float64Array.from({ length: width }, (_, x) =>
    clamp(lonOfX(xOfColumn(grid, x)), west, east),
  );
  for (let y = 0, i = 0; y < height; y++) {
    const lat = clamp(latOfY(yOfRow(grid, y)), south, north);
    for (let x = 0; x < width; x++, i++) {
      metres[i] = relief.heightAt(lons[x]!, lat);
      cellMetres[i] = relief.cellMetresAt(lons[x]!, lat);
    }
  }
  return grid;
}

/** The grid one zoom out. */
export function halved(grid: HeightGrid): HeightGrid {
  const width = grid.width / 2;
  const height = grid.height / 2;
  const metres = new Float32Array(width * height);
  const fine = grid.metres;
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      const upper = 2 * (y * grid.width + x);
      const lower = upper + grid.width;
      metres[i] = (fine[upper]! + fine[upper + 1]! + fine[lower]! + fine[lower + 1]!) / 4;
    }
  }
  return { zoom: grid.zoom - 1, left: grid.left / 2, top: grid.top / 2, width, height, metres };
}
