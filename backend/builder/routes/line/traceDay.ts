import type { LonLat } from '@core/geo/coordinates';
import { Refusal } from '../../../refusal';
import type { Place, Waypoint } from '../itinerary';
import { metresApart, pointsTowards } from './geometry';
import type { Step, TrailNetwork } from './network';

const FARTHEST_FROM_PATH_M = 250;
/** A way round that is this much longer than the straight line means a gap in the map. */
const LONGEST_DETOUR = { times: 5, plusM: 3000 };
/** Going this far aside and back to touch a village's map label is no part of the walk. */
const LONGEST_SPUR_M = 300;
/** Heights are worked out at this spacing or finer. */
const SPACING_M = 20;

export interface TracePoint {
  at: LonLat;
  /** Whether the step to this point was on a road. */
  isRoad: boolean;
  place?: Place;
}

type Visit = Step & { place?: Place };

const labelOf = ({ name, at }: Waypoint): string => name ?? `[${at.join(', ')}]`;

function nodeOf(network: TrailNetwork, waypoint: Waypoint, where: string): number {
  const node = network.nodeNear(waypoint.at, FARTHEST_FROM_PATH_M);
  if (node !== undefined) return node;
  throw new Refusal(
    `${where}: ${labelOf(waypoint)} is over ${FARTHEST_FROM_PATH_M} m from any mapped path.`,
  );
}

/** How many steps `leg` walks straight back along the end of `walked`, if that is a mere spur. */
function spurSteps(network: TrailNetwork, walked: Visit[], leg: Step[]): number {
  const end = walked.length - 1;
  if (end < 1 || (walked[end]!.place?.kind ?? 'village') !== 'village') return 0;
  let count = 0;
  let metres = 0;
  while (count < leg.length - 1 && leg[count]!.node === walked[end - count - 1]?.node) {
    const [outer, inner] = [walked[end - count]!, walked[end - count - 1]!];
    if (inner.place) return 0;
    metres += metresApart(network.positions[outer.node]!, network.positions[inner.node]!);
    count++;
  }
  return metres <= LONGEST_SPUR_M ? count : 0;
}

/** A day's line over the network, through each waypoint in turn. `where` names the day in errors. */
export function traceDay(
  network: TrailNetwork,
  waypoints: readonly Waypoint[],
  where: string,
): TracePoint[] {
  const walked: Visit[] = [];
  waypoints.forEach((to, index) => {
    const node = nodeOf(network, to, where);
    const from = waypoints[index - 1];
    if (from) {
      const limit = metresApart(from.at, to.at) * LONGEST_DETOUR.times + LONGEST_DETOUR.plusM;
      const leg = network.stepsBetween(walked.at(-1)!.node, node, limit);
      const names = `${labelOf(from)} and ${labelOf(to)}`;
      if (!leg) throw new Refusal(`${where}: no mapped path connects ${names}.`);
      if (leg.length === 0) throw new Refusal(`${where}: ${names} are the same spot on the path.`);
      const spur = spurSteps(network, walked, leg);
      const { place } = walked.at(-1)!;
      walked.length -= spur;
      walked.at(-1)!.place = place;
      walked.push(...leg.slice(spur));
    } else walked.push({ node, isRoad: false });
    if (to.name !== undefined) walked.at(-1)!.place = to;
  });

  return walked.flatMap(({ node, isRoad, place }, index): TracePoint[] => {
    const at = network.positions[node]!;
    const previous = network.positions[walked[index - 1]?.node ?? node]!;
    const between = pointsTowards(previous, at, SPACING_M).slice(0, -1);
    return [...between.map((point) => ({ at: point, isRoad })), { at, isRoad, place }];
  });
}
