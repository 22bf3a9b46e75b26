import { poiSchema, type Poi } from './poi';
import type { PackRegion } from './region';
import { routeDaySchema, routeSchema, type RouteDay, type TrekRoute } from './route';

/** Everything in a pack but its tiles. */
export interface PackContent {
  region: PackRegion;
  pois: Poi[];
  routes: TrekRoute[];
  days: RouteDay[];
}

export const REGION_ENTRY = 'region.json';

/** The zip entries that hold a JSON array, one record a line. */
export const RECORD_LISTS = [
  { key: 'pois', entry: 'pois.json', schema: poiSchema },
  { key: 'routes', entry: 'routes.json', schema: routeSchema },
  { key: 'days', entry: 'route-days.json', schema: routeDaySchema },
] as const;
export type RecordListKey = (typeof RECORD_LISTS)[number]['key'];

/** Whether every day is a stretch of its route's line, which the screens take for granted. */
export function daysFitRoutes({ routes, days }: PackContent): boolean {
  const pointCounts = new Map(routes.map(({ id, geometry }) => [id, geometry.length]));
  return days.every(
    ({ routeId, startIndex, endIndex }) =>
      startIndex <= endIndex && endIndex < (pointCounts.get(routeId) ?? 0),
  );
}
