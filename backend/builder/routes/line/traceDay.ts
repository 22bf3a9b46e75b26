import type { LonLat } from '@core/geo/coordinates';
import { Refusal } from '../../../refusal';
import type { Place, RoutePin } from '../itinerary';
import { metresApart, pointsTowards } from './geometry';
import type { Step, TrailNetwork } from './network';

const FARTHEST_FROM_PATH_M = 250;
/** A way round that is this much longer than the straight line means a gap in the map. */
const LONGEST_DETOUR = { times: 3, plusM: 1000 };
/** Going up to this far aside and back to touch a village's map label is no part of the walk. */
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

const labelOf = ({ name, at }: RoutePin): string => name ?? `[${at.join(', ')}]`;
const placeOf = (point: RoutePin): Place | undefined =>
  point.name === undefined ? undefined : point;

function nodeOf(network: TrailNetwork, pin: RoutePin, where: string): number {
  const node = network.nodeNear(pin.at, FARTHEST_FROM_PATH_M);
  if (node !== undefined) return node;
  throw new Refusal(
    `${where}: ${labelOf(pin)} is over ${FARTHEST_FROM_PATH_M} m from any mapped path.`,
  );
}

/** How far `leg` goes straight back along the end of `walked`, short of any named place. */
function retraced(
  network: TrailNetwork,
  walked: Visit[],
  leg: Step[],
): { steps: number; metres: number } {
  let steps = 0;
  let metres = 0;
  for (; steps < leg.length - 1; steps++) {
    const [outer, inner] = [walked.at(-1 - steps)!, walked.at(-2 - steps)];
    if (inner?.node !== leg[steps]!.node || inner.place) break;
    metres += metresApart(network.positions[outer.node]!, network.positions[inner.node]!);
  }
  return { steps, metres };
}

function visitsThrough(
  network: TrailNetwork,
  [start, ...rest]: readonly RoutePin[],
  where: string,
): Visit[] {
  let from = start!;
  const walked: Visit[] = [
    { node: nodeOf(network, from, where), isRoad: false, place: placeOf(from) },
  ];
  for (const to of rest) {
    const limit = metresApart(from.at, to.at) * LONGEST_DETOUR.times + LONGEST_DETOUR.plusM;
    const leg = network.stepsBetween(walked.at(-1)!.node, nodeOf(network, to, where), limit);
    const names = `${labelOf(from)} and ${labelOf(to)}`;
    if (!leg)
      throw new Refusal(`${where}: no mapped path connects ${names} without a long detour.`);
    if (leg.length === 0) throw new Refusal(`${where}: ${names} are the same spot on the path.`);

    const place = placeOf(from);
    const spur = retraced(network, walked, leg);
    if (!place && spur.metres > LONGEST_SPUR_M) {
      throw new Refusal(`${where}: ${labelOf(from)} is up a dead end. Move it, or name the place.`);
    }
    const isCut = spur.metres <= LONGEST_SPUR_M && (!place || place.kind === 'village');
    if (isCut) {
      walked.length -= spur.steps;
      walked.at(-1)!.place = place;
    }
    walked.push(...leg.slice(isCut ? spur.steps : 0));
    walked.at(-1)!.place = placeOf(to);
    from = to;
  }
  return walked;
}

/** A day's line over the network, through each pin in turn. `where` names the day in errors. */
export function traceDay(
  network: TrailNetwork,
  pins: readonly RoutePin[],
  where: string,
): TracePoint[] {
  const walked = visitsThrough(network, pins, where);
  return walked.flatMap(({ node, isRoad, place }, index): TracePoint[] => {
    const at = network.positions[node]!;
    const previous = network.positions[walked[index - 1]?.node ?? node]!;
    const between = pointsTowards(previous, at, SPACING_M).slice(0, -1);
    return [...between.map((point) => ({ at: point, isRoad })), { at, isRoad, place }];
  });
}
