import type { LinePoint } from '@core/geo/coordinates';
import type { Poi } from '@core/pack/poi';
import type { Relief } from '../sources/model';
import type { Candidate } from './candidate';
import type { FindNear } from './nearby';

/** A tagged height further than this from the terrain is in feet, or a slip. */
const BELIEVABLE_M = 250;
const ON_ROUTE_M = 75;
/** The terrain's error is much the same over this distance, so a route's heights can correct it. */
const SAME_ERROR_M = 400;
/** Without terrain, as in the sample pack, a route this near is all there is to go by. */
const SAME_VILLAGE_M = 1500;

/** Null only without terrain, far from any route. */
export function heightOf(
  { at, publishedM, taggedM, isOvernight }: Candidate,
  relief: Relief | undefined,
  onRoutes: FindNear<LinePoint>,
): Pick<Poi, 'elevationM' | 'isElevationEstimated'> | null {
  const known = (metres: number, isElevationEstimated = false): ReturnType<typeof heightOf> => ({
    elevationM: Math.round(metres),
    isElevationEstimated,
  });
  if (publishedM !== undefined) return known(publishedM);

  const [nearest] = onRoutes(at, relief ? SAME_ERROR_M : SAME_VILLAGE_M);
  // An overnight stop shows the very height that the day plan gives for it.
  if (!relief || isOvernight) return nearest ? known(nearest.item[2], true) : null;

  const terrainM = relief.heightAt(...at);
  if (taggedM !== undefined && Math.abs(taggedM - terrainM) <= BELIEVABLE_M) return known(taggedM);
  if (!nearest) return known(terrainM, true);
  const [lon, lat, routeM] = nearest.item;
  const aboveRouteM = nearest.metres <= ON_ROUTE_M ? 0 : terrainM - relief.heightAt(lon, lat);
  return known(routeM + aboveRouteM, true);
}
