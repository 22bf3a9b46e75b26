import type { Located } from '@core/geo/coordinates';
import { xOfLon, yOfLat } from './mercator';

/** x, y, x, y… Millions of points pass through here, so none is an object of its own. */
export type Path = number[];

/** In Mercator. A point or a line has one path; an area has its outline and then its holes. */
export interface Shape {
  kind: 'point' | 'line' | 'area';
  paths: Path[];
}

function projected(points: readonly Located[]): Path {
  const path: Path = [];
  for (const point of points) path.push(xOfLon(point[0]), yOfLat(point[1]));
  return path;
}

export const pointShape = (at: Located): Shape => ({ kind: 'point', paths: [projected([at])] });

export const lineShape = (line: readonly Located[]): Shape => ({
  kind: 'line',
  paths: [projected(line)],
});

export const areaShape = (rings: readonly Located[][]): Shape => ({
  kind: 'area',
  paths: rings.map(projected),
});

/** Douglas-Peucker: appends the points after `first`, up to `last`, that the line cannot lose. */
function keepBetween(path: Path, first: number, last: number, limit: number, kept: Path): void {
  const fromX = path[first]!;
  const fromY = path[first + 1]!;
  const dx = path[last]! - fromX;
  const dy = path[last + 1]! - fromY;
  const perSquare = dx || dy ? 1 / (dx * dx + dy * dy) : 0;
  let worst = limit;
  let farthest = 0;
  for (let i = first + 2; i < last; i += 2) {
    const x = path[i]! - fromX;
    const y = path[i + 1]! - fromY;
    const along = (x * dx + y * dy) * perSquare;
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const offX = x - share * dx;
    const offY = y - share * dy;
    if (offX * offX + offY * offY <= worst) continue;
    worst = offX * offX + offY * offY;
    farthest = i;
  }
  if (farthest) {
    keepBetween(path, first, farthest, limit, kept);
    keepBetween(path, farthest, last, limit, kept);
  } else {
    kept.push(path[last]!, path[last + 1]!);
  }
}

/** Bounds the depth of the recursion, and so its time, on a contour that circles a whole range. */
const LONGEST_SPAN = 2 * 256;

/** The path with as few points as keep it within `tolerance`. */
export function simplified(path: Path, tolerance: number): Path {
  const kept = [path[0]!, path[1]!];
  const end = path.length - 2;
  for (let first = 0; first < end; first += LONGEST_SPAN) {
    keepBetween(path, first, Math.min(first + LONGEST_SPAN, end), tolerance ** 2, kept);
  }
  return kept;
}

/** The pieces of a line between `low` and `high` on one axis (0 is x). A ring stays one ring. */
export function clipped(
  path: Path,
  axis: 0 | 1,
  low: number,
  high: number,
  isRing: boolean,
): Path[] {
  const pieces: Path[] = [];
  let piece: Path = [];
  const cross = (i: number, at: number): void => {
    const share = (at - path[i + axis]!) / (path[i + 2 + axis]! - path[i + axis]!);
    piece.push(
      path[i]! + share * (path[i + 2]! - path[i]!),
      path[i + 1]! + share * (path[i + 3]! - path[i + 1]!),
    );
  };
  for (let i = 0; i < path.length; i += 2) {
    const here = path[i + axis]!;
    const next = i + 2 < path.length ? path[i + 2 + axis]! : here;
    if (here >= low && here <= high) piece.push(path[i]!, path[i + 1]!);
    else if (here < low && next >= low) cross(i, low);
    else if (here > high && next <= high) cross(i, high);
    else continue;
    if (next >= low && next <= high) continue;
    cross(i, next < low ? low : high);
    if (isRing) continue;
    pieces.push(piece);
    piece = [];
  }
  if (piece.length === 0) return pieces;
  if (isRing && (piece[0] !== piece.at(-2) || piece[1] !== piece.at(-1))) {
    piece.push(piece[0]!, piece[1]!);
  }
  return [...pieces, piece];
}

/** Cuts a line wherever `valueAt` changes. Neighbouring stretches share a point. */
export function stretchesOf(
  path: Path,
  valueAt: (x: number, y: number) => number,
): { path: Path; value: number }[] {
  const stretches: { path: Path; value: number }[] = [];
  let start = 0;
  let value = valueAt(path[0]!, path[1]!);
  for (let i = 2; i < path.length - 2; i += 2) {
    const next = valueAt(path[i]!, path[i + 1]!);
    if (next === value) continue;
    stretches.push({ path: path.slice(start, i + 2), value });
    start = i;
    value = next;
  }
  stretches.push({ path: start === 0 ? path : path.slice(start), value });
  return stretches;
}

/** Positive for a ring that runs clockwise on the screen. */
export function signedArea(ring: Path): number {
  let twice = 0;
  for (let i = 2; i < ring.length; i += 2) {
    twice += ring[i - 2]! * ring[i + 1]! - ring[i]! * ring[i - 1]!;
  }
  return twice / 2;
}

export function reversed(path: Path): Path {
  const backward: Path = [];
  for (let i = path.length - 2; i >= 0; i -= 2) backward.push(path[i]!, path[i + 1]!);
  return backward;
}
