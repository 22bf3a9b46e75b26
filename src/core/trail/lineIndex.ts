import type { Located } from '../geo/coordinates';
import { METRES_PER_DEGREE, runningMetres } from '../geo/distance';
import { Plumb } from './segment';

const SEGMENTS_PER_LEAF = 8;

/** The point of a line that lies closest to some position. */
export interface Foot {
  /** The segment from `points[segment]` to the next point. */
  segment: number;
  /** 0 at that segment's start, 1 at its end. */
  share: number;
  alongM: number;
  /** From the position to the line. */
  offM: number;
}

/** A run of segments and its box. Neighbours on a line are near in space, so nothing is sorted. */
interface Branch {
  first: number;
  end: number;
  west: number;
  south: number;
  east: number;
  north: number;
  halves: [Branch, Branch] | null;
}

export interface LineIndex<Point extends Located = Located> {
  points: readonly Point[];
  /** Metres from the start to each point. */
  running: Float64Array;
  lengthM: number;
  root: Branch;
}

function branchOver(points: readonly Located[], first: number, end: number): Branch {
  if (end - first > SEGMENTS_PER_LEAF) {
    const middle = (first + end) >> 1;
    const a = branchOver(points, first, middle);
    const b = branchOver(points, middle, end);
    const west = Math.min(a.west, b.west);
    const south = Math.min(a.south, b.south);
    const east = Math.max(a.east, b.east);
    const north = Math.max(a.north, b.north);
    return { first, end, west, south, east, north, halves: [a, b] };
  }
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let index = first; index <= end; index++) {
    const lon = points[index]![0];
    const lat = points[index]![1];
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return { first, end, west, south, east, north, halves: null };
}

/** Prepares a line of two or more points for `nearestFoot` and `feetWithin`, in one pass. */
export function indexLine<Point extends Located>(points: readonly Point[]): LineIndex<Point> {
  const running = runningMetres(points);
  const last = points.length - 1;
  return { points, running, lengthM: running[last]!, root: branchOver(points, 0, last) };
}

function squaredGap(box: Branch, { lon, lat, metresPerLon }: Plumb): number {
  const x = (lon < box.west ? box.west - lon : lon > box.east ? lon - box.east : 0) * metresPerLon;
  const y = lat < box.south ? box.south - lat : lat > box.north ? lat - box.north : 0;
  return x * x + y * y * METRES_PER_DEGREE * METRES_PER_DEGREE;
}

export function alongAt({ running }: LineIndex, segment: number, share: number): number {
  return running[segment]! + share * (running[segment + 1]! - running[segment]!);
}

function footAt(line: LineIndex, segment: number, share: number, squared: number): Foot {
  return { segment, share, alongM: alongAt(line, segment, share), offM: Math.sqrt(squared) };
}

export function nearestFoot(line: LineIndex, lon: number, lat: number): Foot {
  const { points } = line;
  const plumb = new Plumb(lon, lat);
  let least = Infinity;
  let segment = 0;
  let share = 0;
  const search = ({ first, end, halves }: Branch): void => {
    if (halves) {
      const gapA = squaredGap(halves[0], plumb);
      const gapB = squaredGap(halves[1], plumb);
      if (gapA <= gapB && gapA < least) search(halves[0]);
      if (gapB < least) search(halves[1]);
      if (gapA > gapB && gapA < least) search(halves[0]);
      return;
    }
    for (let index = first; index < end; index++) {
      const squared = plumb.drop(points[index]!, points[index + 1]!);
      if (squared >= least) continue;
      least = squared;
      segment = index;
      share = plumb.share;
    }
  };
  search(line.root);
  return footAt(line, segment, share, least);
}

/**
 * Each point, within reach, where the line stops coming closer and draws away again, in walking
 * order. Switchbacks and out-and-back legs give one for each leg.
 */
export function feetWithin(line: LineIndex, lon: number, lat: number, reachM: number): Foot[] {
  const { points, running } = line;
  const plumb = new Plumb(lon, lat);
  const limit = reachM * reachM;
  const feet: Foot[] = [];
  let isClosing = true;
  const search = (branch: Branch): void => {
    if (squaredGap(branch, plumb) > limit) return;
    if (branch.halves) {
      search(branch.halves[0]);
      search(branch.halves[1]);
      return;
    }
    for (let index = branch.first; index < branch.end; index++) {
      const endM = running[index + 1]!;
      if (endM === running[index]) continue;
      const squared = plumb.drop(points[index]!, points[index + 1]!);
      const { share } = plumb;
      const isTurning = share === 0 ? isClosing : share < 1 || endM === line.lengthM;
      if (isTurning && squared <= limit) feet.push(footAt(line, index, share, squared));
      isClosing = share === 1;
    }
  };
  search(line.root);
  return feet;
}
