import { createPacer } from '../async/pacer';
import type { Poi } from '../pack/poi';
import { feetWithin, type Foot } from './lineIndex';
import { ON_TRAIL_M } from './placement';
import type { TrailLine } from './stretch';

export const WAYPOINT_TYPES = ['water', 'teahouse', 'pass'] as const;
export type WaypointType = (typeof WAYPOINT_TYPES)[number];

/** Legs this close along the line are one visit, such as switchbacks below a lodge. */
const VISIT_M = 600;
/** A place stays "next" until it is this far behind, so that GPS drift does not hide it. */
const JUST_PASSED_M = 30;

/** A place beside a route. One that is passed twice is listed twice. */
export interface Wayside {
  poi: Poi;
  alongM: number;
}

/** By type, in walking order. */
export type Waypoints = Record<WaypointType, Wayside[]>;

function reachOf(poi: Poi): number {
  // A stream is only of use where this route crosses it, and a station stands for its village.
  if (poi.waterKind === 'stream') return 30;
  return poi.waterKind === 'station' ? 2 * ON_TRAIL_M : ON_TRAIL_M;
}

/** The closest approach of each visit that a line pays to a place. */
function visitsTo(line: TrailLine, poi: Poi): Foot[] {
  const feet = feetWithin(line, poi.lon, poi.lat, reachOf(poi));
  return feet.filter(
    (foot, index) =>
      !feet.some(
        (other, otherIndex) =>
          Math.abs(other.alongM - foot.alongM) < VISIT_M &&
          (other.offM < foot.offM || (other.offM === foot.offM && otherIndex < index)),
      ),
  );
}

export async function findWaypoints(line: TrailLine, pois: readonly Poi[]): Promise<Waypoints> {
  const pace = createPacer();
  const waypoints: Waypoints = { water: [], teahouse: [], pass: [] };
  for (const type of WAYPOINT_TYPES) {
    for (const poi of pois.filter((each) => each.type === type)) {
      for (const { alongM } of visitsTo(line, poi)) waypoints[type].push({ poi, alongM });
      await pace();
    }
    waypoints[type].sort((a, b) => a.alongM - b.alongM);
  }
  return waypoints;
}

/** The first of some waypoints that a trekker will come to, walking with the route or against it. */
export function nextWaypoint(
  waypoints: readonly Wayside[],
  alongM: number,
  isBackward: boolean,
): Wayside | undefined {
  return isBackward
    ? waypoints.findLast((waypoint) => waypoint.alongM <= alongM + JUST_PASSED_M)
    : waypoints.find((waypoint) => waypoint.alongM >= alongM - JUST_PASSED_M);
}
