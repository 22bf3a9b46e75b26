import { type Extent, liesWithin } from '@core/geo/coordinates';
import { METRES_PER_DEGREE } from '@core/geo/distance';
import { Refusal } from '../../../refusal';
import type { Relief } from '../model';
import { readElevationFile } from './elevationFile';
import { growIntoVoids, type HeightGrid, resampleInto } from './grid';

/** Tiles at the region's edge reach past it. */
const MARGIN_DEGREES = 0.05;
/** One arc-second. The map shows nothing finer, and the mosaic has to fit in memory. */
const FINEST_STEP = 1 / 3600;
/** The step at a finer file's edge is spread over this many of the coarser file's cells. */
const BLEND_CELLS = 3;
/** Heights further than this from any measured one would be invented. */
const LONGEST_GUESS_M = 2000;

/** One grid over the whole region, with the finest file's points among its own. */
function emptyMosaic(finest: HeightGrid, [west, south, east, north]: Extent): HeightGrid {
  const lonStep = Math.max(finest.lonStep, FINEST_STEP);
  const latStep = Math.max(finest.latStep, FINEST_STEP);
  const firstLon = finest.firstLon + Math.floor((west - finest.firstLon) / lonStep) * lonStep;
  const firstLat = finest.firstLat + Math.ceil((north - finest.firstLat) / latStep) * latStep;
  const columns = Math.ceil((east - firstLon) / lonStep) + 1;
  const rows = Math.ceil((firstLat - south) / latStep) + 1;
  const heights = new Float32Array(columns * rows).fill(NaN);
  return { firstLon, firstLat, lonStep, latStep, columns, rows, heights };
}

/** Files with the same cell size are tiles of one layer. Coarsest first. */
function layersOf(grids: HeightGrid[]): HeightGrid[][] {
  const layers: HeightGrid[][] = [];
  for (const grid of [...grids].sort((a, b) => b.latStep - a.latStep)) {
    const last = layers.at(-1);
    if (last && grid.latStep > last[0]!.latStep * 0.99) last.push(grid);
    else layers.push([grid]);
  }
  return layers;
}

/**
 * Bends the coarser heights around a finer layer to meet its edge, and the rims of its voids.
 * The finer heights stay as they were measured.
 */
function bendToMeet(mosaic: HeightGrid, finer: Float32Array, blendRings: number): void {
  const gaps = finer.map((height, cell) => height - mosaic.heights[cell]!);
  growIntoVoids(gaps, mosaic.columns, blendRings).forEach((ring, index) => {
    const share = (1 + Math.cos((Math.PI * (index + 1)) / (blendRings + 1))) / 2;
    for (const cell of ring) mosaic.heights[cell]! += share * gaps[cell]!;
  });
}

function refuseHoles(mosaic: HeightGrid, bounds: Extent, paths: string[]): void {
  const { heights, columns } = mosaic;
  for (let cell = 0; cell < heights.length; cell++) {
    if (!Number.isNaN(heights[cell])) continue;
    const lon = mosaic.firstLon + (cell % columns) * mosaic.lonStep;
    const lat = mosaic.firstLat - Math.floor(cell / columns) * mosaic.latStep;
    if (!liesWithin(bounds, lon, lat)) continue;
    throw new Refusal(
      `${paths.join(', ')}: no heights at longitude ${lon.toFixed(2)}, latitude ${lat.toFixed(2)}. ` +
        `The elevation files must cover the region (${bounds.join(', ')}).`,
    );
  }
}

function reliefOver(mosaic: HeightGrid, cellMetres: Uint16Array): Relief {
  const { firstLon, firstLat, columns, rows, heights } = mosaic;
  const perLon = 1 / mosaic.lonStep;
  const perLat = 1 / mosaic.latStep;
  // Just short of the last point, so that there is always a next one to blend with.
  const lastX = columns - 1.000001;
  const lastY = rows - 1.000001;
  const xOf = (lon: number): number => Math.max(0, Math.min(lastX, (lon - firstLon) * perLon));
  const yOf = (lat: number): number => Math.max(0, Math.min(lastY, (firstLat - lat) * perLat));
  return {
    heightAt(lon, lat) {
      const x = xOf(lon);
      const y = yOf(lat);
      const east = x - (x | 0);
      const above = (y | 0) * columns + (x | 0);
      const below = above + columns;
      const upper = heights[above]! + (heights[above + 1]! - heights[above]!) * east;
      const lower = heights[below]! + (heights[below + 1]! - heights[below]!) * east;
      return upper + (lower - upper) * (y - (y | 0));
    },
    cellMetresAt: (lon, lat) => cellMetres[Math.round(yOf(lat)) * columns + Math.round(xOf(lon))]!,
  };
}

/** Merges the files once, into one grid, so that a height costs one lookup however many there are. */
export async function readRelief(paths: string[], bounds: Extent): Promise<Relief> {
  const extent = bounds.map((side, i) => side + (i < 2 ? -1 : 1) * MARGIN_DEGREES) as Extent;
  const grids: HeightGrid[] = [];
  for (const path of paths) grids.push(await readElevationFile(path, extent));

  const layers = layersOf(grids);
  const mosaic = emptyMosaic(layers.at(-1)![0]!, extent);
  const metresOf = (step: number): number =>
    Math.round(Math.max(step, mosaic.latStep) * METRES_PER_DEGREE);
  const coarsestStep = layers[0]![0]!.latStep;
  const cellMetres = new Uint16Array(mosaic.heights.length).fill(metresOf(coarsestStep));

  layers.forEach((files, index) => {
    const layer = { ...mosaic, heights: new Float32Array(mosaic.heights.length).fill(NaN) };
    for (const file of files) resampleInto(layer, file);
    const blendRings = Math.ceil((BLEND_CELLS * coarsestStep) / mosaic.latStep);
    if (index > 0) bendToMeet(mosaic, layer.heights, blendRings);
    const metres = metresOf(files[0]!.latStep);
    const { heights } = layer;
    for (let cell = 0; cell < heights.length; cell++) {
      if (Number.isNaN(heights[cell])) continue;
      mosaic.heights[cell] = heights[cell]!;
      cellMetres[cell] = metres;
    }
  });

  growIntoVoids(mosaic.heights, mosaic.columns, LONGEST_GUESS_M / metresOf(0));
  refuseHoles(mosaic, bounds, paths);
  growIntoVoids(mosaic.heights, mosaic.columns, Infinity);
  return reliefOver(mosaic, cellMetres);
}
