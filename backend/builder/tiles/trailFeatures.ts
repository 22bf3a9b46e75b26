import type { Located } from '@core/geo/coordinates';
import { TILE_ZOOMS } from '@core/map/tileSchema';
import type { TrekRoute } from '@core/pack/route';
import type { OsmLine } from '../sources/model';
import type { MapFeature } from './features';
import { wayKindOf } from './groundFeatures';
import { lineShape } from './shapes';

const ON_PATH = 1;
const ON_ROAD = 2;
const ROAD_MARK_ZOOM = 10;

/** A route's points are those of the mapped ways, to five decimals. */
const keyOf = (point: Located): number =>
  Math.round(point[0] * 1e5) * 2e7 + Math.round(point[1] * 1e5);

/** Which sorts of way pass through each point of the routes. */
function waysUnder(routes: TrekRoute[], ways: OsmLine[]): Map<number, number> {
  const sorts = new Map(routes.flatMap(({ geometry }) => geometry.map((at) => [keyOf(at), 0])));
  for (const { tags, line } of ways) {
    const kind = wayKindOf(tags);
    if (!kind) continue;
    for (const point of line) {
      const key = keyOf(point);
      const known = sorts.get(key);
      if (known !== undefined) sorts.set(key, known | (kind === 'path' ? ON_PATH : ON_ROAD));
    }
  }
  return sorts;
}

function roadStretches(line: Located[], sorts: Map<number, number>): Located[][] {
  const stretches: Located[][] = [];
  let wasRoad = false;
  for (let i = 1; i < line.length; i++) {
    const [from, to] = [line[i - 1]!, line[i]!];
    const ends = [sorts.get(keyOf(from)), sorts.get(keyOf(to))];
    // A junction, or a point that is on no way, says nothing: the line goes on as it was.
    const isRoad: boolean = !ends.includes(ON_PATH) && (wasRoad || ends.includes(ON_ROAD));
    if (isRoad && wasRoad) stretches.at(-1)!.push(to);
    else if (isRoad) stretches.push([from, to]);
    wasRoad = isRoad;
  }
  return stretches;
}

/** Each route whole, and again where it follows a jeep road, since its line hides the road. */
export function trailFeatures(routes: TrekRoute[], ways: OsmLine[]): MapFeature<'route'>[] {
  const sorts = waysUnder(routes, ways);
  return routes.flatMap(({ geometry }): MapFeature<'route'>[] => [
    { minZoom: TILE_ZOOMS.min, shape: lineShape(geometry), properties: { kind: 'whole' } },
    ...roadStretches(geometry, sorts).map((stretch) => ({
      minZoom: ROAD_MARK_ZOOM,
      shape: lineShape(stretch),
      properties: { kind: 'road' as const },
    })),
  ]);
}
