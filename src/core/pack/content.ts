import type { Poi } from './poi';
import type { PackRegion } from './region';
import type { RouteDay, TrekRoute } from './route';

/** Everything in a pack but its tiles. */
export interface PackContent {
  region: PackRegion;
  pois: Poi[];
  routes: TrekRoute[];
  days: RouteDay[];
}
