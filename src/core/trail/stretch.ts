import { climbOver, type Climb } from '../geo/climb';
import type { LinePoint } from '../geo/coordinates';
import { walkingHours } from '../routes/walkingHours';
import type { LineIndex } from './lineIndex';

export type TrailLine = LineIndex<LinePoint>;

/** What it takes to walk some way. */
export interface Effort extends Climb {
  distanceM: number;
  hours: number;
}

/** The segment that holds a distance along the line. */
function segmentAt({ running }: TrailLine, alongM: number): number {
  let low = 0;
  let high = running.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (running[middle]! <= alongM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function blend(start: LinePoint, end: LinePoint, share: number): LinePoint {
  return [
    start[0] + share * (end[0] - start[0]),
    start[1] + share * (end[1] - start[1]),
    start[2] + share * (end[2] - start[2]),
  ];
}

export function pointAlong(line: TrailLine, alongM: number): LinePoint {
  const { points, running } = line;
  const segment = segmentAt(line, alongM);
  const share = (alongM - running[segment]!) / (running[segment + 1]! - running[segment]!);
  return blend(points[segment]!, points[segment + 1]!, share > 0 ? Math.min(1, share) : 0);
}

/** The points between two distances along a line, in the order walked, whichever way that is. */
export function stretchOf(line: TrailLine, fromM: number, toM: number): LinePoint[] {
  if (toM < fromM) return stretchOf(line, toM, fromM).reverse();
  const between = line.points.slice(segmentAt(line, fromM) + 1, segmentAt(line, toM) + 1);
  return [pointAlong(line, fromM), ...between, pointAlong(line, toM)];
}

export function effortOver(points: readonly LinePoint[], distanceM: number): Effort {
  const climb = climbOver(points.map((point) => point[2]));
  return { distanceM, ...climb, hours: walkingHours(points, 0, points.length - 1) };
}

export function effortBetween(line: TrailLine, fromM: number, toM: number): Effort {
  return effortOver(stretchOf(line, fromM, toM), Math.abs(toM - fromM));
}
