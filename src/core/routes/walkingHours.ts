import type { LinePoint } from '../geo/coordinates';
import { metresBetween } from '../geo/distance';

const LEVEL_M_PER_HOUR = 4000;
const ASCENT_M_PER_HOUR = 450;
const DESCENT_M_PER_HOUR = 1000;
const SLOWS_ABOVE_M = 3000;
const SLOWING_PER_M = 0.15 / 1000;

/**
 * Time on the move between two points of a line, for a trekker with a pack. It is a plain sum over
 * the line's steps, so the hours of two stretches add up to the hours of the whole.
 */
export function walkingHours(
  line: readonly LinePoint[],
  startIndex: number,
  endIndex: number,
): number {
  let hours = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const from = line[index];
    const to = line[index + 1];
    if (!from || !to) break;
    const rise = to[2] - from[2];
    const level = metresBetween(from[0], from[1], to[0], to[1]) / LEVEL_M_PER_HOUR;
    const up = Math.max(0, rise) / ASCENT_M_PER_HOUR;
    const down = Math.max(0, -rise) / DESCENT_M_PER_HOUR;
    // Thin air slows the work of walking and climbing; going down is limited by the knees.
    const aboveM = Math.max(0, (from[2] + to[2]) / 2 - SLOWS_ABOVE_M);
    hours += (level + up) * (1 + aboveM * SLOWING_PER_M) + down;
  }
  return hours;
}
