import type { Located } from '../geo/coordinates';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/distance';

/** Drops perpendiculars from one position onto segments, on a plane that touches the earth there. */
export class Plumb {
  /** Where the last perpendicular fell: 0 at the segment's start, 1 at its end. */
  share = 0;
  readonly metresPerLon: number;

  constructor(
    readonly lon: number,
    readonly lat: number,
  ) {
    this.metresPerLon = METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  }

  /** The squared distance to a segment, in square metres. */
  drop(start: Located, end: Located): number {
    const x = (start[0] - this.lon) * this.metresPerLon;
    const y = (start[1] - this.lat) * METRES_PER_DEGREE;
    const runX = (end[0] - start[0]) * this.metresPerLon;
    const runY = (end[1] - start[1]) * METRES_PER_DEGREE;
    const free = -(x * runX + y * runY) / (runX * runX + runY * runY);
    // Written so that the NaN of a segment without length becomes 0.
    const share = free > 0 ? (free < 1 ? free : 1) : 0;
    const footX = x + share * runX;
    const footY = y + share * runY;
    this.share = share;
    return footX * footX + footY * footY;
  }
}
