import type { Located } from '@core/geo/coordinates';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@core/geo/distance';
import type { LabelAnchor } from '@core/map/tileSchema';
import type { FindNear } from '../pois/nearby';

/** A village's label on the ground, at the zoom where it first keeps to one side. */
const LABEL_M = { width: 1100, height: 450 };

/** Which way the label lies from its point, east and north, in order of preference. */
const SIDES: [anchor: LabelAnchor, east: number, north: number][] = [
  ['left', 1, 0],
  ['right', -1, 0],
  ['bottom', 0, 1],
  ['top', 0, -1],
  ['bottom-left', 1, 1],
  ['top-left', 1, -1],
  ['bottom-right', -1, 1],
  ['top-right', -1, -1],
];

/** The anchor that keeps a label most clear of the routes, and so of the lodges along them. */
export function clearestAnchor(at: Located, nearRoute: FindNear<Located>): LabelAnchor {
  const shrink = Math.cos(at[1] * RADIANS_PER_DEGREE);
  const points = nearRoute(at, LABEL_M.width).map(({ item, metres }) => ({
    // In half labels, so that a label covers from -1 to 1 about its middle.
    x: ((item[0] - at[0]) * METRES_PER_DEGREE * shrink * 2) / LABEL_M.width,
    y: ((item[1] - at[1]) * METRES_PER_DEGREE * 2) / LABEL_M.height,
    // Closer in, the label shrinks on the ground and covers only what is near.
    harm: 1 / (metres + 100),
  }));
  const harms = SIDES.map(([, east, north]) =>
    points
      .filter(({ x, y }) => Math.abs(x - east * 1.05) < 1 && Math.abs(y - north * 1.1) < 1)
      .reduce((sum, { harm }) => sum + harm, 0),
  );
  return SIDES[harms.indexOf(Math.min(...harms))]![0];
}
