import { createPacer } from '../async/pacer';
import { metresBetween } from '../geo/distance';
import type { Fix } from '../location/fix';
import type { Poi } from '../pack/poi';
import type { TrekRoute } from '../pack/route';
import { lineOf, type Position } from './course';
import type { Spot } from './junctions';
import { feetWithin, nearestFoot } from './lineIndex';
import { findWaysTo, type TrailNetwork } from './network';
import { isPrecise, ON_TRAIL_M, SAME_PATH_M } from './placement';
import type { Effort } from './stretch';

/** A place this near a route is on it, for a village is wider than its trail. */
const BESIDE_M = 300;

/** How far a place is from the user, and what that figure rests on. */
export type Approach =
  /** `asideM` is the last bit, from the trail to the place, and is not part of the effort. */
  | { kind: 'trail'; effort: Effort; asideM: number }
  | { kind: 'userOff' | 'placeOff'; straightM: number; offM: number }
  | { kind: 'close' | 'unjoined' | 'rough'; straightM: number };

/** The spots nearest to a position: several, where routes or legs share the path. */
function nearestSpots(
  { lines }: TrailNetwork,
  { lon, lat }: Position,
  reachM: number,
): { spots: Spot[]; offM: number } {
  const near = lines.flatMap((line, lineNo) =>
    feetWithin(line, lon, lat, reachM).map(({ alongM, offM }) => ({ lineNo, alongM, offM })),
  );
  const feet = near.length > 0 ? near : lines.map((line) => nearestFoot(line, lon, lat));
  const offM = Math.min(...feet.map((foot) => foot.offM));
  return { spots: near.filter((spot) => spot.offM <= offM + SAME_PATH_M), offM };
}

/** Prepares to tell, for one fix after another, how far it is to a place. */
export async function approachTo(network: TrailNetwork, poi: Poi): Promise<(fix: Fix) => Approach> {
  const goal = nearestSpots(network, poi, BESIDE_M);
  const wayFrom = await findWaysTo(network, goal.spots);
  return (fix) => {
    const straightM = metresBetween(fix.lon, fix.lat, poi.lon, poi.lat);
    if (!isPrecise(fix)) return { kind: 'rough', straightM };
    const start = nearestSpots(network, fix, ON_TRAIL_M);
    if (start.spots.length === 0) return { kind: 'userOff', straightM, offM: start.offM };
    if (goal.spots.length === 0) return { kind: 'placeOff', straightM, offM: goal.offM };
    // Nearer to each other than to the trail, so going by way of it says nothing.
    if (straightM < Math.max(start.offM, goal.offM)) return { kind: 'close', straightM };
    const effort = wayFrom(start.spots);
    return effort ? { kind: 'trail', effort, asideM: goal.offM } : { kind: 'unjoined', straightM };
  };
}

export async function routesPassing(routes: readonly TrekRoute[], poi: Poi): Promise<TrekRoute[]> {
  const pace = createPacer();
  const passing: TrekRoute[] = [];
  for (const route of routes) {
    if (feetWithin(lineOf(route), poi.lon, poi.lat, BESIDE_M).length > 0) passing.push(route);
    await pace();
  }
  return passing;
}
