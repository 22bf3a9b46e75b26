import TinyQueue from 'tinyqueue';
import { RADIANS_PER_DEGREE } from '../geo/distance';
import type { GpxPoint } from './points';

// Douglas-Peucker is quadratic on a zigzag. Starting from short spans bounds its work.
const LONGEST_SPAN = 128;
const SPANS_PER_STEP = 100;

interface Span {
  segment: GpxPoint[];
  kept: Uint8Array;
  from: number;
  to: number;
  /** The point that strays farthest from the straight line, and the square of how far. */
  farthest: number;
  stray: number;
}

function spanOf(segment: GpxPoint[], kept: Uint8Array, from: number, to: number): Span {
  const start = segment[from] as GpxPoint;
  const end = segment[to] as GpxPoint;
  const lon = start[0];
  const lat = start[1];
  const shrink = Math.cos(lat * RADIANS_PER_DEGREE);
  const east = (end[0] - lon) * shrink;
  const north = end[1] - lat;
  const length = east * east + north * north || 1;
  let farthest = (from + to) >> 1;
  let stray = 0;
  for (let index = from + 1; index < to; index++) {
    const point = segment[index] as GpxPoint;
    let x = (point[0] - lon) * shrink;
    let y = point[1] - lat;
    const along = (x * east + y * north) / length;
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    x -= share * east;
    y -= share * north;
    if (x * x + y * y > stray) {
      stray = x * x + y * y;
      farthest = index;
    }
  }
  return { segment, kept, from, to, farthest, stray };
}

const anchorCount = (segment: GpxPoint[]): number =>
  Math.ceil((segment.length - 1) / LONGEST_SPAN) + 1;

/** Where the ends of the segments alone would pass the limit, keeps an even spread of segments. */
function affordable(segments: GpxPoint[][], limit: number): GpxPoint[][] {
  const isLong = (segment: GpxPoint[]): boolean => segment.length > LONGEST_SPAN;
  let spare = limit;
  let wanted = 0;
  for (const segment of segments) {
    if (isLong(segment)) spare -= anchorCount(segment);
    else wanted += anchorCount(segment);
  }
  if (wanted <= spare) return segments;
  let credit = 0;
  return segments.filter((segment) => {
    if (isLong(segment)) return true;
    credit += (anchorCount(segment) * spare) / wanted;
    if (credit < anchorCount(segment)) return false;
    credit -= anchorCount(segment);
    return true;
  });
}

/** Keeps the `limit` points that matter most to the shape. Yields the share done. */
export function* simplifyTo(all: GpxPoint[][], limit: number): Generator<number, GpxPoint[][]> {
  const spans = new TinyQueue<Span>([], (a, b) => b.stray - a.stray);
  let count = 0;
  const offer = (segment: GpxPoint[], kept: Uint8Array, from: number, to: number): void => {
    if (to - from > 1) spans.push(spanOf(segment, kept, from, to));
  };
  const marked: { segment: GpxPoint[]; kept: Uint8Array }[] = [];
  for (const segment of affordable(all, limit)) {
    const kept = new Uint8Array(segment.length);
    marked.push({ segment, kept });
    for (let from = 0, to = 0; from < segment.length; from = to, to += LONGEST_SPAN) {
      const end = Math.min(to, segment.length - 1);
      if (kept[end]) break;
      kept[end] = 1;
      offer(segment, kept, from, end);
      if (++count % SPANS_PER_STEP === 0) yield count / limit;
    }
  }
  for (let span = spans.pop(); span && count < limit; span = spans.pop()) {
    span.kept[span.farthest] = 1;
    offer(span.segment, span.kept, span.from, span.farthest);
    offer(span.segment, span.kept, span.farthest, span.to);
    if (++count % SPANS_PER_STEP === 0) yield count / limit;
  }
  return marked.map(({ segment, kept }) => segment.filter((_, index) => kept[index]));
}
