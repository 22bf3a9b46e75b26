// Where radar could not see into a gorge, the terrain has a dam across it. A route's heights are
// corrected for that, so they show where the contours cannot be trusted.
import type { TrekRoute } from '@core/pack/route';
import type { Contour } from './contours';
import { metresPerPixel, pixelAt, type SurveyedGrid } from './heightGrid';
import { xOfLon, yOfLat } from './mercator';
import { stretchesOf } from './shapes';

/** A cliff beside the path can put the terrain a cell's width above it, but not this much. */
const EXCESS_PER_CELL = 2;
const REACH_M = 400;

function doubtfulPixels(grid: SurveyedGrid, routes: Pick<TrekRoute, 'geometry'>[]): Set<number> {
  const reach = Math.round(REACH_M / metresPerPixel(grid));
  const pixels = new Set<number>();
  for (const [lon, lat, metres] of routes.flatMap(({ geometry }) => geometry)) {
    const pixel = pixelAt(grid, xOfLon(lon), yOfLat(lat));
    if (!(grid.metres[pixel]! - metres > EXCESS_PER_CELL * grid.cellMetres[pixel]!)) continue;
    for (let y = -reach; y <= reach; y++) {
      for (let x = -reach; x <= reach; x++) {
        if (Math.hypot(x, y) <= reach) pixels.add(pixel + y * grid.width + x);
      }
    }
  }
  return pixels;
}

/** Marks the contours around each spot where the terrain stands far above a route. No line moves. */
export function markedWhereDoubtful(
  contours: Contour[],
  grid: SurveyedGrid,
  routes: Pick<TrekRoute, 'geometry'>[],
): Contour[] {
  const isDoubtful = new Uint8Array(grid.metres.length);
  for (const pixel of doubtfulPixels(grid, routes)) isDoubtful[pixel] = 1;
  return contours.flatMap((contour) =>
    stretchesOf(contour.path, (x, y) => isDoubtful[pixelAt(grid, x, y)]!).map(
      ({ path, value }): Contour =>
        value ? { ...contour, path, isDoubtful: true } : { ...contour, path },
    ),
  );
}
