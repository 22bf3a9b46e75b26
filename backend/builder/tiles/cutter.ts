import { clipped, reversed, signedArea, type Path, type Shape } from './shapes';

/** Lines and areas run this share of a tile past its edge, so that strokes join without a seam. */
const OVERLAP = 1 / 128;

/** The first and last column and row of the tiles to fill. */
type ColumnsAndRows = [left: number, top: number, right: number, bottom: number];

/** Receives the part of a shape in one tile, in whole units from that tile's corner. */
type Collect = (x: number, y: number, paths: Path[]) => void;

function rounded(path: Path, scale: number, left: number, top: number): Path {
  const whole: Path = [];
  for (let i = 0, lastX = NaN, lastY = NaN; i < path.length; i += 2) {
    const x = Math.round(path[i]! * scale - left) | 0;
    const y = Math.round(path[i + 1]! * scale - top) | 0;
    if (x !== lastX || y !== lastY) whole.push((lastX = x), (lastY = y));
  }
  return whole;
}

/** A tile tells an outline from a hole by its direction alone, and rounding can flip or flatten one. */
function woundRings(rings: Path[]): Path[] {
  const wound: Path[] = [];
  for (const ring of rings) {
    const area = signedArea(ring);
    const isOutline = wound.length === 0;
    if (Math.abs(area) >= 1) wound.push(area > 0 === isOutline ? ring : reversed(ring));
    else if (isOutline) break;
  }
  return wound;
}

/** Returns a function that deals a shape out to the tiles of one zoom, `extent` units across. */
export function tileCutter(
  zoom: number,
  extent: number,
  range: ColumnsAndRows,
): (shape: Shape, collect: Collect) => void {
  const across = 2 ** zoom;

  function deliver({ kind, paths }: Shape, x: number, y: number, collect: Collect): void {
    const whole = paths.map((path) => rounded(path, across * extent, x * extent, y * extent));
    const drawn =
      kind === 'area'
        ? woundRings(whole)
        : whole.filter((path) => kind === 'point' || path.length > 2);
    if (drawn.length > 0) collect(x, y, drawn);
  }

  /** Halves the span of tiles along `axis` until each piece is in one, and hands that on. */
  function split(
    shape: Shape,
    axis: 0 | 1,
    first: number,
    last: number,
    next: (piece: Shape, tile: number) => void,
  ): void {
    let min = Infinity;
    let max = -Infinity;
    for (const path of shape.paths) {
      for (let i = axis; i < path.length; i += 2) {
        if (path[i]! < min) min = path[i]!;
        if (path[i]! > max) max = path[i]!;
      }
    }
    const overlap = shape.kind === 'point' ? 0 : OVERLAP;
    const from = Math.max(first, Math.floor(min * across - overlap));
    const to = Math.min(last, Math.floor(max * across + overlap));
    if (from > to) return;

    const low = (from - overlap) / across;
    const high = (to + 1 + overlap) / across;
    let piece = shape;
    if (min < low || max > high) {
      const paths = shape.paths.flatMap((path) =>
        clipped(path, axis, low, high, shape.kind === 'area'),
      );
      piece = { kind: shape.kind, paths };
    }
    if (from === to) return next(piece, from);
    const middle = (from + to) >> 1;
    split(piece, axis, from, middle, next);
    split(piece, axis, middle + 1, to, next);
  }

  const [left, top, right, bottom] = range;
  return (shape, collect) =>
    split(shape, 0, left, right, (column, x) =>
      split(column, 1, top, bottom, (piece, y) => deliver(piece, x, y, collect)),
    );
}
