import { isGroundHeight } from '@core/geo/coordinates';

/** Heights at evenly spaced points, row by row from the north-west. NaN is a void. */
export interface HeightGrid {
  /** The position of the first point: the centre of the first cell. */
  firstLon: number;
  firstLat: number;
  /** Degrees from one point to the next, both positive. */
  lonStep: number;
  latStep: number;
  columns: number;
  rows: number;
  heights: Float32Array;
}

export function heightOrVoid(value: number): number {
  return isGroundHeight(value) ? value : NaN;
}

/** Catmull-Rom weights of the four points around each of `count` evenly spaced positions. */
function tapsAlong(first: number, step: number, count: number, size: number): Tap[] {
  const taps: Tap[] = [];
  const held = (index: number): number => Math.max(0, Math.min(size - 1, index));
  for (let target = 0; target < count; target++) {
    const at = first + target * step;
    // A cell reaches half a step past its point, so neighbouring files leave no gap.
    if (at < -0.501 || at > size - 0.499) continue;
    const base = Math.floor(at + 1e-6);
    const t = Math.max(0, at - base);
    taps.push({
      target,
      nearest: held(Math.round(at)),
      indices: [held(base - 1), held(base), held(base + 1), held(base + 2)],
      weights: [
        ((-t + 2) * t - 1) * t * 0.5,
        ((3 * t - 5) * t * t + 2) * 0.5,
        ((-3 * t + 4) * t + 1) * t * 0.5,
        (t - 1) * t * t * 0.5,
      ],
    });
  }
  return taps;
}

type Four = [number, number, number, number];

interface Tap {
  target: number;
  nearest: number;
  indices: Four;
  weights: Four;
}

/**
 * Fills the voids of `target` that `source` covers. The curve is cubic because a straight one
 * would show a coarse file's cells as facets in the relief shading.
 */
export function resampleInto(target: HeightGrid, source: HeightGrid): void {
  const across = tapsAlong(
    (target.firstLon - source.firstLon) / source.lonStep,
    target.lonStep / source.lonStep,
    target.columns,
    source.columns,
  );
  const down = tapsAlong(
    (source.firstLat - target.firstLat) / source.latStep,
    target.latStep / source.latStep,
    target.rows,
    source.rows,
  );
  const { heights, columns } = source;
  const strip = new Float64Array(columns);
  for (const row of down) {
    strip.fill(0);
    row.indices.forEach((sourceRow, tap) => {
      const weight = row.weights[tap]!;
      for (let x = 0; x < columns; x++) strip[x]! += weight * heights[sourceRow * columns + x]!;
    });
    for (const { target: column, nearest, indices, weights } of across) {
      const cell = row.target * target.columns + column;
      if (!Number.isNaN(target.heights[cell])) continue;
      let height = 0;
      for (let tap = 0; tap < 4; tap++) height += weights[tap]! * strip[indices[tap]!]!;
      target.heights[cell] = Number.isNaN(height)
        ? heights[row.nearest * columns + nearest]!
        : height;
    }
  }
}

/**
 * Grows `values` into its voids, a ring of cells at a time, each taking the mean of its filled
 * neighbours. Returns the rings, nearest first.
 */
export function growIntoVoids(values: Float32Array, columns: number, maxRings: number): number[][] {
  const around = (cell: number, visit: (neighbour: number) => void): void => {
    const column = cell % columns;
    for (let row = cell - columns; row <= cell + columns; row += columns) {
      if (row < 0 || row >= values.length) continue;
      const last = column === columns - 1 ? row : row + 1;
      for (let next = column === 0 ? row : row - 1; next <= last; next++) visit(next);
    }
  };
  const isVoid = (cell: number): boolean => Number.isNaN(values[cell]);

  let edge: number[] = [];
  for (let cell = 0; cell < values.length; cell++) {
    if (isVoid(cell)) continue;
    const bordersVoid =
      isVoid(cell - 1) || isVoid(cell + 1) || isVoid(cell - columns) || isVoid(cell + columns);
    if (bordersVoid) edge.push(cell);
  }

  const rings: number[][] = [];
  while (edge.length > 0 && rings.length < maxRings) {
    const ring = new Set<number>();
    for (const cell of edge) around(cell, (next) => isVoid(next) && ring.add(next));
    edge = [...ring];
    const means = edge.map((cell) => {
      let sum = 0;
      let count = 0;
      around(cell, (next) => {
        if (isVoid(next)) return;
        sum += values[next]!;
        count++;
      });
      return sum / count;
    });
    edge.forEach((cell, index) => (values[cell] = means[index]!));
    rings.push(edge);
  }
  return rings;
}
