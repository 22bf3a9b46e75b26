import type { LinePoint } from '@core/geo/coordinates';
import { Plumb } from '@core/trail/segment';

const SIDEWAYS_M = 2;
const VERTICAL_M = 1.5;

/**
 * Which points to keep so that the line strays at most 2 m sideways and 1.5 m in height
 * (Douglas-Peucker). `fixed` lists, in order, the points that stay in any case, both ends among them.
 */
export function pointsToKeep(line: readonly LinePoint[], fixed: readonly number[]): Set<number> {
  const kept = new Set(fixed);
  const spans = fixed.slice(1).map((end, index) => [fixed[index]!, end] as const);
  for (let span = spans.pop(); span; span = spans.pop()) {
    const [first, last] = span;
    const [from, to] = [line[first]!, line[last]!];
    let worst = 1;
    let farthest = -1;
    for (let index = first + 1; index < last; index++) {
      const [lon, lat, heightM] = line[index]!;
      const plumb = new Plumb(lon, lat);
      const sideways = Math.sqrt(plumb.drop(from, to)) / SIDEWAYS_M;
      const vertical = Math.abs(from[2] + (to[2] - from[2]) * plumb.share - heightM) / VERTICAL_M;
      if (Math.max(sideways, vertical) <= worst) continue;
      worst = Math.max(sideways, vertical);
      farthest = index;
    }
    if (farthest < 0) continue;
    kept.add(farthest);
    spans.push([first, farthest], [farthest, last]);
  }
  return kept;
}
